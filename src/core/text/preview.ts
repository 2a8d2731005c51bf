import { cutTo, withoutMarkPiles } from "./characters";
import { excerpt, type MatchedText } from "./excerpt";
import { fold } from "./fold";
import { atAGlance, shortLink } from "./glance";
import { highlight, joinPieces, lettersOf, matchTest, type Piece } from "./highlight";
import { replaceLinks } from "./links";
import { drawBoxes } from "./todos";

const CARD_LINES = 4;

/** More than four lines of the widest card can show. */
const PREVIEW_CHARACTERS = 400;

/** How much of a note is read for those characters, since links and blank lines shrink. */
const CHARACTERS_READ = 2000;

export interface Preview {
  pieces: Piece[];
  /** Some of the note is surely not seen. Only layout knows whether long lines hide more. */
  cut: boolean;
}

const textOf = (pieces: Piece[]): string => pieces.map((piece) => piece.text).join("");

function closeUp(body: string): string {
  return withoutMarkPiles(body)
    .split(/[\n-\r\u0085\u2028\u2029]/)
    .filter((line) => line.trim() !== "")
    .join("\n");
}

/** `text` with its links short and its boxes drawn, except where that would hide a match. */
function cardText(text: string, terms: string[]): string {
  const short = atAGlance(text);
  if (short === text || terms.length === 0) return short;

  const holds = (shown: string, wanted: string[]): string[] => {
    const folded = fold(shown);
    return wanted.filter((term) => folded.includes(term));
  };
  const seen = holds(short, terms);
  const hidden = holds(text, terms).filter((term) => !seen.includes(term));
  if (hidden.length === 0) return short;
  const withLinks = drawBoxes(
    replaceLinks(text, (href) => (holds(href, hidden).length > 0 ? href : shortLink(href))),
  );
  return holds(withLinks, hidden).length === hidden.length ? withLinks : text;
}

/** The letters of `text` up to a card's worth past the first match of each term, and those matches. */
function readToMatches(text: string, terms: string[]): MatchedText {
  const folded = fold(text);
  const found = terms
    .map((term) => ({ start: folded.indexOf(term), length: term.length }))
    .filter(({ start }) => start >= 0);
  const limit = Math.max(0, ...found.map(({ start }) => start)) + PREVIEW_CHARACTERS;
  const isMatched = matchTest(folded, terms);
  const letters: Piece[] = [];
  const letterAt: number[] = [];
  for (const letter of lettersOf(text)) {
    if (letter.start > limit) break;
    while (letterAt.length < letter.end) letterAt.push(letters.length);
    letters.push({ text: letter.text, matched: isMatched(letter) });
  }
  const matches = found.map(({ start, length }) => ({
    start: letterAt[start] ?? 0,
    end: (letterAt[start + length - 1] ?? letters.length - 1) + 1,
  }));
  return { letters, matches };
}

/** What a card shows of a note, on lines of about `columns` Latin letters. */
export function cardPreview(body: string, terms: string[], columns: number): Preview {
  const searching = terms.length > 0;
  const whole = closeUp(body);
  const read = searching ? whole : cutTo(whole, CHARACTERS_READ);
  const text = cardText(read, terms);
  const pieces = searching
    ? joinPieces(excerpt(readToMatches(text, terms), columns).slice(0, PREVIEW_CHARACTERS))
    : [{ text: cutTo(text, PREVIEW_CHARACTERS), matched: false }];
  return {
    pieces,
    cut: read !== whole || textOf(pieces) !== text || text.split("\n").length > CARD_LINES,
  };
}

/** The start of a note, for a card that highlights nothing. */
export function previewText(body: string): string {
  return textOf(cardPreview(body, [], 0).pieces);
}

/** All of a note, for a card that was opened in place. */
export function wholeText(body: string, terms: string[]): Piece[] {
  return highlight(cardText(closeUp(body), terms), terms);
}
