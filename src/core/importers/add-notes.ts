import { removeNotes, writeNotes } from "../library/note-rows";
import { type OnProgress, progressBetween } from "../library/progress";
import { EMPTY_CONTENT, type Note, type NoteType, toInstant } from "../library/records";
import { FILE_DEVICE_ID } from "../library/stamps";
import type { Transaction } from "../library/transaction";
import { writeTypes } from "../library/type-rows";
import type { Undoable } from "../library/undo";
import { mergeRecords } from "../merge/merge";
import type { NoteStore } from "../note-store";
import { inBatches } from "../storage/sql";
import { stampedAsFile } from "./file-stamps";
import type { IncomingTypes } from "./incoming-types";
import { type AddOptions, type Plan, selectPlan, stampTimeOf } from "./plan";
import { bodyOf, type IncomingNote, type Preview } from "./preview";

export interface AddCounts extends Pick<Plan, "alreadyHere" | "deletedHere" | "newSources"> {
  added: number;
  updated: number;
  newTypes: number;
}

/** What Add notes would do. */
export interface Outlook extends AddCounts {
  /** The first two new notes, and the last, which shows a sheet's "Total" row if it has one. */
  samples: { note: Note; type: NoteType | null }[];
}

/** The Undo holds until a sync passes the notes on. */
export interface AddedSummary extends AddCounts, Pick<Undoable, "whenUntrue"> {
  /** Gives false, and changes nothing, if it is too late. */
  undo(onProgress?: OnProgress): Promise<boolean>;
}

/** The share of the time that goes to comparing the file with the library. */
const COMPARING = 0.2;

function countsOf({ added, changed, types, books: _, ...counts }: Plan): AddCounts {
  return { ...counts, added: added.length, updated: changed.length, newTypes: types.made.length };
}

function toRecord(entry: IncomingNote, { types, books }: Plan, now: number): Note {
  const at = stampTimeOf(entry, now);
  const book = books.nameOf(entry.source);
  let note: Note = {
    id: entry.id,
    ...EMPTY_CONTENT,
    body: bodyOf(entry),
    typeId: entry.type && types.typeFor(entry.type).id,
    source: books.sourceFor(entry.source),
    createdAt: toInstant(entry.createdAt),
    updatedAt: toInstant(at),
    deleted: false,
    deviceId: FILE_DEVICE_ID,
  };
  // The source is stamped like the book's rename, so that it wins over another device's old name.
  if (book && book.source !== entry.source) {
    note = stampedAsFile(note, "source", { at, carried: Math.max(book.since, at + 1) });
  }
  return entry.revision > 0 ? stampedAsFile(note, "body", { at: at + entry.revision }) : note;
}

export async function lookAhead(
  store: NoteStore,
  preview: Preview,
  options: AddOptions,
  onProgress?: OnProgress,
): Promise<Outlook> {
  const now = store.services.now();
  const plan = await store.read(selectPlan, preview, { ...options, now }, onProgress);
  const ends = plan.added.filter((_, at, all) => at < 2 || at === all.length - 1);
  const samples = ends.map((entry) => ({
    note: toRecord(entry, plan, now),
    type: entry.type && plan.types.typeFor(entry.type),
  }));
  return { ...countsOf(plan), samples };
}

/** Oldest first, so that notes that are listed together lie together in the library's file. */
async function* recordsOf(plan: Plan, now: number, onProgress: OnProgress): AsyncIterable<Note[]> {
  const added = [...plan.added].sort((a, b) => a.createdAt - b.createdAt);
  const all = [...plan.changed, ...added];
  let merged = 0;
  for (const batch of inBatches(all)) {
    yield batch.map((item) => ("after" in item ? item.after : toRecord(item, plan, now)));
    merged += batch.length;
    await onProgress(merged / all.length);
  }
}

/** What one Add notes wrote. */
interface Written {
  changedAt: number;
  untilSent: AbortSignal;
  addedIds: string[];
  notesBefore: Note[];
  types: IncomingTypes;
}

/** Takes away the types that were made, unless a note has them or they were changed since. */
async function takeBackTypes(tx: Transaction, { changedAt, types }: Written): Promise<void> {
  const removed = await tx.sql.all<{ id: string }>(
    `SELECT id FROM types WHERE changed_at = ? AND id IN (SELECT value FROM json_each(?))
     AND id NOT IN (SELECT type_id FROM notes UNION SELECT coalesce(merged_into, '') FROM types)`,
    [changedAt, JSON.stringify(types.made.map((type) => type.id))],
  );
  for (const { id } of removed) {
    const tombstone = types.stored.get(id);
    if (tombstone) await writeTypes(tx, [tombstone]);
    else await tx.sql.run("DELETE FROM types WHERE id = ?", [id]);
    tx.change.typeIds.push(id);
  }
}

/**
 * No other device has seen these rows, so they can simply go. A tombstone would delete the same
 * notes on a device that has them from its own copy of the file. A row written since then stays.
 */
async function takeBack(
  tx: Transaction,
  written: Written,
  onProgress?: OnProgress,
): Promise<boolean> {
  if (written.untilSent.aborted) return false;
  const [row] = await tx.sql.all<{ ids: string }>(
    "SELECT json_group_array(id) AS ids FROM notes WHERE changed_at = ?",
    [written.changedAt],
  );
  const untouched = new Set<string>(JSON.parse(row?.ids ?? "[]"));
  await writeNotes(
    tx,
    written.notesBefore.filter((note) => untouched.has(note.id)),
  );
  const ids = written.addedIds.filter((id) => untouched.has(id));
  let removed = 0;
  for (const batch of inBatches(ids)) {
    await removeNotes(tx, batch);
    removed += batch.length;
    await onProgress?.(removed / ids.length);
  }
  await takeBackTypes(tx, written);
  return true;
}

/** Adds a previewed file's notes in one transaction. */
export function addNotes(
  store: NoteStore,
  preview: Preview,
  options: AddOptions,
  onProgress?: OnProgress,
): Promise<AddedSummary> {
  return store.write(async (tx) => {
    const { sql, now, changedAt } = tx;
    const comparing = progressBetween(onProgress, 0, COMPARING);
    const plan = await selectPlan(sql, preview, { ...options, now }, comparing);
    const notes = recordsOf(plan, now, progressBetween(onProgress, COMPARING, 1));
    await mergeRecords(tx, { types: plan.types.made, notes });
    const { untilSent } = store;
    const written: Written = {
      changedAt,
      untilSent,
      addedIds: plan.added.map((entry) => entry.id),
      notesBefore: plan.changed.map(({ before }) => before),
      types: plan.types,
    };
    return {
      ...countsOf(plan),
      whenUntrue(listener) {
        if (untilSent.aborted) listener();
        untilSent.addEventListener("abort", listener);
        return () => untilSent.removeEventListener("abort", listener);
      },
      undo: (onUndoProgress) => store.write((next) => takeBack(next, written, onUndoProgress)),
    };
  }, "largeTransaction");
}
