import { z } from "zod";
import { type Draft, draftSchema } from "../capture/drafts";
import { salvageWords } from "./salvage";

/** A draft as it is stored. */
export interface Entry {
  /** Names this one Save. The draft's id cannot, since a note can be edited many times. */
  key: string;
  draft: Draft;
  /** When Save was tapped. An entry with this time is in the outbox. */
  savedAt?: number;
}

export type SavedEntry = Required<Entry>;

export function isSaved(entry: Entry): entry is SavedEntry {
  return entry.savedAt !== undefined;
}

const storedSchema = draftSchema.extend({ savedAt: z.number().optional() });

export function entryText({ draft, savedAt }: Entry): string {
  return JSON.stringify({ ...draft, savedAt });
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
    const { savedAt, ...draft } = stored;
    return { key, draft, savedAt };
  }
  const words = salvageWords(text);
  if (!words) return null;
  // A new note, so that saving what is left of an edit cannot replace the whole one.
  const initial = { body: "", source: "", type: null };
  return { key, draft: { id: newId(), kind: "new", initial, fields: { ...initial, ...words } } };
}
