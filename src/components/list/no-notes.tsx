import { useLingui } from "@lingui/react/macro";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { BringInButton } from "@/components/importers/bring-in-buttons";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { type Filters, isFiltering } from "@/core/query/filters";
import { clearFilters } from "@/stores/list-store";

/** What the list and random review show when no note passes `filters`. */
export function NoNotes({ filters }: { filters: Filters }): ReactElement {
  const { t } = useLingui();
  if (!isFiltering(filters)) {
    return (
      <EmptyState icon={NotebookPen} title={t`No notes yet. Tap + or share text from any app.`}>
        <BringInButton />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={SearchX} title={t`No notes match`}>
      <Button look="tonal" label={t`Clear filters`} onPress={clearFilters} />
    </EmptyState>
  );
}
