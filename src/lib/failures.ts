import { t } from "@lingui/core/macro";
import type { Cause } from "@/core/problems/cause";
import { recordProblem } from "@/platform/problem-log";
import { showSnack } from "./snackbar";

/** Why something failed and what to do, to follow a sentence that says what failed. */
export function describeCause(cause: Cause): string {
  return {
    "disk-full": t`The device is out of space. Free some, then try again.`,
    damaged: t`The file that holds your notes is damaged.`,
    locked: t`Another program is using the file. Try again in a moment.`,
    "not-allowed": t`The system did not allow the app to use the file.`,
    "out-of-memory": t`The device ran out of memory. Close other apps, then try again.`,
    "file-missing": t`The file is no longer there.`,
    storage: t`The device’s storage reported an error. Restart the app, then try again.`,
    "note-gone": t`The note no longer exists.`,
    "type-gone": t`The type no longer exists.`,
    "name-taken": t`Another type has that name.`,
    unexpected: t`The app met a fault of its own. Settings lists it under Recent problems.`,
  }[cause];
}

export function reportFailedWrite(place: string, error: unknown): void {
  const reason = describeCause(recordProblem(place, error));
  showSnack(t`Could not save the change. ${reason}`);
}

export function reportFailedRead(error: unknown): void {
  const reason = describeCause(recordProblem("read notes", error));
  showSnack(t`Could not read your notes. ${reason}`);
}
