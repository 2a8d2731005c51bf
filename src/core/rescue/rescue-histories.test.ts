import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { syncEqual, versionsOf } from "../../../test/support/devices";
import { DAY, openLibrary, purgeTwice } from "../../../test/support/library";
import { PAGE, rescue, zeroPage } from "../../../test/support/rescue";
import { exportText, fileOf, versionsIn } from "../../../test/support/sync";
import { tempDatabase } from "../../../test/support/temp-database";
import { importNotes } from "../backup/import-notes";
import { toInstant } from "../library/records";
import { FILE_DEVICE_ID } from "../library/stamps";
import { selectDeleted, selectDeletedIdsFound } from "../notes/deleted-pages";
import { countConflicts } from "../notes/earlier-versions";
import { deleteNotes, restoreNotes } from "../notes/note-commands";

const LATER = { start: Date.UTC(2026, 5) };
const COUNT = 100;

const liveIn = async (library) => (await versionsIn(library)).notes.filter((note) => !note.deleted);
const rescuedTextsIn = ({ store }) => store.read(selectDeleted, 1000, { rescued: true });

/** A library in a file, and a healthy device that agrees with it. */
async function syncedPair(deviceId = "a phone") {
  const path = tempDatabase();
  const [library, healthy] = [await openLibrary({ path }), await openLibrary()];
  const typeId = (await library.addType("Quote")).id;
  const notes = Array.from({ length: COUNT }, (_, index) => {
    const createdAt = toInstant(Date.UTC(2025, 0) + index * 60_000);
    const body = `Loaf ${index}: ${"Well-risen Rye, from the Café. ".repeat(12)}End`;
    const stamp = { createdAt, updatedAt: createdAt, deviceId };
    return {
      id: randomUUID(),
      body,
      typeId,
      source: `Book ${index % 5}`,
      deleted: false,
      ...stamp,
    };
  });
  await library.store.applyMerge([], notes);
  await syncEqual(healthy, library);

  /** Closes the library, and gives its bytes with the pages that hold the rows of `table`. */
  async function close(table = "notes") {
    const rows = await library.store.read((sql) =>
      sql.all("SELECT pageno FROM dbstat WHERE name = ? AND pagetype = 'leaf'", [table]),
    );
    await library.store.close();
    return { file: readFileSync(path), pages: rows.map((row) => row.pageno) };
  }
  async function rescueWithoutPageOf(table) {
    const { file, pages } = await close(table);
    return rescue(zeroPage(file, pages[0]), LATER);
  }
  /** Leaves every text, the first page of rows, and no index. */
  async function rescueWithoutEnd() {
    const roots = await library.store.read(async (sql) => {
      await sql.exec("VACUUM");
      return sql.all("SELECT rootpage FROM sqlite_schema WHERE type = 'index'");
    });
    const { file, pages } = await close();
    const cut = file.subarray(0, pages[0] * PAGE);
    return rescue(roots.map((root) => root.rootpage).reduce(zeroPage, cut), LATER);
  }
  return { rescueWithoutEnd, path, library, healthy, notes, rescueWithoutPageOf };
}

describe.each([
  [
    "an import",
    async (rescued, healthy) => importNotes(rescued.store, fileOf(await exportText(healthy))),
  ],
  ["a sync", (rescued, healthy) => syncEqual(healthy, rescued)],
])("after a rescue and %s of an older copy", (_way, takeCopy) => {
  test.each(["notes", "note_texts"])(
    "new work that lost a page of %s stays, or is a listed conflict",
    async (table) => {
      const { library, healthy, notes, rescueWithoutPageOf } = await syncedPair();
      await library.edit(notes[0], { body: "New Work", source: "Talk" });
      const rescued = await rescueWithoutPageOf(table);
      const work = { body: table === "notes" ? "New Work" : "new work", source: "Talk" };
      expect(await rescued.store.get(notes[0].id)).toMatchObject(work);

      await takeCopy(rescued, healthy);
      expect(await versionsOf(rescued, notes[0])).toMatchObject([{ ...work, lostConflict: true }]);
      expect(await rescued.store.read(countConflicts)).toBe(1);
    },
  );

  test("a file that lost its end gives each note once, and brings no deleted note back", async () => {
    const { library, healthy, notes, rescueWithoutEnd } = await syncedPair();
    await deleteNotes(library.store, [notes.at(-1).id]);
    await syncEqual(healthy, library);
    await library.add("Written Last");
    const before = await liveIn(healthy);
    const rescued = await rescueWithoutEnd();
    expect((await rescuedTextsIn(rescued)).length).toBeGreaterThan(COUNT / 2);

    await takeCopy(rescued, healthy);
    expect(await liveIn(rescued)).toEqual(before);
    expect(await liveIn(healthy)).toEqual(before);
    const left = (await rescuedTextsIn(rescued)).map(({ body }) => body);
    expect(left).toEqual(["Written Last", notes.at(-1).body]);
  });
});

test("rescued text stays on this device, past 90 days too, until it is kept", async () => {
  const { library, healthy, rescueWithoutEnd } = await syncedPair();
  await library.add("Written Last");
  const rescued = await rescueWithoutEnd();
  await syncEqual(healthy, rescued);
  rescued.clock.time += 200 * DAY;
  await purgeTwice(rescued);
  expect(await exportText(rescued)).not.toContain("Written Last");
  expect(await healthy.store.read(selectDeleted, 10, { rescued: true })).toEqual([]);

  const ids = await rescued.store.read(selectDeletedIdsFound, "", true);
  await restoreNotes(rescued.store, ids);
  await syncEqual(healthy, rescued);
  expect(await healthy.bodies({ search: "written" })).toEqual(["Written Last"]);
  await deleteNotes(rescued.store, ids);
  expect(await rescuedTextsIn(rescued)).toEqual([]);
});

test("a lost page of texts leaves brought-in notes whole on both devices", async () => {
  const { library, healthy, rescueWithoutPageOf } = await syncedPair(FILE_DEVICE_ID);
  const [backup, before] = [await exportText(library), await liveIn(healthy)];
  const rescued = await rescueWithoutPageOf("note_texts");
  expect((await rescued.bodies({}, "asc"))[0]).toMatch(/^loaf 0: well-risen rye.* end$/);
  await importNotes(rescued.store, fileOf(backup));
  await syncEqual(healthy, rescued);
  expect(await liveIn(healthy)).toEqual(before);
  expect(await rescued.store.read(countConflicts)).toBe(0);
});

test("restoring deleted notes whose rows were lost takes no labels from the other device", async () => {
  const { library, healthy, notes, rescueWithoutPageOf } = await syncedPair();
  const shown = (note) => [note.id, note.body, note.typeId, note.source, note.createdAt];
  const before = (await liveIn(healthy)).map(shown);
  await deleteNotes(
    library.store,
    notes.map(({ id }) => id),
  );
  const rescued = await rescueWithoutPageOf("notes");
  await restoreNotes(rescued.store, await rescued.store.read(selectDeletedIdsFound, ""));
  await syncEqual(healthy, rescued);
  expect((await liveIn(healthy)).map(shown)).toEqual(before);
  expect(await rescued.store.read(countConflicts)).toBe(0);
});

test("a file cut by a tenth after a kill still gives the notes in its log", async () => {
  const { path, library } = await syncedPair();
  await library.store.purgeTombstones();
  const last = ["One", "Two", "Three", "Four", "Five"];
  for (const body of last) await library.add(body);
  const [file, log] = [readFileSync(path), readFileSync(`${path}-wal`)];
  await library.store.close();
  const rescued = await rescue(file.subarray(0, file.length * 0.9), { log, ...LATER });
  expect((await rescued.bodies({}, "asc")).slice(-5)).toEqual(last);
});
