// The real share.ts and expo-share-intent JavaScript, over the iOS module as its Swift behaves.
import { EventEmitter } from "node:events";

const LINK = "notecapture://dataUrl=notecaptureShareKey?nonce=1";
const settle = () => new Promise(setImmediate);

/** Starts the app's process. `appGroup` outlives it, as the extension's storage does. */
async function launch(appGroup, latestUrl = null) {
  const events = new EventEmitter();
  const addListener = (name, listener) => events.on(name, listener);
  const nativeModule = {
    addListener,
    async getShareIntent(url) {
      const key = url.match(/=([^?#]+)/)[1];
      await Promise.resolve();
      if (appGroup.has(key)) events.emit("onChange", { value: JSON.stringify(appGroup.get(key)) });
    },
    clearShareIntent: (key) => appGroup.delete(key),
  };
  const core = {
    requireOptionalNativeModule: (name) => (name === "ExpoShareIntentModule" ? nativeModule : null),
  };
  jest.resetModules();
  jest.doMock("expo", () => core);
  jest.doMock("expo-modules-core", () => core);
  jest.doMock("expo-linking", () => ({ getLinkingURL: () => latestUrl }));
  jest.doMock("expo-constants", () => ({ expoConfig: require("../../app.json").expo }));
  jest.doMock("react-native", () => ({
    Platform: { OS: "ios" },
    Linking: { addEventListener: addListener },
  }));
  const received = [];
  const { onShare, isShareUrl } = require("./share");
  onShare((share) => received.push(share));
  await settle();
  return { received, isShareUrl, open: (url) => events.emit("url", { url }) };
}

test("a cold start's share comes once, and is cleared from the app group", async () => {
  const appGroup = new Map([["notecaptureShareKey", { text: "low tide", type: "text" }]]);
  const { received } = await launch(appGroup, `${LINK}#text`);
  expect(received).toEqual([{ kind: "text", text: "low tide" }]);
  expect(appGroup.size).toBe(0);
  expect((await launch(appGroup, `${LINK}#text`)).received).toEqual([]);
});

const url = "https://www.example.org/rye";

test.each([
  ["weburl", { weburls: [{ url, meta: "" }] }, { kind: "text", url }],
  [
    "weburl",
    { weburls: [{ url, meta: '{"title":"Rye loaves","selection":"Rye needs time."}' }] },
    { kind: "text", url, title: "Rye loaves", text: "Rye needs time." },
  ],
  ["file", { files: [{ path: "file:///list.txt" }] }, { kind: "other" }],
])("a running app takes a %s: %j", async (type, stored, share) => {
  const appGroup = new Map();
  const { received, open } = await launch(appGroup);
  appGroup.set("notecaptureShareKey", { ...stored, type });
  open(`${LINK}#${type}`);
  await settle();
  expect(received).toEqual([share]);
});

test("only the extension's own URLs count as shares", async () => {
  const { isShareUrl } = await launch(new Map());
  const urls = [`${LINK}#text`, LINK, "notecapture://new", `notecapture://share?text=${LINK}#text`];
  expect(urls.map(isShareUrl)).toEqual([true, false, false, false]);
});
