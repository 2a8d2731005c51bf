import fc from "fast-check";
import { DAY, openLibrary } from "../../../test/support/library";
import {
  exportText,
  fileOf,
  syncDirectly,
  takeBackup,
  versionsIn,
} from "../../../test/support/sync";
import { importNotes } from "../backup/import-notes";
import { moveSource } from "../labels/sources";
import { deleteType, mergeType, restyleType, typeNamed } from "../labels/type-commands";
import { deleteNotes, relabelNotes, restoreNotes } from "../notes/note-commands";

const HOUR = DAY / 24;
const NAMES = ["Idea", "idea", "Quote", "To-do"];
const SOURCES = ["", "Book", "Radio"];
const numRuns = Number(process.env.HISTORIES ?? 150);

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
  return { devices, time: Date.UTC(2026, 0, 1), texts: 0, files: [], lastActs: new Map() };
}

async function syncAndCompare(host, joiner) {
  await syncDirectly(host, joiner);
  expect(await versionsIn(joiner)).toEqual(await versionsIn(host));
}

/** Each returns the notes that a person acted on. A step with nothing to act on does nothing. */
const STEPS = {
  add: async ({ world, device, type, m }) => [
    await device.add(`text ${world.texts++}`, { type: type?.id ?? null, source: pick(SOURCES, m) }),
  ],
  edit: async ({ world, device, note }) =>
    note && [await device.edit(note, { body: `text ${world.texts++}` })],
  delete: async ({ device, note }) =>
    note && (await deleteNotes(device.store, [note.id])) && [note],
  undo: async ({ device, deleted }) =>
    deleted && (await restoreNotes(device.store, [deleted.id])) > 0 && [deleted],
  retype: async ({ device, note, type }) =>
    note &&
    (await relabelNotes(device.store, [note.id], { typeId: type?.id ?? null })).count > 0 && [note],
  createType: async ({ device, n }) => void (await device.addType(pick(NAMES, n))),
  async renameType({ device, type, types, n }) {
    const name = pick(NAMES, n);
    if (type && !typeNamed(types, name))
      await restyleType(device.store, type.id, { ...type, name });
  },
  async mergeType({ device, type, types, n }) {
    if (type !== pick(types, n)) await mergeType(device.store, type.id, pick(types, n).id);
  },
  deleteType: ({ device, type }) => type && deleteType(device.store, type.id),
  renameSource: ({ device, n }) => moveSource(device.store, "Book", pick(SOURCES, n)),
  export: async ({ world, device }) => void world.files.push(await exportText(device)),
  async import({ world, device, n }) {
    if (world.files.length > 0) await importNotes(device.store, fileOf(pick(world.files, n)));
  },
  purge: ({ device }) => device.store.purgeTombstones(),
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
  restoreBackup: ({ device }) => device.restore(),
};

async function textsOn(device) {
  const rows = await all(
    device,
    `SELECT body, deleted = 0 AS live, 0 AS lost FROM notes WHERE body <> ''
     UNION ALL SELECT body, 0, lost_conflict AND note_id IN (SELECT id FROM notes WHERE deleted = 0)
     FROM earlier_versions`,
  );
  return { rows, has: (body) => rows.some((row) => row.body === body) };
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

  const context = { world, device, other, note, types, n, m };
  const acted = await STEPS[name]({ ...context, type: pick(types, m), deleted: choose(true) });
  for (const { id } of acted || []) world.lastActs.set(id, await device.store.get(id));

  for (const [index, each] of world.devices.entries()) {
    const after = await textsOn(each);
    for (const { body, live, lost } of before[index].rows) {
      if (live) each.liveUntil.set(body, now);
      const itsTimeCame = !live && !lost && now - (each.liveUntil.get(body) ?? 0) >= 90 * DAY;
      const mayGo =
        each === device &&
        (name === "restoreBackup" ||
          (name === "edit" && body === note?.body) ||
          (name === "purge" && itsTimeCame));
      if (!mayGo && !after.has(body)) throw new Error(`${name} lost "${body}" on device ${index}.`);
    }
  }
}

async function playAndSettle(skews, history) {
  const world = await openWorld(skews);
  const [a, b, c] = world.devices;
  for (const step of history) await takeStep(world, step);
  await syncAndCompare(a, b);
  await syncAndCompare(b, c);
  await syncAndCompare(a, b);
  expect(await versionsIn(c)).toEqual(await versionsIn(a));

  const { notes, types } = await versionsIn(a);
  const live = types.filter((type) => !type.deleted);
  expect(new Set(live.map((type) => type.name.toLowerCase())).size).toBe(live.length);
  const typeIds = [null, ...live.map((type) => type.id)];
  expect(notes.filter((note) => !typeIds.includes(note.typeId))).toEqual([]);
  await Promise.all(world.devices.map((device) => device.store.close()));
  return { notes, lastActs: world.lastActs };
}

function historiesOf(names) {
  const common = ["add", "edit", "edit", "edit", "sync", "sync", "sync", "sync", "createType"];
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

test("with true clocks, the newest act on each note wins everywhere", async () => {
  // Restoring a backup takes back acts that no other device has seen.
  const names = Object.keys(STEPS).filter((name) => name !== "restoreBackup");
  const shown = ({ id, deleted, body }) => [id, deleted ? null : body];
  await fc.assert(
    fc.asyncProperty(historiesOf(names), async (history) => {
      const { notes, lastActs } = await playAndSettle([0, 0, 0], history);
      expect(new Map(notes.map(shown))).toEqual(new Map([...lastActs.values()].map(shown)));
    }),
    { seed: 7, numRuns },
  );
});
