import { randomUUID } from "node:crypto";
import { DAY, openLibrary, purgeTwice } from "../../../test/support/library";
import {
  exportText,
  faultyDriver,
  fileOf,
  rowsIn,
  stopServers,
  sync,
  versionsIn,
} from "../../../test/support/sync";
import { deleteType } from "../labels/type-commands";
import { selectEarlierVersions } from "../library/earlier-version-rows";
import { deleteForever, deleteNotes } from "../notes/note-commands";
import { exportFileName, exportNotes } from "./export-notes";
import { importNotes } from "./import-notes";
import { restoreFromFile } from "./take-from-file";

afterEach(stopServers);

const importText = ({ store }, content) => importNotes(store, fileOf(content));

async function threeNotes() {
  const library = await openLibrary();
  const idea = await library.addType("Idea");
  const notes = [
    await library.add("Crème brûlée\r\n明天买绿茶", { type: idea.id, source: "Book" }),
    await library.add(`${"x".repeat(19_999)}🦊`, { type: (await library.addType("Quote")).id }),
    await library.add('"quoted" \\ \u2028 \u0001 end'),
  ];
  return { library, notes, text: await exportText(library) };
}

/** The file after `change` has had its way with the parsed JSON. */
function changed(text, change) {
  const json = JSON.parse(text);
  change(json);
  return JSON.stringify(json);
}

test("check 10: an export restores 3 notes with their types and dates", async () => {
  const { library, text } = await threeNotes();
  const fresh = await openLibrary();
  expect(await importText(fresh, text)).toMatchObject({ added: 3, updated: 0, skipped: 0 });
  expect(await versionsIn(fresh)).toEqual(await versionsIn(library));

  const before = await rowsIn(fresh);
  expect(await importText(fresh, text)).toMatchObject({ added: 0, updated: 0, skipped: 3 });
  expect(await rowsIn(fresh)).toEqual(before);
});

test("check 11: a plain text file is refused and changes nothing", async () => {
  const { library } = await threeNotes();
  const before = await rowsIn(library);
  await expect(importText(library, "milk, eggs")).rejects.toMatchObject({
    message: expect.stringMatching(/^This file is not a valid notes export\n/),
    problem: { kind: "not-json" },
  });
  expect(await rowsIn(library)).toEqual(before);
});

test("an export holds live records only, and empty lists when there are none", async () => {
  const library = await openLibrary();
  const type = await library.addType("Gone");
  await deleteNotes(library.store, [(await library.add("gone")).id]);
  await deleteType(library.store, type.id);
  expect(JSON.parse(await exportText(library))).toEqual({
    format: "notes-export",
    version: 1,
    exportedAt: expect.stringMatching(/^2026-01-01T.*Z$/),
    deviceId: library.store.deviceId,
    types: [],
    notes: [],
  });
  expect(exportFileName(new Date(2026, 2, 9))).toBe("notes-2026-03-09.echonotes");
});

test("a large library goes in and out in pieces, with progress that rises to 1", async () => {
  const { notes, text } = await threeNotes();
  const many = Array.from({ length: 2500 }, () => ({ ...notes[0], id: randomUUID() }));
  const file = fileOf(changed(text, (json) => Object.assign(json, { notes: many })));
  const { store } = await openLibrary();
  const [imported, exported, pieces] = [[], [], []];
  await importNotes(store, file, (done) => imported.push(done));
  await deleteNotes(
    store,
    many.slice(0, 1200).map((note) => note.id),
  );
  await exportNotes(
    store,
    (piece) => pieces.push(piece),
    (done) => exported.push(done),
  );
  expect(JSON.parse(pieces.join("")).notes).toEqual(many.slice(1200));
  for (const steps of [imported, exported]) {
    expect(steps.length).toBeGreaterThan(2);
    expect(steps).toEqual([...steps].sort((a, b) => a - b));
    expect(steps.at(-1)).toBe(1);
  }
});

test.each([
  ["a byte order mark", (text) => `\ufeff${text}`],
  ["Windows line ends", (text) => text.replaceAll("\n", "\r\n")],
  ["indentation", (text) => `\n${JSON.stringify(JSON.parse(text), null, "\t")}\n\n`],
  ["escaped characters", (text) => text.replaceAll("è", "\\u00e8")],
  ["offsets", (text) => text.replace(/T00:(\d\d:[\d.]+)Z/g, "T05:$1+05:00")],
  ["a database's times", (text) => text.replace(/T00:(\d\d:[\d.]+)Z/g, " 01:$1+0100")],
  ["unknown fields", (text) => text.replaceAll('"deviceId"', '"pinned":true,"deviceId"')],
])("a file with %s imports as the clean one does", async (_, rewrite) => {
  const { library, text } = await threeNotes();
  const fresh = await openLibrary();
  expect(rewrite(text)).not.toBe(text);
  await importText(fresh, rewrite(text));
  expect(await versionsIn(fresh)).toEqual(await versionsIn(library));
});

const withJson = (change) => (text) => changed(text, change);
const withFields = (fields) => withJson((json) => Object.assign(json, fields));
const withLastNote = (fields) => withJson((json) => Object.assign(json.notes[2], fields));
const inLastNote = (field) => ({ kind: "bad-record", record: "note", position: 3, field });

test.each([
  ["nothing in it", () => "", { kind: "not-json" }],
  ["its end cut off", (text) => text.slice(0, -9), { kind: "cut-short" }],
  ["Latin-1 bytes", (text) => Buffer.from(text, "latin1"), { kind: "not-utf8" }],
  ["UTF-16 bytes", (text) => Buffer.from(`\ufeff${text}`, "utf16le"), { kind: "not-utf8" }],
  ["a photo's bytes", () => Buffer.from("ffd8ffe000104a464946", "hex"), { kind: "not-an-export" }],
  ["a PDF's bytes", () => Buffer.from("%PDF-1.7\n%âãÏÓ\n", "latin1"), { kind: "not-an-export" }],
  ["other JSON", () => "[1]", { kind: "not-an-export" }],
  ["a newer version", withFields({ version: 2, notes: {} }), { kind: "newer-version", version: 2 }],
  ["no version", withFields({ version: undefined }), { kind: "bad-field", field: "version" }],
  ["no notes list", withFields({ notes: undefined }), { kind: "bad-field", field: "notes" }],
  ["a blank note", withLastNote({ body: " \u200b" }), inLastNote("body")],
  ["a note too long", withLastNote({ body: "x".repeat(20_001) }), inLastNote("body")],
  ["30 February", withLastNote({ createdAt: "2026-02-30T00:00:00Z" }), inLastNote("createdAt")],
  ["a time with no zone", withLastNote({ updatedAt: "2026-01-01T09:00" }), inLastNote("updatedAt")],
  ["a null for a note", withJson((json) => json.notes.fill(null, 2)), inLastNote(null)],
  [
    "a bad colour",
    withJson((json) => Object.assign(json.types[1], { color: "red" })),
    { kind: "bad-record", record: "type", position: 2, field: "color" },
  ],
])("a file with %s is refused with its cause", async (_, rewrite, problem) => {
  const { text } = await threeNotes();
  const fresh = await openLibrary();
  const before = await rowsIn(fresh);
  await expect(importText(fresh, rewrite(text))).rejects.toMatchObject({ problem });
  expect(await rowsIn(fresh)).toEqual(before);
});

test("of two entries with one id, the newer is taken wherever it stands", async () => {
  const { notes, text } = await threeNotes();
  const newer = { ...notes[0], body: "newer", updatedAt: "2026-06-01T00:00:00Z" };
  for (const pair of [
    [notes[0], newer],
    [newer, notes[0]],
  ]) {
    const fresh = await openLibrary();
    const summary = await importText(fresh, withFields({ notes: pair })(text));
    expect(summary).toMatchObject({ added: 1, updated: 0, skipped: 1 });
    expect(await fresh.bodies()).toEqual(["newer"]);
  }
});

test("a newer note in the file updates, and an older one is skipped", async () => {
  const { library, notes, text } = await threeNotes();
  const other = await openLibrary({ start: library.clock.time + DAY });
  await importText(other, text);
  await other.edit(notes[0], { body: "edited there" });
  await library.edit(notes[2], { body: "edited here" });
  const summary = await importText(library, await exportText(other));
  expect(summary).toMatchObject({ added: 0, updated: 1, skipped: 2, conflicts: 0, otherLabels: 0 });
  expect(await library.bodies()).toEqual(["edited here", notes[1].body, "edited there"]);
});

describe("notes deleted since the export", () => {
  test("can be restored, and outlive the next sync even after the purge", async () => {
    const { library, notes, text } = await threeNotes();
    const other = await openLibrary();
    await deleteNotes(library.store, [notes[0].id]);
    await sync(library, other);
    library.clock.time += 100 * DAY;
    await purgeTwice(library);

    const { skipped, deletedHere } = await importText(library, text);
    expect([skipped, deletedHere]).toEqual([3, 1]);
    expect(await restoreFromFile(library.store)).toBe(1);
    await sync(other, library);
    const stamped = { updatedAt: expect.any(String), stamps: expect.anything() };
    expect(await other.store.get(notes[0].id)).toEqual({ ...notes[0], ...stamped });
  });

  test.each([[true], [false]])(
    "Restore from an old export leaves another device's newer work (it heard of the deletion: %s)",
    async (syncsDeletion) => {
      const { library, notes, text } = await threeNotes();
      const { id } = notes[0];
      const other = await openLibrary();
      await library.edit(notes[0], { body: "newer text", source: "Talk" });
      await sync(library, other);
      await deleteNotes(library.store, [id]);
      await deleteForever(library.store, [id]);
      if (syncsDeletion) await sync(library, other);
      await importText(library, text);
      await restoreFromFile(library.store);
      await sync(library, other);
      for (const { store } of [library, other]) {
        expect(await store.get(id)).toMatchObject({
          body: "newer text",
          source: "Talk",
          deleted: false,
        });
      }
    },
  );

  test("come back with their last text, and the file's as an earlier version", async () => {
    const { library, notes, text } = await threeNotes();
    const { id, body } = notes[0];
    await library.edit(notes[0], { body: "written after the export" });
    await deleteNotes(library.store, [id]);
    await importText(library, text);
    await restoreFromFile(library.store);
    expect((await library.store.get(id)).body).toBe("written after the export");
    const versions = await library.store.read((sql) => selectEarlierVersions(sql, id));
    expect(versions).toMatchObject([{ body }]);
  });
});

test("a failure at any write of an import leaves the library as it was", async () => {
  const { library, notes, text } = await threeNotes();
  const driver = faultyDriver();
  const other = await openLibrary({ driver });
  await other.add("mine", { type: (await other.addType("Idea")).id });
  await other.store.put({
    ...notes[0],
    body: "older",
    typeId: null,
    updatedAt: "2020-01-01T00:00:00Z",
  });
  const before = await rowsIn(other);

  let write = 0;
  for (; ; write++) {
    driver.failAt(write);
    if (await importText(other, text).catch(() => null)) break;
    expect(await rowsIn(other)).toEqual(before);
  }
  expect(write).toBeGreaterThan(6);
  expect((await other.bodies()).sort()).toEqual([...(await library.bodies()), "mine"].sort());
});
