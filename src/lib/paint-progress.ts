import { AppState } from "react-native";
import type { OnProgress } from "@/core/library/progress";

const PAINT_INTERVAL = 100;

/** Passes a job's progress to `show`, and pauses the job now and then so that it is drawn. */
export function paintProgress(show: (done: number) => void): OnProgress {
  // From now, so that a short job is never paused.
  let paintedAt = performance.now();
  return async (done) => {
    // In the background timers stall, and the job with them.
    if (AppState.currentState === "background") return;
    if (performance.now() - paintedAt < PAINT_INTERVAL) return;
    show(done);
    await new Promise((resolve) => setTimeout(resolve));
    paintedAt = performance.now();
  };
}
