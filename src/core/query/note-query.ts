import { selectNotes } from "../library/note-rows";
import type { Note } from "../library/records";
import type { SqlReader } from "../storage/sql";
import type { Filters, SortOrder } from "./filters";
import { matching, matchingByDate, passing } from "./rule";

export const PAGE_SIZE = 50;

export type Cursor = Pick<Note, "createdAt" | "id">;

export interface Page {
  /** The page starts just past this note, in the order asked for. */
  after?: Cursor;
  limit?: number;
}

export async function selectPage(
  sql: SqlReader,
  filters: Filters,
  sort: SortOrder,
  { after, limit = PAGE_SIZE }: Page,
): Promise<Note[]> {
  const matches = await matchingByDate(sql, filters);
  if (!matches) return [];
  const { text, params } = matches;
  const [direction, past] = sort === "asc" ? ["ASC", ">"] : ["DESC", "<"];
  const order = `ORDER BY created_at ${direction}, id ${direction}`;
  const keyset = after ? `AND (created_at, id) ${past} (?, ?)` : "";
  const cursor = after ? [Date.parse(after.createdAt), after.id] : [];
  // The inner query finds the page, so no body is loaded for a note that misses it.
  // A limit that is one bare value would make SQLite plan the statement again at every use.
  const page = `SELECT seq ${text} ${keyset} ${order} LIMIT ? + 0`;
  return selectNotes(sql, `WHERE seq IN (${page}) ${order}`, [...params, ...cursor, limit]);
}

/** The id of every live note that passes. */
export async function selectIds(sql: SqlReader, filters: Filters): Promise<string[]> {
  const { text, params } = await matching(sql, filters);
  // One row crosses to JavaScript far faster than one per note.
  const [row] = await sql.all<{ ids: string }>(
    `SELECT json_group_array(id) AS ids ${text}`,
    params,
  );
  return JSON.parse(row?.ids ?? "[]");
}

/** Those of `ids` that are live and pass, in the order given. */
export async function keepPassing(
  sql: SqlReader,
  ids: string[],
  filters: Filters,
): Promise<string[]> {
  const { text, params } = await passing(sql, filters);
  const rows = await sql.all<{ id: string }>(
    `SELECT notes.id FROM json_each(?) AS wanted CROSS JOIN notes ON notes.id = wanted.value
     WHERE ${text} ORDER BY wanted.key`,
    [JSON.stringify(ids), ...params],
  );
  return rows.map((row) => row.id);
}

export async function passes(sql: SqlReader, noteId: string, filters: Filters): Promise<boolean> {
  return (await keepPassing(sql, [noteId], filters)).length > 0;
}
