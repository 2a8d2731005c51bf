import type { Database } from "./database";
import type { SqlDriver, SqlReader } from "./sql";

// A scrub writes the whole file anew, to remove the last fragments of erased text. That takes as
// long as the library is large, so an erasure only records that one is owed.

const WEEK = 7 * 86_400_000;

export interface DueScrub {
  /** Only the automatic purge has erased anything. */
  byPurge: boolean;
  /** How often it was begun and did not finish. */
  retries: number;
}

/**
 * Belongs in the transaction that erases, so that a kill cannot come between the two. `purgedAt` is
 * null for a person's erasure.
 */
export function oweScrub(sql: SqlDriver, purgedAt: number | null): Promise<void> {
  // SQLite's min() is NULL if either value is.
  return sql.run(
    `INSERT INTO owed_scrub (rowid, retries, purged_at) VALUES (1, 0, ?)
     ON CONFLICT DO UPDATE SET retries = 0, purged_at = min(purged_at, excluded.purged_at)`,
    [purgedAt],
  );
}

/** A person's erasure is due at once. The purge's erasures are gathered for a week. */
export async function selectDueScrub(sql: SqlReader, now: number): Promise<DueScrub | null> {
  // In either direction, since the date of the purge may have been far ahead.
  const [row] = await sql.all<{ retries: number; purged_at: number | null }>(
    `SELECT * FROM owed_scrub WHERE purged_at IS NULL OR abs(? - purged_at) >= ${WEEK}`,
    [now],
  );
  return row ? { byPurge: row.purged_at !== null, retries: row.retries } : null;
}

export async function scrubNow(database: Database): Promise<void> {
  await database.transaction((sql) => sql.run("UPDATE owed_scrub SET retries = retries + 1"));
  await database.scrub();
  // An erasure that came meanwhile has set the count back, and its scrub stays owed.
  await database.transaction((sql) => sql.run("DELETE FROM owed_scrub WHERE retries > 0"));
}
