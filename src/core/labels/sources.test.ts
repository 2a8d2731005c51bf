import { openLibrary } from "../../../test/support/library";
import { deleteForever, deleteNotes, relabelNotes } from "../notes/note-commands";
import { selectManagedSources } from "./managed-labels";
import { mergeTargets } from "./similar-names";
import { orderSources } from "./source-order";
import { moveSource } from "./sources";
import { deleteType } from "./type-commands";

const labels = (names: string[]) => names.map((name) => ({ name, notes: 1 }));
const namesOf = (some) => some.map(({ name }) => name);

test.each([
  ["en", ["A Zoo Year", "Abbey Days", "An Oat", "Anchor"]],
  ["en", ["Day 2", "Day 10", "“Eel”", "Oak", "O’Brien", "Odd: A Life", "Odd Jobs", "Oddity"]],
  ["ru", ["Анна", "Война и мир", "Ёж", "Яма"]],
  ["zh-Hans", ["边城", "《活着》", "围城"]],
])("by name, sources in %s are in the order %j", (locale, names) => {
  expect(namesOf(orderSources(labels([...names].reverse()), "name", locale))).toEqual(names);
});

test.each([
  [["Ideas"], ["Quote", "Old ideas", "Idea"], ["Idea", "Old ideas", "Quote"]],
  [["todo"], ["Quote", "Tools", "To-do"], ["To-do", "Tools", "Quote"]],
  [["读书"], ["写作", "读书笔记"], ["读书笔记", "写作"]],
  [
    ["Salt Roads"],
    ["Drift, Bo Lin", "Salt Roads: A History, Ann Reed"],
    ["Salt Roads: A History, Ann Reed", "Drift, Bo Lin"],
  ],
  [
    ["Work/Mail", "Work/Calls"],
    ["Quote", "Work/Trips", "Work"],
    ["Work", "Work/Mail", "Work/Calls", "Work/Trips", "Quote"],
  ],
])("%j can be merged into similar names first", (merging, others, offered) => {
  expect(namesOf(mergeTargets(labels([...others, ...merging]), labels(merging)))).toEqual(offered);
});

test.each([
  ["merged into one of them", "Post 1", "Post 1"],
  ["merged into another, as that is spelled", "radio", "Radio"],
  ["merged into a new one", "Blog", "Blog"],
  ["removed", "", ""],
])("many sources are %s with one Undo, also in Recently deleted", async (_, typed, name) => {
  const { store, add } = await openLibrary();
  const before = ["Radio", "Post 1", "Post 2", "Post 2"];
  const notes = [];
  for (const source of before) notes.push(await add("x", { source }));
  await deleteNotes(store, [notes[3].id]);
  expect(await store.read(selectManagedSources)).toContainEqual(
    expect.objectContaining({ name: "Post 2", notes: 1, deletedNotes: 1 }),
  );
  const sources = () => Promise.all(notes.map(async ({ id }) => (await store.get(id)).source));

  const done = await moveSource(store, ["Post 1", "Post 2"], typed);
  expect(await sources()).toEqual(["Radio", name, name, name]);
  await done.undo();
  expect(await sources()).toEqual(before);
});

describe("an Undo", () => {
  const steps = {
    delete: ({ store, note }) => deleteNotes(store, [note.id]),
    erase: ({ store, note }) => deleteForever(store, [note.id]),
    relabel: ({ store, note }) => relabelNotes(store, [note.id], { source: "Radio" }),
    untype: ({ store, note }) => relabelNotes(store, [note.id], { typeId: null }),
    rename: ({ store }) => moveSource(store, "Book", "Atlas"),
    "delete the type": ({ store, note }) => deleteType(store, note.typeId),
    "make the type again": ({ addType }) => addType("Idea"),
    "add a note": ({ add }) => add("another"),
  };

  test.each([
    ["delete", "erase", false],
    ["rename", "relabel", false],
    ["relabel", "rename", false],
    ["untype", "delete the type", false],
    ["delete the type", "make the type again", false],
    ["delete", "add a note", true],
    ["rename", "add a note", true],
  ])("of “%s” after “%s” holds: %s", async (first, later, holds) => {
    const library = await openLibrary();
    const type = (await library.addType("Idea")).id;
    await library.add("other", { source: "Book" });
    const given = { ...library, note: await library.add("x", { type, source: "Book" }) };
    const withdraw = jest.fn();
    (await steps[first](given)).whenUntrue(withdraw);
    await steps[later](given);
    await new Promise((resolve) => setTimeout(resolve));
    expect(withdraw.mock.calls.length === 0).toBe(holds);
  });
});
