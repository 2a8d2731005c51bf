import { type GestureResponderEvent, Platform, type PressableProps } from "react-native";

let lastPressed: unknown;

/** A browser changes screens at once, so a double click can end on a control that has just come. */
function isStrayClick({ nativeEvent, currentTarget }: GestureResponderEvent): boolean {
  const { detail, pointerType } = nativeEvent as unknown as PointerEvent;
  const stray = pointerType === "mouse" && detail > 1 && currentTarget !== lastPressed;
  lastPressed = currentTarget;
  return stray;
}

/** What a pressable needs in a browser, on top of its own props. */
export function browserPresses({ role, onPress, disabled }: PressableProps): PressableProps {
  if (Platform.OS !== "web" || !onPress || disabled) return {};
  const handlers = {
    onPress: (event: GestureResponderEvent) => isStrayClick(event) || onPress(event),
    // React Native Web gives the space bar to buttons only.
    onKeyDown(event: GestureResponderEvent & { key: string }): void {
      if (event.key !== " " || (role !== "checkbox" && role !== "radio")) return;
      event.preventDefault();
      onPress(event);
    },
  };
  return handlers;
}
