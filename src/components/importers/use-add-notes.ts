import { t } from "@lingui/core/macro";
import { type AddedSummary, addNotes } from "@/core/importers/add-notes";
import { attempt } from "@/hooks/attempt";
import { useWaiting } from "@/hooks/use-waiting";
import { showSnack } from "@/lib/snackbar";
import { useNoteStore } from "@/providers/library-provider";
import { goTo, type PreviewStep, previewAgain, useBringIn } from "./bring-in-store";
import { describeAdded, ownTypes } from "./phrases";

interface AddActions {
  busy: boolean;
  add(from: PreviewStep): void;
  undo(summary: AddedSummary, from: PreviewStep): void;
}

export function useAddNotes(): AddActions {
  const store = useNoteStore();
  const [busy, run] = useWaiting();

  async function undo(summary: AddedSummary, from?: PreviewStep): Promise<void> {
    const step = useBringIn.getState();
    const isUndone = await attempt("undo", summary.undo);
    if (isUndone !== undefined) {
      showSnack(
        isUndone
          ? t`Undone. Any notes that you changed meanwhile stay.`
          : t`A sync has passed these notes on, so this can no longer be undone.`,
      );
    }
    if (isUndone && from && useBringIn.getState() === step) await previewAgain(store, from);
  }

  async function add(from: PreviewStep): Promise<void> {
    const options = { ...ownTypes(), addsDeleted: from.addsDeleted };
    const summary = await attempt("bring in notes", (onProgress) =>
      addNotes(store, from.preview, options, onProgress),
    );
    if (!summary) return;
    // The work goes on if the screen is left meanwhile, and by now it may show another file.
    const shown = useBringIn.getState();
    if ("file" in shown && shown.file === from.file) goTo({ step: "added", summary, from });
    else
      showSnack(describeAdded(summary), {
        label: t`Undo`,
        run: () => void undo(summary),
        whenUntrue: summary.whenUntrue,
      });
  }

  return {
    busy,
    add: (from) => run(() => add(from)),
    undo: (summary, from) => run(() => undo(summary, from)),
  };
}
