import { DAY, openLibrary, purgeTwice } from "../../../test/support/library";
import { moveSource } from "../labels/sources";
import { deleteType, mergeType, restyleType } from "../labels/type-commands";
import { NO_TYPE } from "../library/records";
import { selectLiveTypes } from "../library/type-rows";
import { selectDeleted } from "./deleted-pages";
import { deleteForever, deleteNotes, relabelNotes, restoreNotes } from "./note-commands";

describe("types", () => {
  test('" podcast " is the existing "Podcast", its spelling unchanged', async () => {
    const { store, addType } = await openLibrary();
    const podcast = await addType("Podcast");
    expect(await addType(" podcast ")).toEqual(podcast);
    expect(await store.read(selectLiveTypes)).toEqual([podcast]);
  });

  test("a name is refused when blank, too long or another type's", async () => {
    const { store, addType } = await openLibrary();
    await expect(addType(" ")).rejects.toThrow("blank");
    await expect(addType("n".repeat(41))).rejects.toThrow("too long");
    await addType("Idea");
    const { id, color } = await addType("Ideas");
    await expect(restyleType(store, id, { name: "IDEA", color })).rejects.toThrow("that name");
  });

  test("a merge moves notes and a delete untypes them, and the choice keeps its time", async () => {
    const { store, add, addType, clock } = await openLibrary();
    const [from, into] = [await addType("Ideas"), await addType("Idea")];
    const note = await add("moved", { type: from.id });
    clock.time += DAY;
    await mergeType(store, from.id, into.id);
    expect((await store.get(note.id)).typeId).toBe(into.id);
    const carried = clock.time;
    await deleteType(store, into.id);
    expect(await store.get(note.id)).toMatchObject({
      typeId: null,
      updatedAt: new Date(carried).toISOString(),
      stamps: { typeId: { at: Date.parse(note.updatedAt), by: note.deviceId, carried } },
    });
  });

  test("a restored note follows the merge that it missed", async () => {
    const { store, add, addType } = await openLibrary();
    const [from, into] = [await addType("A"), await addType("B")];
    const note = await add("away", { type: from.id });
    const { undo } = await deleteNotes(store, [note.id]);
    await mergeType(store, from.id, into.id);
    await undo();
    expect(await store.get(note.id)).toMatchObject({ deleted: false, typeId: into.id });
  });
});

test("a source is renamed, respelled, merged and removed, with one announcement each", async () => {
  const { store, add, bodies } = await openLibrary();
  await add("a", { source: "bok" });
  await add("b", { source: "Book" });
  const moves = [];
  store.subscribe((change) => moves.push(change.movedSources));
  await moveSource(store, "bok", "book");
  await moveSource(store, "Book", "BOOK");
  expect(await bodies({ sources: ["BOOK"] })).toEqual(["b", "a"]);
  await moveSource(store, "BOOK", "");
  expect(await bodies({ sources: [""] })).toEqual(["b", "a"]);
  expect(moves.map(({ to }) => to)).toEqual(["Book", "BOOK", ""]);
});

test("undoing a bulk change puts back each note's own label, and keeps a later edit", async () => {
  const { store, add, addType, edit, bodies } = await openLibrary();
  const [idea, quote] = [await addType("Idea"), await addType("Quote")];
  const notes = [
    await add("a", { type: idea.id }),
    await add("b"),
    await add("c", { type: quote.id }),
  ];
  const ids = notes.map(({ id }) => id);
  const { count, undo } = await relabelNotes(store, ids, { typeId: quote.id });
  expect(count).toBe(2);
  await edit(await store.get(ids[0]), { body: "a, edited", source: "Book" });
  await undo();
  expect(await bodies({ typeIds: [idea.id], source: "Book" })).toEqual(["a, edited"]);
  expect(await bodies({ typeIds: [NO_TYPE] })).toEqual(["b"]);
  expect(await bodies({ typeIds: [quote.id] })).toEqual(["c"]);
});

describe("deleted notes", () => {
  test("keep their text for 90 days, and then only their id and stamp", async () => {
    const { store, add, clock } = await openLibrary();
    const { id } = await add("secret", { source: "Diary" });
    await deleteNotes(store, [id]);
    const tombstone = await store.get(id);
    clock.time += 89 * DAY;
    await store.purgeTombstones();
    expect(await store.read((sql) => selectDeleted(sql, 10))).toMatchObject([{ body: "secret" }]);

    clock.time += DAY;
    await purgeTwice({ store, clock });
    const stamps = { deleted: tombstone.stamps.deleted };
    expect(await store.get(id)).toEqual({ ...tombstone, body: "", source: "", stamps });
    expect((await restoreNotes(store, [id])).count).toBe(0);
  });

  test("Delete forever spares a note that is live", async () => {
    const { store, add, bodies } = await openLibrary();
    const [kept, gone] = [await add("kept"), await add("gone")];
    await deleteNotes(store, [gone.id]);
    await deleteForever(store, [kept.id, gone.id]);
    expect(await bodies()).toEqual(["kept"]);
    expect(await store.read((sql) => selectDeleted(sql, 10))).toEqual([]);
  });
});

test("put stores a valid record whole, and refuses a blank one", async () => {
  const { store, add } = await openLibrary();
  const note = { ...(await add("first")), body: "second", updatedAt: "2030-01-01T00:00:00.000Z" };
  await store.put(note);
  await expect(store.put({ ...note, body: " " })).rejects.toThrow("blank");
  expect(await store.get(note.id)).toEqual(note);
});
