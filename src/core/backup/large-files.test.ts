import { randomUUID } from "node:crypto";
import { copyFileSync, statSync } from "node:fs";
import { DAY, openLibrary } from "../../../test/support/library";
import { exportText, fileOf, rowsIn } from "../../../test/support/sync";
import { tempDatabase } from "../../../test/support/temp-database";
import { watchedDriver } from "../../../test/support/watched-driver";
import { CancelledError } from "../library/progress";
import { toInstant } from "../library/records";
import { lastChangedAt } from "../library/transaction";
import { importNotes } from "./import-notes";

const MEGABYTE = 2 ** 20;
const HEAD =
  '{"format":"notes-export","version":1,"exportedAt":"2026-01-01T00:00:00Z","deviceId":"d","types":[],"notes":[';

/** A file of 1 GB that is `start` and then `unit` over and over. It is made as it is read. */
function endless(start: string, unit: string) {
  const file = {
    size: 1024 * MEGABYTE,
    furthest: 0,
    async read(from, to) {
      file.furthest = to;
      return Buffer.concat([Buffer.from(start), Buffer.alloc(to, unit)]).subarray(from, to);
    },
  };
  return file;
}

test.each([
  ["", "[", "not-an-export", 1],
  ["", "{},", "not-json", 1],
  ["", "\0", "not-json", 1],
  ['{"a":', "[", "oversized", 1],
  ['{"a":', '{"a":', "oversized", 2],
  ["{", '"a":[[[[[[[[[[[[[[[[[[[[0]]]]]]]]]]]]]]]]]]]],', "oversized", 1],
  ['{"notes":[', "{},", "bad-record", 1],
  [HEAD, "{},", "bad-record", 1],
  [HEAD, "0,", "bad-record", 1],
  [HEAD, "[", "oversized", 1],
  [`${HEAD}{"body":"`, "x", "oversized", 33],
])(
  "junk %#, of %j and %j without end, is refused near its start",
  async (start, unit, kind, limit) => {
    const file = endless(start, unit);
    await expect(importNotes((await openLibrary()).store, file)).rejects.toMatchObject({
      problem: { kind },
    });
    expect(file.furthest).toBeLessThanOrEqual(limit * MEGABYTE);
  },
);

/** About 1 MB, which is several pieces. */
async function largeExport() {
  const library = await openLibrary();
  await library.add("绿茶 },{".repeat(200), { type: (await library.addType("Idea")).id });
  const json = JSON.parse(await exportText(library));
  json.notes = Array.from({ length: 400 }, () => ({ ...json.notes[0], id: randomUUID() }));
  return json;
}

const sortedKeys = (json) => Object.fromEntries(Object.entries(json).sort());

test.each([
  ["on one line", (json) => JSON.stringify(json)],
  ["indented", (json) => JSON.stringify(json, null, 2)],
  ["with its types and version after the notes", (json) => JSON.stringify(sortedKeys(json))],
])("a file %s is read in pieces, and all its notes keep their type", async (_, layOut) => {
  const json = await largeExport();
  const file = fileOf(layOut(json));
  const read = jest.spyOn(file, "read");
  const library = await openLibrary();
  const steps = [];
  expect(await importNotes(library.store, file, (done) => void steps.push(done))).toMatchObject({
    added: 400,
    skipped: 0,
  });
  expect(JSON.parse(await exportText(library)).notes).toEqual(json.notes);
  expect(Math.max(...read.mock.calls.map(([start, end]) => end - start))).toBeLessThan(
    file.size / 2,
  );
  expect(steps).toEqual(steps.toSorted((a, b) => a - b));
});

test.each([
  [
    "cut inside a Chinese character",
    (bytes) => bytes.subarray(0, bytes.lastIndexOf("茶") + 1),
    { kind: "cut-short" },
  ],
  ["followed by more", (bytes) => Buffer.concat([bytes, bytes]), { kind: "not-json" }],
  [
    "with a second list of notes",
    (bytes) => `${String(bytes).slice(0, -1)},"notes":[]}`,
    { field: "notes" },
  ],
  ["with a bad last note", (bytes) => `${String(bytes).slice(0, -2)},{}]}`, { position: 401 }],
])(
  "a file %s is refused, and the notes before the fault are not kept",
  async (_, spoil, problem) => {
    const file = fileOf(spoil(Buffer.from(JSON.stringify(await largeExport()))));
    const library = await openLibrary();
    const before = await rowsIn(library);
    await expect(importNotes(library.store, file)).rejects.toMatchObject({ problem });
    expect(await rowsIn(library)).toEqual(before);
  },
);

test("an import that is cancelled at its last step leaves nothing", async () => {
  const file = fileOf(JSON.stringify(await largeExport()));
  const library = await openLibrary();
  const before = await rowsIn(library);
  const importing = importNotes(library.store, file, (done) => {
    if (done === 1) throw new CancelledError();
  });
  await expect(importing).rejects.toThrow(CancelledError);
  expect(await rowsIn(library)).toEqual(before);
});

test("an import that is killed with its pages half written leaves the library as it was", async () => {
  const [path, killed] = [tempDatabase(), tempDatabase("killed")];
  const driver = watchedDriver(path);
  const library = await openLibrary({ driver });
  await library.add("oil the hinge");
  const before = await rowsIn(library);
  // As in a file too large for the cache, pages reach the disk before the commit.
  await driver.exec("PRAGMA cache_size = 10");
  driver.watcher = (statement) => {
    if (statement !== "COMMIT") return;
    for (const suffix of ["", "-journal"]) copyFileSync(path + suffix, killed + suffix);
  };
  await importNotes(library.store, fileOf(JSON.stringify(await largeExport())));
  await library.store.close();

  expect(statSync(killed).size).toBeGreaterThan(MEGABYTE);
  const restarted = await openLibrary({ path: killed });
  expect(await rowsIn(restarted)).toEqual(before);
  await restarted.store.close();
});

test.each([
  ["done", (text) => text, 400],
  ["refused", (text) => text.slice(0, -2), 0],
])("an import does not fill the log, which is back once it is %s", async (_, spoil, notes) => {
  const path = tempDatabase();
  const { store, bodies } = await openLibrary({ path });
  await importNotes(store, fileOf(spoil(JSON.stringify(await largeExport())))).catch(() => {});
  expect(await bodies()).toHaveLength(notes);
  expect(await store.read((sql) => sql.all("PRAGMA journal_mode"))).toEqual([
    { journal_mode: "wal" },
  ]);
  expect(statSync(`${path}-wal`).size).toBe(0);
  await store.close();
});

test("an import works while a host has the same library open, which then has its notes", async () => {
  const [host, importer] = [
    await openLibrary({ path: tempDatabase() }),
    await openLibrary({ path: tempDatabase() }),
  ];
  await host.add("oil the hinge");
  importer.clock.time += DAY;
  await importNotes(importer.store, fileOf(JSON.stringify(await largeExport())));
  await importer.store.close();
  expect(await host.bodies()).toHaveLength(401);

  const afterImport = toInstant(await host.store.read(lastChangedAt));
  await host.add("low tide");
  expect((await host.store.changedSince(afterImport)).notes).toMatchObject([{ body: "low tide" }]);
  await host.store.close();
});
