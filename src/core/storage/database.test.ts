import { readFileSync, truncateSync, writeFileSync } from "node:fs";
import { openNodeSqlite } from "@/platform/node/sqlite";
import { DAY, openLibrary } from "../../../test/support/library";
import { rowsIn } from "../../../test/support/sync";
import { tempDatabase } from "../../../test/support/temp-database";
import { watchedDriver } from "../../../test/support/watched-driver";
import { moveSource } from "../labels/sources";
import { deleteType, mergeType } from "../labels/type-commands";
import { deleteForever, deleteNotes, relabelNotes, restoreNotes } from "../notes/note-commands";
import { Database, NewerDatabaseError } from "./database";
import { MIGRATIONS } from "./migrations";

async function savedLibrary() {
  const path = tempDatabase();
  const { add, store } = await openLibrary({ path });
  await add("oil the hinge");
  await store.close();
  return path;
}

async function expectRefusedUntouched(path, error) {
  const before = readFileSync(path);
  await expect(Database.open(openNodeSqlite(path), MIGRATIONS)).rejects.toThrow(error);
  expect(readFileSync(path).equals(before)).toBe(true);
}

function failAt(driver, position) {
  let statements = 0;
  driver.watcher = () => {
    if (statements++ === position) throw new Error("disk full");
  };
}

describe("opening", () => {
  test("keeps the notes and the device's id, with a write-ahead log synced at each commit", async () => {
    const path = await savedLibrary();
    const { store, bodies } = await openLibrary({ path });
    const settings = await store.read((sql) =>
      sql.all("SELECT * FROM pragma_journal_mode, pragma_synchronous, pragma_secure_delete"),
    );
    const FULL = 2;
    expect(settings).toEqual([{ journal_mode: "wal", synchronous: FULL, secure_delete: 1 }]);
    expect(await bodies()).toEqual(["oil the hinge"]);
    expect((await store.changedSince(null)).notes[0].deviceId).toBe(store.deviceId);
    await store.close();
  });

  test.each(["WAL", "DELETE"])("refuses a newer version in %s mode, untouched", async (mode) => {
    const path = await savedLibrary();
    const sql = openNodeSqlite(path);
    await sql.exec(`PRAGMA journal_mode = ${mode}; PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    await sql.close();
    await expectRefusedUntouched(path, NewerDatabaseError);
  });

  test.each([
    ["not a database", (path) => writeFileSync(path, "oil the hinge\n".repeat(500))],
    ["cut short", (path) => truncateSync(path, 10_000)],
    [
      "damaged in its schema",
      (path) => writeFileSync(path, readFileSync(path).fill(0xff, 100, 4096)),
    ],
  ])("refuses a file that is %s, untouched", async (_name, damage) => {
    const path = await savedLibrary();
    damage(path);
    await expectRefusedUntouched(path, /not a database|malformed/);
  });

  test("a first start that fails at any statement is completed by the next", async () => {
    for (let position = 0; ; position++) {
      const path = tempDatabase(`failed-at-${position}`);
      const driver = watchedDriver(path);
      failAt(driver, position);
      const first = await openLibrary({ driver }).catch(() => null);
      await driver.close();
      if (first) return expect(position).toBeGreaterThan(4);

      const { add, bodies, store } = await openLibrary({ path });
      await add("oil the hinge");
      expect(await bodies()).toEqual(["oil the hinge"]);
      await store.close();
    }
  });
});

test.each([
  ["saving with a new type", ({ add }) => add("new", { type: { name: "Poem", color: "#000" } })],
  ["editing", ({ edit, note }) => edit(note, { body: "changed", source: "Talk", type: null })],
  ["deleting", ({ store, note }) => deleteNotes(store, [note.id])],
  ["restoring", ({ store, deleted }) => restoreNotes(store, [deleted.id])],
  ["deleting forever", ({ store, deleted }) => deleteForever(store, [deleted.id])],
  ["relabelling", ({ store, note }) => relabelNotes(store, [note.id], { source: "Talk" })],
  ["merging a type", ({ store, idea, quote }) => mergeType(store, idea.id, quote.id)],
  ["deleting a type", ({ store, idea }) => deleteType(store, idea.id)],
  ["moving a source", ({ store }) => moveSource(store, "Book", "Talk")],
  ["purging", ({ store }) => store.purgeTombstones()],
])("%s changes and announces nothing when any one statement fails", async (_name, write) => {
  const driver = watchedDriver();
  const library = await openLibrary({ driver });
  const [idea, quote] = [await library.addType("Idea"), await library.addType("Quote")];
  const note = await library.add("oil the hinge", { type: idea.id, source: "Book" });
  const deleted = await library.add("low tide", { type: idea.id, source: "Book" });
  await deleteNotes(library.store, [deleted.id]);
  library.clock.time += 100 * DAY;
  await library.store.purgeTombstones();
  library.clock.time += DAY;
  const before = await rowsIn(library);
  const listener = jest.fn();
  library.store.subscribe(listener);

  let position = 0;
  for (; ; position++) {
    failAt(driver, position);
    const error = await write({ ...library, idea, quote, note, deleted }).then(
      () => null,
      (thrown) => thrown,
    );
    driver.watcher = () => {};
    if (!error) break;
    expect(error.message).toBe("disk full");
    expect(await rowsIn(library)).toEqual(before);
    expect(listener).not.toHaveBeenCalled();
  }
  expect(position).toBeGreaterThan(3);
  expect(await rowsIn(library)).not.toEqual(before);
  expect(listener).toHaveBeenCalledTimes(1);
});

test("a save that really fills the disk is refused whole, and the next one that fits is kept", async () => {
  const driver = openNodeSqlite(":memory:");
  const { add, bodies, store } = await openLibrary({ driver });
  // SQLite raises this to the present size.
  await driver.exec("PRAGMA max_page_count = 1");
  const before = await rowsIn({ store });
  await expect(add("rye ".repeat(4000))).rejects.toThrow("disk is full");
  expect(await rowsIn({ store })).toEqual(before);
  await add("rye");
  expect(await bodies({ search: "rye" })).toEqual(["rye"]);
});

test("a read that starts during a transaction does not see what it then rolls back", async () => {
  const database = await Database.open(openNodeSqlite(":memory:"), MIGRATIONS);
  let read: Promise<unknown> | undefined;
  const failed = database.transaction(async (sql) => {
    await sql.run("INSERT INTO device VALUES ('never')");
    read = database.read((reader) => reader.all("SELECT id FROM device"));
    await new Promise(setImmediate);
    throw new Error("changed its mind");
  });
  await expect(failed).rejects.toThrow("changed its mind");
  expect(await read).toEqual([]);
});
