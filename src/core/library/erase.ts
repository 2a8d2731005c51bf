import { type SqlReader, type SqlValue, selectList } from "../storage/sql";
import { SET_ERASED } from "./note-columns";
import { changingColumns, IN_TRASH, WITH_SEQS, withIds } from "./note-parts";
import { eraseTexts } from "./note-rows";
import type { OnProgress } from "./progress";
import { inSteps } from "./progress";
import type { Note } from "./records";
import type { Transaction } from "./transaction";

export function selectDeletedIds(
  sql: SqlReader,
  condition = "true",
  params: SqlValue[] = [],
): Promise<string[]> {
  const from = `notes INDEXED BY notes_in_trash WHERE ${IN_TRASH} AND ${condition}`;
  return selectList(sql, "id", from, params);
}

/**
 * Erases the text, labels and earlier versions of deleted notes. The id and the deletion's stamp
 * stay, so that a device that was away cannot bring a note back. Other devices have no more than
 * that, so nothing is sent again.
 */
export async function erase(
  tx: Transaction,
  ids: readonly string[],
  onProgress?: OnProgress,
): Promise<void> {
  const { text, params } = withIds(ids);
  const from = `notes NOT INDEXED WHERE ${text} AND ${IN_TRASH}`;
  const seqs = await selectList<number>(tx.sql, "seq", from, params);
  if (seqs.length === 0) return;
  await changingColumns(tx, ["body_hash", "deleted_at"], seqs.length, async () => {
    for await (const batch of inSteps(seqs, onProgress)) {
      const list = JSON.stringify(batch);
      await eraseTexts(tx.sql, batch);
      await tx.sql.run(
        `DELETE FROM earlier_versions WHERE note_id IN (SELECT id FROM notes WHERE ${WITH_SEQS})`,
        [list],
      );
      await tx.sql.run(
        `UPDATE notes SET ${SET_ERASED}, deleted_at = NULL, due_at = NULL WHERE ${WITH_SEQS}`,
        [list],
      );
    }
  });
  tx.change.notes += seqs.length;
  tx.change.erasedText = true;
}

/**
 * The `deviceId` of rescued text: words from a damaged file whose note was lost. They are stored as
 * a deleted note, whose text no sync or export carries, until the person keeps them by restoring it.
 */
export const RESCUED_TEXT = "rescued-text";

export function isRescuedText(note: Note): boolean {
  return note.deviceId === RESCUED_TEXT;
}

/** `isRescuedText` as a condition on `notes`. A text that was kept, and deleted later, has a stamp for that. */
export const IS_RESCUED_TEXT = `(stamp_by = '${RESCUED_TEXT}' AND deleted_stamp IS NULL)`;

export async function countRescuedTexts(sql: SqlReader): Promise<number> {
  const [row] = await sql.all<{ texts: number }>(
    `SELECT count(*) AS texts FROM notes INDEXED BY rescued_texts
     WHERE ${IN_TRASH} AND ${IS_RESCUED_TEXT}`,
  );
  return row?.texts ?? 0;
}

/** Removes each rescued text whose words have just come in as a whole note. */
export async function dropRescuedTwins(tx: Transaction): Promise<void> {
  if ((await countRescuedTexts(tx.sql)) === 0) return;
  const twins = await selectDeletedIds(
    tx.sql,
    `${IS_RESCUED_TEXT} AND (SELECT folded FROM note_search WHERE seq = notes.seq) IN (
       SELECT folded FROM notes CROSS JOIN note_search USING (seq)
       WHERE changed_at = ? AND NOT ${IS_RESCUED_TEXT})`,
    [tx.changedAt],
  );
  await erase(tx, twins);
}
