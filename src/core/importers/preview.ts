import { v5 } from "uuid";
import { type OnProgress, progressBetween } from "../library/progress";
import { labelKey } from "../text/fold";
import { encodeText } from "../text/utf8";
import { earliestMomentOf, momentOf } from "./dates";
import { noteFitter } from "./fit-note";
import type { OpenedFile } from "./open-file";
import { type Omission, type PlainType, Reading, visitEach } from "./plain-note";
import { readReadwise } from "./readers/readwise";
import { readSpreadsheet } from "./readers/spreadsheet";
import { dateOrderOf, type Layout, type Table, unusedColumns } from "./table/table";

/** A note as the file gives it. Only `createdAt` can differ between devices, with their zone. */
export interface IncomingNote {
  id: string;
  body: string;
  type: PlainType | null;
  source: string;
  createdAt: number;
  /** When its labels count as set. Its text counts as set `revision` ms later. */
  stamp: number;
  revision: number;
}

export interface Preview {
  notes: IncomingNote[];
  /** Notes from an earlier copy of the file that are now part of another. */
  absorbed: { id: string; intoId: string }[];
  sources: number;
  leftOut: Map<Omission, number>;
  /** Entries that are kept, but not quite as the file has them. */
  adjusted: Record<"split" | "cut-label" | "undated", number>;
  /** For a table: how it was read, and what the person may have to settle. */
  table?: { layout: Layout; unusedColumns: number[]; unclearDate?: string };
}

/** Stands in for a date that is missing. At noon, it is the same day nearly everywhere. */
export const EARLY_DATE = Date.UTC(2000, 0, 1, 12);

/** With another value, every file that was brought in would come in a second time. */
const ID_NAMESPACE = "5d0c7a52-8f4b-4e0e-9a51-6b1f3c2e7d94";

export function idFor(identity: readonly (string | number)[]): string {
  return v5(encodeText(JSON.stringify(identity)), ID_NAMESPACE);
}

async function previewReading(reading: Reading, onProgress?: OnProgress): Promise<Preview> {
  const fit = noteFitter();
  const notes: IncomingNote[] = [];
  const adjusted = { split: 0, "cut-label": 0, undated: 0 };
  const contents = new Map<string, string>();
  let repeated = 0;
  await visitEach(reading.notes, onProgress, (entry, index) => {
    const { bodies, type, source, hasCutLabel } = fit(entry);
    const content = JSON.stringify([bodies, type]);
    let id = idFor(entry.identity);
    // Two entries can agree in their raw fields and still be different notes.
    if ((contents.get(id) ?? content) !== content) id = idFor([id, content]);
    if (contents.has(id)) {
      repeated++;
      return;
    }
    contents.set(id, content);
    const { date, revision = 0 } = entry;
    if (!date) adjusted.undated++;
    if (hasCutLabel) adjusted["cut-label"]++;
    if (bodies.length > 1) adjusted.split++;
    // The added milliseconds keep undated entries, and the pieces of a text, in the file's order.
    const createdAt = date ? momentOf(date) : EARLY_DATE + index * 10;
    const stamp = date ? earliestMomentOf(date) : EARLY_DATE;
    for (const [piece, body] of bodies.entries()) {
      const pieceId = piece === 0 ? id : idFor([id, piece]);
      notes.push({
        id: pieceId,
        body,
        type,
        source,
        createdAt: createdAt + piece,
        stamp,
        revision,
      });
    }
  });
  const sources = [...new Set(notes.map((note) => note.source))].filter(Boolean);
  return {
    notes,
    absorbed: reading.absorbed
      .map(({ identity, into }) => ({ id: idFor(identity), intoId: idFor(into) }))
      .filter(({ id }) => !contents.has(id)),
    sources: new Set(sources.map(labelKey)).size,
    leftOut: new Map(repeated > 0 ? [...reading.leftOut, ["repeated", repeated]] : reading.leftOut),
    adjusted,
  };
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
  return {
    ...(await previewReading(reading, progressBetween(onProgress, 0.4, 1))),
    table: {
      layout,
      unusedColumns: kind === "spreadsheet" && hasText ? unusedColumns(table, layout) : [],
      unclearDate: unclear,
    },
  };
}

/** What adding a file would do. `layout` holds the person's answers about a table. */
export function previewFile(
  file: OpenedFile,
  layout?: Layout,
  onProgress?: OnProgress,
): Promise<Preview> {
  return "table" in file
    ? previewTable(file.kind, file.table, layout ?? file.table.suggested, onProgress)
    : previewReading(file.reading, onProgress);
}

/** What must be answered before the notes can be added. */
export function openQuestion({ table }: Preview): "text-column" | "date-order" | null {
  if (!table) return null;
  if (table.layout.columns.text === undefined) return "text-column";
  return table.unclearDate && !table.layout.dateOrder ? "date-order" : null;
}
