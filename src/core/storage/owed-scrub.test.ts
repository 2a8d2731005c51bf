import { readFileSync } from "node:fs";
import { DAY, openLibrary, purgeTwice } from "../../../test/support/library";
import { tempDatabase } from "../../../test/support/temp-database";
import { watchedDriver } from "../../../test/support/watched-driver";
import { keepEarlierVersions } from "../library/earlier-version-rows";
import { deleteForever, deleteNotes } from "../notes/note-commands";
import { scrubWhenQuiet } from "../notes/quiet-scrub";

/** A library that counts how often its file is written anew. */
async function watchedLibrary(path = ":memory:") {
  const driver = watchedDriver(path);
  const disk = { isFull: false, scrubs: 0, onScrub: () => {} };
  driver.watcher = (statement) => {
    if (statement !== "VACUUM") return;
    if (disk.isFull) throw new Error("disk is full");
    disk.scrubs++;
    disk.onScrub();
  };
  const library = await openLibrary({ driver });
  async function addDeleted() {
    const { id } = await library.add("the safe's code");
    await deleteNotes(library.store, [id]);
    return id;
  }
  const erase = async () => deleteForever(library.store, [await addDeleted()]);
  return { ...library, disk, addDeleted, erase };
}

test("Delete forever overwrites the text and empties the log at once, and only owes the rest", async () => {
  const path = tempDatabase();
  const { store, disk, erase } = await watchedLibrary(path);
  await erase();
  expect(readFileSync(path).includes("safe's code")).toBe(false);
  expect([readFileSync(`${path}-wal`).length, disk.scrubs]).toEqual([0, 0]);
  await store.close();

  const next = await watchedLibrary(path);
  await next.store.scrubIfDue();
  await next.store.scrubIfDue();
  expect(next.disk.scrubs).toBe(1);
  await next.store.close();
});

test("a scrub stays owed however often it is cut short", async () => {
  const { store, disk, erase } = await watchedLibrary();
  await erase();
  disk.isFull = true;
  for (let start = 0; start < 10; start++) {
    await expect(store.scrubIfDue()).rejects.toThrow("disk is full");
  }
  disk.isFull = false;
  await store.scrubIfDue();
  expect(disk.scrubs).toBe(1);
});

test("an erasure during a scrub owes another", async () => {
  const { store, disk, addDeleted, erase } = await watchedLibrary();
  const id = await addDeleted();
  await erase();
  disk.onScrub = () => void deleteForever(store, [id]);
  for (let turn = 0; turn < 3; turn++) await store.scrubIfDue();
  expect(disk.scrubs).toBe(2);
});

test("a purge that erases something every day has the file written once a week", async () => {
  const { store, clock, disk, addDeleted } = await watchedLibrary();
  const days = [];
  for (let day = 0; day < 115; day++, clock.time += DAY) {
    disk.onScrub = () => days.push(day);
    await store.purgeTombstones();
    await store.scrubIfDue();
    if (day < 25) await addDeleted();
  }
  expect(days).toEqual([98, 106, 114]);
});

test("an expired earlier version owes a scrub too", async () => {
  const library = await watchedLibrary();
  const note = { ...(await library.add("new")), body: "old" };
  await library.store.write((tx) =>
    keepEarlierVersions(tx, [{ note, parts: ["body"], lostConflict: false }]),
  );
  library.clock.time += 91 * DAY;
  await purgeTwice(library);
  library.clock.time += 7 * DAY;
  await library.store.scrubIfDue();
  expect(library.disk.scrubs).toBe(1);
});

test("a scrub waits until no form is open and the library is left alone, or the app is left", async () => {
  jest.useFakeTimers();
  const { store, disk, erase, bodies } = await watchedLibrary();
  let isOpen = true;
  const onError = jest.fn();
  const { onLeave, stop } = scrubWhenQuiet(store, { isFormOpen: () => isOpen, onError });
  await erase();
  onLeave();
  await jest.advanceTimersByTimeAsync(60_000);
  isOpen = false;
  for (let tap = 0; tap < 5; tap++) {
    await bodies();
    await jest.advanceTimersByTimeAsync(4000);
  }
  expect(disk.scrubs).toBe(0);
  await jest.advanceTimersByTimeAsync(2000);
  expect(disk.scrubs).toBe(1);

  await erase();
  onLeave();
  await jest.advanceTimersByTimeAsync(1);
  expect([disk.scrubs, onError.mock.calls]).toEqual([2, []]);
  stop();
  jest.useRealTimers();
});
