import { type Move, makeMoves, planMoves, undoMoves } from "../labels/moves";
import { repairLabels } from "../labels/repair";
import { spellingInUse } from "../labels/sources";
import { selectSpellings } from "../labels/spellings";
import { reviveType } from "../labels/type-commands";
import {
  forgetSettledConflicts,
  keepEarlierVersions,
  type ReplacedVersion,
} from "../library/earlier-version-rows";
import { type Label, selectGroups, WITH_SEQS } from "../library/note-parts";
import { readNotes, writeNotes } from "../library/note-rows";
import { inSteps, type OnProgress, progressBetween } from "../library/progress";
import { type Note, type NoteType, toInstant } from "../library/records";
import { isErased, stampOf, withStamps } from "../library/stamps";
import { actTime, edited, type Transaction } from "../library/transaction";
import { selectTypes, writeTypes } from "../library/type-rows";
import { type Undoable, writeUndoable } from "../library/undo";
import type { NoteStore } from "../note-store";
import { selectList } from "../storage/sql";
import {
  CAN_BE_RESTORED,
  IN_FILE_AND_HERE,
  readPassedOver,
  selectDifferences,
} from "./passed-over";

/** Gives a live type for each id, bringing back once each that was deleted or merged. */
function typeReviver(tx: Transaction): (typeId: string | null) => Promise<string | null> {
  const known = new Map<string | null, string | null>();
  return async (typeId) => {
    if (!known.has(typeId)) known.set(typeId, await reviveType(tx, typeId));
    return known.get(typeId) ?? null;
  };
}

/**
 * An erased note, filled in again from the file. Its text and labels keep the file's stamps, so
 * that they do not replace newer ones on another device.
 */
function refilled(erased: Note, inFile: Note): Note {
  return withStamps({ ...inFile, deleted: true }, (part) =>
    stampOf(part === "deleted" ? erased : inFile, part),
  );
}

/**
 * Brings back the last import's notes that were deleted here, with their types, and gives how many.
 * What is still in Recently deleted is preferred, and the file's text then becomes an earlier version.
 */
export function restoreFromFile(store: NoteStore, onProgress?: OnProgress): Promise<number> {
  return store.write(async (tx) => {
    const spellings = await selectSpellings(tx.sql);
    const liveType = typeReviver(tx);
    const ids = await selectList<string>(
      tx.sql,
      "id",
      `${IN_FILE_AND_HERE} WHERE ${CAN_BE_RESTORED}`,
    );
    for await (const batch of inSteps(ids, onProgress)) {
      const passedOver = await readPassedOver(tx.sql, batch);
      const restored: Note[] = [];
      const replaced: ReplacedVersion[] = [];
      for (const stored of await readNotes(tx.sql, batch)) {
        const inFile = passedOver.get(stored.id) ?? stored;
        const note = isErased(stored) ? refilled(stored, inFile) : stored;
        // Deleting a type leaves its notes with none.
        const typeId = await liveType(note.typeId ?? inFile.typeId);
        restored.push(edited(tx, note, { typeId, deleted: false }));
        if (note.body !== inFile.body) {
          replaced.push({ note: inFile, parts: ["body"], lostConflict: false });
        }
      }
      await writeNotes(tx, restored);
      await keepEarlierVersions(tx, replaced);
    }
    await repairLabels(tx, { spellings });
    await forgetSettledConflicts(tx);
    return ids.length;
  });
}

/** The moves that give live notes the file's label in `column`. */
async function planFileLabels(
  tx: Transaction,
  column: "type_id" | "source",
  labelFor: (inFile: string) => Promise<Label>,
): Promise<Move[]> {
  const rows = await tx.sql.all<{ inFile: string; seqs: string }>(
    `SELECT file.${column} AS inFile, json_group_array(seq) AS seqs FROM ${IN_FILE_AND_HERE}
     WHERE deleted = 0 AND file.${column} <> notes.${column} GROUP BY 1`,
  );
  const moves: Move[] = [];
  for (const { inFile, seqs } of rows) {
    const to = await labelFor(inFile);
    const groups = await selectGroups(tx.sql, { text: `WHERE ${WITH_SEQS}`, params: [seqs] });
    moves.push(...planMoves(groups, () => to));
  }
  return moves;
}

/** Deletes or merges again those of `tombstones` that came back and that no note has. */
async function removeUnusedAgain(tx: Transaction, tombstones: NoteType[]): Promise<void> {
  const unused = await selectTypes(
    tx.sql,
    "WHERE deleted = 0 AND id NOT IN (SELECT type_id FROM type_tally)",
  );
  for (const type of unused) {
    const tombstone = tombstones.find(({ id }) => id === type.id);
    if (tombstone)
      await writeTypes(tx, [{ ...tombstone, updatedAt: toInstant(actTime(tx, type)) }]);
  }
}

/** Gives the last import's notes the types and sources that the file has, as a person's act. */
export function takeFileLabels(store: NoteStore, onProgress?: OnProgress): Promise<Undoable> {
  return writeUndoable(store, async (tx) => {
    const { otherLabels } = await selectDifferences(tx.sql);
    const tombstones = await selectTypes(tx.sql, "WHERE deleted = 1");
    const spellings = await selectSpellings(tx.sql);
    const types = await planFileLabels(tx, "type_id", async (inFile) => ({
      typeId: await reviveType(tx, inFile),
    }));
    await makeMoves(tx, types, "act", progressBetween(onProgress, 0, 0.5));
    const sources = await planFileLabels(tx, "source", async (source) => ({
      source: await spellingInUse(tx.sql, source),
    }));
    await makeMoves(tx, sources, "act", progressBetween(onProgress, 0.5, 1));
    await repairLabels(tx, { spellings });

    async function undo(later: Transaction, onUndoProgress?: OnProgress): Promise<void> {
      await undoMoves(later, types, "act", progressBetween(onUndoProgress, 0, 0.5));
      await undoMoves(later, sources, "act", progressBetween(onUndoProgress, 0.5, 1));
      await removeUnusedAgain(later, tombstones);
      await repairLabels(later);
    }
    return { count: otherLabels, undo };
  });
}
