import { useLingui } from "@lingui/react/macro";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { showForm } from "@/components/editor/draft-routes";
import { Byline, References } from "@/components/notes/byline";
import { ConflictNotice } from "@/components/notes/conflict-notice";
import { EarlierVersions } from "@/components/notes/earlier-versions";
import { MissingNote } from "@/components/notes/missing-note";
import { NoteBody } from "@/components/notes/note-body";
import { WaitingForLibrary } from "@/components/notes/waiting-for-library";
import { ShareNoteButton } from "@/components/sharing/send-actions";
import { ListenAction } from "@/components/speech/listen-action";
import { Action, ActionBar } from "@/components/ui/action-bar";
import { Header, Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import type { Note } from "@/core/library/records";
import { type Filters, NO_FILTERS } from "@/core/query/filters";
import { copyText } from "@/hooks/copy-text";
import { handOverNote, useNote } from "@/hooks/queries/notes";
import { useNoteActions, useWaitingChange } from "@/hooks/use-note-actions";
import { useOwnScreen } from "@/hooks/use-own-screen";
import type { ScreenProps } from "@/lib/routes";
import { setFilters } from "@/stores/list-store";

interface LiveNoteProps extends Pick<ScreenProps<"Note">, "navigation"> {
  note: Note;
}

/** Every command here takes the note that is drawn, and never the route's id. */
function LiveNote({ note, navigation }: LiveNoteProps): ReactElement {
  const { t } = useLingui();
  const { remove } = useNoteActions();
  const { close } = useOwnScreen();
  const deleting = useWaitingChange(note.id) === "delete";

  function showInList(filters: Partial<Filters>): void {
    setFilters({ ...NO_FILTERS, ...filters });
    navigation.popTo("Notes");
  }
  // In quotes, "#focus" does not find "#focused".
  const searchFor = (tag: string): void => showInList({ search: `"${tag}"` });

  function edit(comment: boolean): void {
    handOverNote(note);
    navigation.dispatch(showForm({ kind: "edit", id: note.id }, comment ? { comment } : undefined));
  }

  return (
    <>
      <ScrollView contentContainerClassName="px-5 pt-3 pb-8">
        <NoteBody note={note} disabled={deleting} onTag={searchFor} />
        <Touch
          disabled={deleting}
          className="mt-1 min-h-11 justify-center self-start rounded-md"
          onPress={() => edit(true)}
        >
          <Text kind="label" className="text-accent-ink">{t`Add a comment`}</Text>
        </Touch>
        <View className="mt-2 gap-5 border-hairline border-t pt-2">
          <Byline note={note} onFilter={showInList}>
            <References note={note} onTag={searchFor} />
          </Byline>
          <EarlierVersions note={note} />
        </View>
      </ScrollView>
      <ActionBar>
        <ListenAction note={note} />
        <Action label={t`Edit`} icon={Pencil} disabled={deleting} onPress={() => edit(false)} />
        <Action label={t`Copy`} icon={Copy} onPress={() => copyText(note.body)} />
        <Action
          label={t`Delete`}
          icon={Trash}
          destructive
          waiting={deleting}
          onPress={async () => (await remove([note.id])) && close()}
        />
      </ActionBar>
    </>
  );
}

export function NoteScreen({ route, navigation }: ScreenProps<"Note">): ReactElement {
  const { t } = useLingui();
  const note = useNote(route.params.id);
  const live = note?.deleted ? null : note;
  return (
    <Screen>
      <Header title={t`Note`}>{live && <ShareNoteButton note={live} />}</Header>
      {note === undefined && <WaitingForLibrary />}
      {note && <ConflictNotice note={note} />}
      {(note === null || note?.deleted) && <MissingNote tombstone={note} />}
      {live && <LiveNote note={live} navigation={navigation} />}
    </Screen>
  );
}
