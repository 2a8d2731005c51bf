import { selectTypeResolver } from "../labels/repair";
import { spellingInUse } from "../labels/sources";
import { rewriteNotes } from "../library/note-rows";
import type { NoteStore } from "../library/note-store";
import { type Note, sourceSchema } from "../library/records";
import { edited, type Transaction } from "../library/transaction";
import { erase } from "./trash";

export interface Undoable {
  /** How many notes changed. */
  count: number;
  undo(): Promise<unknown>;
}

export async function deleteNotes(store: NoteStore, ids: readonly string[]): Promise<Undoable> {
  const deleted = await store.write((tx) =>
    rewriteNotes(tx, ids, (note) => (note.deleted ? null : edited(tx, note, { deleted: true }))),
  );
  return { count: deleted.length, undo: () => restoreNotes(store, deleted) };
}

/** Brings back the deleted notes that still have their text, and gives how many. */
export function restoreNotes(store: NoteStore, ids: readonly string[]): Promise<number> {
  return store.write(async (tx) => {
    const resolve = await selectTypeResolver(tx.sql);
    const restored = await rewriteNotes(tx, ids, (note) =>
      note.deleted && note.body !== ""
        ? edited(tx, note, { deleted: false, typeId: resolve(note.typeId) })
        : null,
    );
    return restored.length;
  });
}

export function deleteForever(store: NoteStore, ids: string[]): Promise<void> {
  return store.write((tx) => erase(tx, ids));
}

export type Label = Pick<Note, "typeId"> | Pick<Note, "source">;

/** Gives each live note its label, and returns the labels that they had. */
async function applyLabels(
  tx: Transaction,
  labels: Map<string, Label>,
): Promise<Map<string, Label>> {
  const resolve = await selectTypeResolver(tx.sql);
  const previous = new Map<string, Label>();
  await rewriteNotes(tx, [...labels.keys()], (note) => {
    const wanted = { ...note, ...labels.get(note.id) };
    const typeId = resolve(wanted.typeId);
    if (note.deleted || (typeId === note.typeId && wanted.source === note.source)) return null;
    previous.set(
      note.id,
      typeId === note.typeId ? { source: note.source } : { typeId: note.typeId },
    );
    return edited(tx, note, { typeId, source: wanted.source });
  });
  return previous;
}

/** Changes the type or the source of many notes. Undo puts back that label alone. */
export async function relabelNotes(
  store: NoteStore,
  ids: readonly string[],
  label: Label,
): Promise<Undoable> {
  const previous = await store.write(async (tx) => {
    const wanted =
      "source" in label
        ? { source: await spellingInUse(tx.sql, sourceSchema.parse(label.source)) }
        : label;
    return applyLabels(tx, new Map(ids.map((id) => [id, wanted])));
  });
  return { count: previous.size, undo: () => store.write((tx) => applyLabels(tx, previous)) };
}
