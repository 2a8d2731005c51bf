import { readNotes, WITH_IDS } from "../library/note-rows";
import { type OnProgress, progressBetween } from "../library/progress";
import { type Note, type NoteType, toInstant } from "../library/records";
import { stampOf } from "../library/stamps";
import type { Transaction } from "../library/transaction";
import { selectLiveTypes, writeTypes } from "../library/type-rows";
import { mergeRecords } from "../merge/merge";
import { setDeleted } from "../notes/note-commands";
import { erase } from "../notes/trash";
import { inBatches } from "../storage/sql";
import { isFromFile, nudged } from "./file-stamps";

/** What adding one file changed. */
export interface Additions {
  addedIds: string[];
  /** The text that each updated note had. */
  earlierTexts: Map<string, string>;
  absorbedIds: string[];
  types: NoteType[];
}

/** The stamp that an Undo left on a note. If it is no longer there, something has happened since. */
const markOf = (note: Note): number => stampOf(note, note.deleted ? "deleted" : "body").at;

async function rememberUndone(tx: Transaction, ids: readonly string[]): Promise<void> {
  for (const batch of inBatches(ids)) {
    const marks = (await readNotes(tx.sql, batch)).map((note) => [note.id, markOf(note)]);
    await tx.sql.run(
      "INSERT OR REPLACE INTO undone_notes SELECT value->>0, value->>1 FROM json_each(?)",
      [JSON.stringify(marks)],
    );
  }
}

/** Those of `stored` that are as an Undo on this device left them, and so may come in again. */
export async function takeUndone(
  tx: Transaction,
  stored: ReadonlyMap<string, Note>,
): Promise<Set<string>> {
  if (stored.size === 0) return new Set();
  const rows = await tx.sql.all<{ id: string; stamp_at: number }>(
    `DELETE FROM undone_notes WHERE ${WITH_IDS} RETURNING id, stamp_at`,
    [JSON.stringify([...stored.keys()])],
  );
  const isAsLeft = ({ id, stamp_at }: (typeof rows)[number]): boolean => {
    const note = stored.get(id);
    return note !== undefined && markOf(note) === stamp_at;
  };
  return new Set(rows.filter(isAsLeft).map((row) => row.id));
}

/** Those of `ids` that are live, with the text that the file gave. */
async function selectUnedited(tx: Transaction, ids: readonly string[]): Promise<Note[]> {
  const unedited: Note[] = [];
  for (const batch of inBatches(ids)) {
    const notes = await readNotes(tx.sql, batch);
    unedited.push(...notes.filter((note) => !note.deleted && isFromFile(note, "body")));
  }
  return unedited;
}

async function removeUnusedTypes(tx: Transaction, made: readonly NoteType[]): Promise<void> {
  const rows = await tx.sql.all<{ type_id: string }>("SELECT type_id FROM type_tally");
  const inUse = new Set(rows.map((row) => row.type_id));
  const madeAt = new Map(made.map((type) => [type.id, type.updatedAt]));
  const unused = (await selectLiveTypes(tx.sql)).filter(
    (type) => madeAt.get(type.id) === type.updatedAt && !inUse.has(type.id),
  );
  await writeTypes(
    tx,
    unused.map((type) => {
      return { ...type, deleted: true, updatedAt: toInstant(Date.parse(type.updatedAt) + 1) };
    }),
  );
}

/**
 * Takes back what a file changed, except in notes that a person has edited since. Added notes
 * become tombstones, since a sync may have passed them on, and do not fill Recently deleted.
 */
export async function undoAdditions(
  tx: Transaction,
  { addedIds, earlierTexts, absorbedIds, types }: Additions,
  onProgress?: OnProgress,
): Promise<void> {
  const added = (await selectUnedited(tx, addedIds)).map((note) => note.id);
  await setDeleted(tx, added, true, progressBetween(onProgress, 0.1, 0.5));
  await erase(tx, added, progressBetween(onProgress, 0.5, 0.9));

  const updated = await selectUnedited(tx, [...earlierTexts.keys()]);
  const absorbed = (await readNotes(tx.sql, absorbedIds)).filter((note) => note.body !== "");
  const notes = [
    ...updated.map((note) => nudged(note, { body: earlierTexts.get(note.id) ?? note.body })),
    ...absorbed.map((note) => nudged(note, { deleted: false })),
  ];
  await mergeRecords(tx, { types: [], notes });
  await rememberUndone(tx, [...added, ...updated.map((note) => note.id)]);
  await removeUnusedTypes(tx, types);
}
