import type { SqlDriver } from "../storage/sql";
import { readNotes, writeNotes } from "./note-rows";
import type { NoteStore } from "./note-store";
import { type Note, toInstant } from "./records";
import { edited, type Transaction } from "./transaction";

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

function forget(tx: Transaction, { noteId, body }: EarlierVersion): Promise<void> {
  tx.change.noteIds.push(noteId);
  return tx.sql.run("DELETE FROM earlier_versions WHERE note_id = ? AND body = ?", [noteId, body]);
}

export function dismissEarlierVersion(store: NoteStore, version: EarlierVersion): Promise<void> {
  return store.write((tx) => forget(tx, version));
}

/** Swaps the two texts, so that restoring can itself be taken back. */
export function restoreEarlierVersion(store: NoteStore, version: EarlierVersion): Promise<void> {
  return store.write(async (tx) => {
    const [note] = await readNotes(tx.sql, [version.noteId]);
    if (!note || note.deleted) throw new Error("The note no longer exists.");
    if (note.body === version.body) return;
    await forget(tx, version);
    await keepEarlierVersion(tx, note, version);
    await writeNotes(tx, [edited(tx, note, { body: version.body })]);
  });
}
