import { useLingui } from "@lingui/react/macro";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { SourceSearch } from "@/components/labels/source-search";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import type { Filters } from "@/core/query/filters";
import { useSourceCounts, useSources } from "@/hooks/queries/labels";
import { filterBy } from "@/stores/list-store";

function SourceFilterSheet({
  filters,
  onClose,
}: {
  filters: Filters;
  onClose(): void;
}): ReactElement | null {
  const { t } = useLingui();
  const sources = useSources();
  const counts = useSourceCounts(filters);
  if (!sources || !counts) return null;

  const counted = sources.map((source) => ({ ...source, notes: counts.get(source.name) ?? 0 }));
  const everything = [
    { value: null, label: t`All sources`, count: [...counts.values()].reduce((a, b) => a + b, 0) },
    { value: "", label: t`No source`, count: counts.get("") ?? 0 },
  ];
  return (
    <Sheet title={t`Sources`} onClose={onClose}>
      <SourceSearch
        // Those that would show nothing go last.
        sources={counted.sort((a, b) => Number(a.notes === 0) - Number(b.notes === 0))}
        leading={(typed) => (typed === "" ? everything : [])}
        chosen={filters.source}
        onPick={(source) => {
          filterBy({ source });
          onClose();
        }}
      />
    </Sheet>
  );
}

export function SourceFilter({ filters }: { filters: Filters }): ReactElement {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  const active = filters.source !== null;
  const value = active ? filters.source || t`No source` : t`All sources`;
  return (
    <>
      <Touch
        aria-label={t`Filter by source`}
        accessibilityHint={value}
        aria-expanded={open}
        className="min-h-12 max-w-full flex-row items-center gap-1 self-start rounded-3xl px-2"
        onPress={() => setOpen(true)}
      >
        <Text
          kind="label"
          numberOfLines={1}
          className={active ? "shrink font-semibold text-accent-ink" : "shrink"}
        >
          {value}
        </Text>
        <Icon glyph={ChevronDown} tone={active ? "accentInk" : "faint"} size={16} />
      </Touch>
      {open && <SourceFilterSheet filters={filters} onClose={() => setOpen(false)} />}
    </>
  );
}
