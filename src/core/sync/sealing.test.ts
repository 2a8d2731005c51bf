import { createServer } from "node:http";
import { nodeCryptography } from "@/platform/node/cryptography";
import { openLibrary } from "../../../test/support/library";
import {
  bodyOf,
  hostOn,
  joinFrom,
  listenOnLoopback,
  post,
  relayTo,
  rowsIn,
  sendRaw,
  stopServers,
  withBody,
} from "../../../test/support/sync";
import { startCpace } from "./cpace";
import { encodeMessage, PROTOCOL_VERSION as version } from "./messages";
import { newPairingId, startPairing } from "./sealing";

afterEach(stopServers);

const hex = (text: string) => Buffer.from(text, "hex");
const hexOf = (bytes: Uint8Array) => Buffer.from(bytes).toString("hex");

// The values published in draft-irtf-cfrg-cpace-21 for ristretto255 with SHA-512.
const DRAFT = {
  inputs: {
    password: Buffer.from("Password"),
    channel: hex("0b415f696e69746961746f720b425f726573706f6e646572"),
    session: hex("7e4b4791d6a8ef019b936c79fb7f2c57"),
    initiatorData: Buffer.from("ADa"),
    responderData: Buffer.from("ADb"),
  },
  ya: "da3d23700a9e5699258aef94dc060dfda5ebb61f02a5ea77fad53f4ff0976d08",
  Ya: "d6bac480f2c386c394efc7c47adb9925dcd2630b64f240c50f8d0eec482b9157",
  yb: "d2316b454718c35362d83d69df6320f38578ed5984651435e2949762d900b80d",
  Yb: "3ea7e0b19560d7c0b0f5734f63b955286dfa8232b5ebe63324e2d9e7433f7258",
  ISK:
    "b69effbf61b51d56401c0f65601abe428de8206feaaf0e32198896dcae7b35cd" +
    "2b38950a39dfd5d4a79164614c2984f7daa460b588c1e80c3fa2068af7900447",
  invalidShares: [
    "2b3c6b8c4f3800e7aef6864025b4ed79bd599117e427c41bd47d93d654b4a51c",
    "00".repeat(32),
  ],
};

function expectDraftValues(start) {
  const a = start("initiator", DRAFT.inputs, hex(DRAFT.ya));
  const b = start("responder", DRAFT.inputs, hex(DRAFT.yb));
  expect([a.share, b.share].map(hexOf)).toEqual([DRAFT.Ya, DRAFT.Yb]);
  expect([a.finish(b.share), b.finish(a.share)].map(hexOf)).toEqual([DRAFT.ISK, DRAFT.ISK]);
}

test("the exchange gives the CPace draft's published values", () => {
  expectDraftValues(startCpace);
});

test("it does so with no global crypto, as on Hermes", () => {
  const original = Object.getOwnPropertyDescriptor(globalThis, "crypto");
  Object.defineProperty(globalThis, "crypto", { value: undefined, configurable: true });
  try {
    jest.isolateModules(() => expectDraftValues(require("./cpace").startCpace));
  } finally {
    Object.defineProperty(globalThis, "crypto", original);
  }
});

async function twoDevices() {
  const [a, b] = [await openLibrary(), await openLibrary()];
  await a.add("the host's diary", { source: "Notebook", type: (await a.addType("Secrets")).id });
  await b.add("the joiner's plans");
  const host = await hostOn(a);
  return { a, b, host, beforeA: await rowsIn(a), beforeB: await rowsIn(b) };
}

function expectNoneOf(secrets: string[], recorded: Buffer[]) {
  const traffic = Buffer.concat(recorded);
  for (const secret of secrets) {
    expect(traffic.includes(secret)).toBe(false);
    expect(traffic.includes(hexOf(Buffer.from(secret)))).toBe(false);
  }
}

test("a relay records neither the code nor any text, and no nonce twice", async () => {
  const { a, b, host } = await twoDevices();
  const relay = await relayTo(host);
  expect(await joinFrom(b, relay)).toMatchObject({ received: 1, sent: 1 });
  const ids = [a.store.deviceId, b.store.deviceId];
  expectNoneOf(
    [host.code, "diary", "plans", "Notebook", "Secrets", "notes", ...ids],
    [...relay.requests, ...relay.replies],
  );
  expect(Object.keys(JSON.parse(String(bodyOf(relay.replies[0]))))).toEqual(["version", "share"]);
  const sealed = [...relay.requests.slice(1), ...relay.replies.slice(1)].map(bodyOf);
  expect(new Set(sealed.map((message) => hexOf(message.subarray(0, 12)))).size).toBe(6);
});

function withBitFlipped(message: Buffer) {
  const changed = Buffer.from(message);
  changed[changed.length - 20] ^= 1;
  return changed;
}

// Steps 1 and 2 are /hello and /sync. `seen` is the relay's record of this very sync.
test.each([
  ["a changed hello", 1, withBitFlipped],
  ["a changed sync", 2, withBitFlipped],
  ["the hello again in place of the sync", 2, (_, seen) => seen.requests[1]],
  ["its own reply, reflected", 2, (m, seen) => withBody(m, bodyOf(seen.replies[1]))],
])("the host refuses %s as damaged, and nothing changes", async (_, step, spoil) => {
  const { a, b, host, beforeA, beforeB } = await twoDevices();
  const relay = await relayTo(host, { onRequest: (m, n) => (n === step ? spoil(m, relay) : m) });
  await expect(joinFrom(b, relay)).rejects.toMatchObject({ problem: "damaged" });
  expect(host.state.failure).toEqual({ problem: "damaged" });
  expect([await rowsIn(a), await rowsIn(b)]).toEqual([beforeA, beforeB]);
});

test.each([
  ["a changed hello reply", 1, withBitFlipped],
  ["a changed sync reply", 2, withBitFlipped],
  ["the hello reply again", 2, (_, seen) => seen.replies[1]],
  ["its own hello, reflected", 1, (m, seen) => withBody(m, bodyOf(seen.requests[1]))],
  ["its own sync, reflected", 2, (m, seen) => withBody(m, bodyOf(seen.requests[2]))],
  ...DRAFT.invalidShares.map((share) => [
    `the invalid share ${share.slice(0, 4)}…`,
    0,
    (m) => withBody(m, Buffer.from(JSON.stringify({ version, share }))),
  ]),
])("the joiner refuses %s, and sends and changes nothing more", async (_, step, spoil) => {
  const { b, host, beforeB } = await twoDevices();
  const relay = await relayTo(host, { onReply: (m, n) => (n === step ? spoil(m, relay) : m) });
  // Only a reply to /hello that opens shows that the host has the code.
  const problem = step === 2 ? "damaged" : "bad-reply";
  await expect(joinFrom(b, relay)).rejects.toMatchObject({ problem });
  expect(relay.requests).toHaveLength(step + 1);
  expect(await rowsIn(b)).toEqual(beforeB);
});

test("damaged messages use up no attempts", async () => {
  const { b, host } = await twoDevices();
  for (const step of [1, 2, 1]) {
    const relay = await relayTo(host, {
      onRequest: (m, n) => (n === step ? withBitFlipped(m) : m),
    });
    await expect(joinFrom(b, relay)).rejects.toThrow("damaged");
  }
  expect(await joinFrom(b, host)).toMatchObject({ received: 1 });
});

test("the parts of a large message cannot be swapped or left off", async () => {
  const PART = 2 ** 20 + 28;
  const spoilers = [
    (sealed) => sealed.subarray(0, PART),
    (sealed) => Buffer.concat([sealed.subarray(PART), sealed.subarray(0, PART)]),
  ];
  for (const spoil of spoilers) {
    const id = newPairingId(nodeCryptography);
    const [joiner, host] = ["joiner", "host"].map((side) =>
      startPairing(nodeCryptography, side, "123456", id),
    );
    const sealed = await joiner.finish(host.share).encrypt("/sync", new Uint8Array(2 ** 21));
    expect((await host.finish(joiner.share).decrypt("/sync", sealed)).length).toBe(2 ** 21);
    await expect(host.finish(joiner.share).decrypt("/sync", spoil(sealed))).rejects.toThrow();
  }
});

test("a recorded sync cannot be played again, in part or whole", async () => {
  const { a, b, host } = await twoDevices();
  const relay = await relayTo(host);
  await joinFrom(b, relay);
  const before = await rowsIn(a);
  const [pair, hello, sync] = relay.requests;
  const statuses = [];
  for (const request of [pair, sync, pair, hello, sync]) {
    statuses.push(String(await sendRaw(host, request)).split(" ")[1]);
  }
  expect(statuses).toEqual(["400", "400", "400", "400", "400"]);
  expect(await rowsIn(a)).toEqual(before);
});

test("the host refuses an invalid share, which is no attempt", async () => {
  const { a, b, host, beforeA } = await twoDevices();
  for (const share of [...DRAFT.invalidShares, "ff".repeat(32), "abc"]) {
    const pairing = newPairingId(nodeCryptography);
    expect((await post(host, "/pair", { version, pairing, share })).status).toBe(400);
  }
  expect(await rowsIn(a)).toEqual(beforeA);
  expect(await joinFrom(b, host)).toMatchObject({ received: 1 });
});

test("a pairing allows one guess: after it, even the right key is refused", async () => {
  const { host } = await twoDevices();
  const id = newPairingId(nodeCryptography);
  const { share, finish } = startPairing(nodeCryptography, "joiner", host.code, id);
  const seal = finish((await post(host, "/pair", { version, pairing: id, share })).json().share);
  const hello = await seal.encrypt("/hello", encodeMessage({ code: host.code, deviceId: "b" }));
  const greet = async (proof) =>
    (await post(host, `/hello?pairing=${id}&proof=${proof}`, hello)).status;
  expect([await greet("00".repeat(32)), await greet(seal.proof)]).toEqual([403, 400]);
  expect(host.statuses).toEqual([]);
});

test.each([
  ["guesses the code and answers in the clear", 200, ["/pair", "/hello"]],
  ["pretends not to know /pair", 404, ["/pair"]],
])("a stand-in host that %s receives no note", async (_, status, expectedPaths) => {
  const { b, beforeB } = await twoDevices();
  const [paths, received] = [[], []];
  const standIn = createServer(async (request, response) => {
    const body = Buffer.concat(await request.toArray());
    received.push(body);
    paths.push(request.url.split("?")[0]);
    const reply =
      request.url === "/pair"
        ? {
            version,
            ...startPairing(nodeCryptography, "host", "111111", JSON.parse(String(body)).pairing),
          }
        : { deviceId: "stand-in", since: null, size: 0 };
    response.writeHead(status).end(JSON.stringify(reply));
  });
  const address = await listenOnLoopback(standIn);
  await expect(joinFrom(b, { address, code: "222222" })).rejects.toMatchObject({
    problem: "bad-reply",
  });
  expect(paths).toEqual(expectedPaths);
  expectNoneOf(["222222", "plans"], received);
  expect(await rowsIn(b)).toEqual(beforeB);
});
