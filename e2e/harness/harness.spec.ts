import { once } from "node:events";
import { createServer } from "node:http";
import { test as base, expect } from "../fixtures";

// A file of the build that runs none of the app's code, so these tests see only their own doing.
const BLANK_PAGE = "/metadata.json";

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  peer: async ({}, use) => {
    const server = createServer((_, response) =>
      response.setHeader("Access-Control-Allow-Origin", "*").end("hello"),
    );
    await once(server.listen(0, "127.0.0.1"), "listening");
    const peer = { url: `http://127.0.0.1:${server.address().port}/`, requests: 0 };
    server.on("request", () => peer.requests++);
    await use(peer);
    server.close();
  },
});

test("requests to another origin are stopped and noted, from a worker too", async ({
  page,
  guard,
  peer,
}) => {
  await page.goto(BLANK_PAGE);
  await page.evaluate(async (url) => {
    await fetch(`${url}page`).catch(() => {});
    const source = new Blob([`fetch("${url}worker").catch(() => {}).then(() => postMessage(0))`]);
    const worker = new Worker(URL.createObjectURL(source));
    await new Promise((done) => worker.addEventListener("message", done));
    const socket = new WebSocket(url.replace("http", "ws"));
    await new Promise((done) => socket.addEventListener("close", done));
  }, peer.url);

  expect(guard.problems.splice(0)).toEqual([
    `Request to ${peer.url}page`,
    `Request to ${peer.url}worker`,
    `Request to ${peer.url.replace("http", "ws")}`,
  ]);
  expect(peer.requests).toBe(0);
});

test("an allowed origin is reached", async ({ page, guard, peer }) => {
  guard.allow(peer.url);
  await page.goto(BLANK_PAGE);
  expect(await page.evaluate(async (url) => (await fetch(url)).text(), peer.url)).toBe("hello");
});

test("an uncaught error is noted", async ({ page, guard }) => {
  await page.goto(BLANK_PAGE);
  await page.addScriptTag({ content: "throw new Error('broken')" });
  await expect.poll(() => guard.problems.splice(0)).toEqual([expect.stringContaining("broken")]);
});

test("a profile keeps its files when the browser restarts", async ({ profile }) => {
  const before = await profile.open(BLANK_PAGE);
  await before.evaluate(async () => {
    await (await navigator.storage.getDirectory()).getFileHandle("kept", { create: true });
  });

  const after = await profile.open(BLANK_PAGE);
  const names = await after.evaluate(async () =>
    Array.fromAsync((await navigator.storage.getDirectory()).keys()),
  );
  expect(before.isClosed()).toBe(true);
  expect(names).toEqual(["kept"]);
  expect(after.viewportSize()).toEqual({ width: 390, height: 844 });
});
