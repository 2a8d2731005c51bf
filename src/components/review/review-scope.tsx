import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { BAR_TEXT_GROWTH, Text } from "@/components/ui/text";
import type { ReviewState } from "@/core/review/review-session";
import { useFilterNames } from "@/hooks/use-filter-names";
import { noteCount } from "@/lib/phrases";

/** Says which notes the cards are drawn from. */
export function ReviewScope({ state }: { state: ReviewState }): ReactElement | null {
  const { t } = useLingui();
  const names = useFilterNames(state.filters);
  if (!names && state.total === 0) return null;
  return (
    <Text
      kind="hint"
      testID="review-scope"
      numberOfLines={2}
      maxFontSizeMultiplier={BAR_TEXT_GROWTH}
      className="px-5 pb-1"
    >
      {`${noteCount(state.total)} · ${names || t`No filters`}`}
    </Text>
  );
}
