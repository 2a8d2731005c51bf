import type { Note } from "../library/records";
import { fold, holdsAll, searchTerms } from "../text/fold";

/** Stands for "No type" among a filter's type ids, and in the database. */
export const NO_TYPE = "none";

export type SortOrder = "asc" | "desc";

export interface Filters {
  /** A note passes with any one of these; empty means every type. */
  typeIds: string[];
  /** Null means every source, and "" means "No source". */
  source: string | null;
  /** Every word of it must occur in the body. */
  search?: string;
}

export const NO_FILTERS: Filters = { typeIds: [], source: null };

export function isFiltering({ typeIds, source, search = "" }: Filters): boolean {
  return typeIds.length > 0 || source !== null || searchTerms(search).length > 0;
}

export function passes(note: Note, { typeIds, source, search = "" }: Filters): boolean {
  return (
    (typeIds.length === 0 || typeIds.includes(note.typeId ?? NO_TYPE)) &&
    (source === null || source === note.source) &&
    holdsAll(fold(note.body), searchTerms(search))
  );
}
