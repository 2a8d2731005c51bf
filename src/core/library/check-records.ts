import type { z } from "zod";
import { type Note, type NoteType, noteSchema, noteTypeSchema } from "./records";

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
