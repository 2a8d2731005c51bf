import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import type { Note } from "@/core/library/records";
import { previewText } from "@/core/text/preview";

export function ConflictCard({ note, onPress }: { note: Note; onPress(): void }): ReactElement {
  const { t } = useLingui();
  return (
    <Touch
      testID="conflict-card"
      className="mx-4 mb-2 min-h-12 justify-center gap-1 rounded-2xl border border-hairline bg-card px-4 py-3"
      onPress={onPress}
    >
      <Text numberOfLines={3}>{previewText(note.body)}</Text>
      {note.deleted && (
        <Text kind="hint" className="text-xs">
          {t`Recently deleted`}
        </Text>
      )}
    </Touch>
  );
}
