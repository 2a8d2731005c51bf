import { useEffect, useRef, useState } from "react";
import { type FeedState, NoteFeed } from "@/core/feed/note-feed";
import { reportFailedRead } from "@/lib/failures";
import { noteCount } from "@/lib/phrases";
import { announce } from "@/platform/announce";
import { useNoteStore } from "@/providers/library-provider";
import { useList } from "@/stores/list-store";
import { useSettings } from "@/stores/settings-store";

/** Tells a screen reader how many notes each new filter or search has found. */
function useSpokenCount(state: FeedState | undefined): void {
  const counted = useRef(state?.window.filters);
  useEffect(() => {
    if (!state || state.counting || state.failed) return;
    const { filters } = state.window;
    if (counted.current && counted.current !== filters) announce(noteCount(state.counts.total));
    counted.current = filters;
  }, [state]);
}

/** The feed listens to the stores itself, so that a tap's read starts before anything is drawn. */
export function useNoteFeed(): [FeedState | undefined, NoteFeed] {
  const store = useNoteStore();
  const [state, setState] = useState<FeedState>();
  const [feed] = useState(() => new NoteFeed(store, setState, reportFailedRead));

  useEffect(() => {
    function show(): void {
      const { filters, shownSelection } = useList.getState();
      feed.show(filters, useSettings.getState().sortOrder, shownSelection);
    }
    show();
    const stops = [
      store.subscribe(() => feed.request("refresh")),
      useSettings.subscribe(show),
      useList.subscribe(({ topRequests }, before) => {
        show();
        if (topRequests !== before.topRequests) feed.goTo();
      }),
    ];
    return () => {
      for (const stop of stops) stop();
    };
  }, [store, feed]);
  useSpokenCount(state);
  return [state, feed];
}
