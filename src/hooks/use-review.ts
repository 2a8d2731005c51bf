import { useEffect, useState } from "react";
import { coalesced } from "@/core/coalesced";
import type { Filters } from "@/core/notes/filters";
import { ReviewSession, type ReviewState } from "@/core/review/review-session";
import { reportFailedRead } from "@/lib/snackbar";
import { useNoteStore } from "@/providers/library-provider";

/** The card on show, which follows changes to the library, and the way to the next. */
export function useReview(filters: Filters): [ReviewState | undefined, () => void] {
  const store = useNoteStore();
  const [session] = useState(() => new ReviewSession(store));
  const [state, setState] = useState<ReviewState>();

  useEffect(() => {
    const refresh = coalesced(() => session.current(filters).then(setState, reportFailedRead));
    refresh();
    return store.subscribe(refresh);
  }, [store, session, filters]);

  return [state, () => void session.next(filters).then(setState, reportFailedRead)];
}
