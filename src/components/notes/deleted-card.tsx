import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { View } from "react-native";
import { PlainCard } from "@/components/list/note-card";
import type { Highlights } from "@/components/list/use-highlights";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import { isRescuedText } from "@/core/library/erase";
import type { DeletedNote } from "@/core/notes/deleted-pages";
import { useWaitingChange } from "@/hooks/use-note-actions";
import { fullDate, relativeTime } from "@/lib/times";
import { useType } from "@/stores/types-store";

interface DeletedCardProps {
  note: DeletedNote;
  now: number;
  highlights: Highlights;
  onOpen(): void;
  onRestore(): void;
  onErase(): void;
}

export function DeletedCard(props: DeletedCardProps): ReactElement {
  const { note, now, highlights, onOpen, onRestore, onErase } = props;
  const { t } = useLingui();
  const type = useType(note.typeId);
  const when = relativeTime(note.deletedAt, now);
  const waiting = useWaitingChange(note.id) !== undefined;
  const origin = isRescuedText(note) ? t`Rescued ${when}` : t`Deleted ${when}`;
  return (
    <View
      testID="deleted-card"
      className="mx-4 mb-1.5 overflow-hidden rounded-xl border border-hairline bg-card"
    >
      <Touch className="web:text-start" onPress={onOpen}>
        <PlainCard
          body={note.body}
          source={note.source}
          type={type ?? null}
          when={fullDate(note.createdAt)}
          highlights={highlights}
        />
      </Touch>
      {/* The key tells a second tap that this reused row now belongs to another note. */}
      <View
        key={note.id}
        className="flex-row flex-wrap items-center justify-end border-hairline border-t pl-3.5"
      >
        <Text kind="hint" className="flex-1 basis-16 py-1 text-xs">
          {waiting ? t`Waiting…` : origin}
        </Text>
        <View className="shrink flex-row flex-wrap justify-end">
          <Button
            look="danger"
            label={t`Delete forever`}
            className="min-h-11"
            disabled={waiting}
            onPress={onErase}
          />
          <Button
            look="text"
            label={isRescuedText(note) ? t`Keep` : t`Restore`}
            className="min-h-11"
            disabled={waiting}
            onPress={onRestore}
          />
        </View>
      </View>
    </View>
  );
}
