import { RADICALS } from "./radicals";

/** Each plain form, and the characters that fold to it although Unicode does not decompose them. */
const WRITTEN_AS: Record<string, string> = {
  "'": "‘’‚‛′‵‹›ʻʼʹʾʿ׳",
  '"': "“”„‟«»ʺ״〝〞〟「」『』",
  // Hyphens, which can lie inside a word, and long dashes, which always part two words.
  "-": "\u2010\u2043\u2212\u2e17\u058a\u05be",
  "–": "\u2012\u2014\u2015\u2e3a\u2e3b",
  "~": "〜",
  ss: "ß",
  ae: "æ",
  oe: "œ",
  o: "ø",
  d: "đ",
  h: "ħ",
  i: "ı",
  l: "ł",
  σ: "ς",
  // Alef, kaf, yeh and heh, as Arabic, Persian and Urdu keyboards give them.
  "\u0627": "\u0671",
  "\u06a9": "\u0643\u06aa",
  "\u06cc": "\u0649\u064a\u06d2",
  "\u0647": "\u0629\u06be\u06c1\u06c3\u06d5",
  // Malayalam's final consonants, which older keyboards give as a consonant and a virama.
  ണ്: "ൺ",
  ന്: "ൻ",
  ര്: "ർ",
  ല്: "ൽ",
  ള്: "ൾ",
  ക്: "ൿ",
};

const PLAIN_FORMS: Record<string, string> = { ...RADICALS };
for (const [plain, forms] of Object.entries(WRITTEN_AS)) {
  for (const form of forms) PLAIN_FORMS[form] = plain;
}

const LOOK_ALIKE = new RegExp(`[${Object.keys(PLAIN_FORMS).join("")}]`, "g");
const KATAKANA = /[ァ-ヶヽヾ]/g;
const OTHER_DIGIT = /[^\P{Nd}0-9]/gu;
const DIGIT = /\p{Nd}/u;

/** A quick test that spares most text two slower passes. */
const MAY_HAVE_KANA_OR_DIGITS = /[\u0660-\u1cff\u30a1-\u30fe\ua620-\uabff\ud800-\udbff]/;

/** The two kana alphabets are in the same order. */
function toHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - 0x60);
}

/** Unicode keeps each script's digits together, from zero to nine. */
function toAsciiDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(code - before - 1))) before++;
  return String(before % 10);
}

/** Decomposed, lower-case `text` with one form for characters that people type for each other. */
export function withPlainForms(text: string): string {
  const plain = text.replace(LOOK_ALIKE, (form) => PLAIN_FORMS[form] ?? form);
  if (!MAY_HAVE_KANA_OR_DIGITS.test(plain)) return plain;
  return plain.replace(KATAKANA, toHiragana).replace(OTHER_DIGIT, toAsciiDigit);
}
