import { plural, t } from "@lingui/core/macro";
import { create } from "zustand";
import { createType, type TypeStyle } from "@/core/labels/type-commands";
import type { Label } from "@/core/library/note-parts";
import { deleteNotes, relabelNotes } from "@/core/notes/note-commands";
import { RETENTION_DAYS } from "@/core/notes/trash";
import { changedCount } from "@/lib/phrases";
import { useNoteStore } from "@/providers/library-provider";
import type { Question } from "@/stores/question-store";
import { rememberTypeChoice } from "@/stores/types-store";
import { attemptWithUndo } from "./attempt";
import { useOwnScreen } from "./use-own-screen";

/** Each gives whether it was done. `hidden` is how many of the notes are out of view. */
interface NoteActions {
  remove(ids: readonly string[], hidden?: number): Promise<boolean>;
  /** A name and a colour stand for a type that is made first. */
  relabel(ids: readonly string[], label: Label | TypeStyle, hidden?: number): Promise<boolean>;
}

interface WaitingChange {
  kind: "delete" | "restore" | "erase" | "type" | "source";
  ids: ReadonlySet<string>;
}

const useWaitingChanges = create<{ changes: WaitingChange[] }>(() => ({ changes: [] }));

/** The change to a note that was asked for, on any screen, and that the library has not made yet. */
export function useWaitingChange(id: string): WaitingChange["kind"] | undefined {
  return useWaitingChanges(({ changes }) => changes.find(({ ids }) => ids.has(id))?.kind);
}

/** Shows `change` on its notes until `command`, which must not reject, has ended. */
export async function waitFor(change: WaitingChange, command: Promise<boolean>): Promise<boolean> {
  useWaitingChanges.setState(({ changes }) => ({ changes: [change, ...changes] }));
  const isDone = await command;
  useWaitingChanges.setState(({ changes }) => ({
    changes: changes.filter((other) => other !== change),
  }));
  return isDone;
}

function hiddenWarning(hidden: number): string {
  return plural(hidden, {
    one: "# selected note is out of view.",
    other: "# selected notes are out of view.",
  });
}

function deleteQuestion(count: number, hidden: number): Question {
  const days = RETENTION_DAYS;
  const restorable = t`Deleted notes can be restored from Settings for ${days} days.`;
  return {
    title: plural(count, { one: "Delete this note?", other: "Delete # notes?" }),
    detail: hidden > 0 ? `${hiddenWarning(hidden)}\n${restorable}` : restorable,
    action: t`Delete`,
    destructive: true,
  };
}

function relabelQuestion(count: number, hidden: number): Question {
  return {
    title: plural(count, { one: "Change this note?", other: "Change # notes?" }),
    detail: hiddenWarning(hidden),
    action: t`Change`,
  };
}

function deletedMessage(count: number): string {
  return plural(count, { one: "Note deleted", other: "# notes deleted" });
}

export function useNoteActions(): NoteActions {
  const store = useNoteStore();
  const { ask } = useOwnScreen();
  return {
    async remove(ids, hidden = 0) {
      if (!(await ask(deleteQuestion(ids.length, hidden)))) return false;
      const deleting = attemptWithUndo(
        "delete notes",
        (onProgress) => deleteNotes(store, ids, onProgress),
        deletedMessage,
      );
      return waitFor({ kind: "delete", ids: new Set(ids) }, deleting);
    },
    async relabel(ids, label, hidden = 0) {
      if (hidden > 0 && !(await ask(relabelQuestion(ids.length, hidden)))) return false;
      const changing = attemptWithUndo(
        "relabel notes",
        async (onProgress) => {
          const to = "name" in label ? { typeId: (await createType(store, label)).id } : label;
          if ("typeId" in to) rememberTypeChoice(to.typeId);
          return relabelNotes(store, ids, to, onProgress);
        },
        changedCount,
      );
      return waitFor({ kind: "source" in label ? "source" : "type", ids: new Set(ids) }, changing);
    },
  };
}
