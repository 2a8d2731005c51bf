const NON_ASCII = /[\u0080-\uffff]/;

// Accents, Hebrew and Arabic vowel points, and invisible joiners. Other marks stay: an Indic
// vowel sign or a Japanese voicing mark makes a different word.
const OPTIONAL_MARKS =
  // biome-ignore lint/suspicious/noMisleadingCharacterClass: each mark is meant to match alone
  /[\u00ad\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0640\u064b-\u065f\u0670\u1ab0-\u1aff\u1dc0-\u1dff\u200b-\u200f\u2060\ufe00-\ufe0f\ufeff]/g;

// Letters that Unicode does not decompose, but that people type in a plain form.
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ħ: "h",
  ı: "i",
  ł: "l",
  ς: "σ",
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");

/**
 * Text without case, accents or width, for search, autocomplete and highlighting.
 * Its output is stored, so a change here needs a migration that folds every note again.
 */
export function fold(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(OPTIONAL_MARKS, "")
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize("NFC");
}

/** Equal for two spellings of one label. Accents count: "schon" is not "schön". */
export function labelKey(label: string): string {
  return label.normalize("NFKC").toUpperCase().toLowerCase().replace(/\s+/g, " ").trim();
}

/** The distinct folded words of a query. A text matches when it holds them all. */
export function searchTerms(query: string): string[] {
  return [...new Set(fold(query).split(/\s+/))].filter((term) => term !== "");
}

export function holdsAll(folded: string, terms: string[]): boolean {
  return terms.every((term) => folded.includes(term));
}
