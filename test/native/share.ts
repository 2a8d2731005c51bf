// The native halves of expo-share-intent and of modules/android-capture, as they work on Android.
const { EventEmitter, modules } = globalThis.expo;

/** Links a module in. jest-expo hands out copies of its functions, so none may need `this`. */
function linkModule(name: string, functions: object) {
  const events = new EventEmitter();
  modules[name] = { ...functions, addListener: events.addListener.bind(events) };
  return events;
}

interface Sent {
  /** EXTRA_TEXT or EXTRA_PROCESS_TEXT. Leave it out for an image or another file. */
  text?: string;
  /** EXTRA_SUBJECT. */
  title?: string;
  /** The sending app's label. */
  sender?: string;
  /** The app sent it to itself. */
  isOwn?: boolean;
}

// One slot, as in ExpoShareIntentSingleton: a share that nobody asked for yet is overwritten.
let held: Sent | null = null;
let sender: string | null = null;
let isOwn = false;
let timesMovedBack = 0;

const shareIntent = linkModule("ExpoShareIntentModule", {
  async getShareIntent() {
    await Promise.resolve();
    if (!held) return;
    const { text = null, title = null } = held;
    held = null;
    // An event that finds no listener is lost.
    shareIntent.emit("onChange", { value: { text, type: "text", meta: { title } } });
  },
});

const androidCapture = linkModule("AndroidCapture", {
  getSender: () => sender,
  isOwnShare: () => isOwn,
  async moveTaskToBack() {
    timesMovedBack += 1;
    return true;
  },
});

/** The user comes back to the app, from Recents or the launcher. */
export function reopenApp() {
  androidCapture.emit("onForeground");
}

/** Shares into the app: before rendering for a cold start, or after for a running app. */
export function sendShare(share: Sent) {
  held = share;
  isOwn = share.isOwn ?? false;
  sender = isOwn ? "Note Capture Review" : (share.sender ?? null);
  reopenApp();
}

/** How often the app stepped aside to show the sender again. */
export const timesReturnedToSender = () => timesMovedBack;

/** Ctrl+Enter ("save") or Escape ("cancel") on a hardware keyboard. */
export function pressFormKey(key: "save" | "cancel") {
  androidCapture.emit("onFormKey", { key });
}

export function resetShares() {
  held = null;
  sender = null;
  timesMovedBack = 0;
}
