import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Has a phone's screen reader say an error or a result. A browser ignores this and goes by the
 * `alert` or `status` role, which on a phone announces nothing, so a message needs both.
 */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Announces a message when it appears, and whenever it changes. */
export function useAnnouncement(message: string | null | undefined | false): void {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
