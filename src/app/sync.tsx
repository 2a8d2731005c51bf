import { useLingui } from "@lingui/react/macro";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { HostPanel } from "@/components/sync/host-panel";
import { JoinPanel } from "@/components/sync/join-panel";
import { EmptyState } from "@/components/ui/empty-state";
import { Header, Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { createServer } from "@/platform/sockets";
import { watchWifiAddress } from "@/platform/wifi";

type Role = "host" | "join";

/** Null with no Wi-Fi, and undefined until that is known. */
function useWifiAddress(): string | null | undefined {
  const [address, setAddress] = useState<string | null>();
  useEffect(() => watchWifiAddress(setAddress), []);
  return address;
}

export function SyncScreen(): ReactElement {
  const { t } = useLingui();
  const ip = useWifiAddress();
  const [role, setRole] = useState<Role>(createServer ? "host" : "join");
  return (
    <Screen>
      <Header title={t`Sync`} />
      <View className="px-4 pt-1 pb-2">
        <Segmented<Role>
          label={t`This device’s role`}
          options={[
            { value: "host", label: t`Host` },
            { value: "join", label: t`Join` },
          ]}
          value={role}
          disabled={ip === null}
          onChange={setRole}
        />
      </View>
      {ip === null && (
        <EmptyState
          icon={WifiOff}
          title={t`Connect to Wi-Fi to sync`}
          hint={t`Both devices have to be on the same network.`}
        />
      )}
      {ip && (role === "host" ? <HostPanel ip={ip} /> : <JoinPanel />)}
    </Screen>
  );
}
