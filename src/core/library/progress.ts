import { inBatches } from "../storage/sql";

/**
 * Told the finished share of a long job, from 0 to 1. The job waits for it, so a screen can paint.
 * It throws a `CancelledError` to stop the job, whose transaction then rolls back.
 */
export type OnProgress = (done: number) => void | Promise<void>;

export class CancelledError extends Error {
  constructor() {
    super("The person cancelled the work.");
  }
}

/** Reports one step of a job as the part from `from` to `to` of the whole. */
export function progressBetween(
  onProgress: OnProgress | undefined,
  from: number,
  to: number,
): OnProgress {
  return (done) => onProgress?.(from + done * (to - from));
}

/** Gives `items` a batch at a time, and reports the progress once the caller is done with each. */
export async function* inSteps<Item>(
  items: readonly Item[],
  onProgress: OnProgress | undefined,
): AsyncIterable<Item[]> {
  let done = 0;
  for (const batch of inBatches(items)) {
    yield batch;
    done += batch.length;
    await onProgress?.(done / items.length);
  }
}
