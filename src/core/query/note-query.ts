import { selectNotes } from "../library/note-rows";
import type { Note } from "../library/records";
import type { Clause, SqlDriver, SqlValue } from "../storage/sql";
import type { Filters, SortOrder } from "./filters";
import { prepareHits } from "./search-hits";

export const PAGE_SIZE = 50;

export type Cursor = Pick<Note, "createdAt" | "id">;

export interface Page {
  /** The page starts just past this note, in the order asked for. */
  after?: Cursor;
  limit?: number;
}

/** The condition on `type_id` and `source`, columns that notes, hits and the tally all have. */
export function labelCondition({ typeIds, source }: Filters): Clause {
  const terms = ["true"];
  const params: SqlValue[] = [];
  if (typeIds.length > 0) {
    terms.push("type_id IN (SELECT value FROM json_each(?))");
    params.push(JSON.stringify(typeIds));
  }
  if (source !== null) {
    terms.push("source = ?");
    params.push(source);
  }
  return { text: terms.join(" AND "), params };
}

/**
 * `FROM … WHERE …` for the live notes that pass, with their `seq`, `id` and `created_at`. Indexes
 * are named, because the planner has no statistics and can pick one that reads every note.
 */
export async function matching(sql: SqlDriver, filters: Filters): Promise<Clause> {
  const { text, params } = labelCondition(filters);
  if (await prepareHits(sql, filters.search)) return { text: `FROM hits WHERE ${text}`, params };

  const through = (index: string): string =>
    `FROM notes INDEXED BY ${index} WHERE deleted = 0 AND ${text}`;
  if (filters.typeIds.length > 0) {
    return { text: through(filters.source === null ? "notes_by_type" : "notes_by_labels"), params };
  }
  if (filters.source === null) return { text: through("notes_by_date"), params };
  // Naming every type spares each write an index on the source alone.
  const anyType = "type_id IN (SELECT type_id FROM type_tally)";
  return { text: `${through("notes_by_labels")} AND ${anyType}`, params };
}

export async function selectPage(
  sql: SqlDriver,
  filters: Filters,
  sort: SortOrder,
  { after, limit = PAGE_SIZE }: Page,
): Promise<Note[]> {
  const { text, params } = await matching(sql, filters);
  const [direction, past] = sort === "asc" ? ["ASC", ">"] : ["DESC", "<"];
  const order = `ORDER BY created_at ${direction}, id ${direction}`;
  const keyset = after ? `AND (created_at, id) ${past} (?, ?)` : "";
  const cursor = after ? [Date.parse(after.createdAt), after.id] : [];
  // The inner query reads only an index, so no body is loaded for a note that misses the page.
  return selectNotes(sql, `WHERE seq IN (SELECT seq ${text} ${keyset} ${order} LIMIT ?) ${order}`, [
    ...params,
    ...cursor,
    limit,
  ]);
}

/** The id of every live note that passes. */
export async function selectIds(sql: SqlDriver, filters: Filters): Promise<string[]> {
  const { text, params } = await matching(sql, filters);
  // One row crosses to JavaScript far faster than one per note.
  const [row] = await sql.all<{ ids: string }>(
    `SELECT json_group_array(id) AS ids ${text}`,
    params,
  );
  return JSON.parse(row?.ids ?? "[]");
}
