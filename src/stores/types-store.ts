import { create } from "zustand";
import { type TypeResolver, typeResolver } from "@/core/labels/repair";
import type { NoteType } from "@/core/library/records";

interface TypesState {
  /** The live types, the one with the most notes first. */
  types: NoteType[];
  stored: NoteType[];
  resolve: TypeResolver;
}

export const useTypes = create<TypesState>(() => ({ types: [], stored: [], resolve: () => null }));

/** `stored` is in the order made, with the tombstones, which say where a merged type went. */
export function setTypes(stored: NoteType[], notesPerType: Map<string, number>): void {
  const notesOf = ({ id }: NoteType): number => notesPerType.get(id) ?? 0;
  const types = stored.filter((type) => !type.deleted).sort((a, b) => notesOf(b) - notesOf(a));
  const before = useTypes.getState();
  // Most changes to notes leave the order as it is, and then nothing is drawn again.
  if (stored === before.stored && types.every((type, index) => type === before.types[index]))
    return;
  useTypes.setState({ stored, types, resolve: typeResolver(stored) });
}

/** The live type that an id stands for. */
export function useType(typeId: string | null): NoteType | undefined {
  return useTypes(({ types, resolve }) => {
    const id = resolve(typeId);
    return types.find((type) => type.id === id);
  });
}
