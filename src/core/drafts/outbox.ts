import { applyDraft, changesOnto } from "../capture/save-draft";
import { keepLosingText } from "../library/earlier-version-rows";
import { readNote, readNotes } from "../library/note-rows";
import { type Note, sourceSchema, toInstant } from "../library/records";
import { isErased, stampOf } from "../library/stamps";
import type { Transaction } from "../library/transaction";
import type { NoteStore } from "../note-store";
import type { SqlReader } from "../storage/sql";
import { tidy } from "../text/characters";
import type { SavedEntry } from "./entries";

/** Receipts are cleared once there are this many, so that few starts pay for a write. */
const MOST_RECEIPTS = 100;

/**
 * Two databases cannot commit together, so the library gets a receipt with the note. A draft that
 * a kill leaves behind is then known to be saved.
 */
function writeReceipt({ sql }: Transaction, key: string): Promise<void> {
  return sql.run("INSERT INTO saved_drafts VALUES (?)", [key]);
}

async function selectReceipts(sql: SqlReader): Promise<string[]> {
  const rows = await sql.all<{ key: string }>("SELECT key FROM saved_drafts");
  return rows.map((row) => row.key);
}

/** Which of the stored drafts are in the library already. Receipts for others are not needed. */
export async function savedAmong(library: NoteStore, keys: string[]): Promise<Set<string>> {
  const receipts = await library.read(selectReceipts);
  if (receipts.length >= MOST_RECEIPTS) {
    const unneeded = JSON.stringify(receipts.filter((key) => !keys.includes(key)));
    await library
      .write(({ sql }) =>
        sql.run("DELETE FROM saved_drafts WHERE key IN (SELECT value FROM json_each(?))", [
          unneeded,
        ]),
      )
      // They do no harm, and the next start tries again.
      .catch(() => undefined);
  }
  return new Set(receipts);
}

async function enter(tx: Transaction, { key, draft, savedAt }: SavedEntry): Promise<Note> {
  await writeReceipt(tx, key);
  return applyDraft({ ...tx, now: savedAt }, draft);
}

/** Takes its place in the library's queue at once, so that no later change can overtake it. */
export function deliver(library: NoteStore, entry: SavedEntry): Promise<Note> {
  return library.write((tx) => enter(tx, entry));
}

/**
 * For a Save that a kill or a failure kept out, and that other changes may have overtaken.
 * Gives null, and changes nothing, if the note has been deleted.
 */
export function deliverLate(library: NoteStore, entry: SavedEntry): Promise<Note | null> {
  const { key, draft, savedAt } = entry;
  return library.write(async (tx) => {
    const stored = await readNote(tx.sql, draft.id);
    if (stored && (await selectReceipts(tx.sql)).includes(key)) return stored;
    if (stored?.deleted) return null;
    const overtaken =
      stored && stored.body !== draft.initial.body && stampOf(stored, "body").at > savedAt;
    if (!overtaken || draft.fields.body === draft.initial.body) return enter(tx, entry);
    await writeReceipt(tx, key);
    await keepLosingText(tx, { id: draft.id, body: tidy(draft.fields.body) });
    tx.change.notes++;
    return stored;
  });
}

/** What a note will say once its Save is delivered. A type that is yet to be made is left out. */
export function expectedNote({ draft, savedAt }: SavedEntry, stored: Note | null): Note {
  const { body, source, type } = stored ? changesOnto(stored, draft) : draft.fields;
  const updatedAt = toInstant(savedAt);
  return {
    ...(stored ?? { id: draft.id, createdAt: updatedAt, deviceId: "" }),
    body: tidy(body),
    source: sourceSchema.parse(source),
    typeId: typeof type === "string" ? type : null,
    updatedAt,
    deleted: false,
  };
}

export async function selectErased(sql: SqlReader, ids: string[]): Promise<string[]> {
  const notes = await readNotes(sql, ids);
  return notes.filter(isErased).map((note) => note.id);
}
