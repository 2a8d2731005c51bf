import { Keyboard } from "react-native";
import { hideMessage, showMessage } from "react-native-flash-message";
import { announce } from "@/platform/announce";

export interface Snack {
  message: string;
  action?: { label: string; run(): void };
}

const SHOWN_MS = 5000;

/** The message on show, if it has an action. */
let offered: Snack | undefined;
/** How far from the top the free space starts, for each sheet that is open. */
const sheetTops: number[] = [];

function draw(snack: Snack): void {
  const [top] = sheetTops;
  // Over a sheet it would hide rows, and the person has no attention to spare for its 5 seconds.
  const aboveSheet = snack.action && top !== undefined && { position: { top }, autoHide: false };
  offered = snack.action && snack;
  showMessage({
    ...snack,
    ...aboveSheet,
    duration: SHOWN_MS,
    onHide() {
      offered = undefined;
    },
  });
}

export function showSnack(message: string, action?: Snack["action"]): void {
  // The keyboard would cover it.
  Keyboard.dismiss();
  draw({ message, action });
  announce(message);
}

export function hideSnack(): void {
  offered = undefined;
  hideMessage();
}

/**
 * Clears the way for a sheet, and gives the function to call when it closes. A plain message goes.
 * One with an Undo waits at `top`, and has its full time again afterwards.
 */
export function makeRoomForSheet(top: number): () => void {
  sheetTops.push(top);
  if (offered) draw(offered);
  else hideSnack();
  return () => {
    sheetTops.pop();
    if (offered) draw(offered);
  };
}
