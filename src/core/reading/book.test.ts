import { openLibrary } from "../../../test/support/library";
import { NO_FILTERS } from "../query/filters";
import { Book } from "./book";

const firstWords = ({ notes }) => notes.map(({ body }) => body.split("\n")[0]).join(" ");

test.each([
  [
    [
      "c\n\nLocation 1334",
      "d\n\n✎ So.\n\n#sea\nLocation 2251",
      "b\n\nLoc. 794-96",
      "a\n\n位置 #80",
    ],
  ],
  [
    [
      "c",
      "d\nPage 1",
      "b\n\nPage 100",
      "a\n\nSeite 99\nhttps://example.org/a/link/that/fills/the/end/of/its/note",
    ],
  ],
  [["d\n\nPage 1", "c\n\nPage xiv", "a\n\nPágina v", "b\n\nPage ix"]],
  [["c\n\nPage 9 · Location 95", "d\n\nPage 12", "b\n\nPage 9 · Location 90", "a\n\nPage 2"]],
  [["c\n\nPage 9 · Location 95", "d\n\nPage 1", "a\n\nLocation 7", "b\n\nLocation 7"]],
])("notes made in the order %j are read in the book's", async (bodies) => {
  const { store, add } = await openLibrary();
  for (const body of bodies) await add(body, { source: "Salt Roads" });
  const book = new Book(store, { ...NO_FILTERS, sources: ["Salt Roads"] });
  expect(firstWords(await book.readUpTo(9))).toBe("a b c d");
});

test("several sources are read a part at a time, under the filters, and anew after a change", async () => {
  const { store, add, edit } = await openLibrary();
  const second = await add("b\ntide\n\nPage 2", { source: "Ebb" });
  await add("a\ntide\n\nPage 1", { source: "Ebb" });
  await add("d\ntide");
  await add("c\ntide", { source: "Salt" });
  await add("dry", { source: "Salt" });
  await add("tide", { source: "Other" });
  const book = new Book(store, { ...NO_FILTERS, sources: ["Ebb", "Salt", ""], search: "tide" });

  expect(await book.readUpTo(1)).toMatchObject({ totals: new Map([["Ebb", 2]]), isWhole: false });
  const whole = await book.readUpTo(5);
  expect([firstWords(whole), whole.isWhole]).toEqual(["a b c d", true]);
  expect(await book.ids()).toEqual(whole.notes.map(({ id }) => id));

  await edit(second, { body: "b\ntide\n\nPage ii" });
  book.forget();
  expect(firstWords(await book.readUpTo(3))).toBe("b a c");
});
