import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

/** A card that floats over a screen, with its buttons at the end. */
export function Notice({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center rounded-xl border border-outline bg-card py-2 pr-1 pl-4">
      {children}
    </View>
  );
}
