import type { ReactElement } from "react";
import { View } from "react-native";
import { PlainCard } from "@/components/list/note-card";
import type { Outlook } from "@/core/importers/add-notes";
import { fullDate } from "@/lib/times";

/** A card as the list will have it, but with its whole date, so that a misread one shows. */
export function PreviewCard({ note, type }: Outlook["samples"][number]): ReactElement {
  return (
    <View testID="preview-card" className="rounded-xl border border-hairline bg-card">
      <PlainCard
        body={note.body}
        source={note.source}
        type={type}
        when={fullDate(note.createdAt)}
      />
    </View>
  );
}
