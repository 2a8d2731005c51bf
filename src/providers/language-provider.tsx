import { i18n } from "@lingui/core";
import { I18nProvider } from "@lingui/react";
import { useLocales } from "expo-localization";
import { type ReactElement, type ReactNode, useLayoutEffect } from "react";
import { activateLanguage } from "@/i18n/language";
import { useSettings } from "@/stores/settings-store";

export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const choice = useSettings((settings) => settings.language);
  const deviceLocales = useLocales();
  // biome-ignore lint/correctness/useExhaustiveDependencies: "system" follows the device's locales
  useLayoutEffect(() => activateLanguage(choice), [choice, deviceLocales]);
  return <I18nProvider i18n={i18n}>{children}</I18nProvider>;
}
