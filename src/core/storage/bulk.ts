import type { SqlDriver, SqlValue } from "./sql";

/**
 * Makes rows of a JSON array of arrays. One string crosses to SQLite far faster than a value for each
 * column of many rows. The OFFSET keeps SQLite from folding this query into the outer one, which
 * would parse each row again for every column.
 */
const JSON_ROWS = "(SELECT jsonb(value) AS value FROM json_each(?) LIMIT -1 OFFSET 0)";

/** Gives a function that inserts rows of `columns`. `onConflict` is an upsert's clause. */
export function rowInserter(
  table: string,
  columns: readonly string[],
  onConflict = "",
): (sql: SqlDriver, rows: SqlValue[][]) => Promise<void> {
  const insert = `INSERT ${onConflict ? "" : "OR REPLACE"} INTO ${table} (${columns})`;
  const oneRow = `${insert} VALUES (${columns.map(() => "?")}) ${onConflict}`;
  return async (sql, rows) => {
    const [first] = rows;
    if (!first) return;
    if (rows.length === 1) return sql.run(oneRow, first);
    // A value that every row has is sent once. In an import, that is over half of the columns.
    const varying: number[] = [];
    const shared: SqlValue[] = [];
    const values = first.map((value, at) => {
      if (rows.every((row) => row[at] === value)) {
        shared.push(value);
        return "?";
      }
      varying.push(at);
      return `json_extract(value, '$[${varying.length - 1}]')`;
    });
    await sql.run(`${insert} SELECT ${values} FROM ${JSON_ROWS} WHERE true ${onConflict}`, [
      ...shared,
      JSON.stringify(rows.map((row) => varying.map((at) => row[at]))),
    ]);
  };
}

/**
 * Whether to drop indexes for a write. Building one anew costs about a quarter as much, per row, as
 * changing it row by row.
 */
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
