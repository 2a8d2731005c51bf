import { useLingui } from "@lingui/react/macro";
import Download from "lucide-react-native/icons/download";
import Upload from "lucide-react-native/icons/upload";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { Group, Row } from "@/components/ui/group";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { describeCause } from "@/lib/failures";
import { forgetBackupResult, useBackupState } from "./backup-store";
import { describeFileProblem } from "./file-problem";
import { ImportResult } from "./import-result";
import { useBackupActions } from "./use-backup-actions";

function Outcome(): ReactElement | null {
  const { t } = useLingui();
  const state = useBackupState();
  const { restoreDeleted } = useBackupActions();
  const reason = "cause" in state ? describeCause(state.cause) : "";
  switch (state.status) {
    case "idle":
      return null;
    case "exporting":
      return <ProgressBar label={t`Exporting…`} done={state.done} />;
    case "importing":
      return <ProgressBar label={t`Importing…`} done={state.done} />;
    case "imported":
      return <ImportResult {...state} onRestore={() => restoreDeleted(state.summary)} />;
    case "refused":
      return (
        <>
          <Text kind="error">{t`This file is not a valid notes export`}</Text>
          <Text kind="hint">{describeFileProblem(state.problem)}</Text>
        </>
      );
    case "export-failed":
      return <Text kind="error">{t`Could not export. ${reason}`}</Text>;
    case "import-failed":
      return <Text kind="error">{t`Could not import, and nothing changed. ${reason}`}</Text>;
  }
}

export function BackupSection(): ReactElement {
  const { t } = useLingui();
  const { exportFile, importFile } = useBackupActions();
  const status = useBackupState((state) => state.status);
  const busy = status === "exporting" || status === "importing";
  useEffect(() => forgetBackupResult, []);

  return (
    <Group label={t`Backup`}>
      <Row
        icon={Upload}
        label={t`Export`}
        detail={t`Save all notes to a file`}
        disabled={busy}
        onPress={exportFile}
      />
      <Row
        icon={Download}
        label={t`Import`}
        detail={t`Merge in notes from a file`}
        disabled={busy}
        onPress={importFile}
      />
      {status !== "idle" && (
        <View className="gap-1 p-3.5">
          <Outcome />
        </View>
      )}
    </Group>
  );
}
