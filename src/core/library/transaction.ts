import type { SqlDriver, SqlReader } from "../storage/sql";
import { actStamp } from "./next-stamp";
import type { Note, NoteType, Part } from "./records";
import { isErased, stampOf, withStamps } from "./stamps";

/** What one write did. Lists, counts, settings and the widget all follow from it. */
export interface Change {
  /** How many notes it touched. */
  notes: number;
  typeIds: string[];
  /** Text went for good, so no file may keep a copy of it. */
  erasedText?: boolean;
  /** It was the automatic purge that erased it, and not a person. */
  byPurge?: boolean;
  /** Sources that were renamed or merged, or removed from their notes (`to` is then ""). */
  movedSources?: { from: readonly string[]; to: string };
}

export interface Transaction {
  sql: SqlDriver;
  now: number;
  /**
   * The change time of every row written here. It is above that of any earlier transaction, even if
   * the clock went back, so a sync can send just the rows that changed since the last one.
   */
  changedAt: number;
  deviceId: string;
  newId(): string;
  /** Filled in by the writes, and announced after the commit. */
  change: Change;
}

/** The latest change time on this device. */
export async function lastChangedAt(sql: SqlReader): Promise<number> {
  const [row] = await sql.all<{ latest: number }>(
    `SELECT max((SELECT coalesce(max(changed_at), 0) FROM notes),
                (SELECT coalesce(max(changed_at), 0) FROM types)) AS latest`,
  );
  return row?.latest ?? 0;
}

/** The time of a person's act: it moves forward even when the clock went back. */
export function actTime(tx: Transaction, previous: Note | NoteType): number {
  return Math.max(tx.now, Date.parse(previous.updatedAt) + 1);
}

/**
 * The next version of a note, as a person's act on this device. Only the parts that differ are
 * stamped. `setPart` does the same to many notes at once.
 */
export function edited(tx: Transaction, note: Note, fields: Partial<Note>): Note {
  const next = { ...note, ...fields };
  const at = actTime(tx, note);
  // Typing in a note also says that it should exist, which outranks an earlier deletion elsewhere.
  const isSet = (part: Part): boolean =>
    isErased(note) || next[part] !== note[part] || (part === "deleted" && next.body !== note.body);
  return withStamps(next, (part) => {
    const last = stampOf(note, part);
    return isSet(part) ? actStamp(last, at, tx.deviceId) : last;
  });
}
