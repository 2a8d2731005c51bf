import { type Move, makeMoves, planMoves, undoMoves } from "../labels/moves";
import { repairLabels } from "../labels/repair";
import { spellingInUse } from "../labels/sources";
import { selectSpellings } from "../labels/spellings";
import { reviveType } from "../labels/type-commands";
import {
  forgetMootVersions,
  keepEarlierVersions,
  type ReplacedVersion,
} from "../library/earlier-version-rows";
import { type Label, selectGroups, WITH_SEQS } from "../library/note-parts";
import { readNotes, writeNotes } from "../library/note-rows";
import { type OnProgress, progressBetween } from "../library/progress";
import { type Note, type NoteType, toInstant } from "../library/records";
import { isErased } from "../library/stamps";
import { actTime, edited, type Transaction } from "../library/transaction";
import { selectTypes, writeTypes } from "../library/type-rows";
import type { Undoable } from "../library/undo";
import type { NoteStore } from "../note-store";
import { inBatches } from "../storage/sql";
import { FILED_AND_STORED, selectOffers } from "./passed-over";

/** Gives a live type for each id, bringing back once each that was deleted or merged. */
function typeReviver(tx: Transaction): (typeId: string | null) => Promise<string | null> {
  const known = new Map<string | null, string | null>();
  return async (typeId) => {
    if (!known.has(typeId)) known.set(typeId, await reviveType(tx, typeId));
    return known.get(typeId) ?? null;
  };
}

type Filed = Pick<Note, "id" | "typeId" | "source" | "createdAt"> & { body: string | null };

/**
 * Brings back the last import's notes that were deleted here, with their types, and gives how many.
 * It is a new act, so that it outlives the next sync. What is still in Recently deleted is
 * preferred, and the file's text then becomes an earlier version.
 */
export function restoreFromFile(store: NoteStore, onProgress?: OnProgress): Promise<number> {
  return store.write(async (tx) => {
    const spellings = await selectSpellings(tx.sql);
    const liveType = typeReviver(tx);
    const rows = await tx.sql.all<{ id: string }>(
      `SELECT id FROM ${FILED_AND_STORED}
       WHERE deleted = 1 AND (deleted_at IS NOT NULL OR filed.body IS NOT NULL)`,
    );
    let done = 0;
    for (const batch of inBatches(rows.map((row) => row.id))) {
      const filedNotes = await tx.sql.all<Filed>(
        `SELECT id, type_id AS typeId, source, created_at AS createdAt, body FROM passed_over
         WHERE id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(batch)],
      );
      const inFile = new Map(filedNotes.map((note) => [note.id, note]));
      const restored: Note[] = [];
      const replaced: ReplacedVersion[] = [];
      for (const stored of await readNotes(tx.sql, batch)) {
        const found = inFile.get(stored.id);
        const filed = { ...stored, ...found, body: found?.body ?? stored.body };
        const note = isErased(stored) ? filed : stored;
        // Deleting a type leaves its notes with none.
        const typeId = await liveType(note.typeId ?? filed.typeId);
        restored.push(edited(tx, stored, { ...note, typeId, deleted: false }));
        if (note.body !== filed.body) {
          replaced.push({ note: filed, parts: ["body"], lostConflict: false });
        }
      }
      await writeNotes(tx, restored);
      await keepEarlierVersions(tx, replaced);
      done += batch.length;
      await onProgress?.(done / rows.length);
    }
    await repairLabels(tx, { spellings });
    await forgetMootVersions(tx);
    return done;
  });
}

/** The moves that give live notes the file's label in `column`. */
async function planFiledLabels(
  tx: Transaction,
  column: "type_id" | "source",
  labelFor: (filed: string) => Promise<Label>,
): Promise<Move[]> {
  const rows = await tx.sql.all<{ filed: string; seqs: string }>(
    `SELECT filed.${column} AS filed, json_group_array(seq) AS seqs FROM ${FILED_AND_STORED}
     WHERE deleted = 0 AND filed.${column} <> notes.${column} GROUP BY 1`,
  );
  const moves: Move[] = [];
  for (const { filed, seqs } of rows) {
    const to = await labelFor(filed);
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
  return store.write(async (tx) => {
    const { otherLabels } = await selectOffers(tx.sql);
    const tombstones = await selectTypes(tx.sql, "WHERE deleted = 1");
    const spellings = await selectSpellings(tx.sql);
    const types = await planFiledLabels(tx, "type_id", async (filed) => ({
      typeId: await reviveType(tx, filed),
    }));
    await makeMoves(tx, types, "act", progressBetween(onProgress, 0, 0.5));
    const sources = await planFiledLabels(tx, "source", async (source) => ({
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
    return {
      count: otherLabels,
      undo: (onUndoProgress) => store.write((later) => undo(later, onUndoProgress)),
    };
  });
}
