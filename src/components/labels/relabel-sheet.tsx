import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { Sheet } from "@/components/ui/sheet";
import type { TypeStyle } from "@/core/labels/type-commands";
import type { Label } from "@/core/library/note-parts";
import { useSources } from "@/hooks/queries/labels";
import { useNoteActions } from "@/hooks/use-note-actions";
import { useTypes } from "@/stores/types-store";
import { SourceChoice } from "./source-search";
import { TypeChoice } from "./type-choice";

interface RelabelSheetProps {
  label: "type" | "source";
  ids: readonly string[];
  /** The notes have no such label yet, so the sheet says "Set" and does not offer none. */
  missing?: boolean;
  /** How many of the notes are out of view. If any are, the person is asked first. */
  hidden?: number;
  /** Called at the pick, before the notes have changed. */
  onClose(): void;
  onDone?(): void;
}

function AnySource({
  onPick,
  missing,
}: {
  missing?: boolean;
  onPick(source: string): void;
}): ReactElement {
  return <SourceChoice sources={useSources() ?? []} withoutNone={missing} onPick={onPick} />;
}

/** Sets the type or the source of some notes, with Undo. */
export function RelabelSheet(props: RelabelSheetProps): ReactElement {
  const { label, ids, missing, hidden, onClose, onDone } = props;
  const { t } = useLingui();
  const { relabel } = useNoteActions();
  const types = useTypes((state) => state.types);

  async function pick(picked: Label | TypeStyle): Promise<void> {
    onClose();
    if (await relabel(ids, picked, hidden)) onDone?.();
  }

  return label === "type" ? (
    <Sheet title={missing ? t`Set type` : t`Change type`} onClose={onClose}>
      <TypeChoice
        types={types}
        onNone={missing ? undefined : () => pick({ typeId: null })}
        onPick={({ id }) => pick({ typeId: id })}
        onNew={pick}
      />
    </Sheet>
  ) : (
    <Sheet title={missing ? t`Set source` : t`Change source`} onClose={onClose}>
      <AnySource missing={missing} onPick={(source) => pick({ source })} />
    </Sheet>
  );
}
