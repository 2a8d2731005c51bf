import type { Database } from "./database";
import type { SqlDriver } from "./sql";

/** A scrub copies the library into memory. If that is what ended the app, it must not do so forever. */
const MOST_RETRIES = 3;

/** Belongs in the transaction that erases, so that a kill cannot come between the two. */
export function oweScrub(sql: SqlDriver): Promise<void> {
  return sql.run("INSERT OR REPLACE INTO owed_scrub (rowid, retries) VALUES (1, 0)");
}

export async function scrubNow(database: Database): Promise<void> {
  await database.scrub();
  await database.transaction((sql) => sql.run("DELETE FROM owed_scrub"));
}

/** Makes up for a scrub that a kill or a full disk cut short. */
export async function retryScrub(database: Database): Promise<void> {
  const owed = await database.transaction((sql) =>
    sql.all(
      `UPDATE owed_scrub SET retries = retries + 1 WHERE retries < ${MOST_RETRIES} RETURNING 1`,
    ),
  );
  await (owed.length > 0 ? scrubNow(database) : database.emptyLog());
}
