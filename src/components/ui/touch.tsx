import { transparentize } from "color2k";
import type { ComponentProps, ReactElement } from "react";
import { Pressable } from "react-native";
import { classes } from "@/lib/class-names";
import { usePalette } from "@/providers/theme-provider";
import { usePress } from "./use-press";

export type TouchProps = ComponentProps<typeof Pressable>;

/** Anything that can be tapped: a button unless told otherwise, which shows that it is pressed. */
export function Touch({ className, ...props }: TouchProps): ReactElement {
  const color = transparentize(usePalette().ink, 0.88);
  const press = usePress(props);
  return (
    <Pressable
      role="button"
      android_ripple={{ color, foreground: true }}
      className={classes(
        "overflow-hidden active:opacity-70 web:-outline-offset-2",
        props.disabled && "opacity-40",
        className,
      )}
      {...props}
      {...press}
    />
  );
}
