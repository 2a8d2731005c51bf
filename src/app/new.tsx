import { useLingui } from "@lingui/react/macro";
import { type ReactElement, useState } from "react";
import { NoteForm } from "@/components/editor/note-form";
import { Screen } from "@/components/ui/screen";
import { newDraft } from "@/core/capture/starting-drafts";
import type { ScreenProps } from "@/lib/routes";
import { draftStore, lastUsedType } from "@/stores/drafts-store";
import { currentFilters } from "@/stores/list-store";

export function NewScreen({ route }: ScreenProps<"New">): ReactElement {
  const { t } = useLingui();
  const [draft] = useState(
    () =>
      draftStore().find(route.params?.draftId) ??
      newDraft(draftStore().newId(), currentFilters(), lastUsedType()),
  );

  return (
    <Screen>
      <NoteForm title={t`New note`} draft={draft} />
    </Screen>
  );
}
