import type { Filters, SortOrder } from "@/core/query/filters";
import { type Month, selectMonths } from "@/core/query/months";
import { useLiveQuery } from "./use-live-query";

export function useMonths(filters: Filters, sort: SortOrder): Month[] | undefined {
  return useLiveQuery(selectMonths, filters, sort);
}
