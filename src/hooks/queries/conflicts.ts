import type { Note } from "@/core/library/records";
import {
  countConflicts,
  selectConflicts,
  selectLastVersionId,
} from "@/core/notes/earlier-versions";
import { useLiveQuery, useRefreshedQuery } from "./use-live-query";

export function useConflicts(limit: number): Note[] | undefined {
  return useRefreshedQuery((sql) => selectConflicts(sql, limit), limit);
}

export function useConflictCount(): number | undefined {
  return useLiveQuery(countConflicts);
}

export function useLastVersionId(): number {
  return useLiveQuery(selectLastVersionId) ?? 0;
}
