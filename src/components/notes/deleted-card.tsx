import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { DeletedNote } from "@/core/notes/trash";
import { previewText } from "@/core/text/preview";
import { relativeTime } from "@/lib/times";

interface DeletedCardProps {
  note: DeletedNote;
  now: number;
  onRestore(): void;
  onErase(): void;
}

export function DeletedCard({ note, now, onRestore, onErase }: DeletedCardProps): ReactElement {
  const { t } = useLingui();
  const when = relativeTime(note.deletedAt, now);
  return (
    <View
      testID="deleted-card"
      className="mx-4 mb-2.5 rounded-2xl border border-hairline bg-card pt-3.5"
    >
      <Text numberOfLines={4} className="px-4">
        {previewText(note.body)}
      </Text>
      <Text kind="hint" className="px-4 pt-1 text-xs">
        {t`Deleted ${when}`}
      </Text>
      <View className="flex-row flex-wrap justify-end px-1">
        <Button look="danger" label={t`Delete forever`} onPress={onErase} />
        <Button look="text" label={t`Restore`} onPress={onRestore} />
      </View>
    </View>
  );
}
