import { useLingui } from "@lingui/react/macro";
import { type ReactElement, useState } from "react";
import { NoteForm } from "@/components/editor/note-form";
import { MissingNote } from "@/components/notes/missing-note";
import { Header, Screen } from "@/components/ui/screen";
import { editDraft } from "@/core/capture/starting-drafts";
import { useNote } from "@/hooks/queries/notes";
import type { ScreenProps } from "@/lib/routes";
import { draftStore } from "@/stores/drafts-store";

export function EditScreen({ route }: ScreenProps<"Edit">): ReactElement {
  const { t } = useLingui();
  const [id] = useState(route.params.id);
  const note = useNote(id);
  // Once begun, the form stays, also if a sync deletes the note under it.
  const [draft, setDraft] = useState(() => draftStore().find(id));
  if (!draft && note && !note.deleted) setDraft(editDraft(note));

  return (
    <Screen>
      {draft ? (
        <NoteForm
          title={t`Edit note`}
          draft={draft}
          comment={route.params.comment}
          notice={
            note === null || note?.deleted
              ? t`This note was deleted. Saving brings it back.`
              : undefined
          }
        />
      ) : (
        <>
          <Header title={t`Edit note`} />
          {note !== undefined && <MissingNote tombstone={note} />}
        </>
      )}
    </Screen>
  );
}
