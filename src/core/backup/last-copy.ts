import type { Transaction } from "../library/transaction";
import { FROM_FILE } from "../merge/merge-notes";
import type { NoteStore } from "../note-store";
import type { SqlReader } from "../storage/sql";

const DAY = 86_400_000;
const REMINDER = { notes: 20, after: 7 * DAY, dismissedFor: 30 * DAY };

export interface LastCopy {
  kind: "export" | "sync";
  madeAt: number;
}

export interface BackupStatus {
  lastCopy: LastCopy | null;
  /** The notes that were added or changed since. */
  onlyHere: number;
}

/** An imported note counts, since its file may be gone by now. */
const LIVE_AND_OWN = `deleted = 0 AND (origin IS NULL OR origin = '${FROM_FILE}')`;
const COPIED_MARK = "(SELECT coalesce(max(mark), -1) FROM last_copy)";

/** Records that the library up to `mark` is now somewhere else too. */
export function writeLastCopy(
  tx: Transaction,
  kind: LastCopy["kind"],
  mark: number,
): Promise<void> {
  return tx.sql.run(
    `INSERT OR REPLACE INTO last_copy (rowid, kind, made_at, mark)
     VALUES (1, ?, ?, max(?, ${COPIED_MARK}))`,
    [kind, tx.now, mark],
  );
}

export function recordExport(store: NoteStore, mark: number): Promise<void> {
  return store.write((tx) => writeLastCopy(tx, "export", mark));
}

export async function selectBackupStatus(sql: SqlReader): Promise<BackupStatus> {
  const [lastCopy = null] = await sql.all<LastCopy>(
    "SELECT kind, made_at AS madeAt FROM last_copy",
  );
  const [row] = await sql.all<{ count: number }>(
    lastCopy
      ? `SELECT count(*) AS count FROM notes INDEXED BY notes_by_change
         WHERE changed_at > ${COPIED_MARK} AND ${LIVE_AND_OWN}`
      : "SELECT total(notes) AS count FROM type_tally",
  );
  return { lastCopy, onlyHere: row?.count ?? 0 };
}

/** Whether 20 notes have been only here for a week. It stops reading at the twentieth. */
export async function isReminderDue(
  sql: SqlReader,
  now: number,
  dismissedAt: number | null,
): Promise<boolean> {
  // Either way, since a dismissal under a wrong date must not last for years.
  if (dismissedAt !== null && Math.abs(now - dismissedAt) < REMINDER.dismissedFor) return false;
  const [row] = await sql.all<{ count: number }>(
    `SELECT count(*) AS count FROM (
       SELECT 1 FROM notes INDEXED BY notes_by_change
       WHERE changed_at > ${COPIED_MARK} AND changed_at <= ? AND ${LIVE_AND_OWN}
       UNION ALL
       -- Once the date has been far ahead, marks stay ahead, and a note's age has to decide.
       SELECT 1 FROM notes INDEXED BY notes_by_change
       WHERE changed_at > max(${COPIED_MARK}, ?) AND created_at <= ? AND ${LIVE_AND_OWN}
       LIMIT ${REMINDER.notes})`,
    [now - REMINDER.after, now + DAY, now - REMINDER.after],
  );
  return row?.count === REMINDER.notes;
}
