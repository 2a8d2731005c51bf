import { DAY, openLibrary } from "../../../test/support/library";
import { syncDirectly } from "../../../test/support/sync";
import { deleteNotes } from "../notes/note-commands";
import { exportNotes } from "./export-notes";
import { isReminderDue, recordExport, selectBackupStatus } from "./last-copy";

const statusOf = ({ store }) => store.read(selectBackupStatus);
const isDueIn = ({ store, clock }, days, dismissedAt = null) =>
  store.read(isReminderDue, clock.time + days * DAY, dismissedAt);

async function addNotes(library, count) {
  const notes = [];
  for (let number = 0; number < count; number++) notes.push(await library.add(`note ${number}`));
  return notes;
}

test("notes are only here until an export holds them, and again once they change", async () => {
  const library = await openLibrary();
  const [first, second] = await addNotes(library, 3);
  expect(await statusOf(library)).toEqual({ lastCopy: null, onlyHere: 3 });

  const { mark } = await exportNotes(library.store, () => {});
  await library.add("written while the share sheet was open");
  await recordExport(library.store, mark);
  expect(await statusOf(library)).toEqual({
    lastCopy: { kind: "export", madeAt: library.clock.time - 1 },
    onlyHere: 1,
  });
  await library.edit(first, { body: "changed" });
  await deleteNotes(library.store, [second.id]);
  expect((await statusOf(library)).onlyHere).toBe(2);
});

test("a sync counts on both devices, but not on a joiner whose reply was lost", async () => {
  const [host, joiner] = [await openLibrary(), await openLibrary()];
  await addNotes(host, 2);
  await addNotes(joiner, 1);
  await expect(syncDirectly(host, joiner, () => Promise.reject(new Error()))).rejects.toThrow();
  expect(await statusOf(joiner)).toEqual({ lastCopy: null, onlyHere: 1 });
  await syncDirectly(host, joiner);
  for (const device of [host, joiner]) {
    expect(await statusOf(device)).toMatchObject({ lastCopy: { kind: "sync" }, onlyHere: 0 });
  }
});

test("the reminder is due once 20 notes have been only here for a week, unless dismissed", async () => {
  const library = await openLibrary();
  await addNotes(library, 19);
  expect(await isDueIn(library, 100)).toBe(false);
  library.clock.time += 100 * DAY;
  await library.add("the twentieth");
  expect([await isDueIn(library, 6.9), await isDueIn(library, 7)]).toEqual([false, true]);

  const now = library.clock.time;
  expect([await isDueIn(library, 29, now), await isDueIn(library, 30, now)]).toEqual([false, true]);
  await recordExport(library.store, (await exportNotes(library.store, () => {})).mark);
  expect(await isDueIn(library, 100)).toBe(false);
});

test("one write under a date far ahead does not put the reminder off", async () => {
  const library = await openLibrary();
  library.clock.time += 365 * DAY;
  await library.add("under the wrong date");
  const dismissedAt = library.clock.time;
  library.clock.time -= 365 * DAY;
  await addNotes(library, 20);
  expect(await isDueIn(library, 6)).toBe(false);
  expect(await isDueIn(library, 8, dismissedAt)).toBe(true);
});
