import { useLingui } from "@lingui/react";
import { FlashList } from "@shopify/flash-list";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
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
}

interface OptionListProps<Value> {
  options: Option<Value>[];
  /** Leave out when the rows are actions rather than a choice. */
  chosen?: Value;
  onPick(value: Value): void;
  /** How many rows to make room for, so that a sheet keeps its size while the list is narrowed. */
  rows?: number;
}

/** Rows to pick from, as quick with thousands as with three. */
export function OptionList<Value>({
  options,
  chosen,
  onPick,
  rows = options.length,
}: OptionListProps<Value>): ReactElement {
  const { i18n } = useLingui();
  const { height, fontScale } = useWindowDimensions();
  const fitted = Math.min(rows * Math.max(ROW_HEIGHT, 24 * fontScale + 16), height);
  return (
    <View className="shrink" style={{ height: fitted }}>
      <FlashList
        data={options}
        extraData={chosen}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <Touch
            role={chosen === undefined ? "button" : "radio"}
            aria-checked={chosen === undefined ? undefined : item.value === chosen}
            aria-label={item.count === undefined ? undefined : `${item.label} ${item.count}`}
            className={classes(
              "min-h-13 flex-row items-center gap-3 px-4 py-2",
              item.value === chosen && "bg-tonal",
            )}
            onPress={() => onPick(item.value)}
          >
            {item.color && <Dot color={item.color} />}
            <Text numberOfLines={2} className="flex-1">
              {item.label}
            </Text>
            {item.value === chosen && <Icon glyph={Check} tone="onTonal" size={18} />}
            {item.count !== undefined && (
              <Text kind="hint" className={classes(item.value === chosen && "text-on-tonal")}>
                {` ${i18n.number(item.count)}`}
              </Text>
            )}
          </Touch>
        )}
      />
    </View>
  );
}
