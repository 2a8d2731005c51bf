import { repairTypes, typeResolver } from "../labels/repair";
import { readNotes, writeNotes } from "../library/note-rows";
import type { OnProgress } from "../library/progress";
import type { Note, NoteType } from "../library/records";
import type { Transaction } from "../library/transaction";
import { selectTypes, writeTypes } from "../library/type-rows";
import { keepEarlierVersion } from "../notes/earlier-version-rows";
import { NO_TYPE } from "../query/filters";
import { inBatches } from "../storage/sql";
import { labelKey } from "../text/fold";
import {
  type Records,
  UNSEEN_CONDITION,
  type Unseen,
  unseenParams,
  withoutDeletedText,
} from "./changes";
import { compareText, noteBeats, typeBeats } from "./versions";

export interface MergeOptions {
  /** In a sync: the sender, and which of this device's versions it has not seen. */
  from?: Unseen;
  onProgress?: OnProgress;
}

/** Counts only what a person would see: a note that came or went, its text, source or type name. */
export interface MergeResult {
  added: number;
  updated: number;
  /** Notes that did not arrive themselves, but whose type was renamed, merged or deleted. */
  relabelled: number;
  conflicts: number;
  /** The ids of the conflicts that this device's version lost. */
  lostHere: string[];
  /** Live notes that arrived and lost to a deletion. */
  deletedHere: Note[];
}

export function countChanged({ added, updated, relabelled }: MergeResult): number {
  return added + updated + relabelled;
}

type TypeNames = (typeId: string | null) => string | undefined;

interface Merge {
  tx: Transaction;
  from: Unseen | undefined;
  nameBefore: TypeNames;
  nameAfter: TypeNames;
  result: MergeResult;
}

function typeNames(types: readonly NoteType[]): TypeNames {
  const resolve = typeResolver(types);
  const names = new Map(types.map((type) => [type.id, labelKey(type.name)]));
  return (typeId) => names.get(resolve(typeId) ?? "");
}

function newestPerId<Item extends { id: string }>(
  items: readonly Item[],
  beats: (a: Item, b: Item) => boolean,
): Item[] {
  const newest = new Map<string, Item>();
  for (const item of items) {
    const rival = newest.get(item.id);
    if (!rival || beats(item, rival)) newest.set(item.id, item);
  }
  return [...newest.values()];
}

function showTheSame(a: Note, nameOfA: TypeNames, b: Note, nameOfB: TypeNames): boolean {
  if (a.deleted || b.deleted) return a.deleted === b.deleted;
  return a.body === b.body && a.source === b.source && nameOfA(a.typeId) === nameOfB(b.typeId);
}

/** Those of `notes` whose version here the sender has not seen. */
async function unseenAmong({ tx, from }: Merge, notes: readonly Note[]): Promise<Set<string>> {
  if (!from || notes.length === 0) return new Set();
  const rows = await tx.sql.all<{ id: string }>(
    `SELECT notes.id FROM json_each(?) CROSS JOIN notes ON notes.id = value
     WHERE ${UNSEEN_CONDITION}`,
    [JSON.stringify(notes.map((note) => note.id)), ...unseenParams(from)],
  );
  return new Set(rows.map((row) => row.id));
}

/** Settles a note that both sides have, and gives the version to write, if any. */
async function settle(
  { tx, nameBefore, nameAfter, result }: Merge,
  mine: Note,
  theirs: Note,
  bothChanged: boolean,
): Promise<Note | null> {
  const wins = noteBeats(theirs, mine);
  const conflict = bothChanged && !showTheSame(mine, nameAfter, theirs, nameAfter);
  if (conflict) result.conflicts++;
  if (!showTheSame(mine, nameBefore, wins ? theirs : mine, nameAfter)) {
    result[mine.deleted ? "added" : "updated"]++;
  }
  // It has had its own count, so it leaves that of its type.
  if (!mine.deleted && nameBefore(mine.typeId) !== nameAfter(mine.typeId)) result.relabelled--;

  if (!wins) {
    if (mine.deleted && !theirs.deleted) result.deletedHere.push(theirs);
    return null;
  }
  if (conflict) result.lostHere.push(mine.id);
  if (theirs.deleted) {
    return { ...mine, deleted: true, updatedAt: theirs.updatedAt, deviceId: theirs.deviceId };
  }
  if (mine.body !== "" && mine.body !== theirs.body) {
    await keepEarlierVersion(tx, mine, { lostConflict: conflict });
  }
  return theirs;
}

async function mergeNotes(merge: Merge, arrivals: readonly Note[]): Promise<void> {
  const ids = arrivals.map((note) => note.id);
  const stored = await readNotes(merge.tx.sql, ids);
  const storedById = new Map(stored.map((note) => [note.id, note]));
  const unseen = await unseenAmong(merge, stored);
  const winners: Note[] = [];
  for (const theirs of arrivals) {
    const mine = storedById.get(theirs.id);
    if (!mine && !theirs.deleted) merge.result.added++;
    const winner = mine
      ? await settle(merge, mine, theirs, unseen.has(mine.id))
      : withoutDeletedText(theirs);
    if (winner) winners.push(winner);
  }
  await writeNotes(merge.tx, winners, merge.from?.peerId);
}

async function countUnderRenamedTypes({ tx, nameBefore, nameAfter }: Merge): Promise<number> {
  const rows = await tx.sql.all<{ type_id: string; notes: number }>(
    `SELECT type_id, notes FROM type_tally WHERE type_id <> '${NO_TYPE}'`,
  );
  return rows
    .filter((row) => nameBefore(row.type_id) !== nameAfter(row.type_id))
    .reduce((sum, row) => sum + row.notes, 0);
}

/** The one merge behind sync and import. `records` have passed their schemas. */
export async function mergeRecords(
  tx: Transaction,
  records: Records,
  { from, onProgress }: MergeOptions = {},
): Promise<MergeResult> {
  const typesBefore = await selectTypes(tx.sql);
  const typesAfter = newestPerId([...typesBefore, ...records.types], typeBeats);
  const stored = new Set(typesBefore);
  const newTypes = typesAfter.filter((type) => !stored.has(type));
  await writeTypes(tx, newTypes, from?.peerId);

  const merge: Merge = {
    tx,
    from,
    nameBefore: typeNames(typesBefore),
    nameAfter: typeNames(typesAfter),
    result: { added: 0, updated: 0, relabelled: 0, conflicts: 0, lostHere: [], deletedHere: [] },
  };
  merge.result.relabelled = await countUnderRenamedTypes(merge);

  // Oldest first, so that the indexes by date grow at their ends and not all over.
  const notes = newestPerId(records.notes, noteBeats).sort((a, b) =>
    compareText(a.createdAt, b.createdAt),
  );
  let merged = 0;
  for (const batch of inBatches(notes)) {
    await mergeNotes(merge, batch);
    merged += batch.length;
    await onProgress?.(merged / notes.length);
  }
  await repairTypes(tx);
  return merge.result;
}
