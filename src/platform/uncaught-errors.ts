import { readProblems, recordProblem } from "./problem-log";

declare const HermesInternal: { enablePromiseRejectionTracker?(options: object): void } | undefined;

/** Adds what nothing else caught to the list of problems. */
export function recordUncaughtErrors(): void {
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    recordProblem("uncaught error", error);
    // A fatal error ends the process, so its record is stored first.
    void readProblems().finally(() => handle(error, isFatal));
  });
  // React Native tracks rejections itself, but only in development.
  if (__DEV__ || typeof HermesInternal === "undefined") return;
  HermesInternal.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id: number, error: unknown) => recordProblem("unhandled rejection", error),
  });
}
