import { t } from "@lingui/core/macro";
import { useState } from "react";
import { type AddedSummary, addNotes } from "@/core/importers/add-notes";
import { attempt, offerUndo } from "@/hooks/attempt";
import { showSnack } from "@/lib/snackbar";
import { useNoteStore } from "@/providers/library-provider";
import { goTo, type PreviewStep, useBringIn } from "./bring-in-store";
import { ownTypes } from "./phrases";

export function describeAdded({ added, updated, alreadyHere }: AddedSummary): string {
  return t`Done: added ${added}, updated ${updated}, already here ${alreadyHere}`;
}

interface AddActions {
  busy: boolean;
  add(from: PreviewStep): Promise<void>;
  undo(summary: AddedSummary, from: PreviewStep): Promise<void>;
}

export function useAddNotes(): AddActions {
  const store = useNoteStore();
  const [busy, setBusy] = useState(false);
  return {
    busy,
    async add(from) {
      setBusy(true);
      const summary = await attempt("bring in notes", (onProgress) =>
        addNotes(store, from.preview, ownTypes(), onProgress),
      );
      setBusy(false);
      if (!summary) return;
      // The work goes on if the screen is left meanwhile.
      if (useBringIn.getState().step === "preview") goTo({ step: "added", summary, from });
      else offerUndo(describeAdded(summary), summary.undo);
    },
    async undo(summary, from) {
      setBusy(true);
      const isUndone = await attempt("undo", (onProgress) =>
        summary.undo(onProgress).then(() => true),
      );
      setBusy(false);
      if (!isUndone) return;
      showSnack(t`Undone. The file’s notes were taken out again.`);
      if (useBringIn.getState().step === "added") goTo(from);
    },
  };
}
