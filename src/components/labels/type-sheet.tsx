import { useLingui } from "@lingui/react/macro";
import { type ReactElement, useState } from "react";
import { ChipRow } from "@/components/ui/chip";
import { Sheet } from "@/components/ui/sheet";
import { restyleType, typeNamed } from "@/core/labels/type-commands";
import type { NoteType } from "@/core/library/records";
import { attempt } from "@/hooks/attempt";
import { typeNameProblem } from "@/lib/phrases";
import { useNoteStore } from "@/providers/library-provider";
import { useTypes } from "@/stores/types-store";
import { ColorChoice } from "./color-choice";
import { confirmTypeDelete, confirmTypeMerge } from "./label-actions";
import { LabelForm } from "./label-form";
import { TypeSearch } from "./type-search";

interface TypeSheetProps {
  type: NoteType;
  notes: number;
  onClose(): void;
}

export function TypeSheet({ type, notes, onClose }: TypeSheetProps): ReactElement {
  const { t } = useLingui();
  const store = useNoteStore();
  const others = useTypes((state) => state.types).filter(({ id }) => id !== type.id);
  const [color, setColor] = useState(type.color);
  const [merging, setMerging] = useState(false);

  async function closeAfter(change: Promise<boolean | undefined>): Promise<void> {
    if (await change) onClose();
  }

  const mergeInto = (into: NoteType): Promise<void> =>
    closeAfter(confirmTypeMerge(store, type, into, notes));

  function save(name: string): Promise<void> {
    const sameName = typeNamed(others, name);
    if (sameName) return mergeInto(sameName);
    return closeAfter(
      attempt("edit a type", () => restyleType(store, type.id, { name, color }).then(() => true)),
    );
  }

  return (
    <Sheet title={merging ? t`Merge into…` : t`Edit type`} onClose={onClose}>
      {merging ? (
        <TypeSearch
          options={others.map((other) => ({ value: other, label: other.name, color: other.color }))}
          onPick={mergeInto}
        />
      ) : (
        <LabelForm
          label={t`Type name`}
          initial={type.name}
          check={typeNameProblem}
          removal={t`Delete`}
          onSave={save}
          onMerge={others.length > 0 ? () => setMerging(true) : undefined}
          onRemove={() => closeAfter(confirmTypeDelete(store, type, notes))}
        >
          <ChipRow contentContainerClassName="px-0.5">
            <ColorChoice value={color} onChange={setColor} />
          </ChipRow>
        </LabelForm>
      )}
    </Sheet>
  );
}
