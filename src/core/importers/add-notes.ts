import { readNotes } from "../library/note-rows";
import { type OnProgress, progressBetween } from "../library/progress";
import { type Note, PARTS, toInstant } from "../library/records";
import { FILE_DEVICE_ID, stampOf } from "../library/stamps";
import type { Transaction } from "../library/transaction";
import { selectTypes } from "../library/type-rows";
import { mergeRecords } from "../merge/merge";
import type { NoteStore } from "../note-store";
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

/** What a file changes in the library, and what it leaves. */
interface Plan {
  added: Note[];
  updated: Note[];
  earlierTexts: Map<string, string>;
  alreadyHere: number;
  deletedHere: number;
}

async function planBatch(
  tx: Transaction,
  plan: Plan,
  batch: IncomingNote[],
  types: IncomingTypes,
): Promise<void> {
  const ids = batch.map((note) => note.id);
  const stored = new Map((await readNotes(tx.sql, ids)).map((note) => [note.id, note]));
  const undone = await selectUndone(tx, [...stored.keys()]);
  for (const incoming of batch) {
    const { id, body, revision } = incoming;
    const mine = stored.get(id);
    if (!mine) {
      plan.added.push(toRecord(tx, incoming, types));
    } else if (mine.deleted && undone.has(id)) {
      const afterUndo = stampOf(mine, "deleted").at + 1;
      plan.added.push(stampedAsFile(toRecord(tx, incoming, types), "deleted", afterUndo));
    } else if (mine.deleted) {
      plan[isFromFile(mine, "deleted") ? "alreadyHere" : "deletedHere"]++;
    } else {
      const textStamp = stampFor(tx, incoming) + revision;
      const newer = withNewerText(mine, body, textStamp, undone.has(id));
      if (newer) {
        plan.updated.push(newer);
        plan.earlierTexts.set(id, mine.body);
      } else plan.alreadyHere++;
    }
  }
}

/** Notes that no person has touched, and whose words now arrive as part of another note. */
async function selectAbsorbed(
  tx: Transaction,
  { absorbed }: Preview,
  arriving: Note[],
): Promise<Note[]> {
  const arrivingIds = new Set(arriving.map((note) => note.id));
  const ids = absorbed.filter(({ intoId }) => arrivingIds.has(intoId)).map(({ id }) => id);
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
    const plan: Plan = {
      added: [],
      updated: [],
      earlierTexts: new Map(),
      alreadyHere: 0,
      deletedHere: 0,
    };
    let compared = 0;
    for (const batch of inBatches(preview.notes)) {
      await planBatch(tx, plan, batch, types);
      compared += batch.length;
      await onProgress?.((COMPARING * compared) / preview.notes.length);
    }
    const { added, updated, earlierTexts, ...counts } = plan;
    const arriving = [...added, ...updated];
    const absorbed = await selectAbsorbed(tx, preview, arriving);
    const notes = [...arriving, ...absorbed.map((note) => nudged(note, { deleted: true }))];
    const merging = progressBetween(onProgress, COMPARING, 1);
    await mergeRecords(tx, { types: types.made, notes }, { onProgress: merging });

    const additions: Additions = {
      addedIds: added.map((note) => note.id),
      earlierTexts,
      absorbedIds: absorbed.map((note) => note.id),
      types: types.made,
    };
    return {
      added: added.length,
      updated: updated.length + absorbed.length,
      ...counts,
      undo: (onUndoProgress) =>
        store.write((next) => undoAdditions(next, additions, onUndoProgress)),
    };
  }, "largeTransaction");
}
