import { followLibrary } from "../library/follow";
import type { Library } from "../library/library";
import { type DueScrub, selectDueScrub } from "../storage/owed-scrub";

const SECOND = 1000;

/**
 * How long the app must have been left alone. A scrub copies the library into memory, and in case
 * that is what keeps ending the app, each try after the third waits twice as long.
 */
function quietSecondsFor({ byPurge, retries }: DueScrub): number {
  return Math.min(600, (byPurge ? 60 : 5) * 2 ** Math.max(0, retries - 2));
}

interface Surroundings {
  /** In a browser, drafts and the library share a thread, so a scrub would hold up a form's draft. */
  isFormOpen(): boolean;
  onError(error: unknown): void;
}

interface QuietScrub {
  /** The person has left the app, so there is no need to wait. */
  onLeave(): void;
  stop(): void;
}

/** Runs each scrub that is due, once no form is open and nothing has used the library for a while. */
export function scrubWhenQuiet(store: Library, { isFormOpen, onError }: Surroundings): QuietScrub {
  let timer: ReturnType<typeof setInterval> | undefined;
  let stopped = false;

  function stopWaiting(): void {
    clearInterval(timer);
    timer = undefined;
  }

  /** One that fails stays owed, for the next erasure or the next start. */
  function scrub(): void {
    stopWaiting();
    store.scrubIfDue().catch(onError);
  }

  async function waitIfDue(): Promise<void> {
    const due = await store.read(selectDueScrub, store.services.now());
    stopWaiting();
    if (!due || stopped) return;
    let [quietSeconds, jobs] = [0, store.jobCount];
    timer = setInterval(() => {
      const isQuiet = store.jobCount === jobs && !store.isBusy && !isFormOpen();
      [quietSeconds, jobs] = [isQuiet ? quietSeconds + 1 : 0, store.jobCount];
      if (quietSeconds >= quietSecondsFor(due)) scrub();
    }, SECOND);
  }

  const following = followLibrary(store, async (changes) => {
    const isStart = changes.length === 0;
    if (isStart || changes.some((change) => change.erasedText)) await waitIfDue().catch(onError);
  });
  return {
    onLeave() {
      if (!isFormOpen()) scrub();
    },
    stop() {
      stopped = true;
      stopWaiting();
      following.stop();
    },
  };
}
