import { recordProblem } from "./problem-log";

export function recordUncaughtErrors(): void {
  addEventListener("error", ({ error }) => error && recordProblem("uncaught error", error));
  addEventListener("unhandledrejection", ({ reason }) =>
    recordProblem("unhandled rejection", reason),
  );
}
