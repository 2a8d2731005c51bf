import { t } from "@lingui/core/macro";
import { AccessibilityInfo, Keyboard } from "react-native";
import { hideMessage, showMessage } from "react-native-flash-message";

export interface Snack {
  message: string;
  action?: { label: string; run(): void };
}

export function showSnack(message: string, action?: Snack["action"]): void {
  const snack: Snack = { message, action };
  // The keyboard would cover it.
  Keyboard.dismiss();
  showMessage({ ...snack, duration: 5000 });
  AccessibilityInfo.announceForAccessibility(message);
}

export const hideSnack: () => void = hideMessage;

/** Runs a write and tells the person if it fails. The result is then undefined. */
export async function attempt<Result>(write: () => Promise<Result>): Promise<Result | undefined> {
  try {
    return await write();
  } catch {
    showSnack(t`Could not save the change. Check that the device has free space, then try again.`);
    return undefined;
  }
}

export function offerUndo(message: string, undo: () => Promise<unknown>): void {
  showSnack(message, { label: t`Undo`, run: () => void attempt(undo) });
}

export function reportFailedRead(): void {
  showSnack(t`Could not read your notes. Close the app and open it again.`);
}
