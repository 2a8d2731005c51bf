import { useEffect, useState } from "react";
import { AppState } from "react-native";

const MINUTE = 60_000;

/** The time, renewed as each minute begins and on coming back to the app. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setTimeout(tick, MINUTE - (now % MINUTE));
    const subscription = AppState.addEventListener("change", tick);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);
  return now;
}
