import { useLingui } from "@lingui/react/macro";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import type { Note } from "@/core/library/records";
import { isErased } from "@/core/library/stamps";
import { DeletedNote } from "./deleted-note";

/** For a note that is deleted (`tombstone`) or was never here. */
export function MissingNote({ tombstone }: { tombstone: Note | null }): ReactElement {
  const { t } = useLingui();
  if (tombstone && !isErased(tombstone)) return <DeletedNote note={tombstone} />;
  return (
    <EmptyState
      icon={FileX}
      title={tombstone ? t`This note was deleted` : t`This note is not on this device`}
    />
  );
}
