import { setBackgroundColorAsync } from "expo-system-ui";
import { VariableContextProvider } from "nativewind";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { Appearance } from "react-native";
import type { Settings } from "@/core/settings/settings";
import type { Palette, Scheme } from "@/lib/palette";

export interface ThemeScopeProps {
  choice: Settings["theme"];
  scheme: Scheme;
  palette: Palette;
  children: ReactNode;
}

/** Hands the palette to the class names, and the choice to the system's own parts. */
export function ThemeScope({ choice, palette, children }: ThemeScopeProps): ReactElement {
  useEffect(() => {
    Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
  }, [choice]);
  useEffect(() => {
    void setBackgroundColorAsync(palette.paper);
  }, [palette]);

  const variables = Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [`--${name}`, color]),
  );
  return <VariableContextProvider value={variables}>{children}</VariableContextProvider>;
}
