import { useEffect, useState } from "react";
import { type FeedState, NoteFeed } from "@/core/feed/note-feed";
import type { Filters } from "@/core/query/filters";
import { reportFailedRead } from "@/lib/failures";
import { useNoteStore } from "@/providers/library-provider";
import { useList } from "@/stores/list-store";
import { useSettings } from "@/stores/settings-store";

export function useNoteFeed(filters: Filters): [FeedState | undefined, NoteFeed] {
  const store = useNoteStore();
  const sort = useSettings((settings) => settings.sortOrder);
  const topRequests = useList((list) => list.topRequests);
  const [state, setState] = useState<FeedState>();
  const [feed] = useState(() => new NoteFeed(store, setState, reportFailedRead));

  useEffect(() => store.subscribe(() => feed.request("refresh")), [store, feed]);
  // biome-ignore lint/correctness/useExhaustiveDependencies: each request starts the list again
  useEffect(() => feed.show(filters, sort), [feed, filters, sort, topRequests]);
  return [state, feed];
}
