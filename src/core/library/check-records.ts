import { z } from "zod";
import type { Records } from "../merge/changes";
import { inBatches } from "../storage/sql";
import type { OnProgress } from "./progress";
import { type Note, type NoteType, noteSchema, noteTypeSchema } from "./records";

/** The two lists of a file or a message. `checkRecords` looks inside them. */
export const recordListsSchema = z.object({
  types: z.array(z.unknown()),
  notes: z.array(z.unknown()),
});

/** Says where a record breaks its schema, and never what it holds. */
export class InvalidRecordError extends Error {
  constructor(
    readonly record: "note" | "type",
    /** Counted from 1. */
    readonly position: number,
    /** Null when the entry is not an object at all. */
    readonly field: string | null,
  ) {
    super(`Invalid ${field ?? "entry"} in ${record} ${position}.`);
  }
}

/** Checks entries of one list, of which the first is at `firstPosition`, counted from 1. */
type Check<Item> = (entries: readonly unknown[], firstPosition: number) => Item[];

function checkWith<Item>(
  record: InvalidRecordError["record"],
  schema: z.ZodType<Item>,
): Check<Item> {
  return (entries, firstPosition) =>
    entries.map((entry, index) => {
      const parsed = schema.safeParse(entry);
      if (parsed.success) return parsed.data;
      const field = parsed.error.issues[0]?.path[0]?.toString() ?? null;
      throw new InvalidRecordError(record, firstPosition + index, field);
    });
}

export const checkTypes: Check<NoteType> = checkWith("type", noteTypeSchema);
export const checkNotes: Check<Note> = checkWith("note", noteSchema);

export async function checkRecords(
  lists: z.output<typeof recordListsSchema>,
  onProgress?: OnProgress,
): Promise<Records> {
  const types = checkTypes(lists.types, 1);
  const notes: Note[] = [];
  for (const batch of inBatches(lists.notes)) {
    notes.push(...checkNotes(batch, notes.length + 1));
    await onProgress?.(notes.length / lists.notes.length);
  }
  return { types, notes };
}
