import { useLingui } from "@lingui/react/macro";
import { type ReactElement, useState } from "react";
import { NoteForm } from "@/components/editor/note-form";
import { Screen } from "@/components/ui/screen";
import type { Draft } from "@/core/capture/drafts";
import { startingFields } from "@/core/capture/starting-fields";
import type { ScreenProps } from "@/lib/routes";
import { useNoteStore } from "@/providers/library-provider";
import { leftDraft } from "@/stores/left-drafts-store";
import { currentFilters } from "@/stores/list-store";
import { useSettings } from "@/stores/settings-store";

export function NewScreen({ route }: ScreenProps<"New">): ReactElement {
  const { t } = useLingui();
  const { newId } = useNoteStore().services;

  const [draft] = useState((): Draft => {
    const fields = startingFields(currentFilters(), useSettings.getState().lastTypeId);
    return (
      leftDraft(route.params?.draftId) ?? { id: newId(), kind: "new", initial: fields, fields }
    );
  });

  return (
    <Screen>
      <NoteForm title={t`New note`} draft={draft} />
    </Screen>
  );
}
