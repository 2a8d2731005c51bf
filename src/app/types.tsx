import { useLingui } from "@lingui/react/macro";
import Tag from "lucide-react-native/icons/tag";
import type { ReactElement } from "react";
import { typeDeletion, typeMerge } from "@/components/labels/label-changes";
import { LabelForm } from "@/components/labels/label-form";
import { ManageLabels, useManaging } from "@/components/labels/manage-labels";
import { TypeChoice } from "@/components/labels/type-choice";
import { TypeSearch } from "@/components/labels/type-search";
import { EmptyState } from "@/components/ui/empty-state";
import { Sheet } from "@/components/ui/sheet";
import type { ManagedLabel } from "@/core/labels/managed-labels";
import { mergeTargets } from "@/core/labels/similar-names";
import { restyleType, type TypeStyle, typeNamed } from "@/core/labels/type-commands";
import { attempt } from "@/hooks/attempt";
import { useManagedTypes } from "@/hooks/queries/labels";
import { noteCount, typeNameProblem } from "@/lib/phrases";
import { useNoteStore } from "@/providers/library-provider";

export function TypesScreen(): ReactElement {
  const { t } = useLingui();
  const store = useNoteStore();
  const loaded = useManagedTypes();
  const types = loaded ?? [];
  const managing = useManaging(loaded);
  const { editing, merging, waiting, closeSheet, confirm } = managing;

  function save(type: ManagedLabel, style: TypeStyle): void {
    const sameName = typeNamed(types, style.name);
    if (sameName && sameName !== type) confirm(typeMerge([type], sameName));
    else
      managing.run(() =>
        attempt("edit a type", () => restyleType(store, type.id, style).then(closeSheet)),
      );
  }

  return (
    <ManageLabels title={t`Types`} managing={managing} removal={t`Delete`} removalOf={typeDeletion}>
      {loaded?.length === 0 && (
        <EmptyState
          icon={Tag}
          title={t`No types yet`}
          hint={t`Pick or create a type while you write a note.`}
        />
      )}
      {types.length > 0 && (
        <TypeSearch
          options={types.map(({ id, name, color, notes }) => ({
            value: id,
            label: name,
            color,
            detail: noteCount(notes),
          }))}
          {...managing.list}
        />
      )}
      {(editing || merging) && (
        <Sheet
          title={merging ? t`Merge into…` : t`Edit type`}
          waiting={waiting}
          onClose={closeSheet}
        >
          {merging && (
            <TypeChoice
              types={mergeTargets(types, merging)}
              onPick={(into) => confirm(typeMerge(merging, into))}
              onNew={(style) => {
                const [only] = merging;
                if (only && merging.length === 1) save(only, style);
                else confirm(typeMerge(merging, typeNamed(types, style.name) ?? style));
              }}
            />
          )}
          {editing && (
            <LabelForm
              label={t`Type name`}
              initial={editing}
              // A stored type may have a name that can no longer be given.
              check={(name) => (name === editing.name ? undefined : typeNameProblem(name))}
              removal={t`Delete`}
              onSave={(style) => save(editing, style)}
              onMerge={types.length > 1 ? () => managing.openMerge([editing]) : undefined}
              onRemove={() => confirm(typeDeletion([editing]))}
            />
          )}
        </Sheet>
      )}
    </ManageLabels>
  );
}
