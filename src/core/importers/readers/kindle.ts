import { type OnProgress, progressBetween } from "../../library/progress";
import { isBlank } from "../../text/characters";
import { readDate } from "../dates";
import { type PlainNote, Reading, visitEach } from "../plain-note";
import { checkEntryCount } from "../refusal";
import { type Clipping, isDetailLine, readClipping, splitBook } from "./kindle-entry";
import { isNote, type Passage, Passages } from "./kindle-passages";

const SEPARATOR = /^[ \t\ufeff]*={10}[ \t]*$/m;
/** The sentence that stands for text past the publisher's limit, in the device's language. */
const LIMIT_NOTICE =
  /<(?=[^<>]*(?:l[ií]mi|grenze|maxim|höchst|лимит|предел|огранич|максим|上限|限制))(?=(?:[^<> ]+ ){4}|[^<>]*[\u0400-\uffff])[^<>="]{8,200}>$/i;
/** Leaves room between two revisions for the milliseconds that an Undo adds to a stamp. */
const REVISION_STEP = 1000;

function linesOf(block: string): string[] {
  return block
    .replaceAll("\ufeff", "")
    .trim()
    .split(/\r\n?|\n/);
}

/** An entry whose second line has a bullet and a bar, next to a separator. */
export function looksLikeClippings(head: string): boolean {
  const blocks = head.split(SEPARATOR, 20).map(linesOf);
  return blocks.some(
    ([, line = ""]) =>
      isDetailLine(line) && line.includes("|") && (blocks.length > 1 || readDate(line) !== null),
  );
}

/** Gives the entry if it has text of its own, and else counts it. */
function withText(clipping: Clipping | null, reading: Reading): Clipping | null {
  if (!clipping) reading.leaveOut("unreadable");
  else if (isBlank(clipping.text)) {
    reading.leaveOut(clipping.kind === "bookmark" ? "bookmark" : "empty");
  } else {
    const notice = clipping.kind === "note" ? null : LIMIT_NOTICE.exec(clipping.text.slice(-210));
    if (!notice) return clipping;
    const text = clipping.text.slice(0, -notice[0].length).trim();
    reading.leaveOut(text === "" ? "over-limit" : "cut-by-limit");
    if (text !== "") return { ...clipping, text };
  }
  return null;
}

function identityOf({ first }: Passage): string[] {
  return ["kindle", first.book, first.detail, first.text];
}

function toPlainNote(passage: Passage): PlainNote {
  const { first, latest, comments, changes } = passage;
  return {
    identity: identityOf(passage),
    text: latest.text,
    comment: comments.map((note) => note.text).join("\n"),
    place: latest.place,
    type: isNote(latest) ? "idea" : "quote",
    ...splitBook(latest.book),
    date: readDate(first.dateText),
    revision: changes * REVISION_STEP,
  };
}

export async function readKindle(text: string, onProgress?: OnProgress): Promise<Reading> {
  const reading = new Reading();
  const blocks = text.split(SEPARATOR).filter((block) => !isBlank(block));
  checkEntryCount(blocks.length);
  const clippings: Clipping[] = [];
  await visitEach(blocks, progressBetween(onProgress, 0, 0.4), (block) => {
    const clipping = withText(readClipping(linesOf(block)), reading);
    if (clipping) clippings.push(clipping);
  });
  const passages = new Passages(reading);
  await visitEach(clippings, progressBetween(onProgress, 0.4, 0.7), (clipping, index) => {
    if (isNote(clipping)) passages.addNote(clipping, clippings[index - 1], clippings[index + 1]);
    else passages.addHighlight(clipping, clippings[index - 1]);
  });
  await visitEach(passages.all, progressBetween(onProgress, 0.7, 1), (passage) => {
    let holder = passage;
    while (holder.absorbedBy) holder = holder.absorbedBy;
    if (holder === passage) reading.notes.push(toPlainNote(passage));
    else reading.absorbed.push({ identity: identityOf(passage), into: identityOf(holder) });
  });
  return reading;
}
