import { plural, t } from "@lingui/core/macro";
import type { Label } from "@/core/library/note-parts";
import { deleteNotes, relabelNotes } from "@/core/notes/note-commands";
import { RETENTION_DAYS } from "@/core/notes/trash";
import { changedCount } from "@/lib/phrases";
import { useNoteStore } from "@/providers/library-provider";
import { ask } from "@/stores/question-store";
import { attempt, offerUndo } from "./attempt";

/** Each gives whether it was done. */
interface NoteActions {
  remove(ids: string[]): Promise<boolean>;
  relabel(ids: string[], label: Label): Promise<boolean>;
}

function confirmDelete(count: number): Promise<boolean> {
  const days = RETENTION_DAYS;
  return ask({
    title: plural(count, { one: "Delete this note?", other: "Delete # notes?" }),
    detail: t`Deleted notes can be restored from Settings for ${days} days.`,
    action: t`Delete`,
    destructive: true,
  });
}

function deletedMessage(count: number): string {
  return plural(count, { one: "Note deleted", other: "# notes deleted" });
}

export function useNoteActions(): NoteActions {
  const store = useNoteStore();
  return {
    async remove(ids) {
      if (!(await confirmDelete(ids.length))) return false;
      const done = await attempt("delete notes", (onProgress) =>
        deleteNotes(store, ids, onProgress),
      );
      if (done) offerUndo(deletedMessage(done.count), done.undo);
      return done !== undefined;
    },
    async relabel(ids, label) {
      const done = await attempt("relabel notes", (onProgress) =>
        relabelNotes(store, ids, label, onProgress),
      );
      if (done) offerUndo(changedCount(done.count), done.undo);
      return done !== undefined;
    },
  };
}
