import { useLingui } from "@lingui/react/macro";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import type { Filters, SortOrder } from "@/core/query/filters";
import { byYear, type Month, type Year } from "@/core/query/months";
import { useMonths } from "@/hooks/queries/months";
import { classes } from "@/lib/class-names";
import { noteCount } from "@/lib/phrases";
import { monthName } from "@/lib/times";

const ROW_HEIGHT = 44;

interface MonthChoice {
  /** A time in the month that the list is at. */
  shownTime: number;
  onPick(month: Month): void;
}

function YearRows({ year, shownTime, onPick }: MonthChoice & { year: Year }): ReactElement {
  const { i18n } = useLingui();
  return (
    <>
      <View className="min-h-11 flex-row items-center justify-between border-hairline border-t px-4">
        <Text role="heading" aria-level={2} className="font-semibold">
          {year.year}
        </Text>
        <Text kind="hint">{noteCount(year.notes)}</Text>
      </View>
      {year.months.map((month) => {
        const name = monthName(month.start);
        const count = i18n.number(month.notes);
        return (
          <Touch
            key={month.start}
            aria-label={`${name} ${count}`}
            className={classes(
              "min-h-11 flex-row items-center gap-3 py-1 pr-4 pl-8",
              month.start <= shownTime && shownTime < month.end && "bg-tonal",
            )}
            onPress={() => onPick(month)}
          >
            <Text className="flex-1">{name}</Text>
            <Text kind="hint">{` ${count}`}</Text>
          </Touch>
        );
      })}
    </>
  );
}

function MonthList({ months, ...choice }: MonthChoice & { months: Month[] }): ReactElement {
  const list = useRef<FlashListRef<Year>>(null);
  const { fontScale } = useWindowDimensions();
  const years = byYear(months);
  const shownYear = new Date(choice.shownTime).getFullYear();
  const shownIndex = years.findIndex(({ year }) => year === shownYear);
  const height = (months.length + years.length) * Math.max(ROW_HEIGHT, 24 * fontScale + 8);
  return (
    <>
      {years.length > 1 && (
        <ScrollView
          className="max-h-24 shrink-0 grow-0"
          contentContainerClassName="flex-row flex-wrap px-1"
        >
          {years.map(({ year }, index) => (
            <Button
              look="text"
              key={year}
              label={String(year)}
              onPress={() => list.current?.scrollToIndex({ index, animated: false })}
            />
          ))}
        </ScrollView>
      )}
      <View className="shrink" style={{ height }}>
        <FlashList
          ref={list}
          data={years}
          renderItem={({ item }) => <YearRows year={item} {...choice} />}
          initialScrollIndex={shownIndex > 0 ? shownIndex : undefined}
          // A screen reader can reach only the rows that are drawn.
          drawDistance={6 * 13 * ROW_HEIGHT}
        />
      </View>
    </>
  );
}

interface MonthSheetProps extends MonthChoice {
  filters: Filters;
  sort: SortOrder;
  onClose(): void;
}

/** The years and months that have notes under the filters. */
export function MonthSheet(props: MonthSheetProps): ReactElement | null {
  const { filters, sort, onClose, ...choice } = props;
  const { t } = useLingui();
  const months = useMonths(filters, sort);
  if (!months) return null;
  return (
    <Sheet title={t`Go to month`} onClose={onClose}>
      <MonthList months={months} {...choice} />
    </Sheet>
  );
}
