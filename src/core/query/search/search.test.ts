import fc from "fast-check";
import { openLibrary } from "../../../../test/support/library";
import { plainlyShown } from "../../../../test/support/plain-filter";
import { deleteNotes } from "../../notes/note-commands";
import { ReviewSession } from "../../review/review-session";
import { countForList, countMoreInSources } from "../counts";
import { isSearching, NO_FILTERS } from "../filters";
import { selectMonths } from "../months";
import { passes, selectIds } from "../note-query";
import { BLOCK_SIZE } from "./block-index";
import { deletedNoteHolds } from "./search";
import { prepareSearch } from "./upkeep";

test.each([
  ["a*b", ["a*b"]],
  ["?", ["a?b"]],
  ["[ab]", ["[ab]"]],
  ["[", ["[ab]"]],
  ['"a*b"', ["a*b"]],
  ['"[ab', ["[ab]"]],
  ["a\0", []],
  ['"a\0"', []],
])("%j has no meaning beyond its characters", async (search, found) => {
  const { add, bodies } = await openLibrary();
  for (const body of ["a*b", "a?b", "[ab]", "axb", "a"]) await add(body);
  expect(await bodies({ search })).toEqual(found);
});

test("a whole note, pasted as one word, finds itself and not one that is a letter shorter", async () => {
  const { add, bodies } = await openLibrary();
  const body = "茶".repeat(20_000);
  await add(body);
  await add(body.slice(1));
  expect(await bodies({ search: body })).toEqual([body]);
});

test("thousands of pasted words find their note", async () => {
  const { add, bodies } = await openLibrary();
  const body = Array.from({ length: 2000 }, (_, index) => `w${index}x`).join(" ");
  await add(body, { source: "w5x" });
  await add(body.slice(4));
  expect(await bodies({ search: body, searchSources: true })).toEqual([body]);
  expect(await bodies({ search: `"${body}"` })).toEqual([body]);
});

test("a phrase in quotes finds only that phrase, across any white space", async () => {
  const { add, bodies } = await openLibrary();
  for (const body of ["the blue\n  door sticks", "a door of blue"]) await add(body);
  expect(await bodies({ search: "„blue door“" })).toEqual(["the blue\n  door sticks"]);
});

test("SQLite and a plain scan agree on any mix of letters, dashes, spaces and quotes", async () => {
  const mix = (units, maxLength) =>
    fc.string({ unit: fc.constantFrom(...units), minLength: 1, maxLength, size: "max" });
  const units = [..."aabbя5茶  --—.*[]^\\\n\u00ad"];
  const { add, store } = await openLibrary();
  // Every text fills a block, so the search bits can rule each one out.
  const texts = fc
    .sample(mix(units, 12), { seed: 2, numRuns: 64 })
    .filter((text) => /\w/.test(text));
  for (const text of texts) {
    await add(text);
    for (let rest = 1; rest < BLOCK_SIZE; rest++) await add("z");
  }
  await prepareSearch(store);
  const notes = (await store.list(NO_FILTERS, "desc", { limit: 2000 })).filter(
    ({ body }) => body !== "z",
  );
  const cut = fc
    .tuple(fc.constantFrom(...texts), fc.nat(8), fc.nat(6), fc.constantFrom("", " ", "-", "$&"))
    .map(([text, at, length, gap]) => text.slice(at, at + length + 1).replace(/[-— ]/g, gap));
  const quotes = fc.constantFrom(["", ""], ['"', ""], ['"', '"']);
  const agrees = fc.asyncProperty(fc.oneof(cut, mix(units, 4)), quotes, async (words, marks) => {
    const filters = { ...NO_FILTERS, search: marks.join(words) };
    if (!isSearching(filters)) return;
    expect(await store.list(filters, "desc", { limit: 100 })).toEqual(plainlyShown(notes, filters));
  });
  await fc.assert(agrees, { seed: 2, numRuns: 500 });
});

describe("sources", () => {
  async function quotes() {
    const library = await openLibrary();
    const quote = (await library.addType("Quote")).id;
    const tides = await library.add("Tides keep no diary.", { source: "Walden", type: quote });
    await library.add("I went to the woods.", { source: "Walden", type: quote });
    await library.add("Travel is fatal to prejudice.", { source: "Mark Twain", type: quote });
    await library.add("Get your facts first.", { source: "Twain, Notebook", type: quote });
    await library.add("Read more Twain.");
    const filters = (more) => ({ ...NO_FILTERS, ...more });
    const count = async (more) => ({
      ...(await countForList(library.store, filters(more))),
      moreInSources: await countMoreInSources(library.store, filters(more)),
    });
    return { ...library, quote, tides, filters, count };
  }

  test("are searched at once when the bodies give no note", async () => {
    const { bodies, count } = await quotes();
    expect(await bodies({ search: "walden" })).toHaveLength(2);
    expect(await bodies({ search: "walden tides" })).toEqual(["Tides keep no diary."]);
    expect(await count({ search: "walden" })).toMatchObject({ total: 2, inSources: true });
  });

  test("are not searched because a type was chosen, but are still offered", async () => {
    const { bodies, count, quote } = await quotes();
    const ofQuotes = { search: "twain", typeIds: [quote] };
    expect(await bodies(ofQuotes)).toEqual([]);
    expect(await count(ofQuotes)).toMatchObject({ total: 0, moreInSources: 2 });
  });

  test("hold a quoted word only as a whole word", async () => {
    const { bodies } = await quotes();
    expect(await bodies({ search: '"walden"' })).toHaveLength(2);
    expect(await bodies({ search: '"book"' })).toEqual([]);
  });

  test("are otherwise counted, and searched when asked for", async () => {
    const { bodies, count } = await quotes();
    expect(await bodies({ search: "twain" })).toEqual(["Read more Twain."]);
    expect(await count({ search: "twain" })).toMatchObject({
      total: 1,
      inSources: false,
      moreInSources: 2,
    });
    const asked = { search: "twain", searchSources: true };
    expect(await bodies(asked)).toHaveLength(3);
    expect(await count(asked)).toMatchObject({ total: 3, inSources: true, moreInSources: 0 });
  });

  test("give review, Select all and the months the same notes as the list", async () => {
    const { store, tides, filters } = await quotes();
    const shown = filters({ search: "walden tides" });
    expect(await store.read(selectIds, shown)).toEqual([tides.id]);
    expect(await store.read(passes, tides.id, shown)).toBe(true);
    expect(await store.read(selectMonths, shown, "desc")).toMatchObject([{ notes: 1 }]);
    expect(await new ReviewSession(store).next(shown)).toMatchObject({ note: tides, total: 1 });
  });

  test("are searched in Recently deleted too", async () => {
    const { store, filters } = await quotes();
    await deleteNotes(store, await store.read(selectIds, filters({ sources: ["Walden"] })));
    const found = await store.read(async (sql) => {
      const { text, params } = await deletedNoteHolds(sql, "WALDEN woods");
      return sql.all(`SELECT source FROM notes WHERE ${text}`, params);
    });
    expect(found).toEqual([{ source: "Walden" }]);
  });
});
