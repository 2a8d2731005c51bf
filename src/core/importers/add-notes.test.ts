import { DAY, openLibrary } from "../../../test/support/library";
import { highlight, keepNote, kindleNote, previewOf } from "../../../test/support/other-apps";
import { deleteType, restyleType } from "../labels/type-commands";
import { CancelledError } from "../library/progress";
import { noteSchema, noteTypeSchema } from "../library/records";
import { textChangedAt } from "../library/stamps";
import { selectLiveTypes } from "../library/type-rows";
import { deleteNotes, relabelNotes } from "../notes/note-commands";
import { selectDeletedIds } from "../notes/trash";
import { NO_FILTERS } from "../query/filters";
import { addNotes } from "./add-notes";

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

test("a file cut at any entry, and then read whole, gives what the whole file gives", async () => {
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

test("Undo reaches other devices, and only the notes that it took out come back", async () => {
  const [a, b] = [await device(), await device()];
  const added = await a.bringIn(FILE + NEW);
  const [edited, deleted] = await a.notes();
  await a.edit(edited, { body: "Mine" });
  await deleteNotes(a.store, [deleted.id]);
  await b.takeFrom(a);
  await added.undo();
  expect(await a.bodies()).toEqual(["Mine"]);
  expect(await a.typeNames()).toEqual(["Quote"]);
  expect(await a.store.read(selectDeletedIds)).toEqual([deleted.id]);

  await b.takeFrom(a);
  expect(await b.bringIn(FILE + NEW)).toMatchObject({ added: 0, deletedHere: 3 });
  expect(await a.bringIn(FILE + NEW)).toMatchObject({ added: 2, deletedHere: 1 });
  await b.takeFrom(a);
  for (const each of [a, b]) {
    expect(await each.firstLines()).toEqual(["Bread", "Buy salt", "Mine"]);
    expect(await each.typeNames()).toEqual(["Idea", "Quote"]);
  }

  await deleteNotes(a.store, [(await a.notes())[2].id]);
  expect(await a.bringIn(FILE + NEW)).toMatchObject({ added: 0, deletedHere: 2 });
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
