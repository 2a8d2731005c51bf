import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { ImportSummary } from "@/core/backup/import-notes";

interface ImportResultProps {
  summary: ImportSummary;
  restored: number;
  onRestore(): void;
}

export function ImportResult({ summary, restored, onRestore }: ImportResultProps): ReactElement {
  const { t } = useLingui();
  const { added, updated, skipped } = summary;
  const deleted = summary.deletedHere;
  return (
    <View role="status" aria-live="polite" className="gap-2">
      <Text kind="label">{t`Import done: added ${added}, updated ${updated}, skipped ${skipped}`}</Text>
      {deleted > 0 && (
        <>
          <Text kind="hint">
            {plural(deleted, {
              one: "# note in this file was deleted here.",
              other: "# notes in this file were deleted here.",
            })}
          </Text>
          <Button look="tonal" label={t`Restore`} className="self-start" onPress={onRestore} />
        </>
      )}
      {restored > 0 && (
        <Text kind="hint">
          {plural(restored, { one: "# deleted note is back.", other: "# deleted notes are back." })}
        </Text>
      )}
    </View>
  );
}
