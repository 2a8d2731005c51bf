import { useEffect, useEffectEvent, useRef, useState } from "react";
import { countRescuedTexts } from "@/core/library/erase";
import { type Following, followLibrary } from "@/core/library/follow";
import { type DeletedPages, readDeletedPages } from "@/core/notes/deleted-pages";
import { reportFailedRead } from "@/lib/failures";
import { useNoteStore } from "@/providers/library-provider";
import { useLiveQuery } from "./use-live-query";

/** The pages of Recently deleted that have been read, and the way to add the next. */
export function useDeletedPages(
  search: string,
  wantsRescued: boolean,
): [DeletedPages | undefined, () => void] {
  const store = useNoteStore();
  const [pages, setPages] = useState<DeletedPages>();
  const latest = useRef<DeletedPages>(undefined);
  const wantsMore = useRef(false);
  const following = useRef<Following>(null);
  const load = useEffectEvent(async (changed: boolean) => {
    const more = wantsMore.current;
    wantsMore.current = false;
    latest.current = await readDeletedPages(store, latest.current, {
      search,
      wantsRescued,
      changed,
      more,
    });
    setPages(latest.current);
  });

  // biome-ignore lint/correctness/useExhaustiveDependencies: another filter gives other pages
  useEffect(() => following.current?.refresh(), [search, wantsRescued]);
  useEffect(() => {
    following.current = followLibrary(store, (changes) =>
      load(changes.length > 0).catch(reportFailedRead),
    );
    return following.current.stop;
  }, [store]);

  function showMore(): void {
    wantsMore.current = true;
    following.current?.refresh();
  }
  return [pages, showMore];
}

export function useRescuedTextCount(): number {
  return useLiveQuery(countRescuedTexts) ?? 0;
}
