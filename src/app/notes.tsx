import { useLingui } from "@lingui/react";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { FilterBar } from "@/components/filters/filter-bar";
import { NewNoteButton } from "@/components/notes/new-note-button";
import { NoNotes } from "@/components/notes/no-notes";
import { NoteList } from "@/components/notes/note-list";
import { NotesHeader } from "@/components/notes/notes-header";
import { SelectionActions } from "@/components/notes/selection-actions";
import { SelectionHeader } from "@/components/notes/selection-header";
import { Screen } from "@/components/ui/screen";
import { useFilters } from "@/hooks/use-filters";
import { useNoteFeed } from "@/hooks/use-note-feed";
import { endSelection, useSelection } from "@/stores/selection-store";

export function NotesScreen(): ReactElement {
  const { locale } = useLingui().i18n;
  const filters = useFilters();
  const [state, feed] = useNoteFeed(filters);
  const selecting = useSelection(({ ids }) => ids !== null);
  // biome-ignore lint/correctness/useExhaustiveDependencies: a hidden note must not stay selected
  useEffect(endSelection, [filters]);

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
