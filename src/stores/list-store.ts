import { create } from "zustand";
import { type Filters, NO_FILTERS } from "@/core/query/filters";

interface ListState {
  /** What the list, random review and "Select all" show. `search` is absent while it is closed. */
  filters: Filters;
  /** The notes chosen in multi-select, or null outside it. */
  selection: ReadonlySet<string> | null;
  /** A selection begun with Select goes on when its last note is unticked. */
  begunWithSelect: boolean;
  /** Goes up each time the list should return to its top. */
  topRequests: number;
}

export const useList = create<ListState>(() => ({
  filters: NO_FILTERS,
  selection: null,
  begunWithSelect: false,
  topRequests: 0,
}));

export function useFilters(): Filters {
  return useList((list) => list.filters);
}

export function currentFilters(): Filters {
  return useList.getState().filters;
}

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

const LABEL_FILTERS = ["typeIds", "sources"] as const;

/** How often the person has changed each of them. */
const choices = { typeIds: 0, sources: 0 };

/** Changes the filters because a label was merged, renamed or has gone, and not by a choice. */
export function moveFilters(filters: Filters): void {
  if (!isSame(filters, currentFilters())) useList.setState({ filters, selection: null });
}

export function setFilters(filters: Filters): void {
  for (const label of LABEL_FILTERS) {
    if (!isSame(filters[label], currentFilters()[label])) choices[label]++;
  }
  moveFilters(filters);
}

/**
 * Call this before a command. It gives the function that brings the types and sources in the filter
 * back after that command's Undo. What the person has chosen in between stays.
 */
export function rememberFilters(): () => void {
  const [before, choicesBefore] = [currentFilters(), { ...choices }];
  return () => {
    const filters = { ...currentFilters() };
    for (const label of LABEL_FILTERS) {
      if (choices[label] === choicesBefore[label]) filters[label] = before[label];
    }
    moveFilters(filters);
  };
}

export function filterBy(changes: Partial<Filters>): void {
  setFilters({ ...currentFilters(), ...changes });
}

/** Undefined closes the search. "Search sources too" lasts until the field is emptied. */
export function searchFor(search: string | undefined): void {
  filterBy(search ? { search } : { search, searchSources: undefined });
}

export function toggleTypeFilter(typeId: string): void {
  const typeIds = new Set(currentFilters().typeIds);
  if (!typeIds.delete(typeId)) typeIds.add(typeId);
  filterBy({ typeIds: [...typeIds] });
}

export function clearFilters(): void {
  setFilters(NO_FILTERS);
}

export function requestListTop(): void {
  useList.setState(({ topRequests }) => ({ topRequests: topRequests + 1 }));
}

export function startSelection(): void {
  useList.setState({ selection: new Set(), begunWithSelect: true });
}

export function select(ids: Iterable<string>): void {
  useList.setState({ selection: new Set(ids) });
}

export function toggleSelected(id: string): void {
  useList.setState((list) => {
    const begunWithSelect = list.selection !== null && list.begunWithSelect;
    const ids = new Set(list.selection);
    if (!ids.delete(id)) ids.add(id);
    return { selection: ids.size > 0 || begunWithSelect ? ids : null, begunWithSelect };
  });
}

export function endSelection(): void {
  useList.setState({ selection: null });
}
