import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import type { Outlook } from "@/core/importers/add-notes";
import { previewText } from "@/core/text/preview";
import { fullTime } from "@/lib/times";

export function PreviewCard({ note, type }: Outlook["samples"][number]): ReactElement {
  const date = fullTime(note.createdAt);
  const labels = [type?.name, note.source, date].filter(Boolean).join(" · ");
  return (
    <View
      testID="preview-card"
      className="gap-1.5 rounded-xl border border-hairline bg-card px-3.5 py-2.5"
    >
      <Text numberOfLines={4}>{previewText(note.body)}</Text>
      {labels !== "" && <Text kind="hint">{labels}</Text>}
    </View>
  );
}
