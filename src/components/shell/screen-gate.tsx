import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useScreensCovered } from "@/stores/cover-store";

/** Keeps screen readers and a browser's Tab key out of a screen that something lies over. */
export function ScreenGate({ children }: { children: ReactNode }): ReactElement {
  const covered = useScreensCovered();
  const hidden = !useIsFocused() || covered;
  return (
    <View className="flex-1" aria-hidden={hidden} {...{ inert: hidden }}>
      {children}
    </View>
  );
}
