/**
 * Runs `job` one at a time. Calls that come during a run become a single further run, so quick
 * typing builds no backlog and an older result can never arrive last. `job` must not reject.
 */
export function coalesced(job: () => Promise<void>): () => void {
  let running = false;
  let wanted = false;

  async function drain(): Promise<void> {
    running = true;
    while (wanted) {
      wanted = false;
      await job();
    }
    running = false;
  }

  return () => {
    wanted = true;
    if (!running) void drain();
  };
}
