import { causeIn, type Problem } from "@/core/problems/problem";
import { failureOf, SYNC_PROBLEMS, type SyncFailure } from "@/core/sync/sync-error";
import { recordProblem } from "@/platform/problem-log";

/** Lists a sync's failure under Recent problems, unless it was the person's own doing. */
export function recordSyncProblem(role: "host" | "join", error: unknown): void {
  const { problem, cause } = failureOf(error);
  if (problem === "cancelled" || problem === "wrong-code" || problem === "last-wrong-code") return;
  recordProblem(`${role} a sync (${problem})`, error, cause ?? problem);
}

/** Reads back what `recordSyncProblem` stored, if the fault lay between the two devices. */
export function syncFailureIn(stored: Problem): SyncFailure | undefined {
  const problem = SYNC_PROBLEMS.find((name) => stored.place.endsWith(`sync (${name})`));
  return problem && { problem, cause: causeIn(stored) };
}
