import { t } from "@lingui/core/macro";
import { useEffect, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { selectDuplicate } from "@/core/capture/duplicates";
import { expectedNote } from "@/core/drafts/draft-store";
import { type EarlierVersion, selectEarlierVersions } from "@/core/library/earlier-version-rows";
import { readNote, readNotes } from "@/core/library/note-rows";
import type { Note } from "@/core/library/records";
import type { TodoLine } from "@/core/text/todos";
import { describeCause } from "@/lib/failures";
import { showSnack } from "@/lib/snackbar";
import { draftStore, useDrafts } from "@/stores/drafts-store";
import { useLiveQuery } from "./use-live-query";

let handedOver: Note | undefined;

/** Gives the screen that opens next its note at once, since long work holds up every read. */
export function handOverNote(note: Note): void {
  handedOver = note;
}

/** A note or its tombstone, or null if this device never had it. Waiting Saves count. */
export function useNote(id: string): Note | null | undefined {
  const read = useLiveQuery(readNote, id);
  const [handed] = useState(handedOver);
  useEffect(() => {
    handedOver = undefined;
  }, []);
  const stored = read === undefined && handed?.id === id ? handed : read;
  return useDrafts(useShallow((drafts) => expectedNote(drafts, id, stored)));
}

/** `note` as it will be once waiting Saves and ticks are in: the same object if there are none. */
export function useExpectedNote(note: Note): Note {
  return useDrafts(useShallow((drafts) => expectedNote(drafts, note.id, note)));
}

/** Ticks or clears a box of the note as it is shown. A failure puts the box back, and says why. */
export async function tickBox(shown: Note, todo: TodoLine): Promise<void> {
  const outcome = await draftStore().tick(shown, todo);
  if ("note" in outcome) return;
  const reason = describeCause(outcome.cause);
  showSnack(t`Could not save the tick. ${reason}`);
}

export function useNotes(ids: string[]): Note[] | undefined {
  return useLiveQuery(readNotes, ids);
}

/** The id of a note other than `id` that says the same. */
export function useDuplicate(id: string, body: string): string | null | undefined {
  return useLiveQuery(selectDuplicate, id, body);
}

export function useEarlierVersionsOf(noteId: string): EarlierVersion[] | undefined {
  return useLiveQuery(selectEarlierVersions, noteId);
}
