import { copyFileSync } from "node:fs";
import { join } from "node:path";
import BetterSqlite3 from "better-sqlite3";
import { openDevices, syncEqual } from "../../../../test/support/devices";
import { openLibrary } from "../../../../test/support/library";
import { tempDatabase } from "../../../../test/support/temp-database";
import { selectEarlierVersions } from "../../library/earlier-version-rows";
import { hashText } from "../../library/hashes";
import { restoreEarlierVersion, selectConflicts } from "../../notes/earlier-versions";
import { restoreNotes } from "../../notes/note-commands";

/** A copy of the database that 0.1.0 wrote, after `change`, and its notes as they were then. */
async function upgraded(name = "notes", change = "") {
  const path = tempDatabase(name);
  copyFileSync(join(__dirname, "../../../../test/fixtures/0.1.0/notes.db"), path);
  const old = new BetterSqlite3(path).exec(change);
  const rows = old.prepare("SELECT * FROM notes").all();
  old.close();
  return { ...(await openLibrary({ path, start: Date.UTC(2027, 1) })), rows };
}

test("every note keeps its fields, with each part as of its one stamp", async () => {
  const { store, rows } = await upgraded();
  for (const row of rows) {
    expect(await store.get(row.id)).toEqual({
      id: row.id,
      body: row.body,
      typeId: row.type_id === "none" ? null : row.type_id,
      source: row.source,
      createdAt: new Date(row.created_at).toISOString(),
      updatedAt: new Date(row.updated_at).toISOString(),
      deleted: row.deleted === 1,
      deviceId: row.device_id,
    });
  }
});

test("a deleted note can be restored and found, and a losing version listed and restored", async () => {
  const { store, rows, bodies } = await upgraded();
  await restoreNotes(store, [rows.find((row) => row.deleted).id]);
  expect(await bodies({ search: "still here" })).toEqual(["deleted, and still here"]);

  const [door] = await store.read(selectConflicts, 10);
  await restoreEarlierVersion(store, (await store.read(selectEarlierVersions, door.id))[0]);
  expect(await bodies({ search: "door" })).toEqual(["blue door"]);
});

test("edits that two devices made before the upgrade are still a conflict after it", async () => {
  const editOn = (device, later) => `
    UPDATE device SET id = '${device}';
    UPDATE notes SET body = 'from ${device}', body_hash = ${hashText(`from ${device}`)},
                     device_id = '${device}', origin = NULL,
                     updated_at = updated_at + ${later} WHERE body = 'green door'`;
  const [a, b] = [await upgraded("a", editOn("a", 1)), await upgraded("b", editOn("b", 2))];
  expect((await syncEqual(b, a)).conflicts).toBe(1);
  expect(await a.store.read(selectConflicts, 10)).toMatchObject([{ body: "from b" }]);
});

test("an upgraded library and its own export on a new device agree, with no conflict", async () => {
  const library = await upgraded();
  const [fresh] = await openDevices();
  const { types, notes } = await library.store.changedSince(null);
  await fresh.store.applyMerge(types, notes);
  await library.edit(notes[0], { body: "edited after the upgrade" });
  expect(await syncEqual(fresh, library)).toMatchObject({ sent: 1, conflicts: 0 });
});
