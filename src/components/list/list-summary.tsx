import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { BAR_TEXT_GROWTH, Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import { noteCount } from "@/lib/phrases";
import { filterBy, startSelection, useList } from "@/stores/list-store";

const NOTICEABLE_MS = 200;

/** True once `condition` has held for a moment, so that a short wait causes no flicker. */
function useLasting(condition: boolean): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return setLasted(false);
    const timer = setTimeout(() => setLasted(true), NOTICEABLE_MS);
    return () => clearTimeout(timer);
  }, [condition]);
  return condition && lasted;
}

/** Says how many more notes a search would find if a word could be in the source instead. */
function SourcesOffer({ more }: { more: number }): ReactElement {
  const { t, i18n } = useLingui();
  const count = i18n.number(more);
  return (
    <Touch
      aria-label={t`Search sources too`}
      accessibilityHint={t`${count} more`}
      className="mx-4 mb-1.5 min-h-11 flex-row items-center gap-2 rounded-xl bg-tonal px-3.5 py-1"
      onPress={() => filterBy({ searchSources: true })}
    >
      <Icon glyph={BookOpen} tone="onTonal" size={16} />
      <Text
        maxFontSizeMultiplier={BAR_TEXT_GROWTH}
        kind="label"
        className="flex-1 font-semibold text-on-tonal"
      >
        {t`Search sources too`}
      </Text>
      <Text maxFontSizeMultiplier={BAR_TEXT_GROWTH} kind="hint" className="text-on-tonal">
        {` ${t`${count} more`}`}
      </Text>
    </Touch>
  );
}

interface ListSummaryProps {
  total: number;
  /** `total` is still that of the search before. */
  counting: boolean;
  moreInSources: number;
}

/** What stands above the first card, and scrolls away with it. */
export function ListSummary({ total, counting, moreInSources }: ListSummaryProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const outdated = useLasting(counting);
  const hasActions = useList(({ selection }) => selection === null) && total > 0;
  const hasSources = useList(({ filters }) => filters.sources.some((source) => source !== ""));
  return (
    <>
      <View className="min-h-11 flex-row flex-wrap items-center justify-end pr-1 pl-4">
        <Text
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          kind="hint"
          testID="note-count"
          aria-live="polite"
          className="grow py-3"
        >
          {outdated ? t`Counting…` : noteCount(total)}
        </Text>
        {hasActions && hasSources && (
          <Button
            look="text"
            label={t`Read`}
            className="min-h-11"
            onPress={() => navigation.navigate("Read")}
          />
        )}
        {hasActions && (
          <Button look="text" label={t`Select`} className="min-h-11" onPress={startSelection} />
        )}
      </View>
      {moreInSources > 0 && <SourcesOffer more={moreInSources} />}
    </>
  );
}
