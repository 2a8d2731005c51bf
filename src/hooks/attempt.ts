import { t } from "@lingui/core/macro";
import { CancelledError, type OnProgress } from "@/core/library/progress";
import type { Undoable } from "@/core/library/undo";
import { reportFailedWrite } from "@/lib/failures";
import { showSnack } from "@/lib/snackbar";
import { rememberFilters } from "@/stores/list-store";
import { withProgress } from "@/stores/work-store";

type Command<Result> = (onProgress: OnProgress) => Promise<Result>;

/**
 * Runs a command, with progress and Cancel if it is slow. If it fails or is cancelled, the person
 * is told and the result is undefined. `place` names it in the list of problems.
 */
export async function attempt<Result>(
  place: string,
  command: Command<Result>,
): Promise<Result | undefined> {
  try {
    return await withProgress(t`Working…`, command);
  } catch (error) {
    if (error instanceof CancelledError) showSnack(t`Cancelled. Nothing was changed.`);
    else reportFailedWrite(place, error);
    return undefined;
  }
}

/**
 * `attempt`, followed by a message with Undo. The Undo also brings back the filters that the
 * command dropped or moved, and is withdrawn once a later change has made it untrue. Gives
 * whether the command was done.
 */
export async function attemptWithUndo(
  place: string,
  command: Command<Undoable>,
  describe: (count: number) => string,
): Promise<boolean> {
  const restoreFilters = rememberFilters();
  const done = await attempt(place, command);
  if (!done) return false;
  showSnack(describe(done.count), {
    label: t`Undo`,
    run: () => void attempt("undo", (onProgress) => done.undo(onProgress).then(restoreFilters)),
    whenUntrue: done.whenUntrue,
  });
  return true;
}
