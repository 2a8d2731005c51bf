import type { SqlReader } from "./sql";

/** For damage that SQLite reads past with no error of its own, such as a row that is all zeros. */
export class DamageError extends Error {
  constructor() {
    // In SQLite's own words, which are what `causeOf` knows damage by.
    super("The database disk image is malformed.");
  }
}

/** Reads the whole file, so in a library it is only for explaining a failure. */
export async function checkForDamage(sql: SqlReader): Promise<void> {
  const [row] = await sql.all<{ integrity_check: string }>("PRAGMA integrity_check(1)");
  if (row?.integrity_check !== "ok") throw new DamageError();
}

/** Whether a column that always has text lost its end, or its whole row, to zeros. */
export function isZeroed(text: string | null): boolean {
  return !text || text.endsWith("\0");
}
