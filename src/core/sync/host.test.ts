import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { DAY, openLibrary } from "../../../test/support/library";
import {
  bodyOf,
  fakeTimersOnly,
  hostOn,
  joinFrom,
  listenOnLoopback,
  post,
  rowsIn,
  sendRaw,
  stopServers,
} from "../../../test/support/sync";
import { IDLE_TIMEOUT } from "./host";
import { SILENCE_TIMEOUT } from "./http-connection";

afterEach(() => {
  stopServers();
  jest.useRealTimers();
});

const MEGABYTE = 2 ** 20;

const noteSaying = (body: string) => ({
  id: randomUUID(),
  body,
  typeId: null,
  source: "",
  createdAt: "2025-05-01T12:00:00+02:00",
  updatedAt: "2025-05-01T12:00:00+02:00",
  deleted: false,
  deviceId: "laptop",
});

async function hosting() {
  const library = await openLibrary();
  await library.add("X");
  const host = await hostOn(library);
  const message = { code: host.code, deviceId: "laptop", since: null, types: [], notes: [] };
  return { library, host, message };
}

const statusOf = (reply: Buffer) => Number(reply.toString().split(" ")[1]);
const bodiesOf = (reply) => reply.json().notes.map((note) => note.body);

describe("a client that knows only POST /sync", () => {
  test("sends its notes and gets the host's", async () => {
    const { library, host, message } = await hosting();
    const reply = await post(host, "/sync", { ...message, notes: [noteSaying("Z")] });
    expect(reply.json()).toMatchObject({ deviceId: library.store.deviceId, accepted: 1 });
    expect(bodiesOf(reply)).toEqual(["X"]);
    expect(await library.bodies()).toEqual(["X", "Z"]);
    expect(host.state.status).toBe("done");
    expect(bodiesOf(await post(host, "/sync", message)).sort()).toEqual(["X", "Z"]);
  });

  test("misses nothing when its since comes from a clock that runs ahead", async () => {
    const { library, host, message } = await hosting();
    await post(host, "/sync", message);
    const since = new Date(library.clock.time + DAY).toISOString();
    await library.add("Y");
    expect(bodiesOf(await post(host, "/sync", { ...message, since }))).toEqual(["Y"]);
  });

  test("may send chunks, a byte per packet, cut inside a character", async () => {
    const { library, host, message } = await hosting();
    const body = JSON.stringify({ ...message, notes: [noteSaying("绿茶 🦊")] });
    const size = Buffer.byteLength(body).toString(16);
    const request = `POST /sync HTTP/1.1\r\nTransfer-Encoding: chunked\r\n\r\n${size}\r\n${body}\r\n0\r\n\r\n`;
    const reply = await sendRaw(host, ...[...Buffer.from(request)].map((byte) => Buffer.of(byte)));
    expect(JSON.parse(bodyOf(reply).toString())).toMatchObject({ accepted: 1 });
    expect(await library.bodies()).toContain("绿茶 🦊");
  });
});

describe("wrong codes", () => {
  test("count across the plain and the sealed paths, and the third stops the host", async () => {
    const { library, host, message } = await hosting();
    const before = await rowsIn(library);
    const wrong = { ...message, code: host.wrongCode, notes: [noteSaying("Z")] };
    const joiner = await openLibrary();
    expect((await post(host, "/sync", wrong)).status).toBe(403);
    expect((await post(host, "/hello", wrong)).status).toBe(403);
    expect(host.state.stopped).toBeNull();
    await expect(joinFrom(joiner, { ...host, code: host.wrongCode })).rejects.toMatchObject({
      problem: "last-wrong-code",
    });
    expect(host.state.stopped).toBe("wrong-codes");
    await expect(joinFrom(joiner, host)).rejects.toMatchObject({ problem: "unreachable" });
    expect(await rowsIn(library)).toEqual(before);
  });

  test("sent all at once still get three tries", async () => {
    const { host, message } = await hosting();
    const guesses = Array.from({ length: 10 }, () =>
      post(host, "/sync", { ...message, code: host.wrongCode }).catch(() => null),
    );
    expect((await Promise.all(guesses)).filter((reply) => reply?.status === 403)).toHaveLength(3);
  });
});

test("malformed, unknown and oversized requests change nothing and are not attempts", async () => {
  const { library, host, message } = await hosting();
  const before = await rowsIn(library);
  const wrong = { ...message, code: host.wrongCode };
  const badNote = { ...message, notes: [noteSaying("Z"), { ...noteSaying("secret"), id: 7 }] };
  const oversized = `POST /sync HTTP/1.1\r\nContent-Length: ${8 * MEGABYTE + 1}\r\n\r\n`;
  for (let round = 0; round < 3; round++) {
    expect((await post(host, "/sync", Buffer.from("{secret"))).json()).toEqual({
      error: "Invalid JSON.",
    });
    expect((await post(host, "/sync", badNote)).json()).toEqual({ error: "Invalid id in note 2." });
    expect((await post(host, "/sync", { ...wrong, notes: 1 })).status).toBe(400);
    expect((await post(host, "/notes", wrong)).status).toBe(404);
    expect(statusOf(await sendRaw(host, "GET /sync HTTP/1.1\r\n\r\n"))).toBe(404);
    expect(statusOf(await sendRaw(host, "hello?\n"))).toBe(400);
    expect(statusOf(await sendRaw(host, oversized))).toBe(413);
  }
  expect(await rowsIn(library)).toEqual(before);
  expect((await post(host, "/sync", message)).status).toBe(200);
});

test("an address that has passed /hello may send up to 128 MB", async () => {
  const { host, message } = await hosting();
  await post(host, "/hello", message);
  const large = { ...message, padding: "x".repeat(9 * MEGABYTE) };
  expect((await post(host, "/sync", large)).status).toBe(200);
  const tooLarge = `POST /sync HTTP/1.1\r\nContent-Length: ${129 * MEGABYTE}\r\n\r\n`;
  expect(statusOf(await sendRaw(host, tooLarge))).toBe(413);
});

test("only pages served from loopback may call the host", async () => {
  const { host, message } = await hosting();
  const preflight = async (origin) =>
    String(await sendRaw(host, `OPTIONS /pair HTTP/1.1\r\nOrigin: ${origin}\r\n\r\n`));
  expect(await preflight("http://127.0.0.1:18462")).toMatch(
    /^HTTP\/1.1 200.*Allow-Origin: http:\/\/127.0.0.1:18462\r/s,
  );
  for (const Origin of ["https://example.org", "http://localhost.example.org", "null"]) {
    expect(await preflight(Origin)).not.toMatch(/Access-Control/);
    const guess = await post(host, "/sync", { ...message, code: host.wrongCode }, { Origin });
    expect(guess.status).toBe(400);
  }
  expect(host.state.stopped).toBeNull();
});

test("a busy port gives way to a free one", async () => {
  const busy = await listenOnLoopback(createServer());
  const host = await hostOn(await openLibrary(), busy.port);
  expect(host.address.port).not.toBe(busy.port);
  expect(await joinFrom(await openLibrary(), host)).toMatchObject({ received: 0 });
});

/** A connection that the host has accepted, and on which half a request has arrived. */
async function stalledConnection(host) {
  const socket = connect(host.address.port, host.address.ip).on("error", () => {});
  const closed = new Promise((resolve) => socket.resume().on("close", resolve));
  socket.write("POST /sy");
  await once(socket, "connect");
  await sendRaw(host, "hello?\n");
  return { socket, closed };
}

test("a silent connection is closed after 15 seconds, and blocks nobody meanwhile", async () => {
  fakeTimersOnly();
  const { host, message } = await hosting();
  const { socket, closed } = await stalledConnection(host);
  jest.advanceTimersByTime(SILENCE_TIMEOUT - 1);
  expect((await post(host, "/sync", message)).status).toBe(200);
  expect(socket.destroyed).toBe(false);
  jest.advanceTimersByTime(1);
  await closed;
});

test("Stop drops unfinished requests and frees the port", async () => {
  const { library, host } = await hosting();
  const { closed } = await stalledConnection(host);
  host.stop();
  await closed;
  expect(host.state.stopped).toBe("asked");
  expect((await hostOn(library, host.address.port)).address).toEqual(host.address);
});

test("the host stops 10 minutes after the last request that had the code", async () => {
  fakeTimersOnly();
  const { host, message } = await hosting();
  jest.advanceTimersByTime(IDLE_TIMEOUT - 1);
  await post(host, "/sync", message);
  jest.advanceTimersByTime(IDLE_TIMEOUT - 1);
  await post(host, "/sync", { ...message, code: host.wrongCode });
  expect(host.state.stopped).toBeNull();
  jest.advanceTimersByTime(1);
  expect(host.state.stopped).toBe("idle");
});
