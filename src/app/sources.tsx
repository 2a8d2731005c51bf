import { useLingui } from "@lingui/react/macro";
import BookOpen from "lucide-react-native/icons/book-open";
import type { ReactElement } from "react";
import { sourceMerge, sourceRemoval, sourceRename } from "@/components/labels/label-changes";
import { LabelForm } from "@/components/labels/label-form";
import { ManageLabels, useManaging } from "@/components/labels/manage-labels";
import { SourceChoice, SourceSearch } from "@/components/labels/source-search";
import { EmptyState } from "@/components/ui/empty-state";
import { Sheet } from "@/components/ui/sheet";
import type { ManagedLabel } from "@/core/labels/managed-labels";
import { mergeTargets } from "@/core/labels/similar-names";
import { labelKey } from "@/core/text/fold";
import { useManagedSources } from "@/hooks/queries/labels";
import { sourceTooLong } from "@/lib/phrases";

export function SourcesScreen(): ReactElement {
  const { t } = useLingui();
  const loaded = useManagedSources();
  const sources = loaded ?? [];
  const managing = useManaging(loaded);
  const { editing, merging, waiting, closeSheet, confirm } = managing;
  const removal = t`Remove from notes`;

  /** Giving one source a name that no other has is a rename. Anything else is a merge. */
  function giveName(chosen: ManagedLabel[], name: string): void {
    const sameName = sources.find((source) => labelKey(source.name) === labelKey(name));
    const only = chosen.length === 1 ? chosen[0] : undefined;
    if (name === only?.name) closeSheet();
    else if (only && (sameName ?? only) === only) confirm(sourceRename(only, name));
    else confirm(sourceMerge(chosen, sameName?.name ?? name));
  }

  return (
    <ManageLabels
      title={t`Sources`}
      managing={managing}
      removal={removal}
      removalOf={sourceRemoval}
    >
      {loaded?.length === 0 && (
        <EmptyState
          icon={BookOpen}
          title={t`No sources yet`}
          hint={t`A source appears here once a note has it.`}
        />
      )}
      {sources.length > 0 && <SourceSearch sources={sources} {...managing.list} />}
      {(editing || merging) && (
        <Sheet
          title={merging ? t`Merge into…` : t`Edit source`}
          waiting={waiting}
          onClose={closeSheet}
        >
          {merging && (
            <SourceChoice
              keepOrder
              withoutNone
              sources={mergeTargets(sources, merging)}
              onPick={(name) => giveName(merging, name)}
            />
          )}
          {editing && (
            <LabelForm
              label={t`Source name`}
              initial={editing}
              check={sourceTooLong}
              removal={removal}
              onSave={({ name }) => giveName([editing], name)}
              onMerge={sources.length > 1 ? () => managing.openMerge([editing]) : undefined}
              onRemove={() => confirm(sourceRemoval([editing]))}
            />
          )}
        </Sheet>
      )}
    </ManageLabels>
  );
}
