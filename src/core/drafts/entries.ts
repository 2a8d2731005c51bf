import { z } from "zod";
import { type Draft, draftSchema, EMPTY_FIELDS } from "../capture/drafts";
import { salvageWords } from "./salvage";

/** A draft as it is stored. */
export interface Entry {
  /** Names this one Save. The draft's id cannot, since a note can be edited many times. */
  key: string;
  draft: Draft;
  /** When Save was tapped. An entry with this time is in the outbox. */
  savedAt?: number;
  /** True for the Save of a box that was tapped, which has no form to go back to. */
  isTick?: boolean;
}

export type SavedEntry = Entry & { savedAt: number };

export function isSaved(entry: Entry): entry is SavedEntry {
  return entry.savedAt !== undefined;
}

const storedSchema = draftSchema.extend({
  savedAt: z.number().optional(),
  isTick: z.boolean().optional(),
});

export function entryText({ draft, savedAt, isTick }: Entry): string {
  return JSON.stringify({ ...draft, savedAt, isTick });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Null when not a word of it is left. */
export function parseEntry(key: string, text: string, newId: () => string): Entry | null {
  const stored = storedSchema.safeParse(parseJson(text)).data;
  if (stored) {
    const { savedAt, isTick, ...draft } = stored;
    return { key, draft, savedAt, isTick };
  }
  const words = salvageWords(text);
  if (!words) return null;
  // A new note, so that saving what is left of an edit cannot replace the whole one.
  const initial = EMPTY_FIELDS;
  return { key, draft: { id: newId(), kind: "new", initial, fields: { ...initial, ...words } } };
}
