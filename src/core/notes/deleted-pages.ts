import type { Library } from "../library/library";
import { noteRowReader, toNote } from "../library/note-columns";
import { IN_TRASH } from "../library/note-parts";
import { type Note, toInstant } from "../library/records";
import { PAGE_SIZE } from "../query/note-query";
import { deletedNoteHolds } from "../query/search/search";
import type { SqlReader } from "../storage/sql";
import { selectDeletedIds } from "./trash";

export interface DeletedNote extends Note {
  /** When the deletion was made, or arrived, on this device. */
  deletedAt: string;
}

const selectRows = noteRowReader<{ deleted_at: number }>(["deleted_at"]);

/** A page of the deleted notes that still have their text, the latest deletion first. */
export async function selectDeleted(
  sql: SqlReader,
  limit: number,
  { search = "", after }: { search?: string; after?: DeletedNote } = {},
): Promise<DeletedNote[]> {
  const { text, params } = await deletedNoteHolds(sql, search);
  const keyset = after ? "AND (deleted_at, id) < (?, ?)" : "";
  const cursor = after ? [Date.parse(after.deletedAt), after.id] : [];
  const rows = await selectRows(
    sql,
    `notes INDEXED BY notes_in_trash
     WHERE ${IN_TRASH} AND ${text} ${keyset} ORDER BY deleted_at DESC, id DESC LIMIT ?`,
    [...params, ...cursor, limit],
  );
  return rows.map((row) => ({ ...toNote(row), deletedAt: toInstant(row.deleted_at) }));
}

/** Every note in Recently deleted that a search finds, which for no words is all of them. */
export async function selectDeletedIdsFound(sql: SqlReader, search: string): Promise<string[]> {
  const { text, params } = await deletedNoteHolds(sql, search);
  return selectDeletedIds(sql, text, params);
}

/** Recently deleted from its top, as far as it has been scrolled. */
export interface DeletedPages {
  search: string;
  notes: DeletedNote[];
}

interface Request {
  search: string;
  /** The library has changed since `before` was read. */
  changed: boolean;
  /** Asks for one more page. */
  more: boolean;
}

/** Reads only the next page, unless the notes in hand are out of date or from another search. */
export async function readDeletedPages(
  store: Library,
  before: DeletedPages | undefined,
  { search, changed, more }: Request,
): Promise<DeletedPages> {
  const shown = before?.search === search ? before.notes : [];
  const wanted = Math.max(PAGE_SIZE, shown.length + (more ? PAGE_SIZE : 0));
  const kept = changed ? [] : shown;
  const read = await store.read(selectDeleted, wanted - kept.length, {
    search,
    after: kept.at(-1),
  });
  if (before?.notes === kept && read.length === 0) return before;
  return { search, notes: [...kept, ...read] };
}
