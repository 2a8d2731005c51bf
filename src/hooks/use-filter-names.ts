import { useLingui } from "@lingui/react/macro";
import type { Filters } from "@/core/query/filters";
import { useTypes } from "@/stores/types-store";

/** The active filters in words, such as "Idea, Quote · Book". Empty when there are none. */
export function useFilterNames({ typeIds, source, search = "" }: Filters): string {
  const { t } = useLingui();
  const types = useTypes((state) => state.types);
  const typeNames = typeIds.map((id) => types.find((type) => type.id === id)?.name ?? t`No type`);
  const words = search.trim();
  return [typeNames.join(", "), source === "" ? t`No source` : source, words && `“${words}”`]
    .filter(Boolean)
    .join(" · ");
}
