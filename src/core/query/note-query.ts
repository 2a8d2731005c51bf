import { selectNotes } from "../library/note-rows";
import type { Note } from "../library/records";
import { type Clause, type SqlReader, selectList } from "../storage/sql";
import { type Filters, isFiltering, NO_FILTERS, type SortOrder } from "./filters";
import { matching, matchingByDate, passing } from "./rule";

export const PAGE_SIZE = 50;

export type Cursor = Pick<Note, "createdAt" | "id">;

export interface Page {
  /** The page starts just past this note, in the order asked for. */
  after?: Cursor;
  limit?: number;
}

function pageOf(
  sql: SqlReader,
  { text, params }: Clause,
  sort: SortOrder,
  { after, limit = PAGE_SIZE }: Page,
): Promise<Note[]> {
  const [direction, past] = sort === "asc" ? ["ASC", ">"] : ["DESC", "<"];
  const order = `ORDER BY created_at ${direction}, id ${direction}`;
  const keyset = after ? `AND (created_at, id) ${past} (?, ?)` : "";
  const cursor = after ? [Date.parse(after.createdAt), after.id] : [];
  // The inner query finds the page, so no body is loaded for a note that misses it.
  // A limit that is one bare value would make SQLite plan the statement again at every use.
  const page = `SELECT seq FROM ${text} ${keyset} ${order} LIMIT ? + 0`;
  return selectNotes(sql, `WHERE seq IN (${page}) ${order}`, [...params, ...cursor, limit]);
}

export async function selectPage(
  sql: SqlReader,
  filters: Filters,
  sort: SortOrder,
  page: Page,
): Promise<Note[]> {
  const matches = await matchingByDate(sql, filters);
  return matches ? pageOf(sql, matches, sort, page) : [];
}

/** What follows FROM, for those of `ids` that are live and pass. */
async function passingAmong(sql: SqlReader, ids: string[], filters: Filters): Promise<Clause> {
  const { text, params } = await passing(sql, filters);
  return {
    text: `(SELECT value AS wanted FROM json_each(?))
           CROSS JOIN notes ON notes.id = wanted WHERE ${text}`,
    params: [JSON.stringify(ids), ...params],
  };
}

/** A page of the live notes among `ids`. */
export async function selectPageAmong(
  sql: SqlReader,
  ids: string[],
  sort: SortOrder,
  page: Page,
): Promise<Note[]> {
  return pageOf(sql, await passingAmong(sql, ids, NO_FILTERS), sort, page);
}

/** The id of every live note that passes. */
export async function selectIds(sql: SqlReader, filters: Filters): Promise<string[]> {
  const { text, params } = await matching(sql, filters);
  return selectList(sql, "id", text, params);
}

/** For more notes than this, reading an index through is quicker than looking each one up. */
const MOST_LOOK_UPS = 5000;

/** Those of `ids` that are live and pass, in the order given. */
export async function keepPassing(
  sql: SqlReader,
  ids: string[],
  filters: Filters,
): Promise<string[]> {
  const isFew = ids.length <= MOST_LOOK_UPS;
  const { text, params } = await (isFew ? passingAmong(sql, ids, filters) : matching(sql, filters));
  const found = new Set(await selectList<string>(sql, "id", text, params));
  return ids.filter((id) => found.has(id));
}

export async function passes(sql: SqlReader, noteId: string, filters: Filters): Promise<boolean> {
  return (await keepPassing(sql, [noteId], filters)).length > 0;
}

/** Of some selected notes, those that have been deleted, and how many others the filters hide. */
export async function checkSelection(
  sql: SqlReader,
  ids: string[],
  filters: Filters,
): Promise<{ gone: string[]; hidden: number }> {
  const live = await keepPassing(sql, ids, NO_FILTERS);
  const shown = isFiltering(filters) ? await keepPassing(sql, live, filters) : live;
  const hidden = live.length - shown.length;
  if (live.length === ids.length) return { gone: [], hidden };
  const kept = new Set(live);
  return { gone: ids.filter((id) => !kept.has(id)), hidden };
}
