import { plural, t } from "@lingui/core/macro";
import type { OnProgress } from "@/core/library/progress";
import type { Undoable } from "@/core/library/undo";
import { deleteForever, restoreNotes } from "@/core/notes/note-commands";
import { attempt, attemptWithUndo } from "@/hooks/attempt";
import { waitFor } from "@/hooks/use-note-actions";
import { useOwnScreen } from "@/hooks/use-own-screen";
import { showSnack } from "@/lib/snackbar";
import { useNoteStore } from "@/providers/library-provider";
import type { Question } from "@/stores/question-store";

/** Each gives whether it was done. */
interface TrashActions {
  restore(ids: string[]): Promise<boolean>;
  erase(ids: string[]): Promise<boolean>;
}

function eraseQuestion(count: number): Question {
  return {
    title: plural(count, { one: "Delete this note forever?", other: "Delete # notes forever?" }),
    detail: t`The text is erased from this device. This cannot be undone.`,
    action: t`Delete forever`,
    destructive: true,
  };
}

function keepQuestion(count: number): Question {
  return {
    title: plural(count, { one: "Keep # text as a note?", other: "Keep # texts as notes?" }),
    detail: t`If an export or another device has the same notes, you will then have them twice.`,
    action: t`Keep`,
  };
}

function restoredMessage(count: number): string {
  return plural(count, { one: "Note restored", other: "# notes restored" });
}

/** Restoring a `rescued` text keeps it. That has no Undo, which would make it a deleted note. */
export function useTrashActions(rescued: boolean): TrashActions {
  const store = useNoteStore();
  const { ask } = useOwnScreen();

  async function bringBack(ids: string[]): Promise<boolean> {
    const command = (onProgress: OnProgress): Promise<Undoable> =>
      restoreNotes(store, ids, onProgress);
    if (!rescued) return attemptWithUndo("restore notes", command, restoredMessage);
    const count = (await attempt("restore notes", command))?.count;
    if (count) showSnack(plural(count, { one: "Kept as a note", other: "Kept as # notes" }));
    return count !== undefined;
  }

  return {
    async restore(ids) {
      if (rescued && ids.length > 1 && !(await ask(keepQuestion(ids.length)))) return false;
      return waitFor({ kind: "restore", ids: new Set(ids) }, bringBack(ids));
    },
    async erase(ids) {
      if (!(await ask(eraseQuestion(ids.length)))) return false;
      const erasing = attempt("erase notes", (onProgress) =>
        deleteForever(store, ids, onProgress).then(() => true),
      );
      return waitFor({ kind: "erase", ids: new Set(ids) }, erasing.then(Boolean));
    },
  };
}
