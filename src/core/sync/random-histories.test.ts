import fc from "fast-check";
import { openOldDevices, syncEqual } from "../../../test/support/devices";
import { pick, STEPS } from "../../../test/support/history-steps";
import { DAY, openLibrary } from "../../../test/support/library";
import { takeBackup, versionsIn } from "../../../test/support/sync";
import { WOULD_CHANGE } from "../library/earlier-version-rows";
import { IS_RESCUED_TEXT } from "../library/erase";

const HOUR = DAY / 24;
const numRuns = Number(process.env.HISTORIES ?? 30);
const seed = Number(process.env.SEED ?? 5);

const all = ({ store }, query) => store.read((sql) => sql.all(query));

/**
 * Every text on a device, and its place: a "live" note, one in the "trash", a listed "conflict", or an
 * "earlier" version. A text that lost to a deletion is both in the trash and a conflict.
 */
function textsOn(device) {
  return all(
    device,
    `SELECT id, body, iif(deleted, 'trash', 'live') AS place FROM notes JOIN note_texts USING (seq)
     WHERE NOT ${IS_RESCUED_TEXT}
     UNION ALL
     SELECT note_id, body, iif(lost_conflict AND ${WOULD_CHANGE}, 'conflict', 'earlier')
     FROM earlier_versions AS version JOIN notes ON notes.id = note_id
     WHERE instr(parts, 'body')
        OR (instr(parts, 'deleted') AND body = (SELECT body FROM note_texts WHERE seq = notes.seq))`,
  );
}

const isLive = ({ place }) => place === "live";
const isInSight = ({ place }) => place === "live" || place === "conflict";
const isTyped = ({ body }) => /^(Text|Old) /.test(body);
const bodiesOf = (texts) => new Set(texts.map(({ body }) => body));

/** Three devices, and what the test remembers of their past. */
async function openWorld({ skews, isOld }) {
  let ids = 0;
  // Repeatable, and in no order, since lower ids and greater device ids win ties.
  function newId() {
    const digits = (Math.imul(++ids, 0x9e3779b1) >>> 0).toString(16).padStart(8, "0");
    return `${digits}-0000-4000-8000-0000${digits}`;
  }
  const devices = await (isOld
    ? openOldDevices({ newId })
    : Promise.all(skews.map(() => openLibrary({ newId }))));
  for (const [index, device] of devices.entries()) {
    const [texts, restore] = [await textsOn(device), await takeBackup(device)];
    Object.assign(device, { skew: skews[index], liveUntil: new Map(), texts, restore });
  }
  return {
    devices,
    newId,
    time: Date.UTC(2026, 0, 1),
    texts: 0,
    files: [],
    /** Typed texts that nobody has knowingly replaced or deleted, and the device of each. */
    owed: new Map(),
    lastText: new Map(),
    lastDeleted: new Map(),
  };
}

/** The steps in which a person replaces, deletes or brings back a text that is on their screen. */
const PERSONS_ACTS = [
  "add",
  "edit",
  "delete",
  "deleteAndErase",
  "restore",
  "undo",
  "restoreVersion",
  "restoreFromFile",
];
const ERASURES = ["erase", "deleteAndErase"];
/** These lose whatever was only on the one device. */
const ACCIDENTS = ["restoreBackup", "rescue", "rescueBetweenSyncs"];

/** Typed text stays shown or listed on some device, until a person replaces or deletes it there. */
function expectOwedTexts({ owed, devices }, name, before, after) {
  const inSight = bodiesOf(devices.flatMap((device) => device.texts.filter(isInSight)));
  const [stillLive, stillHere] = [bodiesOf(after.filter(isLive)), bodiesOf(after)];
  for (const text of before) {
    const isKnown =
      (PERSONS_ACTS.includes(name) && isLive(text) && !stillLive.has(text.body)) ||
      (ERASURES.includes(name) && !stillHere.has(text.body)) ||
      (ACCIDENTS.includes(name) && !inSight.has(text.body));
    // After a rescue, the person may have seen it in lower case.
    if (isKnown) owed.delete(text.body.replace(/^text/, "Text"));
  }
  for (const body of owed.keys()) if (!inSight.has(body)) throw new Error(`${name} hid "${body}".`);
}

/** A device keeps a replaced or deleted text for 90 days, and the loser of a conflict for good. */
function expectKeptTexts({ liveUntil, texts }, name, before, edited, now) {
  const kept = bodiesOf(texts);
  for (const text of before) {
    if (isLive(text)) liveUntil.set(text.body, now);
    const isDue = !isInSight(text) && now - (liveUntil.get(text.body) ?? 0) >= 90 * DAY;
    const mayGo =
      [...ERASURES, ...ACCIDENTS].includes(name) ||
      (name === "edit" && text.id === edited?.id && isLive(text)) ||
      (name === "undo" && !isTyped(text)) ||
      (name === "purge" && isDue);
    if (!mayGo && !kept.has(text.body)) throw new Error(`${name} lost "${text.body}".`);
  }
}

/** Notes the last text typed in each note, and whether the last word on it was to delete it. */
function remember({ lastText, lastDeleted }, name, before, after) {
  const notesIn = (texts) =>
    new Map(texts.filter((t) => isLive(t) || t.place === "trash").map((text) => [text.id, text]));
  const [was, is] = [notesIn(before), notesIn(after)];
  for (const id of new Set([...was.keys(), ...is.keys()])) {
    const [old, now] = [was.get(id), is.get(id)];
    // Erased before any other device had it, the last text may be gone for good.
    if (!now && old.body === lastText.get(id)) lastText.delete(id);
    if (!PERSONS_ACTS.includes(name)) continue;
    const isNewText = now && now.body !== old?.body && !["restoreFromFile", "undo"].includes(name);
    if (isNewText) lastText.set(id, now.body);
    // A grown file deletes notes too, so only typed ones are followed.
    if (name !== "add" && !lastDeleted.has(id)) continue;
    const [wasLive, isNowLive] = [old?.place === "live", now?.place === "live"];
    if (isNewText || wasLive !== isNowLive) lastDeleted.set(id, !isNowLive);
  }
}

async function takeStep(world, { name, at, n, m }) {
  world.time += 60_000;
  const { time, texts } = world;
  for (const each of world.devices) each.clock.time = time + each.skew;
  const device = world.devices[at];
  const { notes, types: everyType } = await versionsIn(device);
  const types = everyType.filter((type) => !type.deleted);
  const [live, deleted] = [false, true].map((is) => notes.filter((each) => each.deleted === is));
  const note = pick(live, n);
  const other = world.devices[(at + 1 + (n % 2)) % 3];
  // One note, or every note.
  const some = (m % 3 === 0 ? live : [note]).flatMap((each) => each?.id ?? []);
  const context = { world, device, other, note, some, types, n, m };
  await STEPS[name]({ ...context, type: pick(types, m), deleted: pick(deleted, n) });

  const before = device.texts;
  for (const each of [device, other]) {
    const textsBefore = each.texts;
    each.texts = await textsOn(each);
    expectKeptTexts(each, each === device ? name : `${name} elsewhere`, textsBefore, note, time);
  }
  if (world.texts > texts) world.owed.set(`Text ${texts}`, device);
  // A device that is put back keeps its id, so its next edits seem to follow those that it forgot.
  // What they replace is then kept for 90 days, and is no conflict. So is a text whose conflict the
  // device had listed, and has now forgotten.
  if (name === "restoreBackup") {
    device.liveUntil.clear();
    const kept = bodiesOf(device.texts);
    for (const [body, by] of world.owed)
      if (by === device && !kept.has(body)) world.owed.delete(body);
    const listed = (texts) => bodiesOf(texts.filter(({ place }) => place === "conflict"));
    for (const body of listed(before)) if (!listed(device.texts).has(body)) world.owed.delete(body);
  }
  expectOwedTexts(world, name, before, device.texts);
  remember(world, name, before, device.texts);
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
  ["export", 0, 0],
].map(([name, n, m]) => ({ name, at: 0, n, m }));

async function playAndSettle(start, history) {
  const world = await openWorld(start);
  const [a, b, c] = world.devices;
  for (const step of [...(start.isOld ? [] : OPENING), ...history]) await takeStep(world, step);
  // A note that comes back on a device brings the text that it had in Recently deleted there.
  for (const n of [1, 0, 1, 0]) await takeStep(world, { name: "sync", at: 1, n, m: 0 });
  await syncEqual(a, b);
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
  const common = { sync: 7, edit: 5, add: 2, undo: 2, createType: 1, bringIn: 1 };
  const more = Object.entries(common).flatMap(([name, times]) => Array(times).fill(name));
  const name = fc.constantFrom(...names, ...more);
  const step = fc.record({ name, at: fc.nat(2), n: fc.nat(11), m: fc.nat(11) });
  return fc.array(step, { maxLength: 60, size: "max" });
}

test.each([
  ["new libraries", false],
  ["libraries that 0.2.0 wrote", true],
])("from %s, with clocks 12 hours off, devices agree and lose no typed text", async (_, isOld) => {
  const skew = fc.constantFrom(0, 0, -12 * HOUR, -HOUR, 60_000, 12 * HOUR);
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(skew, skew, skew),
      historiesOf(Object.keys(STEPS)),
      async (skews, history) => void (await playAndSettle({ skews, isOld }, history)),
    ),
    { seed: seed + Number(isOld), numRuns },
  );
});

test("with true clocks, the last text typed is shown, and only an edit, Undo or Restore brings a note back", async () => {
  const names = Object.keys(STEPS).filter((name) => !ACCIDENTS.includes(name));
  await fc.assert(
    fc.asyncProperty(historiesOf(names), async (history) => {
      const { notes, lastText, lastDeleted } = await playAndSettle({ skews: [0, 0, 0] }, history);
      const byId = new Map(notes.map((note) => [note.id, note]));
      for (const [id, deleted] of lastDeleted) expect(byId.get(id)).toMatchObject({ deleted });
      for (const { id, body, deleted } of notes) {
        if (!deleted && lastText.has(id)) expect(body).toBe(lastText.get(id));
      }
    }),
    { seed: seed + 2, numRuns },
  );
});
