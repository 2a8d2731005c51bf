import { changingColumns, IN_TRASH, selectSeqs, WITH_SEQS, withIds } from "../library/note-parts";
import { eraseTexts } from "../library/note-texts";
import type { OnProgress } from "../library/progress";
import { NO_TYPE } from "../library/records";
import type { Transaction } from "../library/transaction";
import { hashText } from "../library/versions";
import { type Clause, inBatches, type SqlReader, type SqlValue } from "../storage/sql";

export const RETENTION_DAYS = 90;

const DAY = 86_400_000;

/**
 * The `deviceId` of rescued text: words from a damaged file whose note was lost. They are stored as
 * a deleted note, whose text no sync or export carries, until the person keeps them by restoring it.
 */
export const RESCUED_TEXT = "rescued-text";

/** Of a note in Recently deleted. One that was kept, and deleted later, has a stamp for that. */
export const IS_RESCUED_TEXT = `(stamp_by = '${RESCUED_TEXT}' AND deleted_stamp IS NULL)`;

export async function selectDeletedIds(
  sql: SqlReader,
  condition = "true",
  params: SqlValue[] = [],
): Promise<string[]> {
  const [row] = await sql.all<{ ids: string }>(
    `SELECT json_group_array(id) AS ids FROM notes INDEXED BY notes_in_trash
     WHERE ${IN_TRASH} AND ${condition}`,
    params,
  );
  return JSON.parse(row?.ids ?? "[]");
}

/**
 * Erases the text, labels and earlier versions of deleted notes. The id and the deletion's stamp
 * stay, so that a device that was away cannot bring a note back. Other devices have no more than
 * that, so nothing is sent again.
 */
export async function erase(
  tx: Transaction,
  chosen: Clause,
  onProgress?: OnProgress,
): Promise<void> {
  const seqs = await selectSeqs(tx.sql, chosen, "deleted = 1");
  if (seqs.length === 0) return;
  await changingColumns(tx, ["body_hash", "deleted_at"], seqs.length, async () => {
    let done = 0;
    for (const batch of inBatches(seqs)) {
      const list = JSON.stringify(batch);
      await eraseTexts(tx.sql, batch);
      await tx.sql.run(
        `DELETE FROM earlier_versions WHERE note_id IN (SELECT id FROM notes WHERE ${WITH_SEQS})`,
        [list],
      );
      await tx.sql.run(
        `UPDATE notes SET type_id = '${NO_TYPE}', source = '', body_hash = ?,
                          deleted_at = NULL, due_at = NULL
         WHERE ${WITH_SEQS}`,
        [hashText(""), list],
      );
      done += batch.length;
      await onProgress?.(done / seqs.length);
    }
  });
  tx.change.notes += seqs.length;
  tx.change.erasedText = true;
}

export async function countRescuedTexts(sql: SqlReader): Promise<number> {
  return (await selectDeletedIds(sql, IS_RESCUED_TEXT)).length;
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
  await erase(tx, withIds(twins));
}

/**
 * Erases what has been kept for `days`. The date may be wrong, so a start that finds something due
 * only marks it. It goes when another start, a day or more later, finds it due as well, and a start
 * in between that does not takes the mark away. The losing side of a conflict is never due.
 */
export async function purge(tx: Transaction, days: number): Promise<void> {
  const cutoff = tx.now - days * DAY;
  // A note cannot be deleted before it is written, so the date was wrong then, as after a flat battery.
  await tx.sql.run(
    `UPDATE notes SET deleted_at = ?, due_at = NULL
     WHERE ${IN_TRASH} AND deleted_at <= ? AND deleted_at < created_at AND created_at <= ?`,
    [tx.now, cutoff, tx.now],
  );
  const keptSince = [
    { table: "notes", rows: IN_TRASH, since: "deleted_at" },
    { table: "earlier_versions", rows: "lost_conflict = 0", since: "replaced_at" },
  ];
  for (const { table, rows, since } of keptSince) {
    await tx.sql.run(
      `UPDATE ${table} SET due_at = NULL WHERE due_at IS NOT NULL AND (${since} > ? OR due_at > ?)`,
      [cutoff, tx.now],
    );
    await tx.sql.run(
      `UPDATE ${table} SET due_at = ? WHERE ${rows} AND ${since} <= ? AND due_at IS NULL`,
      [tx.now, cutoff],
    );
  }
  const ids = await selectDeletedIds(
    tx.sql,
    `deleted_at <= ? AND due_at <= ? AND NOT EXISTS (
       SELECT 1 FROM earlier_versions WHERE note_id = notes.id AND lost_conflict = 1)`,
    [cutoff, tx.now - DAY],
  );
  await erase(tx, withIds(ids));
  await tx.sql.run("DELETE FROM earlier_versions WHERE due_at <= ?", [tx.now - DAY]);
}
