import { getLinkingURL } from "expo-linking";
import { getShareExtensionKey, ShareIntentModule } from "expo-share-intent";
import { Linking, Platform } from "react-native";
import type { SharedText } from "@/core/capture/shared-text";
import { androidCapture } from "./android-capture";

/** `isOwn` is for text from this very app, which has no sender to name or to return to. */
export type IncomingShare = ({ kind: "text"; isOwn?: boolean } & SharedText) | { kind: "other" };

type Listener = (share: IncomingShare) => void;

/** What expo-share-intent's native side sends: an object on Android, and its JSON on iOS. */
interface Payload {
  text?: string | null;
  meta?: { title?: string | null };
  /** `meta` is "" for a bare link, and JSON from the script that ran in a Safari page. */
  weburls?: { url: string; meta: string }[];
}

// The iOS module crashes on a URL without one of these endings, and any app can open a URL.
const SHARE_URL = /^[^:]+:\/\/dataUrl=[^#]*#(text|weburl|media|file)$/;

const listeners: Listener[] = [];
const waiting: IncomingShare[] = [];
let isWatching = false;

/** True for the URL with which the iOS share extension opens the app. It names no screen. */
export function isShareUrl(url: string): boolean {
  return SHARE_URL.test(url);
}

function toShare({ text, meta, weburls }: Payload): IncomingShare {
  const page = weburls?.[0];
  if (page) {
    const { title, selection } = JSON.parse(page.meta || "{}");
    return { kind: "text", text: selection, title, url: page.url };
  }
  if (!text) return { kind: "other" };
  const title = meta?.title ?? undefined;
  if (androidCapture?.isOwnShare()) return { kind: "text", text, title, isOwn: true };
  return { kind: "text", text, title, sender: androidCapture?.getSender() ?? undefined };
}

function deliver(share: IncomingShare): void {
  const listener = listeners.at(-1);
  if (listener) listener(share);
  else waiting.push(share);
}

/** Android holds a share until it is asked for, and then forgets it. */
function askAndroid(): void {
  void ShareIntentModule?.getShareIntent("");
}

function watchAndroid(): void {
  // Its errors are all about files that it could not find.
  ShareIntentModule?.addListener("onError", () => deliver({ kind: "other" }));
  androidCapture?.addListener("onForeground", askAndroid);
}

/** iOS holds a share in the app group's storage until it is cleared. */
function watchIos(): void {
  const ask = (url: string | null): unknown =>
    url !== null && isShareUrl(url) && ShareIntentModule?.getShareIntent(url);
  ShareIntentModule?.addListener("onChange", () =>
    ShareIntentModule?.clearShareIntent(getShareExtensionKey()),
  );
  Linking.addEventListener("url", ({ url }) => ask(url));
  // The latest link and not the first: a share can come while the library is still opening.
  ask(getLinkingURL());
}

/** Never stopped: a share that was asked for must find someone listening when it comes. */
function watch(): void {
  isWatching = true;
  ShareIntentModule?.addListener("onChange", ({ value }) =>
    deliver(toShare(typeof value === "string" ? JSON.parse(value) : value)),
  );
  if (Platform.OS === "android") watchAndroid();
  else watchIos();
}

/** Gives each share once, to the latest listener. One that finds no listener waits for the next. */
export function onShare(listener: Listener): () => void {
  listeners.push(listener);
  if (!isWatching) watch();
  for (const share of waiting.splice(0)) listener(share);
  if (Platform.OS === "android") askAndroid();
  return () => {
    const index = listeners.lastIndexOf(listener);
    if (index >= 0) listeners.splice(index, 1);
  };
}

/** Shows the app that sent the share again. iOS has no way to. */
export function returnToSender(): void {
  void androidCapture?.moveTaskToBack();
}
