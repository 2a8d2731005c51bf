import { DAY, openLibrary } from "../../../test/support/library";
import { exportText, fileOf, syncDirectly } from "../../../test/support/sync";
import { deleteNotes } from "../notes/note-commands";
import { exportNotes } from "./export-notes";
import { importNotes } from "./import-notes";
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
  expect(await statusOf(library)).toMatchObject({ lastCopy: null, onlyHere: 3 });

  const { until } = await exportNotes(library.store, () => {});
  await library.add("written while the share sheet was open");
  await recordExport(library.store, until);
  expect(await statusOf(library)).toMatchObject({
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
  expect(await statusOf(joiner)).toMatchObject({ lastCopy: null, onlyHere: 1 });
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
  await recordExport(library.store, (await exportNotes(library.store, () => {})).until);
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

test("notes from the app's own export are not only here, until they differ from it", async () => {
  const [old, library] = [await openLibrary(), await openLibrary()];
  const [first, second] = await addNotes(old, 25);
  const importOld = async () => importNotes(library.store, fileOf(await exportText(old)));
  await library.add("written before the import");
  await importOld();
  expect(await statusOf(library)).toEqual({ lastCopy: null, notes: 26, onlyHere: 1 });
  expect(await isDueIn(library, 100)).toBe(false);

  await library.edit(first, { body: "changed here" });
  await old.edit(first, { source: "changed there" });
  await old.edit(second, { source: "changed there" });
  await importOld();
  expect((await statusOf(library)).onlyHere).toBe(2);
});
