import { randomUUID } from "node:crypto";
import { DAY, openLibrary, purgeTwice } from "../../../test/support/library";
import { exportText, rowsIn, stopServers, sync } from "../../../test/support/sync";
import { checkNotes, checkTypes } from "../backup/read-records";
import { moveSource } from "../labels/sources";
import { deleteType, mergeType, restyleType } from "../labels/type-commands";
import { selectEarlierVersions } from "../library/earlier-version-rows";
import { selectDeleted } from "../notes/deleted-pages";
import { dismissEarlierVersion, restoreEarlierVersion } from "../notes/earlier-versions";
import { deleteNotes, restoreNotes } from "../notes/note-commands";

afterEach(stopServers);

const earlier = ({ store }, note) => store.read((sql) => selectEarlierVersions(sql, note.id));
const earlierTexts = async (library, note) => (await earlier(library, note)).map((v) => v.body);
const trash = async ({ store }) =>
  (await store.read((sql) => selectDeleted(sql, 10))).map((note) => note.body);

async function merge({ store }, notes, types = []) {
  const records = { types: checkTypes(types, 1), notes: checkNotes(notes, 1) };
  return store.applyMerge(records.types, records.notes);
}

/** Two devices that share one note. B's clock is a day ahead of A's. */
async function twoWith(body, labels = async (_) => ({})) {
  const a = await openLibrary();
  const b = await openLibrary({ start: a.clock.time + DAY });
  const note = await a.add(body, await labels(a));
  await sync(a, b);
  return { a, b, note };
}

describe("an edit always moves forward", () => {
  test("an edit on a slow clock beats the version that it was made from", async () => {
    const { a, b, note } = await twoWith("first");
    const second = await b.edit(note, { body: "second" });
    await sync(a, b);
    await a.edit(second, { body: "third" });
    await sync(a, b);
    expect(await b.bodies()).toEqual(["third"]);
  });

  test("stamps are compared as instants, whatever their offset", async () => {
    const a = await openLibrary();
    const note = await a.add("at midnight UTC");
    await merge(a, [{ ...note, body: "earlier", updatedAt: "2026-01-01T01:00:00+02:00" }]);
    expect(await a.bodies()).toEqual(["at midnight UTC"]);
    await merge(a, [{ ...note, body: "later", updatedAt: "2025-12-31T23:00:00-02:00" }]);
    expect(await a.bodies()).toEqual(["later"]);
  });

  test.each([
    ["device id", { deviceId: "a", body: "zebra" }, { deviceId: "b", body: "apple" }],
    ["content", { body: "apple" }, { body: "zebra" }],
  ])("at equal stamps the greater %s wins, in either order", async (_, lesser, greater) => {
    const note = await (await openLibrary()).add("text");
    for (const order of [
      [lesser, greater],
      [greater, lesser],
    ]) {
      const library = await openLibrary();
      for (const version of order) await merge(library, [{ ...note, ...version }]);
      expect(await library.bodies()).toEqual([greater.body]);
    }
  });

  test("a note stamped with the last instant of 9999 can still be edited and synced", async () => {
    const { a, b, note } = await twoWith("first");
    await merge(a, [{ ...note, updatedAt: "9999-12-31T23:59:59.999Z" }]);
    await a.edit(note, { body: "second" });
    await sync(a, b);
    expect(await b.bodies()).toEqual(["second"]);
  });
});

describe("housekeeping never beats a person", () => {
  test.each([
    ["deleting its type", ({ store }, note) => deleteType(store, note.typeId)],
    ["renaming its source", ({ store }) => moveSource(store, "Book", "Novel")],
  ])("%s later does not undo an edit made elsewhere", async (_, tidyUp) => {
    const { a, b, note } = await twoWith("first", async ({ addType }) => ({
      type: (await addType("Idea")).id,
      source: "Book",
    }));
    await a.edit(note, { body: "edited" });
    await tidyUp(b, note);
    await sync(a, b);
    expect(await b.bodies()).toEqual(["edited"]);
  });

  test("a note made under a type that was merged elsewhere follows the merge", async () => {
    const [a, b] = [await openLibrary(), await openLibrary()];
    const [ideas, idea] = [await a.addType("Ideas"), await a.addType("Idea")];
    await sync(a, b);
    await mergeType(a.store, ideas.id, idea.id);
    const note = await b.add("late", { type: ideas.id });
    await sync(a, b);
    expect((await b.store.get(note.id)).typeId).toBe(idea.id);
  });
});

describe("since counts arrival", () => {
  test("an old note that arrives late is a change", async () => {
    const old = await (await openLibrary({ start: 0 })).add("from 1970");
    const a = await openLibrary();
    await a.add("already here");
    const mark = new Date(a.clock.time++).toISOString();
    await merge(a, [old]);
    expect((await a.store.changedSince(mark)).notes).toEqual([old]);
  });
});

describe("replaced text is kept", () => {
  async function conflict() {
    const { a, b, note } = await twoWith("door");
    await a.edit(note, { body: "blue door" });
    await b.edit(note, { body: "green door" });
    return { a, b, note, result: await sync(b, a) };
  }

  test("the loser of a conflict stays until it is dismissed, on its own device", async () => {
    const { a, b, note, result } = await conflict();
    expect(result).toEqual({ received: 1, sent: 0, conflicts: 1, lostHere: [note.id] });
    a.clock.time += 400 * DAY;
    await purgeTwice(a);
    await sync(a, b);
    expect(await a.bodies()).toEqual(["green door"]);
    expect(await earlierTexts(a, note)).toEqual(["blue door"]);
    expect(await earlierTexts(b, note)).toEqual([]);
    expect(await exportText(a)).not.toContain("blue door");

    await dismissEarlierVersion(a.store, (await earlier(a, note))[0]);
    expect(await earlierTexts(a, note)).toEqual([]);
  });

  test("restoring swaps the texts and reaches the other device", async () => {
    const { a, b, note } = await conflict();
    await restoreEarlierVersion(a.store, (await earlier(a, note))[0]);
    expect(await earlierTexts(a, note)).toEqual(["green door"]);
    await sync(a, b);
    expect(await b.bodies()).toEqual(["blue door"]);
  });

  test("text replaced without a conflict stays 90 days", async () => {
    const { a, b, note } = await twoWith("first");
    await b.edit(note, { body: "second" });
    expect((await sync(a, b)).conflicts).toBe(0);
    a.clock.time += 89 * DAY;
    await purgeTwice(a);
    expect(await earlierTexts(a, note)).toEqual(["first"]);
    a.clock.time += DAY;
    await a.store.purgeTombstones();
    expect(await earlierTexts(a, note)).toEqual([]);
  });

  test("text in Recently deleted is kept when an edit brings the note back", async () => {
    const { a, b, note } = await twoWith("first");
    await a.edit(note, { body: "edited, then deleted" });
    await deleteNotes(a.store, [note.id]);
    await b.edit(note, { body: "edited later" });
    await sync(a, b);
    expect(await earlierTexts(a, note)).toEqual(["edited, then deleted"]);
  });
});

describe("deleted text stays put, then goes", () => {
  test("a deletion leaves each device its own text, and a newcomer none", async () => {
    const { a, b, note } = await twoWith("first", async () => ({ source: "Diary" }));
    await a.edit(note, { body: "only on A" });
    await deleteNotes(b.store, [note.id]);
    await sync(a, b);
    const c = await openLibrary();
    expect(await sync(a, c)).toMatchObject({ received: 0, sent: 0 });
    expect([await trash(a), await trash(b)]).toEqual([["only on A"], ["first"]]);
    expect(await c.store.get(note.id)).toMatchObject({ deleted: true, body: "", source: "" });
    expect((await restoreNotes(c.store, [note.id])).count).toBe(0);
  });

  test("a tombstone that arrives with text is stored without it", async () => {
    const note = await (await openLibrary()).add("secret", { source: "secret" });
    const a = await openLibrary();
    await merge(a, [{ ...note, deleted: true }]);
    expect(JSON.stringify(await rowsIn(a))).not.toContain("secret");
  });

  test("a device that was away past the purge does not bring the note back", async () => {
    const { a, b, note } = await twoWith("first");
    await deleteNotes(a.store, [note.id]);
    a.clock.time += 100 * DAY;
    await purgeTwice(a);
    await sync(a, b);
    expect([await a.bodies(), await b.bodies(), await trash(a)]).toEqual([[], [], []]);
  });
});

describe("counts", () => {
  test("renaming a type changes each of its notes once, and a new colour none", async () => {
    const [a, b] = [await openLibrary(), await openLibrary()];
    const type = await a.addType("Idea");
    const note = await a.add("one", { type: type.id });
    await a.add("two", { type: type.id });
    await a.add("untyped");
    await sync(a, b);
    await restyleType(a.store, type.id, { name: "Idea", color: "#000000" });
    expect(await sync(a, b)).toMatchObject({ received: 0, sent: 0 });
    await restyleType(a.store, type.id, { name: "Thought", color: "#000000" });
    await a.edit(note, { body: "one, edited" });
    expect(await sync(a, b)).toMatchObject({ received: 2, sent: 0, conflicts: 0 });
  });

  test("the same edit on both sides is no conflict", async () => {
    const { a, b, note } = await twoWith("first");
    await a.edit(note, { body: "same" });
    await b.edit(note, { body: "same" });
    expect(await sync(a, b)).toEqual({ received: 0, sent: 0, conflicts: 0, lostHere: [] });
  });

  test("a note whose type nobody has arrives with no type", async () => {
    const note = await (await openLibrary()).add("stray");
    const a = await openLibrary();
    expect((await merge(a, [{ ...note, typeId: randomUUID() }])).added).toBe(1);
    expect((await a.store.get(note.id)).typeId).toBeNull();
  });
});
