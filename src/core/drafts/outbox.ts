import { applyDraft, bothReworded, changesOnto, keepReplacedText } from "../capture/save-draft";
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
      // Spare receipts do no harm, and the next start tries again.
      .catch(() => undefined);
  }
  return new Set(receipts);
}

/**
 * Writes a Save into the library. It takes its place in the queue at once, so that no later change
 * can overtake it, unless it `isLate`: kept out by a kill or a failure. A tick or a late Save does
 * not bring a deleted note back, and gives null.
 */
export function deliver(
  library: NoteStore,
  { key, draft, savedAt, isTick }: SavedEntry,
  isLate: boolean,
): Promise<Note | null> {
  return library.write(async (tx) => {
    const stored = isLate || isTick ? await readNote(tx.sql, draft.id) : null;
    if (stored && isLate && (await selectReceipts(tx.sql)).includes(key)) return stored;
    if (stored ? stored.deleted : isTick) return null;
    await writeReceipt(tx, key);
    const fields = { ...draft.fields };
    if (stored && stampOf(stored, "body").at > savedAt && bothReworded(stored, draft)) {
      await keepReplacedText(tx, stored, tidy(fields.body));
      tx.change.notes++;
      fields.body = draft.initial.body;
    }
    return applyDraft({ ...tx, now: savedAt }, { ...draft, fields });
  });
}

/** What a note will say once its Save is delivered. A type that is yet to be made is left out. */
export function noteAfter({ draft, savedAt }: SavedEntry, stored: Note | null): Note {
  const { type, ...typed } = stored ? changesOnto(stored, draft) : draft.fields;
  const updatedAt = toInstant(savedAt);
  return {
    ...(stored ?? { id: draft.id, createdAt: updatedAt, deviceId: "" }),
    ...typed,
    body: tidy(typed.body),
    source: sourceSchema.parse(typed.source),
    typeId: typeof type === "string" ? type : null,
    updatedAt,
    deleted: false,
  };
}

export async function selectErased(sql: SqlReader, ids: string[]): Promise<string[]> {
  const notes = await readNotes(sql, ids);
  return notes.filter(isErased).map((note) => note.id);
}
