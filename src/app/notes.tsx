import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { View } from "react-native";
import { BackupReminder } from "@/components/backup/backup-reminder";
import { WaitingDrafts } from "@/components/editor/waiting-drafts";
import { FilterBar } from "@/components/filters/filter-bar";
import { DateBar } from "@/components/list/date-bar";
import { NewNoteButton } from "@/components/list/new-note-button";
import { NoNotes } from "@/components/list/no-notes";
import { NoteList } from "@/components/list/note-list";
import { NotesHeader } from "@/components/list/notes-header";
import { SearchBar } from "@/components/list/search-bar";
import { SelectionActions } from "@/components/list/selection-actions";
import { SelectionHeader } from "@/components/list/selection-header";
import { SourcesOffer } from "@/components/list/sources-offer";
import { useNoteFeed } from "@/components/list/use-note-feed";
import { Screen } from "@/components/ui/screen";
import { isFiltering, NO_FILTERS } from "@/core/query/filters";
import { useTypeCounts } from "@/hooks/queries/labels";
import { searchFor, useFilters, useList } from "@/stores/list-store";

export function NotesScreen(): ReactElement {
  const { t, i18n } = useLingui();
  const filters = useFilters();
  const [state, feed] = useNoteFeed(filters);
  const selecting = useList(({ selection }) => selection !== null);
  const libraryIsEmpty = useTypeCounts(NO_FILTERS)?.total === 0;
  const { search } = filters;
  const hasCards = state !== undefined && state.window.notes.length > 0;
  const allFilteredOut = state && !hasCards && isFiltering(state.window.filters) && !libraryIsEmpty;
  const selectionHeader = selecting && <SelectionHeader filters={filters} />;

  return (
    // Counts and dates are memoized as text, which a new language must not inherit.
    <Screen key={i18n.locale}>
      {search === undefined ? (
        selectionHeader || <NotesHeader />
      ) : (
        <SearchBar label={t`Search notes`} search={search} onChange={searchFor} />
      )}
      <WaitingDrafts />
      {search === undefined && <BackupReminder />}
      {(hasCards || allFilteredOut) && (
        <FilterBar filters={filters} counts={state.counts} counting={state.counting} />
      )}
      {hasCards && state.moreInSources > 0 && <SourcesOffer more={state.moreInSources} />}
      {/* The search stays in view, so a selection made in it takes the date's row. */}
      {(search !== undefined && selectionHeader) ||
        (hasCards && <DateBar state={state} feed={feed} />)}
      <View className="min-h-[33%] flex-1">
        {hasCards && <NoteList state={state} feed={feed} />}
        {state && !hasCards && (
          <NoNotes filters={allFilteredOut ? state.window.filters : NO_FILTERS} />
        )}
      </View>
      {selecting ? <SelectionActions /> : <NewNoteButton />}
    </Screen>
  );
}
