import { useIsFocused, useNavigationState } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { classes } from "@/lib/class-names";
import { useScreensCovered } from "@/stores/cover-store";

/** Keeps screen readers and a browser's Tab key out of a screen that something lies over. */
export function ScreenGate({ children }: { children: ReactNode }): ReactElement {
  const covered = useScreensCovered();
  const focused = useIsFocused();
  const underShare = useNavigationState(({ routes }) => routes.at(-1)?.name === "Share");
  const hidden = !focused || covered;
  return (
    <View
      className={classes("flex-1", !focused && !underShare && "web:invisible")}
      aria-hidden={hidden}
      {...{ inert: hidden }}
    >
      {children}
    </View>
  );
}
