import type { PickedFile } from "../files/picked-file";
import type { OnProgress } from "../library/progress";
import type { Note } from "../library/records";
import { mergeRecords } from "../merge/merge";
import type { NoteStore } from "../note-store";
import { readExport } from "./export-file";
import { recordImport } from "./last-copy";
import {
  type Differences,
  forgetPassedOver,
  keepPassedOver,
  selectDifferences,
} from "./passed-over";
import type { ArrivingRecords } from "./read-records";

export interface ImportSummary extends Differences {
  added: number;
  updated: number;
  skipped: number;
  /** Notes in which the file replaced a change made here, which Conflicts now lists. */
  conflicts: number;
}

function mergeFile(store: NoteStore, { types, notes }: ArrivingRecords): Promise<ImportSummary> {
  let inFile = 0;
  async function* counted(): AsyncIterable<Note[]> {
    for await (const batch of notes) {
      inFile += batch.length;
      yield batch;
    }
  }
  return store.write(async (tx) => {
    await forgetPassedOver(tx.sql);
    const { added, updated, lostHere } = await mergeRecords(
      tx,
      { types, notes: counted() },
      { onPassedOver: (passedOver) => keepPassedOver(tx, passedOver) },
    );
    await recordImport(tx);
    const counts = { added, updated, skipped: inFile - added - updated };
    return { ...counts, conflicts: lostHere.length, ...(await selectDifferences(tx.sql)) };
  }, "largeTransaction");
}

export function importNotes(
  store: NoteStore,
  file: PickedFile,
  onProgress?: OnProgress,
): Promise<ImportSummary> {
  return readExport(file, (records) => mergeFile(store, records), onProgress);
}
