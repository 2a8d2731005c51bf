import { useKeepAwake } from "expo-keep-awake";

/** Keeps the screen on while the caller is shown. A phone that locks suspends the app's work. */
export function useScreenOn(): void {
  // Letting go fails when the activity has ended, or when a browser never granted the lock.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
