import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Touch } from "@/components/ui/touch";
import { TYPE_COLORS } from "@/core/labels/type-commands";
import { classes } from "@/lib/class-names";

interface ColorChoiceProps {
  value: string;
  onChange(color: string): void;
}

export function ColorChoice({ value, onChange }: ColorChoiceProps): ReactElement {
  const { t } = useLingui();
  const names = [t`Amber`, t`Blue`, t`Green`, t`Pink`, t`Violet`, t`Teal`, t`Red`, t`Lime`];
  return (
    <View role="radiogroup" aria-label={t`Colour`} className="flex-row">
      {TYPE_COLORS.map((color, index) => (
        <Touch
          key={color}
          role="radio"
          aria-label={names[index]}
          aria-checked={color === value}
          className="size-12 items-center justify-center rounded-3xl"
          onPress={() => onChange(color)}
        >
          <View
            className={classes(
              "rounded-3xl border-2 p-0.5",
              color === value ? "border-ink" : "border-transparent",
            )}
          >
            <View className="size-7 rounded-3xl" style={{ backgroundColor: color }} />
          </View>
        </Touch>
      ))}
    </View>
  );
}
