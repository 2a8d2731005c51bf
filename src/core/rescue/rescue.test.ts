import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import fc from "fast-check";
import { openNodeSqlite } from "@/platform/node/sqlite";
import { openLibrary } from "../../../test/support/library";
import { tempDatabase } from "../../../test/support/temp-database";
import { readNotes } from "../library/note-rows";
import { deleteForever, deleteNotes, relabelNotes } from "../notes/note-commands";
import { findRecords } from "./find-records";
import { type Layouts, readLayouts } from "./layouts";
import { storeRescued } from "./rescue";
import { storedRows } from "./stored-rows";

const PAGE = 4096;
const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

let file: Buffer;
let notes = [];
let types = [];
let layouts: Layouts;

beforeAll(async () => {
  layouts = await readLayouts(openNodeSqlite(":memory:"));
  const folder = mkdtempSync(join(tmpdir(), "rescue-"));
  const path = join(folder, "notes.db");
  const driver = openNodeSqlite(path);
  const { add, addType, store } = await openLibrary({ driver });
  await driver.exec("PRAGMA synchronous = OFF");
  types = [await addType("Idea"), await addType("Quote")];
  const ids = [];
  for (let index = 0; index < 120; index++) {
    const body = `Note ${index}: ${"Rye, 黑麦 and Café. ".repeat(index % 30 === 0 ? 600 : 2)}End`;
    ids.push((await add(body, { type: types[index % 2].id, source: `Book ${index % 5}` })).id);
  }
  await relabelNotes(store, ids.slice(10, 20), { source: "Talk" });
  await deleteNotes(store, ids.slice(1, 7));
  await deleteForever(store, ids.slice(1, 4));
  notes = await store.read(readNotes, ids);
  await store.close();
  file = readFileSync(path);
  rmSync(folder, { recursive: true });
});

const find = (bytes) =>
  findRecords(storedRows(bytes, PAGE), layouts, { now: () => 0, newId: () => crypto.randomUUID() });
const zeroed = (start, length = 512) => Buffer.from(file).fill(0, start, start + length);

test.each([
  ["whole", () => file],
  ["without its header", () => zeroed(0)],
  ["without its first page", () => zeroed(0, PAGE)],
])("a file that is %s gives every record exactly", (_state, bytes) => {
  const found = find(bytes());
  expect(byId(found.notes)).toEqual(byId(notes));
  expect(byId(found.types)).toEqual(byId(types));
});

test("512 zeros anywhere cost no live note its words, and no wrong text can win a merge", () => {
  const originals = byId(notes);
  const live = notes.filter((note) => !note.deleted);
  fc.assert(
    fc.property(fc.integer({ min: 0, max: file.length / 512 - 1 }), (block) => {
      const found = byId(find(zeroed(block * 512)).notes);
      for (const { id, body } of live) {
        const plain = (text) => text.toLowerCase().replace("café", "cafe").slice(0, 25);
        expect(plain(found[id].body)).toBe(plain(body));
        expect(found[id].body).toHaveLength(body.length);
        if (found[id].body !== body)
          expect(found[id].updatedAt < originals[id].updatedAt).toBe(true);
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});

test("a file cut short, or of noise, gives what it holds", () => {
  expect(find(file.subarray(0, file.length - 10 * PAGE)).notes.length).toBeGreaterThan(10);
  expect(find(Buffer.from("not a database ".repeat(2000)))).toEqual({
    types: [],
    notes: [],
    versions: [],
  });
});

test("notes whose type was lost keep it, and get it back whole from a backup", async () => {
  const found = find(zeroed(file.indexOf("Quote#2563eb") - 50, 70));
  expect(found.types.map(({ name }) => name)).toEqual(["Idea"]);
  const { store } = await openLibrary();
  await storeRescued(store, found, (number) => `Rescued type ${number}`);
  expect(
    byId(
      await store.read(
        readNotes,
        notes.map(({ id }) => id),
      ),
    ),
  ).toEqual(byId(notes));

  await store.applyMerge(types, []);
  expect(byId((await store.changedSince(null)).types)).toEqual(byId(types));
});

test("the first release's database is read too", () => {
  const exported = JSON.parse(readFileSync("test/fixtures/0.1.0/export.echonotes", "utf8"));
  const found = find(readFileSync("test/fixtures/0.1.0/notes.db").fill(0, 0, 512));
  expect(byId(found.notes.filter((note) => !note.deleted))).toEqual(byId(exported.notes));
});

test("a note that was only in the log when the header went is in the file after a failed opening", async () => {
  const [running, killed] = [tempDatabase("running"), tempDatabase("killed")];
  writeFileSync(running, file);
  const { add, store } = await openLibrary({ path: running });
  const { id } = await add("the last word");
  copyFileSync(`${running}-wal`, `${killed}-wal`);
  writeFileSync(killed, zeroed(0));
  await store.close();

  await expect(openLibrary({ path: killed })).rejects.toThrow("not a database");
  expect(byId(find(readFileSync(killed)).notes)[id].body).toBe("the last word");
});
