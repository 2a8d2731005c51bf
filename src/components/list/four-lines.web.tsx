import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";

interface FourLinesProps {
  children: ReactNode;
  onOverflow(overflows: boolean): void;
}

export function FourLines({ children, onOverflow }: FourLinesProps): ReactElement {
  const box = useRef<View>(null);

  function measure(): void {
    const text = (box.current as HTMLElement | null)?.firstElementChild;
    // Tall letters stick out of their line, but by far less than a fifth line would.
    if (text) onOverflow(text.scrollHeight > text.clientHeight + 12);
  }

  useLayoutEffect(measure);
  return (
    <View ref={box} onLayout={measure}>
      <Text numberOfLines={4}>{children}</Text>
    </View>
  );
}
