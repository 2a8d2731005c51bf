import fc from "fast-check";
import { openLibrary } from "../../../../test/support/library";
import { plainlyShown } from "../../../../test/support/plain-filter";
import { tempDatabase } from "../../../../test/support/temp-database";
import { watchedDriver } from "../../../../test/support/watched-driver";
import { toInstant } from "../../library/records";
import { deleteForever, deleteNotes } from "../../notes/note-commands";
import { countForList } from "../counts";
import { NO_FILTERS } from "../filters";
import { selectIds } from "../note-query";
import { BlockIndex, SECTION_SIZE } from "./block-index";
import { prepareSearch } from "./upkeep";

const idAt = (index) => `${String(index).padStart(8, "0")}-0000-4000-8000-000000000000`;

/** A note as another device would send it. */
const sent = (index, body, time = index) => ({
  id: idAt(index),
  body,
  typeId: null,
  source: index % 50 === 0 ? "Almanac" : "",
  createdAt: toInstant(index),
  updatedAt: toInstant(time),
  deleted: false,
  deviceId: "other",
});

async function libraryOf(size, bodyAt, options) {
  const library = await openLibrary(options);
  const notes = Array.from({ length: size }, (_, index) => sent(index, bodyAt(index)));
  await library.store.applyMerge([], notes);
  await prepareSearch(library.store);
  const blocksWith = (term) => library.store.read((sql) => BlockIndex.of(sql).blocksWith([term]));
  return { ...library, notes, blocksWith };
}

const WORDS = [
  "rye",
  "ryes",
  "茶",
  "绿茶",
  "маяк",
  "fermen-\ntation",
  "🍞",
  "q",
  "blue door",
  "40%",
];
const QUERIES = [
  ...WORDS,
  "ye",
  "绿",
  "ment",
  '"blue door"',
  "rye 茶",
  "almanac q",
  "absent",
  '"rye"',
  '"blue do',
  '"fermentation"',
  "blue-door",
];
const SIZE = 2 * SECTION_SIZE + 10;

const WRITES = {
  save: ({ add }, { body }) => add(body),
  async edit({ store, edit }, { body, at }) {
    const note = await store.get(idAt(at));
    if (!note.deleted) await edit(note, { body });
  },
  async delete({ store }, { at }, undos) {
    undos.push((await deleteNotes(store, [idAt(at)])).undo);
  },
  undo: (_library, _input, undos) => undos.pop()?.(),
  async erase({ store }, { at }) {
    await deleteNotes(store, [idAt(at)]);
    await deleteForever(store, [idAt(at)]);
  },
  sync: ({ store, clock }, { body, at }) => store.applyMerge([], [sent(at, body, ++clock.time)]),
  index: ({ store }) => prepareSearch(store),
};

test("search agrees with a plain scan through edits, deletions, syncs and indexing", async () => {
  const step = fc.record({
    write: fc.constantFrom("index", ...Object.keys(WRITES)),
    body: fc.subarray(WORDS, { minLength: 1, maxLength: 2 }).map((words) => words.join(" ")),
    // Few notes, so that a note is often written again. They are at the edges of their blocks.
    at: fc.constantFrom(0, 14, 15, 50, 126, 127, SIZE - 1),
    searches: fc.subarray(QUERIES, { maxLength: 4 }),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 20 }), async (steps) => {
    const library = await libraryOf(SIZE, (index) => `filler ${index}`);
    const { store } = library;
    const undos = [];
    for (const { write, searches, ...input } of steps) {
      await WRITES[write](library, input, undos);
      const notes = await store.list(NO_FILTERS, "desc", { limit: 1000 });
      for (const search of [input.body, ...searches]) {
        const filters = { ...NO_FILTERS, search };
        expect(await store.list(filters, "desc")).toEqual(plainlyShown(notes, filters));
      }
    }
    await store.close();
  });
  await fc.assert(property, { seed: 5, numRuns: 8 });
});

test("in a large library, common and rare words give the pages and counts of a plain scan", async () => {
  const bodyAt = (index) => `${index % 7 ? "rye" : "wheat"} ${index}${index % 999 ? "" : " 茶"}`;
  const { store, notes } = await libraryOf(5200, bodyAt);
  for (const search of ["wheat", "茶", "rye 51", "almanac wheat", "a"]) {
    for (const source of [null, "Almanac"]) {
      const filters = { ...NO_FILTERS, sources: source === null ? [] : [source], search };
      const expected = plainlyShown(notes, filters).map((note) => note.id);
      const first = await store.list(filters, "asc");
      const second = await store.list(filters, "asc", { after: first.at(-1) });
      expect([...first, ...second].map((note) => note.id)).toEqual(expected.slice(0, 100));
      expect((await store.read(selectIds, filters)).sort()).toEqual(expected);
      expect((await countForList(store, filters)).total).toBe(expected.length);
    }
  }
});

test("a rare word reads its own block and the last, and an absent word only the last", async () => {
  const bodyAt = (index) => (index === 40 ? "quantum 茶" : `an ordinary note, number ${index}`);
  const { blocksWith } = await libraryOf(2 * SECTION_SIZE, bodyAt);
  expect(await blocksWith("quantum")).toEqual([2, 16]);
  expect(await blocksWith("茶")).toEqual([2, 16]);
  expect(await blocksWith("xylqz")).toEqual([16]);
});

test("erasing a note drops the bits made from its text at once", async () => {
  const { store, blocksWith } = await libraryOf(SECTION_SIZE, (index) =>
    index ? "plain" : "secret",
  );
  await deleteNotes(store, [idAt(0)]);
  await deleteForever(store, [idAt(0)]);
  const bits = await store.read((sql) =>
    sql.all("SELECT bits FROM search_index WHERE section = 0"),
  );
  expect(bits).toEqual([{ bits: null }]);
  await prepareSearch(store);
  expect(await blocksWith("secret")).toEqual([8]);
});

test("saving a new note changes no bits, and a search writes nothing", async () => {
  const driver = watchedDriver();
  const { add, bodies } = await libraryOf(SECTION_SIZE, () => "plain", { driver });
  const before = await driver.real.all("SELECT * FROM search_index");
  await add("fresh");
  expect(await driver.real.all("SELECT * FROM search_index")).toEqual(before);
  await driver.real.exec("PRAGMA query_only = ON");
  expect(await bodies({ search: "fresh" })).toEqual(["fresh"]);
});

test("the index is kept over a restart", async () => {
  const path = tempDatabase();
  await (await libraryOf(SECTION_SIZE, () => "plain", { path })).store.close();
  const { store } = await openLibrary({ path });
  expect(await store.read((sql) => BlockIndex.of(sql).blocksWith(["absent"]))).toEqual([8]);
  await store.close();
});

test("notes too long to index are still found", async () => {
  const bodyAt = (index) => `${"long ".repeat(1000)}${index === 3 ? "quantum" : ""}`.trim();
  const { bodies } = await libraryOf(SECTION_SIZE, bodyAt);
  expect(await bodies({ search: "quantum" })).toEqual([bodyAt(3)]);
});
