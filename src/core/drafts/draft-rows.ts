import { hexToBytes } from "@noble/hashes/utils.js";
import { DamageError } from "../storage/damage";
import type { SqlDriver, SqlReader } from "../storage/sql";

/** Entry N takes the drafts' own database from version N to N + 1. */
export const DRAFT_MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE drafts (seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, draft TEXT NOT NULL);

  -- The drafts that were taken over from the library or from a damaged file, so that none is taken twice.
  CREATE TABLE moved (id TEXT PRIMARY KEY) WITHOUT ROWID
  `,
];

/** The library has a table of the same shape, so these functions serve both. */
export interface DraftRow {
  key: string;
  text: string;
}

/** In the order they were begun. */
export async function selectDraftRows(sql: SqlReader): Promise<DraftRow[]> {
  // In hex, since drivers end text at the zeros that damage leaves, and the browser's garbles blobs.
  const rows = await sql.all<{ id: string | null; hex: string }>(
    "SELECT id, hex(draft) AS hex FROM drafts ORDER BY seq",
  );
  const decoder = new TextDecoder();
  return rows.map(({ id, hex }) => {
    if (id === null) throw new DamageError();
    return { key: id, text: decoder.decode(hexToBytes(hex)) };
  });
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
