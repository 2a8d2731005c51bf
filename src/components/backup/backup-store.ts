import { create } from "zustand";
import type { FileProblem } from "@/core/backup/export-file";
import type { ImportSummary } from "@/core/backup/import-notes";
import type { PickedFile } from "@/core/files/picked-file";
import type { Cause } from "@/core/problems/cause";

export type BackupState =
  | { status: "idle" | "not-saved" }
  /** The system asks where the export goes. That is not "busy", since iOS may never answer. */
  | { status: "saving" }
  | { status: "export-failed" | "import-failed"; cause: Cause }
  | { status: "exporting" | "importing" }
  | { status: "imported"; summary: ImportSummary }
  /** `otherAppFile` is the file itself, if Bring in notes can read it. */
  | { status: "refused"; problem: FileProblem; otherAppFile: PickedFile | null };

/** Outlives Settings, since an import goes on when the screen is left. */
export const useBackupState = create<BackupState>(() => ({ status: "idle" }));

export function setBackupState(state: BackupState): void {
  useBackupState.setState(state, true);
}

export function isBusy({ status }: BackupState): boolean {
  return status === "exporting" || status === "importing";
}

/** Clears a finished job's result, and leaves a running job alone. */
export function forgetBackupResult(): void {
  if (!isBusy(useBackupState.getState())) setBackupState({ status: "idle" });
}
