import { t } from "@lingui/core/macro";
import { randomUUID } from "expo-crypto";
import { writeDraftRow } from "@/core/drafts/draft-rows";
import { salvageRows } from "@/core/drafts/salvage";
import { lastChangedAt } from "@/core/library/transaction";
import type { NoteStore } from "@/core/note-store";
import { findRecords, type Rescuable } from "@/core/rescue/find-records";
import { readLayouts } from "@/core/rescue/layouts";
import { countLiveNotes, storeRescued } from "@/core/rescue/rescue";
import { storedRows } from "@/core/rescue/stored-rows";
import { listDatabaseFiles, readDatabaseFile, setDatabaseAside } from "@/platform/database-files";
import { LIBRARY_FILE, openSqlite, PAGE_BYTES } from "@/platform/sqlite";

const SET_ASIDE = /^damaged-notes-\d+\.db$/;

/** The damaged libraries that are kept on this device, the latest first. */
export async function listSetAside(): Promise<string[]> {
  return (await listDatabaseFiles())
    .filter((name) => SET_ASIDE.test(name))
    .sort()
    .reverse();
}

async function rescuableIn(file: Uint8Array): Promise<Rescuable> {
  const layouts = await readLayouts(await openSqlite(":memory:"));
  return findRecords(storedRows(file, PAGE_BYTES), layouts, { now: Date.now, newId: randomUUID });
}

/** The file must be closed, which also moves what its log holds into it. */
export async function readRescuable(name: string): Promise<Rescuable> {
  return rescuableIn(await readDatabaseFile(name));
}

/** The first half of a rescue. The next opening finds no library, makes one, and does the rest. */
export function setLibraryAside(): Promise<void> {
  return setDatabaseAside(LIBRARY_FILE, `damaged-notes-${Date.now()}.db`);
}

/**
 * Fills a library that has never had a note or a type from the file set aside, and gives how many
 * notes, or null if there was nothing to do. Ending the app part-way leaves it for the next start.
 */
export async function finishRescue(store: NoteStore): Promise<number | null> {
  const [name] = (await store.read(lastChangedAt)) === 0 ? await listSetAside() : [];
  if (!name) return null;
  const file = await readDatabaseFile(name);
  const records = await rescuableIn(file);
  // Version 0.1.0 kept its drafts there. The draft store takes them from the fresh library.
  const drafts = salvageRows(file, PAGE_BYTES);
  await store.write(async ({ sql }) => {
    for (const row of drafts) await writeDraftRow(sql, row);
  });
  await storeRescued(store, records, (number) => t`Rescued type ${number}`);
  return countLiveNotes(records);
}
