import { i18n } from "@lingui/core";
import { useEffect, useRef, useState } from "react";
import { orderSources } from "@/core/labels/source-order";
import { type Following, followLibrary } from "@/core/library/follow";
import type { Filters } from "@/core/query/filters";
import { Book, type BookStart } from "@/core/reading/book";
import { reportFailedRead } from "@/lib/failures";
import { useNoteStore } from "@/providers/library-provider";

/** How many notes are read for the first screen, and each time the reader nears their end. */
const [FIRST_NOTES, MORE_NOTES] = [30, 150];

interface OpenBook {
  /** Undefined until the first read ends, and null if that failed. */
  start: BookStart | null | undefined;
  readOn(): void;
  allIds(): Promise<string[]>;
}

/** By name, with "No source" last. */
function inReadingOrder(sources: string[]): string[] {
  const named = sources.map((name) => ({ name, notes: Number(name !== "") }));
  return orderSources(named, "name", i18n.locale).map(({ name }) => name);
}

/** As much of the book of `filters` as the reader has reached. It follows changes to the library. */
export function useBook(filters: Filters): OpenBook {
  const store = useNoteStore();
  const [book] = useState(
    () => new Book(store, { ...filters, sources: inReadingOrder(filters.sources) }),
  );
  const [start, setStart] = useState<BookStart | null>();
  const wanted = useRef(FIRST_NOTES);
  const following = useRef<Following>(null);

  useEffect(() => {
    following.current = followLibrary(store, (changes) => {
      if (changes.length > 0) book.forget();
      return book.readUpTo(wanted.current).then(setStart, (error) => {
        reportFailedRead(error);
        setStart((shown) => shown ?? null);
      });
    });
    return following.current.stop;
  }, [store, book]);

  function readOn(): void {
    if (start?.isWhole) return;
    wanted.current = (start?.notes.length ?? 0) + MORE_NOTES;
    following.current?.refresh();
  }

  return { start, readOn, allIds: () => book.ids() };
}
