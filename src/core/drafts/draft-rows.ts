import type { SqlDriver } from "../storage/sql";

/** Entry N takes the drafts' own database from version N to N + 1. */
export const DRAFT_MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE drafts (seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, draft TEXT NOT NULL);

  -- The drafts that were taken over from the library's table, so that none is taken twice.
  CREATE TABLE moved (id TEXT PRIMARY KEY) WITHOUT ROWID
  `,
];

/** The library has a table of the same shape, so these functions serve both. */
export interface DraftRow {
  key: string;
  text: string;
}

/** In the order they were begun. */
export async function selectDraftRows(sql: SqlDriver): Promise<DraftRow[]> {
  // As bytes, since a driver ends text at the first zero, and damage leaves zeros.
  const rows = await sql.all<{ id: string; bytes: Uint8Array | null }>(
    "SELECT id, CAST(draft AS BLOB) AS bytes FROM drafts ORDER BY seq",
  );
  const decoder = new TextDecoder();
  return rows.map(({ id, bytes }) => ({ key: id, text: bytes ? decoder.decode(bytes) : "" }));
}

export function writeDraftRow(sql: SqlDriver, { key, text }: DraftRow): Promise<void> {
  return sql.run(
    "INSERT INTO drafts (id, draft) VALUES (?, ?) ON CONFLICT DO UPDATE SET draft = excluded.draft",
    [key, text],
  );
}

export function deleteDraftRow(sql: SqlDriver, key: string): Promise<void> {
  return sql.run("DELETE FROM drafts WHERE id = ?", [key]);
}
