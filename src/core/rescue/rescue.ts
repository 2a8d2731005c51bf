import { repairLabels } from "../labels/repair";
import { nextTypeColor } from "../labels/type-commands";
import { keepEarlierVersions } from "../library/earlier-version-rows";
import { writeNotes } from "../library/note-rows";
import { type NoteType, toInstant } from "../library/records";
import { writeTypes } from "../library/type-rows";
import type { Records } from "../merge/changes";
import type { NoteStore } from "../note-store";
import { dropNoteIndexes } from "../storage/bulk";
import type { Rescuable } from "./find-records";

export function countLiveNotes({ notes }: Records): number {
  return notes.filter((note) => !note.deleted).length;
}

/**
 * A stand-in for each type that the notes have and the file lost. Without one, a sync would spread
 * "No type" to the other device. It is dated 1970, so the real type replaces it when that arrives.
 */
function standInTypes({ types, notes }: Records, nameOf: (number: number) => string): NoteType[] {
  const missing = new Set(notes.flatMap((note) => note.typeId ?? []));
  for (const { id } of types) missing.delete(id);
  const fields = { color: nextTypeColor(types), createdAt: toInstant(0), updatedAt: toInstant(0) };
  return [...missing].map((id, index) => ({
    id,
    name: nameOf(index + 1),
    ...fields,
    deleted: false,
  }));
}

/** Fills a fresh library with what was found in a damaged one: all of it, or nothing. */
export function storeRescued(
  store: NoteStore,
  records: Rescuable,
  nameOfLostType: (number: number) => string,
): Promise<void> {
  return store.write(async (tx) => {
    await writeTypes(tx, [...records.types, ...standInTypes(records, nameOfLostType)]);
    const rebuildIndexes = await dropNoteIndexes(tx.sql);
    await writeNotes(tx, records.notes);
    await rebuildIndexes();
    await keepEarlierVersions(tx, records.versions);
    await repairLabels(tx);
  }, "largeTransaction");
}
