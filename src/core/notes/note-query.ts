import type { SqlDriver, SqlValue } from "../storage/sql";
import type { Filters, SortOrder } from "./filters";
import { selectNotes } from "./note-rows";
import type { Note } from "./records";
import { prepareHits } from "./search-hits";

export const PAGE_SIZE = 50;

export type Cursor = Pick<Note, "createdAt" | "id">;

export interface Page {
  /** The page starts just past this note, in the order asked for. */
  after?: Cursor;
  limit?: number;
}

export interface Clause {
  text: string;
  params: SqlValue[];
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

// Named, because the planner has no statistics and can pick an index that reads every note.
function indexFor({ typeIds, source }: Filters): string {
  if (source === null) return typeIds.length > 0 ? "notes_by_type" : "notes_by_date";
  return typeIds.length > 0 ? "notes_by_labels" : "notes_by_source";
}

/** `FROM … WHERE …` for the live notes that pass, with their `seq`, `id` and `created_at`. */
export async function matching(sql: SqlDriver, filters: Filters): Promise<Clause> {
  const labels = labelCondition(filters);
  const from = (await prepareHits(sql, filters.search))
    ? "hits WHERE"
    : `notes INDEXED BY ${indexFor(filters)} WHERE deleted = 0 AND`;
  return { text: `FROM ${from} ${labels.text}`, params: labels.params };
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
