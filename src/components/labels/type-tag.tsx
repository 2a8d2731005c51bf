import type { ReactElement } from "react";
import { View } from "react-native";
import { Dot } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import type { TypeStyle } from "@/core/labels/type-commands";
import { tint } from "@/lib/palette";
import { usePalette } from "@/providers/theme-provider";

/** A note's type, as a small tonal chip. */
export function TypeTag({ name, color }: TypeStyle): ReactElement {
  const backgroundColor = tint(usePalette(), color);
  return (
    <View
      className="shrink flex-row items-center gap-1.5 rounded-md px-2 py-1"
      style={{ backgroundColor }}
    >
      <Dot color={color} />
      <Text numberOfLines={1} className="shrink font-medium text-xs">
        {name}
      </Text>
    </View>
  );
}
