import { useLingui } from "@lingui/react/macro";
import type { Filters } from "@/core/query/filters";
import { useTypes } from "@/stores/types-store";

/** The active filters in words, such as "Idea, Quote · Book". Empty when there are none. */
export function useFilterNames({ typeIds, sources, search = "" }: Filters): string {
  const { t } = useLingui();
  const types = useTypes((state) => state.types);
  const typeNames = typeIds.map((id) => types.find((type) => type.id === id)?.name ?? t`No type`);
  const sourceNames = sources.map((source) => source || t`No source`);
  const words = search.trim();
  return [typeNames.join(", "), sourceNames.join(", "), words && `“${words}”`]
    .filter(Boolean)
    .join(" · ");
}
