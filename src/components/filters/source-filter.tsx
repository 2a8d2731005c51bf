import { useLingui } from "@lingui/react/macro";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { SourceSearch } from "@/components/labels/source-search";
import { Icon } from "@/components/ui/icon";
import type { Option } from "@/components/ui/option-list";
import { Sheet } from "@/components/ui/sheet";
import { BAR_TEXT_GROWTH, Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import { useSourceCounts, useSources } from "@/hooks/queries/labels";
import { useSourcesName } from "@/hooks/use-filter-names";
import { classes } from "@/lib/class-names";
import { filterBy, filterByMatches, toggleFilter, useFilters, useList } from "@/stores/list-store";

function SourceFilterSheet({ onClose }: { onClose(): void }): ReactElement | null {
  const { t } = useLingui();
  const sources = useSources();
  const filters = useFilters();
  const counts = useSourceCounts({ ...filters, sources: [] });
  if (!sources || !counts) return null;

  const counted = sources.map((source) => ({ ...source, notes: counts.get(source.name) ?? 0 }));
  const everything: Option<string | null>[] = [
    {
      value: null,
      label: t`All sources`,
      count: [...counts.values()].reduce((a, b) => a + b, 0),
      standsFor: "all",
    },
    { value: "", label: t`No source`, count: counts.get("") ?? 0, standsFor: "none" },
  ];
  return (
    <Sheet title={t`Sources`} onClose={onClose}>
      <SourceSearch
        sources={counted}
        leading={(typed) => (typed === "" ? everything : [])}
        ticked={filters.sources.length > 0 ? filters.sources : [null]}
        onToggle={(source) => toggleFilter("sources", source ?? "")}
        onPickAll={(matches, afterBoxes) => {
          filterByMatches(
            "sources",
            matches.filter((source) => source !== null),
            afterBoxes,
          );
          onClose();
        }}
        onPick={(source) => {
          filterBy({ sources: source === null ? [] : [source] });
          onClose();
        }}
      />
    </Sheet>
  );
}

export function SourceFilter(): ReactElement {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  const sources = useList(({ filters }) => filters.sources);
  const active = sources.length > 0;
  const value = useSourcesName(sources) || t`All sources`;
  return (
    <>
      <View className={classes("max-w-full flex-row items-center self-start", active && "pl-3")}>
        {active && (
          <View className="absolute inset-x-0 inset-y-1 rounded-lg border border-accent-ink bg-tonal" />
        )}
        <Touch
          aria-label={t`Filter by source`}
          accessibilityHint={value}
          aria-expanded={open}
          className="min-h-11 min-w-11 shrink flex-row items-center gap-1 rounded-lg"
          onPress={() => setOpen(true)}
        >
          <Text
            maxFontSizeMultiplier={BAR_TEXT_GROWTH}
            kind="label"
            numberOfLines={1}
            className={classes("shrink", active && "text-on-tonal")}
          >
            {value}
          </Text>
          {!active && <Icon glyph={ChevronDown} tone="faint" size={16} />}
        </Touch>
        {active && (
          <Touch
            aria-label={t`Clear source filter`}
            className="size-11 items-center justify-center rounded-lg"
            onPress={() => filterBy({ sources: [] })}
          >
            <Icon glyph={X} tone="onTonal" size={16} />
          </Touch>
        )}
      </View>
      {open && <SourceFilterSheet onClose={() => setOpen(false)} />}
    </>
  );
}
