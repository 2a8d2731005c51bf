/** Enough to tell a note's script, however long the note is. */
const SAMPLE_LENGTH = 600;

interface Script {
  letters: RegExp;
  /** The languages written in it, the most widely spoken first. */
  languages: string[];
  /** How much one letter counts, since a Chinese character says about as much as a short word. */
  weight?: number;
}

const KANA = /[\u3040-\u30ff]/;

const SCRIPTS: Script[] = [
  { letters: /[\u3040-\u30ff\u3400-\u9fff]/g, languages: ["zh", "yue", "wuu", "ja"], weight: 4 },
  { letters: /[\uac00-\ud7a3]/g, languages: ["ko"], weight: 3 },
  { letters: /[\u0400-\u04ff]/g, languages: ["ru", "uk", "bg", "sr", "kk", "be", "mk", "mn"] },
  { letters: /[\u0600-\u06ff]/g, languages: ["ar", "fa", "ur", "ps", "sd", "ks"] },
  { letters: /[\u0900-\u097f]/g, languages: ["hi", "mr", "ne", "bho", "mai", "kok", "doi", "sa"] },
  { letters: /[\u0980-\u09ff]/g, languages: ["bn", "as", "mni"] },
  { letters: /[\u0370-\u03ff]/g, languages: ["el"] },
  { letters: /[\u0530-\u058f]/g, languages: ["hy"] },
  { letters: /[\u0590-\u05ff]/g, languages: ["he"] },
  { letters: /[\u0a00-\u0a7f]/g, languages: ["pa"] },
  { letters: /[\u0a80-\u0aff]/g, languages: ["gu"] },
  { letters: /[\u0b00-\u0b7f]/g, languages: ["or"] },
  { letters: /[\u0b80-\u0bff]/g, languages: ["ta"] },
  { letters: /[\u0c00-\u0c7f]/g, languages: ["te"] },
  { letters: /[\u0c80-\u0cff]/g, languages: ["kn"] },
  { letters: /[\u0d00-\u0d7f]/g, languages: ["ml"] },
  { letters: /[\u0d80-\u0dff]/g, languages: ["si"] },
  { letters: /[\u0e00-\u0e7f]/g, languages: ["th"] },
  { letters: /[\u0e80-\u0eff]/g, languages: ["lo"] },
  { letters: /[\u1000-\u109f]/g, languages: ["my"] },
  { letters: /[\u10a0-\u10ff]/g, languages: ["ka"] },
  { letters: /[\u1200-\u137f]/g, languages: ["am"] },
  { letters: /[\u1780-\u17ff]/g, languages: ["km"] },
];

/** The languages that could read `text`, the best first. The device's own leads where it fits. */
export function languagesFor(text: string, deviceLanguage: string): string[] {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const writesLatin = SCRIPTS.every(({ languages }) => !languages.includes(deviceLanguage));
  const latin = { letters: /[a-z]/gi, languages: writesLatin ? [deviceLanguage] : ["en"] };
  const share = ({ letters, weight = 1 }: Script): number =>
    weight * (sample.match(letters)?.length ?? 0);
  const main = SCRIPTS.reduce(
    (best, script) => (share(script) > share(best) ? script : best),
    latin,
  );
  if (share(main) === 0) return [deviceLanguage];
  if (main.languages.includes("ja") && KANA.test(sample)) return ["ja"];
  return main.languages.includes(deviceLanguage)
    ? [deviceLanguage, ...main.languages]
    : main.languages;
}
