import { useEffect } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

/** In dp: how far a finger moves before it is a swipe or a scroll, and how far a swipe must go. */
const [SLOP, SWIPE_DISTANCE] = [16, 80];

/** Seconds of a flick's speed that count towards its distance. */
const COAST = 0.1;

/** `withTiming` jumps straight to the end when the system asks for less motion. */
const TIMING = { duration: 180 };

interface CardMotion {
  swipe: PanGesture;
  style: ReturnType<typeof useAnimatedStyle>;
  /** Turns the card into view, unless this press is only the end of a drag. Gives whether it did. */
  turnOver(): boolean;
}

/** A card slides in, follows a finger to the left, and turns over. */
export function useCardMotion(onSwipe: () => void): CardMotion {
  const offset = useSharedValue(SLOP);
  const angle = useSharedValue(0);
  const dragged = useSharedValue(false);
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  const swipe = Gesture.Pan()
    .withTestId("review-swipe")
    .activeOffsetX(-SLOP)
    // A finger that goes up or down first is scrolling.
    .failOffsetY([-SLOP, SLOP])
    .onBegin(() => dragged.set(false))
    .onStart(() => dragged.set(true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, completed) => {
      if (completed && translationX + velocityX * COAST < -SWIPE_DISTANCE) scheduleOnRN(onSwipe);
      offset.set(withTiming(0, TIMING));
    });

  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { rotateY: `${angle.get()}deg` }],
  }));

  function turnOver(): boolean {
    // A browser ends a mouse's drag with a click.
    if (dragged.get()) {
      dragged.set(false);
      return false;
    }
    angle.set(80);
    angle.set(withTiming(0, TIMING));
    return true;
  }

  return { swipe, style, turnOver };
}
