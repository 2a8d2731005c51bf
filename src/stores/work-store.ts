import { create } from "zustand";
import { CancelledError, type OnProgress } from "@/core/library/progress";
import { paintProgress } from "@/lib/paint-progress";

/** Work that ends sooner is never shown. */
const NOTICEABLE_MS = 400;

export interface Work {
  id: symbol;
  label: string;
  done: number;
  cancel(): void;
}

/** The long jobs under way, the first begun first. */
export const useWork = create<{ jobs: Work[] }>(() => ({ jobs: [] }));

function setJobs(change: (jobs: Work[]) => Work[]): void {
  useWork.setState(({ jobs }) => ({ jobs: change(jobs) }));
}

/**
 * Shows a job's progress and a Cancel, on whichever screen is open, once it has taken a moment.
 * After Cancel, the job's next report of progress throws a `CancelledError`. `signal` is for a job
 * that waits without reporting.
 */
export async function withProgress<Result>(
  label: string,
  job: (onProgress: OnProgress, signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const cancelling = new AbortController();
  let work: Work = {
    id: Symbol(label),
    label,
    done: 0,
    cancel: () => cancelling.abort(),
  };
  const paint = paintProgress((done) => {
    work = { ...work, done };
    setJobs((jobs) => jobs.map((shown) => (shown.id === work.id ? work : shown)));
  });
  const timer = setTimeout(() => setJobs((jobs) => [...jobs, work]), NOTICEABLE_MS);
  try {
    return await job(async (done) => {
      await paint(done);
      if (cancelling.signal.aborted) throw new CancelledError();
    }, cancelling.signal);
  } finally {
    clearTimeout(timer);
    setJobs((jobs) => jobs.filter(({ id }) => id !== work.id));
  }
}
