import { useLingui } from "@lingui/react/macro";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import type { Note } from "@/core/library/records";
import { useTrashActions } from "./use-trash-actions";

/** For a link to a note that is deleted (`tombstone`) or was never here. */
export function MissingNote({ tombstone }: { tombstone: Note | null }): ReactElement {
  const { t } = useLingui();
  const { restore } = useTrashActions();
  return (
    <EmptyState
      icon={FileX}
      title={tombstone ? t`This note was deleted` : t`This note is not on this device`}
    >
      {tombstone?.body ? (
        <Button look="tonal" label={t`Restore`} onPress={() => restore([tombstone.id])} />
      ) : null}
    </EmptyState>
  );
}
