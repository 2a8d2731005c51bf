import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button, IconButton } from "@/components/ui/button";
import { BAR_TEXT_GROWTH, Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import { selectIds } from "@/core/query/note-query";
import { useDismiss } from "@/hooks/use-keys";
import { useWaiting } from "@/hooks/use-waiting";
import { reportFailedRead } from "@/lib/failures";
import { useAnnouncement } from "@/platform/announce";
import { useNoteStore } from "@/providers/library-provider";
import {
  addToSelection,
  currentFilters,
  endSelection,
  leaveShownSelection,
  searchFor,
  showSelection,
  useList,
} from "@/stores/list-store";

/** The number selected. When some are out of view it says how many, and is the way to see them. */
function SelectedCount(): ReactElement {
  const { t, i18n } = useLingui();
  const count = i18n.number(useList(({ selection }) => selection?.size ?? 0));
  const hiddenCount = useList(({ hiddenSelected }) => hiddenSelected);
  const selected = t`${count} selected`;
  useAnnouncement(selected);
  const heading = (
    <Text
      maxFontSizeMultiplier={BAR_TEXT_GROWTH}
      role="heading"
      aria-live="polite"
      className="font-semibold"
    >
      {selected}
    </Text>
  );
  if (hiddenCount === 0) return <View className="flex-1 basis-24">{heading}</View>;
  const hidden = i18n.number(hiddenCount);
  const outOfView = t`${hidden} out of view`;
  return (
    <Touch
      aria-label={t`Show selected`}
      accessibilityHint={`${selected}, ${outOfView}`}
      android_ripple={null}
      className="min-h-12 flex-1 basis-24 justify-center"
      onPress={showSelection}
    >
      {heading}
      <View className="flex-row flex-wrap gap-x-2">
        <Text maxFontSizeMultiplier={BAR_TEXT_GROWTH} kind="hint" className="text-xs">
          {outOfView}
        </Text>
        <Text
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          kind="label"
          className="font-semibold text-accent-ink text-xs"
        >
          {t`Show selected`}
        </Text>
      </View>
    </Touch>
  );
}

export function SelectionHeader(): ReactElement {
  const { t } = useLingui();
  const store = useNoteStore();
  const searchIsOpen = useList(({ filters }) => filters.search !== undefined);
  const showsSelection = useList(({ shownSelection }) => shownSelection !== undefined);
  const [waiting, run] = useWaiting();
  // Back takes one step at a time, and an open search has its own.
  useDismiss(
    showsSelection ? leaveShownSelection : endSelection,
    useIsFocused() && (showsSelection || !searchIsOpen),
  );
  const selectAll = (): Promise<void> =>
    addToSelection(store.read(selectIds, currentFilters())).catch(reportFailedRead);

  return (
    <View className="min-h-13 flex-row flex-wrap content-center items-center justify-end px-1">
      <IconButton label={t`End selection`} icon={X} onPress={endSelection} />
      <SelectedCount />
      {showsSelection ? (
        <Button
          look="text"
          icon={ArrowLeft}
          label={t`Back to list`}
          onPress={leaveShownSelection}
        />
      ) : (
        <>
          {!searchIsOpen && (
            <IconButton label={t`Search`} icon={Search} onPress={() => searchFor("")} />
          )}
          <Button
            look="text"
            label={t`Select all`}
            disabled={waiting}
            onPress={() => run(selectAll)}
          />
        </>
      )}
    </View>
  );
}
