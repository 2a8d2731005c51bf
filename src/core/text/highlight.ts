import { splitGraphemes } from "unicode-segmenter/grapheme";
import { fold, foldLetters, GAP, oncePerLetter, shortGap } from "./fold";
import { matchesOf, type Span } from "./terms";

export interface Piece {
  text: string;
  matched: boolean;
}

const foldedLength = oncePerLetter((letter) => foldLetters(letter).length);

/** Each letter of `text` as a reader counts them, with the span of `fold(text)` that it becomes. */
export function* lettersOf(text: string): Generator<Span & { text: string }> {
  const foldedLetters = foldLetters(text);
  const ignored = new Uint8Array(foldedLetters.length);
  for (const { index, 0: gap, 1: innerHyphen } of foldedLetters.matchAll(GAP)) {
    ignored.fill(1, index, index + gap.length);
    // What is left of a gap belongs to its first dash, or else to its first space.
    if (shortGap(gap, innerHyphen)) ignored[index + Math.max(0, gap.search(/[-–]/))] = 0;
  }
  let read = 0;
  let end = 0;
  for (const letter of splitGraphemes(text)) {
    const start = end;
    for (let left = foldedLength(letter); left > 0; left--) if (!ignored[read++]) end++;
    yield { text: letter, start, end };
  }
}

/** Gives the test of whether a letter from `lettersOf` is part of a match in `folded`. */
export function matchTest(folded: string, terms: string[]): (letter: Span) => boolean {
  // At 2n is the character n, and at 2n - 1 whatever the fold left out before it.
  const covered = new Uint8Array(2 * folded.length);
  for (const term of terms) {
    for (const { start, end } of matchesOf(folded, term)) covered.fill(1, 2 * start, 2 * end - 1);
  }
  return ({ start, end }) => {
    if (start === end) return covered[2 * start - 1] === 1;
    for (let at = start; at < end; at++) if (covered[2 * at] === 1) return true;
    return false;
  };
}

/** Joins neighbours that are both matched, or both not. */
export function joinPieces(pieces: Piece[]): Piece[] {
  const joined: Piece[] = [];
  for (const { text, matched } of pieces) {
    const last = joined.at(-1);
    if (last?.matched === matched) last.text += text;
    else joined.push({ text, matched });
  }
  return joined;
}

/** Splits `text` where the folded `terms` occur in it, never inside a letter or an emoji. */
export function highlight(text: string, terms: string[]): Piece[] {
  if (terms.length === 0) return [{ text, matched: false }];
  const isMatched = matchTest(fold(text), terms);
  return joinPieces(
    Array.from(lettersOf(text), (letter) => ({ text: letter.text, matched: isMatched(letter) })),
  );
}
