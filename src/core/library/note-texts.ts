import type { SqlDriver } from "../storage/sql";
import { fold } from "../text/fold";

export interface NoteText {
  seq: number;
  body: string;
}

/** The one way that a note's text, and all that is derived from it, reaches the database. */
export async function writeTexts(sql: SqlDriver, texts: readonly NoteText[]): Promise<void> {
  if (texts.length === 0) return;
  const bodies: Record<number, string> = {};
  const folded: Record<number, string> = {};
  for (const { seq, body } of texts) {
    bodies[seq] = body;
    folded[seq] = fold(body);
  }
  const bySeq = "SELECT key, value FROM json_each(?)";
  await sql.run(`INSERT OR REPLACE INTO note_texts ${bySeq}`, [JSON.stringify(bodies)]);
  await sql.run(`INSERT OR REPLACE INTO note_search ${bySeq}`, [JSON.stringify(folded)]);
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
