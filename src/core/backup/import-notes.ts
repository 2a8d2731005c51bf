import type { PickedFile } from "../files/picked-file";
import type { NoteStore } from "../library/note-store";
import { type OnProgress, progressBetween } from "../library/progress";
import { mergeRecords } from "../merge/merge";
import { readExport } from "./export-file";
import { forgetPassedOver, keepPassedOver, type Offers, selectOffers } from "./passed-over";

export interface ImportSummary extends Offers {
  added: number;
  updated: number;
  skipped: number;
}

/** Roughly the share of an import's time that goes to checking the file. */
const CHECKING = 0.25;

export async function importNotes(
  store: NoteStore,
  file: PickedFile,
  onProgress?: OnProgress,
): Promise<ImportSummary> {
  const records = await readExport(file, progressBetween(onProgress, 0, CHECKING));
  return store.write(async (tx) => {
    await forgetPassedOver(tx.sql);
    const { added, updated } = await mergeRecords(tx, records, {
      onProgress: progressBetween(onProgress, CHECKING, 1),
      onPassedOver: (notes) => keepPassedOver(tx, notes),
    });
    const skipped = records.notes.length - added - updated;
    return { added, updated, skipped, ...(await selectOffers(tx.sql)) };
  });
}
