import { useLingui } from "@lingui/react/macro";
import { FlashList } from "@shopify/flash-list";
import Check from "lucide-react-native/icons/check";
import { type ReactElement, useState } from "react";
import { ConflictCard } from "@/components/notes/conflict-card";
import { useDismissConflicts } from "@/components/notes/use-earlier-versions";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Header, Screen } from "@/components/ui/screen";
import { Waiting } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { PAGE_SIZE } from "@/core/query/note-query";
import { useConflicts } from "@/hooks/queries/conflicts";
import type { ScreenProps } from "@/lib/routes";

export function ConflictsScreen({ navigation }: ScreenProps<"Conflicts">): ReactElement {
  const { t } = useLingui();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const notes = useConflicts(limit);
  const { isWaiting, dismissAll } = useDismissConflicts();
  const hint = t`When a note is changed in two places, the later change wins. The other version is kept in the note until you restore or dismiss it.`;

  return (
    <Screen>
      <Header title={t`Conflicts`}>
        {isWaiting && <Waiting />}
        {notes?.[0] && !isWaiting && (
          <Button look="text" label={t`Dismiss all`} onPress={dismissAll} />
        )}
      </Header>
      {notes?.length === 0 && <EmptyState icon={Check} title={t`No conflicts`} hint={hint} />}
      {notes?.[0] && (
        <FlashList
          data={notes}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={
            <Text kind="hint" className="px-5 pb-3">
              {hint}
            </Text>
          }
          renderItem={({ item }) => (
            <ConflictCard
              note={item}
              onPress={() => navigation.navigate("Note", { id: item.id })}
            />
          )}
          onEndReached={() => setLimit(notes.length + PAGE_SIZE)}
        />
      )}
    </Screen>
  );
}
