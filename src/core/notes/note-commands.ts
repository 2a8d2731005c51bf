import { countMoved, makeMoves, planMoves, undoMoves } from "../labels/moves";
import { repairLabels, selectTypeResolver } from "../labels/repair";
import { spellingInUse } from "../labels/sources";
import { selectSpellings } from "../labels/spellings";
import { forgetSettledConflicts } from "../library/earlier-version-rows";
import { erase } from "../library/erase";
import type { Library } from "../library/library";
import {
  type Chosen,
  countIn,
  IN_TRASH,
  inBulk,
  type Label,
  type NoteGroup,
  selectGroups,
  seqsIn,
  setPart,
  withIds,
  withSeqs,
} from "../library/note-parts";
import { lastSeq } from "../library/note-rows";
import type { OnProgress } from "../library/progress";
import { NO_TYPE, sourceSchema } from "../library/records";
import type { Transaction } from "../library/transaction";
import { type Undoable, writeUndoable } from "../library/undo";
import { isWorthRebuilding } from "../storage/bulk";

async function selectLive({ sql }: Transaction, chosen: Chosen): Promise<NoteGroup[]> {
  // For much of the library, reading an index that is in the groups' order beats sorting the notes.
  const isMuch = isWorthRebuilding(chosen.count, await lastSeq(sql));
  const access = isMuch ? "INDEXED BY notes_by_labels" : "NOT INDEXED";
  return selectGroups(sql, { ...chosen, text: `${access} WHERE ${chosen.text} AND deleted = 0` });
}

function selectInTrash({ sql }: Transaction, chosen: Chosen): Promise<NoteGroup[]> {
  return selectGroups(sql, { ...chosen, text: `NOT INDEXED WHERE ${chosen.text} AND ${IN_TRASH}` });
}

/** Deletes live notes, or restores those in Recently deleted, and gives the seqs that it changed. */
async function setDeleted(
  tx: Transaction,
  chosen: Chosen,
  deleted: boolean,
  onProgress?: OnProgress,
): Promise<number[]> {
  const groups = await (deleted ? selectLive(tx, chosen) : selectInTrash(tx, chosen));
  const spellings = deleted ? undefined : await selectSpellings(tx.sql);
  await inBulk(tx, { deleted }, countIn(groups), () =>
    setPart(tx, groups, { deleted }, "act", onProgress),
  );
  if (!deleted) {
    await repairLabels(tx, { spellings });
    await forgetSettledConflicts(tx);
  }
  return seqsIn(groups);
}

function commandToSetDeleted(
  deleted: boolean,
): (store: Library, ids: readonly string[], onProgress?: OnProgress) => Promise<Undoable> {
  return (store, ids, onProgress) =>
    writeUndoable(store, async (tx) => {
      const seqs = await setDeleted(tx, withIds(ids), deleted, onProgress);
      return {
        count: seqs.length,
        undo: (later, onUndoProgress) =>
          setDeleted(later, withSeqs(seqs), !deleted, onUndoProgress),
      };
    });
}

export const deleteNotes = commandToSetDeleted(true);

/** Brings back the deleted notes that still have their text. */
export const restoreNotes = commandToSetDeleted(false);

export function deleteForever(
  store: Library,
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
export function relabelNotes(
  store: Library,
  ids: readonly string[],
  label: Label,
  onProgress?: OnProgress,
): Promise<Undoable> {
  return writeUndoable(store, async (tx) => {
    const to = await inUse(tx, label);
    const moves = planMoves(await selectLive(tx, withIds(ids)), () => to);
    await makeMoves(tx, moves, "act", onProgress);

    async function undo(later: Transaction, onUndoProgress?: OnProgress): Promise<void> {
      const resolve = await selectTypeResolver(later.sql);
      // A type that has gone since is not brought back.
      for (const group of moves.flatMap((move) => move.groups)) {
        group.type_id = resolve(group.type_id) ?? NO_TYPE;
      }
      await undoMoves(later, moves, "act", onUndoProgress);
      await repairLabels(later);
    }
    return { count: countMoved(moves), undo };
  });
}
