import { useLingui } from "@lingui/react/macro";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { HostPanel } from "@/components/sync/host-panel";
import { JoinPanel } from "@/components/sync/join-panel";
import { useWifiAddress } from "@/components/sync/use-wifi-address";
import { EmptyState } from "@/components/ui/empty-state";
import { Header, Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { createServer } from "@/platform/sockets";

type Role = "host" | "join";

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
