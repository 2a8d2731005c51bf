import { z } from "zod";
import type { NoteStore } from "../library/note-store";
import type { Note } from "../library/records";
import type { SqlDriver } from "../storage/sql";

// No limits here: a draft keeps whatever was typed, also when it cannot be saved as it is.
const fieldsSchema = z.object({
  body: z.string(),
  source: z.string(),
  /** A type's id, or the name and colour of one that is created only if the note is saved. */
  type: z.union([z.string(), z.object({ name: z.string(), color: z.string() })]).nullable(),
});

const draftSchema = z.object({
  /** The id of the note that it edits or will become, so saving twice cannot make two notes. */
  id: z.string(),
  kind: z.enum(["new", "edit", "share"]),
  /** What the form started with. */
  initial: fieldsSchema,
  fields: fieldsSchema,
});

export type DraftFields = z.output<typeof fieldsSchema>;
export type Draft = z.output<typeof draftSchema>;

export function fieldsOf(note: Note): DraftFields {
  return { body: note.body, source: note.source, type: note.typeId };
}

/** Whether closing the form would lose anything. A type alone is one tap, and not worth asking. */
export function hasUnsavedWork({ kind, initial, fields }: Draft): boolean {
  const differs = (field: "body" | "source"): boolean =>
    fields[field].trim() !== initial[field].trim();
  return differs("body") || differs("source") || (kind === "edit" && fields.type !== initial.type);
}

/** In the order they were begun. */
export async function selectDrafts(sql: SqlDriver): Promise<Draft[]> {
  const rows = await sql.all<{ draft: string }>("SELECT draft FROM drafts ORDER BY seq");
  return rows.map((row) => draftSchema.parse(JSON.parse(row.draft)));
}

export function removeDraft(sql: SqlDriver, id: string): Promise<void> {
  return sql.run("DELETE FROM drafts WHERE id = ?", [id]);
}

export function discardDraft(store: NoteStore, id: string): Promise<void> {
  return store.read((sql) => removeDraft(sql, id));
}

/**
 * Gives a function that stores a draft at every keystroke. Keystrokes that come while a write
 * waits share that write, so none is ever queued behind a Save or a Cancel that followed it.
 */
export function draftKeeper(store: NoteStore): (draft: Draft) => Promise<void> {
  const waiting = new Map<string, Draft>();
  return async (draft) => {
    const queued = waiting.has(draft.id);
    waiting.set(draft.id, draft);
    if (queued) return;
    // A lone statement is a durable transaction, at a fraction of the trips to SQLite's thread.
    await store.read((sql) => {
      const latest = waiting.get(draft.id) ?? draft;
      waiting.delete(draft.id);
      // Shared text exists nowhere else, even before it is touched.
      const isShared = latest.kind === "share" && latest.fields.body !== "";
      if (!isShared && !hasUnsavedWork(latest)) return removeDraft(sql, latest.id);
      return sql.run(
        "INSERT INTO drafts (id, draft) VALUES (?, ?) ON CONFLICT DO UPDATE SET draft = excluded.draft",
        [latest.id, JSON.stringify(latest)],
      );
    });
  };
}
