import type { SqlDriver, SqlValue } from "../storage/sql";
import { storedFold } from "../text/fold";

export interface NoteText {
  seq: number;
  body: string;
}

/** The one way that a note's text, and all that is derived from it, reaches the database. */
export async function writeTexts(sql: SqlDriver, texts: readonly NoteText[]): Promise<void> {
  // Bound, since escaping text for JSON costs as much as storing it. Each count of rows is a
  // statement to keep prepared, so they go in powers of two.
  for (let done = 0, count = 0; done < texts.length; done += count) {
    count = 2 ** Math.floor(Math.log2(texts.length - done));
    const bodies: SqlValue[] = [];
    const folded: SqlValue[] = [];
    for (const { seq, body } of texts.slice(done, done + count)) {
      bodies.push(seq, body);
      folded.push(seq, storedFold(body));
    }
    const rows = `VALUES (?, ?)${", (?, ?)".repeat(count - 1)}`;
    await sql.run(`INSERT OR REPLACE INTO note_texts ${rows}`, bodies);
    await sql.run(`INSERT OR REPLACE INTO note_search ${rows}`, folded);
  }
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
