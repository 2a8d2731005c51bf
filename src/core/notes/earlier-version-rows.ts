import { type Note, toInstant } from "../library/records";
import type { Transaction } from "../library/transaction";
import type { SqlDriver } from "../storage/sql";

/** Text that a note once had on this device. It is never synced or exported. */
export interface EarlierVersion {
  id: number;
  noteId: string;
  body: string;
  replacedAt: string;
  lostConflict: boolean;
}

/** Keeps text that is about to be replaced. A conflict's loser stays until it is dismissed. */
export function keepEarlierVersion(
  tx: Transaction,
  note: Pick<Note, "id" | "body">,
  { lostConflict }: { lostConflict: boolean },
): Promise<void> {
  return tx.sql.run(
    "INSERT INTO earlier_versions (note_id, body, replaced_at, lost_conflict) VALUES (?, ?, ?, ?)",
    [note.id, note.body, tx.now, Number(lostConflict)],
  );
}

/** Each text once, the most recently replaced first, but not the text that the note has now. */
export async function selectEarlierVersions(
  sql: SqlDriver,
  noteId: string,
): Promise<EarlierVersion[]> {
  const rows = await sql.all<{ id: number; body: string; replaced_at: number; lost: number }>(
    `SELECT max(id) AS id, body, max(replaced_at) AS replaced_at, max(lost_conflict) AS lost
     FROM earlier_versions WHERE note_id = ? AND body <> (SELECT body FROM notes WHERE id = ?)
     GROUP BY body ORDER BY 1 DESC`,
    [noteId, noteId],
  );
  return rows.map((row) => ({
    id: row.id,
    noteId,
    body: row.body,
    replacedAt: toInstant(row.replaced_at),
    lostConflict: row.lost === 1,
  }));
}
