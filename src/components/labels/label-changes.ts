import { plural, t } from "@lingui/core/macro";
import type { ManagedLabel } from "@/core/labels/managed-labels";
import { moveSource } from "@/core/labels/sources";
import { deleteType, mergeType, type TypeStyle } from "@/core/labels/type-commands";
import type { Library } from "@/core/library/library";
import type { OnProgress } from "@/core/library/progress";
import type { Undoable } from "@/core/library/undo";
import type { Question } from "@/stores/question-store";
import { shortSource } from "@/stores/source-names-store";

/** A change to some labels: what to ask first, the command, and what to say afterwards. */
export interface LabelChange {
  question: Question;
  run(store: Library, onProgress: OnProgress): Promise<Undoable>;
  done: string;
}

/** How many of several labels a question names. */
const NAMED = 3;

const idsOf = (labels: ManagedLabel[]): string[] => labels.map(({ id }) => id);
const typeNames = (types: ManagedLabel[]): string[] => types.map(({ name }) => name);
const sourceNames = (sources: ManagedLabel[]): string[] =>
  sources.map(({ name }) => shortSource(name));

/** Several labels are listed, since a search may hide some of them. One is named in the title. */
function listOf(names: string[]): string[] {
  if (names.length === 1) return [];
  const rest = names.length - NAMED;
  const more = plural(rest, { one: "and # more", other: "and # more" });
  const lines = names.map((name) => `• ${name}`);
  return [...(rest > 1 ? [...lines.slice(0, NAMED), more] : lines), ""];
}

function detailFor(
  labels: ManagedLabel[],
  names: string[],
  effect: (notes: number) => string,
): string {
  const deleted = labels.reduce((sum, label) => sum + label.deletedNotes, 0);
  const lines = [
    ...listOf(names),
    effect(labels.reduce((sum, label) => sum + label.notes, deleted)),
  ];
  if (deleted > 0) {
    lines.push(
      plural(deleted, {
        one: "That includes # in Recently deleted.",
        other: "That includes # in Recently deleted.",
      }),
    );
  }
  return lines.join("\n");
}

function mergeQuestion(
  labels: ManagedLabel[],
  names: string[],
  into: string,
  titleForMany: string,
): Question {
  const [from = ""] = names;
  return {
    title: names.length === 1 ? t`Merge “${from}” into “${into}”?` : titleForMany,
    detail: detailFor(labels, names, (notes) =>
      plural(notes, { one: "# note will move.", other: "# notes will move." }),
    ),
    action: t`Merge`,
  };
}

/** `target` is a type that exists, perhaps one of `chosen`, or one to make. */
export function typeMerge(chosen: ManagedLabel[], target: ManagedLabel | TypeStyle): LabelChange {
  const into = target.name;
  const types = chosen.filter(({ name }) => name !== into);
  const count = types.length;
  return {
    question: mergeQuestion(types, typeNames(types), into, t`Merge ${count} types into “${into}”?`),
    run: (store, onProgress) =>
      mergeType(store, idsOf(types), "id" in target ? target.id : target, onProgress),
    done: t`Types merged`,
  };
}

export function typeDeletion(types: ManagedLabel[]): LabelChange {
  const [name = ""] = typeNames(types);
  const count = types.length;
  return {
    question: {
      title: count === 1 ? t`Delete the type “${name}”?` : t`Delete ${count} types?`,
      detail: detailFor(types, typeNames(types), (notes) =>
        plural(notes, {
          one: "# note will be kept, with no type.",
          other: "# notes will be kept, with no type.",
        }),
      ),
      action: t`Delete`,
      destructive: true,
    },
    run: (store, onProgress) => deleteType(store, idsOf(types), onProgress),
    done: plural(count, { one: "Type deleted", other: "# types deleted" }),
  };
}

export function sourceMerge(chosen: ManagedLabel[], target: string): LabelChange {
  const into = shortSource(target);
  const sources = chosen.filter(({ name }) => name !== target);
  const count = sources.length;
  return {
    question: mergeQuestion(
      sources,
      sourceNames(sources),
      into,
      t`Merge ${count} sources into “${into}”?`,
    ),
    run: (store, onProgress) => moveSource(store, idsOf(sources), target, onProgress),
    done: t`Sources merged`,
  };
}

/** The question has both names whole, since they may differ only in their subtitles. */
export function sourceRename(source: ManagedLabel, newName: string): LabelChange {
  const { name } = source;
  return {
    question: {
      title: t`Rename “${name}” to “${newName}”?`,
      detail: detailFor([source], [name], (notes) =>
        plural(notes, { one: "# note will change.", other: "# notes will change." }),
      ),
      action: t`Rename`,
    },
    run: (store, onProgress) => moveSource(store, name, newName, onProgress),
    done: t`Source renamed`,
  };
}

export function sourceRemoval(sources: ManagedLabel[]): LabelChange {
  const [name = ""] = sourceNames(sources);
  const count = sources.length;
  return {
    question: {
      title: count === 1 ? t`Remove the source “${name}”?` : t`Remove ${count} sources?`,
      detail: detailFor(sources, sourceNames(sources), (notes) =>
        plural(notes, {
          one: "# note will be kept, with no source.",
          other: "# notes will be kept, with no source.",
        }),
      ),
      action: t`Remove`,
      destructive: true,
    },
    run: (store, onProgress) => moveSource(store, idsOf(sources), "", onProgress),
    done: plural(count, { one: "Source removed", other: "# sources removed" }),
  };
}
