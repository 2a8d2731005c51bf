import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { BAR_TEXT_GROWTH, Text } from "@/components/ui/text";
import { type Filters, isFiltering } from "@/core/query/filters";
import { clearFilters } from "@/stores/list-store";

/** For when there is only one note to draw from. */
export function AddMoreNotes({ filters }: { filters: Filters }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap items-center justify-center px-4 pb-1">
      <Text kind="hint" maxFontSizeMultiplier={BAR_TEXT_GROWTH} className="py-1 text-center">
        {t`Add more notes`}
      </Text>
      {isFiltering(filters) ? (
        <Button look="text" label={t`Clear filters`} onPress={clearFilters} />
      ) : (
        <Button look="text" label={t`New note`} onPress={() => navigation.navigate("New")} />
      )}
    </View>
  );
}
