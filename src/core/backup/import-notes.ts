import type { PickedFile } from "../files/picked-file";
import { selectTypeResolver } from "../labels/repair";
import { rewriteNotes } from "../library/note-rows";
import type { NoteStore } from "../library/note-store";
import { type OnProgress, progressBetween } from "../library/progress";
import type { Note } from "../library/records";
import { edited } from "../library/transaction";
import { keepEarlierVersion } from "../notes/earlier-version-rows";
import { readExport } from "./export-file";

export interface ImportSummary {
  added: number;
  updated: number;
  skipped: number;
  /** Those of the skipped notes that were deleted here since the export, as the file has them. */
  deletedHere: Note[];
}

/** Roughly the share of an import's time that goes to checking the file. */
const CHECKING = 0.25;

export async function importNotes(
  store: NoteStore,
  file: PickedFile,
  onProgress?: OnProgress,
): Promise<ImportSummary> {
  const { types, notes } = await readExport(file, progressBetween(onProgress, 0, CHECKING));
  const { added, updated, deletedHere } = await store.applyMerge(types, notes, {
    onProgress: progressBetween(onProgress, CHECKING, 1),
  });
  return { added, updated, skipped: notes.length - added - updated, deletedHere };
}

/**
 * Brings back a summary's `deletedHere` as a new act, so that it outlives the next sync, and gives
 * how many. Text still in Recently deleted is preferred; the file's becomes an earlier version.
 */
export function restoreFromFile(store: NoteStore, notes: readonly Note[]): Promise<number> {
  return store.write(async (tx) => {
    const resolve = await selectTypeResolver(tx.sql);
    const inFile = new Map(notes.map((note) => [note.id, note]));
    const passedOver: Note[] = [];
    const restored = await rewriteNotes(tx, [...inFile.keys()], (stored) => {
      const filed = inFile.get(stored.id);
      if (!filed || !stored.deleted) return null;
      const { body, source, typeId, createdAt } = stored.body === "" ? filed : stored;
      if (body !== filed.body) passedOver.push(filed);
      const content = { body, source, createdAt, typeId: resolve(typeId), deleted: false };
      return edited(tx, stored, content);
    });
    for (const note of passedOver) await keepEarlierVersion(tx, note, { lostConflict: false });
    return restored.length;
  });
}
