import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { Button, IconButton } from "@/components/ui/button";
import { Header } from "@/components/ui/screen";
import type { Filters } from "@/core/notes/filters";
import { selectIds } from "@/core/notes/note-query";
import { useDismiss } from "@/hooks/use-keys";
import { reportFailedRead } from "@/lib/snackbar";
import { useNoteStore } from "@/providers/library-provider";
import { endSelection, select, useSelection } from "@/stores/selection-store";

export function SelectionHeader({ filters }: { filters: Filters }): ReactElement {
  const { t, i18n } = useLingui();
  const store = useNoteStore();
  const count = i18n.number(useSelection(({ ids }) => ids?.size ?? 0));
  useDismiss(endSelection, useIsFocused());

  async function selectAll(): Promise<void> {
    const before = useSelection.getState().ids;
    const ids = await store.read((sql) => selectIds(sql, filters));
    // The filters may have changed, and ended the selection, while the ids were read.
    if (useSelection.getState().ids === before) select(ids);
  }

  return (
    <Header
      title={t`${count} selected`}
      leading={<IconButton label={t`End selection`} icon={X} onPress={endSelection} />}
    >
      <Button
        look="text"
        label={t`Select all`}
        onPress={() => selectAll().catch(reportFailedRead)}
      />
    </Header>
  );
}
