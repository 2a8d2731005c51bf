import { InvalidExportError } from "@/core/backup/export-file";
import { exportFileName, exportNotes } from "@/core/backup/export-notes";
import { type ImportSummary, importNotes } from "@/core/backup/import-notes";
import { restoreFromFile } from "@/core/backup/take-offers";
import type { OnProgress } from "@/core/library/progress";
import { attempt } from "@/hooks/attempt";
import { paintProgress } from "@/lib/paint-progress";
import { shareNewFile, withPickedFile } from "@/platform/files";
import { recordProblem } from "@/platform/problem-log";
import { useNoteStore } from "@/providers/library-provider";
import { setBackupState } from "./backup-store";

interface BackupActions {
  exportFile(): Promise<void>;
  importFile(): Promise<void>;
  restoreDeleted(summary: ImportSummary): Promise<void>;
}

function begin(status: "exporting" | "importing"): OnProgress {
  setBackupState({ status, done: 0 });
  return paintProgress((done) => setBackupState({ status, done }));
}

export function useBackupActions(): BackupActions {
  const store = useNoteStore();
  return {
    exportFile() {
      const onProgress = begin("exporting");
      return shareNewFile(exportFileName(new Date()), (write) =>
        exportNotes(store, write, onProgress),
      ).then(
        () => setBackupState({ status: "idle" }),
        (error: unknown) =>
          setBackupState({ status: "export-failed", cause: recordProblem("export", error) }),
      );
    },

    importFile: () =>
      withPickedFile((file) => importNotes(store, file, begin("importing"))).then(
        (summary) => {
          if (summary) setBackupState({ status: "imported", summary, restored: 0 });
        },
        (error: unknown) =>
          setBackupState(
            error instanceof InvalidExportError
              ? { status: "refused", problem: error.problem }
              : { status: "import-failed", cause: recordProblem("import", error) },
          ),
      ),

    async restoreDeleted(summary) {
      const restored = await attempt("restore from a file", (onProgress) =>
        restoreFromFile(store, onProgress),
      );
      if (restored === undefined) return;
      setBackupState({ status: "imported", summary: { ...summary, deletedHere: 0 }, restored });
    },
  };
}
