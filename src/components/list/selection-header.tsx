import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button, IconButton } from "@/components/ui/button";
import { BAR_TEXT_GROWTH, Text } from "@/components/ui/text";
import type { Filters } from "@/core/query/filters";
import { selectIds } from "@/core/query/note-query";
import { useDismiss } from "@/hooks/use-keys";
import { classes } from "@/lib/class-names";
import { reportFailedRead } from "@/lib/failures";
import { useNoteStore } from "@/providers/library-provider";
import { endSelection, select, useList } from "@/stores/list-store";

export function SelectionHeader({ filters }: { filters: Filters }): ReactElement {
  const { t, i18n } = useLingui();
  const store = useNoteStore();
  const count = i18n.number(useList(({ selection }) => selection?.size ?? 0));
  useDismiss(endSelection, useIsFocused());

  async function selectAll(): Promise<void> {
    const before = useList.getState().selection;
    const ids = await store.read(selectIds, filters);
    // The filters may have changed, and ended the selection, while the ids were read.
    if (useList.getState().selection === before) select(ids);
  }

  return (
    <View
      className={classes(
        "flex-row flex-wrap content-center items-center justify-end px-1",
        // As high as what it replaces, so that the cards stay under the finger.
        filters.search === undefined ? "min-h-13" : "-my-0.5",
      )}
    >
      <View className="shrink grow flex-row items-center">
        <IconButton label={t`End selection`} icon={X} onPress={endSelection} />
        <Text
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          role="heading"
          aria-live="polite"
          className="shrink px-1 font-semibold"
        >
          {t`${count} selected`}
        </Text>
      </View>
      <Button
        look="text"
        label={t`Select all`}
        onPress={() => selectAll().catch(reportFailedRead)}
      />
    </View>
  );
}
