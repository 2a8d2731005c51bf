import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import type { BackupStatus as Status } from "@/core/backup/last-copy";
import { toInstant } from "@/core/library/records";
import { useBackupStatus } from "@/hooks/queries/backup";
import { fullTime } from "@/lib/times";
import { useBackupState } from "./backup-store";

/** When the notes last left this device, and how many have not. */
export function BackupStatus(): ReactElement {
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
