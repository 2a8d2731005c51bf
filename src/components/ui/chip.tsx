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
  count?: string;
  /** Leave out for a chip that acts, rather than one that is on or off. */
  chosen?: boolean;
  /** Gives up the end of its label, never its count, when its line is too narrow. */
  shrinks?: boolean;
}

/** A chip is 48 dp high to the thumb and smaller to the eye. Choosing one does not change its width. */
export function Chip({ label, color, count, chosen, shrinks, ...props }: ChipProps): ReactElement {
  return (
    <Touch
      android_ripple={null}
      aria-label={count && `${label} ${count}`}
      aria-checked={chosen}
      className={classes("min-h-12 min-w-11 justify-center py-1", shrinks && "shrink")}
      {...props}
    >
      <View
        className={classes(
          "min-h-9 flex-row items-center justify-center rounded-lg border px-2",
          chosen ? "border-accent-ink bg-tonal" : "border-hairline bg-card",
        )}
      >
        {color && (chosen ? <Icon glyph={Check} size={14} /> : <Dot color={color} />)}
        <Text
          kind="label"
          numberOfLines={1}
          className={classes(
            "max-w-48 shrink",
            color && (chosen ? "ml-0.5" : "ml-1.5"),
            chosen && "text-on-tonal",
          )}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text kind="hint" className={classes("ml-0.5 shrink-0", chosen && "text-on-tonal")}>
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
