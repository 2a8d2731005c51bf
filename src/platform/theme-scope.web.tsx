import { useLingui } from "@lingui/react";
import { type ReactNode, useLayoutEffect } from "react";
import type { ThemeScopeProps } from "./theme-scope";

/** Sets the variables on the document, since dialogs are drawn outside the app's element. */
export function ThemeScope({ scheme, palette, children }: ThemeScopeProps): ReactNode {
  const { locale } = useLingui().i18n;
  useLayoutEffect(() => {
    const root = document.documentElement;
    for (const [name, color] of Object.entries(palette)) root.style.setProperty(`--${name}`, color);
    root.style.colorScheme = scheme;
    root.style.backgroundColor = palette.paper;
    root.style.scrollbarColor = `${palette.hairline} transparent`;
    root.lang = locale;
  }, [scheme, palette, locale]);
  return children;
}
