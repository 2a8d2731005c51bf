import { useLingui } from "@lingui/react/macro";
import { type ReactElement, useState } from "react";
import { TypeChips } from "@/components/labels/type-chips";
import type { Option } from "@/components/ui/option-list";
import { NO_TYPE } from "@/core/library/records";
import type { TypeCounts } from "@/core/query/counts";
import { filterBy, filterByMatches, toggleFilter, useList } from "@/stores/list-store";
import { useTypes } from "@/stores/types-store";

const ALL = "all";

function showOnly(value: string): void {
  filterBy({ typeIds: value === ALL ? [] : [value] });
}

function toggle(value: string): void {
  if (value === ALL) showOnly(ALL);
  else toggleFilter("typeIds", value);
}

interface TypeFiltersProps {
  /** Absent after a failed read, when the chips have no numbers. */
  byType?: TypeCounts["byType"];
  /** Whether the counts are those of a search, and of chosen sources. */
  ofSearch: boolean;
  ofSources: boolean;
}

/** Apart from `TypeFilters`, so that a tap does not list hundreds of types again. */
function ChosenChips({ options }: { options: Option<string>[] }): ReactElement {
  const chosen = useList(({ filters }) => filters.typeIds);
  return (
    <TypeChips
      role="checkbox"
      chipTestID="type-filter"
      options={options}
      chosen={chosen.length > 0 ? chosen : [ALL]}
      onPick={showOnly}
      onToggle={toggle}
      onPickAll={(...picked) => filterByMatches("typeIds", ...picked)}
    />
  );
}

export function TypeFilters(props: TypeFiltersProps): ReactElement {
  const { byType, ofSearch, ofSources } = props;
  const { t } = useLingui();
  const types = useTypes((state) => state.types);
  const inReach = useTypes(({ recent }) => recent.length);
  // Types that the chosen sources lack go last. A tap on a chip, or a search, never moves one.
  const [kept, setKept] = useState<TypeCounts["byType"]>();
  const inSources = ofSearch ? kept : ofSources ? byType : undefined;
  if (inSources !== kept) setKept(inSources);
  const goesLast = ({ value }: Option<string>, index: number): boolean =>
    index >= inReach && inSources?.has(value) === false;

  const countOf = (id: string): number | undefined => byType && (byType.get(id) ?? 0);
  const allTypes = byType && [...byType.values()].reduce((sum, notes) => sum + notes, 0);
  const options: Option<string>[] = [
    ...types.map(({ id, name, color }) => ({ value: id, label: name, color, count: countOf(id) })),
    { value: NO_TYPE, label: t`No type`, count: countOf(NO_TYPE), standsFor: "none" },
  ];
  return (
    <ChosenChips
      options={[
        { value: ALL, label: t`All`, count: allTypes, standsFor: "all" },
        ...options.filter((option, index) => !goesLast(option, index)),
        ...options.filter(goesLast),
      ]}
    />
  );
}
