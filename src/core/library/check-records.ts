import { z } from "zod";
import type { Records } from "../merge/changes";
import { inBatches } from "../storage/sql";
import type { OnProgress } from "./progress";
import { noteSchema, noteTypeSchema } from "./records";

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

async function checkList<Item>(
  record: InvalidRecordError["record"],
  schema: z.ZodType<Item>,
  entries: readonly unknown[],
  onProgress?: OnProgress,
): Promise<Item[]> {
  const items: Item[] = [];
  for (const batch of inBatches(entries)) {
    for (const entry of batch) {
      const parsed = schema.safeParse(entry);
      if (!parsed.success) {
        const field = parsed.error.issues[0]?.path[0]?.toString() ?? null;
        throw new InvalidRecordError(record, items.length + 1, field);
      }
      items.push(parsed.data);
    }
    await onProgress?.(items.length / entries.length);
  }
  return items;
}

export async function checkRecords(
  lists: z.output<typeof recordListsSchema>,
  onProgress?: OnProgress,
): Promise<Records> {
  return {
    types: await checkList("type", noteTypeSchema, lists.types),
    notes: await checkList("note", noteSchema, lists.notes, onProgress),
  };
}
