import { useLingui } from "@lingui/react/macro";
import BookOpen from "lucide-react-native/icons/book-open";
import Tag from "lucide-react-native/icons/tag";
import Trash from "lucide-react-native/icons/trash-2";
import { type ReactElement, useState } from "react";
import { SourceSearch } from "@/components/labels/source-search";
import { TypeChoice } from "@/components/labels/type-choice";
import { SendActions } from "@/components/sharing/send-actions";
import { Action, ActionBar } from "@/components/ui/action-bar";
import type { Option } from "@/components/ui/option-list";
import { Sheet } from "@/components/ui/sheet";
import { labelKey } from "@/core/text/fold";
import { useSources } from "@/hooks/queries/labels";
import { useNoteActions } from "@/hooks/use-note-actions";
import { endSelection, useList } from "@/stores/list-store";

function SourceChoice({ onPick }: { onPick(source: string): void }): ReactElement {
  const { t } = useLingui();
  const sources = useSources() ?? [];

  function leading(typed: string): Option<string>[] {
    if (typed === "") return [{ value: "", label: t`No source` }];
    const key = labelKey(typed);
    return sources.some(({ name }) => labelKey(name) === key)
      ? []
      : [{ value: typed, label: t`Use “${typed}”` }];
  }

  return <SourceSearch sources={sources} leading={leading} onPick={onPick} />;
}

export function SelectionActions(): ReactElement {
  const { t } = useLingui();
  const ids = useList((list) => list.selection);
  const { remove, relabel } = useNoteActions();
  const [sheet, setSheet] = useState<"type" | "source" | null>(null);
  const [busy, setBusy] = useState(false);
  const disabled = busy || !ids?.size;

  async function apply(action: (ids: string[]) => Promise<boolean>): Promise<void> {
    setSheet(null);
    setBusy(true);
    if (await action([...(ids ?? [])])) endSelection();
    setBusy(false);
  }

  return (
    <ActionBar>
      <Action
        label={t`Type`}
        aria-label={t`Change type`}
        icon={Tag}
        disabled={disabled}
        onPress={() => setSheet("type")}
      />
      <Action
        label={t`Source`}
        aria-label={t`Change source`}
        icon={BookOpen}
        disabled={disabled}
        onPress={() => setSheet("source")}
      />
      <SendActions ids={ids ?? []} disabled={disabled} />
      <Action
        label={t`Delete`}
        icon={Trash}
        destructive
        disabled={disabled}
        onPress={() => apply(remove)}
      />
      {sheet === "type" && (
        <Sheet title={t`Change type`} onClose={() => setSheet(null)}>
          <TypeChoice onPick={(typeId) => apply((chosen) => relabel(chosen, { typeId }))} />
        </Sheet>
      )}
      {sheet === "source" && (
        <Sheet title={t`Change source`} onClose={() => setSheet(null)}>
          <SourceChoice onPick={(source) => apply((chosen) => relabel(chosen, { source }))} />
        </Sheet>
      )}
    </ActionBar>
  );
}
