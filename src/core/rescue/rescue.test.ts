import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import fc from "fast-check";
import { openNodeSqlite } from "@/platform/node/sqlite";
import { openLibrary } from "../../../test/support/library";
import { findIn, PAGE, rescue } from "../../../test/support/rescue";
import { tempDatabase } from "../../../test/support/temp-database";
import { moveSource } from "../labels/sources";
import { readNotes } from "../library/note-rows";
import { isGuess, stampOf } from "../library/stamps";
import { updateChecksum } from "../merge/checksum";
import { deleteForever, deleteNotes, relabelNotes } from "../notes/note-commands";

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/** The labels of a deleted note come back as guesses. */
function asRescued(note) {
  if (!note.deleted || !note.body) return note;
  const guess = expect.objectContaining({ by: expect.stringMatching(/^rescue:\d/) });
  return { ...note, stamps: { ...note.stamps, typeId: guess, source: guess } };
}

let file: Buffer;
let notes = [];
let types = [];

beforeAll(async () => {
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
  await moveSource(store, "Book 2", "Radio");
  await store.write(updateChecksum);
  await relabelNotes(store, ids.slice(20, 25), { source: "Talk" });
  notes = await store.read(readNotes, ids);
  await store.close();
  file = readFileSync(path);
  rmSync(folder, { recursive: true });
});

const services = { now: () => 0, newId: () => crypto.randomUUID() };
const find = (bytes) => findIn(bytes, services);
const zeroed = (start, length = 512) => Buffer.from(file).fill(0, start, start + length);

test.each([
  ["whole", () => file],
  ["without its header", () => zeroed(0)],
  ["without its first page", () => zeroed(0, PAGE)],
])("a file that is %s gives every record exactly", async (_state, bytes) => {
  const found = await find(bytes());
  expect(byId(found.notes)).toEqual(byId(notes.map(asRescued)));
  expect(byId(found.types)).toEqual(byId(types));
});

test("512 zeros anywhere cost no live note its words, and no wrong text can win a merge", async () => {
  const live = notes.filter((note) => !note.deleted);
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 0, max: file.length / 512 - 1 }), async (block) => {
      const found = byId((await find(zeroed(block * 512))).notes);
      for (const { id, body } of live) {
        const plain = (text) => text.toLowerCase().replace("café", "cafe").slice(0, 25);
        expect(plain(found[id].body)).toBe(plain(body));
        expect(found[id].body).toHaveLength(body.length);
        if (found[id].body !== body) expect(isGuess(stampOf(found[id], "body"))).toBe(true);
      }
    }),
    { seed: 5, numRuns: 40 },
  );
});

test("a file cut short, or of noise, gives what it holds", async () => {
  expect((await find(file.subarray(0, file.length - 10 * PAGE))).notes.length).toBeGreaterThan(10);
  expect(await find(Buffer.from("not a database ".repeat(2000)))).toEqual({
    types: [],
    notes: [],
    versions: [],
    texts: [],
  });
});

test("notes whose type was lost keep it, and get it back whole from a backup", async () => {
  const { store } = await rescue(zeroed(file.indexOf("Quote#2563eb") - 50, 70));
  const names = (await store.changedSince(null)).types.map(({ name }) => name);
  expect(names).toEqual([expect.stringMatching(/^Rescued type/), "Idea"]);
  expect(
    byId(
      await store.read(
        readNotes,
        notes.map(({ id }) => id),
      ),
    ),
  ).toEqual(byId(notes.map(asRescued)));

  await store.applyMerge(types, []);
  expect(byId((await store.changedSince(null)).types)).toEqual(byId(types));
});

test("the first release's database is read too", async () => {
  const exported = JSON.parse(readFileSync("test/fixtures/0.1.0/export.echonotes", "utf8"));
  const found = await find(readFileSync("test/fixtures/0.1.0/notes.db").fill(0, 0, 512));
  expect(byId(found.notes.filter((note) => !note.deleted))).toEqual(byId(exported.notes));
  expect(byId(found.types)).toMatchObject(byId(exported.types));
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
  expect(byId((await find(readFileSync(killed))).notes)[id].body).toBe("the last word");
});

test("the search for records reports its progress in small steps", async () => {
  const shares = [0];
  await findIn(zeroed(5 * PAGE, PAGE), services, undefined, (done) => void shares.push(done));
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect([shares.length > file.length / PAGE, shares.at(-1)]).toEqual([true, 1]);
});
