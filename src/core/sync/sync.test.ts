import { createServer as createHttpServer } from "node:http";
import { createServer } from "node:net";
import { openOldDevices } from "../../../test/support/devices";
import { DAY, openLibrary } from "../../../test/support/library";
import {
  bodyOf,
  fakeTimersOnly,
  faultyDriver,
  hostOn,
  joinFrom,
  listenOnLoopback,
  relayTo,
  rowsIn,
  stopServers,
  sync,
  syncDirectly,
  takeBackup,
  versionsIn,
} from "../../../test/support/sync";
import { selectBackupStatus } from "../backup/last-copy";
import { selectEarlierVersions } from "../library/earlier-version-rows";
import { deleteNotes } from "../notes/note-commands";
import { REACH_TIMEOUT } from "./join";

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  stopServers();
});

/** A holds X and Y, and B holds Z. Each made its own type called "Idea". */
async function twoDevices(optionsA = {}, optionsB = {}) {
  const [a, b] = [await openLibrary(optionsA), await openLibrary(optionsB)];
  const x = await a.add("X", { type: (await a.addType("Idea")).id });
  const y = await a.add("Y");
  await b.add("Z", { type: (await b.addType("Idea")).id });
  return { a, b, x, y };
}

async function expectBothHold(a, b, bodies) {
  expect((await a.bodies()).sort()).toEqual(bodies);
  expect(await versionsIn(b)).toEqual(await versionsIn(a));
}

function idsFrom(digit) {
  let count = 0;
  return { newId: () => `${digit.repeat(8)}-0000-4000-8000-${String(count++).padStart(12, "0")}` };
}

test.each([
  ["host", "1", "2"],
  ["joiner", "2", "1"],
])("check 7: received 2, sent 1, when the %s has the lower type id", async (_, idsA, idsB) => {
  const { a, b } = await twoDevices(idsFrom(idsA), idsFrom(idsB));
  const host = await hostOn(a);
  expect(await joinFrom(b, host)).toEqual({ received: 2, sent: 1, conflicts: 0, lostHere: [] });
  await expectBothHold(a, b, ["X", "Y", "Z"]);
  const live = (await versionsIn(a)).types.filter((type) => !type.deleted);
  expect(live.map((type) => type.id[0])).toEqual(["1"]);
  expect([...new Set(host.statuses)]).toEqual(["connected", "done"]);
  expect(host.state.result).toMatchObject({ received: 1, conflicts: 0 });
});

test("check 8: the later edit wins and the deletion spreads", async () => {
  const { a, b, x, y } = await twoDevices();
  await sync(a, b);
  await b.edit(x, { body: "X from B" });
  await deleteNotes(b.store, [y.id]);
  a.clock.time += DAY;
  await a.edit(x, { body: "X from A" });
  expect(await sync(a, b)).toEqual({ received: 1, sent: 1, conflicts: 1, lostHere: [x.id] });
  await expectBothHold(a, b, ["X from A", "Z"]);
});

test("check 9: a wrong code changes nothing on either device", async () => {
  const { a, b } = await twoDevices();
  const before = [await rowsIn(a), await rowsIn(b)];
  const host = await hostOn(a);
  await expect(joinFrom(b, { ...host, code: host.wrongCode })).rejects.toThrow(
    "Pairing code incorrect",
  );
  expect([await rowsIn(a), await rowsIn(b)]).toEqual(before);
  expect(host.statuses).toEqual([]);
});

/** A sync with no sockets, which gives the note bodies of each request and reply. */
async function traffic(a, b, duringRound = async () => {}) {
  const rounds = [];
  await syncDirectly(a, b, async (request, reply) => {
    rounds.push([request, reply].map(({ notes }) => notes.map((note) => note.body).sort()));
    await duringRound();
    return reply;
  });
  return rounds;
}

test("only what changed travels, and nothing comes back, whichever device hosts", async () => {
  const [a, b] = [await openLibrary(), await openLibrary()];
  const x = await a.add("X");
  await b.add("Z");
  expect(await traffic(a, b)).toEqual([[["Z"], ["X"]]]);
  expect(await traffic(a, b)).toEqual([[[], []]]);
  expect(await traffic(b, a)).toEqual([[[], []]]);
  await b.edit(x, { body: "X2" });
  expect(await traffic(b, a)).toEqual([[[], ["X2"]]]);
});

describe("done is checked", () => {
  test.each(["host", "joiner"])(
    "a %s restored from a backup gets its own notes back",
    async (role) => {
      const { a, b, x } = await twoDevices();
      await sync(a, b);
      const restored = role === "host" ? a : b;
      const restore = await takeBackup(restored);
      await restored.add("after the backup");
      await restored.edit(x, { body: "X2" });
      await sync(a, b);
      await restore();
      const result = await sync(a, b);
      expect([result.received + result.sent, result.conflicts]).toEqual([2, 0]);
      await expectBothHold(a, b, ["X2", "Y", "Z", "after the backup"]);
    },
  );

  test("a joiner that is a copy of the host takes a new device id", async () => {
    const same = { newId: () => "11111111-0000-4000-8000-000000000000" };
    const [a, b] = [await openLibrary(same), await openLibrary(idsFrom("1"))];
    expect(b.store.deviceId).toBe(a.store.deviceId);
    await b.add("Z");
    await sync(a, b);
    expect(b.store.deviceId).not.toBe(a.store.deviceId);
    await expectBothHold(a, b, ["Z"]);
  });

  test("a note saved during the exchange is sent in a second round", async () => {
    const { a, b } = await twoDevices();
    const late = ["late"];
    await traffic(a, b, async () => late.length > 0 && b.add(late.pop()));
    await expectBothHold(a, b, ["X", "Y", "Z", "late"]);
  });

  test("libraries that differ after the last round are not reported as done", async () => {
    const { a, b } = await twoDevices();
    await expect(traffic(a, b, () => b.add("more"))).rejects.toMatchObject({
      problem: "still-different",
    });
  });
});

describe("a failure leaves each side whole, and the next sync completes", () => {
  const steps = ["/pair", "/hello", "/sync"].flatMap((path, step) =>
    ["onRequest", "onReply"].flatMap((side) => [0, 20, -1].map((at) => [side, path, at, step])),
  );

  test.each(steps)("a cut %s of %s at byte %d", async (side, _, cutAfter, step) => {
    const { a, b } = await twoDevices();
    const [beforeA, beforeB] = [await rowsIn(a), await rowsIn(b)];
    const host = await hostOn(a);
    const relay = await relayTo(host, {
      [side]: (bytes, n) => (n === step ? { cutAfter } : bytes),
    });
    await expect(joinFrom(b, relay)).rejects.toMatchObject({
      problem: step === 0 ? "unreachable" : "interrupted",
    });
    expect(await rowsIn(b)).toEqual(beforeB);
    if (side === "onReply" && step === 2) expect(await a.bodies()).toHaveLength(3);
    else expect(await rowsIn(a)).toEqual(beforeA);

    await joinFrom(b, host);
    await expectBothHold(a, b, ["X", "Y", "Z"]);
  });

  test.each(["host", "joiner"])("a failure at each write of the %s", async (role) => {
    const driver = faultyDriver();
    const { a, b, x } = await twoDevices(...(role === "host" ? [{ driver }] : [{}, { driver }]));
    const failing = role === "host" ? a : b;
    await failing.store.put({ ...x, body: "older", updatedAt: "2020-01-01T00:00:00Z" });
    await (role === "host" ? b : a).store.put(x);
    const before = await rowsIn(failing);
    const host = await hostOn(a);

    let write = 0;
    for (; ; write++) {
      driver.failAt(write);
      const failure = await joinFrom(b, host).then(
        () => null,
        (error) => error,
      );
      if (!failure) break;
      expect(failure.message).toMatch(role === "host" ? "could not save" : "disk is full");
      expect(await rowsIn(failing)).toEqual(before);
    }
    expect(write).toBeGreaterThan(5);
    await expectBothHold(a, b, ["X", "Y", "Z"]);
  });

  test("a conflict whose reply was lost is still a conflict the next time", async () => {
    const { a, b, x } = await twoDevices();
    await sync(a, b);
    await b.edit(x, { body: "green door" });
    a.clock.time += DAY;
    await a.edit(x, { body: "blue door" });
    const host = await hostOn(a);
    const relay = await relayTo(host, { onReply: (m, step) => (step === 2 ? { cutAfter: 0 } : m) });
    await expect(joinFrom(b, relay)).rejects.toThrow();
    expect(await joinFrom(b, host)).toMatchObject({ conflicts: 1, lostHere: [x.id] });
    expect(await b.store.read((sql) => selectEarlierVersions(sql, x.id))).toMatchObject([
      { body: "green door", lostConflict: true },
    ]);
  });

  test("a host whose reply is lost counts no copy, until a sync completes", async () => {
    const { a, b } = await twoDevices();
    const host = await hostOn(a);
    const relay = await relayTo(host, { onReply: (m, step) => (step === 2 ? { cutAfter: 0 } : m) });
    await expect(joinFrom(b, relay)).rejects.toThrow();
    const { lastCopy, onlyHere } = await a.store.read(selectBackupStatus);
    expect(lastCopy).toBeNull();
    expect(onlyHere).toBeGreaterThanOrEqual(2);
    await joinFrom(b, host);
    expect(await a.store.read(selectBackupStatus)).toMatchObject({
      lastCopy: { kind: "sync" },
      onlyHere: 0,
    });
  });
});

test.each([0, 1])("libraries that 0.2.0 left unable to sync finish it, host %i", async (host) => {
  const devices = await openOldDevices();
  const [a, b] = [devices[host], devices[1 - host]];
  await sync(a, b);
  await expectBothHold(a, b, [
    expect.stringContaining("A road"),
    "Old errand",
    "Old thought",
    expect.stringContaining("hours and"),
  ]);
  expect(await a.bodies({ sources: ["Salt"] })).toHaveLength(1);
});

test("two joiners at once both complete", async () => {
  const { a, b } = await twoDevices();
  const c = await openLibrary();
  await c.add("W");
  const host = await hostOn(a);
  await Promise.all([joinFrom(b, host), joinFrom(c, host)]);
  await joinFrom(b, host);
  await joinFrom(c, host);
  await expectBothHold(a, b, ["W", "X", "Y", "Z"]);
  await expectBothHold(a, c, ["W", "X", "Y", "Z"]);
});

describe("the joiner", () => {
  const code = "123456";

  test("refuses an address off the local network before connecting", async () => {
    const fetch = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("not sent"));
    const address = { ip: "203.0.113.7", port: 8765 };
    await expect(joinFrom(await openLibrary(), { address, code })).rejects.toThrow("not private");
    expect(fetch).not.toHaveBeenCalled();
  });

  test("gives up on a silent address after 15 seconds", async () => {
    const library = await openLibrary();
    const server = createServer(() => jest.advanceTimersByTime(REACH_TIMEOUT));
    const address = await listenOnLoopback(server);
    fakeTimersOnly();
    await expect(joinFrom(library, { address, code })).rejects.toThrow(
      "Device not reachable. Check both are on the same Wi-Fi.",
    );
  });

  test("waits longer for the exchange when the host has more to send", async () => {
    const { a, b } = await twoDevices();
    fakeTimersOnly();
    const relay = await relayTo(await hostOn(a), {
      onRequest(request, step) {
        if (step === 2) jest.advanceTimersByTime(REACH_TIMEOUT + 1);
        return request;
      },
    });
    expect(await joinFrom(b, relay)).toMatchObject({ received: 2 });
  });

  test("follows no redirect", async () => {
    const host = await hostOn(await openLibrary());
    const target = await relayTo(host);
    const Location = `http://127.0.0.1:${target.address.port}/pair`;
    const server = createHttpServer((_, response) => response.writeHead(307, { Location }).end());
    const address = await listenOnLoopback(server);
    await expect(joinFrom(await openLibrary(), { ...host, address })).rejects.toThrow();
    expect(target.requests.map(bodyOf)).toEqual([]);
  });

  test("refuses a reply that an import would refuse", async () => {
    const { a, b, x } = await twoDevices();
    const before = await rowsIn(b);
    const spoil = (_, reply) => ({ ...reply, notes: [...reply.notes, { ...x, body: " " }] });
    await expect(syncDirectly(a, b, spoil)).rejects.toMatchObject({
      problem: "bad-reply",
    });
    expect(await rowsIn(b)).toEqual(before);
  });
});
