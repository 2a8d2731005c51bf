import { useEffect, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { type Duplicate, selectDuplicate } from "@/core/capture/duplicates";
import { expectedNote } from "@/core/drafts/outbox";
import { type EarlierVersion, selectEarlierVersions } from "@/core/library/earlier-version-rows";
import { readNote, readNotes } from "@/core/library/note-rows";
import type { Note } from "@/core/library/records";
import { useDrafts } from "@/stores/drafts-store";
import { useLiveQuery } from "./use-live-query";

let handedOver: Note | undefined;

/** Gives the screen that opens next its note at once, since long work holds up every read. */
export function handOverNote(note: Note): void {
  handedOver = note;
}

/** A note or its tombstone, or null if this device never had it. A Save in the outbox counts. */
export function useNote(id: string): Note | null | undefined {
  const read = useLiveQuery(readNote, id);
  const [handed] = useState(handedOver);
  useEffect(() => {
    handedOver = undefined;
  }, []);
  const saves = useDrafts(
    useShallow(({ outbox }) => outbox.filter(({ draft }) => draft.id === id)),
  );
  const stored = read === undefined && handed?.id === id ? handed : read;
  return saves.reduce((note, save) => expectedNote(save, note ?? null), stored);
}

export function useNotes(ids: string[]): Note[] | undefined {
  return useLiveQuery(readNotes, ids);
}

/** A note other than `id` that says the same. */
export function useDuplicate(id: string, body: string): Duplicate | null | undefined {
  return useLiveQuery(selectDuplicate, id, body);
}

export function useEarlierVersionsOf(noteId: string): EarlierVersion[] | undefined {
  return useLiveQuery(selectEarlierVersions, noteId);
}
