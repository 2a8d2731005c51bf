import { useLingui } from "@lingui/react/macro";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import {
  memo,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { type ScrollView, useWindowDimensions, View } from "react-native";
import { Chip, ChipRow } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import type { Option } from "@/components/ui/option-list";
import type { PickingProps } from "@/components/ui/search-list";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import { chipWidth, inPages, type SizedChip } from "./chip-pages";
import { TypeSearch } from "./type-search";

/** Up to `FEW` types all have a chip. Of more, the rest are in the sheet, so 500 cost no more than 8. */
const [FEW, DRAWN_OF_MANY] = [8, 6];

const [MARGIN, SHEET_BUTTON, END_BUTTON, WIDEST_ROW] = [16, 44, 48, 640];

/** On a lower screen, a second line would leave too little for the text above the keyboard. */
const HEIGHT_FOR_TWO_LINES = 700;

/** The narrowest that chips may get by sharing a line. */
const LEAST_SHARE = 84;

interface TypeChipsProps {
  /** A checkbox row lets several be chosen. */
  role: "radio" | "checkbox";
  options: Option<string>[];
  /** The latest choice last. */
  chosen: string[];
  chipTestID?: string;
  /**
   * How many of the first chips are seen with no scrolling; long names then take a line of their
   * own. Of many types only these have a chip, since the sheet is as near as a swipe.
   */
  inView?: number;
  /** Leaves out the button for the sheet, whose room the chips then have. */
  allFit?: boolean;
  /** A tap on a row of the sheet, which then closes. Also a tap on a chip, if there is no `onToggle`. */
  onPick(value: string): void;
  /** A tap on a chip, or on a box in the sheet, which stays open. */
  onToggle?(value: string): void;
  /** "All N matching" in the sheet, which then closes. */
  onPickAll?: PickingProps<string>["onPickAll"];
  /** A button that stays in view at the end of the row. */
  children?: ReactNode;
}

interface TypeChipProps extends Option<string> {
  role: TypeChipsProps["role"];
  testID?: string;
  chosen: boolean;
  shrinks: boolean;
  onTap(value: string): void;
}

/** Its props are plain values, so a tap draws only the chips that it turns on or off. */
const TypeChip = memo(function TypeChip(props: TypeChipProps): ReactElement {
  const { value, label, color, count, role, testID, chosen, shrinks, onTap } = props;
  const { i18n } = useLingui();
  return (
    <Chip
      {...{ label, color, role, testID, chosen, shrinks }}
      count={count === undefined ? undefined : i18n.number(count)}
      onPress={() => onTap(value)}
    />
  );
});

interface ChipLineProps extends Pick<TypeChipProps, "role" | "testID" | "onTap"> {
  chips: SizedChip[];
  chosen: string[];
}

/** In a line that is too narrow, only the longer names are cut. */
function ChipLine({ chips, chosen, ...shared }: ChipLineProps): ReactNode {
  const average = chips.reduce((sum, { width }) => sum + width, 0) / chips.length;
  return chips.map(({ option, width }) => (
    <TypeChip
      key={option.value}
      {...option}
      {...shared}
      chosen={chosen.includes(option.value)}
      shrinks={width > 0.9 * average}
    />
  ));
}

/** Scrolls a row to `offset`, where its chosen chip is, unless a tap chose it or `offset` is negative. */
function useChosenInView(
  chosen: string[],
  offset: number,
  onTap: (value: string) => void,
): { row: RefObject<ScrollView | null>; tap(value: string): void } {
  const row = useRef<ScrollView>(null);
  const tapped = useRef<string>(null);
  const chosenBefore = useRef(chosen);
  const chosenKey = chosen.join();
  const scroll = useEffectEvent(() => {
    const value = tapped.current;
    const byTap = value !== null && chosen.includes(value) !== chosenBefore.current.includes(value);
    if (offset >= 0 && !byTap) row.current?.scrollTo({ x: offset, animated: false });
    tapped.current = null;
    chosenBefore.current = chosen;
  });
  // biome-ignore lint/correctness/useExhaustiveDependencies: either of them moves the chosen chip
  useEffect(() => scroll(), [chosenKey, offset]);

  function tap(value: string): void {
    tapped.current = value;
    onTap(value);
  }
  return { row, tap };
}

/** The options that have a chip: the first types, those that were chosen lately, "All" and "No type". */
function useDrawn({ options, chosen, inView }: TypeChipsProps): Option<string>[] {
  // A chip that came from the sheet stays when it is turned off, or the row would move.
  const [fromSheet, setFromSheet] = useState<string[]>([]);
  const types = options.filter(({ standsFor }) => !standsFor);
  const ofMany = inView ? options.slice(0, inView) : types.slice(0, DRAWN_OF_MANY);
  const first = types.length > FEW ? ofMany : types;
  const drawn = new Set([...first.map(({ value }) => value), ...fromSheet]);
  const latest = chosen.slice(-FEW);
  const lacksChip = (value: string): boolean =>
    !drawn.has(value) && types.some((type) => type.value === value);
  if (latest.some(lacksChip)) setFromSheet([...fromSheet, ...latest].slice(-2 * FEW));
  return options.filter(({ value, standsFor }) => standsFor || drawn.has(value));
}

interface AllTypesProps extends TypeChipsProps {
  /** Says how many are chosen, for when the row cannot show them all at once. */
  withCount: boolean;
}

function AllTypes(props: AllTypesProps): ReactElement {
  const { role, options, chosen, withCount, onPick, onToggle, onPickAll } = props;
  const { t, i18n } = useLingui();
  const [open, setOpen] = useState(false);
  const count = withCount ? i18n.number(chosen.length) : undefined;

  function closeAnd<Picked extends unknown[]>(pick: (...picked: Picked) => void): typeof pick {
    return (...picked) => {
      setOpen(false);
      pick(...picked);
    };
  }

  return (
    <>
      <Touch
        aria-label={t`All types`}
        aria-expanded={open}
        accessibilityHint={count && t`${count} selected`}
        className="h-12 w-11 items-center justify-center rounded-3xl"
        onPress={() => setOpen(true)}
      >
        {count && (
          <Text
            maxFontSizeMultiplier={1}
            className="rounded-lg bg-tonal px-1.5 font-semibold text-on-tonal text-xs"
          >
            {count}
          </Text>
        )}
        <Icon glyph={ChevronDown} tone="faint" size={22} />
      </Touch>
      {open && (
        <Sheet title={t`All types`} onClose={() => setOpen(false)}>
          <TypeSearch
            options={[
              ...options.filter(({ standsFor }) => standsFor),
              ...options.filter(({ standsFor }) => !standsFor),
            ]}
            {...(role === "radio" ? { chosen: chosen[0] } : { ticked: chosen })}
            onPick={closeAnd(onPick)}
            onToggle={onToggle}
            onPickAll={onPickAll && closeAnd(onPickAll)}
          />
        </Sheet>
      )}
    </>
  );
}

/**
 * A row of types that keeps the chosen one in view, with all of them one tap away. It scrolls by
 * pages of whole chips, since "Quote 3,518" cut off by the edge would read as "Quote 3".
 */
export function TypeChips({ children, ...props }: TypeChipsProps): ReactElement {
  const { role, chosen, chipTestID, inView = 0, allFit, onPick, onToggle } = props;
  const { t } = useLingui();
  const { width, height, fontScale } = useWindowDimensions();
  const [measured, setMeasured] = useState(Math.min(width, WIDEST_ROW));
  const pageWidth = measured - (allFit ? 0 : SHEET_BUTTON) - (children ? END_BUTTON : 0);
  const room = pageWidth - MARGIN;

  const chips = useDrawn(props).map((option) => ({
    option,
    width: chipWidth(option, fontScale),
  }));
  const leading = allFit ? chips : chips.slice(0, inView).filter(({ option }) => !option.standsFor);
  const twoLines =
    !allFit && inPages(leading, room).length > 1 && height / fontScale >= HEIGHT_FOR_TWO_LINES;
  const [ownLine = []] = twoLines ? inPages(leading, measured - 2 * MARGIN, 3) : [];
  // With large text, a share of the line would hold only a letter or two of each name.
  const canShare = allFit || (!twoLines && room / fontScale >= LEAST_SHARE * leading.length);
  const pages = inPages(chips.slice(ownLine.length), room, canShare ? leading.length : 1);
  const pageOf = (value?: string): number =>
    pages.findIndex((page) => page.some(({ option }) => option.value === value));
  const chosenPage = pageOf(chosen.at(-1));
  // "No type" must not push the first types out of view: none of them being on says as much.
  const staysPut =
    inView > 0 && chips.some(({ option }) => option.standsFor && option.value === chosen[0]);

  const { row, tap } = useChosenInView(
    chosen,
    staysPut ? -1 : chosenPage * pageWidth,
    onToggle ?? onPick,
  );
  const line = { role, chosen, testID: chipTestID, onTap: tap };

  return (
    <View
      role={role === "radio" ? "radiogroup" : "group"}
      aria-label={t`Type`}
      onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width || measured)}
    >
      {twoLines && (
        <View className="flex-row gap-1.5 px-4">
          <ChipLine chips={ownLine} {...line} />
        </View>
      )}
      <View className="flex-row items-center">
        <ChipRow
          ref={row}
          pagingEnabled
          className="flex-1 web:[scrollbar-width:none]"
          contentContainerClassName="items-center"
        >
          {pages.map((page, index) => (
            // biome-ignore lint/suspicious/noArrayIndexKey: a page is nothing but its place
            <View key={index} className="flex-row gap-1.5 pl-4" style={{ width: pageWidth }}>
              <ChipLine chips={page} {...line} />
            </View>
          ))}
        </ChipRow>
        {!allFit && (
          <AllTypes {...props} withCount={chosen.some((value) => pageOf(value) !== chosenPage)} />
        )}
        {children}
      </View>
    </View>
  );
}
