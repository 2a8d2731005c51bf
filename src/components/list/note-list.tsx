import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useCallback, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { Text } from "@/components/ui/text";
import type { FeedState, NoteFeed } from "@/core/feed/note-feed";
import { DAY, type Note } from "@/core/library/records";
import { useNow } from "@/hooks/use-now";
import { dateHeading, relativeTime } from "@/lib/times";
import { ListSummary } from "./list-summary";
import { NoteCard } from "./note-card";
import { useHighlights } from "./use-highlights";
import { useListPlace } from "./use-list-place";

/** In dp: the room that keeps the last card clear of the floating button. */
const END_ROOM = 88;
/** In dp: the least that the header, the filter bar and one card take. */
const ROOM_ABOVE_SECOND_CARD = 216;

/** A note that is this far from now is under neither "Today" nor "Yesterday". */
const THREE_DAYS = 3 * DAY;

/** The date of the `next` note, if it is not that of the one above. */
function DateHeading(props: { above: string; next: string; now: number }): ReactElement | null {
  const { above, next, now } = props;
  const [a, b] = [new Date(above), new Date(next)];
  // Naming a month is slow, and most neighbours share one.
  const areOld = Math.max(a.getTime(), b.getTime()) < now - THREE_DAYS;
  if (areOld && a.getMonth() === b.getMonth() && a.getFullYear() === b.getFullYear()) return null;
  const heading = dateHeading(next, now);
  if (heading === dateHeading(above, now)) return null;
  return (
    <Text kind="hint" role="heading" aria-level={2} className="px-4 py-1.5 font-semibold">
      {heading}
    </Text>
  );
}

export function NoteList({ state, feed }: { state: FeedState; feed: NoteFeed }): ReactElement {
  const { window, start, counts, counting, moreInSources } = state;
  const navigation = useNavigation();
  const list = useRef<FlashListRef<Note>>(null);
  const place = useListPlace(list, state, feed);
  const now = useNow();
  const { height } = useWindowDimensions();
  const highlights = useHighlights(window.filters.search, counts.inSources);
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

  // A row ends with the next note's heading, which has then slid under the filter bar by the time
  // that its first note is at the top. So the month's button never repeats it.
  function renderNote({ item, index }: { item: Note; index: number }): ReactElement {
    const next = window.notes[index + 1] ?? item;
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
        <DateHeading above={item.createdAt} next={next.createdAt} now={now} />
      </>
    );
  }

  const startsLower = start.index > 0;
  return (
    <FlashList
      // FlashList reads `initialScrollIndex` only when it is new.
      key={startsLower ? start.jumps : "top"}
      ref={list}
      testID="note-list"
      data={window.notes}
      ListHeaderComponent={
        window.only ? undefined : (
          <ListSummary total={counts.total} counting={counting} moreInSources={moreInSources} />
        )
      }
      renderItem={renderNote}
      onStartReachedThreshold={2}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      // Even the last month must be able to reach the top.
      contentContainerStyle={{
        paddingBottom: Math.max(END_ROOM, startsLower ? height - ROOM_ABOVE_SECOND_CARD : 0),
      }}
      {...place}
    />
  );
}
