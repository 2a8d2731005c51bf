import { type RefObject, useEffect, useRef, useState } from "react";
import type { LayoutChangeEvent, ScrollView, View } from "react-native";

/** Some of the next chip shows too, as a sign that the row goes on. */
const PEEK = 20;

interface ChipInView {
  row: RefObject<ScrollView | null>;
  /** The view that holds the chips. */
  group: RefObject<View | null>;
  /** The chip to keep in view. */
  chip: RefObject<View | null>;
  onRowLayout(event: LayoutChangeEvent): void;
  /** A tapped chip is in view already, and the row must not move under the finger. */
  noteTap(value: string): void;
}

/** Scrolls a row to one chip whenever its order or what is chosen changes without a tap. */
export function useChipInView(order: string[], chosen: string[]): ChipInView {
  const arrangement = JSON.stringify([order, chosen]);
  const row = useRef<ScrollView>(null);
  const group = useRef<View>(null);
  const chip = useRef<View>(null);
  const tapped = useRef<string>(null);
  const chosenBefore = useRef(chosen);
  const [rowWidth, setRowWidth] = useState(0);

  // biome-ignore lint/correctness/useExhaustiveDependencies: another arrangement moves the chip
  useEffect(() => {
    const value = tapped.current;
    const byTap = value !== null && chosen.includes(value) !== chosenBefore.current.includes(value);
    if (!byTap && group.current && rowWidth > 0) {
      chip.current?.measureLayout(group.current, (left, _top, width) => {
        const x = Math.max(0, Math.min(left, left + width + PEEK - rowWidth));
        row.current?.scrollTo({ x, animated: false });
      });
    }
    tapped.current = null;
    chosenBefore.current = chosen;
  }, [arrangement, rowWidth]);

  return {
    row,
    group,
    chip,
    onRowLayout: ({ nativeEvent }) => setRowWidth(nativeEvent.layout.width),
    noteTap(value) {
      tapped.current = value;
    },
  };
}
