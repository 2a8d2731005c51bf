import { toInstant } from "../library/records";
import { lastChangedAt } from "../library/transaction";
import type { Unseen } from "../merge/changes";
import type { SqlDriver, SqlReader } from "../storage/sql";

/** Where the last exchange with a peer ended. A mark is on the clock of the device that made it. */
export interface Marks {
  /** The peer's mark. A client that knows only the plain `/sync` gives none. */
  receivedUntil: string | null;
  /** This device's mark. */
  sentUntil: string;
}

export async function selectMarks(sql: SqlReader, peerId: string): Promise<Marks | undefined> {
  const [marks] = await sql.all<Marks>(
    "SELECT received_until AS receivedUntil, sent_until AS sentUntil FROM peers WHERE device_id = ?",
    [peerId],
  );
  return marks;
}

export function writeMarks(sql: SqlDriver, peerId: string, marks: Marks): Promise<void> {
  return sql.run(
    "INSERT OR REPLACE INTO peers (device_id, received_until, sent_until) VALUES (?, ?, ?)",
    [peerId, marks.receivedUntil, marks.sentUntil],
  );
}

export async function selectOwnMark(sql: SqlReader): Promise<string> {
  return toInstant(await lastChangedAt(sql));
}

/**
 * What changed here since both devices last agreed. The peer's `claim` alone can be too late: it
 * may come from another clock, or from an exchange whose reply never arrived here.
 */
export function unseenBy(peerId: string, claim: string | null, sentUntil: string | null): Unseen {
  if (claim === null || sentUntil === null) return { peerId, since: null };
  return { peerId, since: Date.parse(claim) < Date.parse(sentUntil) ? claim : sentUntil };
}
