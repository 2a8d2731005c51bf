import { useLingui } from "@lingui/react/macro";
import { type ReactElement, useMemo } from "react";
import type { Option } from "@/components/ui/option-list";
import { SearchList } from "@/components/ui/search-list";
import { Segmented } from "@/components/ui/segmented";
import { orderSources } from "@/core/labels/source-order";
import { type Source, sourcesMatching } from "@/core/labels/sources";
import { sourceTooLong } from "@/lib/phrases";
import { updateSettings, useSettings } from "@/stores/settings-store";

interface SourceSearchProps<Value> {
  /** The most recently used first. Each is listed with its `notes`. */
  sources: Source[];
  /** The rows above the sources, given what is typed. */
  leading?(typed: string): Option<Value>[];
  chosen?: string | Value;
  onPick(value: string | Value): void;
}

/** A search field over a list of sources. */
export function SourceSearch<Value = never>({
  sources,
  leading,
  chosen,
  onPick,
}: SourceSearchProps<Value>): ReactElement {
  const { t, i18n } = useLingui();
  const order = useSettings((settings) => settings.sourceOrder);
  const ordered = useMemo(
    () => orderSources(sources, order, i18n.locale),
    [sources, order, i18n.locale],
  );
  const optionsFor = (typed: string): Option<string | Value>[] => [
    ...(sourceTooLong(typed) ? [] : (leading?.(typed.trim()) ?? [])),
    ...sourcesMatching(ordered, typed).map(({ name, notes }) => ({
      value: name,
      label: name,
      count: notes,
    })),
  ];
  return (
    <SearchList
      label={t`Search sources`}
      noMatch={t`No sources match`}
      optionsFor={optionsFor}
      check={sourceTooLong}
      order={order}
      rows={sources.length + (leading ? 2 : 0)}
      chosen={chosen}
      onPick={onPick}
    >
      {sources.length > 1 && (
        <Segmented
          label={t`Order of the sources`}
          options={[
            { value: "recent", label: t`Recent` },
            { value: "count", label: t`Count` },
            { value: "name", label: t`Name` },
          ]}
          value={order}
          onChange={(sourceOrder) => updateSettings({ sourceOrder })}
        />
      )}
    </SearchList>
  );
}
