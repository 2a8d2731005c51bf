import {
  type ManagedLabel,
  selectManagedSources,
  selectManagedTypes,
} from "@/core/labels/managed-labels";
import { type Source, selectSources } from "@/core/labels/sources";
import { countBySource } from "@/core/query/counts";
import type { Filters } from "@/core/query/filters";
import { useLiveQuery } from "./use-live-query";

/** The most recently used first. */
export function useSources(): Source[] | undefined {
  return useLiveQuery(selectSources);
}

export function useManagedSources(): ManagedLabel[] | undefined {
  return useLiveQuery(selectManagedSources);
}

export function useManagedTypes(): ManagedLabel[] | undefined {
  return useLiveQuery(selectManagedTypes);
}

export function useSourceCounts(filters: Filters): Map<string, number> | undefined {
  return useLiveQuery(countBySource, filters);
}
