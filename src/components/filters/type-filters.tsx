import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { TypeChips } from "@/components/labels/type-chips";
import { NO_TYPE } from "@/core/library/records";
import type { TypeCounts } from "@/core/query/counts";
import { useTypeCounts } from "@/hooks/queries/labels";
import { filterBy, toggleTypeFilter, useList } from "@/stores/list-store";
import { useTypes } from "@/stores/types-store";

const ALL = "all";

interface TypeFiltersProps {
  chosen: string[];
  counts: TypeCounts;
}

export function TypeFilters({ chosen, counts }: TypeFiltersProps): ReactElement {
  const { t } = useLingui();
  const types = useTypes((state) => state.types);
  // Only the source decides which types go last, so that a tap or a search never moves a chip.
  const sources = useList(({ filters }) => filters.sources);
  const ofSource = useTypeCounts({ typeIds: [], sources })?.byType;
  const isEmpty = (id: string): boolean => sources.length > 0 && ofSource?.has(id) === false;
  const options = [...types, { id: NO_TYPE, name: t`No type`, color: undefined }].map(
    ({ id, name, color }) => ({ value: id, label: name, color, count: counts.byType.get(id) ?? 0 }),
  );

  return (
    <TypeChips
      role="checkbox"
      chipTestID="type-filter"
      options={[
        { value: ALL, label: t`All`, count: counts.allTypes },
        ...options.filter(({ value }) => !isEmpty(value)),
        ...options.filter(({ value }) => isEmpty(value)),
      ]}
      chosen={chosen.length > 0 ? chosen : [ALL]}
      onPick={(value) => (value === ALL ? filterBy({ typeIds: [] }) : toggleTypeFilter(value))}
    />
  );
}
