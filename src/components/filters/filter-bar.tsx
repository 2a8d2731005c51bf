import { useLingui } from "@lingui/react/macro";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { MonthSheet } from "@/components/list/month-sheet";
import { useTopNote } from "@/components/list/use-list-place";
import { Icon } from "@/components/ui/icon";
import { BAR_TEXT_GROWTH, Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import type { FeedState, NoteFeed } from "@/core/feed/note-feed";
import { isSearching } from "@/core/query/filters";
import { cursorAbove } from "@/core/query/months";
import { useNow } from "@/hooks/use-now";
import { dateHeading } from "@/lib/times";
import { useList } from "@/stores/list-store";
import { updateSettings, useSettings } from "@/stores/settings-store";
import { SourceFilter } from "./source-filter";
import { TypeFilters } from "./type-filters";

/** The screen's width, in dp at the usual text size, that the order's two names need. */
const WIDTH_FOR = { wholeName: 380, oneWord: 345 };
/** A chosen source takes this much more than "All sources". */
const CHOSEN_SOURCE_WIDTH = 40;

/** Its name gets shorter, down to the arrow, so that the source and the month stay readable. */
function SortToggle(): ReactElement {
  const { t } = useLingui();
  const newest = useSettings((settings) => settings.sortOrder === "desc");
  const hasSource = useList(({ filters }) => filters.sources.length > 0);
  const { width, fontScale } = useWindowDimensions();
  const room = width / Math.min(fontScale, BAR_TEXT_GROWTH) - (hasSource ? CHOSEN_SOURCE_WIDTH : 0);
  const [name, word] = newest ? [t`Newest first`, t`Newest`] : [t`Oldest first`, t`Oldest`];
  return (
    <Touch
      aria-label={name}
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-1 rounded-3xl px-2"
      onPress={() => updateSettings({ sortOrder: newest ? "asc" : "desc" })}
    >
      <Icon glyph={newest ? ArrowDown : ArrowUp} tone="faint" size={16} />
      {room >= WIDTH_FOR.oneWord && (
        <Text maxFontSizeMultiplier={BAR_TEXT_GROWTH} kind="label">
          {room >= WIDTH_FOR.wholeName ? name : word}
        </Text>
      )}
    </Touch>
  );
}

/** Shows the date of the highest note in view, and leads to any other month. */
function MonthButton({ feed }: { feed: NoteFeed }): ReactElement {
  const { t } = useLingui();
  const now = useNow();
  const createdAt = useTopNote((note) => note.createdAt);
  const [open, setOpen] = useState(false);
  const heading = createdAt && dateHeading(createdAt, now);
  return (
    <>
      <Touch
        aria-label={t`Go to month`}
        accessibilityHint={heading}
        aria-expanded={open}
        className="min-h-11 flex-row items-center gap-0.5 rounded-3xl pr-1 pl-2"
        onPress={() => setOpen(true)}
      >
        <Text
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          kind="label"
          role="heading"
          aria-level={2}
          className="font-semibold"
        >
          {heading}
        </Text>
        <Icon glyph={ChevronDown} tone="faint" size={16} />
      </Touch>
      {open && createdAt && (
        <MonthSheet
          shownTime={Date.parse(createdAt)}
          onPick={(month) => {
            setOpen(false);
            feed.goTo(cursorAbove(month, useSettings.getState().sortOrder));
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** The two rows between the header and the list. */
export function FilterBar({ state, feed }: { state: FeedState; feed: NoteFeed }): ReactElement {
  const { counts, window } = state;
  return (
    // With large text on a small screen it gives up room to the list, and scrolls.
    <ScrollView keyboardShouldPersistTaps="always" className="shrink grow-0">
      <TypeFilters
        byType={state.failed ? undefined : counts.byType}
        ofSearch={isSearching(window.filters)}
        ofSources={window.filters.sources.length > 0}
      />
      <View className="flex-row flex-wrap items-center justify-between pr-2 pl-4">
        <View className="flex-1 basis-26">
          <SourceFilter />
        </View>
        {window.notes.length > 0 && <MonthButton feed={feed} />}
        <SortToggle />
      </View>
    </ScrollView>
  );
}
