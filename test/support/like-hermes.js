// Takes away what Node and Chromium have and Hermes lacks. It imports nothing, so that the run of
// the release bundles can load it into the app's own context.
const LACKING = [
  [Intl, "DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter"],
  [Array, "fromAsync"],
  [Array.prototype, "toSorted"],
  [Object, "groupBy"],
  [Map, "groupBy"],
  [
    Object.getPrototypeOf(Object.getPrototypeOf([].values())),
    "drop every filter find flatMap forEach map reduce some take toArray",
  ],
];
for (const [owner, names] of LACKING) {
  for (const name of names.split(" ")) delete owner[name];
}
for (const name of ["crypto", "Iterator", "WebAssembly"]) {
  Object.defineProperty(globalThis, name, { value: undefined, configurable: true, writable: true });
}
