import { hideMessage, showMessage } from "react-native-flash-message";
import { announce } from "@/platform/announce";

export interface Snack {
  message: string;
  action?: {
    label: string;
    run(): void;
    /** Calls `listener` once the action no longer holds. Gives the function that stops watching. */
    whenUntrue?(listener: () => void): () => void;
  };
}

const SHOWN_MS = 5000;

/** The message on show, if it has an action. */
let offered: Snack | undefined;
let stopWatching: (() => void) | undefined;
/** How far from the top the free space starts, for each sheet that is open. */
const sheetTops: number[] = [];

function setOffered(snack?: Snack): void {
  stopWatching?.();
  offered = snack?.action && snack;
  stopWatching = snack?.action?.whenUntrue?.(hideSnack);
}

function draw(snack: Snack): void {
  const [top] = sheetTops;
  // Over a sheet it would hide rows, and the person has no attention to spare for its 5 seconds.
  const aboveSheet = snack.action && top !== undefined && { position: { top }, autoHide: false };
  showMessage({
    ...snack,
    ...aboveSheet,
    duration: SHOWN_MS,
    onHide() {
      if (offered === snack) setOffered();
    },
  });
}

export function showSnack(message: string, action?: Snack["action"]): void {
  const snack = { message, action };
  setOffered(snack);
  draw(snack);
  announce(message);
}

export function hideSnack(): void {
  setOffered();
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
