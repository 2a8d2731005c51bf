import { create } from "zustand";

/** The notes chosen in multi-select, or null outside it. */
export const useSelection = create<{ ids: ReadonlySet<string> | null }>(() => ({ ids: null }));

export function select(ids: Iterable<string>): void {
  useSelection.setState({ ids: new Set(ids) });
}

export function toggleSelected(id: string): void {
  const ids = new Set(useSelection.getState().ids);
  if (!ids.delete(id)) ids.add(id);
  useSelection.setState({ ids: ids.size > 0 ? ids : null });
}

export function endSelection(): void {
  useSelection.setState({ ids: null });
}
