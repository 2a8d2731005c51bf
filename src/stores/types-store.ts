import { create } from "zustand";
import { type TypeResolver, typeResolver } from "@/core/labels/repair";
import type { NoteType } from "@/core/library/records";

interface TypesState {
  /** The live types, in the order they were made. */
  types: NoteType[];
  resolve: TypeResolver;
}

export const useTypes = create<TypesState>(() => ({ types: [], resolve: () => null }));

/** `stored` holds the tombstones too, which say where a merged type went. */
export function setTypes(stored: NoteType[]): void {
  useTypes.setState({
    types: stored.filter((type) => !type.deleted),
    resolve: typeResolver(stored),
  });
}

/** The live type that an id stands for. */
export function useType(typeId: string | null): NoteType | undefined {
  return useTypes(({ types, resolve }) => {
    const id = resolve(typeId);
    return types.find((type) => type.id === id);
  });
}
