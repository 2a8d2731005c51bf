import { useLingui } from "@lingui/react";
import { FlashList } from "@shopify/flash-list";
import Check from "lucide-react-native/icons/check";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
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
  /** For a row such as "All sources" or "No type". The first kind has no box. */
  standsFor?: "all" | "none";
}

export interface OptionListProps<Value> {
  options: Option<Value>[];
  /** Leave out when the rows are actions rather than a choice. */
  chosen?: Value;
  /** In place of `chosen`, where several can be on. */
  ticked?: readonly Value[];
  onPick(value: Value): void;
  /** Gives each row a box, which is a target of its own. */
  onToggle?(value: Value): void;
  /** How many rows to make room for, so that a sheet keeps its size while the list is narrowed. */
  rows?: number;
  /** Long names are otherwise cut after two lines. */
  wholeNames?: boolean;
  disabled?: boolean;
}

interface OptionRowProps<Value>
  extends Pick<OptionListProps<Value>, "onPick" | "onToggle" | "wholeNames" | "disabled"> {
  option: Option<Value>;
  role: "button" | "radio";
  isOn: boolean;
}

function OptionRow<Value>(props: OptionRowProps<Value>): ReactElement {
  const { option, role, isOn, wholeNames, disabled, onPick, onToggle } = props;
  const { value, label, color, count, detail } = option;
  const { i18n } = useLingui();
  const hasBox = onToggle && option.standsFor !== "all";
  return (
    <View className={classes("flex-row", isOn && "bg-tonal")}>
      <Touch
        role={role}
        aria-checked={role === "radio" ? isOn : undefined}
        aria-label={count === undefined ? label : `${label} ${count}`}
        accessibilityHint={detail}
        className={classes(
          "min-h-13 flex-1 flex-row items-center gap-3 py-2 pl-4",
          !hasBox && (onToggle ? "pr-13" : "pr-4"),
        )}
        disabled={disabled}
        onPress={() => onPick(value)}
      >
        {color && <Dot color={color} />}
        <Text numberOfLines={wholeNames ? undefined : 2} className="flex-1">
          {label}
        </Text>
        {isOn && !hasBox && <Icon glyph={Check} tone="onTonal" size={18} />}
        {(detail || count !== undefined) && (
          <Text kind="hint" className={classes(isOn && "text-on-tonal")}>
            {count === undefined ? detail : ` ${i18n.number(count)}`}
          </Text>
        )}
      </Touch>
      {hasBox && (
        <Touch
          role="checkbox"
          aria-checked={isOn}
          aria-label={label}
          className="w-13 items-center justify-center"
          disabled={disabled}
          onPress={() => onToggle(value)}
        >
          <Icon glyph={isOn ? SquareCheck : Square} tone={isOn ? "onTonal" : "faint"} />
        </Touch>
      )}
    </View>
  );
}

/** Rows to pick from, as quick with thousands as with three. */
export function OptionList<Value>(props: OptionListProps<Value>): ReactElement {
  const { options, chosen, ticked, rows, ...row } = props;
  const { height, fontScale } = useWindowDimensions();
  // Long names take two lines, so the height is only an estimate until the rows are drawn.
  const [drawnHeight, setDrawnHeight] = useState(0);
  const rowHeight = Math.max(ROW_HEIGHT, 24 * fontScale + 16);
  const fitted = Math.min(Math.max((rows ?? options.length) * rowHeight, drawnHeight), height);
  const on = new Set(ticked ?? [chosen]);
  // Only at the start: a box that is ticked later must not move the list.
  const [startRow] = useState(() => {
    const firstOn = options.findIndex(({ value }) => on.has(value));
    return (firstOn + 1) * rowHeight > height / 2 ? firstOn - 1 : undefined;
  });
  return (
    <View className="shrink" style={{ height: fitted }}>
      <FlashList
        data={options}
        initialScrollIndex={startRow}
        onContentSizeChange={(_width, contentHeight) => setDrawnHeight(contentHeight)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <OptionRow
            key={item.label}
            option={item}
            role={chosen === undefined ? "button" : "radio"}
            isOn={on.has(item.value)}
            {...row}
          />
        )}
      />
    </View>
  );
}
