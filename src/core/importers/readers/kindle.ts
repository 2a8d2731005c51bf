import { type OnProgress, progressBetween } from "../../library/progress";
import { isBlank } from "../../text/characters";
import { readDate } from "../dates";
import { idFor, type PlainNote, Reading, visitEach } from "../plain-note";
import { checkEntryCount, FILE_LIMITS } from "../refusal";
import {
  type Book,
  type Clipping,
  readClipping,
  splitBook,
  withoutLimitNotice,
} from "./kindle-entry";
import { isNote, type Passage, Passages } from "./kindle-passages";

const SEPARATOR = /^[ \t\ufeff]*={10}[ \t]*$/m;
/** What each change adds to a revision. 0.2.0 added 1000, so in a sync its reading of a file loses. */
const REVISION_STEP = 1001;

/** An entry whose detail line has a bullet and a bar, next to a separator. */
export function looksLikeClippings(head: string): boolean {
  const blocks = head.split(SEPARATOR, 20);
  return blocks.some((block) => {
    const { detail = "", place } = readClipping(block) ?? {};
    return detail.includes("|") && (blocks.length > 1 || (place !== "" && readDate(detail)));
  });
}

/** An entry's own text, which is empty if it has none. What is missing is counted. */
export function ownText({ kind, text }: Pick<Clipping, "kind" | "text">, reading: Reading): string {
  if (isBlank(text)) {
    reading.leaveOut(kind === "bookmark" ? "bookmark" : "empty");
    return "";
  }
  const own = kind === "note" ? text : withoutLimitNotice(text);
  if (own !== text) reading.leaveOut(own === "" ? "over-limit" : "cut-by-limit");
  return own;
}

function idOf({ first }: Passage): string {
  return idFor(["kindle", first.book, first.detail, first.text]);
}

function toPlainNote(passage: Passage, books: Map<string, Book>): PlainNote {
  const { first, latest, comments, changes } = passage;
  const book = books.get(latest.book) ?? splitBook(latest.book);
  books.set(latest.book, book);
  return {
    id: idOf(passage),
    text: latest.text,
    comment: comments.map((note) => note.text).join("\n"),
    place: latest.place,
    position: latest.span.start,
    type: isNote(latest) ? "idea" : "quote",
    source: book.source,
    author: book.author,
    date: readDate(first.dateText),
    revision: changes * REVISION_STEP,
  };
}

async function readClippings(
  text: string,
  reading: Reading,
  onProgress: OnProgress,
): Promise<Clipping[]> {
  const blocks = text.split(SEPARATOR, FILE_LIMITS.entries + 2);
  checkEntryCount(blocks.length - 1);
  const clippings: Clipping[] = [];
  await visitEach(blocks, onProgress, (block) => {
    if (isBlank(block)) return;
    const clipping = readClipping(block);
    if (!clipping) return reading.leaveOut("unreadable");
    clipping.text = ownText(clipping, reading);
    if (clipping.text !== "") clippings.push(clipping);
  });
  return clippings;
}

/** A function of its own, so that its index of places is freed before the notes are made. */
async function readPassages(
  text: string,
  reading: Reading,
  onProgress: OnProgress,
): Promise<Passage[]> {
  const clippings = await readClippings(text, reading, progressBetween(onProgress, 0, 0.6));
  reading.history = clippings.map((clipping) => clipping.text);
  const passages = new Passages(reading);
  await visitEach(clippings, progressBetween(onProgress, 0.6, 1), (clipping, index) => {
    const neighbours = { previous: clippings[index - 1], next: clippings[index + 1] };
    if (isNote(clipping)) passages.addNote(clipping, neighbours);
    else passages.addHighlight(clipping, neighbours);
  });
  return passages.all;
}

export async function readKindle(text: string, onProgress?: OnProgress): Promise<Reading> {
  const reading = new Reading();
  const passages = await readPassages(text, reading, progressBetween(onProgress, 0, 0.7));
  const books = new Map<string, Book>();
  await visitEach(passages, progressBetween(onProgress, 0.7, 1), (passage) => {
    let holder = passage;
    while (holder.absorbedBy) holder = holder.absorbedBy;
    if (holder === passage) reading.notes.push(toPlainNote(passage, books));
    else reading.absorbed.push({ id: idOf(passage), intoId: idOf(holder) });
  });
  return reading;
}
