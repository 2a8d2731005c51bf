import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useLayoutEffect, useState } from "react";
import { create } from "zustand";
import type { FeedState, NoteFeed } from "@/core/feed/note-feed";
import type { Note } from "@/core/library/records";
import { useList } from "@/stores/list-store";

/** A row with no more than this in view, in dp, shows only the gap under its card. */
const ROW_GAP = 6;

/** How far past the screen cards are drawn, in dp. A tap need not wait for what scrolling needs. */
const DRAW_DISTANCE = { atRest: 10, scrolling: 250 };

/**
 * When the highest note in view was created. It is kept apart from the list, so that scrolling
 * draws the month's button again and nothing else.
 */
export const useTopNote = create<{ createdAt?: string }>(() => ({}));

/** Starts the list where the feed says, and tells the feed and the month's button where it is. */
export function useListPlace(
  list: RefObject<FlashListRef<Note> | null>,
  { window, start }: FeedState,
  feed: NoteFeed,
): Partial<FlashListProps<Note>> {
  const [scrolledFrom, setScrolledFrom] = useState<FeedState["start"]>();
  const firstNote = window.above ? undefined : window.notes[0];

  // biome-ignore lint/correctness/useExhaustiveDependencies: only a new start moves the list
  useLayoutEffect(() => {
    if (start.index === 0 && list.current?.getAbsoluteLastScrollOffset()) {
      list.current.scrollToOffset({ offset: 0, animated: false });
    }
    useTopNote.setState({ createdAt: window.notes[start.index]?.createdAt });
  }, [start]);

  // While the first note is in view, the feed has nothing to read for a return to the top.
  useEffect(
    () =>
      useList.subscribe(({ topRequests }, before) => {
        if (topRequests !== before.topRequests && list.current?.getFirstVisibleIndex() === 0) {
          list.current.scrollToOffset({ offset: 0, animated: false });
        }
      }),
    [list],
  );

  function reportTopNote(): void {
    if (!list.current) return;
    const index = list.current.getFirstVisibleIndex();
    const row = list.current.getLayout(index);
    if (!row) return;
    const scrolled = list.current.getAbsoluteLastScrollOffset() - list.current.getFirstItemOffset();
    const inView = row.y + row.height - scrolled;
    // The list's own notes, because a list that was replaced can still report its last scroll.
    const note = list.current.props.data?.[inView > ROW_GAP ? index : index + 1];
    if (!note) return;
    feed.setTopNote(note);
    useTopNote.setState({ createdAt: note.createdAt });
  }

  return {
    // FlashList keeps the key at the top of the view in place. The list's first row has one key
    // whatever its note, so a note that arrives there is seen. After a jump, all keys are new.
    keyExtractor: (note) => `${start.jumps} ${note === firstNote ? "first" : note.id}`,
    initialScrollIndex:
      start.index > 0 ? Math.min(start.index, window.notes.length - 1) : undefined,
    drawDistance: scrolledFrom === start ? DRAW_DISTANCE.scrolling : DRAW_DISTANCE.atRest,
    onCommitLayoutEffect: reportTopNote,
    onScroll({ nativeEvent }) {
      if (nativeEvent.contentOffset.y > 0) setScrolledFrom(start);
      reportTopNote();
    },
    onStartReached: () => feed.request("above"),
    onEndReached: () => feed.request("below"),
  };
}
