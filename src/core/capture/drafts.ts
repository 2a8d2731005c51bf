import { z } from "zod";
import { bodySchema, type Note, sourceSchema, typeNameSchema } from "../library/records";

// No limits here: a draft keeps whatever was typed, also when it cannot be saved as it is.
const fieldsSchema = z.object({
  body: z.string(),
  source: z.string(),
  /** A type's id, or the name and colour of one that is created only if the note is saved. */
  type: z.union([z.string(), z.object({ name: z.string(), color: z.string() })]).nullable(),
});

const sharedSchema = z
  .object({ text: z.string(), title: z.string(), url: z.string(), sender: z.string() })
  .partial();

export const draftSchema = z.object({
  /** The id of the note that it edits or will become, so saving twice cannot make two notes. */
  id: z.guid(),
  kind: z.enum(["new", "edit", "share"]),
  /** What the form started with. */
  initial: fieldsSchema,
  fields: fieldsSchema,
  /** A share as it arrived. */
  shared: sharedSchema.optional(),
  /** True while the source is the one that the list was filtered to, and not the person's choice. */
  sourceInherited: z.boolean().optional(),
  /** True after "Save and add another", whose labels are worth keeping before there is any text. */
  followsAnother: z.boolean().optional(),
});

export type DraftFields = z.output<typeof fieldsSchema>;
export type Draft = z.output<typeof draftSchema>;

export const EMPTY_FIELDS: DraftFields = { body: "", source: "", type: null };

export function fieldsOf(note: Note): DraftFields {
  return { body: note.body, source: note.source, type: note.typeId };
}

/** Whether anything was typed. A type alone is one tap, and not worth asking about. */
export function hasUnsavedWork({ kind, initial, fields }: Draft): boolean {
  const differs = (field: "body" | "source"): boolean =>
    fields[field].trim() !== initial[field].trim();
  return differs("body") || differs("source") || (kind === "edit" && fields.type !== initial.type);
}

/** Whether it holds words that exist nowhere else, as a share does before it is touched. */
export function holdsWords(draft: Draft): boolean {
  return (draft.kind === "share" && draft.fields.body !== "") || hasUnsavedWork(draft);
}

export function isWorthKeeping(draft: Draft): boolean {
  return draft.followsAnother === true || holdsWords(draft);
}

export function canSave({ body, source, type }: DraftFields): boolean {
  const typeFits =
    type === null || typeof type === "string" || typeNameSchema.safeParse(type.name).success;
  return typeFits && bodySchema.safeParse(body).success && sourceSchema.safeParse(source).success;
}
