import type { OnProgress } from "../library/progress";
import { toInstant } from "../library/records";
import { lastChangedAt } from "../library/transaction";
import { selectLiveTypes } from "../library/type-rows";
import type { NoteStore } from "../note-store";
import { countByType } from "../query/counts";
import { NO_FILTERS } from "../query/filters";
import { checkForDamage } from "../storage/damage";
import { EXPORT_FORMAT } from "./export-file";
import { type WriteText, writeRecords } from "./write-records";

export interface Exported {
  count: number;
  /** The file has every change up to this `changed_at`. */
  until: number;
}

export function exportFileName(now: Date): string {
  const day = [now.getFullYear(), now.getMonth() + 1, now.getDate()];
  return `notes-${day.map((part) => String(part).padStart(2, "0")).join("-")}.echonotes`;
}

/**
 * Writes the live records a piece at a time, so that the library is never in memory at once.
 * Writes to the store wait, so the file shows a single moment.
 */
export function exportNotes(
  store: NoteStore,
  write: WriteText,
  onProgress?: OnProgress,
): Promise<Exported> {
  return store.read(async (sql) => {
    const head = {
      ...EXPORT_FORMAT,
      exportedAt: toInstant(store.services.now()),
      deviceId: store.deviceId,
      types: await selectLiveTypes(sql),
    };
    const condition = { text: "deleted = 0", params: [] };
    const count = await writeRecords(sql, { head, condition }, write, onProgress);
    // A damaged row can be passed over with no error, and a backup must not lack it in silence.
    if (count !== (await countByType(sql, NO_FILTERS)).total) await checkForDamage(sql);
    return { count, until: await lastChangedAt(sql) };
  });
}
