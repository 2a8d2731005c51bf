import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import type { TypeStyle } from "@/core/labels/type-commands";

/** A note's type on its card: a dot and a name, quieter than the note's own words. */
export function TypeTag({ name, color }: TypeStyle): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <View className="size-2 rounded-md" style={{ backgroundColor: color }} />
      <Text kind="hint" numberOfLines={1} className="shrink font-medium text-xs">
        {name}
      </Text>
    </View>
  );
}
