import { z } from "zod";
import { type Draft, draftSchema } from "../capture/drafts";
import { isBlank } from "../text/characters";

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

/** The value of every string called `name` in broken JSON. The last may lack its end. */
function stringsCalled(name: string, text: string): string[] {
  const strings = text.matchAll(new RegExp(`"${name}"\\s*:\\s*"((?:[^"\\\\]|\\\\.)*)`, "gs"));
  return Array.from(strings, ([, escaped = ""]) =>
    escaped.replace(/\\(u[0-9a-f]{4}|.)/gis, (code, rest) => `${parseJson(`"${code}"`) ?? rest}`),
  );
}

/**
 * The words of a draft that cannot be parsed, as a new note. It gets an id of its own, so that
 * saving what is left of an edit cannot replace the whole note.
 */
function salvage(broken: string, id: string): Draft | null {
  const text = broken.replaceAll("\0", "");
  // What was typed comes after what the form started with.
  const last = (name: string): string | undefined =>
    stringsCalled(name, text).findLast((value) => value !== "");
  const typed = /"fields"\s*:\s*\{\s*"body"/.test(text) ? (last("body") ?? "") : last("body");
  const body = typed ?? text;
  if (isBlank(body)) return null;
  const initial = { body: "", source: "", type: null };
  return { id, kind: "new", initial, fields: { body, source: last("source") ?? "", type: null } };
}

/** Null when not a word of it is left. */
export function parseEntry(key: string, text: string, newId: () => string): Entry | null {
  const stored = storedSchema.safeParse(parseJson(text)).data;
  if (stored) {
    const { savedAt, ...draft } = stored;
    return { key, draft, savedAt };
  }
  const draft = salvage(text, newId());
  return draft && { key, draft };
}
