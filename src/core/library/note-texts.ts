import type { SqlDriver } from "../storage/sql";
import { fold } from "../text/fold";

export interface NoteText {
  seq: number;
  body: string;
}

/** The one way that a note's text, and all that is derived from it, reaches the database. */
export async function writeTexts(sql: SqlDriver, texts: readonly NoteText[]): Promise<void> {
  if (texts.length === 0) return;
  const asJson = (change: (body: string) => string): string =>
    JSON.stringify(texts.map(({ seq, body }) => [seq, change(body)]));
  await sql.run("INSERT OR REPLACE INTO note_texts SELECT value->>0, value->>1 FROM json_each(?)", [
    asJson((body) => body),
  ]);
  await sql.run(
    "INSERT OR REPLACE INTO note_search SELECT value->>0, value->>1 FROM json_each(?)",
    [asJson(fold)],
  );
}

/** The one way that they leave it. */
export async function eraseTexts(sql: SqlDriver, seqs: readonly number[]): Promise<void> {
  if (seqs.length === 0) return;
  for (const table of ["note_texts", "note_search"]) {
    await sql.run(`DELETE FROM ${table} WHERE seq IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(seqs),
    ]);
  }
}
