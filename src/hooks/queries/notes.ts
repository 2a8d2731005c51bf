import { selectDuplicate } from "@/core/capture/save-draft";
import { readNote, readNotes } from "@/core/library/note-rows";
import type { Note } from "@/core/library/records";
import { type EarlierVersion, selectEarlierVersions } from "@/core/notes/earlier-version-rows";
import { useLiveQuery } from "./use-live-query";

/** A note or its tombstone, or null if this device never had it. */
export function useNote(id: string): Note | null | undefined {
  return useLiveQuery(readNote, id);
}

export function useNotes(ids: string[]): Note[] | undefined {
  return useLiveQuery(readNotes, ids);
}

/** A note other than `id` that says the same. */
export function useDuplicate(id: string, body: string): Note | null | undefined {
  return useLiveQuery(selectDuplicate, id, body);
}

export function useEarlierVersionsOf(noteId: string): EarlierVersion[] | undefined {
  return useLiveQuery(selectEarlierVersions, noteId);
}
