import { splitGraphemes } from "unicode-segmenter/grapheme";

const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;
const LONE_SURROGATE = /[\ud800-\udfff]/gu;
/** A far quicker test, since an import tidies every field of every note. */
const NUL_OR_SURROGATE = /[\0\ud800-\udfff]/;
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

/** Every limit in the app counts code points. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

export function fitsIn(text: string, limit: number): boolean {
  // A code point is one or two units, so most texts need no counting.
  return text.length <= limit || (text.length <= limit * 2 && countCharacters(text) <= limit);
}

/** Longer than any emoji. A pile of marks beyond it is cut like text, so that something is left. */
const LONGEST_LETTER = 50;

/** Latin, Cyrillic and Chinese characters that never join their neighbours into one letter. */
const TWO_LETTERS = /^[ -\u02ff\u0400-\u0482\u3400-\u9fff]{2}$/;

/** The longest start of `text` within `limit` that splits no emoji or accented letter. */
export function cutTo(text: string, limit: number): string {
  if (fitsIn(text, limit)) return text;
  // Every long card is cut, and walking its letters would be most of the card's work.
  const start = text.slice(0, limit);
  if (TWO_LETTERS.test(text.slice(limit - 1, limit + 1)) && !NUL_OR_SURROGATE.test(start)) {
    return start;
  }
  let characters = 0;
  let end = 0;
  for (const cluster of splitGraphemes(text)) {
    const size = countCharacters(cluster);
    if (characters + size > limit) {
      if (size > LONGEST_LETTER) end += [...cluster].slice(0, limit - characters).join("").length;
      break;
    }
    characters += size;
    end += cluster.length;
  }
  return text.slice(0, end);
}

// biome-ignore lint/suspicious/noMisleadingCharacterClass: each mark or joiner counts alone
const MARK_PILE = /([\p{M}\u200c\u200d\uff9e\uff9f]{8})[\p{M}\u200c\u200d\uff9e\uff9f]+/gu;

/** A far quicker test: nine characters in a row that are not Latin, Cyrillic or Chinese letters. */
const MAY_HAVE_PILE = /[^\0-\u02ff\u0400-\u0482\u3400-\u9fff]{9}/;

/**
 * Keeps eight marks on a letter, more than any script needs. Normalizing thousands takes time that
 * grows with their square, and drawing them covers the screen.
 */
export function withoutMarkPiles(text: string): string {
  return MAY_HAVE_PILE.test(text) ? text.replace(MARK_PILE, "$1") : text;
}

const WORD_CHARACTER = /[\p{Lu}\p{Ll}\p{N}]/u;

/** Whether `text` has `part` other than in a longer word or number: "Day 12" has no "Day 1". */
export function holdsWhole(text: string, part: string): boolean {
  for (let at = text.indexOf(part); at >= 0 && part; at = text.indexOf(part, at + part.length)) {
    if (!WORD_CHARACTER.test(text.charAt(at - 1) + text.charAt(at + part.length))) return true;
  }
  return false;
}

export function isBlank(text: string): boolean {
  return !VISIBLE.test(text);
}

/** A label as another app wrote it, on one line and without the byte order marks of a Kindle. */
export function oneLine(text: string): string {
  return tidy(text.replaceAll("\ufeff", "").replace(/\s+/g, " "));
}

/** Trimmed, and free of NUL and lone surrogates, which do not survive SQLite's bindings. */
export function tidy(text: string): string {
  if (!NUL_OR_SURROGATE.test(text)) return text.trim();
  return text.replaceAll("\0", "").replace(LONE_SURROGATE, "\ufffd").trim();
}
