import { create } from "zustand";
import { type Filters, NO_FILTERS } from "@/core/query/filters";

interface ListState {
  /** What the list, random review and "Select all" show. `search` is absent while it is closed. */
  filters: Filters;
  /** The notes chosen in multi-select, or null outside it. It lasts through searches and filters. */
  selection: ReadonlySet<string> | null;
  /** A selection begun with Select goes on when its last note is unticked. */
  begunWithSelect: boolean;
  /** How many of the selected notes the filters hide. */
  hiddenSelected: number;
  /** After "Show selected", the notes that were selected then. One that is unticked stays in view. */
  shownSelection?: string[];
  libraryIsEmpty: boolean;
  /** Goes up each time the list should return to its top. */
  topRequests: number;
}

export const useList = create<ListState>(() => ({
  filters: NO_FILTERS,
  selection: null,
  begunWithSelect: false,
  hiddenSelected: 0,
  libraryIsEmpty: false,
  topRequests: 0,
}));

export function useFilters(): Filters {
  return useList((list) => list.filters);
}

/** The search has taken the header's place, so the selection's header stands above its actions. */
export function useIsSelectingInSearch(): boolean {
  return useList(
    ({ selection, shownSelection, filters }) =>
      selection !== null && !shownSelection && filters.search !== undefined,
  );
}

export function currentFilters(): Filters {
  return useList.getState().filters;
}

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

const LABEL_FILTERS = ["typeIds", "sources"] as const;
type LabelFilter = (typeof LABEL_FILTERS)[number];

/** How often the person has changed each of them. */
const choices = { typeIds: 0, sources: 0 };

/** Changes the filters because a label was merged, renamed or has gone, and not by a choice. */
export function moveFilters(filters: Filters): void {
  if (!isSame(filters, currentFilters())) useList.setState({ filters });
}

export function setFilters(filters: Filters): void {
  for (const label of LABEL_FILTERS) {
    if (!isSame(filters[label], currentFilters()[label])) choices[label]++;
  }
  leaveShownSelection();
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

export function toggleFilter(label: LabelFilter, value: string): void {
  const chosen = new Set(currentFilters()[label]);
  if (!chosen.delete(value)) chosen.add(value);
  filterBy({ [label]: [...chosen] });
}

/** "All N matching" shows just those, as any row does, but never undoes boxes just ticked. */
export function filterByMatches(label: LabelFilter, matches: string[], afterBoxes: boolean): void {
  const kept = afterBoxes ? currentFilters()[label] : [];
  filterBy({ [label]: [...new Set([...kept, ...matches])] });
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

/** Tells one selection from the next, for work that ends late. */
let selectionsEnded = 0;

export function endSelection(): void {
  selectionsEnded++;
  useList.setState({
    selection: null,
    begunWithSelect: false,
    hiddenSelected: 0,
    shownSelection: undefined,
  });
}

export function toggleSelected(id: string): void {
  const { selection, begunWithSelect } = useList.getState();
  const ids = new Set(selection);
  if (!ids.delete(id)) ids.add(id);
  if (ids.size > 0 || begunWithSelect) useList.setState({ selection: ids });
  else endSelection();
}

/** Adds notes to the selection once they have been read, unless it has been ended by then. */
export async function addToSelection(reading: Promise<string[]>): Promise<void> {
  const ended = selectionsEnded;
  const ids = await reading;
  const { selection } = useList.getState();
  if (selection && ended === selectionsEnded) {
    useList.setState({ selection: new Set([...selection, ...ids]) });
  }
}

/** Takes deleted notes out of the selection, which ends with the last of them. */
export function unselect(gone: string[]): void {
  if (gone.length === 0) return;
  const ids = new Set(useList.getState().selection);
  if (gone.filter((id) => ids.delete(id)).length === 0) return;
  if (ids.size > 0) useList.setState({ selection: ids });
  else endSelection();
}

export function showSelection(): void {
  useList.setState(({ selection }) => ({ shownSelection: [...(selection ?? [])] }));
}

export function leaveShownSelection(): void {
  useList.setState({ shownSelection: undefined });
}
