import { failureOf } from "@/core/sync/sync-error";
import { recordProblem } from "@/platform/problem-log";

/** Lists a sync's failure under About, unless it was the person's own doing. */
export function recordSyncProblem(role: "host" | "join", error: unknown): void {
  const { problem } = failureOf(error);
  if (problem === "cancelled" || problem === "wrong-code" || problem === "last-wrong-code") return;
  recordProblem(`${role} a sync (${problem})`, error);
}
