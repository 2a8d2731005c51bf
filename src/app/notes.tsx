import { useLingui } from "@lingui/react/macro";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";
import { BackupReminder } from "@/components/backup/backup-reminder";
import { WaitingDrafts } from "@/components/editor/waiting-drafts";
import { FilterBar } from "@/components/filters/filter-bar";
import { ListSummary } from "@/components/list/list-summary";
import { NewNoteButton } from "@/components/list/new-note-button";
import { NoNotes } from "@/components/list/no-notes";
import { NoteList } from "@/components/list/note-list";
import { NotesHeader } from "@/components/list/notes-header";
import { SearchBar } from "@/components/list/search-bar";
import { SelectionActions } from "@/components/list/selection-actions";
import { SelectionHeader } from "@/components/list/selection-header";
import { useNoteFeed } from "@/components/list/use-note-feed";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import type { FeedState, NoteFeed } from "@/core/feed/note-feed";
import { isFiltering, NO_FILTERS } from "@/core/query/filters";
import { searchFor, useIsSelectingInSearch, useList } from "@/stores/list-store";

function Top(): ReactElement {
  const { t } = useLingui();
  const search = useList((list) => (list.shownSelection ? undefined : list.filters.search));
  const selecting = useList(({ selection }) => selection !== null);
  const header = selecting ? <SelectionHeader /> : <NotesHeader />;
  return (
    <>
      {search === undefined ? (
        header
      ) : (
        <SearchBar label={t`Search notes`} search={search} onChange={searchFor} />
      )}
      <WaitingDrafts />
      {search === undefined && <BackupReminder />}
    </>
  );
}

function Cards({ state, feed }: { state: FeedState; feed: NoteFeed }): ReactElement {
  const { t } = useLingui();
  const { window, failed, moreInSources } = state;
  if (window.notes.length > 0) return <NoteList state={state} feed={feed} />;
  if (failed) {
    return (
      <EmptyState icon={CircleAlert} title={t`The list could not be shown`}>
        <Button look="tonal" label={t`Try again`} onPress={() => feed.request("refresh")} />
      </EmptyState>
    );
  }
  return (
    <>
      <ListSummary total={0} counting={false} moreInSources={moreInSources} />
      <NoNotes filters={window.filters} />
    </>
  );
}

function Middle(): ReactElement {
  const [state, feed] = useNoteFeed();
  const libraryIsEmpty = useList((list) => list.libraryIsEmpty);
  if (!state) return <View className="flex-1" />;
  const { notes, filters, only } = state.window;
  if (notes.length === 0 && !state.failed && (libraryIsEmpty || !isFiltering(filters))) {
    return <NoNotes filters={NO_FILTERS} />;
  }
  return (
    <>
      {!only && <FilterBar state={state} feed={feed} />}
      <View className="min-h-[33%] flex-1">
        <Cards state={state} feed={feed} />
      </View>
    </>
  );
}

function Bottom(): ReactElement {
  const selection = useList((list) => list.selection);
  const searching = useIsSelectingInSearch();
  if (!selection) return <NewNoteButton />;
  return (
    <>
      {/* Down here, the selection's header moves no card. */}
      {searching && (
        <View className="border-hairline border-t">
          <SelectionHeader />
        </View>
      )}
      <SelectionActions selection={selection} />
    </>
  );
}

export function NotesScreen(): ReactElement {
  const { i18n } = useLingui();
  return (
    // Counts and dates are memoized as text, which a new language must not inherit.
    <Screen key={i18n.locale}>
      <Top />
      <Middle />
      <Bottom />
    </Screen>
  );
}
