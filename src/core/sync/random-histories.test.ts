import fc from "fast-check";
import { DAY, openLibrary, purgeTwice } from "../../../test/support/library";
import {
  exportText,
  fileOf,
  syncDirectly,
  takeBackup,
  versionsIn,
} from "../../../test/support/sync";
import { importNotes } from "../backup/import-notes";
import { takeFileLabels } from "../backup/take-from-file";
import { moveSource } from "../labels/sources";
import { deleteType, mergeType, restyleType, typeNamed } from "../labels/type-commands";
import { selectEarlierVersions } from "../library/earlier-version-rows";
import { selectNotes } from "../library/note-rows";
import { restoreEarlierVersion } from "../notes/earlier-versions";
import { deleteForever, deleteNotes, relabelNotes, restoreNotes } from "../notes/note-commands";

const HOUR = DAY / 24;
const NAMES = ["Idea", "idea", "Quote", "To-do"];
const SOURCES = ["", "Book", "book", "Radio"];
const numRuns = Number(process.env.HISTORIES ?? 60);

const pick = (items, n) => items[n % items.length];
const all = ({ store }, query) => store.read((sql) => sql.all(query));

/** Three devices, and what the test remembers of their past. */
async function openWorld(skews) {
  let ids = 0;
  // Repeatable, and in no order, since lower ids and greater device ids win ties.
  const newId = () =>
    `${(Math.imul(++ids, 0x9e3779b1) >>> 0).toString(16).padStart(8, "0")}-0000-4000-8000-000000000000`;
  const devices = [];
  for (const skew of skews) {
    const library = await openLibrary({ newId });
    devices.push({ ...library, skew, liveUntil: new Map(), restore: await takeBackup(library) });
  }
  return {
    devices,
    time: Date.UTC(2026, 0, 1),
    texts: 0,
    files: [],
    lastText: new Map(),
    lastDeleted: new Map(),
  };
}

async function syncAndCompare(host, joiner) {
  await syncDirectly(host, joiner);
  expect(await versionsIn(joiner)).toEqual(await versionsIn(host));
}

function importSome({ world, device, n }) {
  return world.files.length > 0 && importNotes(device.store, fileOf(pick(world.files, n)));
}

/** Keeps a command's Undo for a later step on the same device. */
const undoable = (command) => async (context) => {
  context.device.undo = (await command(context))?.undo;
};

/** A step with nothing to act on does nothing. */
const STEPS = {
  add: ({ world, device, type, m }) =>
    device.add(`text ${world.texts++}`, { type: type?.id ?? null, source: pick(SOURCES, m) }),
  edit: ({ world, device, note }) => note && device.edit(note, { body: `text ${world.texts++}` }),
  editSource: ({ device, note, m }) => note && device.edit(note, { source: pick(SOURCES, m) }),
  delete: undoable(({ device, some }) => deleteNotes(device.store, some)),
  restore: undoable(({ device, deleted }) => deleted && restoreNotes(device.store, [deleted.id])),
  erase: ({ device, deleted }) => deleted && deleteForever(device.store, [deleted.id]),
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
  renameSource: undoable(({ device, n, m }) =>
    moveSource(device.store, pick(SOURCES.slice(1), m), pick(SOURCES, n)),
  ),
  export: async ({ world, device }) => void world.files.push(await exportText(device)),
  import: importSome,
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
  sync: ({ device, other }) => syncAndCompare(other, device),
  async loseReply({ device, other }) {
    const lose = () => Promise.reject(new Error("lost"));
    await expect(syncDirectly(other, device, lose)).rejects.toThrow("lost");
  },
  async backUp({ device }) {
    device.restore = await takeBackup(device);
  },
  restoreBackup: undoable(({ device }) => device.restore()),
};

async function textsOn(device) {
  const rows = await all(
    device,
    `SELECT body, deleted = 0 AS live, 0 AS lost FROM notes JOIN note_texts USING (seq)
     UNION ALL SELECT body, 0, lost_conflict AND note_id IN (SELECT id FROM notes WHERE deleted = 0)
     FROM earlier_versions WHERE instr(parts, 'body')`,
  );
  return { rows, has: (body) => rows.some((row) => row.body === body) };
}

const PERSONS_ACTS = ["add", "edit", "delete", "restore", "undo", "restoreVersion"];

/** Notes the last text typed in each note, and whether the last word on it was to delete it. */
function remember({ lastText, lastDeleted }, name, before, after) {
  for (const { id, body, deleted } of after) {
    const was = before.find((each) => each.id === id);
    // Erased before any other device had it, the last text may be gone for good.
    if (body === "" && was?.body === lastText.get(id)) lastText.delete(id);
    if (!PERSONS_ACTS.includes(name)) continue;
    if (body !== was?.body) lastText.set(id, body);
    if (body !== was?.body || deleted !== was.deleted) lastDeleted.set(id, deleted);
  }
}

async function takeStep(world, { name, at, n, m }) {
  world.time += 60_000;
  for (const each of world.devices) each.clock.time = world.time + each.skew;
  const device = world.devices[at];
  const { notes, types: everyType } = await versionsIn(device);
  const types = everyType.filter((type) => !type.deleted);
  const choose = (isDeleted) =>
    pick(
      notes.filter((each) => each.deleted === isDeleted),
      n,
    );
  const note = choose(false);
  const other = world.devices[(at + 1 + (n % 2)) % 3];
  const before = await Promise.all(world.devices.map(textsOn));
  const now = world.time;

  const live = notes.filter((each) => !each.deleted);
  // One note, or every note.
  const some = (m % 3 === 0 ? live : [note]).flatMap((each) => each?.id ?? []);

  const context = { world, device, other, note, some, types, n, m };
  const notesBefore = await device.store.read(selectNotes, "");
  await STEPS[name]({ ...context, type: pick(types, m), deleted: choose(true) });
  remember(world, name, notesBefore, await device.store.read(selectNotes, ""));

  for (const [index, each] of world.devices.entries()) {
    const after = await textsOn(each);
    for (const { body, live, lost } of before[index].rows) {
      if (live) each.liveUntil.set(body, now);
      const itsTimeCame = !live && !lost && now - (each.liveUntil.get(body) ?? 0) >= 90 * DAY;
      const mayGo =
        each === device &&
        (["restoreBackup", "erase"].includes(name) ||
          (name === "edit" && body === note?.body) ||
          (name === "purge" && itsTimeCame));
      if (!mayGo && !after.has(body)) throw new Error(`${name} lost "${body}" on device ${index}.`);
    }
  }
}

async function expectTrueCounts(device) {
  for (const [tally, labels] of [
    ["tally", "source, type_id"],
    ["type_tally", "type_id"],
  ]) {
    expect(await all(device, `SELECT ${labels}, notes FROM ${tally}`)).toEqual(
      await all(
        device,
        `SELECT ${labels}, count(*) AS notes FROM notes WHERE deleted = 0 GROUP BY ${labels}`,
      ),
    );
  }
}

/** Gives every device the same two types and two notes, so that most steps have rivals. */
const OPENING = [
  ["createType", 0, 0],
  ["createType", 2, 0],
  ["add", 0, 1],
  ["add", 0, 2],
  ["sync", 0, 0],
  ["sync", 1, 0],
].map(([name, n, m]) => ({ name, at: 0, n, m }));

async function playAndSettle(skews, history) {
  const world = await openWorld(skews);
  const [a, b, c] = world.devices;
  for (const step of [...OPENING, ...history]) await takeStep(world, step);
  // A note that comes back on a device brings the text that it had in Recently deleted there.
  for (const other of [a, c, a, c, a]) await syncAndCompare(other, b);
  expect(await versionsIn(c)).toEqual(await versionsIn(a));

  const { notes, types } = await versionsIn(a);
  const live = types.filter((type) => !type.deleted);
  expect(new Set(live.map((type) => type.name.toLowerCase())).size).toBe(live.length);
  const typeIds = [null, ...live.map((type) => type.id)];
  expect(notes.filter((note) => !typeIds.includes(note.typeId))).toEqual([]);
  const sources = new Set(notes.map((note) => note.source));
  expect(sources.has("Book") && sources.has("book")).toBe(false);
  for (const device of world.devices) await expectTrueCounts(device);
  await Promise.all(world.devices.map((device) => device.store.close()));
  return { ...world, notes };
}

function historiesOf(names) {
  const common = [
    "add",
    "edit",
    "edit",
    "edit",
    "sync",
    "sync",
    "sync",
    "sync",
    "createType",
    "add",
    "undo",
    "sync",
  ];
  const name = fc.constantFrom(...names, ...common);
  const step = fc.record({ name, at: fc.nat(2), n: fc.nat(11), m: fc.nat(11) });
  return fc.array(step, { maxLength: 60, size: "max" });
}

test("with clocks up to 12 hours off, devices agree after each sync and no text goes early", async () => {
  const skew = fc.constantFrom(0, 0, -12 * HOUR, -HOUR, 60_000, 12 * HOUR);
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(skew, skew, skew),
      historiesOf(Object.keys(STEPS)),
      async (skews, history) => void (await playAndSettle(skews, history)),
    ),
    { seed: 5, numRuns },
  );
});

test("with true clocks, the last text typed is shown, and only an edit, Undo or Restore brings a note back", async () => {
  // Restoring a backup takes back acts that no other device has seen.
  const names = Object.keys(STEPS).filter((name) => name !== "restoreBackup");
  await fc.assert(
    fc.asyncProperty(historiesOf(names), async (history) => {
      const { notes, lastText, lastDeleted } = await playAndSettle([0, 0, 0], history);
      expect(new Map(notes.map(({ id, deleted }) => [id, deleted]))).toEqual(lastDeleted);
      for (const { id, body, deleted } of notes) {
        if (!deleted && lastText.has(id)) expect(body).toBe(lastText.get(id));
      }
    }),
    { seed: 7, numRuns },
  );
});
