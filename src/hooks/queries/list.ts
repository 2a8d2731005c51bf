import { useEffect } from "react";
import { type Filters, NO_FILTERS, type SortOrder } from "@/core/query/filters";
import { type Month, selectMonths } from "@/core/query/months";
import { checkSelection } from "@/core/query/note-query";
import { unselect, useList } from "@/stores/list-store";
import { useLiveQuery, useRefreshedQuery } from "./use-live-query";

export function useMonths(filters: Filters, sort: SortOrder): Month[] | undefined {
  return useLiveQuery(selectMonths, filters, sort);
}

/** Keeps the count of selected notes that are out of view, and unselects those that are deleted. */
export function useCheckedSelection(selection: ReadonlySet<string>): void {
  const filters = useList((list) => (list.shownSelection ? NO_FILTERS : list.filters));
  const checked = useRefreshedQuery(
    (sql) => checkSelection(sql, [...selection], filters),
    filters,
    selection.size,
  );
  useEffect(() => {
    if (!checked) return;
    useList.setState({ hiddenSelected: checked.hidden });
    unselect(checked.gone);
  }, [checked]);
}
