import { STAMP_COLUMNS } from "../library/note-columns";
import { selectSeqs, stampTimeSql, WITH_SEQS, withIds, withSeqs } from "../library/note-parts";
import { readNotes, selectNotes, WITH_IDS } from "../library/note-rows";
import { type OnProgress, progressBetween } from "../library/progress";
import { type NoteType, toInstant } from "../library/records";
import { FILE_DEVICE_ID } from "../library/stamps";
import type { Transaction } from "../library/transaction";
import { selectLiveTypes, writeTypes } from "../library/type-rows";
import { mergeRecords } from "../merge/merge";
import { setDeleted } from "../notes/note-commands";
import { erase } from "../notes/trash";
import { nudged } from "./file-stamps";

/** What adding one file changed. */
export interface Additions {
  addedIds: string[];
  /** The text that each updated note had. */
  earlierTexts: Map<string, string>;
  absorbedIds: string[];
  types: NoteType[];
}

/** The stamp that an Undo left on a note. If it is no longer there, something has happened since. */
const MARK = `iif(deleted, ${stampTimeSql("deleted")}, ${stampTimeSql("body")})`;

/** Those of `ids` that are as an Undo on this device left them, and so may come in again. */
export async function selectUndone(tx: Transaction, ids: readonly string[]): Promise<Set<string>> {
  const rows = await tx.sql.all<{ id: string }>(
    `SELECT id FROM undone_notes CROSS JOIN notes USING (id) WHERE ${WITH_IDS} AND mark = ${MARK}`,
    [JSON.stringify(ids)],
  );
  return new Set(rows.map((row) => row.id));
}

/** The seqs of those of `ids` that are live with the file's text. */
function selectUnedited(tx: Transaction, ids: readonly string[]): Promise<number[]> {
  const textBy = `coalesce(${STAMP_COLUMNS.body}->>'by', stamp_by)`;
  return selectSeqs(tx.sql, withIds(ids), `deleted = 0 AND ${textBy} = '${FILE_DEVICE_ID}'`);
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
    unused.map((type) => ({
      ...type,
      deleted: true,
      updatedAt: toInstant(Date.parse(type.updatedAt) + 1),
    })),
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
  const added = await selectUnedited(tx, addedIds);
  await setDeleted(tx, withSeqs(added), true, progressBetween(onProgress, 0.1, 0.5));
  await erase(tx, withSeqs(added), progressBetween(onProgress, 0.5, 0.9));

  const updatedSeqs = await selectUnedited(tx, [...earlierTexts.keys()]);
  const updated = await selectNotes(tx.sql, `WHERE ${WITH_SEQS}`, [JSON.stringify(updatedSeqs)]);
  const absorbed = (await readNotes(tx.sql, absorbedIds)).filter((note) => note.body !== "");
  const notes = [
    ...updated.map((note) => nudged(note, { body: earlierTexts.get(note.id) ?? note.body })),
    ...absorbed.map((note) => nudged(note, { deleted: false })),
  ];
  await mergeRecords(tx, { types: [], notes });
  await tx.sql.run(
    `INSERT OR REPLACE INTO undone_notes SELECT id, ${MARK} FROM notes WHERE ${WITH_SEQS} ORDER BY id`,
    [JSON.stringify([...added, ...updatedSeqs])],
  );
  await removeUnusedTypes(tx, types);
}
