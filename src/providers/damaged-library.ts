import { t } from "@lingui/core/macro";
import { randomUUID } from "expo-crypto";
import { type DraftRow, writeDraftRow } from "@/core/drafts/draft-rows";
import { salvageRows } from "@/core/drafts/salvage";
import { countRescuedTexts } from "@/core/library/erase";
import type { OnProgress } from "@/core/library/progress";
import { lastChangedAt } from "@/core/library/transaction";
import { NoteStore } from "@/core/note-store";
import { findRecords, type Rescuable } from "@/core/rescue/find-records";
import { isRescueSettled, settleRescue, storeRescued } from "@/core/rescue/rescue";
import { readLayouts } from "@/core/rescue/sort-rows";
import {
  listDatabaseFiles,
  readDatabaseFile,
  readDatabaseLog,
  setDatabaseAside,
} from "@/platform/database-files";
import { LIBRARY_FILE, openSqlite, PAGE_BYTES } from "@/platform/sqlite";

const SET_ASIDE = /^damaged-notes-\d+\.db$/;
const services = { now: () => Date.now(), newId: () => randomUUID() };

export interface Found extends Rescuable {
  /** Version 0.1.0 kept its drafts in the library. The draft store takes them from the fresh one. */
  drafts: DraftRow[];
}

export const NOTHING_FOUND: Found = { types: [], notes: [], versions: [], texts: [], drafts: [] };

/** The damaged libraries that are kept on this device, the latest first. */
export async function listSetAside(): Promise<string[]> {
  return (await listDatabaseFiles())
    .filter((name) => SET_ASIDE.test(name))
    .sort()
    .reverse();
}

/**
 * The damaged file beside an empty library. Either its rescue was cut off, or the library has been
 * lost since. Only the person can say whether they want the file's notes, which may be long erased.
 */
export async function fileToAskAbout(store: NoteStore): Promise<string | null> {
  const [file] = (await store.read(lastChangedAt)) === 0 ? await listSetAside() : [];
  return file && !(await store.read(isRescueSettled, file)) ? file : null;
}

/** The file must be closed. */
export async function readDamagedFile(name: string, onProgress: OnProgress): Promise<Found> {
  const [file, log] = [await readDatabaseFile(name), await readDatabaseLog(name)];
  const layouts = await readLayouts(await openSqlite(":memory:"));
  const bytes = { file, log, pageSize: PAGE_BYTES };
  const records = await findRecords(bytes, layouts, services, onProgress);
  return { ...records, drafts: salvageRows(file, PAGE_BYTES) };
}

/** Gives the file's new name. */
export async function setLibraryAside(): Promise<string> {
  const name = `damaged-notes-${Date.now()}.db`;
  await setDatabaseAside(LIBRARY_FILE, name);
  return name;
}

/** Stores what was found in the set-aside `file`, and gives how many rescued texts wait there. */
export async function fillFreshLibrary(
  file: string,
  found: Found,
  onProgress: OnProgress,
): Promise<number> {
  const store = await NoteStore.open(await openSqlite(LIBRARY_FILE), services);
  try {
    await store.write(async ({ sql }) => {
      for (const row of found.drafts) await writeDraftRow(sql, row);
    });
    await storeRescued(store, found, (code) => t`Rescued type ${code}`, onProgress);
    // A library that has notes is never asked about.
    if ((await store.read(lastChangedAt)) === 0) await settleRescue(store, file);
    return await store.read(countRescuedTexts);
  } finally {
    await store.close();
  }
}
