import { useLingui } from "@lingui/react";
import { FlashList } from "@shopify/flash-list";
import Check from "lucide-react-native/icons/check";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { classes } from "@/lib/class-names";
import { Dot } from "./chip";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touch } from "./touch";

const ROW_HEIGHT = 52;

export interface Option<Value> {
  value: Value;
  label: string;
  color?: string;
  count?: number;
  /** Words in place of a count, which are no part of the row's name. */
  detail?: string;
}

export interface OptionListProps<Value> {
  options: Option<Value>[];
  /** Leave out when the rows are actions rather than a choice. */
  chosen?: Value;
  /** In place of `chosen`, where several can be on. */
  ticked?: Value[];
  onPick(value: Value): void;
  /** How many rows to make room for, so that a sheet keeps its size while the list is narrowed. */
  rows?: number;
}

/** Rows to pick from, as quick with thousands as with three. */
export function OptionList<Value>({
  options,
  chosen,
  ticked,
  onPick,
  rows = options.length,
}: OptionListProps<Value>): ReactElement {
  const { i18n } = useLingui();
  const { height, fontScale } = useWindowDimensions();
  // Long names take two lines, so the height is only an estimate until the rows are drawn.
  const [drawnHeight, setDrawnHeight] = useState(0);
  const rowHeight = Math.max(ROW_HEIGHT, 24 * fontScale + 16);
  const fitted = Math.min(Math.max(rows * rowHeight, drawnHeight), height);
  const role = ticked ? "checkbox" : chosen === undefined ? "button" : "radio";
  const isOn = ({ value }: Option<Value>): boolean => ticked?.includes(value) ?? value === chosen;
  const chosenRow = options.findIndex(isOn);
  const startsHidden = (chosenRow + 1) * rowHeight > height / 2;
  return (
    <View className="shrink" style={{ height: fitted }}>
      <FlashList
        data={options}
        initialScrollIndex={startsHidden ? chosenRow - 1 : undefined}
        onContentSizeChange={(_width, contentHeight) => setDrawnHeight(contentHeight)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <Touch
            key={item.label}
            role={role}
            aria-checked={role === "button" ? undefined : isOn(item)}
            aria-label={item.count === undefined ? item.label : `${item.label} ${item.count}`}
            accessibilityHint={item.detail}
            className={classes(
              "min-h-13 flex-row items-center gap-3 px-4 py-2",
              isOn(item) && "bg-tonal",
            )}
            onPress={() => onPick(item.value)}
          >
            {item.color && <Dot color={item.color} />}
            <Text numberOfLines={2} className="flex-1">
              {item.label}
            </Text>
            {isOn(item) && <Icon glyph={Check} tone="onTonal" size={18} />}
            {item.detail && <Text kind="hint">{item.detail}</Text>}
            {item.count !== undefined && (
              <Text kind="hint" className={classes(isOn(item) && "text-on-tonal")}>
                {` ${i18n.number(item.count)}`}
              </Text>
            )}
          </Touch>
        )}
      />
    </View>
  );
}
