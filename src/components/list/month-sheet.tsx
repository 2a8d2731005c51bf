import { useLingui } from "@lingui/react/macro";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import { byYear, type Month, type Year } from "@/core/query/months";
import { useMonths } from "@/hooks/queries/list";
import { classes } from "@/lib/class-names";
import { noteCount } from "@/lib/phrases";
import { monthName } from "@/lib/times";
import { useFilters } from "@/stores/list-store";
import { useSettings } from "@/stores/settings-store";

const ROW_HEIGHT = 44;
/** The sheet opens with this many rows above the month that the list is at. */
const ROWS_ABOVE = 3;

interface MonthChoice {
  /** A time in the month that the list is at. */
  shownTime: number;
  onPick(month: Month): void;
}

function YearRow({ year, notes }: Year): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center justify-between border-hairline border-t px-4">
      <Text role="heading" aria-level={2} className="font-semibold">
        {year}
      </Text>
      <Text kind="hint">{noteCount(notes)}</Text>
    </View>
  );
}

const isYear = (row: Year | Month): row is Year => "months" in row;
const includes = ({ start, end }: Month, time: number): boolean => start <= time && time < end;

function MonthRow({ month, shownTime, onPick }: MonthChoice & { month: Month }): ReactElement {
  const { i18n } = useLingui();
  const name = monthName(month.start);
  const count = i18n.number(month.notes);
  return (
    <Touch
      aria-label={`${name} ${count}`}
      className={classes(
        "min-h-11 flex-row items-center gap-3 py-1 pr-4 pl-8",
        includes(month, shownTime) && "bg-tonal",
      )}
      onPress={() => onPick(month)}
    >
      <Text className="flex-1">{name}</Text>
      <Text kind="hint">{` ${count}`}</Text>
    </Touch>
  );
}

function MonthList({ months, ...choice }: MonthChoice & { months: Month[] }): ReactElement {
  const list = useRef<FlashListRef<Year | Month>>(null);
  const { fontScale } = useWindowDimensions();
  const years = byYear(months);
  const rows = years.flatMap((year) => [year, ...year.months]);
  const shownRow = rows.findIndex((row) => !isYear(row) && includes(row, choice.shownTime));
  const height = rows.length * Math.max(ROW_HEIGHT, 24 * fontScale + 8);
  return (
    <>
      {years.length > 1 && (
        <ScrollView
          className="max-h-24 shrink-0 grow-0"
          contentContainerClassName="flex-row flex-wrap px-1"
        >
          {years.map((year) => (
            <Button
              look="text"
              key={year.year}
              label={String(year.year)}
              onPress={() =>
                list.current?.scrollToIndex({ index: rows.indexOf(year), animated: false })
              }
            />
          ))}
        </ScrollView>
      )}
      <View className="shrink" style={{ height }}>
        <FlashList
          ref={list}
          data={rows}
          renderItem={({ item }) =>
            isYear(item) ? <YearRow {...item} /> : <MonthRow month={item} {...choice} />
          }
          initialScrollIndex={shownRow > ROWS_ABOVE ? shownRow - ROWS_ABOVE : undefined}
          // A screen reader can reach only the rows that are drawn.
          drawDistance={6 * 13 * ROW_HEIGHT}
        />
      </View>
    </>
  );
}

interface MonthSheetProps extends MonthChoice {
  onClose(): void;
}

/** The years and months that have notes under the filters. */
export function MonthSheet(props: MonthSheetProps): ReactElement | null {
  const { onClose, ...choice } = props;
  const { t } = useLingui();
  const months = useMonths(
    useFilters(),
    useSettings(({ sortOrder }) => sortOrder),
  );
  if (!months) return null;
  return (
    <Sheet title={t`Go to month`} onClose={onClose}>
      <MonthList months={months} {...choice} />
    </Sheet>
  );
}
