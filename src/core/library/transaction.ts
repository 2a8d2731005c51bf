import type { SqlDriver, SqlReader } from "../storage/sql";
import type { Note, NoteType, Part } from "./records";
import { ANY_DEVICE, isErased, stampOf, withStamps } from "./stamps";

/** What one write did. Lists, counts, settings and the widget all follow from it. */
export interface Change {
  /** How many notes it touched. */
  notes: number;
  typeIds: string[];
  /** Text went for good, so no file may keep a copy of it. */
  erasedText?: boolean;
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
export async function lastChangedAt(sql: SqlReader): Promise<number> {
  const [row] = await sql.all<{ mark: number }>(
    `SELECT max((SELECT coalesce(max(changed_at), 0) FROM notes),
                (SELECT coalesce(max(changed_at), 0) FROM types)) AS mark`,
  );
  return row?.mark ?? 0;
}

/** The time of a person's act: it moves forward even when the clock went back. */
export function actTime(tx: Transaction, previous: Note | NoteType): number {
  return Math.max(tx.now, Date.parse(previous.updatedAt) + 1);
}

/**
 * The next version of a note, as a person's act on this device. Only the parts that differ are
 * stamped. `nextStampSql` does the same to many notes at once.
 */
export function edited(tx: Transaction, note: Note, fields: Partial<Note>): Note {
  const next = { ...note, ...fields };
  const at = actTime(tx, note);
  // Typing in a note also says that it should exist, which outranks an earlier deletion elsewhere.
  const isSet = (part: Part): boolean =>
    isErased(note) || next[part] !== note[part] || (part === "deleted" && next.body !== note.body);
  return withStamps(next, (part) => {
    const last = stampOf(note, part);
    if (!isSet(part)) return last;
    const seen = last.seen ? { ...last.seen, [last.by]: last.at } : { [ANY_DEVICE]: last.at };
    return { at, by: tx.deviceId, seen };
  });
}
