/** Told the finished share of a long job, from 0 to 1. The job waits, so a screen can paint. */
export type OnProgress = (done: number) => void | Promise<void>;

/** Reports one step of a job as the stretch `from` to `to` of the whole. */
export function stretch(onProgress: OnProgress | undefined, from: number, to: number): OnProgress {
  return (done) => onProgress?.(from + done * (to - from));
}
