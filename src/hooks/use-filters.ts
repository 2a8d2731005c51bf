import { useMemo } from "react";
import { type Filters, NO_FILTERS } from "@/core/notes/filters";
import { setSearch, useListState } from "@/stores/list-store";
import { updateSettings, useSettings } from "@/stores/settings-store";

/** The list's filters with its search, which random review and "Select all" share. */
export function useFilters(): Filters {
  const { typeIds, source } = useSettings((settings) => settings.activeFilters);
  const search = useListState((list) => list.search ?? "");
  // By value, since settings are rebuilt whenever a type changes.
  const key = JSON.stringify({ typeIds, source, search });
  return useMemo(() => JSON.parse(key), [key]);
}

export function currentFilters(): Filters {
  return { ...useSettings.getState().activeFilters, search: useListState.getState().search ?? "" };
}

export function filterBy(changes: Partial<Pick<Filters, "typeIds" | "source">>): void {
  updateSettings({ activeFilters: { ...useSettings.getState().activeFilters, ...changes } });
}

export function toggleTypeFilter(typeId: string): void {
  const { typeIds } = currentFilters();
  filterBy({
    typeIds: typeIds.includes(typeId)
      ? typeIds.filter((id) => id !== typeId)
      : [...typeIds, typeId],
  });
}

export function clearFilters(): void {
  filterBy(NO_FILTERS);
  setSearch(null);
}
