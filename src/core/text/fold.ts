import { withoutMarkPiles } from "./characters";
import { withPlainForms } from "./look-alikes";
import { asWholeWords, termTest } from "./terms";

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

/** Far more distinct letters than a library has. */
const MOST_LETTERS_KEPT = 20_000;

/** `job`, done once for each distinct letter. Folding one is a call into Java on Android. */
export function oncePerLetter<Result>(job: (letter: string) => Result): (letter: string) => Result {
  const results = new Map<string, Result>();
  return (letter) => {
    let result = results.get(letter);
    if (result === undefined) {
      if (results.size >= MOST_LETTERS_KEPT) results.clear();
      result = job(letter);
      results.set(letter, result);
    }
    return result;
  };
}

const foldShortRun = oncePerLetter(foldRun);

/** The half of `fold` in which no letter depends on its neighbours. All white space is " ". */
export function foldLetters(text: string): string {
  return text
    .toLowerCase()
    .replace(NOT_PLAIN_RUN, (run) => (run.length <= SHORT_RUN ? foldShortRun(run) : foldRun(run)));
}

/**
 * What `fold` then shortens: a hyphen between letters with any space after it, a soft hyphen, and
 * every other run of dashes and spaces.
 */
export const GAP =
  /(-(?<=[\p{L}\p{M}]-)[ \u00ad]*(?=\p{L}))|\u00ad *|[-–][-– \u00ad]*| [-– \u00ad]+/gu;

/** What a match of `GAP` becomes. Only a hyphen inside a word stays "-"; any other dash is "–". */
export function shortGap(gap: string, innerHyphen?: string): string {
  if (innerHyphen) return "-";
  if (/[-–]/.test(gap)) return "–";
  return gap.startsWith(" ") ? " " : "";
}

/**
 * Text as search, autocomplete and highlighting compare it: without case, accents, width or
 * look-alikes. It is stored, so a change here needs a migration that has every note folded again.
 */
export function fold(text: string): string {
  return foldLetters(text).replace(GAP, shortGap);
}

/** A control character that no keyboard types, so that no search matches across it. */
const EXTRA_WORD = "\u001f";

/**
 * What is stored for search: the fold, and then each hyphenated word again without its hyphens.
 * So one reading of the text finds both "known" and "wellknown" in "well-known".
 */
export function storedFold(text: string): string {
  const folded = fold(text);
  if (!folded.includes("-")) return folded;
  const hyphenated = folded.split(/[ –]/).filter((word) => word.includes("-"));
  return folded + EXTRA_WORD + hyphenated.join(EXTRA_WORD).replaceAll("-", "");
}

/** The fold within a `storedFold`. Any other text comes back as it is. */
export function withoutExtraWords(text: string): string {
  const [folded = ""] = text.split(EXTRA_WORD, 1);
  return folded !== text && fold(folded) === folded ? folded : text;
}

/** Equal for two spellings of one label. Accents count: "schon" is not "schön". */
export function labelKey(label: string): string {
  return label.normalize("NFKC").toUpperCase().toLowerCase().replace(/\s+/g, " ").trim();
}

/** A quote opens after a space, or after Chinese or Japanese, which have none. So 12" is a word. */
const PHRASE_OR_WORD = /"([^"]*)("?)|\S*?[、-鿿](?="\S)|\S+/g;

/** While "well-known" is being typed, "well-" must find what the next letter will. */
const UNFINISHED_HYPHEN = /(?<=[\p{L}\p{M}])-$/u;

/** SQLite limits the length of a pattern, so a pasted page is looked for in parts of this length. */
const PART = /.{1,1000}/gu;

function termsOf([word, phrase, closingQuote]: RegExpMatchArray): string[] {
  const typed = phrase ?? word;
  const isFinished = Boolean(closingQuote) || typed.endsWith(" ");
  const words = isFinished ? typed : typed.replace(UNFINISHED_HYPHEN, "");
  const folded = words.replace(GAP, shortGap).trim();
  if (phrase === undefined && !/[-–]/.test(folded)) return [folded];
  const parts = folded.match(PART) ?? [];
  if (phrase === undefined || parts.length > 1) return parts.map((part) => part.trim());
  return [asWholeWords(folded, isFinished)];
}

/**
 * The distinct words and quoted phrases of a query, in the form that `terms.ts` describes. A text
 * matches when it holds them all. A quote that is still open has its last word unfinished.
 */
export function searchTerms(query: string): string[] {
  const found = foldLetters(query).replaceAll("–", "-").matchAll(PHRASE_OR_WORD);
  return [...new Set(Array.from(found, termsOf).flat())].filter((term) => term !== "");
}

export function holdsAll(folded: string, terms: string[]): boolean {
  return terms.every((term) => termTest(term)(folded));
}
