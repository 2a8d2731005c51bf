import { repairLabels } from "../labels/repair";
import { selectSpellings } from "../labels/spellings";
import { forgetSettledConflicts } from "../library/earlier-version-rows";
import { dropRescuedTwins } from "../library/erase";
import { lastSeq } from "../library/note-rows";
import type { OnProgress } from "../library/progress";
import { inSteps } from "../library/progress";
import type { Note, NoteType } from "../library/records";
import { TallyChanges } from "../library/tally";
import type { Transaction } from "../library/transaction";
import { selectTypes, writeTypes } from "../library/type-rows";
import { dropNoteIndexes, isWorthRebuilding } from "../storage/bulk";
import { checkForDamage } from "../storage/damage";
import type { SqlReader } from "../storage/sql";
import { compareText } from "../text/compare";
import type { Unseen } from "./changes";
import { type Counts, MergeCounter, typeNames } from "./merge-counts";
import { type Merge, mergeNotes, type PassedOver } from "./merge-notes";

export interface Arrivals {
  types: readonly NoteType[];
  /** All at once, or in batches that are read one at a time. An id may come more than once. */
  notes: readonly Note[] | AsyncIterable<readonly Note[]>;
}

export interface MergeOptions {
  /** In a sync: the sender, and which of this device's versions it has not seen. */
  from?: Unseen;
  /** Only for notes that are given all at once. A caller that gives batches reports its own. */
  onProgress?: OnProgress;
  /** Told after each batch of the live arrivals that stay deleted here, or get other labels. */
  onPassedOver?(notes: PassedOver[]): Promise<void>;
}

export interface MergeResult extends Counts {
  conflicts: number;
  /** The ids of the conflicts that this device's version lost. */
  lostHere: string[];
}

export function countChanged({ added, updated, relabelled }: Counts): number {
  return added + updated + relabelled;
}

function typeContent({ deleted, mergedInto, name, color, createdAt }: NoteType): string {
  return JSON.stringify([deleted, mergedInto ?? "", name, color, createdAt]);
}

/** A total order on the versions of one type, so that every device picks the same winner. */
function typeBeats(a: NoteType, b: NoteType): boolean {
  const later = Date.parse(a.updatedAt) - Date.parse(b.updatedAt);
  return (later || compareText(typeContent(a), typeContent(b))) > 0;
}

/** Stores the types that beat this device's, and gives every type as it then is. */
async function mergeTypes(
  tx: Transaction,
  stored: readonly NoteType[],
  arrivals: readonly NoteType[],
  origin: string | null,
): Promise<NoteType[]> {
  const newest = new Map(stored.map((type) => [type.id, type]));
  for (const type of arrivals) {
    const rival = newest.get(type.id);
    if (!rival || typeBeats(type, rival)) newest.set(type.id, type);
  }
  const [types, kept] = [[...newest.values()], new Set(stored)];
  const winners = types.filter((type) => !kept.has(type));
  await writeTypes(tx, winners, origin);
  return types;
}

/** Stored in this order, notes that are listed together lie together in the file. */
function oldestFirst(notes: readonly Note[]): Note[] {
  return [...notes].sort((a, b) => compareText(a.createdAt, b.createdAt));
}

/** A note that damage took out of the index of ids seems new, and would be stored a second time. */
async function checkAddedOnce(sql: SqlReader, lastSeqBefore: number): Promise<void> {
  if (lastSeqBefore === 0 || (await lastSeq(sql)) === lastSeqBefore) return;
  const [row] = await sql.all<{ missing: number }>(
    `SELECT (SELECT count(*) FROM notes NOT INDEXED) -
            (SELECT count(id) FROM notes INDEXED BY sqlite_autoindex_notes_1 WHERE id > '') AS missing`,
  );
  if (row?.missing !== 0) await checkForDamage(sql);
}

/** The one merge behind sync and import. The records have passed their schemas. */
export async function mergeRecords(
  tx: Transaction,
  { types, notes }: Arrivals,
  { from, onProgress, onPassedOver }: MergeOptions = {},
): Promise<MergeResult> {
  const typesBefore = await selectTypes(tx.sql);
  // An import keeps the library's spelling of a source. In a sync the commoner one stays.
  const spellings = from ? undefined : await selectSpellings(tx.sql);
  const merge: Merge = {
    tx,
    from,
    counter: await MergeCounter.start(tx.sql, typesBefore),
    nameOf: typeNames(await mergeTypes(tx, typesBefore, types, from?.peerId ?? null)),
    tally: new TallyChanges(),
    lastSeqBefore: await lastSeq(tx.sql),
    conflicts: 0,
    lostHere: [],
  };
  let rebuildIndexes: (() => Promise<void>) | undefined;
  for await (const batch of "length" in notes ? inSteps(oldestFirst(notes), onProgress) : notes) {
    // A large merge is quicker without indexes. Its size is not known ahead, so they go once the
    // notes written so far, with those of this batch that must be new, are enough.
    const surelyNew = Math.max(0, batch.length - merge.lastSeqBefore);
    if (isWorthRebuilding(tx.change.notes + surelyNew, merge.lastSeqBefore)) {
      rebuildIndexes ??= await dropNoteIndexes(tx.sql);
    }
    const passedOver = await mergeNotes(merge, batch);
    await onPassedOver?.(passedOver);
  }
  await rebuildIndexes?.();
  await checkAddedOnce(tx.sql, merge.lastSeqBefore);
  await merge.tally.store(tx.sql);
  await dropRescuedTwins(tx);
  await repairLabels(tx, { spellings });
  await forgetSettledConflicts(tx);
  const { conflicts, lostHere } = merge;
  return { ...merge.counter.finish(await selectTypes(tx.sql)), conflicts, lostHere };
}
