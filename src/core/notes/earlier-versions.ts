import { readNote, writeNotes } from "../library/note-rows";
import type { NoteStore } from "../library/note-store";
import { edited, type Transaction } from "../library/transaction";
import { ObstacleError } from "../problems/cause";
import { type EarlierVersion, keepEarlierVersion } from "./earlier-version-rows";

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
    const note = await readNote(tx.sql, version.noteId);
    if (!note || note.deleted) throw new ObstacleError("note-gone");
    if (note.body === version.body) return;
    await forget(tx, version);
    await keepEarlierVersion(tx, note, version);
    await writeNotes(tx, [edited(tx, note, { body: version.body })]);
  });
}
