import { useLingui } from "@lingui/react/macro";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { EarlierVersions } from "@/components/notes/earlier-versions";
import { LinkedText } from "@/components/notes/linked-text";
import { MissingNote } from "@/components/notes/missing-note";
import { NoteFacts } from "@/components/notes/note-facts";
import { ListenAction } from "@/components/speech/listen-action";
import { Action, ActionBar } from "@/components/ui/action-bar";
import { Header, Page, Screen } from "@/components/ui/screen";
import { copyText } from "@/hooks/copy-text";
import { useNote } from "@/hooks/queries/notes";
import { useNoteActions } from "@/hooks/use-note-actions";
import type { ScreenProps } from "@/lib/routes";

export function NoteScreen({ route, navigation }: ScreenProps<"Note">): ReactElement {
  const { t } = useLingui();
  const { id } = route.params;
  const note = useNote(id);
  const { remove } = useNoteActions();

  return (
    <Screen>
      <Header title={t`Note`} />
      {(note === null || note?.deleted) && <MissingNote tombstone={note} />}
      {note && !note.deleted && (
        <>
          <Page>
            <LinkedText text={note.body} />
            <NoteFacts note={note} />
            <EarlierVersions note={note} />
          </Page>
          <ActionBar>
            <ListenAction text={note.body} />
            <Action
              label={t`Edit`}
              icon={Pencil}
              // Back to this note's editor if one is open, since two would share one draft.
              onPress={() => navigation.navigate("Edit", { id }, { pop: true })}
            />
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
