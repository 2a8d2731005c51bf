import { useLingui } from "@lingui/react/macro";
import { type ReactElement, useState } from "react";
import { Sheet } from "@/components/ui/sheet";
import type { Source } from "@/core/labels/sources";
import { labelKey } from "@/core/text/fold";
import { sourceTooLong } from "@/lib/phrases";
import { useNoteStore } from "@/providers/library-provider";
import { confirmSourceMerge, confirmSourceRemoval, confirmSourceRename } from "./label-actions";
import { LabelForm } from "./label-form";
import { SourceSearch } from "./source-search";

interface SourceSheetProps {
  source: Source;
  others: Source[];
  onClose(): void;
}

export function SourceSheet({ source, others, onClose }: SourceSheetProps): ReactElement {
  const { t } = useLingui();
  const store = useNoteStore();
  const [merging, setMerging] = useState(false);

  async function closeAfter(change: Promise<boolean>): Promise<void> {
    if (await change) onClose();
  }

  const mergeInto = (into: string): Promise<void> =>
    closeAfter(confirmSourceMerge(store, source, into));

  async function save(name: string): Promise<void> {
    if (name === source.name) return onClose();
    const sameName = others.find((other) => labelKey(other.name) === labelKey(name));
    return sameName
      ? mergeInto(sameName.name)
      : closeAfter(confirmSourceRename(store, source, name));
  }

  return (
    <Sheet title={merging ? t`Merge into…` : t`Edit source`} onClose={onClose}>
      {merging ? (
        <SourceSearch sources={others} onPick={mergeInto} />
      ) : (
        <LabelForm
          label={t`Source name`}
          initial={source.name}
          check={sourceTooLong}
          removal={t`Remove from notes`}
          onSave={save}
          onMerge={others.length > 0 ? () => setMerging(true) : undefined}
          onRemove={() => closeAfter(confirmSourceRemoval(store, source))}
        />
      )}
    </Sheet>
  );
}
