import { useEffect } from "react";
import { followLibrary } from "@/core/library/follow";
import type { Change } from "@/core/library/transaction";
import { keepSearchPrepared } from "@/core/query/search/upkeep";
import { discardExports } from "@/platform/files";
import { recordProblem } from "@/platform/problem-log";
import { useNoteStore } from "@/providers/library-provider";
import { keepWidgetCurrent } from "@/widget/keep-current";

/** Well after the first card, and before most first taps are done. */
const DELAY_MS = 1500;

/** The last export waits in the cache, and may hold the text that was erased. */
async function discardExportsOfErased(changes: Change[]): Promise<void> {
  try {
    if (changes.some((change) => change.erasedText)) discardExports();
  } catch (error) {
    recordProblem("discard the last export", error);
  }
}

/** What the app does for itself once it is up. */
export function useBackgroundWork(): void {
  const store = useNoteStore();
  useEffect(() => keepWidgetCurrent(store), [store]);
  useEffect(
    () => keepSearchPrepared(store, (error) => recordProblem("prepare search", error)),
    [store],
  );
  useEffect(() => followLibrary(store, discardExportsOfErased).stop, [store]);
  useEffect(() => {
    async function cleanUp(): Promise<void> {
      discardExports();
      await store.purgeTombstones();
    }
    // What fails is tried again at the next start.
    const timer = setTimeout(
      () => cleanUp().catch((error) => recordProblem("clean up", error)),
      DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [store]);
}
