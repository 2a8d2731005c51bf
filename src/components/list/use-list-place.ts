import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { type RefObject, useLayoutEffect } from "react";
import type { FeedState, NoteFeed } from "@/core/feed/note-feed";
import type { Note } from "@/core/library/records";
import { useTopNote } from "./top-note-store";

/** A row with no more than this in view, in dp, shows only the gap under its card. */
const ROW_GAP = 6;

type PlaceProps = Pick<
  FlashListProps<Note>,
  "initialScrollIndex" | "onCommitLayoutEffect" | "onScroll" | "onStartReached" | "onEndReached"
>;

/** Starts the list where the feed says, and tells the feed and the date heading where it is. */
export function useListPlace(
  list: RefObject<FlashListRef<Note> | null>,
  { window, restarts, startIndex }: FeedState,
  feed: NoteFeed,
): PlaceProps {
  // biome-ignore lint/correctness/useExhaustiveDependencies: only a restart moves the list
  useLayoutEffect(() => {
    if (startIndex === 0) list.current?.scrollToOffset({ offset: 0, animated: false });
    feed.setAtTop(startIndex === 0);
    useTopNote.setState({ createdAt: window.notes[startIndex]?.createdAt });
  }, [restarts]);

  function reportTopNote(): void {
    if (!list.current) return;
    const index = list.current.getFirstVisibleIndex();
    const row = list.current.getLayout(index);
    if (!row) return;
    const inView = row.y + row.height - list.current.getAbsoluteLastScrollOffset();
    // The list's own notes, because a list that was replaced can still report its last scroll.
    const note = list.current.props.data?.[inView > ROW_GAP ? index : index + 1];
    if (note) useTopNote.setState({ createdAt: note.createdAt });
  }

  return {
    initialScrollIndex: startIndex > 0 ? Math.min(startIndex, window.notes.length - 1) : undefined,
    onCommitLayoutEffect: reportTopNote,
    onScroll({ nativeEvent }) {
      feed.setAtTop(nativeEvent.contentOffset.y <= 0);
      reportTopNote();
    },
    onStartReached: () => feed.request("above"),
    onEndReached: () => feed.request("below"),
  };
}
