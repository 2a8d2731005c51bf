import { z } from "zod";
import {
  type Content,
  contentOf,
  contentSchema,
  EMPTY_CONTENT,
  typeNameSchema,
} from "../library/records";
import { isBlank } from "../text/characters";
import { dropEmptyComment, PENCIL } from "../text/sections";
import { dropEmptyBoxes } from "../text/todos";

/** A type's id, or the name and colour of one that is created only if the note is saved. */
const typeSchema = z
  .union([z.string(), z.object({ name: z.string(), color: z.string() })])
  .nullable();

export type DraftFields = Omit<Content, "typeId"> & { type: z.output<typeof typeSchema> };

export function fieldsOf(note: Content): DraftFields {
  const { typeId, ...others } = contentOf(note);
  return { ...others, type: typeId };
}

export const EMPTY_FIELDS = fieldsOf(EMPTY_CONTENT);

// No limits here: a draft keeps whatever was typed, also when it cannot be saved as it is.
const fieldsSchema = z
  .looseObject({ body: z.string(), source: z.string(), type: typeSchema })
  .transform((stored): DraftFields => ({ ...EMPTY_FIELDS, ...stored }));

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
  /** True while "Show as shared" has put the share below the person's own version of it. */
  originalAdded: z.boolean().optional(),
  /** True while the source is the one that the list was filtered to, and not the person's choice. */
  sourceInherited: z.boolean().optional(),
  /** True after "Save and add another", whose labels are worth keeping before there is any text. */
  followsAnother: z.boolean().optional(),
});

export type Draft = z.output<typeof draftSchema>;

/** The typed text, without a comment line or a last box that was left empty. */
export function textToSave({ initial, fields: { body, source } }: Draft): string {
  const text = body.includes(PENCIL) ? dropEmptyComment(body, initial.body, source) : body;
  return body === initial.body || text === initial.body ? initial.body : dropEmptyBoxes(text);
}

/** Whether anything was typed. A new note's type alone is one tap, and not worth asking about. */
export function hasUnsavedWork(draft: Draft): boolean {
  const { type, ...typed } = { ...draft.fields, body: textToSave(draft) };
  const differs = ([name, value]: [string, unknown]): boolean =>
    String(value).trim() !== String(draft.initial[name as keyof DraftFields]).trim();
  return (
    Object.entries(typed).some(differs) || (draft.kind === "edit" && type !== draft.initial.type)
  );
}

/** Whether it holds words that exist nowhere else, as a share does before it is touched. */
export function holdsWords(draft: Draft): boolean {
  return (draft.kind === "share" && draft.fields.body !== "") || hasUnsavedWork(draft);
}

export function isWorthKeeping(draft: Draft): boolean {
  return draft.followsAnother === true || holdsWords(draft);
}

export function canSave(draft: Draft): boolean {
  const { type, ...typed } = { ...draft.fields, body: textToSave(draft) };
  const typeFits =
    type === null || typeof type === "string" || typeNameSchema.safeParse(type.name).success;
  return (
    typeFits && !isBlank(typed.body) && contentSchema.safeParse({ ...typed, typeId: null }).success
  );
}
