import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { InvalidExportError } from "@/core/backup/export-file";
import { exportFileName, exportNotes } from "@/core/backup/export-notes";
import { importNotes } from "@/core/backup/import-notes";
import { recordExport } from "@/core/backup/last-copy";
import type { PickedFile } from "@/core/files/picked-file";
import { isFromAnotherApp } from "@/core/importers/open-file";
import { CancelledError } from "@/core/library/progress";
import type { NoteStore } from "@/core/note-store";
import { showSnack } from "@/lib/snackbar";
import { saveNewFile, withPickedFile } from "@/platform/files";
import { recordProblem } from "@/platform/problem-log";
import { useNoteStore } from "@/providers/library-provider";
import { withProgress } from "@/stores/work-store";
import { type BackupState, setBackupState } from "./backup-store";
import { describeOutcome } from "./phrases";

interface BackupActions {
  exportFile(): Promise<void>;
  importFile(): Promise<void>;
  /** For a file that was picked elsewhere. Settings shows the result. */
  importPicked(file: PickedFile): Promise<void>;
}

async function runExport(store: NoteStore): Promise<BackupState> {
  setBackupState({ status: "exporting" });
  try {
    const exported = await saveNewFile(exportFileName(new Date()), async (write) => {
      const written = await withProgress(t`Exporting…`, (onProgress) =>
        exportNotes(store, write, onProgress),
      );
      setBackupState({ status: "saving" });
      return written;
    });
    if (!exported) return { status: "not-saved" };
    // The file is out, so this cannot make the export a failure.
    await recordExport(store, exported.until).catch((error: unknown) =>
      recordProblem("note an export", error),
    );
  } catch (error) {
    if (!(error instanceof CancelledError)) {
      return { status: "export-failed", cause: recordProblem("export", error) };
    }
    showSnack(t`Cancelled. No file was made.`);
  }
  return { status: "idle" };
}

async function readIn(store: NoteStore, file: PickedFile): Promise<BackupState> {
  setBackupState({ status: "importing" });
  try {
    const summary = await withProgress(t`Importing…`, (onProgress) =>
      importNotes(store, file, onProgress),
    );
    return { status: "imported", summary };
  } catch (error) {
    if (!(error instanceof InvalidExportError)) throw error;
    return {
      status: "refused",
      problem: error.problem,
      otherAppFile: (await isFromAnotherApp(file)) ? file : null,
    };
  }
}

/** Null when no file was chosen. */
async function runImport(importing: Promise<BackupState | null>): Promise<BackupState | null> {
  try {
    return await importing;
  } catch (error) {
    if (!(error instanceof CancelledError)) {
      return { status: "import-failed", cause: recordProblem("import", error) };
    }
    showSnack(t`Cancelled. Nothing was changed.`);
    return { status: "idle" };
  }
}

export function useBackupActions(): BackupActions {
  const store = useNoteStore();
  const navigation = useNavigation();

  function finish(outcome: BackupState | null): void {
    if (!outcome) return;
    setBackupState(outcome);
    const message = describeOutcome(outcome);
    const isInView = navigation.getState()?.routes.at(-1)?.name === "Settings";
    if (message && !isInView) showSnack(message);
  }

  return {
    exportFile: () => runExport(store).then(finish),
    importFile: () => runImport(withPickedFile((file) => readIn(store, file))).then(finish),
    importPicked: (file) => runImport(readIn(store, file)).then(finish),
  };
}
