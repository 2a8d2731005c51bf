import { type DeletedNote, selectDeleted } from "@/core/notes/trash";
import { useLiveQuery } from "./use-live-query";

export function useDeletedNotes(limit: number): DeletedNote[] | undefined {
  return useLiveQuery(selectDeleted, limit);
}
