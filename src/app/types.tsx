import { useLingui } from "@lingui/react/macro";
import Tag from "lucide-react-native/icons/tag";
import { type ReactElement, useState } from "react";
import { TypeSearch } from "@/components/labels/type-search";
import { TypeSheet } from "@/components/labels/type-sheet";
import { EmptyState } from "@/components/ui/empty-state";
import { Header, Screen } from "@/components/ui/screen";
import type { NoteType } from "@/core/library/records";
import { NO_FILTERS } from "@/core/query/filters";
import { useTypeCounts } from "@/hooks/queries/labels";
import { noteCount } from "@/lib/phrases";
import { useTypes } from "@/stores/types-store";

export function TypesScreen(): ReactElement {
  const { t } = useLingui();
  const types = useTypes((state) => state.types);
  const counts = useTypeCounts(NO_FILTERS);
  const [editing, setEditing] = useState<NoteType | null>(null);
  const notesOf = (type: NoteType): number => counts?.byType.get(type.id) ?? 0;

  return (
    <Screen>
      <Header title={t`Types`} />
      {types.length === 0 && (
        <EmptyState
          icon={Tag}
          title={t`No types yet`}
          hint={t`Pick or create a type while you write a note.`}
        />
      )}
      {types.length > 0 && counts && (
        <TypeSearch
          options={types.map((type) => ({
            value: type,
            label: type.name,
            color: type.color,
            detail: noteCount(notesOf(type)),
          }))}
          onPick={setEditing}
        />
      )}
      {editing && (
        <TypeSheet type={editing} notes={notesOf(editing)} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}
