import { useLingui } from "@lingui/react/macro";
import Download from "lucide-react-native/icons/download";
import Upload from "lucide-react-native/icons/upload";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { Group, Row } from "@/components/ui/group";
import { Text } from "@/components/ui/text";
import { BackupStatus } from "./backup-status";
import { forgetBackupResult, isBusy, useBackupState } from "./backup-store";
import { describeOutcome } from "./describe-outcome";
import { describeFileProblem } from "./file-problem";
import { ImportResult } from "./import-result";
import { useBackupActions } from "./use-backup-actions";

function Outcome(): ReactElement {
  const { t } = useLingui();
  const state = useBackupState();
  if (state.status === "imported") return <ImportResult summary={state.summary} />;
  return (
    <>
      <Text kind="error">{describeOutcome(state)}</Text>
      {state.status === "refused" && (
        <Text kind="hint">
          {state.fromOtherApp
            ? t`It looks like another app’s file. Open it with “Bring in notes”.`
            : describeFileProblem(state.problem)}
        </Text>
      )}
    </>
  );
}

export function BackupSection(): ReactElement {
  const { t, i18n } = useLingui();
  const { exportFile, importFile } = useBackupActions();
  const status = useBackupState((state) => state.status);
  const busy = useBackupState(isBusy);
  useEffect(() => forgetBackupResult, []);

  return (
    // Results are memoized as text, which a new language must not inherit.
    <Group key={i18n.locale} label={t`Backup`}>
      <BackupStatus />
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
      {status !== "idle" && !busy && (
        <View className="gap-1 p-3.5">
          <Outcome />
        </View>
      )}
    </Group>
  );
}
