import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";

/** Three lines at the usual text size, in dp. A text that is no higher cannot have been cut. */
const THREE_LINES = 72;

interface FourLinesProps {
  children: ReactNode;
  /** Says whether the text goes on past its fourth line. */
  onOverflow(overflows: boolean): void;
}

/** A phone does not say whether it cut a text, so an unseen copy is given a fifth line to fill. */
export function FourLines({ children, onOverflow }: FourLinesProps): ReactElement {
  const [height, setHeight] = useState(0);
  const [copyHeight, setCopyHeight] = useState(0);
  const mayOverflow = height > THREE_LINES;
  const overflows = mayOverflow && copyHeight > height + 1;
  useEffect(() => onOverflow(overflows), [overflows, onOverflow]);
  return (
    <View>
      <Text numberOfLines={4} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        {children}
      </Text>
      {mayOverflow && (
        <Text
          aria-hidden
          numberOfLines={5}
          className="absolute w-full opacity-0"
          onLayout={({ nativeEvent }) => setCopyHeight(nativeEvent.layout.height)}
        >
          {children}
        </Text>
      )}
    </View>
  );
}
