import { plural, t } from "@lingui/core/macro";
import { deleteForever, restoreNotes } from "@/core/notes/note-commands";
import { attempt } from "@/hooks/attempt";
import { showSnack } from "@/lib/snackbar";
import { useNoteStore } from "@/providers/library-provider";
import { ask } from "@/stores/question-store";

interface TrashActions {
  restore(ids: string[]): Promise<void>;
  erase(ids: string[]): Promise<void>;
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
      const count = await attempt("restore notes", () => restoreNotes(store, ids));
      if (count) showSnack(restoredMessage(count));
    },
    async erase(ids) {
      if (await confirmErase(ids.length))
        await attempt("erase notes", () => deleteForever(store, ids));
    },
  };
}
