import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import fc from "fast-check";
import { DAY, openLibrary } from "../../../test/support/library";
import { tempDatabase } from "../../../test/support/temp-database";
import { watchedDriver } from "../../../test/support/watched-driver";
import { moveSource } from "../labels/sources";
import { deleteForever, deleteNotes, relabelNotes } from "../notes/note-commands";

const ACTS = [
  ({ add }) => add("new", { type: { name: "Poem", color: "#000" }, source: "Talk" }),
  ({ edit }, note) => edit(note, { body: "changed" }),
  ({ store }, note) => deleteNotes(store, [note.id]).then(() => deleteForever(store, [note.id])),
  ({ store }, note) => relabelNotes(store, [note.id], { source: "Talk" }),
  ({ store }) => moveSource(store, "Book", "Talk"),
  ({ bodies }) => bodies({ search: "hinge" }),
];

test("after any statement fails, and some that follow it, the next Save works and is committed", async () => {
  const scenario = fc.tuple(fc.constantFrom(...ACTS), fc.integer({ min: 1, max: 3 }));
  await fc.assert(
    fc.asyncProperty(scenario, async ([act, failures]) => {
      const driver = watchedDriver();
      const library = await openLibrary({ driver });
      for (let position = 0, failed = true; failed; position++) {
        const note = await library.add(`oil the hinge ${position}`, { source: "Book" });
        let statements = 0;
        driver.watcher = () => {
          const index = statements++;
          if (index >= position && index < position + failures) throw new Error("disk is full");
        };
        failed = await act(library, note).then(
          () => false,
          () => true,
        );
        driver.watcher = () => {};

        const saved = await library.add(`saved after ${position}`);
        // Only possible outside a transaction.
        await driver.real.exec("BEGIN; ROLLBACK");
        expect(await library.bodies({ search: `"${saved.body}"` })).toEqual([saved.body]);
      }
    }),
    { seed: 3, numRuns: 24 },
  );
});

test.each([
  ["Delete forever", ({ store }, ids) => deleteForever(store, ids)],
  [
    "the purge",
    async ({ store, clock }) => {
      for (const days of [100, 2]) {
        clock.time += days * DAY;
        await store.purgeTombstones();
      }
    },
  ],
])("after %s, no file of the library holds the text or its source", async (_name, erase) => {
  const path = tempDatabase();
  const driver = watchedDriver(path);
  const library = await openLibrary({ driver });
  await driver.exec("PRAGMA synchronous = OFF");
  const first = await library.add("Loaf");
  const notes = [];
  const secrets = [];
  for (let index = 0; index < 2000; index++) {
    const [word, source] = index % 3 === 0 ? ["Zebra", "Quagga"] : ["Loaf", "Book"];
    const body = `${word} ${index} `.repeat(1 + ((index * 37) % 90));
    notes.push({ ...first, id: randomUUID(), body, source });
    if (index % 3 === 0) secrets.push(notes[index].id);
  }
  await library.store.applyMerge([], notes);
  // Texts that grow push their neighbours into other pages.
  const longer = notes
    .filter((_, index) => index % 5 === 0)
    .map((note) => ({ ...note, body: note.body.repeat(2), updatedAt: "2026-01-02T00:00:00.000Z" }));
  await library.store.applyMerge([], longer);
  await deleteNotes(library.store, secrets);
  await erase(library, secrets);
  for (const file of [path, `${path}-wal`]) {
    expect(readFileSync(file, "latin1").match(/zebra|quagga/gi)).toBeNull();
  }
  await library.store.close();
});
