import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { TodoLine } from "@/core/text/todos";

/** In dp for each level. Deeper lists than this would leave a small phone no room for their words. */
const [INDENT, DEEPEST] = [18, 7];

export function todoIndent({ depth }: TodoLine): number {
  return INDENT * Math.min(depth, DEEPEST);
}

/** A to-do's box, as large as a target, and its number if it has one. */
export function TodoBox({ todo: { ticked, number } }: { todo: TodoLine }): ReactElement {
  return (
    <View className="min-h-11 min-w-11 flex-row items-center gap-3 pr-1.5 pl-3">
      <Icon glyph={ticked ? SquareCheck : Square} tone={ticked ? "accentInk" : "faint"} />
      {number !== "" && <Text className="text-faint">{number}</Text>}
    </View>
  );
}
