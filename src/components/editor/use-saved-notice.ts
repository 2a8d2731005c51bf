import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import type { Note } from "@/core/library/records";
import { passes } from "@/core/query/filters";
import { showSnack } from "@/lib/snackbar";
import { currentFilters, requestListTop } from "@/stores/list-store";
import { useSettings } from "@/stores/settings-store";

/** Gives the function that brings a saved note into view, or says where it went. */
export function useSavedNotice(): (note: Note, isNew: boolean) => void {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (note, isNew) => {
    const newestFirst = useSettings.getState().sortOrder === "desc";
    if (!passes(note, currentFilters()) || (isNew && !newestFirst)) {
      const show = (): void => navigation.navigate("Note", { id: note.id });
      // An edit returns to the note itself.
      showSnack(t`Note saved`, isNew ? { label: t`Show`, run: show } : undefined);
    } else if (isNew) requestListTop();
  };
}
