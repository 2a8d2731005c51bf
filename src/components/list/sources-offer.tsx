import { useLingui } from "@lingui/react/macro";
import BookOpen from "lucide-react-native/icons/book-open";
import type { ReactElement } from "react";
import { Icon } from "@/components/ui/icon";
import { BAR_TEXT_GROWTH, Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import { filterBy } from "@/stores/list-store";

/** Says how many more notes a search would find if a word could be in the source instead. */
export function SourcesOffer({ more }: { more: number }): ReactElement {
  const { t, i18n } = useLingui();
  const count = i18n.number(more);
  return (
    <Touch
      aria-label={t`Search sources too`}
      accessibilityHint={t`${count} more`}
      className="mx-4 min-h-11 flex-row items-center gap-2 rounded-xl bg-tonal px-3.5 py-1"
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
