import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useLayoutEffect, useRef } from "react";
import { useWindowDimensions, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { Note } from "@/core/library/records";
import type { FeedState, NoteFeed } from "@/core/query/note-feed";
import { searchTerms } from "@/core/text/fold";
import { useNow } from "@/hooks/use-now";
import { dateHeading, relativeTime } from "@/lib/times";
import { select, useList } from "@/stores/list-store";
import { NoteCard } from "./note-card";

/** A card's margins, the widest column, and a wide letter at the usual text size, in dp. */
const [CARD_INSET, COLUMN_WIDTH, LETTER_WIDTH] = [66, 640, 10];

/** The way into multi-select that needs no long press. */
function SelectButton(): ReactElement | null {
  const { t } = useLingui();
  const selecting = useList(({ selection }) => selection !== null);
  return selecting ? null : <Button look="text" label={t`Select`} onPress={() => select([])} />;
}

export function NoteList({ state, feed }: { state: FeedState; feed: NoteFeed }): ReactElement {
  const { window, restarts } = state;
  const navigation = useNavigation();
  const list = useRef<FlashListRef<Note>>(null);
  const now = useNow();
  const { width, fontScale } = useWindowDimensions();
  const columns = (Math.min(width, COLUMN_WIDTH) - CARD_INSET) / (LETTER_WIDTH * fontScale);
  const terms = searchTerms(window.filters.search ?? "");
  const open = (id: string): void => navigation.navigate("Note", { id });

  // biome-ignore lint/correctness/useExhaustiveDependencies: a restart goes to the top
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [restarts]);

  function renderNote({ item, index }: { item: Note; index: number }): ReactElement {
    const previous = window.notes[index - 1] ?? window.above;
    const heading = dateHeading(item.createdAt, now);
    return (
      <>
        {(!previous || dateHeading(previous.createdAt, now) !== heading) && (
          <View className="min-h-12 flex-row items-center justify-between pr-1 pl-5">
            <Text kind="caps" role="heading" aria-level={2}>
              {heading}
            </Text>
            {!previous && <SelectButton />}
          </View>
        )}
        <NoteCard
          note={item}
          age={relativeTime(item.createdAt, now)}
          terms={terms}
          columns={columns}
          onOpen={open}
        />
      </>
    );
  }

  return (
    <FlashList
      ref={list}
      testID="note-list"
      data={window.notes}
      // FlashList holds its place by key. New keys let a restart begin at the top instead.
      keyExtractor={(note) => `${restarts} ${note.id}`}
      renderItem={renderNote}
      onStartReached={() => feed.request("above")}
      onStartReachedThreshold={2}
      onEndReached={() => feed.request("below")}
      onEndReachedThreshold={2}
      onScroll={({ nativeEvent }) => feed.setAtTop(nativeEvent.contentOffset.y <= 0)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: 88 }}
    />
  );
}
