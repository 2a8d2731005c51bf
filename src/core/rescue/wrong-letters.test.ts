import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { shown, syncEqual } from "../../../test/support/devices";
import { DAY, openLibrary } from "../../../test/support/library";
import { PAGE, rescue } from "../../../test/support/rescue";
import { takeBackup, versionsIn } from "../../../test/support/sync";
import { moveSource } from "../labels/sources";
import { toInstant } from "../library/records";
import { FILE_DEVICE_ID } from "../library/stamps";
import { selectDeletedIdsFound } from "../notes/deleted-pages";
import { deleteNotes, relabelNotes, restoreNotes } from "../notes/note-commands";

// A flipped bit often leaves a value that is valid, and wrong.

const idOf = (digit) => `${digit.repeat(8)}-1111-4111-8111-111111111111`;
const [TYPE, OTHER_TYPE, HIGHLIGHT, EDITED, DELETED, PLAIN] = [..."357bce"].map(idOf);

/** Stored as bytes that end in "www". */
const CREATED = toInstant(0x0194_00_777777);
const record = { createdAt: CREATED, updatedAt: CREATED, deleted: false };
const TYPES = [
  { id: TYPE, name: "Week 3", color: "#2563eb", ...record },
  { id: OTHER_TYPE, name: "Week 1", color: "#d97706", ...record },
];
const NOTES = [
  { id: HIGHLIGHT, body: "Salt", source: "Kindle", deviceId: FILE_DEVICE_ID },
  { id: EDITED, body: "Rye", source: "Radio" },
  { id: DELETED, body: "Oats", source: "Letter" },
  { id: PLAIN, body: "Loaf", source: "Radio" },
].map((note) => ({ typeId: TYPE, deviceId: "a phone", ...record, ...note }));

async function allShownOn(device) {
  const { types, notes } = await versionsIn(device);
  const withDate = async (note) => [note.id, note.createdAt, await shown(device, note)];
  return { types, notes: await Promise.all(notes.map(withDate)) };
}

let healthy: Awaited<ReturnType<typeof openLibrary>>;
let putBack: () => Promise<void>;
let roots = [];
let wholeFile: Buffer;

beforeAll(async () => {
  const folder = mkdtempSync(join(tmpdir(), "rescue-"));
  const path = join(folder, "notes.db");
  const library = await openLibrary({ path });
  healthy = await openLibrary();
  await library.store.applyMerge(TYPES, NOTES);
  const edited = await library.edit(NOTES[1], { body: "Dark rye" });
  await syncEqual(healthy, library);
  await relabelNotes(library.store, [EDITED], { typeId: OTHER_TYPE });
  await deleteNotes(library.store, [DELETED]);
  healthy.clock.time += DAY;
  await healthy.edit(edited, { body: "Light rye", type: OTHER_TYPE });
  await moveSource(healthy.store, "Kindle", "The Salt Road");
  putBack = await takeBackup(healthy);

  roots = await library.store.read((sql) => sql.all("SELECT name, rootpage FROM sqlite_schema"));
  await library.store.close();
  wholeFile = readFileSync(path);
  rmSync(folder, { recursive: true });
});

test.each([
  ["a type's id", "types", "33333333", "23333333"],
  ["a type's name, which becomes another's", "types", "Week 3", "Week 1"],
  ["a type's colour", "types", "#2563eb", "#3563eb"],
  ["a text", "note_texts", "Loaf", "Moaf"],
  ["a source", "notes", "Radio", "Sadio"],
  ["a source, which leaves zeros", "notes", "Radio", "Ra\0\0o"],
  ["a source, which becomes another spelling", "notes", "Radio", "RAdio"],
  ["a deleted note's id", "notes", "cccccccc", "bccccccc"],
  ["a deleted note's type", "notes", "1Letter", "3Letter"],
  ["a deleted note's source", "notes", "Letter", "Metter"],
  ["a deleted note's date", "notes", "Letter\x01\x94\0www", "Letter\x01\x94\0vww"],
  ["the device of a synced stamp", "notes", "00000000-", "10000000-"],
  ["the time of a synced stamp", "notes", "www00000000-", "w\x7fw00000000-"],
  ["the time of a stamp in a note that changed since", "notes", '{"at":1', '{"at":3'],
])("damage to %s changes nothing on the other device", async (_what, table, right, wrong) => {
  await putBack();
  const before = await allShownOn(healthy);
  const file = Buffer.from(wholeFile);
  const { rootpage } = roots.find(({ name }) => name === table);
  const page = file.subarray((rootpage - 1) * PAGE, rootpage * PAGE);
  expect(page.toString("latin1")).toContain(right);
  page.write(page.toString("latin1").replaceAll(right, wrong), "latin1");

  const rescued = await rescue(file, { start: Date.UTC(2026, 5) });
  await restoreNotes(rescued.store, await rescued.store.read(selectDeletedIdsFound, ""));
  await syncEqual(healthy, rescued);
  expect(await allShownOn(healthy)).toEqual(before);
});
