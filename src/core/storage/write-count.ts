import type { SqlReader } from "./sql";

const counts = new WeakMap<SqlReader, number>();

/**
 * How many transactions have ended on the connection, which costs no trip to SQLite's thread. The app
 * has only the one, so what it has read holds for as long as this stays the same.
 */
export function writeCount(sql: SqlReader): number {
  return counts.get(sql) ?? 0;
}

export function countWrite(sql: SqlReader): void {
  counts.set(sql, writeCount(sql) + 1);
}
