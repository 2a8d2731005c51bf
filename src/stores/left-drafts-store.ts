import { create } from "zustand";
import type { Draft } from "@/core/capture/drafts";

/** The drafts that the last run left unsaved, until their forms close. */
export const useLeftDrafts = create<{ drafts: Draft[] }>(() => ({ drafts: [] }));

export function leftDraft(id: string | undefined): Draft | undefined {
  return useLeftDrafts.getState().drafts.find((draft) => draft.id === id);
}

export function forgetLeftDraft(id: string): void {
  useLeftDrafts.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => draft.id !== id) }));
}
