import type { OnProgress } from "../library/progress";
import { MIGRATIONS } from "../storage/migrations";
import { SAFETY_NETS, SYNC_PROTOCOL_3 } from "../storage/migrations/release-0-3";
import { type SqlDriver, type SqlValue, toRow } from "../storage/sql";
import { type Pages, readUnsigned } from "./cells";
import { rowsByPage, type StoredRow } from "./stored-rows";

export type NamedRow = Record<string, SqlValue>;

/** The column names of a table, as each version of the database has had them. */
export type Layouts = Record<"notes" | "types" | "earlier_versions", string[][]>;

/** All that the file still holds of the note with one `seq`. */
export interface NotePieces {
  row?: NamedRow;
  /** Its text and the folded copy that search uses, whose rows have the same shape. */
  texts: string[];
  /** Its entries in the indexes, which repeat some of the row's columns. */
  entries: NamedRow[];
  /** Its row of `note_hashes`. */
  hashed?: NamedRow;
  /** The ids and labels of the whole file, as its tallies and its index of ids have them. */
  listed: ReadonlySet<unknown>;
}

interface SortedRows {
  /** In the order in which they were stored. */
  notes: NotePieces[];
  types: NamedRow[];
  versions: NamedRow[];
}

/** The indexes on `notes`, by the shape of their entries, and whether they list deleted notes. */
const INDEXES: Record<string, { columns: string[]; deleted: number | null }> = {
  "string,string,number,string,number": {
    columns: ["source", "type_id", "created_at", "id", "seq"],
    deleted: 0,
  },
  "string,number,string,number": { columns: ["type_id", "created_at", "id", "seq"], deleted: 0 },
  "number,number,string,number": { columns: ["deleted_at", "created_at", "id", "seq"], deleted: 1 },
  "number,string,number": { columns: ["created_at", "id", "seq"], deleted: 0 },
};

/** The shapes that start with an id, as in the index of ids and `type_tally`, or with `tally`'s source. */
const LISTS = ["string,number", "string,string,number,number,string"];

/** A file that has lost its header is taken to be up to date. */
function hasHad(pages: Pages, migration: string): boolean {
  const userVersion = readUnsigned(pages.at(1), 60, 4);
  return userVersion === 0 || userVersion > MIGRATIONS.indexOf(migration);
}

/** Until the index of deleted notes got its present shape, it looked like the index by date. */
function indexesOf(pages: Pages): typeof INDEXES {
  if (hasHad(pages, SAFETY_NETS)) return INDEXES;
  const either = { columns: ["created_at", "id", "seq"], deleted: null };
  return { ...INDEXES, "number,string,number": either };
}

/** A damaged file may have lost its schema, so every version is built again in `scratch`. */
export async function readLayouts(scratch: SqlDriver): Promise<Layouts> {
  const layouts: Layouts = { notes: [], types: [], earlier_versions: [] };
  for (const migration of MIGRATIONS) {
    await scratch.exec(migration);
    for (const [table, versions] of Object.entries(layouts)) {
      const columns = await scratch.all<{ name: string }>("SELECT name FROM pragma_table_info(?)", [
        table,
      ]);
      versions.push(columns.map(({ name }) => name));
    }
  }
  await scratch.close();
  return layouts;
}

function nameValues(versions: string[][], values: SqlValue[]): NamedRow | undefined {
  const columns = versions.find((names) => names.length === values.length);
  return columns && toRow(columns, values);
}

/** Reads every row, and tells by its shape which table or index it is from. */
export async function sortRows(
  pages: Pages,
  layouts: Layouts,
  onProgress: OnProgress,
): Promise<SortedRows> {
  const indexes = indexesOf(pages);
  const hashesHold = hasHad(pages, SYNC_PROTOCOL_3);
  const listed = new Set<unknown>();
  const bySeq = new Map<number, NotePieces>();
  const types: NamedRow[] = [];
  const versions: NamedRow[] = [];

  function piecesOf(seq: number): NotePieces {
    const pieces = bySeq.get(seq) ?? { texts: [], entries: [], listed };
    bySeq.set(seq, pieces);
    return pieces;
  }

  function sort({ rowid, values }: StoredRow): void {
    const shape = values.map((value) => (value === null ? "null" : typeof value)).join();
    if (rowid === null) {
      const type = nameValues(layouts.types, values);
      const index = indexes[shape];
      if (type) types.push(type);
      if (LISTS.includes(shape)) listed.add(values[0]);
      if (!index) return;
      const entry = toRow(index.columns, values);
      piecesOf(Number(entry.seq)).entries.push({ ...entry, deleted: index.deleted });
    } else if (shape === "null,number,number") {
      if (hashesHold) piecesOf(rowid).hashed ??= toRow(["seq", "changed_at", "hash"], values);
    } else {
      const note = nameValues(layouts.notes, values);
      const version = nameValues(layouts.earlier_versions, values);
      if (note) piecesOf(rowid).row ??= note;
      if (version) versions.push(version);
      // Version 0.1.0 had the text in the note's own row.
      const text = shape === "null,string" ? values[1] : note?.body;
      if (typeof text === "string") piecesOf(rowid).texts.push(text);
    }
  }

  for (const { rows, done } of rowsByPage(pages)) {
    rows.forEach(sort);
    await onProgress(done);
  }
  const notes = [...bySeq].sort(([a], [b]) => a - b).map(([, pieces]) => pieces);
  return { notes, types, versions };
}
