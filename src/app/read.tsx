import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { Header, Screen } from "@/components/ui/screen";

export function ReadScreen(): ReactElement {
  const { t } = useLingui();
  return (
    <Screen>
      <Header title={t`Read`} />
    </Screen>
  );
}
