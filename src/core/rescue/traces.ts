import type { SqlValue } from "../storage/sql";
import { type Layouts, type NamedRow, nameValues } from "./layouts";
import type { StoredRow } from "./stored-rows";

/** All that the file still says about the note with one `seq`. */
export interface Traces {
  row?: NamedRow;
  /** Its text and the folded copy that search uses, whose rows have the same shape. */
  texts: string[];
  /** The columns that the indexes repeat. */
  indexed?: NamedRow;
}

interface SortedRows {
  notes: Traces[];
  types: NamedRow[];
  versions: NamedRow[];
}

/** The columns of the indexes on `notes`, by the shape of their entries. */
const INDEX_COLUMNS: Record<string, string[][]> = {
  "string,string,number,string,number": [["source", "type_id", "created_at", "id", "seq"]],
  "string,number,string,number": [["type_id", "created_at", "id", "seq"]],
  // Also the shape of `notes_in_trash`, which has the time of the deletion in the first place.
  "number,string,number": [["created_at", "id", "seq"]],
};

/** Tells by its shape which table or index each row is from. */
export function sortRows(rows: Iterable<StoredRow>, layouts: Layouts): SortedRows {
  const bySeq = new Map<SqlValue | undefined, Traces>();
  const types: NamedRow[] = [];
  const versions: NamedRow[] = [];
  function tracesOf(seq: SqlValue | undefined): Traces {
    const traces = bySeq.get(seq) ?? { texts: [] };
    bySeq.set(seq, traces);
    return traces;
  }
  for (const { rowid, values } of rows) {
    const shape = values.map((value) => (value === null ? "null" : typeof value)).join();
    if (rowid === null) {
      const type = nameValues(layouts.types, values);
      const entry = nameValues(INDEX_COLUMNS[shape] ?? [], values);
      if (type) types.push(type);
      if (entry) tracesOf(entry.seq).indexed = { ...entry, ...tracesOf(entry.seq).indexed };
    } else {
      const note = nameValues(layouts.notes, values);
      const version = nameValues(layouts.earlier_versions, values);
      if (note) tracesOf(rowid).row ??= note;
      if (version) versions.push(version);
      if (shape === "null,string") tracesOf(rowid).texts.push(String(values[1]));
    }
  }
  return { notes: [...bySeq.values()], types, versions };
}
