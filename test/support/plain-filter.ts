import type { Note } from "@/core/library/records";
import { NO_TYPE } from "@/core/library/records";
import { type Filters, NO_FILTERS } from "@/core/query/filters";
import { fold, holdsAll, searchTerms } from "@/core/text/fold";

const holds = (text: string, term: string): boolean => holdsAll(fold(text), [term]);

/** The filter's rule in its slow, obvious form, with sources searched or not. */
export function plainFilter(notes: Note[], filters: Filters, inSources = false): Note[] {
  const { typeIds, sources, search = "" } = filters;
  const terms = searchTerms(search);
  return notes
    .filter((note) => !note.deleted)
    .filter((note) => typeIds.length === 0 || typeIds.includes(note.typeId ?? NO_TYPE))
    .filter((note) => sources.length === 0 || sources.includes(note.source))
    .filter((note) =>
      terms.every((term) => holds(note.body, term) || (inSources && holds(note.source, term))),
    );
}

export function searchesSources(notes: Note[], filters: Filters): boolean {
  const { search, searchSources = false } = filters;
  return searchSources || plainFilter(notes, { ...NO_FILTERS, search }).length === 0;
}

/** The notes that the list shows. */
export function plainlyShown(notes: Note[], filters: Filters): Note[] {
  return plainFilter(notes, filters, searchesSources(notes, filters));
}
