import { useEffect } from "react";
import { AppState } from "react-native";
import { followLibrary } from "@/core/library/follow";
import type { Change } from "@/core/library/transaction";
import type { NoteStore } from "@/core/note-store";
import { scrubWhenQuiet } from "@/core/notes/quiet-scrub";
import { keepSearchPrepared } from "@/core/query/search/upkeep";
import { deleteCachedFiles } from "@/platform/files";
import { recordProblem } from "@/platform/problem-log";
import { useNoteStore } from "@/providers/library-provider";
import { isFormOpen } from "@/stores/drafts-store";
import { keepWidgetCurrent } from "@/widget/keep-current";

/** Well after the first card, and before most first taps are done. */
const DELAY_MS = 1500;

/** The last export waits in the cache. It goes at the start, and when it may hold erased text. */
async function discardOldExports(changes: Change[]): Promise<void> {
  try {
    if (changes.length === 0 || changes.some((change) => change.erasedText)) deleteCachedFiles();
  } catch (error) {
    recordProblem("discard the last export", error);
  }
}

function keepScrubbed(store: NoteStore): () => void {
  const onError = (error: unknown): void => void recordProblem("clean up", error);
  const { onLeave, stop } = scrubWhenQuiet(store, { isFormOpen, onError });
  const listening = AppState.addEventListener("change", (state) => {
    if (state === "background") onLeave();
  });
  return () => {
    listening.remove();
    stop();
  };
}

/** What the app does for itself once it is up. */
export function useBackgroundWork(): void {
  const store = useNoteStore();
  useEffect(() => keepWidgetCurrent(store), [store]);
  useEffect(
    () => keepSearchPrepared(store, (error) => recordProblem("prepare search", error)),
    [store],
  );
  useEffect(() => followLibrary(store, discardOldExports).stop, [store]);
  useEffect(() => keepScrubbed(store), [store]);
  useEffect(() => {
    // What fails is tried again at the next start.
    const timer = setTimeout(
      () => store.purgeTombstones().catch((error) => recordProblem("clean up", error)),
      DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [store]);
}
