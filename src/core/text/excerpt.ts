import { fold } from "./fold";
import { joinPieces, lettersOf, matchTest, type Piece } from "./highlight";
import { matchesOf, type Span } from "./terms";
import { widthOf } from "./width";

interface MatchedText {
  /** One piece for each letter. */
  letters: Piece[];
  /** The letters of each term's first match. */
  matches: Span[];
}

/** A match must end within these lines, which leaves a card's fourth to the words after it. */
const SAFE_LINES = 3;

/** About what a line break leaves unused of its line. */
const LINE_BREAK_WIDTH = 12;

/** Lines break after a space, and anywhere in Chinese and Japanese. */
const ENDS_WORD = /[\s\u2e80-\u9fff]/;

/** Whether `letters` surely take no more than `SAFE_LINES` lines. */
function fits(letters: Piece[], columns: number): boolean {
  let lines = 1;
  let line = 0;
  let word = 0;
  for (const { text } of letters) {
    const width = widthOf(text);
    if (text === "\n" || line + width > columns) {
      if (++lines > SAFE_LINES) return false;
      // An unfinished word moves down with the letter, unless it fills the line.
      line = word = text !== "\n" && word < line ? word : 0;
    }
    if (text !== "\n") line += width;
    word = ENDS_WORD.test(text) ? 0 : word + width;
  }
  return true;
}

/**
 * How many of `letters`, which lead away from a match, go with it: whole words within `room`, or
 * part of a word if none fits. A line break right beside the match takes no room.
 */
function contextLength(letters: Piece[], room: number): number {
  let width = 0;
  let wholeWords = 0;
  for (const [index, { text }] of letters.entries()) {
    if (/\s/.test(text)) wholeWords = index;
    width += text === "\n" ? Math.min(index, 1) * LINE_BREAK_WIDTH : widthOf(text);
    if (width > room) return wholeWords || index;
  }
  return letters.length;
}

/** Each match with `room` for words on both sides. Spans that touch become one. */
function around(letters: Piece[], matches: Span[], room: number): Span[] {
  const spans: Span[] = [];
  const reach = Math.ceil(room) * 4;
  for (const { start, end } of matches) {
    const before = letters.slice(Math.max(0, start - reach), start).reverse();
    const span = {
      start: start - contextLength(before, room),
      end: end + contextLength(letters.slice(end, end + reach), room),
    };
    while (span.start > 0 && span.start < start && letters[span.start]?.text.trim() === "") {
      span.start++;
    }
    const last = spans.at(-1);
    if (last && span.start <= last.end + 1) last.end = Math.max(last.end, span.end);
    else spans.push(span);
  }
  return spans;
}

/** The letters of `spans`, with "…" for what is skipped. The last span goes on to `end`. */
function joinSpans(letters: Piece[], spans: Span[], end: number): Piece[] {
  return spans.flatMap((span, index) => [
    ...(span.start > 0 ? [{ text: index > 0 ? " … " : "…", matched: false }] : []),
    ...letters.slice(span.start, index === spans.length - 1 ? end : span.end),
  ]);
}

/**
 * The `letters` to show so that `matches` are in a card's first lines, each about `columns` Latin
 * letters long. It skips as little as it can. If they cannot all be seen, the longest is.
 */
function bringIntoView({ letters, matches }: MatchedText, columns: number): Piece[] {
  const inOrder = [...matches].sort((a, b) => a.start - b.start);
  const end = Math.max(0, ...matches.map((match) => match.end));
  const longest = [...matches].sort((a, b) => b.end - b.start - (a.end - a.start)).slice(0, 1);
  /** The most context, of so many `lines`, with which all up to `until` is seen. */
  const widest = (lines: number[], until: number): Span[] | undefined =>
    lines
      .map((share) => around(letters, inOrder, share * columns))
      .find((spans) => fits(joinSpans(letters, spans, until), columns));
  if (fits(letters.slice(0, end), columns)) return letters;
  const spans =
    // When little follows the match, what comes before it fills the card.
    widest([2.5, 2, 1.5], letters.length) ??
    widest([1, 0.5, 0.25], end) ??
    around(letters, longest, columns / 2);
  return joinSpans(letters, spans, letters.length);
}

/** The letters of `text` up to `beyond` past the first match of each term, and those matches. */
function readToMatches(text: string, terms: string[], beyond: number): MatchedText {
  const folded = fold(text);
  const found = terms.flatMap((term) => matchesOf(folded, term).slice(0, 1));
  const limit = Math.max(0, ...found.map(({ start }) => start)) + beyond;
  const isMatched = matchTest(folded, terms);
  const letters: Piece[] = [];
  const letterAt: number[] = [];
  for (const letter of lettersOf(text)) {
    if (letter.start > limit) break;
    while (letterAt.length < letter.end) letterAt.push(letters.length);
    letters.push({ text: letter.text, matched: isMatched(letter) });
  }
  const matches = found.map(({ start, end }) => ({
    start: letterAt[start] ?? 0,
    end: (letterAt[end - 1] ?? letters.length - 1) + 1,
  }));
  return { letters, matches };
}

/** At most `length` letters of `text`, with what `terms` find highlighted in the first lines. */
export function excerpt(text: string, terms: string[], columns: number, length: number): Piece[] {
  return joinPieces(bringIntoView(readToMatches(text, terms, length), columns).slice(0, length));
}
