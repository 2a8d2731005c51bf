// Kept aside, since a test takes it off the global object.
const { Locale } = Intl;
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
