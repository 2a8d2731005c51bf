import { coalesced } from "../coalesced";
import type { Library } from "./library";
import type { Change } from "./transaction";

export interface Following {
  /** Runs the job again, for a reason that is not in the library. */
  refresh(): void;
  stop(): void;
}

/**
 * Runs `job` now, and after every change to the library. Changes that come while it runs are given
 * together to one further call. `job` must not reject.
 */
export function followLibrary(
  store: Library,
  job: (changes: Change[]) => Promise<void>,
): Following {
  const changes: Change[] = [];
  let stopped = false;
  const refresh = coalesced(async () => {
    if (!stopped) await job(changes.splice(0));
  });
  const unsubscribe = store.subscribe((change) => {
    changes.push(change);
    refresh();
  });
  refresh();
  return {
    refresh,
    stop() {
      stopped = true;
      unsubscribe();
    },
  };
}
