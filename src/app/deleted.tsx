import { useLingui } from "@lingui/react/macro";
import { FlashList } from "@shopify/flash-list";
import Trash from "lucide-react-native/icons/trash-2";
import Undo from "lucide-react-native/icons/undo-2";
import { type ReactElement, useState } from "react";
import { DeletedCard } from "@/components/notes/deleted-card";
import { useTrashActions } from "@/components/notes/use-trash-actions";
import { Action, ActionBar } from "@/components/ui/action-bar";
import { EmptyState } from "@/components/ui/empty-state";
import { Header, Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { RETENTION_DAYS, selectDeletedIds } from "@/core/notes/trash";
import { PAGE_SIZE } from "@/core/query/note-query";
import { useDeletedNotes } from "@/hooks/queries/deleted";
import { useNow } from "@/hooks/use-now";
import { reportFailedRead } from "@/lib/failures";
import { useNoteStore } from "@/providers/library-provider";

export function DeletedScreen(): ReactElement {
  const { t } = useLingui();
  const store = useNoteStore();
  const now = useNow();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const notes = useDeletedNotes(limit);
  const { restore, erase } = useTrashActions();
  const withAll = (action: (ids: string[]) => Promise<void>): void =>
    void store.read(selectDeletedIds).then(action, reportFailedRead);
  const days = RETENTION_DAYS;
  const hint = t`Deleted notes stay here for ${days} days.`;

  return (
    <Screen>
      <Header title={t`Recently deleted`} />
      {notes?.length === 0 && <EmptyState icon={Trash} title={t`Nothing deleted`} hint={hint} />}
      {notes && notes.length > 0 && (
        <>
          <FlashList
            data={notes}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={
              <Text kind="hint" className="px-5 pb-3">
                {hint}
              </Text>
            }
            renderItem={({ item }) => (
              <DeletedCard
                note={item}
                now={now}
                onRestore={() => restore([item.id])}
                onErase={() => erase([item.id])}
              />
            )}
            onEndReached={() => setLimit(notes.length + PAGE_SIZE)}
          />
          <ActionBar>
            <Action label={t`Restore all`} icon={Undo} onPress={() => withAll(restore)} />
            <Action label={t`Erase all`} icon={Trash} destructive onPress={() => withAll(erase)} />
          </ActionBar>
        </>
      )}
    </Screen>
  );
}
