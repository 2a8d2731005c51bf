import { create } from "zustand";
import type { DraftFields } from "@/core/capture/drafts";
import { DraftStore, type DraftsState } from "@/core/drafts/draft-store";
import type { NoteStore } from "@/core/note-store";
import { draftFiles } from "@/platform/draft-files";
import { recordProblem } from "@/platform/problem-log";
import { updateSettings, useSettings } from "./settings-store";
import { rememberTypeChoice } from "./types-store";

/** Changes at every keystroke, so select no more from it than is drawn. */
export const useDrafts = create<DraftsState>(() => ({
  unsaved: [],
  saves: [],
  delivered: new Map(),
  storeFailure: null,
}));

let opened: DraftStore | undefined;

export function draftStore(): DraftStore {
  if (!opened) throw new Error("The drafts are opened with the library.");
  return opened;
}

export async function openDraftStore(library: NoteStore): Promise<void> {
  opened = await DraftStore.open(library, {
    files: draftFiles,
    record: recordProblem,
    onChange: useDrafts.setState,
    onDelivered({ kind, initial, fields }, { typeId }) {
      const isNew = kind !== "edit";
      if (isNew && typeId !== useSettings.getState().lastTypeId)
        updateSettings({ lastTypeId: typeId });
      if (isNew || fields.type !== initial.type) rememberTypeChoice(typeId);
    },
  });
}

export async function closeDraftStore(): Promise<void> {
  await opened?.close();
}

let openForms = 0;

/** Counts a form as open until the function that this gives is called. */
export function countOpenForm(): () => void {
  openForms++;
  return () => {
    openForms--;
  };
}

export function isFormOpen(): boolean {
  return openForms > 0;
}

/** The type of the last new note, also while that note is still in the outbox. */
export function lastUsedType(): DraftFields["type"] {
  const waiting = useDrafts.getState().saves.findLast(({ draft }) => draft.kind !== "edit");
  return waiting ? waiting.draft.fields.type : useSettings.getState().lastTypeId;
}
