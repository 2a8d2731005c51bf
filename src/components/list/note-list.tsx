import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useCallback, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { Text } from "@/components/ui/text";
import type { FeedState, NoteFeed } from "@/core/feed/note-feed";
import type { Note } from "@/core/library/records";
import { useNow } from "@/hooks/use-now";
import { dateHeading, relativeTime } from "@/lib/times";
import { NoteCard } from "./note-card";
import { useHighlights } from "./use-highlights";
import { useListPlace } from "./use-list-place";

/** In dp: the room that keeps the last card clear of the floating button. */
const END_ROOM = 88;
/** In dp: the least that the header, the filter bar, the date heading and one card take. */
const ROOM_ABOVE_SECOND_CARD = 260;

export function NoteList({ state, feed }: { state: FeedState; feed: NoteFeed }): ReactElement {
  const { window, restarts, startIndex } = state;
  const navigation = useNavigation();
  const list = useRef<FlashListRef<Note>>(null);
  const place = useListPlace(list, state, feed);
  const now = useNow();
  const { height } = useWindowDimensions();
  const highlights = useHighlights(window.filters.search, state.counts.inSources);
  const [expanded, setExpanded] = useState<Record<string, boolean>>({});
  const open = useCallback((id: string) => navigation.navigate("Note", { id }), [navigation]);
  const expand = useCallback((note: Note, whole: boolean) => {
    setExpanded((before) => ({ ...before, [note.id]: whole }));
    // A long card that closes from its end would be left far above the view.
    const index = list.current?.props.data?.indexOf(note);
    if (!whole && index !== undefined && index === list.current?.getFirstVisibleIndex()) {
      void list.current.scrollToIndex({ index, animated: false });
    }
  }, []);

  // A row ends with the next note's heading. So a heading has slid under the fixed one by the time
  // that its first note is at the top, and the two never show the same date.
  function renderNote({ item, index }: { item: Note; index: number }): ReactElement {
    const nextHeading = dateHeading((window.notes[index + 1] ?? item).createdAt, now);
    return (
      <>
        <NoteCard
          note={item}
          age={relativeTime(item.createdAt, now)}
          highlights={highlights}
          expanded={expanded[item.id] ?? false}
          onExpand={expand}
          onOpen={open}
        />
        {nextHeading !== dateHeading(item.createdAt, now) && (
          <Text kind="hint" role="heading" aria-level={2} className="px-4 py-1.5 font-semibold">
            {nextHeading}
          </Text>
        )}
      </>
    );
  }

  const atMonth = startIndex > 0;
  return (
    <FlashList
      // FlashList reads `initialScrollIndex` only when it is new.
      key={atMonth ? restarts : "top"}
      ref={list}
      testID="note-list"
      data={window.notes}
      // FlashList holds its place by key. New keys let a restart begin at the top instead.
      keyExtractor={(note) => `${restarts} ${note.id}`}
      renderItem={renderNote}
      onStartReachedThreshold={2}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      // Even the last month must be able to reach the top.
      contentContainerStyle={{
        paddingBottom: Math.max(END_ROOM, atMonth ? height - ROOM_ABOVE_SECOND_CARD : 0),
      }}
      {...place}
    />
  );
}
