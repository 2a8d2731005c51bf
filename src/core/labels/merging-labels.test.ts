import { openDevices, shown, syncEqual, typeNamesOn } from "../../../test/support/devices";
import { exportText, fileOf } from "../../../test/support/sync";
import { importNotes } from "../backup/import-notes";
import { restoreFromFile, takeFileLabels } from "../backup/take-from-file";
import { deleteForever, deleteNotes, relabelNotes, restoreNotes } from "../notes/note-commands";
import { moveSource, selectSources } from "./sources";
import { deleteType, mergeType } from "./type-commands";

const sourcesOn = async ({ store }) => (await store.read(selectSources)).map(({ name }) => name);

/** A and B share an Idea from "Bok" and a Quote from "Radio". */
async function shared() {
  const [a, b, c] = await openDevices();
  const [idea, quote] = [await a.addType("Idea"), await a.addType("Quote")];
  const one = await a.add("one", { type: idea.id, source: "Bok" });
  const two = await a.add("two", { type: quote.id, source: "Radio" });
  await syncEqual(a, b);
  const labels = async (device) => [await shown(device, one), await shown(device, two)];
  return { a, b, c, idea, quote, one, two, labels, before: await labels(a) };
}

describe.each(["A", "B"])("when %s hosts", (host) => {
  const sync = (a, b) => (host === "A" ? syncEqual(a, b) : syncEqual(b, a));

  test("a type merged on B and a source renamed later on A both stay", async () => {
    const { a, b, idea, quote, one } = await shared();
    await mergeType(b.store, idea.id, quote.id);
    await moveSource(a.store, "Bok", "Atlas");
    expect((await sync(a, b)).conflicts).toBe(0);
    expect(await shown(a, one)).toEqual({ body: "one", type: "Quote", source: "Atlas" });
  });

  test("types merged into each other become the lowest id, with every note", async () => {
    const { a, b, idea, quote } = await shared();
    await mergeType(a.store, idea.id, quote.id);
    await mergeType(b.store, quote.id, idea.id);
    await sync(a, b);
    const lowest = idea.id < quote.id ? idea : quote;
    expect(await typeNamesOn(a)).toEqual([lowest.name]);
    expect(await a.bodies({ typeIds: [lowest.id] })).toEqual(["two", "one"]);
  });

  test("a type deleted on B comes back for the notes that A files under it later", async () => {
    const { a, b } = await shared();
    const { id } = await a.addType("Unused");
    await sync(a, b);
    await deleteType(b.store, id);
    for (const body of ["x", "y"]) await a.add(body, { type: id });
    const { received, sent } = await sync(a, b);
    expect(received + sent).toBe(2);
    expect(await b.bodies({ typeIds: [id] })).toEqual(["y", "x"]);
    expect(await typeNamesOn(b)).toContain("Unused");
  });

  test("a type stays deleted when its notes were filed before", async () => {
    const { a, b, idea } = await shared();
    const note = await a.add("x", { type: idea.id });
    await deleteType(b.store, idea.id);
    await sync(a, b);
    expect([await typeNamesOn(a), (await shown(a, note)).type]).toEqual([["Quote"], null]);
  });

  test.each(["book", "Ｂｏｏｋ"])('"Book" on A and "%s" on B become one source', async (source) => {
    const [a, b] = await openDevices();
    for (const body of ["x", "y"]) await a.add(body, { source: "Book" });
    await b.add("z", { source });
    await sync(a, b);
    expect(await sourcesOn(b)).toEqual(["Book"]);
  });
});

test("a loop of three merges leaves one type", async () => {
  const { a, b, c, idea, quote } = await shared();
  const fact = await a.addType("Fact");
  for (const other of [b, c]) await syncEqual(a, other);
  await mergeType(a.store, idea.id, quote.id);
  await mergeType(b.store, quote.id, fact.id);
  await mergeType(c.store, fact.id, idea.id);
  for (const other of [b, c]) await syncEqual(a, other);
  const [lowest] = [idea.id, quote.id, fact.id].sort();
  expect(await c.bodies({ typeIds: [lowest] })).toEqual(["two", "one"]);
  expect(await typeNamesOn(c)).toHaveLength(1);
});

test("an import and a restore take the library's spelling of a source", async () => {
  const [a, b] = await openDevices();
  const gone = await a.add("gone", { source: "BOOK" });
  await deleteNotes(a.store, [gone.id]);
  await a.add("here", { source: "book" });
  for (const body of ["x", "y"]) await b.add(body, { source: "Book" });
  await importNotes(a.store, fileOf(await exportText(b)));
  await restoreNotes(a.store, [gone.id]);
  expect(await a.bodies({ sources: ["book"] })).toHaveLength(4);
});

test.each([
  ["renamed", "Atlas"],
  ["merged", "Radio"],
  ["removed", ""],
])("a note restored after its source was %s has the new one", async (_, source) => {
  const { a, one } = await shared();
  await a.add("three", { source: "Bok" });
  await deleteNotes(a.store, [one.id]);
  await moveSource(a.store, "Bok", source);
  await restoreNotes(a.store, [one.id]);
  expect(await shown(a, one)).toMatchObject({ source });
});

test.each([
  ["deleting a type", ({ a, idea }) => deleteType(a.store, idea.id)],
  ["merging a type", ({ a, idea, quote }) => mergeType(a.store, idea.id, quote.id)],
  ["renaming a source", ({ a }) => moveSource(a.store, "Bok", "Atlas")],
  ["merging a source", ({ a }) => moveSource(a.store, "Bok", "Radio")],
  ["removing a source", ({ a }) => moveSource(a.store, "Bok", "")],
])("Undo takes back %s, on the other device too", async (_, change) => {
  const world = await shared();
  const { a, b, labels, before } = world;
  const { count, undo } = await change(world);
  await syncEqual(a, b);
  expect([count, await labels(b)]).toEqual([
    1,
    [expect.not.objectContaining(before[0]), before[1]],
  ]);
  await undo();
  await syncEqual(a, b);
  expect(await labels(b)).toEqual(before);
});

describe("importing an earlier export", () => {
  test.each([
    ["a type was deleted", 1, ({ a, idea }) => deleteType(a.store, idea.id)],
    ["a type was merged", 1, ({ a, idea, quote }) => mergeType(a.store, idea.id, quote.id)],
    [
      "every source was changed",
      2,
      ({ a, one, two }) => relabelNotes(a.store, [one.id, two.id], { source: "Oops" }),
    ],
  ])("offers the file's labels back, with Undo, after %s", async (_, otherLabels, change) => {
    const world = await shared();
    const { a, b, labels, before } = world;
    const file = fileOf(await exportText(a));
    await change(world);
    await syncEqual(a, b);
    const changed = [await labels(a), await typeNamesOn(a)];
    expect(await importNotes(a.store, file)).toMatchObject({ skipped: 2, otherLabels });

    const { count, undo } = await takeFileLabels(a.store);
    await syncEqual(a, b);
    expect([count, await labels(b)]).toEqual([otherLabels, before]);
    await undo();
    await syncEqual(a, b);
    expect([await labels(b), await typeNamesOn(b)]).toEqual(changed);
  });

  test("offers nothing when two types of one name only became one", async () => {
    const [a, b] = await openDevices();
    for (const device of [a, b]) await device.add("x", { type: (await device.addType("Idea")).id });
    const files = [fileOf(await exportText(a)), fileOf(await exportText(b))];
    await syncEqual(a, b);
    for (const file of files) expect((await importNotes(a.store, file)).otherLabels).toBe(0);
  });

  test.each(["erased", "deleted"])("restores %s notes with their deleted types", async (how) => {
    const { a, b, idea, quote, one, two, labels, before } = await shared();
    const file = fileOf(await exportText(a));
    await deleteType(a.store, idea.id);
    await deleteNotes(a.store, [one.id, two.id]);
    if (how === "erased") await deleteForever(a.store, [one.id, two.id]);
    await deleteType(a.store, quote.id);
    await syncEqual(a, b);
    expect((await importNotes(a.store, file)).deletedHere).toBe(2);
    expect(await restoreFromFile(a.store)).toBe(2);
    await syncEqual(a, b);
    expect(await labels(b)).toEqual(before);
  });
});

test("a note follows a long chain of merges that ends in a loop", async () => {
  const { a, idea, one } = await shared();
  const idAt = (place) => `00000000-0000-4000-8000-${String(place).padStart(12, "0")}`;
  const later = { updatedAt: "2027-01-01T00:00:00.000Z", deleted: true };
  const chain = Array.from({ length: 3000 }, (_, place) => ({
    ...idea,
    ...later,
    id: idAt(place),
    name: `Type ${place}`,
    mergedInto: idAt(place < 2999 ? place + 1 : 2000),
  }));
  await a.store.applyMerge([...chain, { ...idea, ...later, mergedInto: idAt(0) }], []);
  expect((await shown(a, one)).type).toBe("Type 2000");
});
