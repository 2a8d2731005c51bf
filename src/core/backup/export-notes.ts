import { lastSeq, selectNotes } from "../library/note-rows";
import type { NoteStore } from "../library/note-store";
import type { OnProgress } from "../library/progress";
import { toInstant } from "../library/records";
import { selectLiveTypes } from "../library/type-rows";
import { EXPORT_FORMAT } from "./export-file";

/** Takes the next piece of the file. */
export type WriteText = (text: string) => void | Promise<void>;

const ROWS_PER_PIECE = 1000;

export function exportFileName(now: Date): string {
  const day = [now.getFullYear(), now.getMonth() + 1, now.getDate()];
  return `notes-${day.map((part) => String(part).padStart(2, "0")).join("-")}.echonotes`;
}

/**
 * Writes the live records a piece at a time, so that the library is never in memory at once, and
 * gives the number of notes. Writes to the store wait, so the file shows a single moment.
 */
export function exportNotes(
  store: NoteStore,
  write: WriteText,
  onProgress?: OnProgress,
): Promise<number> {
  return store.read(async (sql) => {
    const head = {
      ...EXPORT_FORMAT,
      exportedAt: toInstant(store.services.now()),
      deviceId: store.deviceId,
      types: await selectLiveTypes(sql),
    };
    await write(`${JSON.stringify(head).slice(0, -1)},"notes":[`);

    const rows = await lastSeq(sql);
    let written = 0;
    for (let after = 0; after < rows; after += ROWS_PER_PIECE) {
      const upTo = Math.min(after + ROWS_PER_PIECE, rows);
      const clause = "NOT INDEXED WHERE seq > ? AND seq <= ? AND deleted = 0";
      const notes = await selectNotes(sql, clause, [after, upTo]);
      // One note per line, so that an editor can open the file.
      const lines = notes.map((note) => `${written++ === 0 ? "" : ","}\n${JSON.stringify(note)}`);
      await write(lines.join(""));
      await onProgress?.(upTo / rows);
    }
    await write("\n]}\n");
    return written;
  });
}
