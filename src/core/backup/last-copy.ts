import { DAY } from "../library/records";
import type { Transaction } from "../library/transaction";
import { FROM_FILE } from "../merge/merge-notes";
import type { NoteStore } from "../note-store";
import type { SqlReader } from "../storage/sql";

const REMINDER = { notes: 20, after: 7 * DAY, dismissedFor: 30 * DAY };

export interface LastCopy {
  kind: "export" | "sync";
  madeAt: number;
}

export interface BackupStatus {
  lastCopy: LastCopy | null;
  /** The live notes, and those of them that no export and no other device has as they are now. */
  notes: number;
  onlyHere: number;
}

/** A note from another app's file counts as this device's own, since that file is no backup. */
const LIVE_AND_OWN = `deleted = 0 AND (origin IS NULL OR origin = '${FROM_FILE}')`;
const COPIED_UNTIL = "(SELECT coalesce(max(mark), -1) FROM last_copy)";

/**
 * What follows FROM to give the notes that are only here. They were written after the last copy, and
 * between imports. Reading just those spans, from `start` to `next`, is quick after any import.
 */
const onlyHere = (after = "start", before = "next"): string => `
  (SELECT start, lead(start, 1, ${Number.MAX_SAFE_INTEGER}) OVER (ORDER BY start) AS next
   FROM (SELECT ${COPIED_UNTIL} AS start
         UNION SELECT changed_at FROM imports WHERE changed_at > ${COPIED_UNTIL}))
  CROSS JOIN notes INDEXED BY notes_by_change
  WHERE changed_at > ${after} AND changed_at < ${before} AND ${LIVE_AND_OWN}`;

/** Records that every row with a `changed_at` up to `until` is now somewhere else too. */
export function writeLastCopy(
  tx: Transaction,
  kind: LastCopy["kind"],
  until: number,
): Promise<void> {
  return tx.sql.run(
    `INSERT OR REPLACE INTO last_copy (rowid, kind, made_at, mark)
     VALUES (1, ?, ?, max(?, ${COPIED_UNTIL}))`,
    [kind, tx.now, until],
  );
}

/** For when the file is known to have arrived. */
export function recordExport(store: NoteStore, until: number): Promise<void> {
  return store.write((tx) => writeLastCopy(tx, "export", until));
}

/** Ends an import: the notes that it wrote just as the file has them have a copy, in that file. */
export async function recordImport({ sql, changedAt }: Transaction): Promise<void> {
  // A note that is a mix of the file's version and this device's counts as written just after.
  await sql.run(
    "UPDATE notes SET changed_at = changed_at + 1 WHERE changed_at = ? AND origin IS NULL",
    [changedAt],
  );
  await sql.run("INSERT INTO imports SELECT changed_at FROM notes WHERE changed_at = ? LIMIT 1", [
    changedAt,
  ]);
}

export async function selectBackupStatus(sql: SqlReader): Promise<BackupStatus> {
  const [lastCopy = null] = await sql.all<LastCopy>(
    "SELECT kind, made_at AS madeAt FROM last_copy",
  );
  // With no copy of any kind, the tally has the answer and no note needs reading.
  const [counts] = await sql.all<Omit<BackupStatus, "lastCopy">>(
    `SELECT total(notes) AS notes,
            iif(EXISTS (SELECT 1 FROM last_copy UNION ALL SELECT 1 FROM imports),
                (SELECT count(*) FROM ${onlyHere()}), total(notes)) AS onlyHere
     FROM type_tally`,
  );
  return { lastCopy, notes: 0, onlyHere: 0, ...counts };
}

/** Whether 20 notes have been only here for a week. It stops reading at the twentieth. */
export async function isReminderDue(
  sql: SqlReader,
  now: number,
  dismissedAt: number | null,
): Promise<boolean> {
  // In either direction, since a dismissal under a wrong date must not last for years.
  if (dismissedAt !== null && Math.abs(now - dismissedAt) < REMINDER.dismissedFor) return false;
  // Once the date has been far ahead, changed_at stays ahead, and the note's own age has to decide.
  const [row] = await sql.all<{ count: number }>(
    `SELECT count(*) AS count FROM (
       SELECT 1 FROM ${onlyHere("start", "min(next, ? + 1)")}
       UNION ALL
       SELECT 1 FROM ${onlyHere("max(start, ?)")} AND created_at <= ?
       LIMIT ${REMINDER.notes})`,
    [now - REMINDER.after, now + DAY, now - REMINDER.after],
  );
  return row?.count === REMINDER.notes;
}
