import { useEffect, useState } from "react";
import { followLibrary } from "@/core/library/follow";
import type { Filters } from "@/core/query/filters";
import { ReviewSession, type ReviewState } from "@/core/review/review-session";
import { reportFailedRead } from "@/lib/failures";
import { useNoteStore } from "@/providers/library-provider";

/** The card on show, which follows changes to the library, and the way to the next. */
export function useReview(filters: Filters): [ReviewState | undefined, () => void] {
  const store = useNoteStore();
  const [session] = useState(() => new ReviewSession(store));
  const [state, setState] = useState<ReviewState>();

  useEffect(() => {
    const refresh = (): Promise<void> => session.current(filters).then(setState, reportFailedRead);
    return followLibrary(store, refresh).stop;
  }, [store, session, filters]);

  return [state, () => void session.next(filters).then(setState, reportFailedRead)];
}
