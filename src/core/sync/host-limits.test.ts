import { once } from "node:events";
import { connect } from "node:net";
import { nodeCryptography as cryptography } from "@/platform/node/cryptography";
import { openLibrary } from "../../../test/support/library";
import {
  bodyOf,
  fakeTimersOnly,
  hostOn,
  joinFrom,
  post,
  relayTo,
  rowsIn,
  stopServers,
  withBody,
} from "../../../test/support/sync";
import { MAX_PAIRINGS } from "./host-pairings";
import { RequestParser } from "./http-parser";
import { REACH_TIMEOUT } from "./join";
import { PROTOCOL_VERSION as version } from "./messages";
import { newPairingId, startPairing } from "./sealing";

afterEach(stopServers);

const MEGABYTE = 2 ** 20;

async function twoDevices() {
  const [a, b] = [await openLibrary(), await openLibrary()];
  await a.add("X");
  await b.add("Z");
  return { a, b, host: await hostOn(a) };
}

const claiming = (claimed) => (message) =>
  withBody(
    message,
    Buffer.from(JSON.stringify({ ...JSON.parse(bodyOf(message)), version: claimed })),
  );

describe("another version of the protocol", () => {
  test.each([
    ["no version", undefined, "update-other"],
    ["a later one", version + 1, "update-this"],
  ])(
    "a joiner with %s is turned away, at no cost, and the host says who updates",
    async (_, claimed, problem) => {
      const { a, b, host } = await twoDevices();
      const before = await rowsIn(a);
      for (let round = 0; round < 4; round++) {
        const reply = await post(host, "/pair", { version: claimed, shapedOtherwise: true });
        expect([reply.status, reply.json().version]).toEqual([409, version]);
      }
      expect(host.state).toMatchObject({ stopped: null, failure: { problem } });
      expect(await rowsIn(a)).toEqual(before);
      await joinFrom(b, host);
      expect(host.state).toMatchObject({ status: "done", failure: null });
    },
  );

  test.each([
    ["answers with no version", { onReply: claiming(undefined) }, "update-other"],
    [
      "refuses, naming a later one",
      { onRequest: claiming(0), onReply: claiming(version + 1) },
      "update-this",
    ],
  ])(
    "a host that %s gets nothing more, and the joiner says who updates",
    async (_, changes, problem) => {
      const { b, host } = await twoDevices();
      const relay = await relayTo(host, changes);
      await expect(joinFrom(b, relay)).rejects.toMatchObject({ problem });
      expect(relay.requests).toHaveLength(1);
    },
  );
});

test("a start answers no pairing id twice, and only so many in all", async () => {
  const { b, host } = await twoDevices();
  const pairing = newPairingId(cryptography);
  const { share } = startPairing(cryptography, "joiner", host.wrongCode, pairing);
  const pair = async (fields) => (await post(host, "/pair", { version, share, ...fields })).status;
  expect(await pair({ pairing })).toBe(200);
  expect((await post(host, `/hello?pairing=${pairing}&proof=0`, {})).status).toBe(403);
  expect([await pair({ pairing }), await pair({ pairing: pairing.toUpperCase() })]).toEqual([
    400, 400,
  ]);

  for (let count = 1; count < MAX_PAIRINGS; count++) {
    expect(await pair({ pairing: newPairingId(cryptography), share: "ff".repeat(32) })).toBe(400);
  }
  await expect(joinFrom(b, host)).rejects.toMatchObject({ problem: "too-many-pairings" });
  expect(host.state.failure).toEqual({ problem: "too-many-pairings" });
});

test.each([
  ["/sync", "[", 400],
  ["/sync", '{"notes":[{},', 400],
  ["/sync", '{"a":', 400],
  ["/hello", "[", 413],
  ["/pair", "[", 413],
])(
  "8 MB of junk to %s, of %j, is refused without being parsed whole",
  async (path, unit, status) => {
    const { b, host } = await twoDevices();
    const parse = jest.spyOn(JSON, "parse");
    expect((await post(host, path, Buffer.alloc(8 * MEGABYTE, unit))).status).toBe(status);
    expect(parse.mock.calls.every(([text]) => text.length < MEGABYTE)).toBe(true);
    parse.mockRestore();
    expect(await joinFrom(b, host)).toMatchObject({ received: 1 });
  },
);

test("a request takes memory as its bytes come, and not as it announces them", () => {
  const parser = new RequestParser(() => 8 * MEGABYTE);
  parser.push(Buffer.from(`POST /sync HTTP/1.1\r\nContent-Length: ${8 * MEGABYTE}\r\n\r\n`));
  expect(parser.bytesHeld).toBe(0);
  for (let packet = 0; packet < 5; packet++) parser.push(Buffer.alloc(1000));
  expect(parser.bytesHeld).toBeLessThanOrEqual(10_000);
});

test("strangers share one cap: the largest requests are turned away, and a joiner gets in", async () => {
  const { b, host } = await twoDevices();
  const sockets = Array.from({ length: 4 }, () => connect(host.address.port, host.address.ip));
  const refusals = [];
  const twoAreRefused = new Promise((resolve) => {
    for (const socket of sockets) {
      socket
        .on("error", () => {})
        .on("data", (reply) => refusals.push(String(reply)) === 2 && resolve());
      socket.write(`POST /sync HTTP/1.1\r\nContent-Length: ${8 * MEGABYTE}\r\n\r\n`);
      socket.write(Buffer.alloc(7 * MEGABYTE, " "));
    }
  });
  await twoAreRefused;
  for (const refusal of refusals) expect(refusal).toMatch(/^HTTP\/1.1 503/);
  expect(await joinFrom(b, host)).toMatchObject({ received: 1, sent: 1 });
  await Promise.all(
    sockets.filter((socket) => !socket.closed).map((socket) => once(socket.destroy(), "close")),
  );
});

describe("a host that goes silent", () => {
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  /** The host has 400 kB, for which the joiner allows 8 seconds more. */
  async function largeHost() {
    const devices = await twoDevices();
    for (let count = 0; count < 20; count++) await devices.a.add("x".repeat(20_000));
    return devices;
  }

  test("is given up after 15 seconds when little has to travel, however much it holds", async () => {
    const { a, b, host } = await largeHost();
    fakeTimersOnly();
    const afterSixteenSeconds = (passOn) =>
      relayTo(host, {
        onRequest(request) {
          if (!request.includes("POST /sync")) return request;
          jest.advanceTimersByTime(REACH_TIMEOUT + 1000);
          return passOn(request);
        },
      });
    const slow = await afterSixteenSeconds((request) => request);
    expect(await joinFrom(b, slow)).toMatchObject({ received: 21 });
    await a.add("Y");
    const silent = await afterSixteenSeconds(() => new Promise(() => {}));
    await expect(joinFrom(b, silent)).rejects.toMatchObject({ problem: "interrupted" });
  });

  test.each([
    [REACH_TIMEOUT - 1, { received: 21 }],
    [REACH_TIMEOUT, { problem: "interrupted" }],
  ])("for %i ms between the parts of a reply gives %j", async (pause, outcome) => {
    const { b, host } = await largeHost();
    const { read } = ReadableStreamDefaultReader.prototype;
    let parts = 0;
    jest.spyOn(ReadableStreamDefaultReader.prototype, "read").mockImplementation(async function () {
      if (parts === 1 || parts === 2) jest.advanceTimersByTime(pause);
      const next = await read.call(this);
      if (next.value?.length > 10_000) parts++;
      return next;
    });
    fakeTimersOnly();
    expect(await joinFrom(b, await relayTo(host)).catch((error) => error)).toMatchObject(outcome);
  });
});
