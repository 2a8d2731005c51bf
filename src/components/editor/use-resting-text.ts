import { useEffect, useState } from "react";

/** Up to this length a text is read faster than a key is drawn. */
const SHORT_TEXT = 500;
const PAUSE_MS = 400;

/** `text`, or while a long one is being typed, what it was at the last pause. */
export function useRestingText(text: string): string {
  const [resting, setResting] = useState(text);
  if (resting !== text && Math.min(text.length, resting.length) <= SHORT_TEXT) setResting(text);
  useEffect(() => {
    if (resting === text) return;
    const timer = setTimeout(() => setResting(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [resting, text]);
  return resting;
}
