import { useLingui } from "@lingui/react/macro";
import { type ReactElement, useEffect, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { usePalette } from "@/providers/theme-provider";
import { Message } from "./message";

const NOTICEABLE_MS = 200;

/** Stands in for a control's icon while its command waits for the library. */
export function Spinner(): ReactElement {
  const { t } = useLingui();
  return <ActivityIndicator aria-label={t`Waiting…`} color={usePalette().accentInk} />;
}

/** Says that a screen or a sheet waits for the library. A short wait shows nothing, and so no flicker. */
export function Waiting(): ReactElement | null {
  const { t } = useLingui();
  const { accentInk } = usePalette();
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(true), NOTICEABLE_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!lasted) return null;
  return (
    <View className="flex-row items-center gap-2 px-3">
      <ActivityIndicator aria-hidden color={accentInk} />
      <Message kind="hint">{t`Waiting…`}</Message>
    </View>
  );
}
