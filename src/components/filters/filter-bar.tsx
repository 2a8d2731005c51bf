import { useLingui } from "@lingui/react/macro";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import type { TypeCounts } from "@/core/query/counts";
import type { Filters } from "@/core/query/filters";
import { useFilterNames } from "@/hooks/use-filter-names";
import { noteCount } from "@/lib/phrases";
import { clearFilters } from "@/stores/list-store";
import { updateSettings, useSettings } from "@/stores/settings-store";
import { SourceFilter } from "./source-filter";
import { TypeFilters } from "./type-filters";

function SortToggle(): ReactElement {
  const { t } = useLingui();
  const newest = useSettings((settings) => settings.sortOrder === "desc");
  return (
    <Touch
      className="min-h-12 flex-row items-center gap-1 rounded-3xl px-2"
      onPress={() => updateSettings({ sortOrder: newest ? "asc" : "desc" })}
    >
      <Icon glyph={newest ? ArrowDown : ArrowUp} tone="faint" size={16} />
      <Text kind="label">{newest ? t`Newest first` : t`Oldest first`}</Text>
    </Touch>
  );
}

/** Names every filter, since a chosen chip can be scrolled out of sight. */
function ActiveFilters({ filters }: { filters: Filters }): ReactElement {
  const { t } = useLingui();
  const names = useFilterNames(filters);
  return (
    <View className="-mt-1 flex-row items-center pr-1 pl-4">
      <Text kind="hint" className="flex-1 py-1" numberOfLines={2}>
        {t`Showing ${names}`}
      </Text>
      <Button look="text" label={t`Clear all`} onPress={clearFilters} />
    </View>
  );
}

export function FilterBar({
  filters,
  counts,
}: {
  filters: Filters;
  counts: TypeCounts;
}): ReactElement {
  return (
    <View className="border-hairline border-b">
      <TypeFilters chosen={filters.typeIds} counts={counts} />
      <View className="flex-row flex-wrap items-center justify-between px-2">
        <View className="flex-1 basis-28">
          <SourceFilter filters={filters} />
        </View>
        <Text kind="hint" testID="note-count" aria-live="polite" className="px-1 text-xs">
          {noteCount(counts.total)}
        </Text>
        <SortToggle />
      </View>
      {(filters.typeIds.length > 0 || filters.source !== null) && (
        <ActiveFilters filters={filters} />
      )}
    </View>
  );
}
