import { readFileSync, writeFileSync } from "node:fs";
import { openNodeSqlite } from "@/platform/node/sqlite";
import { openLibrary } from "../../../test/support/library";
import { PAGE, rescue } from "../../../test/support/rescue";
import { exportText, fileOf, syncDirectly, versionsIn } from "../../../test/support/sync";
import { tempDatabase } from "../../../test/support/temp-database";
import { importNotes } from "../backup/import-notes";
import { keepEarlierVersions, selectEarlierVersions } from "../library/earlier-version-rows";
import { deleteNotes } from "../notes/note-commands";

// SQLite reads past zeros in the middle of a page with no error, so the app has to notice them.

/** A library and a peer that agree. Rows fill a page from its end, the first row last. */
async function syncedPair() {
  const path = tempDatabase();
  const driver = openNodeSqlite(path);
  const [library, peer] = [await openLibrary({ driver }), await openLibrary()];
  await driver.exec("PRAGMA synchronous = OFF");
  const type = (await library.addType("Idea")).id;
  const notes = [];
  for (let index = 0; index < 20; index++) {
    notes.push(await library.add(`Loaf ${index}: ${"Rye. ".repeat(index ? 2 : 300)}`, { type }));
  }
  await deleteNotes(library.store, [notes[1].id]);
  await library.store.write((tx) =>
    keepEarlierVersions(tx, [
      { note: { ...notes[2], body: "typed here" }, parts: ["body"], lostConflict: true },
    ]),
  );
  await syncDirectly(peer, library);
  const backup = await exportText(library);
  const roots = await driver.all("SELECT name, rootpage FROM sqlite_schema");
  await library.store.close();

  /** Zeroes 512 bytes of a table or an index, which end `before` bytes from the end of its page. */
  function damage(name, before = 0) {
    const end = roots.find((root) => root.name === name).rootpage * PAGE - before;
    writeFileSync(path, readFileSync(path).fill(0, end - 512, end));
    return path;
  }
  return { peer, notes, backup, damage };
}

test.each([
  ["the middle of a text", "note_texts", 500],
  ["the rows of notes", "notes", 0],
  ["the stamps of a note", "notes", 1000],
  ["the types", "types", 0],
])("zeros in %s reach no export and no other device", async (_where, table, before) => {
  const { peer, damage } = await syncedPair();
  const path = damage(table, before);
  const library = await openLibrary({ path });
  await expect(exportText(library)).rejects.toThrow("malformed");
  await expect(syncDirectly(await openLibrary(), library)).rejects.toThrow("malformed");
  await library.store.close();

  const agreed = await versionsIn(peer);
  const rescued = await rescue(readFileSync(path));
  await syncDirectly(peer, rescued);
  expect(await rescued.bodies()).toEqual(await peer.bodies());
  expect(await peer.bodies()).toHaveLength(19);
  const live = ({ notes }) => notes.filter((note) => !note.deleted);
  expect(live(await versionsIn(peer))).toEqual(live(agreed));
});

test("zeros in the index of ids do not let an import store notes twice", async () => {
  const { backup, damage } = await syncedPair();
  const { store, bodies } = await openLibrary({ path: damage("sqlite_autoindex_notes_1") });
  await expect(importNotes(store, fileOf(backup))).rejects.toThrow("malformed");
  expect(await bodies()).toHaveLength(19);
  await store.close();
});

test("a library whose device id is zeroed is refused, and closed for its rescue", async () => {
  const { damage } = await syncedPair();
  const driver = openNodeSqlite(damage("device"));
  await expect(openLibrary({ driver })).rejects.toThrow("malformed");
  await expect(driver.all("SELECT 1")).rejects.toThrow("not open");
});

test("a rescue keeps a deleted note deleted, and the losing side of a conflict", async () => {
  const { notes, damage } = await syncedPair();
  const { store } = await rescue(readFileSync(damage("notes")));
  expect(await store.get(notes[1].id)).toMatchObject({ body: notes[1].body, deleted: true });
  expect(await store.read(selectEarlierVersions, notes[2].id)).toMatchObject([
    { body: "typed here", lostConflict: true },
  ]);
});
