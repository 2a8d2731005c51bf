import { randomUUID } from "node:crypto";
import { openLibrary, saveDraft } from "../../../test/support/library";
import { moveSource, selectSources } from "../labels/sources";
import { mergeType } from "../labels/type-commands";
import { NO_TYPE } from "../library/records";
import { selectLiveTypes } from "../library/type-rows";
import { deleteForever, deleteNotes } from "../notes/note-commands";
import { selectDuplicate } from "./duplicates";
import { suggestSources } from "./source-suggestions";
import { newDraft as startDraft } from "./starting-drafts";

const EMPTY = { body: "", source: "", type: null };
const newDraft = (fields) => ({
  id: randomUUID(),
  kind: "new",
  initial: EMPTY,
  fields: { ...EMPTY, ...fields },
});

test("a body is trimmed, and refused when blank or past 20,000 code points", async () => {
  const { add, bodies } = await openLibrary();
  await expect(add(" \n\u200b")).rejects.toThrow("blank");
  await expect(add("x".repeat(20_001))).rejects.toThrow("too long");
  await expect(add("x", { source: "s".repeat(201) })).rejects.toThrow("too long");
  await add("😀".repeat(20_000));
  await add("  padded\n");
  expect(await bodies()).toEqual(["padded", "😀".repeat(20_000)]);
});

test("a source of only invisible characters is none", async () => {
  const { add } = await openLibrary();
  for (const source of ["\u200b", " \u2060\u00ad ", "\u3164\u200e"]) {
    expect((await add("x", { source })).source).toBe("");
  }
  expect((await add("x", { source: "👨‍👩‍👧" })).source).toBe("👨‍👩‍👧");
});

test("saving one draft twice makes one note", async () => {
  const { store, bodies } = await openLibrary();
  const draft = newDraft({ body: "once" });
  await Promise.all([saveDraft(store, draft), saveDraft(store, draft)]);
  expect(await bodies()).toEqual(["once"]);
});

test("an edit that changed nothing writes nothing", async () => {
  const { store, add, edit } = await openLibrary();
  const note = await add("same", { source: "Book" });
  const listener = jest.fn();
  store.subscribe(listener);
  expect(await edit(note, { body: "same \n", source: "Book " })).toEqual(note);
  expect(await store.get(note.id)).toEqual(note);
  expect(listener).not.toHaveBeenCalled();
});

test("an edit moves forward when the clock went back, and keeps its creation time", async () => {
  const { add, edit, clock } = await openLibrary();
  const note = await add("before");
  clock.time -= 3_600_000;
  const next = await edit(note, { body: "after" });
  expect(Date.parse(next.updatedAt)).toBe(Date.parse(note.updatedAt) + 1);
  expect(next.createdAt).toBe(note.createdAt);
});

test("an edit begun before another change loses neither text", async () => {
  const { store, add, edit } = await openLibrary();
  const note = await add("door");
  await edit(note, { body: "blue door" });
  expect(await edit(note, { source: "Hall" })).toMatchObject({ body: "blue door", source: "Hall" });

  expect(await edit(note, { body: "green door" })).toMatchObject({
    body: "green door",
    source: "Hall",
  });
  const earlier = await store.read((sql) => sql.all("SELECT body FROM earlier_versions"));
  expect(earlier.map((row) => row.body)).toEqual(["blue door"]);
});

test("saving an edit of a note that was deleted meanwhile brings it back", async () => {
  const { store, add, edit, bodies } = await openLibrary();
  const note = await add("old");
  await deleteNotes(store, [note.id]);
  await edit(note, { body: "new" });
  expect(await bodies()).toEqual(["new"]);
});

test("what such an edit left alone follows the deleted note, unless that was erased", async () => {
  const { store, add, edit } = await openLibrary();
  const [kept, erased] = [await add("a", { source: "Bok" }), await add("b", { source: "Bok" })];
  await edit(kept, { body: "a, corrected" });
  await deleteNotes(store, [kept.id, erased.id]);
  await moveSource(store, "Bok", "Atlas");
  await deleteForever(store, [erased.id]);
  const type = { name: "Idea", color: "#2563eb" };
  expect(await edit(kept, { type })).toMatchObject({ body: "a, corrected", source: "Atlas" });
  expect(await edit(erased, { type })).toMatchObject({ body: "b", source: "Bok" });
});

test("a note that an edit brings back takes the spelling that its source has by then", async () => {
  const { store, add, edit } = await openLibrary();
  const note = await add("a", { source: "book" });
  await deleteNotes(store, [note.id]);
  await add("b", { source: "Book" });
  expect((await edit(note, { body: "a again" })).source).toBe("Book");
});

test("a source reuses its existing spelling, unless its only note respells it", async () => {
  const { add, edit } = await openLibrary();
  const lone = await add("a", { source: "book" });
  expect((await edit(lone, { source: "Book" })).source).toBe("Book");
  const second = await add("b", { source: " BOOK " });
  expect(second.source).toBe("Book");
  expect((await edit(second, { source: "book" })).source).toBe("Book");
});

test("an offered type is created with its first note, and a merged one is followed", async () => {
  const { store, add, addType } = await openLibrary();
  const style = { name: "Quote", color: "#2563eb" };
  await expect(add(" ", { type: style })).rejects.toThrow();
  expect(await store.read(selectLiveTypes)).toEqual([]);
  const [first, second] = [await add("a", { type: style }), await add("b", { type: style })];
  expect(second.typeId).toBe(first.typeId);

  const gone = await addType("Quotes");
  await mergeType(store, gone.id, first.typeId);
  expect((await add("c", { type: gone.id })).typeId).toBe(first.typeId);
});

test("a duplicate is another live note with the very same text", async () => {
  const { store, add } = await openLibrary();
  const note = await add("low tide");
  const duplicate = (id, text) => store.read((sql) => selectDuplicate(sql, id, text));
  expect(await duplicate("other", " low tide\n")).toBe(note.id);
  expect([await duplicate(note.id, "low tide"), await duplicate("other", "Low tide")]).toEqual([
    null,
    null,
  ]);
  await deleteNotes(store, [note.id]);
  expect(await duplicate("other", "low tide")).toBeNull();
});

test("sources are offered by recent use, matched anywhere whatever the case or accents", async () => {
  const { store, add } = await openLibrary();
  for (const source of ["Café Réunion", "Book", "Boston Review", "Book"])
    await add("x", { source });
  const sources = await store.read(selectSources);
  expect(suggestSources(sources, "", [])).toEqual(["Book", "Boston Review", "Café Réunion"]);
  expect(suggestSources(sources, "RE", [])).toEqual(["Boston Review", "Café Réunion"]);
  expect(suggestSources(sources, "Book", [])).toEqual([]);
  expect(suggestSources(sources, "", ["example.org"])[0]).toBe("example.org");
});

test("a new note starts from a single filtered type and source, or else the last type", () => {
  const start = (typeIds, source = null) =>
    startDraft("id", { typeIds, sources: source === null ? [] : [source] }, "last").fields;
  expect(start(["a"], "Book")).toEqual({ body: "", source: "Book", type: "a" });
  expect([start([]), start(["a", "b"]), start([NO_TYPE])].map(({ type }) => type)).toEqual([
    "last",
    "last",
    null,
  ]);
});
