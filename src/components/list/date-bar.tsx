import { useLingui } from "@lingui/react/macro";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { BAR_TEXT_GROWTH, Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import type { FeedState, NoteFeed } from "@/core/feed/note-feed";
import { cursorAbove, type Month } from "@/core/query/months";
import { useNow } from "@/hooks/use-now";
import { dateHeading } from "@/lib/times";
import { startSelection, useList } from "@/stores/list-store";
import { MonthSheet } from "./month-sheet";
import { useTopNote } from "./top-note-store";

/** The date heading that stays above the list, and the way into multi-select without a long press. */
export function DateBar({ state, feed }: { state: FeedState; feed: NoteFeed }): ReactElement {
  const { t } = useLingui();
  const { filters, sort } = state.window;
  const now = useNow();
  const createdAt = useTopNote((note) => note.createdAt);
  const selecting = useList(({ selection }) => selection !== null);
  const [open, setOpen] = useState(false);
  const heading = createdAt && dateHeading(createdAt, now);

  function goTo(month: Month): void {
    setOpen(false);
    feed.goTo(cursorAbove(month, sort));
  }

  return (
    <View className="flex-row items-center justify-between pr-1 pl-2">
      <Touch
        aria-label={t`Go to month`}
        accessibilityHint={heading}
        aria-expanded={open}
        className="min-h-11 shrink flex-row items-center gap-1 rounded-3xl px-2"
        onPress={() => setOpen(true)}
      >
        <Text
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          kind="label"
          role="heading"
          aria-level={2}
          className="shrink font-semibold"
        >
          {heading}
        </Text>
        <Icon glyph={ChevronDown} tone="faint" size={16} />
      </Touch>
      {!selecting && (
        <Button look="text" label={t`Select`} className="min-h-11" onPress={startSelection} />
      )}
      {open && createdAt && (
        <MonthSheet
          filters={filters}
          sort={sort}
          shownTime={Date.parse(createdAt)}
          onPick={goTo}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}
