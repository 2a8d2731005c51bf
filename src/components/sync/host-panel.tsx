import { useLingui } from "@lingui/react/macro";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleStop from "lucide-react-native/icons/circle-stop";
import Hourglass from "lucide-react-native/icons/hourglass";
import Smartphone from "lucide-react-native/icons/smartphone";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Page } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { formatAddress } from "@/core/sync/address";
import type { Host } from "@/core/sync/host";
import type { CreateServer } from "@/core/sync/sockets";
import { useScreenOn } from "@/platform/keep-awake";
import { createServer } from "@/platform/sockets";
import { ConflictLinks } from "./conflict-links";
import { StatusCard } from "./status-card";
import {
  describeFailure,
  describeHostResult,
  describeHostStatus,
  describeStop,
} from "./sync-phrases";
import { useHost } from "./use-host";

/** What the other device has to type. */
function PairingCard({ address, code }: Host): ReactElement {
  const { t } = useLingui();
  // A screen that locks would stop the host.
  useScreenOn();
  return (
    <View className="items-center gap-1 rounded-xl border border-accent bg-card p-4">
      <Text kind="caps">{t`Address`}</Text>
      <Text testID="host-address" selectable className="pb-3 font-semibold text-xl">
        {formatAddress(address)}
      </Text>
      <Text kind="caps">{t`Pairing code`}</Text>
      <Text
        testID="pairing-code"
        // Digit by digit, and not as one large number.
        aria-label={[...code].join(" ")}
        className="font-bold text-2xl tracking-[6px]"
      >
        {code}
      </Text>
      <Text kind="hint" className="pt-2 text-center">
        {t`On the other device, open Sync, choose Join and enter these.`}
      </Text>
    </View>
  );
}

const STATUS_ICONS = {
  waiting: Hourglass,
  connected: ArrowLeftRight,
  done: Check,
  failed: CircleAlert,
};

interface HostingProps {
  createServer: CreateServer;
  ip: string;
  onRestart(): void;
}

function Hosting({ createServer, ip, onRestart }: HostingProps): ReactElement {
  const { t } = useLingui();
  const { host, status, stopped, receiving, result, failure } = useHost(createServer, ip);
  const running = stopped ? undefined : host;
  // A result from before would make a stop that something forced look like a success.
  const shownResult = stopped === "wrong-codes" || stopped === "network" ? null : result;
  const detail = failure
    ? describeFailure(failure)
    : shownResult && describeHostResult(shownResult);
  return (
    <Page>
      {running && <PairingCard {...running} />}
      {(running || detail) && (
        <StatusCard
          icon={STATUS_ICONS[status]}
          label={describeHostStatus(status)}
          detail={detail ?? undefined}
        />
      )}
      {running && receiving !== null && <ProgressBar label={t`Receiving…`} done={receiving} />}
      {running && <Button look="tonal" label={t`Stop`} onPress={running.cancel} />}
      {stopped && (
        <>
          <StatusCard icon={CircleStop} label={t`Stopped`} detail={describeStop(stopped)} />
          <Button label={t`Start again`} onPress={onRestart} />
        </>
      )}
      {shownResult && <ConflictLinks {...shownResult} />}
    </Page>
  );
}

export function HostPanel({ ip }: { ip: string }): ReactElement {
  const { t } = useLingui();
  const [starts, setStarts] = useState(0);
  if (!createServer) {
    return (
      <EmptyState
        icon={Smartphone}
        title={t`Hosting needs the phone app`}
        hint={t`A browser can only join. Host on your phone, then choose Join here.`}
      />
    );
  }
  return (
    <Hosting
      // Each start, and each new address, is a new session with a new code.
      key={`${ip} ${starts}`}
      createServer={createServer}
      ip={ip}
      onRestart={() => setStarts(starts + 1)}
    />
  );
}
