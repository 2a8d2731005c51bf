import { selectNamesOfBook } from "@/core/capture/book-names";
import { selectSourcesOfSite } from "@/core/capture/site-sources";
import { selectRecentSources, selectUsualType } from "@/core/capture/source-suggestions";
import type { SqlReader } from "@/core/storage/sql";
import { useRefreshedQuery } from "./use-live-query";

/** Where a form's text came from. `book`, `bookId` and `source` are "" unless it was shared. */
export interface Origin {
  site: string | null;
  book: string;
  bookId: string;
  source: string;
}

interface Suggestions {
  recent: Awaited<ReturnType<typeof selectRecentSources>>;
  /** What the person called the book or the site before. */
  ownNames: string[];
  usualType: string | null;
}

const NONE: Suggestions = { recent: [], ownNames: [], usualType: null };

async function selectSuggestions(sql: SqlReader, origin: Origin): Promise<Suggestions> {
  const ofBook = await selectNamesOfBook(sql, origin.book, origin.bookId);
  return {
    recent: await selectRecentSources(sql),
    ownNames: [...ofBook, ...(await selectSourcesOfSite(sql, origin.site))],
    usualType: await selectUsualType(sql, [origin.source, ofBook[0] ?? ""].filter(Boolean)),
  };
}

/** All that a form offers from the library, in one read. The chips stay while it is read again. */
export function useSuggestions(origin: Origin): Suggestions {
  return useRefreshedQuery((sql) => selectSuggestions(sql, origin), origin) ?? NONE;
}
