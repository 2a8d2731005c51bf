import type { Unseen } from "../merge/changes";
import type { SqlDriver, SqlReader } from "../storage/sql";

/** Where the last exchange with a peer ended, as a change time of each device. */
export interface LastExchange {
  /** The peer's. A client that knows only the plain `/sync` gives none. */
  receivedUntil: string | null;
  /** This device's. */
  sentUntil: string;
}

export async function selectLastExchange(
  sql: SqlReader,
  peerId: string,
): Promise<LastExchange | undefined> {
  const [last] = await sql.all<LastExchange>(
    "SELECT received_until AS receivedUntil, sent_until AS sentUntil FROM peers WHERE device_id = ?",
    [peerId],
  );
  return last;
}

/** Each peer's `receivedUntil`, by its id. */
export async function selectReceived(sql: SqlReader): Promise<Record<string, string>> {
  const [row] = await sql.all<{ peers: string }>(
    "SELECT json_group_object(device_id, received_until) AS peers FROM peers WHERE received_until NOT NULL",
  );
  return JSON.parse(row?.peers ?? "{}");
}

export function writeLastExchange(
  sql: SqlDriver,
  peerId: string,
  { receivedUntil, sentUntil }: LastExchange,
): Promise<void> {
  return sql.run(
    "INSERT OR REPLACE INTO peers (device_id, received_until, sent_until) VALUES (?, ?, ?)",
    [peerId, receivedUntil, sentUntil],
  );
}

/**
 * What changed here since both devices last agreed. The peer's `claim` alone can be too late: it
 * may come from another clock, or from an exchange whose reply never arrived here.
 */
export function unseenBy(peerId: string, claim: string | null, sentUntil: string | null): Unseen {
  if (claim === null || sentUntil === null) return { peerId, since: null };
  return { peerId, since: Date.parse(claim) < Date.parse(sentUntil) ? claim : sentUntil };
}
