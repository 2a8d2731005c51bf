import { openDevices, shown, syncEqual, versionsOf } from "../../../test/support/devices";
import { DAY } from "../../../test/support/library";
import { bringIn, highlight } from "../../../test/support/other-apps";
import { moveSource } from "../labels/sources";
import { toInstant } from "../library/records";
import { damagedGuess, FILE_DEVICE_ID, stampOf, wholeGuess, withStamps } from "../library/stamps";
import { deleteNotes, relabelNotes } from "../notes/note-commands";

const conflictsOf = async (device, note) =>
  (await versionsOf(device, note)).filter((version) => version.lostConflict);

describe.each(["A", "B"])("when %s hosts", (host) => {
  const sync = (a, b) => (host === "A" ? syncEqual(a, b) : syncEqual(b, a));

  async function shared() {
    const [a, b, c] = await openDevices();
    const note = await a.add("First Words", { source: "Book" });
    await sync(a, b);
    return { a, b, c, note };
  }

  /** Puts a guess in place of one part, as a rescue does. */
  async function guess({ store }, note, change, makeStamp) {
    const stamp = makeStamp(Date.parse(note.createdAt), toInstant(store.services.now()));
    const stampFor = (part) => (part in change ? stamp : stampOf(note, part));
    await store.put(withStamps({ ...note, ...change }, stampFor));
  }

  test("a rename on B and a grown file on A leave one note, under the new name", async () => {
    const [a, b] = await openDevices();
    const halves = ["The tide keeps its own hours", "and the salt keeps the accounts"];
    const file = highlight("10-11", halves[0]) + highlight("12-13", halves[1]);
    await bringIn(a.store, file);
    await sync(a, b);
    const [{ source }] = (await b.store.changedSince(null)).notes;
    await moveSource(b.store, source, "Salt");
    await bringIn(a.store, file + highlight("10-13", halves.join(" ")));
    expect((await sync(a, b)).conflicts).toBe(0);
    expect(await a.bodies()).toHaveLength(1);
    expect(await a.bodies({ sources: ["Salt"] })).toEqual([
      expect.stringContaining(halves.join(" ")),
    ]);
  });

  test("a rename a week later beats another device's rename and its Undo", async () => {
    const { a, b, note } = await shared();
    await (await moveSource(a.store, "Book", "Zine")).undo();
    a.clock.time += 7 * DAY;
    await moveSource(b.store, "Book", "Atlas");
    await sync(a, b);
    expect(await shown(a, note)).toMatchObject({ source: "Atlas" });
  });

  test.each([
    ["Atlas", "Zine"],
    ["Zine", "Atlas"],
  ])("when both rename a source, to %s and then to %s, the later name wins", async (one, two) => {
    const { a, b, note } = await shared();
    await moveSource(a.store, "Book", one);
    await moveSource(b.store, "Book", two);
    expect((await sync(a, b)).conflicts).toBe(0);
    expect(await shown(a, note)).toMatchObject({ source: two });
  });

  test("a rename on a slow clock still follows the rename that it saw", async () => {
    const { a, b, note } = await shared();
    await moveSource(a.store, "Book", "Zine");
    await sync(a, b);
    a.clock.time -= DAY;
    await moveSource(b.store, "Zine", "Atlas");
    await sync(a, b);
    expect(await shown(a, note)).toMatchObject({ source: "Atlas" });
  });

  test("a source chosen for a note beats a later rename of the one that it had", async () => {
    const { a, b, note } = await shared();
    await relabelNotes(a.store, [note.id], { source: "Radio" });
    await moveSource(b.store, "Book", "Zine");
    expect((await sync(a, b)).conflicts).toBe(0);
    expect(await shown(b, note)).toMatchObject({ source: "Radio" });
  });

  test("a person's text beats a file's, whatever date the file gives", async () => {
    const { a, b, note } = await shared();
    const updatedAt = toInstant(a.clock.time + 400 * DAY);
    await b.store.put({ ...note, body: "from a file", updatedAt, deviceId: FILE_DEVICE_ID });
    await sync(a, b);
    expect(await b.bodies()).toEqual(["First Words"]);
  });

  test.each([
    ["a whole guess that differs is a conflict", "Newer Words", wholeGuess, 1],
    ["the folded copy of the same text is none", "first words", wholeGuess, 0],
    ["a damaged text is none", "Fir…ds", damagedGuess, 0],
  ])("a guess loses to a whole copy, and %s", async (_, body, makeStamp, conflicts) => {
    const { a, b, note } = await shared();
    await guess(a, note, { body, createdAt: toInstant(0) }, makeStamp);
    await sync(a, b);
    expect(await b.store.get(note.id)).toEqual(note);
    expect(await conflictsOf(a, note)).toHaveLength(conflicts);
  });

  test("a second rescue leaves the first one's guess on the other device", async () => {
    const { a, b, note } = await shared();
    await guess(b, note, { body: note.body }, wholeGuess);
    await guess(a, note, { body: "first words" }, wholeGuess);
    await sync(a, b);
    expect(await b.bodies()).toEqual(["First Words"]);
  });

  test("an edit of a damaged text lists the whole text that it replaces", async () => {
    const { a, b, note } = await shared();
    await guess(a, note, { body: "Fir…" }, damagedGuess);
    await a.edit(await a.store.get(note.id), { body: "Fir… and more" });
    await sync(a, b);
    expect(await conflictsOf(b, note)).toMatchObject([{ body: "First Words" }]);
  });

  test("the echo of a renamed note changes nothing", async () => {
    const { a, b, note } = await shared();
    await b.edit(note, { body: "fixed" });
    await moveSource(a.store, "Book", "Zine");
    const { stamps: _, ...echo } = await a.store.get(note.id);
    await sync(a, b);
    await a.store.applyMerge([], [echo]);
    expect(await shown(a, note)).toMatchObject({ body: "fixed", source: "Zine" });
  });

  test("a device that has only an echo agrees with one where the note is deleted", async () => {
    const { a, b, c, note } = await shared();
    await deleteNotes(b.store, [note.id]);
    const { stamps: _, ...echo } = await a.edit(note, { source: "Atlas" });
    await c.store.applyMerge([], [echo]);
    await sync(a, b);
    await sync(a, c);
    expect(await shown(c, note)).toEqual(await shown(a, note));
  });
});
