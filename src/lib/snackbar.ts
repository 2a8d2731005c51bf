import { t } from "@lingui/core/macro";
import { AccessibilityInfo, Keyboard } from "react-native";
import { hideMessage, showMessage } from "react-native-flash-message";

export interface Snack {
  message: string;
  action?: { label: string; run(): void };
}

const SHOWN_MS = 5000;

/** A write that takes longer, such as a change to thousands of notes, says that it is under way. */
const NOTICEABLE_MS = 600;

function show(snack: Snack, autoHide: boolean): void {
  // The keyboard would cover it.
  Keyboard.dismiss();
  showMessage({ ...snack, autoHide, duration: SHOWN_MS });
  AccessibilityInfo.announceForAccessibility(snack.message);
}

export function showSnack(message: string, action?: Snack["action"]): void {
  show({ message, action }, true);
}

export const hideSnack: () => void = hideMessage;

/** Runs a write and tells the person if it fails. The result is then undefined. */
export async function attempt<Result>(write: () => Promise<Result>): Promise<Result | undefined> {
  let slow = false;
  const timer = setTimeout(() => {
    slow = true;
    show({ message: t`Working…` }, false);
  }, NOTICEABLE_MS);
  try {
    const result = await write();
    if (slow) hideSnack();
    return result;
  } catch {
    showSnack(t`Could not save the change. Check that the device has free space, then try again.`);
    return undefined;
  } finally {
    clearTimeout(timer);
  }
}

export function offerUndo(message: string, undo: () => Promise<unknown>): void {
  showSnack(message, { label: t`Undo`, run: () => void attempt(undo) });
}

export function reportFailedRead(): void {
  showSnack(t`Could not read your notes. Close the app and open it again.`);
}
