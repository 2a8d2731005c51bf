// What a card shows of a note. It is worked out before anything is drawn, so that a card is right
// in its first commit.

import { type Block, commentBlocks, passageBlocks } from "./blocks";
import { cutTo, withoutMarkPiles } from "./characters";
import { excerpt } from "./excerpt";
import { fold } from "./fold";
import { atAGlance, shortenLinks, shortLink } from "./glance";
import { highlight, type Piece } from "./highlight";
import { replaceLinks } from "./links";
import { type Reference, readSections } from "./sections";
import { termTest } from "./terms";
import type { TodoLine } from "./todos";
import { countLines } from "./width";

/** What a card gives to a section: its lines, and the width of a column of 10 px in its type size. */
interface Frame {
  room: number;
  emsPerColumn: number;
}

/** A passage is set in 16 px, and a comment in 14 px after an indent. */
const PASSAGE: Frame = { room: 4, emsPerColumn: 0.625 };
const COMMENT: Frame = { room: 2, emsPerColumn: 0.685 };
const COMMENT_ALONE: Frame = { ...COMMENT, room: PASSAGE.room };

/** Links are limited by number and never by lines, since a host that is cut reads as another. */
const MOST_LINKS = 3;

/** More than four lines of the widest card can show. */
const PREVIEW_CHARACTERS = 400;

/** How much of a note is read for those characters, since links and blank lines shrink. */
const CHARACTERS_READ = 2000;

/** What a to-do's box and number take of its line. Each level of nesting takes one more. */
const BOX_EMS = 3;

export interface CardBlock {
  pieces: Piece[];
  todo?: TodoLine;
  /** The most lines that it may take. Undefined shows all of it. */
  lines?: number;
  /** Whether its words go on past those lines. */
  overflows: boolean;
  /** It is so near the limit that `overflows` is a guess, which layout should check. */
  isGuess: boolean;
}

export interface CardContent {
  passage: CardBlock[];
  comment: CardBlock[];
  /** The note's links, and any other reference that a search found. */
  references: Piece[];
  /** Some words are in no block. */
  omitsWords: boolean;
}

interface CardOptions {
  /** The folded words of a search. */
  terms: string[];
  /** About how many wide Latin letters fit on a line. */
  columns: number;
  /** All of the note, with its blank lines. */
  expanded?: boolean;
}

const textOf = (pieces: Piece[]): string => pieces.map((piece) => piece.text).join("");

function termsIn(text: string, terms: string[]): string[] {
  if (terms.length === 0) return terms;
  const folded = fold(text);
  return terms.filter((term) => termTest(term)(folded));
}

function withoutBlankLines(text: string): string {
  return text
    .split(/[\n-\r\u0085\u2028\u2029]/)
    .filter((line) => line.trim() !== "")
    .join("\n");
}

/** `text` with its links short, except where that would hide a match. */
function withShortLinks(text: string, terms: string[]): string {
  const short = shortenLinks(text);
  if (short === text) return text;
  const seen = termsIn(short, terms);
  const hidden = termsIn(text, terms).filter((term) => !seen.includes(term));
  if (hidden.length === 0) return short;
  const mixed = replaceLinks(text, (href) =>
    termsIn(href, hidden).length > 0 ? href : shortLink(href),
  );
  return termsIn(mixed, hidden).length === hidden.length ? mixed : text;
}

/** A card's worth of `text`: its start, or the words around what was found in it. */
function shorten(text: string, terms: string[], columns: number): [Piece[], isCut: boolean] {
  const read = terms.length > 0 ? text : cutTo(text, CHARACTERS_READ);
  const whole = withShortLinks(withoutBlankLines(read), terms);
  const pieces =
    terms.length > 0
      ? excerpt(whole, terms, columns, PREVIEW_CHARACTERS)
      : [{ text: cutTo(whole, PREVIEW_CHARACTERS), matched: false }];
  return [pieces, read !== text || textOf(pieces) !== whole];
}

/** Shares `room` lines among `all` the blocks of a section. Those in `found` are always shown. */
function fitBlocks(
  all: Block[],
  found: Set<Block | Reference>,
  { terms, columns }: CardOptions,
  { room, emsPerColumn }: Frame,
): [CardBlock[], omitsWords: boolean] {
  const blocks = all.filter(({ text, todo }) => todo || text.trim() !== "");
  const shown: CardBlock[] = [];
  let foundAhead = blocks.filter((block) => found.has(block)).length;
  let isAnyCut = false;
  // A match further down starts the card, after one line that leads up to it.
  const firstFound = blocks.findIndex((block) => found.has(block));
  for (const block of blocks.slice(firstFound < room ? 0 : firstFound - 1)) {
    const isFound = found.has(block);
    if (isFound) foundAhead--;
    const left = room - foundAhead;
    if (left <= 0 && !isFound) continue;
    const [pieces, isCut] = shorten(block.text, termsIn(block.text, terms), columns);
    const ems = columns * emsPerColumn - (block.todo ? BOX_EMS + block.todo.depth : 0);
    const { least, likely, most } = countLines(textOf(pieces), Math.max(ems, 1));
    const lines = isFound ? PASSAGE.room : left;
    const isGuess = !isCut && least <= lines && most > lines;
    shown.push({ pieces, todo: block.todo, lines, overflows: likely > lines, isGuess });
    isAnyCut ||= isCut;
    // A to-do that only may wrap counts as if it did not, or it could hide the next for nothing.
    room -= Math.max(least, likely - 1);
  }
  return [shown, isAnyCut || shown.length < blocks.length];
}

function wholeBlock({ text, todo }: Block, terms: string[]): CardBlock {
  const pieces = highlight(withShortLinks(text, terms), terms);
  return { pieces, todo, overflows: false, isGuess: false };
}

interface SearchedNote {
  passage: Block[];
  comment: Block[];
  references: Reference[];
  /** Where each term occurs first. */
  found: Set<Block | Reference>;
}

function searchNote(body: string, source: string, terms: string[]): SearchedNote {
  const sections = readSections(body, source);
  const tame = (block: Block): Block => ({ ...block, text: withoutMarkPiles(block.text) });
  const passage = passageBlocks(sections).map(tame);
  const comment = commentBlocks(sections).map(tame);
  const { references } = sections;
  const found = new Set<Block | Reference>();
  let wanted = termsIn(body, terms);
  for (const part of wanted.length > 0 ? [...passage, ...comment, ...references] : []) {
    const here = termsIn(part.text, wanted);
    if (here.length > 0) found.add(part);
    wanted = wanted.filter((term) => !here.includes(term));
  }
  if (wanted.length === 0) return { passage, comment, references, found };
  // The match is on a pencil or a box, or runs across two sections. Only the plain text shows it.
  const plain = tame({ text: body });
  return { passage: [plain], comment: [], references: [], found: new Set([plain]) };
}

export function cardContent(body: string, source: string, options: CardOptions): CardContent {
  const { terms, expanded } = options;
  const note = searchNote(body, source, terms);
  const links = note.references.filter(({ kind }) => kind === "link");
  const firstLinks = links.slice(0, MOST_LINKS);
  const line = note.references
    .filter((each) => expanded || firstLinks.includes(each) || note.found.has(each))
    .map(({ text }) => withShortLinks(withoutMarkPiles(text), terms))
    .join(" · ");
  const references = line === "" ? [] : highlight(line, terms);
  if (expanded) {
    const whole = (blocks: Block[]): CardBlock[] => blocks.map((block) => wholeBlock(block, terms));
    return {
      passage: whole(note.passage),
      comment: whole(note.comment),
      references,
      omitsWords: false,
    };
  }
  const commentFrame = note.passage.length > 0 ? COMMENT : COMMENT_ALONE;
  const [passage, isPassageCut] = fitBlocks(note.passage, note.found, options, PASSAGE);
  const [comment, isCommentCut] = fitBlocks(note.comment, note.found, options, commentFrame);
  return {
    passage,
    comment,
    references,
    omitsWords: isPassageCut || isCommentCut || links.length > MOST_LINKS,
  };
}

/** The start of a note as one text, references and all, for comparing it with another version. */
export function previewText(body: string): string {
  const start = cutTo(withoutBlankLines(withoutMarkPiles(body)), CHARACTERS_READ);
  return cutTo(atAGlance(start), PREVIEW_CHARACTERS);
}
