// Where a search term matches. A term is folded text, in which:
// - a space at either end asks for the edge of a word, so " ai " is not in "said";
// - a space between two words matches a space or a dash;
// - a dash matches any dash, and a hyphen between letters may be missing from the text.
// A text is tried as it is and without its hyphens, since a line's end can put one into any word.

/**
 * The folded letters of the scripts that part words by spaces, as ranges for a character class.
 * A word also ends where its script does, as in "用ai写".
 */
const ALPHABETS = [
  "0-9a-zß-öø-ԯ", // Latin, Greek and Cyrillic, with digits
  "\u0560-\u0588", // Armenian
  "\u05d0-\u05f2", // Hebrew
  "\u0620-\u065f\u066e-\u06d3\u06ee-\u06ff\u0750-\u077f", // Arabic
  "\u0710-\u074f\u0780-\u07f5", // Syriac, Thaana and N'Ko
  "\u0900-\u0963\u0971-\u0df3", // Devanagari to Sinhala
  "\u10d0-\u10fa", // Georgian
  "\u1100-\u11ff\uac00-\ud7a3", // Korean
  "\u1200-\u135f", // Ethiopic
  "\u13a0-\u166c\uab70-\uabbf", // Cherokee and Canadian syllabics
  "\u1820-\u18aa", // Mongolian
  "\u2d30-\u2d6f", // Tifinagh
];

/** For each character code, its alphabet counted from 1, or 0 for none. */
export const ALPHABET_NUMBERS = new Uint8Array(0x10000);
for (const [index, letters] of ALPHABETS.entries()) {
  for (let at = 0; at < letters.length; at += "a-z".length) {
    ALPHABET_NUMBERS.fill(index + 1, letters.charCodeAt(at), letters.charCodeAt(at + 2) + 1);
  }
}

function alphabetOf(letter = ""): string | undefined {
  return ALPHABETS[(ALPHABET_NUMBERS[letter.charCodeAt(0)] ?? 0) - 1];
}

/** The term for a quoted phrase. An end in Chinese, or in punctuation, needs no edge. */
export function asWholeWords(phrase: string, isFinished: boolean): string {
  const start = alphabetOf(phrase[0]) ? " " : "";
  const end = isFinished && alphabetOf(phrase.at(-1)) ? " " : "";
  return start + phrase + end;
}

/** Such a term matches wherever its characters are, and needs no pattern. */
export function isPlain(term: string): boolean {
  return !/[-– ]/.test(term);
}

/** What differs between a regular expression and SQLite's GLOB. Character classes do not. */
export interface PatternSyntax {
  /** Leaves spaces and dashes as they are. */
  escape(text: string): string;
  notAfter(letters: string): string;
  notBefore(letters: string): string;
}

const ANY_DASH = "[-–]";
const ANY_GAP = "[-– ]";

/** A text holds `term` where any of these matches. */
export function patternsOf(term: string, syntax: PatternSyntax): string[] {
  const words = term.trim();
  function pattern(text: string, gap: string, startsWord: boolean): string {
    const first = startsWord && alphabetOf(text[0]);
    const last = term.endsWith(" ") && alphabetOf(text.at(-1));
    const middle = syntax
      .escape(text)
      .replace(/(^–|–$)|[-– ]/g, (_gap, atAnEnd) => (atAnEnd ? ANY_DASH : gap));
    return (first ? syntax.notAfter(first) : "") + middle + (last ? syntax.notBefore(last) : "");
  }
  const gap = term.includes(" ") ? ANY_GAP : ANY_DASH;
  const patterns = new Set([
    pattern(words, gap, term.startsWith(" ")),
    pattern(words.replaceAll("-", ""), gap, term.startsWith(" ")),
  ]);
  // Dashes stand for spaces only from a word's start, or "e-mail" would find "the mail".
  return [...patterns.add(pattern(words, ANY_GAP, true))];
}

const REGEXP: PatternSyntax = {
  escape: (text) => text.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&"),
  notAfter: (letters) => `(?<![${letters}])`,
  notBefore: (letters) => `(?![${letters}])`,
};

/** More terms than a typed search has. Each is tried on every source and every card in view. */
const MOST_REGEXPS_KEPT = 100;
const regExps = new Map<string, RegExp>();

function regExpOf(term: string): RegExp {
  if (regExps.size > MOST_REGEXPS_KEPT) regExps.clear();
  const regExp = regExps.get(term) ?? new RegExp(patternsOf(term, REGEXP).join("|"), "g");
  regExps.set(term, regExp);
  return regExp;
}

/** A range, whose `end` is the first place past it. */
export interface Span {
  start: number;
  end: number;
}

function spansIn(text: string, term: string): Span[] {
  if (!isPlain(term)) {
    const found = text.matchAll(regExpOf(term));
    return Array.from(found, ({ index, 0: match }) => ({
      start: index,
      end: index + match.length,
    }));
  }
  const spans: Span[] = [];
  for (let at = text.indexOf(term); at >= 0; at = text.indexOf(term, at + term.length)) {
    spans.push({ start: at, end: at + term.length });
  }
  return spans;
}

/** Where `term` matches in `folded`, the earliest first. */
export function matchesOf(folded: string, term: string): Span[] {
  const spans = spansIn(folded, term);
  const joined = folded.includes("-") ? spansIn(folded.replaceAll("-", ""), term) : [];
  if (joined.length === 0) return spans;
  const places = Array.from(folded.matchAll(/[^-]/g), ({ index }) => index);
  const starts = new Set(spans.map(({ start }) => start));
  const more = joined
    .map(({ start, end }) => ({ start: places[start] ?? 0, end: (places[end - 1] ?? 0) + 1 }))
    .filter(({ start }) => !starts.has(start));
  return [...spans, ...more].sort((a, b) => a.start - b.start);
}

/** Gives the test of whether a folded text holds `term`. */
export function termTest(term: string): (folded: string) => boolean {
  const pattern = isPlain(term) ? null : regExpOf(term);
  const isIn = (text: string): boolean =>
    pattern ? text.search(pattern) >= 0 : text.includes(term);
  return (folded) => isIn(folded) || (folded.includes("-") && isIn(folded.replaceAll("-", "")));
}
