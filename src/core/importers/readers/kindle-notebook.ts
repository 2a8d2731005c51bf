// One book's notebook: as HTML from the Kindle apps, or as CSV from the e-reader. It has no dates.
import { type OnProgress, progressBetween } from "../../library/progress";
import { oneLine } from "../../text/characters";
import { findPlace, withPlainNumbers } from "../../text/places";
import { idFor, type PlainNote, Reading, visitEach } from "../plain-note";
import { checkEntryCount } from "../refusal";
import { cellIn, columnNames, dataRows, type Table } from "../table/table";
import { isPageWith, parsePage } from "./html";
import { ownText } from "./kindle";
import { type Clipping, type Excerpt, kindNamedIn, spanOf } from "./kindle-entry";
import { rowId } from "./spreadsheet";

interface Annotation {
  source: string;
  author: string;
  kind: Clipping["kind"];
  /** Words that have the page or the location in them. */
  where: string;
  text: string;
}

/** A location is 150 bytes of a book's markup, which is at the least so many characters. */
const CHARACTERS_PER = { location: 40, page: 500 };
const LONGEST_PLACE = 100;

/** A highlight is listed where it starts, and its note where it ends. */
function reaches(highlight: Omit<Excerpt, "book">, note: Excerpt["span"]): boolean {
  const { start, unit } = highlight.span;
  const length = Math.ceil(highlight.text.length / CHARACTERS_PER[unit]);
  return note.start >= start && note.start <= start + length + Number(unit === "location");
}

async function readAnnotations(all: Annotation[], onProgress?: OnProgress): Promise<Reading> {
  const reading = new Reading();
  let last: (Omit<Excerpt, "book"> & { note: PlainNote }) | undefined;
  await visitEach(all, onProgress, (annotation) => {
    const { source, author, kind, where } = annotation;
    const text = ownText(annotation, reading);
    if (text === "") return;
    const place = findPlace(withPlainNumbers(where.slice(-LONGEST_PLACE)));
    const span = spanOf(place);
    const id = idFor(["notebook", source, author, place.words, text]);
    if (kind === "note" && last?.note.source === source && reaches(last, span)) {
      last.note.comment = [last.note.comment, text].filter(Boolean).join("\n");
      // It may be here as a note of its own: from before the highlight, or from 0.2.0's sheet.
      for (const earlier of [id, rowId(text)]) {
        reading.absorbed.push({ id: earlier, intoId: last.note.id });
      }
      return;
    }
    const type = kind === "note" ? "idea" : "quote";
    const note: PlainNote = {
      id,
      text,
      place: place.words,
      type,
      source,
      author,
      date: null,
    };
    reading.notes.push(note);
    last = kind === "note" ? undefined : { note, span, text };
  });
  return reading;
}

export function looksLikeNotebookPage(html: string): boolean {
  return isPageWith(html, "bookTitle", "(?:noteHeading|notebookFor)");
}

const PARTS = ["bookTitle", "authors", "citation", "sectionHeading", "noteHeading", "noteText"];

interface PagePart {
  name: string;
  text: string;
  hasColor: boolean;
}

/** The desktop app's tags do not match, so a part runs from its start to the start of the next. */
async function readPageParts(html: string, onProgress?: OnProgress): Promise<PagePart[]> {
  const parts: PagePart[] = [];
  let part: PagePart = { name: "", text: "", hasColor: false };
  const counts: Record<string, number> = {};
  let isHidden = false;
  function onopentag(tag: string, { class: classes = "" }: Record<string, string>): void {
    const name = classes.split(" ").find((each) => PARTS.includes(each));
    if (name) {
      part = { name, text: "", hasColor: false };
      parts.push(part);
      counts[name] = (counts[name] ?? 0) + 1;
      checkEntryCount(counts[name]);
    } else if (tag === "br" || tag === "p") part.text += "\n";
    part.hasColor ||= classes.startsWith("highlight_");
    isHidden = tag === "script" || tag === "style";
  }
  function ontext(text: string): void {
    if (!isHidden) part.text += text;
  }
  function onclosetag(): void {
    isHidden = false;
  }
  await parsePage(html, { onopentag, ontext, onclosetag }, onProgress);
  return parts;
}

export async function readNotebookPage(html: string, onProgress?: OnProgress): Promise<Reading> {
  const parts = await readPageParts(html, progressBetween(onProgress, 0, 0.7));
  const annotations: Annotation[] = [];
  let [source, author] = ["", ""];
  for (const [at, { name, text, hasColor }] of parts.entries()) {
    if (name === "bookTitle") [source, author] = [oneLine(text), ""];
    if (name === "authors") author = oneLine(text);
    if (name !== "noteHeading") continue;
    // "Note - A Note on Page 3 > Location 151": the chapter between them says nothing of either.
    const heading = oneLine(text).normalize();
    const [kindWords = ""] = heading.split(/[-–—(（]/, 1);
    const next = parts[at + 1];
    annotations.push({
      source,
      author,
      kind: hasColor ? "highlight" : kindNamedIn(kindWords),
      where: heading.replace(/^.*[-–—] (?!Page \w+ >).*>/, ""),
      text: next?.name === "noteText" ? next.text.trim() : "",
    });
  }
  return readAnnotations(annotations, progressBetween(onProgress, 0.7, 1));
}

const COLUMNS = ["annotationtype", "location", "annotation"];

export function isNotebookTable(table: Table): boolean {
  return COLUMNS.every((name) => columnNames(table).includes(name));
}

export function readNotebookTable(table: Table, onProgress?: OnProgress): Promise<Reading> {
  // A title with a comma is one cell, unless whatever saved the file left its quotation marks out.
  const above = table.rows.slice(0, table.headerAt).map((row) => row.filter(Boolean).join(", "));
  const [source = "", byline = ""] = above.slice(
    above.findIndex((line) => /[:：]$/.test(line)) + 1,
  );
  const author = /^by (.*)/is.exec(byline)?.[1] ?? "";
  const [kindAt, placeAt, textAt] = COLUMNS.map((name) => columnNames(table).indexOf(name));
  const annotations = dataRows(table, table.suggested).map((cells) => ({
    source,
    author,
    kind: kindNamedIn(cellIn(cells, kindAt)),
    where: cellIn(cells, placeAt),
    text: cellIn(cells, textAt),
  }));
  return readAnnotations(annotations, onProgress);
}
