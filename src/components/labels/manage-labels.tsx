import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "@react-navigation/native";
import Merge from "lucide-react-native/icons/merge";
import Trash from "lucide-react-native/icons/trash-2";
import X from "lucide-react-native/icons/x";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { Action, ActionBar } from "@/components/ui/action-bar";
import { IconButton } from "@/components/ui/button";
import { Header, Screen } from "@/components/ui/screen";
import type { PickingProps } from "@/components/ui/search-list";
import { Waiting } from "@/components/ui/spinner";
import type { ManagedLabel } from "@/core/labels/managed-labels";
import { attemptWithUndo } from "@/hooks/attempt";
import { useDismiss } from "@/hooks/use-keys";
import { useOwnScreen } from "@/hooks/use-own-screen";
import { useWaiting } from "@/hooks/use-waiting";
import { useNoteStore } from "@/providers/library-provider";
import type { LabelChange } from "./label-changes";

/** What Manage types and Manage sources have in common. */
interface Managing {
  selected: ManagedLabel[];
  /** The label whose form is open. */
  editing?: ManagedLabel;
  /** The labels for which "Merge into…" is open. */
  merging?: ManagedLabel[];
  /** The labels are not read yet, or a change to them has not been made yet. */
  waiting: boolean;
  /** For the list: a row opens its label's form, or is selected once any other is. */
  list: PickingProps<string>;
  openMerge(labels: ManagedLabel[]): void;
  closeSheet(): void;
  endSelection(): void;
  /** Runs a command. Until it ends, no other can begin. */
  run(command: () => Promise<unknown>): void;
  /** Asks, and then makes the change, with Undo. */
  confirm(change: LabelChange): void;
}

export function useManaging(labels: ManagedLabel[] | undefined): Managing {
  const store = useNoteStore();
  const { ask } = useOwnScreen();
  const [waiting, run] = useWaiting();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [sheet, setSheet] = useState<{ kind: "edit" | "merge"; ids: string[] }>();
  const closeSheet = (): void => setSheet(undefined);
  const endSelection = (): void => setSelectedIds([]);

  /** A sync can take a label away while it is selected. */
  function stillHere(ids: string[] = []): ManagedLabel[] {
    const wanted = new Set(ids);
    return labels?.filter(({ id }) => wanted.has(id)) ?? [];
  }
  const selected = stillHere(selectedIds);
  const ticked = selected.map(({ id }) => id);
  const inSheet = stillHere(sheet?.ids);

  function toggle(id: string): void {
    setSelectedIds(ticked.includes(id) ? ticked.filter((other) => other !== id) : [...ticked, id]);
  }

  async function askAndChange(change: LabelChange): Promise<void> {
    if (!(await ask(change.question))) return;
    const isDone = await attemptWithUndo(
      "change a label",
      (onProgress) => change.run(store, onProgress),
      () => change.done,
    );
    // After a failure the sheet stays, with what was typed in it.
    if (!isDone) return;
    closeSheet();
    endSelection();
  }

  return {
    selected,
    editing: sheet?.kind === "edit" ? inSheet[0] : undefined,
    merging: sheet?.kind === "merge" && inSheet.length > 0 ? inSheet : undefined,
    waiting: waiting || !labels,
    list: {
      ticked,
      disabled: waiting,
      wholeNames: true,
      withSelectAll: true,
      onPick: (id) => (ticked.length > 0 ? toggle(id) : setSheet({ kind: "edit", ids: [id] })),
      onToggle: toggle,
      onPickAll: (ids) => setSelectedIds([...ticked, ...ids]),
    },
    openMerge: (some) => setSheet({ kind: "merge", ids: some.map(({ id }) => id) }),
    closeSheet,
    endSelection,
    run,
    confirm: (change) => run(() => askAndChange(change)),
  };
}

interface ManageLabelsProps {
  title: string;
  managing: Managing;
  /** The label of the button that makes the change from `removalOf`. */
  removal: string;
  removalOf(labels: ManagedLabel[]): LabelChange;
  /** The list and the sheets. */
  children: ReactNode;
}

/** The screen around a list of labels: its header, and the actions on those that are selected. */
export function ManageLabels(props: ManageLabelsProps): ReactElement {
  const { title, managing, removal, removalOf, children } = props;
  const { selected, waiting, endSelection } = managing;
  const { t, i18n } = useLingui();
  const selecting = selected.length > 0;
  const count = i18n.number(selected.length);
  useDismiss(endSelection, useIsFocused() && selecting);
  return (
    <Screen>
      <Header
        title={selecting ? t`${count} selected` : title}
        leading={
          selecting ? (
            <IconButton label={t`End selection`} icon={X} onPress={endSelection} />
          ) : undefined
        }
      >
        {waiting && <Waiting />}
      </Header>
      <View className="flex-1">{children}</View>
      {selecting && (
        <ActionBar>
          <Action
            label={t`Merge into…`}
            icon={Merge}
            disabled={waiting}
            onPress={() => managing.openMerge(selected)}
          />
          <Action
            label={removal}
            icon={Trash}
            destructive
            disabled={waiting}
            onPress={() => managing.confirm(removalOf(selected))}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
