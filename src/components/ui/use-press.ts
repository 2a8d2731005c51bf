import { useId } from "react";
import { type GestureResponderEvent, Platform, type PressableProps } from "react-native";

/** Two taps this close in time (ms) and in place (dp) are one double tap. */
const [DOUBLE_TAP_MS, SAME_SPOT] = [350, 16];

let lastTap: { control: string; time: number; x: number; y: number } | null = null;

/** After typing, the next tap is meant, however soon it comes. */
export function forgetLastTap(): void {
  lastTap = null;
}

/** True for the second half of a double tap that landed on whatever the first half brought up. */
function isStrayTap(control: string, event: GestureResponderEvent | undefined): boolean {
  const tap = (event?.nativeEvent ?? {}) as Partial<PointerEvent>;
  const { pageX: x, pageY: y, pointerType, detail = 0 } = tap;
  // A key or a screen reader presses with no position.
  if (!x || !y) return false;
  // The event's own time, since the first tap's work can delay this call.
  const time = event?.timeStamp || Date.now();
  // A mouse says so itself, by the speed that the person has set.
  const isDoubleClick = pointerType === "mouse" && detail > 1;
  const stray =
    lastTap !== null &&
    lastTap.control !== control &&
    (isDoubleClick || Math.abs(time - lastTap.time) < DOUBLE_TAP_MS) &&
    Math.hypot(x - lastTap.x, y - lastTap.y) < SAME_SPOT;
  if (!stray) lastTap = { control, time, x, y };
  return stray;
}

/**
 * What a pressable needs on top of its own props. One control can be tapped again at any speed, so
 * a list that reuses a control for another row must give it a key.
 */
export function usePress({ role, onPress, disabled }: PressableProps): PressableProps {
  const control = useId();
  if (!onPress || disabled) return {};

  // React Native Web gives the space bar to buttons only.
  function onKeyDown(event: GestureResponderEvent & { key: string }): void {
    if (event.key !== " " || (role !== "checkbox" && role !== "radio")) return;
    event.preventDefault();
    onPress?.(event);
  }
  return {
    onPress: (event) => isStrayTap(control, event) || onPress(event),
    ...(Platform.OS === "web" && { onKeyDown }),
  };
}
