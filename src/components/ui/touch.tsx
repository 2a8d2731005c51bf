import { transparentize } from "color2k";
import { type ComponentProps, type ReactElement, useState } from "react";
import { Pressable } from "react-native";
import { classes } from "@/lib/class-names";
import { usePalette } from "@/providers/theme-provider";
import { usePress } from "./use-press";

export type TouchProps = Omit<ComponentProps<typeof Pressable>, "onPressIn" | "onPressOut">;

/** Anything that can be tapped: a button unless told otherwise, which shows that it is pressed. */
export function Touch({ className, ...props }: TouchProps): ReactElement {
  const color = transparentize(usePalette().ink, 0.88);
  const press = usePress(props);
  // Not the `active:` variant, with which a phone would work out each control's styles by themselves.
  const [pressed, setPressed] = useState(false);
  return (
    <Pressable
      role="button"
      android_ripple={{ color, foreground: true }}
      className={classes(
        "overflow-hidden web:-outline-offset-2",
        pressed && "opacity-70",
        props.disabled && "opacity-40",
        className,
      )}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      {...props}
      {...press}
    />
  );
}
