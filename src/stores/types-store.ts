import { create } from "zustand";
import { shallow } from "zustand/shallow";
import { liveChoices, type RecentType, withChoice } from "@/core/labels/recent-types";
import { type TypeResolver, typeResolver } from "@/core/labels/repair";
import type { NoteType } from "@/core/library/records";
import { updateSettings, useSettings } from "./settings-store";

interface TypesState {
  /** The live types in the order of every row and list: `recent`, then those with the most notes. */
  types: NoteType[];
  /** Up to three that the person last chose by hand, each in its place. */
  recent: NoteType[];
  /** In the order made, with the tombstones, which say where a merged type went. */
  stored: NoteType[];
  liveById: Map<string, NoteType>;
  resolve: TypeResolver;
}

export const useTypes = create<TypesState>(() => ({
  types: [],
  recent: [],
  stored: [],
  liveById: new Map(),
  resolve: () => null,
}));

/** Outside the state, since it changes with every Save and the order seldom does. */
let notesPerType = new Map<string, number>();

/** Settings from before 0.3.0 have only the type of the last note. */
function storedChoices(): RecentType[] {
  const { recentTypes, lastTypeId } = useSettings.getState();
  return recentTypes.length === 0 && lastTypeId ? [{ id: lastTypeId, turn: 0 }] : recentTypes;
}

function arrange(next: TypesState): void {
  const choices = liveChoices(storedChoices(), next.resolve);
  const recent = choices.flatMap(({ id }) => next.liveById.get(id) ?? []);
  const others = [...next.liveById.values()]
    .filter((type) => !recent.includes(type))
    .map((type) => ({ type, notes: notesPerType.get(type.id) ?? 0 }))
    .sort((a, b) => b.notes - a.notes);
  const types = [...recent, ...others.map(({ type }) => type)];
  // A list that is as it was stays the same object, so that nothing is drawn again.
  const state = {
    ...next,
    types: shallow(types, next.types) ? next.types : types,
    recent: shallow(recent, next.recent) ? next.recent : recent,
  };
  if (!shallow(state, useTypes.getState())) useTypes.setState(state);
}

useSettings.subscribe(({ recentTypes }, before) => {
  if (recentTypes !== before.recentTypes) arrange(useTypes.getState());
});

export function setTypes(stored: NoteType[], counts: Map<string, number>): void {
  notesPerType = counts;
  const next = { ...useTypes.getState() };
  if (stored !== next.stored) {
    next.stored = stored;
    next.liveById = new Map(stored.filter((type) => !type.deleted).map((type) => [type.id, type]));
    next.resolve = typeResolver(stored);
  }
  arrange(next);
}

/** Like `resolve`, but keeps an unknown id: a type that a Save has just made may not be loaded yet. */
export const followChoice: TypeResolver = (id) => {
  const { resolve, stored } = useTypes.getState();
  return resolve(id) ?? (stored.some((type) => type.id === id) ? null : id);
};

/** Call when the person has given a note this type by hand. "No type" takes no place. */
export function rememberTypeChoice(typeId: string | null): void {
  if (typeId === null) return;
  const recent = liveChoices(storedChoices(), followChoice);
  updateSettings({ recentTypes: withChoice(recent, typeId) });
}

/** The live type that an id stands for. */
export function useType(typeId: string | null): NoteType | undefined {
  return useTypes(({ liveById, resolve }) => liveById.get(resolve(typeId) ?? ""));
}
