import { useLingui } from "@lingui/react/macro";
import { FlashList } from "@shopify/flash-list";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import Trash from "lucide-react-native/icons/trash-2";
import Undo from "lucide-react-native/icons/undo-2";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { SearchBar } from "@/components/list/search-bar";
import { useHighlights } from "@/components/list/use-highlights";
import { DeletedCard } from "@/components/notes/deleted-card";
import { useTrashActions } from "@/components/notes/use-trash-actions";
import { Action, ActionBar } from "@/components/ui/action-bar";
import { IconButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Header, Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { selectDeletedIdsFound } from "@/core/notes/deleted-pages";
import { RETENTION_DAYS } from "@/core/notes/trash";
import { useDeletedPages } from "@/hooks/queries/deleted";
import { useNow } from "@/hooks/use-now";
import { useWaiting } from "@/hooks/use-waiting";
import { reportFailedRead } from "@/lib/failures";
import type { ScreenProps } from "@/lib/routes";
import { useNoteStore } from "@/providers/library-provider";

export function DeletedScreen({ navigation }: ScreenProps<"Deleted">): ReactElement {
  const { t } = useLingui();
  const store = useNoteStore();
  const now = useNow();
  const [search, setSearch] = useState<string>();
  const [tab, setTab] = useState<"rescued" | "deleted">("rescued");
  const [pages, showMore] = useDeletedPages(search?.trim() ?? "", tab === "rescued");
  const rescued = pages?.rescued ?? false;
  const highlights = useHighlights(pages?.search, true);
  const { restore, erase } = useTrashActions(rescued);
  const [restoring, runRestore] = useWaiting();
  const [erasing, runErase] = useWaiting();
  const days = RETENTION_DAYS;
  const hint = rescued
    ? t`These texts lost their notes in a damaged file. Import or sync first: a text goes when its note is back. Any that you keep become notes.`
    : t`Deleted notes stay here for ${days} days.`;
  const hasCards = pages !== undefined && pages.notes.length > 0;

  /** During a search, "all" means all that it found. */
  function withAll(action: (ids: string[]) => Promise<unknown>): Promise<unknown> {
    return store
      .read(selectDeletedIdsFound, pages?.search ?? "", rescued)
      .then(action, reportFailedRead);
  }

  return (
    <Screen>
      {search === undefined ? (
        <Header title={t`Recently deleted`}>
          {hasCards && <IconButton label={t`Search`} icon={Search} onPress={() => setSearch("")} />}
        </Header>
      ) : (
        <SearchBar label={t`Search deleted notes`} search={search} onChange={setSearch} />
      )}
      {pages && pages.rescuedTexts > 0 && (
        <View className="px-4 pb-3">
          <Segmented<typeof tab>
            label={t`Recently deleted`}
            options={[
              { value: "rescued", label: t`Rescued text` },
              { value: "deleted", label: t`Deleted notes` },
            ]}
            value={tab}
            onChange={setTab}
          />
        </View>
      )}
      {pages &&
        !hasCards &&
        (pages.search ? (
          <EmptyState icon={SearchX} title={t`No notes match`} />
        ) : (
          <EmptyState icon={Trash} title={t`Nothing deleted`} hint={hint} />
        ))}
      {hasCards && (
        <>
          <FlashList
            key={`${rescued} ${pages.search}`}
            data={pages.notes}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            // Undo puts a note back at the top, where it should be seen.
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
              <Text kind="hint" className="px-4 pb-3">
                {hint}
              </Text>
            }
            renderItem={({ item }) => (
              <DeletedCard
                note={item}
                now={now}
                highlights={highlights}
                onOpen={() => navigation.navigate("Note", { id: item.id })}
                onRestore={() => restore([item.id])}
                onErase={() => erase([item.id])}
              />
            )}
            onEndReached={showMore}
            onEndReachedThreshold={2}
          />
          <ActionBar>
            <Action
              label={rescued ? t`Keep all` : t`Restore all`}
              icon={Undo}
              waiting={restoring}
              disabled={erasing}
              onPress={() => runRestore(() => withAll(restore))}
            />
            <Action
              label={t`Erase all`}
              icon={Trash}
              destructive
              waiting={erasing}
              disabled={restoring}
              onPress={() => runErase(() => withAll(erase))}
            />
          </ActionBar>
        </>
      )}
    </Screen>
  );
}
