import { repairLabels } from "../labels/repair";
import { nextTypeColor } from "../labels/type-commands";
import { keepEarlierVersions } from "../library/earlier-version-rows";
import { dropRescuedTwins, RESCUED_TEXT } from "../library/erase";
import { hashText } from "../library/hashes";
import type { Library } from "../library/library";
import { writeNotes } from "../library/note-rows";
import type { OnProgress } from "../library/progress";
import { inSteps } from "../library/progress";
import { EMPTY_CONTENT, type Note, type NoteType, toInstant } from "../library/records";
import type { Transaction } from "../library/transaction";
import { writeTypes } from "../library/type-rows";
import type { Records } from "../merge/changes";
import { dropNoteIndexes } from "../storage/bulk";
import type { SqlReader } from "../storage/sql";
import type { Rescuable } from "./find-records";

export function countLiveNotes({ notes }: Records): number {
  return notes.filter((note) => !note.deleted).length;
}

/**
 * A stand-in for each type of a live note that the file lost. Without one, a sync would spread
 * "No type" to the other device. It is dated 1970, so the real type replaces it when that arrives.
 */
function standInTypes({ types, notes }: Records, nameOf: (code: string) => string): NoteType[] {
  const missing = new Set([
    ...notes.filter((note) => !note.deleted).flatMap((note) => note.typeId ?? []),
    ...types.flatMap((type) => type.mergedInto ?? []),
  ]);
  for (const { id } of types) missing.delete(id);
  const fields = { color: nextTypeColor(types), createdAt: toInstant(0), updatedAt: toInstant(0) };
  // Types of one name become one, so each name has a code made from the whole id.
  return [...missing].map((id) => ({
    id,
    name: nameOf(hashText(id).toString(36)),
    ...fields,
    deleted: false,
  }));
}

/** A millisecond apart, so that they keep their order. */
function asRescuedTexts(tx: Transaction, texts: string[]): Note[] {
  return texts.map((body, index) => {
    const createdAt = toInstant(tx.now - texts.length + index);
    const stamp = { createdAt, updatedAt: createdAt, deviceId: RESCUED_TEXT };
    return { id: tx.newId(), ...EMPTY_CONTENT, body, deleted: true, ...stamp };
  });
}

/** Fills a fresh library with what was found in a damaged one: all of it, or nothing. */
export function storeRescued(
  store: Library,
  found: Rescuable,
  nameOfLostType: (code: string) => string,
  onProgress?: OnProgress,
): Promise<void> {
  return store.write(async (tx) => {
    await writeTypes(tx, [...found.types, ...standInTypes(found, nameOfLostType)]);
    const notes = [...found.notes, ...asRescuedTexts(tx, found.texts)];
    const rebuildIndexes = await dropNoteIndexes(tx.sql);
    for await (const batch of inSteps(notes, onProgress)) await writeNotes(tx, batch);
    await rebuildIndexes();
    await keepEarlierVersions(tx, found.versions);
    await dropRescuedTwins(tx);
    await repairLabels(tx);
  }, "largeTransaction");
}

/** Records that this library needs nothing more from the damaged `file`. */
export function settleRescue(store: Library, file: string): Promise<void> {
  return store.write(({ sql }) =>
    sql.run("INSERT OR IGNORE INTO settled_rescues VALUES (?)", [file]),
  );
}

export async function isRescueSettled(sql: SqlReader, file: string): Promise<boolean> {
  return (await sql.all("SELECT 1 FROM settled_rescues WHERE file = ?", [file])).length > 0;
}
