import { plural, t } from "@lingui/core/macro";
import { deleteForever, restoreNotes } from "@/core/notes/note-commands";
import { attempt, offerUndo } from "@/hooks/attempt";
import { useNoteStore } from "@/providers/library-provider";
import { ask } from "@/stores/question-store";

interface TrashActions {
  restore(ids: string[]): Promise<void>;
  /** Gives whether it was done. */
  erase(ids: string[]): Promise<boolean>;
}

function confirmErase(count: number): Promise<boolean> {
  return ask({
    title: plural(count, { one: "Delete this note forever?", other: "Delete # notes forever?" }),
    detail: t`The text is erased from this device. This cannot be undone.`,
    action: t`Delete forever`,
    destructive: true,
  });
}

function restoredMessage(count: number): string {
  return plural(count, { one: "Note restored", other: "# notes restored" });
}

export function useTrashActions(): TrashActions {
  const store = useNoteStore();
  return {
    async restore(ids) {
      const done = await attempt("restore notes", (onProgress) =>
        restoreNotes(store, ids, onProgress),
      );
      if (done?.count) offerUndo(restoredMessage(done.count), done.undo);
    },
    async erase(ids) {
      if (!(await confirmErase(ids.length))) return false;
      const done = await attempt("erase notes", (onProgress) =>
        deleteForever(store, ids, onProgress).then(() => true),
      );
      return done !== undefined;
    },
  };
}
