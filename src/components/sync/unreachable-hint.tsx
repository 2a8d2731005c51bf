import { useLingui } from "@lingui/react/macro";
import { type ReactElement, useEffect, useState } from "react";
import { Text } from "@/components/ui/text";
import { asksForLocalNetwork, watchMobileData } from "@/platform/wifi";

/** Names what, on this phone, can hide a host that is on the same Wi-Fi. */
export function UnreachableHint(): ReactElement | null {
  const { t } = useLingui();
  const [usesMobileData, setUsesMobileData] = useState(false);
  useEffect(() => watchMobileData(setUsesMobileData), []);
  if (usesMobileData) {
    return (
      <Text kind="hint">{t`This phone is using mobile data, as it does when the Wi-Fi has no internet. Turn mobile data off, then sync again.`}</Text>
    );
  }
  if (asksForLocalNetwork) {
    return (
      <Text kind="hint">{t`Also check that this app is allowed under Settings › Privacy & Security › Local Network.`}</Text>
    );
  }
  return null;
}
