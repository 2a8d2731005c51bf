import { useLingui } from "@lingui/react/macro";
import BookOpen from "lucide-react-native/icons/book-open";
import Tag from "lucide-react-native/icons/tag";
import Trash from "lucide-react-native/icons/trash-2";
import { type ReactElement, useState } from "react";
import { RelabelSheet } from "@/components/labels/relabel-sheet";
import { SendActions } from "@/components/sharing/send-actions";
import { Action, ActionBar } from "@/components/ui/action-bar";
import { useCheckedSelection } from "@/hooks/queries/list";
import { useNoteActions, useWaitingChange } from "@/hooks/use-note-actions";
import { endSelection, useList } from "@/stores/list-store";

export function SelectionActions({ selection }: { selection: ReadonlySet<string> }): ReactElement {
  const { t } = useLingui();
  const hidden = useList(({ hiddenSelected }) => hiddenSelected);
  const { remove } = useNoteActions();
  const [sheet, setSheet] = useState<"type" | "source" | null>(null);
  const [first = ""] = selection;
  const waiting = useWaitingChange(first);
  const disabled = waiting !== undefined || selection.size === 0;
  useCheckedSelection(selection);

  // A command can end long after it was given, when other notes may be selected.
  function endOwnSelection(): void {
    if (useList.getState().selection === selection) endSelection();
  }

  async function removeSelected(): Promise<void> {
    if (await remove([...selection], hidden)) endOwnSelection();
  }

  return (
    <ActionBar>
      <Action
        label={t`Type`}
        aria-label={t`Change type`}
        icon={Tag}
        waiting={waiting === "type"}
        disabled={disabled}
        onPress={() => setSheet("type")}
      />
      <Action
        label={t`Source`}
        aria-label={t`Change source`}
        icon={BookOpen}
        waiting={waiting === "source"}
        disabled={disabled}
        onPress={() => setSheet("source")}
      />
      <SendActions ids={selection} disabled={disabled} />
      <Action
        label={t`Delete`}
        icon={Trash}
        destructive
        disabled={disabled}
        waiting={waiting === "delete"}
        onPress={removeSelected}
      />
      {sheet && (
        <RelabelSheet
          label={sheet}
          ids={[...selection]}
          hidden={hidden}
          onClose={() => setSheet(null)}
          onDone={endOwnSelection}
        />
      )}
    </ActionBar>
  );
}
