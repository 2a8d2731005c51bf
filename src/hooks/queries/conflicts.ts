import type { Note } from "@/core/library/records";
import { countConflicts, selectConflicts } from "@/core/notes/conflict-list";
import { useLiveQuery } from "./use-live-query";

export function useConflicts(limit: number): Note[] | undefined {
  return useLiveQuery(selectConflicts, limit);
}

export function useConflictCount(): number | undefined {
  return useLiveQuery(countConflicts);
}
