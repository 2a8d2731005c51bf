import { randomUUID } from "node:crypto";
import { openNodeSqlite } from "@/platform/node/sqlite";
import { openLibrary } from "../../../test/support/library";
import {
  faultyDriver,
  hostOn,
  joinFrom,
  relayTo,
  rowsIn,
  stopServers,
  versionsIn,
} from "../../../test/support/sync";
import { CancelledError } from "../library/progress";
import { failureOf } from "./sync-error";

afterEach(stopServers);

async function twoDevices(optionsA = {}, optionsB = {}) {
  const [a, b] = [await openLibrary(optionsA), await openLibrary(optionsB)];
  await a.add("X");
  await b.add("Z");
  return { a, b, before: [await rowsIn(a), await rowsIn(b)] };
}

const failureIn = (joining) => joining.then(() => null, failureOf);

test("the third wrong code tells the joiner that the host has stopped", async () => {
  const { a, b } = await twoDevices();
  const host = await hostOn(a);
  const guess = async () =>
    (await failureIn(joinFrom(b, { ...host, code: host.wrongCode }))).problem;
  expect([await guess(), await guess(), await guess()]).toEqual([
    "wrong-code",
    "wrong-code",
    "last-wrong-code",
  ]);
});

test("the host shows each sync's own counts, and no result under a failure", async () => {
  const driver = faultyDriver();
  const { a, b } = await twoDevices({ driver });
  const host = await hostOn(a);
  await joinFrom(b, host);
  await b.add("Z2");
  await joinFrom(b, host);
  expect(host.state.result).toMatchObject({ received: 1 });

  driver.failAt(0);
  expect(await failureIn(joinFrom(b, host))).toEqual({
    problem: "host-failed",
    cause: "disk-full",
  });
  expect(host.state).toMatchObject({
    result: null,
    failure: { problem: "save-failed", cause: "disk-full" },
  });
});

test("a failure that is no full disk is not called one", async () => {
  const driver = openNodeSqlite(":memory:");
  const { a, b } = await twoDevices({ driver });
  await driver.exec("PRAGMA query_only = ON");
  const cause = "not-allowed";
  expect(await failureIn(joinFrom(b, await hostOn(a)))).toEqual({ problem: "host-failed", cause });
  expect(await failureIn(joinFrom(a, await hostOn(b)))).toEqual({ problem: "save-failed", cause });
});

describe("Cancel", () => {
  /** Passes `steps` reports of progress, and throws at the next. */
  const cancelAfter = (steps: number) => {
    let left = steps;
    return () => {
      if (left-- === 0) throw new CancelledError();
    };
  };

  test.each(["host", "joiner"])("at any step of the %s leaves it as it was", async (role) => {
    const { a, b, before } = await twoDevices();
    let steps = 0;
    for (; ; steps++) {
      const onProgress = cancelAfter(steps);
      const host = await hostOn(a, 0, role === "host" ? { work: (job) => job(onProgress) } : {});
      const failure = await failureIn(joinFrom(b, host, role === "host" ? {} : { onProgress }));
      if (!failure) break;
      expect(failure.problem).toBe(role === "host" ? "interrupted" : "cancelled");
      expect(await rowsIn(b)).toEqual(before[1]);
      if (role === "host") expect(await rowsIn(a)).toEqual(before[0]);
    }
    expect(steps).toBeGreaterThan(2);
    expect(await versionsIn(b)).toEqual(await versionsIn(a));
  });

  test("ends the joiner's wait for the host", async () => {
    const { a, b } = await twoDevices();
    const cancelling = new AbortController();
    const relay = await relayTo(await hostOn(a), {
      onRequest: (request, step) => (step < 2 ? request : new Promise(() => cancelling.abort())),
    });
    await expect(joinFrom(b, relay, { signal: cancelling.signal })).rejects.toThrow(CancelledError);
  });

  test.each([
    ["cancel", ["X"]],
    ["stop", ["X", "Z"]],
  ])("the host's %s during a merge leaves %j", async (end, bodies) => {
    const { a, b } = await twoDevices();
    const work = (job) => job((done) => done > 0 && host[end]());
    const host = await hostOn(a, 0, { work });
    await joinFrom(b, host).catch(() => null);
    expect((await a.bodies()).sort()).toEqual(bodies);
  });
});

test("messages of several sealed parts travel both ways", async () => {
  const { a, b } = await twoDevices();
  for (const library of [a, b]) {
    const note = await library.add("茶".repeat(20_000));
    await library.store.applyMerge(
      [],
      Array.from({ length: 20 }, () => ({ ...note, id: randomUUID() })),
    );
  }
  expect(await joinFrom(b, await hostOn(a))).toMatchObject({ received: 22, sent: 22 });
  expect(await versionsIn(b)).toEqual(await versionsIn(a));
});

test.each(["host", "joiner"])(
  "a %s with too much to send refuses before any change",
  async (role) => {
    // Stands in for 128 MB of text, which would take seconds to store.
    const driver = openNodeSqlite(":memory:");
    const { all } = driver;
    driver.all = (text, params) => all(text.replace("octet_length(body)", `${2 ** 27}`), params);
    const { a, b, before } = await twoDevices(
      ...(role === "host" ? [{ driver }] : [{}, { driver }]),
    );
    await expect(joinFrom(b, await hostOn(a))).rejects.toThrow(/more than 128 MB.*Export/);
    expect([await rowsIn(a), await rowsIn(b)]).toEqual(before);
  },
);
