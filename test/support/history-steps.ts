// What can happen on a device in a random history. A step with nothing to act on does nothing.
import { readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { importNotes } from "@/core/backup/import-notes";
import { restoreFromFile, takeFileLabels } from "@/core/backup/take-from-file";
import { moveSource } from "@/core/labels/sources";
import { deleteType, mergeType, restyleType, typeNamed } from "@/core/labels/type-commands";
import { selectEarlierVersions } from "@/core/library/earlier-version-rows";
import { isGuess } from "@/core/library/stamps";
import { restoreEarlierVersion } from "@/core/notes/earlier-versions";
import { deleteForever, deleteNotes, relabelNotes, restoreNotes } from "@/core/notes/note-commands";
import { shown, syncEqual } from "./devices";
import { DAY, purgeTwice } from "./library";
import { bringIn, highlight } from "./other-apps";
import { PAGE, rescue, zeroPage } from "./rescue";
import { exportText, fileOf, syncDirectly, takeBackup } from "./sync";

const NAMES = ["Idea", "idea", "Quote", "To-do"];
const SOURCES = ["", "Book", "book", "Radio"];

/** A Kindle file that grows: the fourth entry covers the first two, and the fifth extends the third. */
const CLIPPINGS = [
  highlight("10-11", "The tide keeps its own hours"),
  highlight("12-13", "and the salt keeps the accounts"),
  highlight("40-41", "A road is a habit with a surface"),
  highlight("10-13", "The tide keeps its own hours and the salt keeps the accounts"),
  highlight("40-42", "A road is a habit with a surface, and a toll"),
  highlight("70-71", "Nobody owns the first mile"),
];

export const pick = (items, n) => items[n % items.length];

/** Never the same twice, and with a capital that a rescue's folded copy lacks. */
const typed = (world) => `Text ${world.texts++}`;

function importSome({ world, device, n }) {
  return world.files.length > 0 && importNotes(device.store, fileOf(pick(world.files, n)));
}

function bringInSome({ device, n }) {
  return bringIn(device.store, CLIPPINGS.slice(0, 1 + (n % CLIPPINGS.length)).join(""));
}

function renameSource({ device, note, m }) {
  return note?.source && moveSource(device.store, note.source, pick(SOURCES, m));
}

const LOST_TABLES = [
  ["notes"],
  ["note_texts"],
  ["types"],
  ["notes", "note_texts"],
  ["notes", "types"],
  ["note_texts", "note_search"],
  ["notes", "notes_by_labels"],
  ["notes", "notes_by_labels", "notes_by_type"],
  ["notes", "notes_in_trash"],
];

/** The library's file without the first page of some tables, or with its end cut off. */
async function damagedFile({ store }, n) {
  const path = join(tmpdir(), `history-${process.pid}.db`);
  const tables = await store.read(async (sql) => {
    await sql.run("VACUUM INTO ?", [path]);
    await sql.run("ATTACH ? AS copy", [path]);
    return sql
      .all("SELECT name, rootpage FROM copy.sqlite_schema")
      .finally(() => sql.run("DETACH copy"));
  });
  const file = readFileSync(path);
  rmSync(path);
  const names = LOST_TABLES[n];
  if (!names) return file.subarray(0, (n + 1 - LOST_TABLES.length) * 5 * PAGE + 100);
  const pages = tables.filter(({ name }) => names.includes(name)).map((table) => table.rootpage);
  return pages.reduce((bytes, page) => zeroPage(bytes, page), file);
}

async function rescueDevice({ world, device, n }) {
  const file = await damagedFile(device, n);
  await device.store.close();
  Object.assign(device, await rescue(file, { newId: world.newId, start: device.clock.time }));
  Object.assign(device, { undo: undefined, restore: await takeBackup(device) });
}

/** Without the notes that an earlier rescue `guessed`, since a wrong clock can misorder two rescues. */
async function notesShownOn(device, guessed) {
  const { notes } = await device.store.changedSince(null);
  const live = notes.filter((note) => !note.deleted && !guessed.includes(note.id));
  return new Map(await Promise.all(live.map(async (note) => [note.id, await shown(device, note)])));
}

/** Keeps a command's Undo for a later step on the same device. */
const undoable = (command) => async (context) => {
  context.device.undo = (await command(context))?.undo;
};

const undoneAtOnce = (command) => async (context) => (await command(context))?.undo?.();

export const STEPS = {
  add: ({ world, device, type, m }) =>
    device.add(typed(world), { type: type?.id ?? null, source: pick(SOURCES, m) }),
  edit: ({ world, device, note }) => note && device.edit(note, { body: typed(world) }),
  editSource: ({ device, note, m }) => note && device.edit(note, { source: pick(SOURCES, m) }),
  delete: undoable(({ device, some }) => deleteNotes(device.store, some)),
  restore: undoable(({ device, deleted }) => deleted && restoreNotes(device.store, [deleted.id])),
  erase: ({ device, deleted }) => deleted && deleteForever(device.store, [deleted.id]),
  async deleteAndErase({ device, some }) {
    await deleteNotes(device.store, some);
    await deleteForever(device.store, some);
  },
  retype: undoable(({ device, some, type }) =>
    relabelNotes(device.store, some, { typeId: type?.id ?? null }),
  ),
  resource: undoable(({ device, some, n }) =>
    relabelNotes(device.store, some, { source: pick(SOURCES, n) }),
  ),
  undo: undoable(({ device }) => device.undo?.().then(() => undefined)),
  async restoreVersion({ device, note }) {
    const [version] = note ? await device.store.read(selectEarlierVersions, note.id) : [];
    if (version) await restoreEarlierVersion(device.store, version);
  },
  createType: ({ device, n }) => device.addType(pick(NAMES, n)),
  async renameType({ device, type, types, n }) {
    const name = pick(NAMES, n);
    if (type && !typeNamed(types, name))
      await restyleType(device.store, type.id, { ...type, name });
  },
  mergeType: undoable(
    ({ device, type, types, n }) =>
      type !== pick(types, n) && mergeType(device.store, type.id, pick(types, n).id),
  ),
  deleteType: undoable(({ device, type }) => type && deleteType(device.store, type.id)),
  renameSource: undoable(renameSource),
  renameAndUndo: undoneAtOnce(renameSource),
  bringIn: undoable(bringInSome),
  bringInAndUndo: undoneAtOnce(bringInSome),
  export: async ({ world, device }) => void world.files.push(await exportText(device)),
  import: importSome,
  restoreFromFile: async (context) =>
    (await importSome(context)) && restoreFromFile(context.device.store),
  takeFileLabels: undoable(
    async (context) => (await importSome(context)) && takeFileLabels(context.device.store),
  ),
  async purge({ world, device }) {
    await purgeTwice(device);
    world.time += DAY;
  },
  jump({ world }) {
    world.time += 100 * DAY;
  },
  sync: ({ device, other }) => syncEqual(other, device),
  async loseReply({ device, other }) {
    const lose = () => Promise.reject(new Error("lost"));
    await expect(syncDirectly(other, device, lose)).rejects.toThrow("lost");
  },
  async backUp({ device }) {
    device.restore = await takeBackup(device);
  },
  restoreBackup: undoable(({ device }) => device.restore()),
  rescue: rescueDevice,
  /** The other device had all that was lost, so nothing may change there. */
  async rescueBetweenSyncs(context) {
    const { device, other, m } = context;
    await syncEqual(other, device);
    const { notes } = await other.store.changedSince(null);
    const guessed = notes.flatMap(({ id, stamps = {} }) =>
      Object.values(stamps).some(isGuess) ? id : [],
    );
    const before = await notesShownOn(other, guessed);
    await rescueDevice(context);
    await (m % 2 ? syncEqual(other, device) : syncEqual(device, other));
    expect(await notesShownOn(other, guessed)).toEqual(before);
  },
};
