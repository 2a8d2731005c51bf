// Takes away what Node and Chromium have and Hermes lacks. Import it before the app.
for (const name of [
  "DisplayNames",
  "ListFormat",
  "Locale",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
]) {
  delete Intl[name];
}
Object.defineProperty(globalThis, "crypto", { value: undefined, configurable: true });
