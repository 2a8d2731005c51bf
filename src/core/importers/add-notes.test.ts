import { openNodeSqlite } from "@/platform/node/sqlite";
import { syncEqual } from "../../../test/support/devices";
import { DAY, openLibrary } from "../../../test/support/library";
import {
  highlight,
  keepNote,
  kindleNote,
  notebookPage,
  OWN_TYPES,
  previewOf,
} from "../../../test/support/other-apps";
import { moveSource } from "../labels/sources";
import { deleteType, restyleType } from "../labels/type-commands";
import { selectDeletedIds } from "../library/erase";
import { CancelledError } from "../library/progress";
import { noteSchema, noteTypeSchema } from "../library/records";
import { textChangedAt } from "../library/stamps";
import { selectLiveTypes } from "../library/type-rows";
import { deleteNotes, relabelNotes } from "../notes/note-commands";
import { NO_FILTERS } from "../query/filters";
import { MIGRATIONS } from "../storage/migrations";
import { DROP_UNDONE_NOTES } from "../storage/migrations/release-0-3";
import { addNotes, lookAhead } from "./add-notes";
import { EARLY_DATE } from "./preview";

const named = (quote, idea) => ({
  quote: { name: quote, color: "#2563eb" },
  idea: { name: idea, color: "#d97706" },
});

async function device(ownTypes = named("Quote", "Idea")) {
  const library = await openLibrary();
  const { store } = library;
  return {
    ...library,
    bringIn: async (content, answer?, onProgress?) =>
      addNotes(store, await previewOf(content, answer), ownTypes, onProgress),
    notes: () => store.list(NO_FILTERS, "asc"),
    firstLines: async () => (await library.bodies()).map((body) => body.split("\n")[0]).sort(),
    typeNames: async () => (await store.read(selectLiveTypes)).map((type) => type.name).sort(),
    async takeFrom(other) {
      const { types, notes } = await other.store.changedSince(null);
      return store.applyMerge(types, notes);
    },
  };
}

const on = (day) => `Added on Monday, ${day} 10:00:00`;
const FILE =
  highlight("1-2", "Tides keep", on("1 July 2024")) +
  highlight("50-51", "Dig deep", on("2 July 2024")) +
  kindleNote("90", "Buy salt", on("3 July 2024"));
// Later than the clock of the tests' devices, and so than any edit on them.
const CHANGED = highlight("1-3", "Tides keep no diary", on("1 July 2026"));
const NEW = highlight("70-71", "Bread", on("4 July 2024"));

test("notes come with their type, source and date, and the same file again changes nothing", async () => {
  const a = await device();
  const quote = await a.addType("quote");
  expect(await a.bringIn(FILE)).toMatchObject({ added: 3, updated: 0, alreadyHere: 0 });
  const [first] = await a.notes();
  expect(first).toMatchObject({
    typeId: quote.id,
    source: "Salt Roads, Ann Reed",
    createdAt: new Date(2024, 6, 1, 10).toISOString(),
  });
  expect(textChangedAt(first)).toBe(first.createdAt);
  expect(await a.typeNames()).toEqual(["Idea", "quote"]);
  const before = await a.store.changedSince(null);
  for (const note of before.notes) expect(noteSchema.parse(note)).toEqual(note);
  for (const type of before.types) expect(noteTypeSchema.parse(type)).toEqual(type);
  expect(await a.bringIn(FILE)).toMatchObject({ added: 0, updated: 0, alreadyHere: 3 });
  expect(await a.store.changedSince(null)).toEqual(before);
});

test("two devices that read one file agree, whatever their language and clock", async () => {
  const [a, b] = [await device(), await device(named("引用", "想法"))];
  b.clock.time += 300 * DAY;
  const table = "Text,Type\nUndated,Work";
  for (const file of [FILE, FILE + CHANGED, table]) await a.bringIn(file);
  for (const file of [FILE + CHANGED, table]) await b.bringIn(file);
  expect(await b.notes()).toEqual(await a.notes());
});

test("a file that has grown adds what is new, and replaces a changed highlight", async () => {
  const a = await device();
  await a.bringIn(FILE);
  const work = await a.addType("Work");
  await relabelNotes(a.store, [(await a.notes())[0].id], { typeId: work.id });
  const grown = await a.bringIn(FILE + CHANGED + NEW);
  expect(grown).toMatchObject({ added: 1, updated: 1, alreadyHere: 2 });
  const latest = ["Bread", "Buy salt", "Dig deep", "Tides keep no diary"];
  expect(await a.firstLines()).toEqual(latest);
  expect((await a.notes())[0].typeId).toBe(work.id);

  await grown.undo();
  expect(await a.firstLines()).toEqual(["Buy salt", "Dig deep", "Tides keep"]);
  await a.bringIn(FILE + CHANGED + NEW);
  expect(await a.bringIn(FILE)).toMatchObject({ added: 0, updated: 0 });
  expect(await a.firstLines()).toEqual(latest);
});

test("a file cut at any entry, and then read whole, gives what the whole file gives, in either order", async () => {
  const entries = [
    highlight("1-2", "Tides keep no diary."),
    highlight("3-4", "The salt remembers for them."),
    kindleNote("4", "True"),
    kindleNote("41", "First"),
    highlight("40-41", "Dig"),
    highlight("1-4", "Tides keep no diary. The salt remembers for them."),
  ];
  const whole = await device();
  await whole.bringIn(entries.join(""));
  expect(await whole.firstLines()).toHaveLength(2);
  for (let cut = 1; cut < entries.length; cut++) {
    const a = await device();
    await a.bringIn(entries.slice(0, cut).join(""));
    const before = (await a.bodies()).sort();
    const grown = await a.bringIn(entries.join(""));
    expect((await a.bodies()).sort()).toEqual((await whole.bodies()).sort());
    await grown.undo();
    expect((await a.bodies()).sort()).toEqual(before);
    const older = await whole.bringIn(entries.slice(0, cut).join(""));
    expect(older).toMatchObject({ added: 0, updated: 0 });
  }
});

test("a highlight stays when the one that grew over it was edited here", async () => {
  const a = await device();
  const [first, second] = ["Tides keep no diary.", "The salt remembers for them."];
  const file = highlight("1-2", first, on("1 July 2024")) + highlight("3-4", second);
  await a.bringIn(file);
  await a.edit((await a.notes())[1], { body: "Mine" });
  await a.bringIn(file + highlight("1-4", `${first} ${second}`));
  expect(await a.firstLines()).toEqual(["Mine", first]);
});

test.each([
  ["Kindle", highlight("1-2", "Tides keep", on("1 July 2024")), (file) => file + CHANGED],
  ["a clock in the future", highlight("1-2", "Tides", on("1 July 2099")), (file) => file + CHANGED],
  [
    "Keep",
    keepNote({ textContent: "Tides" }),
    () => keepNote({ textContent: "Later", userEditedTimestampUsec: Date.UTC(2026, 6) * 1000 }),
  ],
])(
  "an edit or a deletion beats a later change in the file, on any device: %s",
  async (_, file, grow) => {
    for (const isDeleted of [false, true]) {
      const [a, b] = [await device(), await device()];
      await a.bringIn(file);
      const [note] = await a.notes();
      await (isDeleted ? deleteNotes(a.store, [note.id]) : a.edit(note, { body: "Mine" }));
      for (const each of [a, b]) each.clock.time += 365 * DAY;
      await b.bringIn(file);
      expect(await b.bringIn(grow(file))).toMatchObject({ updated: 1 });
      expect(await a.bringIn(grow(file))).toMatchObject({ updated: 0, deletedHere: +isDeleted });
      await a.takeFrom(b);
      await b.takeFrom(a);
      for (const each of [a, b]) expect(await each.bodies()).toEqual(isDeleted ? [] : ["Mine"]);
    }
  },
);

test("an Undo on one device takes nothing from another that has the same file's notes", async () => {
  const [a, b] = [await device(), await device()];
  await a.bringIn(FILE);
  await a.edit((await a.notes())[0], { body: "Mine" });
  b.clock.time += 30 * DAY;
  expect(await (await b.bringIn(FILE)).undo()).toBe(true);
  expect(await b.store.changedSince(null)).toEqual({ types: [], notes: [] });
  await syncEqual(a, b);
  for (const each of [a, b]) {
    expect(await each.firstLines()).toEqual(["Buy salt", "Dig deep", "Mine"]);
    expect(await each.typeNames()).toEqual(["Idea", "Quote"]);
  }
});

test("a note that was relabelled, edited or deleted outlasts the Undo", async () => {
  const a = await device();
  const added = await a.bringIn(FILE + NEW);
  const [edited, deleted, , relabelled] = await a.notes();
  await a.edit(edited, { body: "Mine" });
  await deleteNotes(a.store, [deleted.id]);
  await relabelNotes(a.store, [relabelled.id], { source: "Kitchen" });
  await added.undo();
  expect(await a.firstLines()).toEqual(["Bread", "Mine"]);
  expect(await a.typeNames()).toEqual(["Quote"]);
  expect(await a.store.read(selectDeletedIds)).toEqual([deleted.id]);
  expect(await a.bringIn(FILE + NEW)).toMatchObject({ added: 1, deletedHere: 1 });
});

test.each(["host", "joiner"])("a sync ends the Undo, on the %s", async (role) => {
  const [a, b] = [await device(), await device()];
  await syncEqual(a, b);
  const added = await a.bringIn(FILE);
  const withdraw = jest.fn();
  added.whenUntrue(withdraw);
  expect(withdraw).not.toHaveBeenCalled();
  await (role === "host" ? syncEqual(a, b) : syncEqual(b, a));
  expect([withdraw.mock.calls.length, await added.undo()]).toEqual([1, false]);
  expect(await a.notes()).toHaveLength(3);
});

test("the upgrade removes what 0.2.0's Undo left, and no deletion by a person", async () => {
  const sql = openNodeSqlite(":memory:");
  for (const step of MIGRATIONS.slice(0, MIGRATIONS.indexOf(DROP_UNDONE_NOTES)))
    await sql.exec(step);
  await sql.exec(`
    INSERT INTO notes (id, type_id, source, created_at, deleted, changed_at, body_hash, stamp_at, stamp_by, deleted_stamp)
    VALUES ('undone', 'none', '', 1, 1, 1, 0, 1, 'file', '{"at":5}'), ('deleted since', 'none', '', 1, 1, 1, 0, 1, 'file', '{"at":9}');
    INSERT INTO undone_notes VALUES ('undone', 5), ('deleted since', 5);
    INSERT INTO types VALUES ('undone', 'Idea', '#000', 1, ${EARLY_DATE + 1}, 1, NULL, 1, NULL, 0);
    ${DROP_UNDONE_NOTES}`);
  const left = await sql.all("SELECT id FROM notes UNION ALL SELECT id FROM types");
  expect(left).toEqual([{ id: "deleted since" }]);
});

test("after an Undo, a table can come in with other answers", async () => {
  const a = await device();
  const file = "Text,Date\nDig,04/03/2024";
  const reading = (dateOrder) => (layout) => ({ ...layout, dateOrder });
  await (await a.bringIn(file, reading("day-first"))).undo();
  await a.bringIn(file, reading("month-first"));
  expect(await a.notes()).toMatchObject([{ createdAt: new Date(2024, 3, 3).toISOString() }]);
});

test("a renamed type is followed, and a deleted one comes back only for new notes", async () => {
  const a = await device();
  await a.bringIn(FILE);
  const { typeId } = (await a.notes())[0];
  await restyleType(a.store, typeId, { name: "Passage", color: "#000" });
  await a.bringIn(FILE + NEW);
  expect(await a.bodies({ typeIds: [typeId] })).toHaveLength(3);
  await deleteType(a.store, typeId);
  await a.bringIn(FILE + NEW);
  expect(await a.typeNames()).toEqual(["Idea"]);
  await a.bringIn(highlight("200", "Rye"));
  expect(await a.typeNames()).toEqual(["Idea", "Quote"]);
  expect(await a.bodies({ typeIds: [typeId] })).toHaveLength(1);
});

test("Cancel leaves nothing", async () => {
  const a = await device();
  const cancelAtEnd = (done) => (done > 0.9 ? Promise.reject(new CancelledError()) : undefined);
  await expect(a.bringIn(FILE, undefined, cancelAtEnd)).rejects.toThrow(CancelledError);
  expect(await a.store.changedSince(null)).toEqual({ types: [], notes: [] });
});

test("a note that was added to a spreadsheet's row since reaches the library", async () => {
  const a = await device();
  await a.bringIn("Text,Note\nTides keep,");
  expect(await a.bringIn("Text,Note\nTides keep,Do they?")).toMatchObject({ added: 0, updated: 1 });
  expect(await a.bodies()).toEqual(["Tides keep\n\n✎ Do they?"]);
});

test("the preview says what Add notes then does, and its samples are new notes", async () => {
  const a = await device();
  await a.bringIn(highlight("1-2", "Tides keep", on("1 July 2024")) + NEW);
  const file = FILE + CHANGED + NEW;
  const { samples, ...counts } = await lookAhead(a.store, await previewOf(file), OWN_TYPES);
  expect(counts).toMatchObject({
    added: 2,
    updated: 1,
    alreadyHere: 1,
    newTypes: 1,
    newSources: 0,
  });
  expect(samples.map(({ type }) => type.name)).toEqual(["Quote", "Idea"]);
  expect(await a.bringIn(file)).toMatchObject(counts);
  for (const { note } of samples) expect(await a.store.get(note.id)).toEqual(note);
});

test("the preview shows a sheet's last row, which may be no note", async () => {
  const preview = await previewOf("Text,Page\nOne,1\nTwo,2\nThree,3\nTotal,6");
  const { samples } = await lookAhead((await device()).store, preview, OWN_TYPES);
  expect(samples.map(({ note }) => note.body.split("\n")[0])).toEqual(["One", "Two", "Total"]);
});

test("new entries join a renamed book, also after a sync with a device that has the old name", async () => {
  const [a, b] = [await device(), await device()];
  await a.bringIn(FILE);
  await moveSource(a.store, "Salt Roads, Ann Reed", "Salt");
  await relabelNotes(a.store, [(await a.notes())[0].id], { source: "Stray" });
  expect(await a.bringIn(FILE + NEW)).toMatchObject({ added: 1, newSources: 0 });
  await b.bringIn(FILE + NEW);
  await syncEqual(a, b);
  expect((await b.notes()).map((note) => note.source)).toEqual(["Stray", "Salt", "Salt", "Salt"]);
});

test("a sheet that was saved again adds only its new rows", async () => {
  const a = await device();
  await a.bringIn("Text,Source,Date\nRan,Log,2024-03-05\nRead,Desk,2024-03-05 10:30:15");
  await moveSource(a.store, "Desk", "Study");
  const saved =
    "Text,Source,Date\nRan,Log,3/5/2024\nRead,Desk,3/5/2024 10:30\nRan,Log,3/14/2024\nRan,Race,3/5/2024";
  expect(await a.bringIn(saved)).toMatchObject({ added: 2, updated: 0, alreadyHere: 2 });
  expect(await a.bringIn(saved)).toMatchObject({ added: 0, alreadyHere: 4 });
});

test("deleted notes come in anew by choice, as now read, and then the file adds nothing", async () => {
  const a = await device();
  const bring = async (dateOrder, addsDeleted) => {
    const preview = await previewOf("Text,Date\nDig,04/03/2024", (l) => ({ ...l, dateOrder }));
    return addNotes(a.store, preview, { ...OWN_TYPES, addsDeleted });
  };
  await bring("day-first", false);
  for (let round = 0; round < 2; round++) {
    await deleteNotes(a.store, [(await a.notes())[0].id]);
    expect(await bring("month-first", false)).toMatchObject({ added: 0, deletedHere: 1 });
    expect(await bring("month-first", true)).toMatchObject({ added: 1 });
    expect(await bring("month-first", true)).toMatchObject({ added: 0, deletedHere: 0 });
    expect(await a.notes()).toMatchObject([{ createdAt: new Date(2024, 3, 3).toISOString() }]);
  }
});

test("a text that 0.2.0 lost comes back, and doubles nothing", async () => {
  const a = await device();
  const file = highlight("8", "ebb") + highlight("8", "The pebbles.") + kindleNote("8", "Warm");
  const preview = await previewOf(file);
  const [first, second] = preview.notes;
  // 0.2.0 took the second highlight for a change of the first.
  const notes = [{ ...second, id: first.id, revision: 2000 }];
  await addNotes(a.store, { ...preview, notes }, OWN_TYPES);
  expect(await a.bringIn(file)).toMatchObject({ added: 1, updated: 1 });
  expect(await a.firstLines()).toEqual(["The pebbles.", "ebb"]);
});

test("a notebook skips what is here from clippings or a share, and keeps every new comment", async () => {
  const a = await device();
  const [tides, salt, ferry] = [
    "Tides keep no diary.",
    "The salt remembers for them.",
    "The ferry left without us.",
  ];
  await a.bringIn(highlight("1-2", tides) + highlight("5-6", salt));
  await moveSource(a.store, "Salt Roads, Ann Reed", "My book");
  await a.add(`“${ferry}”\n\n— Salt Roads by Ann Reed\nhttps://a.co/0abc`, { source: "a.co" });
  const file = notebookPage(
    ["Highlight - Location 1", tides],
    ["Highlight - Location 5", salt],
    ["Note - Location 6", "True"],
    ["Highlight - Location 9", ferry],
    ["Highlight - Location 20", "Rye"],
    ["Highlight - Location 30", "Oats"],
  );
  a.clock.time += DAY;
  expect(await a.bringIn(file)).toMatchObject({ added: 2, updated: 1, alreadyHere: 2 });
  expect((await a.notes()).slice(1)).toMatchObject([
    { body: `${salt}\n\n✎ True\n\nLocation 5` },
    { source: "a.co" },
    { body: "Rye\n\nLocation 20", source: "My book" },
    { body: "Oats\n\nLocation 30", source: "My book" },
  ]);
  expect(await a.bringIn(file)).toMatchObject({ added: 0, updated: 0 });
});
