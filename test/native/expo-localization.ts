import { runInNewContext } from "node:vm";

// From another context, since the app's own lacks it, as Hermes does.
const Locale = runInNewContext("Intl.Locale");
let languageTags = ["en-US"];

/** Sets the phone's languages, most preferred first. Call it before rendering. */
export function setDeviceLanguages(...tags: string[]) {
  languageTags = tags;
}

export function getLocales() {
  return languageTags.map((languageTag) => {
    const { language, script, region } = new Locale(languageTag);
    return {
      languageTag,
      languageCode: language,
      languageScriptCode: script ?? null,
      regionCode: region ?? null,
    };
  });
}

export const useLocales = getLocales;
