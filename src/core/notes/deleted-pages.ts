import { countRescuedTexts, IS_RESCUED_TEXT, selectDeletedIds } from "../library/erase";
import type { Library } from "../library/library";
import { noteRowReader, toNote } from "../library/note-columns";
import { IN_TRASH } from "../library/note-parts";
import { type Note, toInstant } from "../library/records";
import { PAGE_SIZE } from "../query/note-query";
import { deletedNoteHolds } from "../query/search/search";
import { allOf, type Clause, type SqlReader } from "../storage/sql";

export interface DeletedNote extends Note {
  /** When the deletion was made, or arrived, on this device. */
  deletedAt: string;
}

const selectRows = noteRowReader<{ deleted_at: number }>(["deleted_at"]);

/** Which notes of Recently deleted are listed. */
export interface DeletedFilter {
  search: string;
  /** Rescued texts are listed apart, so that "all" never means both kinds. */
  rescued: boolean;
}

async function conditionOf(sql: SqlReader, { search, rescued }: DeletedFilter): Promise<Clause> {
  const kind = { text: `${rescued ? "" : "NOT"} ${IS_RESCUED_TEXT}`, params: [] };
  return allOf(kind, await deletedNoteHolds(sql, search));
}

/** A page of the deleted notes that still have their text: by deletion and then by age, latest first. */
export async function selectDeleted(
  sql: SqlReader,
  limit: number,
  { search = "", rescued = false, after }: Partial<DeletedFilter> & { after?: DeletedNote } = {},
): Promise<DeletedNote[]> {
  const { text, params } = await conditionOf(sql, { search, rescued });
  const keyset = after ? "AND (deleted_at, created_at, id) < (?, ?, ?)" : "";
  const cursor = after ? [Date.parse(after.deletedAt), Date.parse(after.createdAt), after.id] : [];
  const rows = await selectRows(
    sql,
    `notes INDEXED BY notes_in_trash WHERE ${IN_TRASH} AND ${text} ${keyset}
     ORDER BY deleted_at DESC, created_at DESC, id DESC LIMIT ?`,
    [...params, ...cursor, limit],
  );
  return rows.map((row) => ({ ...toNote(row), deletedAt: toInstant(row.deleted_at) }));
}

/** Every note in Recently deleted that a search finds, which for no words is all of them. */
export async function selectDeletedIdsFound(
  sql: SqlReader,
  search: string,
  rescued = false,
): Promise<string[]> {
  const { text, params } = await conditionOf(sql, { search, rescued });
  return selectDeletedIds(sql, text, params);
}

/** Recently deleted from its top, as far as it has been scrolled. */
export interface DeletedPages extends DeletedFilter {
  notes: DeletedNote[];
  /** How many rescued texts there are, whatever the filter. */
  rescuedTexts: number;
}

interface Request {
  search: string;
  /** Asks for the rescued texts, for as long as there are any. */
  wantsRescued?: boolean;
  /** The library has changed since `before` was read. */
  changed: boolean;
  /** Asks for one more page. */
  more: boolean;
}

/** Reads only the next page, unless the notes in hand are out of date or from another filter. */
export async function readDeletedPages(
  store: Library,
  before: DeletedPages | undefined,
  { search, wantsRescued = false, changed, more }: Request,
): Promise<DeletedPages> {
  const rescuedTexts =
    before && !changed ? before.rescuedTexts : await store.read(countRescuedTexts);
  const rescued = wantsRescued && rescuedTexts > 0;
  const shown = before?.search === search && before.rescued === rescued ? before.notes : [];
  const wanted = Math.max(PAGE_SIZE, shown.length + (more ? PAGE_SIZE : 0));
  const kept = changed ? [] : shown;
  const after = kept.at(-1);
  const read = await store.read(selectDeleted, wanted - kept.length, { search, rescued, after });
  if (before?.notes === kept && read.length === 0) return before;
  return { search, rescued, rescuedTexts, notes: [...kept, ...read] };
}
