import type { SqlDriver } from "../storage/sql";
import { type Note, toInstant } from "./records";

/** What one write did. Lists, counts, settings and the widget all follow from it. */
export interface Change {
  noteIds: string[];
  typeIds: string[];
  /** A source that was renamed, or removed from its notes (`to` is then ""). */
  movedSource?: { from: string; to: string };
}

export interface Transaction {
  sql: SqlDriver;
  now: number;
  /** The arrival mark of every row written here, above that of any earlier transaction. */
  changedAt: number;
  deviceId: string;
  newId(): string;
  /** Filled in by the writes, and announced after the commit. */
  change: Change;
}

/** The highest arrival mark on this device. */
export async function lastChangedAt(sql: SqlDriver): Promise<number> {
  const [row] = await sql.all<{ mark: number }>(
    `SELECT max((SELECT coalesce(max(changed_at), 0) FROM notes),
                (SELECT coalesce(max(changed_at), 0) FROM types)) AS mark`,
  );
  return row?.mark ?? 0;
}

interface Stamped {
  updatedAt: string;
}

/** The stamp of a person's act: it moves forward even when the clock went back. */
export function actStamp(tx: Transaction, previous: Stamped): string {
  return toInstant(Math.max(tx.now, Date.parse(previous.updatedAt) + 1));
}

/** The stamp of a rewrite that nobody typed: it must not beat a later edit on another device. */
export function housekeepingStamp(previous: Stamped): string {
  return toInstant(Date.parse(previous.updatedAt) + 1);
}

/** The next version of a note, as a person's act on this device. */
export function edited(tx: Transaction, note: Note, fields: Partial<Note>): Note {
  return { ...note, ...fields, updatedAt: actStamp(tx, note), deviceId: tx.deviceId };
}
