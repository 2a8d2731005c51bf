import type { SqlReader } from "../storage/sql";
import { followLibrary } from "./follow";
import type { Library } from "./library";
import { IN_TRASH } from "./note-parts";
import type { OnProgress } from "./progress";
import type { Change, Transaction } from "./transaction";

export interface Undoable {
  /** How many notes changed. */
  count: number;
  undo(onProgress?: OnProgress): Promise<unknown>;
  /** Calls `listener` once `undo` could no longer put things back. Gives the function that stops watching. */
  whenUntrue(listener: () => void): () => void;
}

interface Done {
  count: number;
  undo(tx: Transaction, onProgress?: OnProgress): Promise<unknown>;
}

/** How many records are still as the write with this `changedAt` left them. */
async function countUntouched(sql: SqlReader, changedAt: number): Promise<number> {
  const [row] = await sql.all<{ records: number }>(
    `SELECT (SELECT count(*) FROM notes WHERE changed_at = ? AND (deleted = 0 OR ${IN_TRASH})) +
            (SELECT count(*) FROM types WHERE changed_at = ?) AS records`,
    [changedAt, changedAt],
  );
  return row?.records ?? 0;
}

/** Such a change can take away a label that an Undo needs, and write none of its notes. */
function removesSomething({ typeIds, movedSources }: Change): boolean {
  return typeIds.length > 0 || movedSources !== undefined;
}

/** Runs a command whose Undo holds until one of its records, or a label, is changed again. */
export function writeUndoable(
  store: Library,
  command: (tx: Transaction) => Promise<Done>,
): Promise<Undoable> {
  return store.write(async (tx) => {
    const { count, undo } = await command(tx);
    const written = await countUntouched(tx.sql, tx.changedAt);
    return {
      count,
      undo: (onProgress) => store.write((later) => undo(later, onProgress)),
      whenUntrue: (listener) =>
        followLibrary(store, async (changes) => {
          const untouched = await store.read(countUntouched, tx.changedAt).catch(() => 0);
          if (untouched < written || changes.some(removesSomething)) listener();
        }).stop,
    };
  });
}
