import { AccessibilityInfo, Keyboard } from "react-native";
import { hideMessage, showMessage } from "react-native-flash-message";

export interface Snack {
  message: string;
  action?: { label: string; run(): void };
}

const SHOWN_MS = 5000;

export function showSnack(message: string, action?: Snack["action"]): void {
  const snack: Snack = { message, action };
  // The keyboard would cover it.
  Keyboard.dismiss();
  showMessage({ ...snack, duration: SHOWN_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export const hideSnack: () => void = hideMessage;
