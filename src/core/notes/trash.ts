import { erase, IS_RESCUED_TEXT, selectDeletedIds } from "../library/erase";
import { IN_TRASH } from "../library/note-parts";
import { DAY } from "../library/records";
import { lastChangedAt, type Transaction } from "../library/transaction";

export const RETENTION_DAYS = 90;

/**
 * A note that was deleted while the clock was behind would be erased early. That shows once the clock
 * is right again: the deletion is dated a day or more before something that came first, such as the
 * note's creation or an earlier start of the app. Its days then start anew.
 */
function redateEarlyDeletions({ sql, now }: Transaction, lastTrusted: number): Promise<void> {
  const isLater = `BETWEEN deleted_at + ${DAY} AND ?`;
  // A rename changes a deleted note too, so `changed_at` counts only until the deletion is trusted.
  return sql.run(
    `UPDATE notes SET deleted_at = ?, due_at = NULL WHERE ${IN_TRASH} AND (created_at ${isLater} OR (
       deleted_at NOT IN trusted_times AND (changed_at ${isLater} OR ? ${isLater})))`,
    [now, now, now, lastTrusted, now],
  );
}

/** Unless the clock is behind now, trusts the deletions' dates, and once a day the present time. */
async function trustTimes({ sql, now }: Transaction, lastTrusted: number): Promise<void> {
  const latestKnown = Math.max(lastTrusted, await lastChangedAt(sql));
  if (now < latestKnown - DAY) return;
  const deletions = `SELECT DISTINCT deleted_at FROM notes WHERE ${IN_TRASH}`;
  await sql.run(`INSERT OR IGNORE INTO trusted_times ${deletions}`);
  if (latestKnown === 0 || now < latestKnown + DAY) return;
  await sql.run(`DELETE FROM trusted_times WHERE at NOT IN (${deletions})`);
  await sql.run("INSERT OR IGNORE INTO trusted_times VALUES (?)", [now]);
}

/**
 * Erases what has been kept for `days`. The date may be wrong, so a start that finds something due
 * only sets its `due_at`. It goes when another start, a day or more later, finds it due as well, and
 * a start in between that does not clears `due_at`. Rescued text and a conflict's loser always stay.
 */
export async function purge(tx: Transaction, days: number): Promise<void> {
  const cutoff = tx.now - days * DAY;
  tx.change.byPurge = true;
  const [trusted] = await tx.sql.all<{ at: number | null }>(
    "SELECT max(at) AS at FROM trusted_times",
  );
  await redateEarlyDeletions(tx, trusted?.at ?? 0);
  await trustTimes(tx, trusted?.at ?? 0);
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
    `deleted_at <= ? AND due_at <= ? AND NOT ${IS_RESCUED_TEXT} AND NOT EXISTS (
       SELECT 1 FROM earlier_versions WHERE note_id = notes.id AND lost_conflict = 1)`,
    [cutoff, tx.now - DAY],
  );
  await erase(tx, ids);
  const expired = await tx.sql.all("DELETE FROM earlier_versions WHERE due_at <= ? RETURNING 1", [
    tx.now - DAY,
  ]);
  tx.change.notes += expired.length;
  if (expired.length > 0) tx.change.erasedText = true;
}
