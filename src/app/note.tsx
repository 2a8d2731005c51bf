import { useLingui } from "@lingui/react/macro";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { showForm } from "@/components/editor/draft-routes";
import { Byline } from "@/components/notes/byline";
import { ConflictNotice } from "@/components/notes/conflict-notice";
import { EarlierVersions } from "@/components/notes/earlier-versions";
import { MissingNote } from "@/components/notes/missing-note";
import { NoteBody } from "@/components/notes/note-body";
import { ShareNoteButton } from "@/components/sharing/send-actions";
import { ListenAction } from "@/components/speech/listen-action";
import { Action, ActionBar } from "@/components/ui/action-bar";
import { Header, Page, Screen } from "@/components/ui/screen";
import type { Note } from "@/core/library/records";
import { type Filters, NO_FILTERS } from "@/core/query/filters";
import { copyText } from "@/hooks/copy-text";
import { handOverNote, useNote } from "@/hooks/queries/notes";
import { useNoteActions } from "@/hooks/use-note-actions";
import type { ScreenProps } from "@/lib/routes";
import { setFilters } from "@/stores/list-store";

export function NoteScreen({ route, navigation }: ScreenProps<"Note">): ReactElement {
  const { t } = useLingui();
  const { id } = route.params;
  const note = useNote(id);
  const { remove } = useNoteActions();

  function showInList(label: Partial<Filters>): void {
    setFilters({ ...NO_FILTERS, ...label });
    navigation.popTo("Notes");
  }

  function edit(shown: Note): void {
    handOverNote(shown);
    navigation.dispatch(showForm({ kind: "edit", id }));
  }

  return (
    <Screen>
      <Header title={t`Note`}>{note && !note.deleted && <ShareNoteButton id={id} />}</Header>
      {note && <ConflictNotice note={note} />}
      {(note === null || note?.deleted) && <MissingNote tombstone={note} />}
      {note && !note.deleted && (
        <>
          <Page>
            <NoteBody note={note} />
            <Byline note={note} onFilter={showInList} />
            <EarlierVersions note={note} />
          </Page>
          <ActionBar>
            <ListenAction text={note.body} />
            <Action label={t`Edit`} icon={Pencil} onPress={() => edit(note)} />
            <Action label={t`Copy`} icon={Copy} onPress={() => copyText(note.body)} />
            <Action
              label={t`Delete`}
              icon={Trash}
              destructive
              onPress={async () => (await remove([id])) && navigation.goBack()}
            />
          </ActionBar>
        </>
      )}
    </Screen>
  );
}
