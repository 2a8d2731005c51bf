import { plural, t } from "@lingui/core/macro";
import { moveSource, type Source } from "@/core/labels/sources";
import { deleteType, mergeType } from "@/core/labels/type-commands";
import type { OnProgress } from "@/core/library/progress";
import type { NoteType } from "@/core/library/records";
import type { Undoable } from "@/core/library/undo";
import type { NoteStore } from "@/core/note-store";
import { attempt, offerUndo } from "@/hooks/attempt";
import { ask, type Question } from "@/stores/question-store";

/** Gives whether the change was confirmed and made. */
async function confirmThen(
  question: Question,
  change: (onProgress: OnProgress) => Promise<Undoable>,
  doneMessage: string,
): Promise<boolean> {
  const done = (await ask(question)) && (await attempt("change a label", change));
  if (done) offerUndo(doneMessage, done.undo);
  return Boolean(done);
}

function mergeQuestion(from: string, into: string, notes: number): Question {
  return {
    title: t`Merge “${from}” into “${into}”?`,
    detail: plural(notes, { one: "# note will move.", other: "# notes will move." }),
    action: t`Merge`,
  };
}

export function confirmTypeMerge(
  store: NoteStore,
  type: NoteType,
  into: NoteType,
  notes: number,
): Promise<boolean> {
  return confirmThen(
    mergeQuestion(type.name, into.name, notes),
    (onProgress) => mergeType(store, type.id, into.id, onProgress),
    t`Types merged`,
  );
}

export function confirmTypeDelete(
  store: NoteStore,
  { id, name }: NoteType,
  notes: number,
): Promise<boolean> {
  const question = {
    title: t`Delete the type “${name}”?`,
    detail: plural(notes, {
      one: "# note will be kept, with no type.",
      other: "# notes will be kept, with no type.",
    }),
    action: t`Delete`,
    destructive: true,
  };
  return confirmThen(question, (onProgress) => deleteType(store, id, onProgress), t`Type deleted`);
}

export function confirmSourceMerge(
  store: NoteStore,
  source: Source,
  into: string,
): Promise<boolean> {
  return confirmThen(
    mergeQuestion(source.name, into, source.notes),
    (onProgress) => moveSource(store, source.name, into, onProgress),
    t`Sources merged`,
  );
}

export function confirmSourceRename(
  store: NoteStore,
  { name, notes }: Source,
  newName: string,
): Promise<boolean> {
  const question = {
    title: t`Rename “${name}” to “${newName}”?`,
    detail: plural(notes, { one: "# note will change.", other: "# notes will change." }),
    action: t`Rename`,
  };
  return confirmThen(
    question,
    (onProgress) => moveSource(store, name, newName, onProgress),
    t`Source renamed`,
  );
}

export function confirmSourceRemoval(store: NoteStore, { name, notes }: Source): Promise<boolean> {
  const question = {
    title: t`Remove the source “${name}”?`,
    detail: plural(notes, {
      one: "# note will be kept, with no source.",
      other: "# notes will be kept, with no source.",
    }),
    action: t`Remove`,
    destructive: true,
  };
  return confirmThen(
    question,
    (onProgress) => moveSource(store, name, "", onProgress),
    t`Source removed`,
  );
}
