import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { usePalette } from "@/providers/theme-provider";

/** Stands in for a control's icon while its command waits for the library. */
export function Spinner(): ReactElement {
  const { t } = useLingui();
  return <ActivityIndicator aria-label={t`Waiting…`} color={usePalette().accentInk} />;
}
