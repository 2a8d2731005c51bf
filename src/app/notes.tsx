import { useLingui } from "@lingui/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { FilterBar } from "@/components/filters/filter-bar";
import { NewNoteButton } from "@/components/list/new-note-button";
import { NoNotes } from "@/components/list/no-notes";
import { NoteList } from "@/components/list/note-list";
import { NotesHeader } from "@/components/list/notes-header";
import { SelectionActions } from "@/components/list/selection-actions";
import { SelectionHeader } from "@/components/list/selection-header";
import { useNoteFeed } from "@/components/list/use-note-feed";
import { Screen } from "@/components/ui/screen";
import { useFilters, useList } from "@/stores/list-store";

export function NotesScreen(): ReactElement {
  const { locale } = useLingui().i18n;
  const filters = useFilters();
  const [state, feed] = useNoteFeed(filters);
  const selecting = useList(({ selection }) => selection !== null);

  return (
    // Counts and dates are memoized as text, which a new language must not inherit.
    <Screen key={locale}>
      {selecting ? <SelectionHeader filters={filters} /> : <NotesHeader />}
      {state && <FilterBar filters={filters} counts={state.counts} />}
      <View className="flex-1">
        {state &&
          (state.window.notes.length > 0 ? (
            <NoteList state={state} feed={feed} />
          ) : (
            <NoNotes filters={state.window.filters} />
          ))}
      </View>
      {selecting ? <SelectionActions /> : <NewNoteButton />}
    </Screen>
  );
}
