import { useLingui } from "@lingui/react/macro";
import { FlashList } from "@shopify/flash-list";
import BookOpen from "lucide-react-native/icons/book-open";
import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import { type ReactElement, useState } from "react";
import { WaitingForLibrary } from "@/components/notes/waiting-for-library";
import { BookNote } from "@/components/reading/book-note";
import { useBook } from "@/components/reading/use-book";
import { useSendNotes } from "@/components/sharing/use-send-notes";
import { Button, IconButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Header, Screen } from "@/components/ui/screen";
import type { Note } from "@/core/library/records";
import { handOverNote } from "@/hooks/queries/notes";
import { useWaiting } from "@/hooks/use-waiting";
import { reportFailedRead } from "@/lib/failures";
import type { ScreenProps } from "@/lib/routes";
import { currentFilters } from "@/stores/list-store";

export function ReadScreen({ navigation }: ScreenProps<"Read">): ReactElement {
  const { t } = useLingui();
  // A note that is saved meanwhile can clear the list's filters, and must not close the book.
  const [filters] = useState(currentFilters);
  const { start, readOn, allIds } = useBook(filters);
  const send = useSendNotes("given");
  const [sending, run] = useWaiting();
  const notes = start?.notes ?? [];

  const sendAll = (way: "copy" | "share"): void =>
    run(() => allIds().then((ids) => send(way, ids), reportFailedRead));

  function open(note: Note): void {
    handOverNote(note);
    navigation.navigate("Note", { id: note.id });
  }

  function renderNote({ item, index }: { item: Note; index: number }): ReactElement {
    const opensSource = item.source !== notes[index - 1]?.source;
    const total = opensSource ? start?.totals.get(item.source) : undefined;
    return <BookNote note={item} sourceTotal={total} onOpen={open} />;
  }

  return (
    <Screen>
      <Header title={t`Read`}>
        {notes.length > 0 && (
          <>
            <IconButton
              label={t`Copy`}
              icon={Copy}
              disabled={sending}
              onPress={() => sendAll("copy")}
            />
            <IconButton
              label={t`Share`}
              icon={Share2}
              disabled={sending}
              onPress={() => sendAll("share")}
            />
          </>
        )}
      </Header>
      {start === undefined && <WaitingForLibrary />}
      {start === null && (
        <EmptyState icon={BookOpen} title={t`These notes could not be read`}>
          <Button label={t`Try again`} onPress={readOn} />
        </EmptyState>
      )}
      {start?.notes.length === 0 && (
        <EmptyState
          icon={BookOpen}
          title={t`Nothing to read here`}
          hint={t`Choose a source in the list, then tap Read.`}
        />
      )}
      {notes.length > 0 && (
        <FlashList
          testID="read-list"
          data={notes}
          keyExtractor={(note) => note.id}
          renderItem={renderNote}
          onEndReached={readOn}
          onEndReachedThreshold={2}
          contentContainerStyle={{ paddingBottom: 64 }}
        />
      )}
    </Screen>
  );
}
