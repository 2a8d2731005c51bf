import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { BAR_TEXT_GROWTH, Text } from "@/components/ui/text";
import { isFiltering } from "@/core/query/filters";
import type { ReviewState } from "@/core/review/review-session";
import { clearFilters } from "@/stores/list-store";

/** How to go on, and with only one note to draw from, the way to get more. */
export function ReviewHint({ state }: { state: ReviewState }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap items-center justify-center px-4 pb-1">
      <Text kind="hint" maxFontSizeMultiplier={BAR_TEXT_GROWTH} className="py-1 text-center">
        {state.repeated ? t`Add more notes` : t`Tap to flip, swipe left for another`}
      </Text>
      {state.repeated &&
        (isFiltering(state.filters) ? (
          <Button look="text" label={t`Clear filters`} onPress={clearFilters} />
        ) : (
          <Button look="text" label={t`New note`} onPress={() => navigation.navigate("New")} />
        ))}
    </View>
  );
}
