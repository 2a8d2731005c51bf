import { openLibrary } from "../../../test/support/library";
import { watchedDriver } from "../../../test/support/watched-driver";
import { deleteForever, deleteNotes } from "../notes/note-commands";

/** A library that has just erased a note, on a disk too full to write the file anew. */
async function erasedOnFullDisk() {
  const driver = watchedDriver();
  const disk = { isFull: true, scrubs: 0 };
  driver.watcher = (statement) => {
    if (statement !== "VACUUM") return;
    disk.scrubs++;
    if (disk.isFull) throw new Error("disk is full");
  };
  const { store, add } = await openLibrary({ driver });
  const { id } = await add("the safe's code");
  await deleteNotes(store, [id]);
  await deleteForever(store, [id]);
  return { store, disk };
}

test("the next start finishes an erasure that was cut short, once", async () => {
  const { store, disk } = await erasedOnFullDisk();
  disk.isFull = false;
  await store.purgeTombstones();
  await store.purgeTombstones();
  expect(disk.scrubs).toBe(2);
});

test("three starts report that they could not, and the fourth no longer tries", async () => {
  const { store, disk } = await erasedOnFullDisk();
  for (let start = 0; start < 3; start++) {
    await expect(store.purgeTombstones()).rejects.toThrow("disk is full");
  }
  await store.purgeTombstones();
  expect(disk.scrubs).toBe(4);
});
