import type { SqlDriver } from "./sql";

/**
 * Makes rows of a JSON array of arrays, to follow `FROM`; their columns are `value->>0` and so on.
 * One string crosses to SQLite far faster than a value for each column. The OFFSET keeps SQLite
 * from folding this query into the outer one, which would parse each row again for every column.
 */
export const JSON_ROWS = "(SELECT jsonb(value) AS value FROM json_each(?) LIMIT -1 OFFSET 0)";

/** Building an index anew costs about a quarter as much, per row, as changing it row by row. */
export function isWorthRebuilding(rowsWritten: number, rowsInTable: number): boolean {
  return rowsWritten >= 500 && rowsWritten * 4 >= rowsInTable;
}

/**
 * Drops the indexes of `notes` that name one of `columns`, or all of them, and gives the function
 * that builds them again. Both belong in one transaction, whose rollback brings them back too.
 */
export async function dropNoteIndexes(
  sql: SqlDriver,
  columns: readonly string[] = [""],
): Promise<() => Promise<void>> {
  const all = await sql.all<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND tbl_name = 'notes' AND sql NOT NULL",
  );
  const indexes = all.filter((index) => columns.some((column) => index.sql.includes(column)));
  await sql.exec(indexes.map((index) => `DROP INDEX ${index.name};`).join(""));
  return () => sql.exec(indexes.map((index) => `${index.sql};`).join(""));
}
