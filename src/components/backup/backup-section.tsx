import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import Download from "lucide-react-native/icons/download";
import Upload from "lucide-react-native/icons/upload";
import type { ReactElement } from "react";
import { useEffect } from "react";
import { View } from "react-native";
import { Group, Row } from "@/components/ui/group";
import { Text } from "@/components/ui/text";
import type { BackupStatus as Status } from "@/core/backup/last-copy";
import { toInstant } from "@/core/library/records";
import { useBackupStatus } from "@/hooks/queries/backup";
import { fullTime } from "@/lib/times";
import { forgetBackupResult, isBusy, useBackupState } from "./backup-store";
import { useBackupActions } from "./use-backup-actions";

/** When the notes last left this device, and how many have not. */
function BackupStatus(): ReactElement {
  const { t } = useLingui();
  const status = useBackupStatus(useBackupState((state) => state.status));

  function describeLastCopy({ lastCopy, notes }: Status): string {
    if (!lastCopy) return notes === 0 ? t`Nothing to back up yet` : t`Never exported or synced`;
    const time = fullTime(toInstant(lastCopy.madeAt));
    return lastCopy.kind === "export" ? t`Last exported ${time}` : t`Last synced ${time}`;
  }

  function describeOnlyHere({ lastCopy, onlyHere }: Status): string {
    if (onlyHere === 0) {
      return lastCopy
        ? t`Every note has a copy elsewhere.`
        : t`Every note is also in a file that you imported.`;
    }
    return plural(onlyHere, {
      one: "# note exists only on this device.",
      other: "# notes exist only on this device.",
    });
  }

  return (
    <View className="min-h-16 justify-center px-3.5 py-2">
      {status && <Text>{describeLastCopy(status)}</Text>}
      {status && status.notes > 0 && <Text kind="hint">{describeOnlyHere(status)}</Text>}
    </View>
  );
}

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
