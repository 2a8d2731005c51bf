import { openDevices, shown, syncEqual, versionsOf } from "../../../test/support/devices";
import { DAY, purgeTwice } from "../../../test/support/library";
import { exportText, fileOf, takeBackup } from "../../../test/support/sync";
import { importNotes } from "../backup/import-notes";
import { checkNotes } from "../backup/read-records";
import { textChangedAt } from "../library/stamps";
import {
  dismissConflicts,
  restoreEarlierVersion,
  selectLastVersionId,
} from "../notes/earlier-versions";
import { deleteForever, deleteNotes, relabelNotes, restoreNotes } from "../notes/note-commands";
import { mergeRecords } from "./merge";

/** Three devices that share one note, an Idea from a Book. */
async function shared() {
  const [a, b, c] = await openDevices();
  const [idea, quote] = [await a.addType("Idea"), await a.addType("Quote")];
  const note = await a.add("first", { type: idea.id, source: "Book" });
  await syncEqual(a, b);
  await syncEqual(a, c);
  return { a, b, c, note, idea, quote };
}

const edit = async (device, note, fields) => device.edit(await device.store.get(note.id), fields);
const later = (note) => new Date(Date.parse(note.updatedAt) + DAY).toISOString();

async function merge({ store }, ...notes) {
  return store.applyMerge([], checkNotes(notes, 1));
}

describe.each(["A", "B"])("when %s hosts", (host) => {
  const sync = (a, b) => (host === "A" ? syncEqual(a, b) : syncEqual(b, a));

  test("B's 20 edits and 10 deletions stand after A changes every type and taps Undo", async () => {
    const [a, b] = await openDevices();
    const notes = [];
    for (let count = 0; count < 40; count++) notes.push(await a.add(`note ${count}`));
    const ids = notes.map((note) => note.id);
    await sync(a, b);
    for (const note of notes.slice(0, 20)) await b.edit(note, { body: `${note.body}, edited` });
    await deleteNotes(b.store, ids.slice(30));
    const expected = await b.bodies();
    await (await relabelNotes(a.store, ids, { typeId: (await a.addType("Quote")).id })).undo();
    expect((await sync(a, b)).conflicts).toBe(0);
    expect(await a.bodies({ typeIds: ["none"] })).toEqual(expected);
  });

  test("text fixed on B and a source set later on A both stay", async () => {
    const { a, b, note } = await shared();
    await edit(b, note, { body: "fixed" });
    await edit(a, note, { source: "Atlas" });
    expect(await sync(a, b)).toMatchObject({ received: 1, sent: 1, conflicts: 0 });
    expect(await shown(a, note)).toEqual({ body: "fixed", source: "Atlas", type: "Idea" });
  });

  test("when both set the source, the loser's can be got back, and the newer text stays", async () => {
    const { a, b, note } = await shared();
    await edit(a, note, { source: "Atlas" });
    await edit(b, note, { source: "Radio", body: "fixed" });
    expect((await sync(a, b)).conflicts).toBe(1);
    const lost = (await versionsOf(a, note)).filter((version) => version.lostConflict);
    expect(lost).toMatchObject([{ body: "first", source: "Atlas", typeId: note.typeId }]);
    await restoreEarlierVersion(a.store, lost[0]);
    expect((await sync(a, b)).conflicts).toBe(0);
    expect(await shown(b, note)).toEqual({ body: "fixed", source: "Atlas", type: "Idea" });
  });

  test("both import one export and one edits a note: the first sync has no conflict", async () => {
    const [a, b, c] = await openDevices();
    const note = await c.add("first");
    await edit(c, note, { body: "second" });
    const file = fileOf(await exportText(c));
    for (const { store } of [a, b]) await importNotes(store, file);
    await edit(b, note, { body: "third" });
    expect((await sync(a, b)).conflicts).toBe(0);
    expect((await sync(c, b)).conflicts).toBe(0);
    expect(await a.bodies()).toEqual(["third"]);
  });

  test("a label set after a deletion elsewhere does not bring the note back", async () => {
    const { a, b, note } = await shared();
    await deleteNotes(b.store, [note.id]);
    await edit(a, note, { source: "Atlas" });
    expect((await sync(a, b)).conflicts).toBe(0);
    expect(await shown(a, note)).toBe("deleted");
    await restoreNotes(b.store, [note.id]);
    await sync(a, b);
    expect(await shown(b, note)).toMatchObject({ source: "Atlas" });
  });

  test("an edit that lost to a deletion outlasts the purge, but not Delete forever", async () => {
    const { a, b, note } = await shared();
    await edit(a, note, { body: "only on A" });
    await deleteNotes(b.store, [note.id]);
    expect((await sync(a, b)).conflicts).toBe(1);
    a.clock.time += 400 * DAY;
    await purgeTwice(a);
    expect(await versionsOf(a, note)).toMatchObject([{ body: "only on A", lostConflict: true }]);
    await deleteForever(a.store, [note.id]);
    expect([(await a.store.get(note.id)).body, await versionsOf(a, note)]).toEqual(["", []]);
  });

  test("an erased note takes text and labels only when it comes back", async () => {
    const { a, b, note } = await shared();
    await deleteNotes(a.store, [note.id]);
    await deleteForever(a.store, [note.id]);
    await edit(b, note, { source: "Atlas" });
    await sync(a, b);
    expect(await a.store.get(note.id)).toMatchObject({ body: "", source: "", typeId: null });
    await restoreNotes(b.store, [note.id]);
    await sync(a, b);
    expect(await shown(a, note)).toEqual({ body: "first", source: "Atlas", type: "Idea" });
  });
});

test("the loser is kept when the winner comes by way of a third device", async () => {
  const { a, b, c, note } = await shared();
  await edit(a, note, { body: "from A" });
  await edit(b, note, { body: "from B" });
  await syncEqual(c, a);
  await syncEqual(c, b);
  await edit(c, note, { body: "from B, and C" });
  expect(await syncEqual(c, a)).toMatchObject({ conflicts: 1, lostHere: [note.id] });
  expect(await versionsOf(a, note)).toMatchObject([{ body: "from A", lostConflict: true }]);
});

test("edits made one after another on three devices are no conflict", async () => {
  const { a, b, c, note } = await shared();
  await edit(a, note, { body: "from A" });
  await syncEqual(a, b);
  await edit(b, note, { body: "from B" });
  await syncEqual(b, c);
  await edit(c, note, { body: "from C" });
  expect((await syncEqual(c, a)).conflicts).toBe(0);
});

test("Dismiss all leaves a conflict that came after the list was read", async () => {
  const { a, b, note } = await shared();
  const listed = await a.store.read(selectLastVersionId);
  await edit(a, note, { body: "from A" });
  await edit(b, note, { body: "from B" });
  await syncEqual(a, b);
  await dismissConflicts(a.store, listed);
  expect(await versionsOf(a, note)).toMatchObject([{ body: "from A", lostConflict: true }]);
});

test("an import keeps the edit that its file beats", async () => {
  const { a, b, note } = await shared();
  await edit(a, note, { body: "from A" });
  await edit(b, note, { body: "from B" });
  await importNotes(a.store, fileOf(await exportText(b)));
  expect(await versionsOf(a, note)).toMatchObject([{ body: "from A", lostConflict: true }]);
});

test('"Updated" stays as it was through a change of type, a deletion and their Undo', async () => {
  const { a, note, quote } = await shared();
  const { updatedAt } = await edit(a, note, { body: "second" });
  await (await relabelNotes(a.store, [note.id], { typeId: quote.id })).undo();
  await (await deleteNotes(a.store, [note.id])).undo();
  const now = await a.store.get(note.id);
  expect(textChangedAt(now)).toBe(updatedAt);
  expect(now.updatedAt > updatedAt).toBe(true);
});

test("a device that is put back to before a conflict still keeps the text that lost", async () => {
  const { a, b, note } = await shared();
  await edit(a, note, { body: "on A" });
  await edit(b, note, { body: "on B" });
  const putBack = await takeBackup(a);
  await syncEqual(a, b);
  await edit(a, note, { body: "on A again" });
  await syncEqual(a, b);
  await putBack();
  await deleteNotes(b.store, [note.id]);
  await syncEqual(a, b);
  expect(await a.store.get(note.id)).toMatchObject({ body: "on A", deleted: true });
});

describe("records without stamps", () => {
  test("a new note has the spec's fields alone", async () => {
    const { a } = await shared();
    const [record] = JSON.parse(await exportText(a)).notes;
    expect(Object.keys(record).sort().join()).toBe(
      "body,createdAt,deleted,deviceId,id,source,typeId,updatedAt",
    );
  });

  test("an echo changes nothing", async () => {
    const { a, b, note } = await shared();
    await edit(b, note, { body: "fixed" });
    const { stamps: _, ...echo } = await edit(a, note, { source: "Atlas" });
    await syncEqual(a, b);
    const merged = await a.store.get(note.id);
    await merge(a, echo);
    expect(await a.store.get(note.id)).toEqual(merged);
  });

  test("a device that got the echo first still agrees with the others", async () => {
    const { a, b, c, note } = await shared();
    await edit(b, note, { body: "fixed" });
    const { stamps: _, ...echo } = await edit(a, note, { source: "Atlas" });
    await merge(c, echo);
    await syncEqual(a, b);
    await syncEqual(a, c);
    expect(await shown(c, note)).toMatchObject({ body: "fixed", source: "Atlas" });
  });

  test("a script that keeps the stamps but moves updatedAt wins whole", async () => {
    const { a, note } = await shared();
    const record = await edit(a, note, { source: "Atlas" });
    await merge(a, { ...record, body: "by a script", updatedAt: later(record) });
    expect(await a.bodies()).toEqual(["by a script"]);
  });

  test("a part that a record's stamps leave out replaces no later choice", async () => {
    const { a, b, note } = await shared();
    await edit(a, note, { source: "Atlas" });
    const record = await edit(b, note, { body: "second" });
    const { source: _, ...stamps } = record.stamps;
    await merge(a, { ...record, stamps });
    expect(await shown(a, note)).toMatchObject({ body: "second", source: "Atlas" });
  });

  test.each([[7], [{}], [{ body: { at: "soon" } }], [{ colour: {} }]])(
    "stamps of %j are ignored",
    async (stamps) => {
      const { a, note } = await shared();
      const record = { ...note, body: "second", updatedAt: later(note) };
      await merge(a, { ...record, stamps });
      expect(await a.store.get(note.id)).toEqual(record);
    },
  );

  test("of two creation times, the earlier stands", async () => {
    const { a, b, note } = await shared();
    await merge(a, { ...note, createdAt: "2020-01-01T00:00:00.000Z" });
    await edit(b, note, { body: "second" });
    await syncEqual(a, b);
    expect((await b.store.get(note.id)).createdAt).toBe("2020-01-01T00:00:00.000Z");
  });
});

test("notes given in batches merge as one list does, an id that recurs included", async () => {
  const [a, b] = await openDevices();
  const [one, two] = [await a.add("one"), await a.add("two")];
  async function* notes() {
    yield [one, two];
    yield [
      { ...one, body: "newer", updatedAt: later(one) },
      { ...two, deleted: true, updatedAt: later(two) },
    ];
  }
  const result = await b.store.write((tx) => mergeRecords(tx, { types: [], notes: notes() }));
  expect(result).toMatchObject({ added: 1, updated: 0, conflicts: 0 });
  expect([await b.bodies(), await versionsOf(b, one)]).toEqual([["newer"], []]);
});
