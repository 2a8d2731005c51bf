import type { SqlReader } from "./sql";

const counts = new WeakMap<SqlReader, number>();

/**
 * How many transactions have ended on the connection. What was read from it holds for as long as this
 * stays the same, and asking costs no trip to SQLite's thread.
 */
export function writeCount(sql: SqlReader): number {
  return counts.get(sql) ?? 0;
}

export function countWrite(sql: SqlReader): void {
  counts.set(sql, writeCount(sql) + 1);
}
