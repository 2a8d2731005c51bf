import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { formatAddress } from "@/core/sync/address";
import type { Host } from "@/core/sync/host";
import { useScreenOn } from "@/platform/keep-awake";

/** What the other device has to type. */
export function PairingCard({ address, code }: Host): ReactElement {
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
