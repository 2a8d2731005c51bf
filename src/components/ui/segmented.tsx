import * as RadioGroup from "@rn-primitives/radio-group";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { classes } from "@/lib/class-names";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touch } from "./touch";

interface SegmentedProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  disabled?: boolean;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedProps<Value>): ReactElement {
  return (
    <RadioGroup.Root
      asChild
      value={value}
      disabled={disabled}
      onValueChange={(next) => onChange(next as Value)}
    >
      <View
        aria-label={label}
        className="flex-row overflow-hidden rounded-3xl border border-outline"
      >
        {options.map((option, index) => (
          <RadioGroup.Item key={option.value} value={option.value} disabled={disabled} asChild>
            <Touch
              className={classes(
                "min-h-12 flex-auto flex-row items-center justify-center gap-1 border-outline px-2",
                index > 0 && "border-l",
                option.value === value && "bg-tonal",
              )}
            >
              {option.value === value && <Icon glyph={Check} tone="onTonal" size={16} />}
              <Text kind="label" className="shrink text-center">
                {option.label}
              </Text>
            </Touch>
          </RadioGroup.Item>
        ))}
      </View>
    </RadioGroup.Root>
  );
}
