import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { toInstant } from "@/core/library/records";
import { useBackupStatus } from "@/hooks/queries/backup";
import { fullTime } from "@/lib/times";
import { useBackupState } from "./backup-store";

/** When the notes last left this device, and how many have not. */
export function BackupStatus(): ReactElement {
  const { t } = useLingui();
  const status = useBackupStatus(useBackupState((state) => state.status));

  function describeLastCopy(): string {
    if (!status?.lastCopy) return t`Never exported or synced`;
    const time = fullTime(toInstant(status.lastCopy.madeAt));
    return status.lastCopy.kind === "export" ? t`Last exported ${time}` : t`Last synced ${time}`;
  }

  const onlyHere = status?.onlyHere ?? 0;
  return (
    <View className="min-h-16 justify-center px-3.5 py-2">
      {status && (
        <>
          <Text>{describeLastCopy()}</Text>
          <Text kind="hint">
            {plural(onlyHere, {
              0: "No note exists only on this device.",
              one: "# note exists only on this device.",
              other: "# notes exist only on this device.",
            })}
          </Text>
        </>
      )}
    </View>
  );
}
