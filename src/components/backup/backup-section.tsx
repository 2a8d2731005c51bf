import { useLingui } from "@lingui/react/macro";
import Download from "lucide-react-native/icons/download";
import Upload from "lucide-react-native/icons/upload";
import { type ReactElement, useEffect } from "react";
import { Group, Row } from "@/components/ui/group";
import { BackupStatus } from "./backup-status";
import { forgetBackupResult, isBusy, useBackupState } from "./backup-store";
import { useBackupActions } from "./use-backup-actions";

export function BackupSection(): ReactElement {
  const { t, i18n } = useLingui();
  const { exportFile, importFile } = useBackupActions();
  const busy = useBackupState(isBusy);
  useEffect(() => forgetBackupResult, []);

  return (
    // The status is memoized as text, which a new language must not inherit.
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
        detail={t`Add the notes from an export`}
        disabled={busy}
        onPress={importFile}
      />
    </Group>
  );
}
