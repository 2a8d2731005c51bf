import type { NoteStore } from "../library/note-store";
import type { Cause } from "../problems/cause";
import { Database } from "../storage/database";
import type { SqlDriver } from "../storage/sql";
import { DRAFT_MIGRATIONS, type DraftRow, selectDraftRows, writeDraftRow } from "./draft-rows";
import { type Entry, isSaved, parseEntry } from "./entries";
import { savedAmong } from "./outbox";

/** What the drafts need from the platform. */
export interface DraftServices {
  openFile(): Promise<SqlDriver>;
  /** Lists a failure among the app's problems. */
  record(place: string, error: unknown): Cause;
}

export interface OpenedDrafts {
  file: Database;
  entries: Entry[];
  /** The keys of rows that are of no more use. */
  spent: string[];
}

async function takeOver(sql: SqlDriver, rows: DraftRow[]): Promise<void> {
  const moved = await sql.all<{ id: string }>("SELECT id FROM moved");
  for (const row of rows) {
    if (moved.some(({ id }) => id === row.key)) continue;
    await writeDraftRow(sql, row);
    await sql.run("INSERT INTO moved VALUES (?)", [row.key]);
  }
}

/** Version 0.1.0 kept drafts in the library. They leave it only once they are safe in `file`. */
async function moveFromLibrary(library: NoteStore, file: Database): Promise<void> {
  const rows = await library.read(selectDraftRows);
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
  const file = await Database.open(await services.openFile(), DRAFT_MIGRATIONS);
  try {
    await moveFromLibrary(library, file).catch((error) => services.record("move drafts", error));
    const rows = await file.read(selectDraftRows);
    const keys = rows.map((row) => row.key);
    const saved = await savedAmong(library, keys);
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
