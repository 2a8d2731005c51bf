import { t } from "@lingui/core/macro";
import { CancelledError, type OnProgress } from "@/core/library/progress";
import { reportFailedWrite } from "@/lib/failures";
import { showSnack } from "@/lib/snackbar";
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

export function offerUndo(message: string, undo: Command<unknown>): void {
  showSnack(message, { label: t`Undo`, run: () => void attempt("undo", undo) });
}
