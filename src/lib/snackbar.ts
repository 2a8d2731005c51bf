import { hideMessage, showMessage } from "react-native-flash-message";
import { announce } from "@/platform/announce";

export interface Snack {
  message: string;
  action?: {
    label: string;
    run(): void;
    /** For an Undo: calls `listener` once it no longer holds, and gives the way to stop watching. */
    whenUntrue?(listener: () => void): () => void;
  };
}

const SHOWN_MS = 5000;

let shown: Snack | undefined;
let stopWatching: (() => void) | undefined;
/** How far from the top the free space starts, for each sheet that is open. */
const sheetTops: number[] = [];

const hasUndo = (snack: Snack): boolean => snack.action?.whenUntrue !== undefined;

function setShown(snack?: Snack): void {
  stopWatching?.();
  shown = snack;
  stopWatching = snack?.action?.whenUntrue?.(hideSnack);
}

function draw(snack: Snack): void {
  const [top] = sheetTops;
  // Over a sheet it would hide rows, and the person has no attention to spare for its 5 seconds.
  const aboveSheet = hasUndo(snack) && top !== undefined && { position: { top }, autoHide: false };
  showMessage({
    ...snack,
    ...aboveSheet,
    duration: SHOWN_MS,
    onHide() {
      if (shown === snack) setShown();
    },
  });
}

export function showSnack(message: string, action?: Snack["action"]): void {
  const snack = { message, action };
  setShown(snack);
  draw(snack);
  announce(message);
}

export function hideSnack(): void {
  if (!shown) return;
  setShown();
  hideMessage();
}

/**
 * Clears the way for a sheet, and gives the function to call when it closes. A plain message goes.
 * One with an Undo waits at `top`, and has its full time again afterwards.
 */
export function makeRoomForSheet(top: number): () => void {
  sheetTops.push(top);
  if (shown && hasUndo(shown)) draw(shown);
  else hideSnack();
  return () => {
    sheetTops.pop();
    if (shown) draw(shown);
  };
}
