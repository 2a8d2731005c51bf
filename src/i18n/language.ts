// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import { i18n } from "@lingui/core";
import { getLocales } from "expo-localization";
import type { Settings } from "@/core/settings/settings";
import { messages as en } from "@/locales/en/messages.po";
import { messages as zhHans } from "@/locales/zh-Hans/messages.po";

i18n.load({ en, "zh-Hans": zhHans });

/** The first of the device's languages that the app speaks. */
function deviceLanguage(): "en" | "zh-Hans" {
  const spoken = getLocales().find(({ languageCode }) => /^(en|zh)$/.test(languageCode ?? ""));
  return spoken?.languageCode === "zh" ? "zh-Hans" : "en";
}

export function activateLanguage(choice: Settings["language"]): void {
  const locale = choice === "system" ? deviceLanguage() : choice;
  if (locale !== i18n.locale) i18n.activate(locale);
}
