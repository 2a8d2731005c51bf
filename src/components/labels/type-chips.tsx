import { useLingui } from "@lingui/react/macro";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import type { Option } from "@/components/ui/option-list";
import { Sheet } from "@/components/ui/sheet";
import { TypeSearch } from "./type-search";
import { useChipInView } from "./use-chip-in-view";

/** More than a screen holds. The rest are in the sheet, so that 500 types cost no more than 8. */
const CHIPS_DRAWN = 10;

interface TypeChipsProps {
  /** A checkbox row lets several be chosen. */
  role: "radio" | "checkbox";
  options: Option<string>[];
  /** The latest choice last. */
  chosen: string[];
  chipTestID?: string;
  /** Leaves out the button for the sheet, whose room the chips then have. */
  allFit?: boolean;
  /** A tap on a row of the sheet, which then closes. Also a tap on a chip, if there is no `onToggle`. */
  onPick(value: string): void;
  /** A tap on a chip, or on a box in the sheet, which stays open. */
  onToggle?(value: string): void;
  /** "All N matching" in the sheet, which then closes. */
  onPickAll?(values: string[]): void;
  /** A button that stays in view at the end of the row. */
  children?: ReactNode;
}

/** A row of types that keeps the chosen one in view, with all of them one tap away. */
export function TypeChips(props: TypeChipsProps): ReactElement {
  const { role, options, chosen, chipTestID, allFit, onPick, onToggle, onPickAll, children } =
    props;
  const { t, i18n } = useLingui();
  const [sheetOpen, setSheetOpen] = useState(false);
  // A chip that came from the sheet stays when it is turned off, or the row would move.
  const [everChosen, setEverChosen] = useState(chosen);
  const newlyChosen = chosen.filter((value) => !everChosen.includes(value));
  if (newlyChosen.length > 0) setEverChosen([...everChosen, ...newlyChosen]);
  const drawn = options.filter(
    ({ value }, index) =>
      index < CHIPS_DRAWN || index === options.length - 1 || everChosen.includes(value),
  );
  const { row, group, chip, onRowLayout, noteTap } = useChipInView(
    drawn.map(({ value }) => value),
    chosen,
  );

  return (
    <View className="flex-row items-center pr-1">
      <ChipRow
        className="flex-1 web:[scrollbar-width:none]"
        contentContainerClassName="items-center"
        ref={row}
        onLayout={onRowLayout}
      >
        <View
          ref={group}
          role={role === "radio" ? "radiogroup" : "group"}
          aria-label={t`Type`}
          className="flex-row gap-2 pr-1 pl-4"
        >
          {drawn.map(({ value, label, color, count }) => (
            <Chip
              key={value}
              ref={value === chosen.at(-1) ? chip : undefined}
              testID={chipTestID}
              role={role}
              label={label}
              color={color}
              count={count === undefined ? undefined : i18n.number(count)}
              chosen={chosen.includes(value)}
              onPress={() => {
                noteTap(value);
                (onToggle ?? onPick)(value);
              }}
            />
          ))}
        </View>
      </ChipRow>
      {!allFit && (
        <IconButton
          label={t`All types`}
          icon={ChevronDown}
          tone="faint"
          aria-expanded={sheetOpen}
          onPress={() => setSheetOpen(true)}
        />
      )}
      {children}
      {sheetOpen && (
        <Sheet title={t`All types`} onClose={() => setSheetOpen(false)}>
          <TypeSearch
            options={[
              ...options.filter(({ standsFor }) => standsFor),
              ...options.filter(({ standsFor }) => !standsFor),
            ]}
            onToggle={onToggle}
            onPickAll={
              onPickAll &&
              ((values) => {
                setSheetOpen(false);
                onPickAll(values);
              })
            }
            {...(role === "radio" ? { chosen: chosen[0] } : { ticked: chosen })}
            onPick={(value) => {
              setSheetOpen(false);
              onPick(value);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}
