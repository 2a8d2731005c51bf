import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { EARLY_DATE, type IncomingNote } from "@/core/importers/preview";
import { toInstant } from "@/core/library/records";
import { previewText } from "@/core/text/preview";
import { fullTime } from "@/lib/times";
import { ownTypes } from "./phrases";

export function PreviewCard({ note }: { note: IncomingNote }): ReactElement {
  const type = typeof note.type === "string" ? ownTypes()[note.type] : note.type;
  const date = note.stamp !== EARLY_DATE && fullTime(toInstant(note.createdAt));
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
