import { NOTE_COLUMNS, type NoteRow, toNote } from "../library/note-rows";
import { type Note, toInstant } from "../library/records";
import type { Transaction } from "../library/transaction";
import { hashText } from "../merge/versions";
import type { SqlDriver, SqlValue } from "../storage/sql";

export const RETENTION_DAYS = 90;

const DAY = 86_400_000;
const IN_TRASH = "deleted = 1 AND body <> ''";

export interface DeletedNote extends Note {
  /** When the deletion was made, or arrived, on this device. */
  deletedAt: string;
}

/** The deleted notes that still have their text, the latest deletion first. */
export async function selectDeleted(sql: SqlDriver, limit: number): Promise<DeletedNote[]> {
  const rows = await sql.all<NoteRow & { changed_at: number }>(
    `SELECT ${NOTE_COLUMNS}, changed_at FROM notes INDEXED BY notes_in_trash
     WHERE ${IN_TRASH} ORDER BY changed_at DESC, id DESC LIMIT ?`,
    [limit],
  );
  return rows.map((row) => ({ ...toNote(row), deletedAt: toInstant(row.changed_at) }));
}

export async function selectDeletedIds(
  sql: SqlDriver,
  condition = "true",
  params: SqlValue[] = [],
): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    `SELECT id FROM notes INDEXED BY notes_in_trash WHERE ${IN_TRASH} AND ${condition}`,
    params,
  );
  return rows.map((row) => row.id);
}

/**
 * Erases what deleted notes said. The id and stamp stay, so that a device that was away cannot
 * bring a note back; the version is unchanged, so nothing is sent again.
 */
export async function erase(tx: Transaction, ids: string[]): Promise<void> {
  const chosen = "deleted = 1 AND id IN (SELECT value FROM json_each(?))";
  const list = JSON.stringify(ids);
  await tx.sql.run(
    `DELETE FROM earlier_versions WHERE note_id IN (SELECT id FROM notes WHERE ${chosen})`,
    [list],
  );
  await tx.sql.run(
    `UPDATE notes SET body = '', source = '', source_key = '', body_hash = ? WHERE ${chosen}`,
    [hashText(""), list],
  );
  tx.change.noteIds = tx.change.noteIds.concat(ids);
}

export async function purge(tx: Transaction, days: number): Promise<void> {
  const cutoff = tx.now - days * DAY;
  await erase(tx, await selectDeletedIds(tx.sql, "changed_at <= ?", [cutoff]));
  await tx.sql.run("DELETE FROM earlier_versions WHERE lost_conflict = 0 AND replaced_at <= ?", [
    cutoff,
  ]);
}
