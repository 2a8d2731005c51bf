import { openLibrary } from "../../../test/support/library";
import { selectSources } from "../labels/sources";
import { deleteNotes } from "../notes/note-commands";
import { tellApart } from "../text/tell-apart";
import { selectDuplicate } from "./duplicates";
import { bookIdIn, selectNamesOfBook, selectSourcesOfSite } from "./own-names";
import { lastCredit } from "./read-form";
import { pastedForm, readingsOf, switchReading } from "./readings";
import { selectUsualType, sourcesOfOrigin, suggestSources } from "./source-suggestions";

const QUOTE = "“Tides keep no diary.”\n\nExcerpt From: Ann Reed. “Salt Roads.” Apple Books.";

test.each([
  [true, "Rye\nhttps://youtu.be/Ab12?si=one", "Rye\nhttps://youtu.be/Ab12?si=two"],
  [true, "Rye https://youtu.be/Ab12 again", "Rye https://youtu.be/Ab12?si=two again"],
  [true, "https://youtu.be/Ab12?si=one&t=30", "https://youtu.be/Ab12?t=30&feature=shared"],
  [true, "https://a.example/p?utm_source=a&id=7#end", "https://a.example/p?id=7&fbclid=b#end"],
  [true, "https://x.com/ann/status/1?s=20&t=one", "https://x.com/ann/status/1"],
  [
    true,
    "🌊 好 https://a.example/1?spm=1，https://b.example?gclid=1",
    "🌊 好 https://a.example/1，https://b.example",
  ],
  [
    true,
    `${"long ".repeat(40)}https://b23.tv/A?unique_k=1`,
    `${"long ".repeat(40)}https://b23.tv/A`,
  ],
  [true, "https://www.tiktok.com/@a/video/1?_t=8&_r=1", "https://www.tiktok.com/@a/video/1?_t=9"],
  [
    true,
    "https://www.douban.com/doubanapp/dispatch?uri=/book/1&dt_dapp=1&dt_platform=qq",
    "https://www.douban.com/doubanapp/dispatch?uri=/book/1&dt_platform=wechat",
  ],
  [true, "https://weibo.com/1/Ab?from=page_1&pagetype=profilefeed", "https://weibo.com/1/Ab"],
  [false, "https://a.example/trains?from=York", "https://a.example/trains?from=Hull"],
  [true, "https://a.example/p?CMP=share&at_medium=app", "https://a.example/p"],
  [false, "https://youtu.be/Ab12?t=30", "https://youtu.be/Ab12?t=31"],
  [false, "https://www.youtube.com/watch?v=Ab12&si=a", "https://www.youtube.com/watch?v=Ab1&si=a"],
  [false, "https://a.example/find?s=rye", "https://a.example/find"],
  [false, "https://a.example/12?si=a", "https://a.example/1?si=a"],
  [false, "https://a.example/1?si=a good", "https://a.example/1?si=b bad"],
])("is it a duplicate (%s) to save %j and then %j", async (expected, first, second) => {
  const { store, add } = await openLibrary();
  const note = await add(first);
  const found = await store.read(selectDuplicate, "new", second);
  expect(found).toBe(expected ? note.id : null);
  expect(await store.read(selectDuplicate, note.id, second)).toBeNull();
  await deleteNotes(store, [note.id]);
  expect(await store.read(selectDuplicate, "new", second)).toBeNull();
});

test("what a site was called before comes first, then the site, the title and the app", async () => {
  const { store, add } = await openLibrary();
  await add("Rye https://youtu.be/crumb，好", { source: "crumb" });
  await add("Oats https://m.youtube.com/watch?v=1", { source: "Crumb Talk" });
  await add("Salt https://youtu.be/2", { source: "youtube.com" });
  await add("Malt https://youtu.be/3", { source: "youtu.be" });
  await add("Tide https://example.org/4", { source: "Essays" });
  const given = await store.read(selectSourcesOfSite, "youtube.com");
  const shared = { title: "Spelt", text: "https://youtu.be/5", sender: "YouTube" };
  expect(sourcesOfOrigin(given, "youtube.com", shared)).toEqual([
    "Crumb Talk",
    "crumb",
    "youtube.com",
    "Spelt",
    "YouTube",
  ]);
});

test.each([
  "Tides.\n\n— Salt Roads by Ann Reed",
  "Tides.\n-- “Salt Roads”, by Ann Reed.\nRead on: https://a.example/1",
  "“Tides.” – Salt Roads by Ann Reed\n\nhttps://a.example/1",
  "Tides keep no diary. — Salt Roads By Ann Reed",
  "Tides.\n—\u00a0Salt Roads by\u00a0Ann Reed",
])("the last credit in %j is offered, and a sender's prompt is not", (text) => {
  const shared = { text, title: "Share via" };
  const offered = sourcesOfOrigin([], null, shared, lastCredit(text));
  expect(offered[0]).toBe("Salt Roads, Ann Reed");
  expect(offered).not.toContain("Share via");
});

test.each([
  ["Salt Roads", ""],
  ["Reed: Salt Roads (2019)", ""],
  ["盐路", "https://read.amazon.com/kp/kshare?asin=B000000000&id=1"],
])("a book that was renamed to %j is known again", async (name, link) => {
  const { store, add } = await openLibrary();
  await add(`Tides. ${link}`, { source: name });
  for (const source of ["Low Tide, Ann Reed", "Salt Flats", "The Sea, Bo Lin"])
    await add("x", { source });
  const book = "The Salt Roads: A Life at Sea, Ann Reed";
  expect(await store.read(selectNamesOfBook, book, bookIdIn(link))).toEqual([name]);
});

test("a source's usual type is that of most of its typed notes", async () => {
  const { store, add, addType } = await openLibrary();
  const [quote, idea] = [(await addType("Quote")).id, (await addType("Idea")).id];
  for (const type of [quote, quote, idea, null, null, null])
    await add("x", { source: "Walden", type });
  expect(await store.read(selectUsualType, ["walden"])).toBe(quote);
  expect(await store.read(selectUsualType, ["Emma"])).toBeNull();
});

test("a book ranks above sites that were shared once since, and typing leads with its matches", async () => {
  const { store, add } = await openLibrary();
  await add("quote", { source: "Walden" });
  for (let site = 0; site < 9; site++) await add("link", { source: `site${site}.example` });
  const sources = await store.read(selectSources);
  expect(suggestSources(sources, "", []).slice(0, 2)).toEqual(["Walden", "site8.example"]);
  expect(suggestSources(sources, "a.org", ["a.org", "App"]).slice(0, 2)).toEqual(["App", "Walden"]);
  expect(suggestSources(sources, "wal", ["a.org"])).toEqual(["Walden", "a.org"]);
});

test.each([
  [
    ["Walden", "Walden Two"],
    ["Walden", "Walden Two"],
  ],
  [
    ["The Long Road to the Sea: Rivers", "The Long Road to the Sea: Tides"],
    ["The Long…Sea: Rivers", "The Long…Sea: Tides"],
  ],
  [
    ["中国古代面食文化史研究（第一卷）", "中国古代面食文化史研究（第二卷）"],
    ["中国古代…研究（第一卷）", "中国古代…研究（第二卷）"],
  ],
])("%j are shown as %j", (names, shown) => {
  expect(names.map((name) => tellApart(name, names))).toEqual(shown);
});

test("the original comes back in the passage's place, or below one that was changed", () => {
  const readings = readingsOf({ text: QUOTE });
  for (const [typed, shown] of [
    [`${readings.passage}\nTrue?`, `${QUOTE}\nTrue?`],
    [`Mine\n\n${readings.passage}`, `Mine\n\n${QUOTE}`],
    ["Tides keep a diary.", `Tides keep a diary.\n\n${QUOTE}`],
  ]) {
    const { body, originalAdded } = switchReading(typed, readings);
    expect(body).toBe(shown);
    expect(switchReading(body, readings, originalAdded).body).toBe(typed);
  }
  expect(readingsOf({ text: "low tide", url: "https://example.org" })).toBeNull();
});

test("a form is noticed when it is pasted, also among other words, and not when typed", () => {
  expect(pastedForm("", QUOTE)).toBe(QUOTE);
  expect(pastedForm("Before\n\nAfter", `Before\n${QUOTE}\nAfter`)).toBe(QUOTE);
  expect(pastedForm(QUOTE.slice(0, -1), QUOTE)).toBeNull();
  expect(pastedForm("", "Some other text that was pasted")).toBeNull();
});

test("a pasted form is noticed whatever it replaces or stands before", () => {
  const text =
    'I think you might like this book – "Salt" by Ann.\nStart reading it for free: https://a.co/0abc';
  expect(pastedForm("I want this", `${text}\nI want this`)).toBe(text);
  expect(pastedForm("Before\nsome selected words\nAfter", `Before\n${text}\nAfter`)).toBe(text);
  expect(pastedForm("It was all selected", text)).toBe(text);
});
