import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { Chip, ChipRow } from "@/components/ui/chip";
import type { TypeCounts } from "@/core/query/counts";
import { NO_TYPE } from "@/core/query/filters";
import { filterBy, toggleTypeFilter } from "@/stores/list-store";
import { useTypes } from "@/stores/types-store";

interface TypeFiltersProps {
  chosen: string[];
  counts: TypeCounts;
}

/** In the order the types were made, so a chip keeps its place as counts change. */
export function TypeFilters({ chosen, counts }: TypeFiltersProps): ReactElement {
  const { t, i18n } = useLingui();
  const types = useTypes((state) => state.types);
  const chips = [...types, { id: NO_TYPE, name: t`No type`, color: undefined }];
  return (
    <ChipRow>
      <Chip
        testID="type-filter"
        role="checkbox"
        label={t`All`}
        count={i18n.number(counts.allTypes)}
        chosen={chosen.length === 0}
        onPress={() => filterBy({ typeIds: [] })}
      />
      {chips.map(({ id, name, color }) => (
        <Chip
          key={id}
          testID="type-filter"
          role="checkbox"
          label={name}
          color={color}
          count={i18n.number(counts.byType.get(id) ?? 0)}
          chosen={chosen.includes(id)}
          onPress={() => toggleTypeFilter(id)}
        />
      ))}
    </ChipRow>
  );
}
