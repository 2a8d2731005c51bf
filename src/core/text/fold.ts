import { withoutMarkPiles } from "./characters";
import { withPlainForms } from "./look-alikes";
import { oncePerLetter } from "./per-letter";

/** These need only lower case, and join no neighbour. Most of a text is never normalized. */
const PLAIN_LETTERS = "a-zа-ик-я一-鿿";
const NOT_PLAIN = `[^ -~${PLAIN_LETTERS}]`;

/**
 * What needs more, up to the next plain letter: one "é", or a whole Greek sentence. Japanese changes
 * script every few letters, so it is taken in one run too.
 */
const NOT_PLAIN_RUN = new RegExp(
  `[ぁ-ヿ][^a-z]*|${NOT_PLAIN}(?:[^${PLAIN_LETTERS}]*${NOT_PLAIN})?`,
  "g",
);

/** A run up to this long is a letter or a mark of punctuation, and will come again. */
const SHORT_RUN = 3;

// Accents, Hebrew and Arabic vowel points, and variation selectors. Other marks stay: an Indic
// vowel sign or a Japanese voicing mark makes a different word.
const OPTIONAL_MARKS =
  // biome-ignore lint/suspicious/noMisleadingCharacterClass: each mark is meant to match alone
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\u06d6-\u06dc\u06df-\u06e4\u1ab0-\u1aff\u1dc0-\u1dff\ufe00-\ufe0f\u{e0100}-\u{e01ef}]/gu;

/** Joiners, marks of direction, and the stroke that lengthens an Arabic word. */
const FILLERS = /[\u061c\u0640\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** One Korean letter that stands alone, as in "ㅋㅋㅠㅠ", or the text between such letters. */
const LONE_KOREAN_LETTER_OR_REST = /[^\u3131-\u318e\u3200-\u327e\uffa0-\uffdc]+|./g;

function foldForms(text: string): string {
  // NFKD would make a space of the one and two apostrophes of the other.
  const decomposed = text.replaceAll("´", "'").replaceAll("″", '"').normalize("NFKD");
  return withPlainForms(decomposed.toLowerCase().replace(OPTIONAL_MARKS, ""))
    .normalize("NFC")
    .replace(FILLERS, "");
}

function foldRun(run: string): string {
  // Folded together, lone Korean letters would join into syllables that nobody wrote.
  return withoutMarkPiles(run)
    .replace(LONE_KOREAN_LETTER_OR_REST, foldForms)
    .replace(/[^\S ]/g, " ");
}

const foldShortRun = oncePerLetter(foldRun);

/** The half of `fold` in which no letter depends on its neighbours. All white space is " ". */
export function foldLetters(text: string): string {
  return text
    .toLowerCase()
    .replace(NOT_PLAIN_RUN, (run) => (run.length <= SHORT_RUN ? foldShortRun(run) : foldRun(run)));
}

/**
 * What `fold` then leaves out: a hyphen between letters or a soft hyphen, with the space after it,
 * and every space that follows a space.
 */
export const IGNORED = /-(?<=[\p{L}\p{M}]-)[ \u00ad]*(?=\p{L})|\u00ad *| (?<= {2}) */gu;

/**
 * Text as search, autocomplete and highlighting compare it: without case, accents, width,
 * look-alikes or the hyphens inside words. Its output is stored, so a change here needs a migration
 * that has every note folded again.
 */
export function fold(text: string): string {
  return foldLetters(text).replace(IGNORED, "");
}

/** Equal for two spellings of one label. Accents count: "schon" is not "schön". */
export function labelKey(label: string): string {
  return label.normalize("NFKC").toUpperCase().toLowerCase().replace(/\s+/g, " ").trim();
}

const PHRASE_OR_WORD = /"([^"]+)"|\S+/g;

/** While "well-known" is being typed, "well-" must find what the next letter will. */
const UNFINISHED_HYPHEN = /(?<=[\p{L}\p{M}])- ?$/u;

/** The distinct folded words and quoted phrases of a query. A text matches when it holds them all. */
export function searchTerms(query: string): string[] {
  const found = fold(query).replace(UNFINISHED_HYPHEN, "").matchAll(PHRASE_OR_WORD);
  const terms = Array.from(found, ([word, phrase]) => phrase?.trim() ?? word);
  return [...new Set(terms)].filter((term) => term !== "");
}

export function holdsAll(folded: string, terms: string[]): boolean {
  return terms.every((term) => folded.includes(term));
}
