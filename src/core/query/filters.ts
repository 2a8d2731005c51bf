import { searchTerms } from "../text/fold";

export type SortOrder = "asc" | "desc";

/** What the list is narrowed to. `rule.ts` says which notes pass. */
export interface Filters {
  /** A note passes with any one of these; empty means every type. */
  typeIds: string[];
  /** The same for sources, where "" stands for "No source". */
  sources: string[];
  /** Every word or quoted phrase of it must occur in the body. */
  search?: string;
  /** A word may be in the source instead. That also holds when no note's body has the words. */
  searchSources?: boolean;
}

export const NO_FILTERS: Filters = { typeIds: [], sources: [] };

export function isSearching({ search = "" }: Filters): boolean {
  return searchTerms(search).length > 0;
}

export function isFiltering(filters: Filters): boolean {
  return filters.typeIds.length > 0 || filters.sources.length > 0 || isSearching(filters);
}
