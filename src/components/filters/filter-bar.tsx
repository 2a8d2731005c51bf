import { useLingui } from "@lingui/react/macro";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { BAR_TEXT_GROWTH, Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import type { TypeCounts } from "@/core/query/counts";
import type { Filters } from "@/core/query/filters";
import { noteCount } from "@/lib/phrases";
import { updateSettings, useSettings } from "@/stores/settings-store";
import { SourceFilter } from "./source-filter";
import { TypeFilters } from "./type-filters";
import { useLasting } from "./use-lasting";

function SortToggle(): ReactElement {
  const { t } = useLingui();
  const newest = useSettings((settings) => settings.sortOrder === "desc");
  return (
    <Touch
      className="min-h-11 flex-row items-center gap-1 rounded-3xl px-2"
      onPress={() => updateSettings({ sortOrder: newest ? "asc" : "desc" })}
    >
      <Icon glyph={newest ? ArrowDown : ArrowUp} tone="faint" size={16} />
      <Text maxFontSizeMultiplier={BAR_TEXT_GROWTH} kind="label">
        {newest ? t`Newest first` : t`Oldest first`}
      </Text>
    </Touch>
  );
}

interface FilterBarProps {
  filters: Filters;
  counts: TypeCounts;
  /** The counts are still those of the search before. */
  counting: boolean;
}

export function FilterBar({ filters, counts, counting }: FilterBarProps): ReactElement {
  const { t } = useLingui();
  const outdated = useLasting(counting);
  return (
    // With large text on a small screen it gives up room to the list, and scrolls.
    <ScrollView keyboardShouldPersistTaps="always" className="shrink grow-0">
      <TypeFilters chosen={filters.typeIds} counts={counts} />
      <View className="flex-row flex-wrap items-center justify-between px-2">
        <View className="flex-1 basis-24 pr-1 pl-2">
          <SourceFilter filters={filters} />
        </View>
        <Text
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          kind="hint"
          testID="note-count"
          aria-live="polite"
          className="px-1 text-xs"
        >
          {outdated ? t`Counting…` : noteCount(counts.total)}
        </Text>
        <SortToggle />
      </View>
    </ScrollView>
  );
}
