import { useLingui } from "@lingui/react/macro";
import { type ReactElement, use, useMemo } from "react";
import { InSheet } from "@/components/ui/field";
import type { Option } from "@/components/ui/option-list";
import { type PickingProps, SearchList } from "@/components/ui/search-list";
import { Segmented } from "@/components/ui/segmented";
import { orderSources } from "@/core/labels/source-order";
import { type Source, sourcesMatching } from "@/core/labels/sources";
import { fold, holdsAll, labelKey, searchTerms } from "@/core/text/fold";
import { sourceTooLong } from "@/lib/phrases";
import { updateSettings, useSettings } from "@/stores/settings-store";
import { useSourceShortener } from "@/stores/source-names-store";

/** With more sources than this, a sheet is searched rather than scrolled. */
const MANY = 12;

interface SourceSearchProps<Value> extends PickingProps<string | Value> {
  /** The most recently used first. Each is listed with its `notes`. */
  sources: Source[];
  /** Lists them as they are given, with no choice of order. */
  keepOrder?: boolean;
  /** The rows above the sources, given what is typed. */
  leading?(typed: string): Option<Value>[];
}

/** A search field over a list of sources. It searches their whole names. */
export function SourceSearch<Value = never>(props: SourceSearchProps<Value>): ReactElement {
  const { sources, keepOrder, leading, ...list } = props;
  const { t, i18n } = useLingui();
  const shorten = useSourceShortener();
  const inSheet = use(InSheet);
  const order = useSettings((settings) => settings.sourceOrder);
  const ordered = useMemo(
    () => (keepOrder ? sources : orderSources(sources, order, i18n.locale)),
    [sources, keepOrder, order, i18n.locale],
  );

  /** A source that is found by its subtitle shows it. */
  function labelOf(name: string, typed: string): string {
    const short = list.wholeNames ? name : shorten(name);
    return short === name || typed === "" || holdsAll(fold(short), searchTerms(typed))
      ? short
      : name;
  }

  const optionsFor = (typed: string): Option<string | Value>[] => [
    ...(sourceTooLong(typed) ? [] : (leading?.(typed.trim()) ?? [])),
    ...sourcesMatching(ordered, typed).map(({ name, notes }) => ({
      value: name,
      label: labelOf(name, typed),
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
      autoFocus={inSheet && !keepOrder && sources.length > MANY}
      {...list}
    >
      {sources.length > 1 && !keepOrder && (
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

interface SourceChoiceProps extends SourceSearchProps<string> {
  /** Leaves out "No source". */
  withoutNone?: boolean;
}

/** A sheet's list of the sources, in which a new one can be typed. */
export function SourceChoice({ withoutNone, ...search }: SourceChoiceProps): ReactElement {
  const { t } = useLingui();

  function leading(typed: string): Option<string>[] {
    if (typed === "") return withoutNone ? [] : [{ value: "", label: t`No source` }];
    const key = labelKey(typed);
    const exists = sourcesMatching(search.sources, typed).some(
      ({ name }) => labelKey(name) === key,
    );
    return exists ? [] : [{ value: typed, label: t`Use “${typed}”` }];
  }

  return <SourceSearch leading={leading} {...search} />;
}
