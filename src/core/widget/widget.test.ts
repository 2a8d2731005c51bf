import { randomUUID } from "node:crypto";
import { openNodeSqlite } from "@/platform/node/sqlite";
import { openLibrary } from "../../../test/support/library";
import { writeNotes } from "../library/note-rows";
import { NO_TYPE } from "../library/records";
import { deleteNotes, relabelNotes } from "../notes/note-commands";
import { NO_FILTERS } from "../query/filters";
import { DEFAULT_SETTINGS } from "../settings/settings";
import { MOST_ROWS_READ, sampleIds } from "./sample";
import { afterTick, parseSnapshot, showAnother } from "./snapshot";
import { SAMPLE_SIZE, takeSnapshot } from "./take-snapshot";

const MINUTE = 60_000;
const NONE = parseSnapshot(null);
const LATEST = { widgetMode: "latest" };

const take = ({ store }, settings = {}, previous = NONE) =>
  takeSnapshot(store, { ...DEFAULT_SETTINGS, ...settings }, previous);
const shown = (snapshot) => snapshot.notes[0]?.text;

async function libraryOf(...bodies) {
  const library = await openLibrary();
  for (const body of bodies) await library.add(body);
  return library;
}

async function fill(library, count, fields = () => ({})) {
  const note = await library.add("first");
  const notes = Array.from({ length: count }, (_, i) => ({
    ...note,
    id: randomUUID(),
    ...fields(i),
  }));
  await library.store.write((tx) => writeNotes(tx, notes));
  return notes;
}

test.each([null, "", "{", '{"notes":[{"id":1}]}'])("the stored snapshot %j is empty", (stored) => {
  expect(parseSnapshot(stored).notes).toEqual([]);
});

test("the widget shows a passage and its comment, without the references", async () => {
  const library = await libraryOf("Tides.\n\n✎ So true.\n\n#sea\nPage 3\nhttps://example.org/");
  expect(shown(await take(library))).toBe("Tides.\n\n✎ So true.");
});

test("the note on show stays through other changes, and follows its own edit", async () => {
  const library = await libraryOf("a", "b", "c", "d", "e");
  const before = await take(library);
  await library.add("f");
  const idea = await library.addType("Idea");
  await library.edit(await library.store.get(before.notes[0].id), { body: "new", type: idea.id });
  const after = await take(library, {}, before);
  expect(after.notes[0]).toEqual({
    id: before.notes[0].id,
    text: "new",
    type: { name: "Idea", color: idea.color },
  });
  expect(after.shownAt).toBe(before.shownAt);
});

test("a note that loses the chosen type leaves, and other types are told from no notes", async () => {
  const library = await libraryOf("plain");
  const idea = await library.addType("Idea");
  const note = await library.add("typed", { type: idea.id });
  expect(shown(await take(library, { widgetTypeId: NO_TYPE }))).toBe("plain");
  const before = await take(library, { widgetTypeId: idea.id });
  expect(before.notes.map((each) => each.text)).toEqual(["typed"]);
  await relabelNotes(library.store, [note.id], { typeId: null });
  const after = await take(library, { widgetTypeId: idea.id }, before);
  expect(after).toMatchObject({ notes: [], hasOtherTypes: true });
});

test("latest follows each new note and deletion, and comes back after a refresh", async () => {
  const library = await libraryOf("a", "b");
  let snapshot = await take(library, LATEST);
  expect(shown(snapshot)).toBe("b");
  const note = await library.add("c");
  snapshot = await take(library, LATEST, snapshot);
  expect(shown(snapshot)).toBe("c");
  await deleteNotes(library.store, [note.id]);
  snapshot = showAnother(await take(library, LATEST, snapshot), 0);
  expect(shown(snapshot)).toBe("a");
  snapshot = afterTick(snapshot, 60 * MINUTE);
  expect(shown(snapshot)).toBe("b");
  expect(shown(afterTick(snapshot, 120 * MINUTE))).toBe("b");
});

test("refreshing shows every note before any comes again", async () => {
  let snapshot = await take(await libraryOf("a", "b", "c", "d"));
  const seen = [];
  for (let turn = 0; turn < 4; turn++) {
    seen.push(shown(snapshot));
    snapshot = showAnother(snapshot, 0);
  }
  expect(seen.sort()).toEqual(["a", "b", "c", "d"]);
});

test.each([
  [30, [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]],
  [60, [2, 4, 6, 8, 10, 12]],
  [180, [6, 12]],
])(
  "at %i minutes the note changes on the right ticks, early or late",
  async (minutes, expected) => {
    let snapshot = await take(await libraryOf("a", "b"), { widgetRefreshMin: minutes });
    const start = snapshot.shownAt;
    const changes = [];
    for (let tick = 1; tick <= 12; tick++) {
      const next = afterTick(snapshot, start + (tick * 30 + ((tick % 3) - 1) * 4) * MINUTE);
      if (shown(next) !== shown(snapshot)) changes.push(tick);
      snapshot = next;
    }
    expect(changes).toEqual(expected);
  },
);

test("a clock that was set back does not freeze the widget", async () => {
  const snapshot = await take(await libraryOf("a", "b"));
  expect(shown(afterTick(snapshot, snapshot.shownAt - 600 * MINUTE))).not.toBe(shown(snapshot));
});

test("an emoji across the cut is absent, never half", async () => {
  const start = "a".repeat(499);
  expect(shown(await take(await libraryOf(`${start}👩‍👩‍👧 and more`)))).toBe(`${start}…`);
});

test("the largest snapshot is under 400 kB", async () => {
  const library = await openLibrary();
  const type = await library.addType("🌊".repeat(40));
  // JSON spends six bytes on a control character, more than on any other.
  await fill(library, 300, () => ({ body: `a${"\u0001".repeat(19_999)}`, typeId: type.id }));
  const snapshot = await take(library);
  expect(snapshot.notes.length).toBeGreaterThanOrEqual(SAMPLE_SIZE);
  expect(Buffer.byteLength(JSON.stringify(snapshot))).toBeLessThan(400_000);
});

test("a large library is sampled evenly, from live notes of the type", async () => {
  const driver = openNodeSqlite(":memory:");
  const library = await openLibrary({ driver });
  const { id: typeId } = await library.addType("Idea");
  const count = MOST_ROWS_READ * 3;
  const notes = await fill(library, count, (i) => ({
    typeId: i % 3 === 0 ? null : typeId,
    deleted: i % 5 === 0,
  }));
  const place = new Map(notes.map((note, index) => [note.id, index]));
  const quarters = [0, 0, 0, 0];
  for (let round = 0; round < 40; round++) {
    const ids = await sampleIds(driver, { ...NO_FILTERS, typeIds: [typeId] }, SAMPLE_SIZE);
    expect(new Set(ids).size).toBe(SAMPLE_SIZE);
    const places = ids.map((id) => place.get(id));
    expect(places.filter((index) => index % 3 === 0 || index % 5 === 0)).toEqual([]);
    for (const index of places) quarters[Math.floor((index * 4) / count)]++;
  }
  // 1,000 each is expected, and 200 is over seven standard deviations.
  for (const quarter of quarters) expect(Math.abs(quarter - 1000)).toBeLessThan(200);
});

test("links are short and boxes are drawn, so a long link crowds out no words", async () => {
  const library = await libraryOf(`[ ] https://example.org/rye?from=${"x".repeat(900)} bake`);
  expect(shown(await take(library))).toBe("☐ example.org/rye… bake");
});
