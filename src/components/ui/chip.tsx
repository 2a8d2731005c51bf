import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import type { ComponentPropsWithRef, ReactElement } from "react";
import { Platform, ScrollView, View } from "react-native";
import { classes } from "@/lib/class-names";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touch, type TouchProps } from "./touch";

export function Dot({ color }: { color: string }): ReactElement {
  return <View className="size-2.5 rounded-md" style={{ backgroundColor: color }} />;
}

interface ChipProps extends TouchProps {
  label: string;
  /** A type's colour. */
  color?: string;
  icon?: LucideIcon;
  count?: string;
  /** Leave out for a chip that acts, rather than one that is on or off. */
  chosen?: boolean;
}

/** A chip is 48 dp to the thumb and smaller to the eye. Choosing one does not change its width. */
export function Chip({ label, color, icon, count, chosen, ...props }: ChipProps): ReactElement {
  const mark = chosen && color ? Check : icon;
  return (
    <Touch
      android_ripple={null}
      aria-label={count && `${label} ${count}`}
      aria-checked={chosen}
      className="min-h-12 min-w-12 justify-center py-1"
      {...props}
    >
      <View
        className={classes(
          "min-h-9 flex-row items-center justify-center gap-1.5 rounded-lg border px-2.5",
          chosen ? "border-accent-ink bg-tonal" : "border-hairline bg-card",
        )}
      >
        {(mark || color) && (
          <View className="w-3.5 items-center">
            {mark ? <Icon glyph={mark} size={15} /> : color && <Dot color={color} />}
          </View>
        )}
        <Text
          kind="label"
          numberOfLines={1}
          className={classes("max-w-48", chosen && "text-on-tonal")}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text kind="hint" className={classes(chosen && "text-on-tonal")}>
            {` ${count}`}
          </Text>
        )}
      </View>
    </Touch>
  );
}

/** One line of chips that scrolls sideways, and takes taps while the keyboard is up. */
export function ChipRow(props: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      // A mouse has no other way to reach the far chips.
      showsHorizontalScrollIndicator={Platform.OS === "web"}
      className="shrink-0 grow-0 web:[scrollbar-width:none] web:pointer-fine:[scrollbar-width:thin]"
      contentContainerClassName="items-center gap-2 px-4"
      {...props}
    />
  );
}
