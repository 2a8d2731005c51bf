import { useEffect, useEffectEvent, useState } from "react";
import { selectNamesOfBook, selectSourcesOfSite } from "@/core/capture/own-names";
import { selectRecentSources, selectUsualType } from "@/core/capture/source-suggestions";
import type { SqlReader } from "@/core/storage/sql";
import { reportFailedRead } from "@/lib/failures";
import { useNoteStore } from "@/providers/library-provider";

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

/** From the last form, so that the next one opens with its chips, also while the library is busy. */
let lastRecent: Suggestions["recent"] = [];

async function selectSuggestions(sql: SqlReader, origin: Origin): Promise<Suggestions> {
  const ofBook = await selectNamesOfBook(sql, origin.book, origin.bookId);
  lastRecent = await selectRecentSources(sql);
  return {
    recent: lastRecent,
    ownNames: [...ofBook, ...(await selectSourcesOfSite(sql, origin.site))],
    usualType: await selectUsualType(sql, [origin.source, ofBook[0] ?? ""].filter(Boolean)),
  };
}

/**
 * All that a form offers from the library. It is read once for each note and origin, and does not
 * follow changes, or each Save would read it again on its way out.
 */
export function useSuggestions(noteId: string, origin: Origin): Suggestions {
  const store = useNoteStore();
  const [shown, setShown] = useState<Suggestions>(() => ({
    recent: lastRecent,
    ownNames: [],
    usualType: null,
  }));
  const show = useEffectEvent((read: Suggestions) => {
    if (JSON.stringify(read) !== JSON.stringify(shown)) setShown(read);
  });
  const { site, book, bookId, source } = origin;
  // biome-ignore lint/correctness/useExhaustiveDependencies: the note before may have added a source
  useEffect(() => {
    let isCurrent = true;
    store
      // One that waited behind long work may have been overtaken by typing.
      .read(async (sql) => isCurrent && selectSuggestions(sql, { site, book, bookId, source }))
      .then((read) => read && isCurrent && show(read), reportFailedRead);
    return () => {
      isCurrent = false;
    };
  }, [store, noteId, site, book, bookId, source]);
  return shown;
}
