import { reopenApp, resetShares, sendShare, timesReturnedToSender } from "../../test/native/share";
import { onShare, returnToSender } from "./share";

const settle = () => new Promise(setImmediate);
let received = [];
let stop = () => {};

async function listen() {
  stop = onShare((share) => received.push(share));
  await settle();
}

async function send(share) {
  sendShare(share);
  await settle();
}

beforeEach(() => {
  resetShares();
  received = [];
});
afterEach(() => stop());

test("a cold start's share comes on subscribing, with its title and sender", async () => {
  await send({ text: "https://www.example.org/rye", title: "Rye loaves", sender: "Firefox" });
  await listen();
  expect(received).toEqual([
    { kind: "text", text: "https://www.example.org/rye", title: "Rye loaves", sender: "Firefox" },
  ]);
});

test("a share comes once, though the app is reopened and subscribes again", async () => {
  await listen();
  await send({ text: "low tide" });
  reopenApp();
  stop();
  await listen();
  expect(received).toEqual([{ kind: "text", text: "low tide" }]);
});

test("the same text shared twice is two shares", async () => {
  await listen();
  await send({ text: "low tide" });
  await send({ text: "low tide" });
  expect(received).toHaveLength(2);
});

test("shares that come between two subscriptions wait, in order", async () => {
  await listen();
  stop();
  await send({ text: "first" });
  await send({ text: "second" });
  expect(received).toEqual([]);
  await listen();
  expect(received.map((share) => share.text)).toEqual(["first", "second"]);
});

test("a share is kept when its listener leaves while it is being fetched", async () => {
  sendShare({ text: "low tide" });
  onShare(() => received.push("too late"))();
  await settle();
  await listen();
  expect(received).toEqual([{ kind: "text", text: "low tide" }]);
});

test("a file is told apart from text", async () => {
  await listen();
  await send({ title: "IMG_2041.jpg", sender: "Photos" });
  expect(received).toEqual([{ kind: "other" }]);
});

test("returning to the sender moves the task back", () => {
  returnToSender();
  expect(timesReturnedToSender()).toBe(1);
});

test("without the local module, text still comes and the rest does nothing", async () => {
  const { AndroidCapture } = globalThis.expo.modules;
  jest.isolateModules(() => {
    delete globalThis.expo.modules.AndroidCapture;
    const bare = require("./share");
    sendShare({ text: "low tide", sender: "Firefox" });
    stop = bare.onShare((share) => received.push(share));
    bare.returnToSender();
    require("./hardware-keys").onFormKey(() => {})();
  });
  globalThis.expo.modules.AndroidCapture = AndroidCapture;
  await settle();
  expect(received).toEqual([{ kind: "text", text: "low tide" }]);
  expect(timesReturnedToSender()).toBe(0);
});
