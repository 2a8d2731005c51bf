import { countMoved, makeMoves, planMoves, undoMoves } from "../labels/moves";
import { repairLabels, selectTypeResolver } from "../labels/repair";
import { spellingInUse } from "../labels/sources";
import { selectSpellings } from "../labels/spellings";
import {
  countIn,
  inBulk,
  type Label,
  type NoteGroup,
  selectGroups,
  setPart,
} from "../library/note-parts";
import { WITH_IDS } from "../library/note-rows";
import type { NoteStore } from "../library/note-store";
import type { OnProgress } from "../library/progress";
import { sourceSchema } from "../library/records";
import type { Transaction } from "../library/transaction";
import type { Undoable } from "../library/undo";
import { NO_TYPE } from "../query/filters";
import { forgetMootVersions } from "./earlier-version-rows";
import { erase, IN_TRASH } from "./trash";

function selectChosen(
  tx: Transaction,
  ids: readonly string[],
  condition: string,
): Promise<NoteGroup[]> {
  const text = `WHERE ${WITH_IDS} AND ${condition}`;
  return selectGroups(tx.sql, { text, params: [JSON.stringify(ids)] });
}

/** Deletes live notes, or restores those in Recently deleted, and gives the ids that it changed. */
export async function setDeleted(
  tx: Transaction,
  ids: readonly string[],
  deleted: boolean,
  onProgress?: OnProgress,
): Promise<string[]> {
  const groups = await selectChosen(tx, ids, deleted ? "deleted = 0" : IN_TRASH);
  const spellings = deleted ? undefined : await selectSpellings(tx.sql);
  await inBulk(tx, { deleted }, countIn(groups), () =>
    setPart(tx, groups, { deleted }, "act", onProgress),
  );
  if (!deleted) {
    await repairLabels(tx, { spellings });
    await forgetMootVersions(tx);
  }
  return groups.flatMap((group) => group.ids);
}

function commandToSetDeleted(
  deleted: boolean,
): (store: NoteStore, ids: readonly string[], onProgress?: OnProgress) => Promise<Undoable> {
  return async (store, ids, onProgress) => {
    const changed = await store.write((tx) => setDeleted(tx, ids, deleted, onProgress));
    return {
      count: changed.length,
      undo: (onUndoProgress) =>
        store.write((tx) => setDeleted(tx, changed, !deleted, onUndoProgress)),
    };
  };
}

export const deleteNotes = commandToSetDeleted(true);

/** Brings back the deleted notes that still have their text. */
export const restoreNotes = commandToSetDeleted(false);

export function deleteForever(
  store: NoteStore,
  ids: readonly string[],
  onProgress?: OnProgress,
): Promise<void> {
  return store.write((tx) => erase(tx, ids, onProgress));
}

async function inUse(tx: Transaction, label: Label): Promise<Label> {
  return "source" in label
    ? { source: await spellingInUse(tx.sql, sourceSchema.parse(label.source)) }
    : { typeId: (await selectTypeResolver(tx.sql))(label.typeId) };
}

/** Changes the type or the source of many notes. Undo puts back that label alone. */
export async function relabelNotes(
  store: NoteStore,
  ids: readonly string[],
  label: Label,
  onProgress?: OnProgress,
): Promise<Undoable> {
  const moves = await store.write(async (tx) => {
    const to = await inUse(tx, label);
    const planned = planMoves(await selectChosen(tx, ids, "deleted = 0"), () => to);
    await makeMoves(tx, planned, "act", onProgress);
    return planned;
  });

  async function undo(tx: Transaction, onUndoProgress?: OnProgress): Promise<void> {
    const resolve = await selectTypeResolver(tx.sql);
    // A type that has gone since is not brought back.
    for (const group of moves.flatMap((move) => move.groups)) {
      group.type_id = resolve(group.type_id) ?? NO_TYPE;
    }
    await undoMoves(tx, moves, "act", onUndoProgress);
    await repairLabels(tx);
  }
  return {
    count: countMoved(moves),
    undo: (onUndoProgress) => store.write((tx) => undo(tx, onUndoProgress)),
  };
}
