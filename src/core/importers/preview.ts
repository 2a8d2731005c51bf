import { bookSource, typedBookSource } from "../labels/book-source";
import { type OnProgress, progressBetween } from "../library/progress";
import { LIMITS } from "../library/records";
import { inBatches } from "../storage/sql";
import { fitsIn } from "../text/characters";
import { earliestMomentOf, momentOf } from "./dates";
import { noteFitter, splitText } from "./fit-note";
import type { OpenedFile } from "./open-file";
import { idFor, type Omission, type PlainNote, type PlainType, Reading } from "./plain-note";
import { readReadwise, readwiseColumns } from "./readers/readwise";
import { readSpreadsheet } from "./readers/spreadsheet";
import { dateOrderOf, filledColumns, type Layout, type Table } from "./table/table";

/** A note as the file gives it. Only `createdAt` can differ between devices, with their zone. */
export interface IncomingNote {
  id: string;
  /** Its text, in two parts, since joining them copies the passage and so the whole file. */
  start: string;
  rest: string;
  type: PlainType | null;
  source: string;
  createdAt: number;
  position: number | undefined;
  /** When its labels count as set. Its text counts as set `revision` ms later. */
  stamp: number;
  revision: number;
}

export const bodyOf = ({ start, rest }: Pick<IncomingNote, "start" | "rest">): string =>
  start + rest;

/** The notes of a file, before they are compared with any library. */
export interface Preview {
  kind: OpenedFile["kind"];
  notes: IncomingNote[];
  absorbed: Reading["absorbed"];
  history: Reading["history"];
  leftOut: Map<Omission, number>;
  /** Entries that are kept, but not quite as the file has them. */
  adjusted: Record<"split" | "cut-label" | "undated", number>;
  /** For a table: how it was read, and what the person may have to settle. */
  table?: { layout: Layout; usedColumns: number[]; unusedColumns: number[]; unclearDate?: string };
}

/** Stands in for a date that is missing. At noon, it is the same day nearly everywhere. */
export const EARLY_DATE = Date.UTC(2000, 0, 1, 12);

/** Adds `item` to the list that `groups` has for `key`. */
export function addToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/**
 * The list breaks a tie of times by id, so notes with one time are set a millisecond apart: in the
 * file's order, and within one book by their positions.
 */
function separateEqualTimes(notes: readonly IncomingNote[]): void {
  const byTime = new Map<number, IncomingNote[]>();
  for (const note of notes) addToGroup(byTime, note.createdAt, note);
  for (const tied of byTime.values()) {
    if (tied.length === 1) continue;
    const books = new Map<string, IncomingNote[]>();
    tied.forEach((note, rank) => {
      note.createdAt += rank;
      if (note.position !== undefined) addToGroup(books, note.source, note);
    });
    for (const book of books.values()) {
      const times = book.map((note) => note.createdAt);
      book.sort((a, b) => (a.position ?? 0) - (b.position ?? 0));
      book.forEach((note, rank) => {
        note.createdAt = times[rank] ?? note.createdAt;
      });
    }
  }
}

async function previewReading(
  kind: Preview["kind"],
  reading: Reading,
  onProgress?: OnProgress,
): Promise<Preview> {
  const fit = noteFitter(kind === "spreadsheet" ? typedBookSource : bookSource);
  const notes: IncomingNote[] = [];
  const adjusted = { split: 0, "cut-label": 0, undated: 0 };
  let repeated = 0;
  const byId = new Map<string, PlainNote>();
  const report = (): ReturnType<OnProgress> => onProgress?.(byId.size / reading.notes.length);
  // Ids are made from this text, so its shape must stay as it is.
  function contentOf(entry: PlainNote): string {
    const fitted = fit(entry);
    return JSON.stringify([[bodyOf(fitted)], fitted.type]);
  }
  for (const batch of inBatches(reading.notes)) {
    for (const entry of batch) {
      // Two entries can agree in their raw fields and still be different notes.
      const twin = byId.get(entry.id);
      const differs = twin && contentOf(twin) !== contentOf(entry);
      const id = differs ? idFor([entry.id, contentOf(entry)]) : entry.id;
      if (byId.has(id)) {
        repeated++;
        continue;
      }
      byId.set(id, entry);
      const fitted = fit(entry);
      const { type, source, hasCutLabel } = fitted;
      const isOneNote = fitsIn(bodyOf(fitted), LIMITS.body);
      const starts = isOneNote ? [fitted.start] : await splitText(bodyOf(fitted), report);
      const rest = isOneNote ? fitted.rest : "";
      const { date, position, revision = 0 } = entry;
      if (!date && kind !== "notebook") adjusted.undated++;
      if (hasCutLabel) adjusted["cut-label"]++;
      if (!isOneNote) adjusted.split++;
      const createdAt = date ? momentOf(date) : EARLY_DATE;
      const stamp = date ? earliestMomentOf(date) : EARLY_DATE;
      const common = { rest, type, source, createdAt, position, stamp, revision };
      for (const [piece, start] of starts.entries()) {
        notes.push({ id: piece === 0 ? id : idFor([id, piece]), start, ...common });
      }
    }
    await report();
  }
  separateEqualTimes(notes);
  const leftOut = new Map(reading.leftOut);
  if (repeated > 0) leftOut.set("repeated", repeated);
  const absorbed = reading.absorbed.filter(({ id }) => !byId.has(id));
  return { kind, notes, absorbed, history: reading.history, leftOut, adjusted };
}

async function previewTable(
  kind: "readwise" | "spreadsheet",
  table: Table,
  layout: Layout,
  onProgress?: OnProgress,
): Promise<Preview> {
  const { order, unclear } = dateOrderOf(table, layout);
  const read = kind === "readwise" ? readReadwise : readSpreadsheet;
  const hasText = layout.columns.text !== undefined;
  const reading = hasText
    ? await read(table, { ...layout, dateOrder: order }, progressBetween(onProgress, 0, 0.4))
    : new Reading();
  if (layout.hasHeader) reading.leaveOut("above-header", table.headerAt);
  const known = kind === "readwise" ? readwiseColumns(table) : Object.values(layout.columns);
  const filled = hasText ? filledColumns(table, layout) : [];
  return {
    ...(await previewReading(kind, reading, progressBetween(onProgress, 0.4, 1))),
    table: {
      layout,
      usedColumns: filled.filter((column) => known.includes(column)),
      unusedColumns: filled.filter((column) => !known.includes(column)),
      unclearDate: unclear,
    },
  };
}

/** The notes that a file gives. `layout` holds the person's answers about a table. */
export function previewFile(
  file: OpenedFile,
  layout?: Layout,
  onProgress?: OnProgress,
): Promise<Preview> {
  return "table" in file
    ? previewTable(file.kind, file.table, layout ?? file.table.suggested, onProgress)
    : previewReading(file.kind, file.reading, onProgress);
}

/** What must be answered before the notes can be added. */
export function openQuestion({ table }: Preview): "text-column" | "date-order" | null {
  if (!table) return null;
  if (table.layout.columns.text === undefined) return "text-column";
  return table.unclearDate && !table.layout.dateOrder ? "date-order" : null;
}
