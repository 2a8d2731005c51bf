import type { NoteStore } from "../note-store";
import { type Cause, causeOf } from "../problems/cause";
import { checkForDamage } from "../storage/damage";
import { Database } from "../storage/database";
import type { SqlDriver, SqlReader } from "../storage/sql";
import { DRAFT_MIGRATIONS, type DraftRow, selectDraftRows, writeDraftRow } from "./draft-rows";
import { type Entry, isSaved, parseEntry } from "./entries";
import { savedAmong } from "./outbox";
import { salvageRows } from "./salvage";

export interface DraftFiles {
  pageBytes: number;
  /** Makes the drafts' database if there is none. */
  open(): Promise<SqlDriver>;
  /** Gives that database, which is closed, another name. */
  setAside(): Promise<void>;
  listSetAside(): Promise<string[]>;
  readSetAside(name: string): Promise<Uint8Array>;
  deleteSetAside(name: string): Promise<void>;
  readLibrary(): Promise<Uint8Array>;
}

/** What the drafts need from the platform. */
export interface DraftServices {
  files: DraftFiles;
  /** Lists a failure among the app's problems. */
  record(place: string, error: unknown): Cause;
}

export interface OpenedDrafts {
  file: Database;
  entries: Entry[];
  /** The keys of rows that are of no more use. */
  spent: string[];
}

/** Listed among the moved drafts once a damaged library was searched, which is slow. */
const LIBRARY_SEARCHED = "damaged library";

async function selectMoved(sql: SqlReader): Promise<string[]> {
  return (await sql.all<{ id: string }>("SELECT id FROM moved")).map(({ id }) => id);
}

function recordMoved(sql: SqlDriver, key: string): Promise<void> {
  return sql.run("INSERT INTO moved VALUES (?)", [key]);
}

/** Can be repeated: a row that was taken before may since have been changed or discarded. */
async function takeOver(sql: SqlDriver, rows: DraftRow[]): Promise<void> {
  const moved = new Set(await selectMoved(sql));
  for (const row of rows) {
    if (moved.has(row.key)) continue;
    moved.add(row.key);
    await writeDraftRow(sql, row);
    await recordMoved(sql, row.key);
  }
}

async function openChecked(files: DraftFiles): Promise<Database> {
  const file = await Database.open(await files.open(), DRAFT_MIGRATIONS);
  try {
    await file.read(checkForDamage);
    return file;
  } catch (error) {
    await file.close();
    throw error;
  }
}

async function openOrReplace({ files, record }: DraftServices): Promise<Database> {
  try {
    return await openChecked(files);
  } catch (error) {
    if (causeOf(error) !== "damaged") throw error;
    record("open the drafts", error);
    await files.setAside();
    return openChecked(files);
  }
}

/** A damaged file is deleted only once its drafts are in the new one. */
async function salvageSetAside(file: Database, files: DraftFiles): Promise<void> {
  for (const name of await files.listSetAside()) {
    const rows = salvageRows(await files.readSetAside(name), files.pageBytes);
    await file.transaction((sql) => takeOver(sql, rows));
    await files.deleteSetAside(name);
  }
}

async function salvageFromLibrary(file: Database, files: DraftFiles): Promise<void> {
  if ((await file.read(selectMoved)).includes(LIBRARY_SEARCHED)) return;
  const rows = salvageRows(await files.readLibrary(), files.pageBytes);
  await file.transaction(async (sql) => {
    await takeOver(sql, rows);
    await recordMoved(sql, LIBRARY_SEARCHED);
  });
}

/** Version 0.1.0 kept drafts in the library. They leave it only once they are safe in `file`. */
async function moveFromLibrary(
  library: NoteStore,
  file: Database,
  files: DraftFiles,
): Promise<void> {
  const rows = await library.read(selectDraftRows).catch(async (error: unknown) => {
    if (causeOf(error) === "damaged") await salvageFromLibrary(file, files);
    throw error;
  });
  if (rows.length === 0) return;
  await file.transaction((sql) => takeOver(sql, rows));
  await library.write(({ sql }) => sql.run("DELETE FROM drafts"));
}

/** A word typed during a Save starts a second entry for that note, which holds all of the first. */
function withoutReplaced(entries: Entry[]): Entry[] {
  const latest = new Map(entries.map((entry) => [entry.draft.id, entry]));
  return entries.filter((entry) => isSaved(entry) || latest.get(entry.draft.id) === entry);
}

/** Opens the drafts' database, and reads what earlier runs of the app left in it. */
export async function openDrafts(
  library: NoteStore,
  services: DraftServices,
): Promise<OpenedDrafts> {
  const { files, record } = services;
  const file = await openOrReplace(services);
  try {
    // What fails here is tried again at the next start, and must not stop typing being stored.
    await salvageSetAside(file, files).catch((error) => record("salvage drafts", error));
    await moveFromLibrary(library, file, files).catch((error) => record("move drafts", error));
    const rows = await file.read(selectDraftRows);
    const keys = rows.map((row) => row.key);
    const saved = await savedAmong(library, keys).catch((error: unknown) => {
      record("check drafts", error);
      return new Set<string>();
    });
    const entries = withoutReplaced(
      rows
        .filter(({ key }) => !saved.has(key))
        .flatMap(({ key, text }) => parseEntry(key, text, library.services.newId) ?? []),
    );
    const kept = new Set(entries.map((entry) => entry.key));
    return { file, entries, spent: keys.filter((key) => !kept.has(key)) };
  } catch (error) {
    await file.close();
    throw error;
  }
}
