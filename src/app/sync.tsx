import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { Header, Screen } from "@/components/ui/screen";

export function SyncScreen(): ReactElement {
  const { t } = useLingui();
  return (
    <Screen>
      <Header title={t`Sync`} />
    </Screen>
  );
}
