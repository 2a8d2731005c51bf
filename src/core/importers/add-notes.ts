import { readNotes } from "../library/note-rows";
import type { NoteStore } from "../library/note-store";
import { type OnProgress, progressBetween } from "../library/progress";
import { type Note, PARTS, toInstant } from "../library/records";
import { FILE_DEVICE_ID, stampOf } from "../library/stamps";
import type { Transaction } from "../library/transaction";
import { selectTypes } from "../library/type-rows";
import { mergeRecords } from "../merge/merge";
import { inBatches } from "../storage/sql";
import { isFromFile, nudged, stampedAsFile } from "./file-stamps";
import { IncomingTypes, type OwnTypes } from "./incoming-types";
import { EARLY_DATE, type IncomingNote, type Preview } from "./preview";
import { type Additions, selectUndone, undoAdditions } from "./undo";

export interface AddedSummary {
  added: number;
  /** Notes from an earlier copy of the file that have changed there, and not here. */
  updated: number;
  alreadyHere: number;
  /** Notes that a person deleted, and that stay so. */
  deletedHere: number;
  undo(onProgress?: OnProgress): Promise<void>;
}

/** The share of the time that goes to comparing the file with the library. */
const COMPARING = 0.2;

/** A date in the future would stand above every edit made until then. */
function stampFor(tx: Transaction, { stamp }: IncomingNote): number {
  return stamp > tx.now ? EARLY_DATE : stamp;
}

function toRecord(tx: Transaction, incoming: IncomingNote, types: IncomingTypes): Note {
  const { id, body, source, type, revision } = incoming;
  const stamp = stampFor(tx, incoming);
  const note = {
    id,
    body,
    source,
    typeId: type && types.typeFor(type).id,
    createdAt: toInstant(incoming.createdAt),
    updatedAt: toInstant(stamp),
    deleted: false,
    deviceId: FILE_DEVICE_ID,
  };
  return revision > 0 ? stampedAsFile(note, "body", stamp + revision) : note;
}

/** The file's text in place of the stored one, if it is newer and no person has touched that. */
function withNewerText(mine: Note, body: string, at: number, wasUndone: boolean): Note | null {
  if (mine.body === body || !isFromFile(mine, "body")) return null;
  if (at > stampOf(mine, "body").at) return stampedAsFile({ ...mine, body }, "body", at);
  return wasUndone ? nudged(mine, { body }) : null;
}

/** Those of `ids` that are here just as a file gave them. */
async function selectUntouched(tx: Transaction, ids: string[]): Promise<Note[]> {
  const notes = await readNotes(tx.sql, ids);
  return notes.filter((note) => !note.deleted && PARTS.every((part) => isFromFile(note, part)));
}

/** Adds a previewed file's notes in one transaction. */
export function addNotes(
  store: NoteStore,
  preview: Preview,
  ownTypes: OwnTypes,
  onProgress?: OnProgress,
): Promise<AddedSummary> {
  return store.write(async (tx) => {
    const types = new IncomingTypes(await selectTypes(tx.sql), ownTypes);
    const absorbed = await selectUntouched(tx, preview.absorbedIds);
    const notes = absorbed.map((note) => nudged(note, { deleted: true }));
    const additions: Additions = {
      addedIds: [],
      earlierTexts: new Map(),
      absorbedIds: absorbed.map((note) => note.id),
      types: types.made,
    };
    const counts = { alreadyHere: 0, deletedHere: 0 };
    let compared = 0;
    for (const batch of inBatches(preview.notes)) {
      const ids = batch.map((note) => note.id);
      const stored = new Map((await readNotes(tx.sql, ids)).map((note) => [note.id, note]));
      const undone = await selectUndone(tx, [...stored.keys()]);
      for (const incoming of batch) {
        const { id, body, revision } = incoming;
        const mine = stored.get(id);
        if (!mine || (mine.deleted && undone.has(id))) {
          const note = toRecord(tx, incoming, types);
          notes.push(mine ? stampedAsFile(note, "deleted", stampOf(mine, "deleted").at + 1) : note);
          additions.addedIds.push(id);
        } else if (mine.deleted)
          counts[isFromFile(mine, "deleted") ? "alreadyHere" : "deletedHere"]++;
        else {
          const newer = withNewerText(
            mine,
            body,
            stampFor(tx, incoming) + revision,
            undone.has(id),
          );
          if (newer) {
            notes.push(newer);
            additions.earlierTexts.set(id, mine.body);
          } else counts.alreadyHere++;
        }
      }
      compared += batch.length;
      await onProgress?.((COMPARING * compared) / preview.notes.length);
    }
    const merging = progressBetween(onProgress, COMPARING, 1);
    await mergeRecords(tx, { types: types.made, notes }, { onProgress: merging });
    return {
      added: additions.addedIds.length,
      updated: additions.earlierTexts.size + absorbed.length,
      ...counts,
      undo: (onUndoProgress) =>
        store.write((next) => undoAdditions(next, additions, onUndoProgress)),
    };
  });
}
