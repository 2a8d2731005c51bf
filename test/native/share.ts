// The native halves of expo-share-intent, and on Android of modules/android-capture.
import { randomUUID } from "node:crypto";
import { Platform } from "react-native";
import { sendLink } from "./linking";

const { EventEmitter, modules } = globalThis.expo;
const isAndroid = Platform.OS === "android";

/** Links a module in. jest-expo hands out copies of its functions, so none may need `this`. */
function linkModule(name: string, functions: object) {
  const events = new EventEmitter();
  modules[name] = { ...functions, addListener: events.addListener.bind(events) };
  return events;
}

interface Sent {
  /** EXTRA_TEXT or EXTRA_PROCESS_TEXT. Leave it out for an image or another file. */
  text?: string;
  /** EXTRA_SUBJECT, or the title of a page in Safari. */
  title?: string;
  /** The sending app's label. iOS does not tell it. */
  sender?: string;
  /** The app sent it to itself. */
  isOwn?: boolean;
}

// One slot on both systems: a share that nobody asked for yet is overwritten.
let held: Sent | null = null;
let latest: Sent = {};
let timesMovedBack = 0;

/** Android forgets a share once it has been asked for. */
function takeOnAndroid({ text = null, title = null }: Sent) {
  held = null;
  return { text, type: "text", meta: { title } };
}

/** iOS keeps it in the app group until it is cleared, and sends JSON. */
function readOnIos({ text, title }: Sent) {
  if (text === undefined) return { files: [{ path: "file:///shared.txt" }], type: "file" };
  if (title === undefined) return { text, type: "text" };
  return { weburls: [{ url: text, meta: JSON.stringify({ title }) }], type: "weburl" };
}

const shareIntent = linkModule("ExpoShareIntentModule", {
  async getShareIntent(url: string) {
    await Promise.resolve();
    if (!held || !(isAndroid || url.endsWith(`#${readOnIos(held).type}`))) return;
    const value = isAndroid ? takeOnAndroid(held) : JSON.stringify(readOnIos(held));
    // An event that finds no listener is lost.
    shareIntent.emit("onChange", { value });
  },
  clearShareIntent() {
    held = null;
  },
});

const androidCapture = isAndroid
  ? linkModule("AndroidCapture", {
      getSender: () => (latest.isOwn ? "Note Capture Review" : (latest.sender ?? null)),
      isOwnShare: () => latest.isOwn ?? false,
      async moveTaskToBack() {
        timesMovedBack += 1;
        return true;
      },
    })
  : null;

/** The user comes back to the app, from Recents or the launcher. */
export function reopenApp() {
  androidCapture?.emit("onForeground");
}

/** The link with which the iOS extension opens the app, while its share is still unread. */
export function unreadShareLink() {
  if (isAndroid || !held) return null;
  return `notecapture://dataUrl=notecaptureShareKey?nonce=${randomUUID()}#${readOnIos(held).type}`;
}

/** Shares into the app: before rendering for a cold start, or after for a running app. */
export function sendShare(share: Sent) {
  held = share;
  latest = share;
  if (isAndroid) reopenApp();
  else sendLink(unreadShareLink());
}

/** How often the app stepped aside to show the sender again. iOS gives it no way to. */
export const timesReturnedToSender = () => timesMovedBack;

/** Ctrl+Enter ("save") or Escape ("cancel") on a hardware keyboard. iOS passes neither on. */
export function pressFormKey(key: "save" | "cancel") {
  androidCapture?.emit("onFormKey", { key });
}

export function resetShares() {
  held = null;
  latest = {};
  timesMovedBack = 0;
}
