import { DAY, openLibrary } from "../../../test/support/library";
import { keepEarlierVersions, selectEarlierVersions } from "../library/earlier-version-rows";
import { deleteNotes, restoreNotes } from "./note-commands";

const YEAR = 365 * DAY;

/** A note in Recently deleted and an earlier version, both from day 0. */
async function setUp() {
  const library = await openLibrary();
  const { store, clock, add } = library;
  const [gone, live] = [await add("gone"), await add("live")];
  await deleteNotes(store, [gone.id]);
  await store.write((tx) =>
    keepEarlierVersions(tx, [
      { note: { ...live, body: "old" }, parts: ["body"], lostConflict: false },
    ]),
  );
  const dayZero = clock.time;
  async function startOn(...offsets) {
    for (const offset of offsets) {
      clock.time = dayZero + offset;
      await store.purgeTombstones();
    }
    const versions = await store.read(selectEarlierVersions, live.id);
    return [(await store.get(gone.id)).body, ...versions.map(({ body }) => body)].join(" ").trim();
  }
  return { ...library, gone, live, dayZero, startOn };
}

test.each([
  ["one start a year ahead", [YEAR]],
  ["many starts within a day, a year ahead", [YEAR, YEAR + 1000, YEAR + DAY - 1000]],
  ["a start a year ahead, then a true one", [YEAR, DAY, 2 * DAY]],
  ["two starts a year ahead with a true one between", [YEAR, DAY, YEAR + 2 * DAY]],
  ["a start a year ahead, and the first one that is truly due", [YEAR, 91 * DAY]],
  ["a start in the past", [-30 * YEAR, DAY]],
  ["starts before the 90 days are up", [88 * DAY, 89 * DAY, 90 * DAY]],
])("%s erases nothing", async (_, starts) => {
  expect(await (await setUp()).startOn(...starts)).toBe("gone old");
});

test.each([[[90 * DAY, 91 * DAY]], [[YEAR, 91 * DAY, 92 * DAY]]])(
  "two starts a day apart that both find it due erase it",
  async (starts) => {
    expect(await (await setUp()).startOn(...starts)).toBe("");
  },
);

test("a note that was found due, restored and deleted again has its 90 days anew", async () => {
  const { store, gone, startOn } = await setUp();
  await startOn(90 * DAY);
  await (await restoreNotes(store, [gone.id])).undo();
  expect(await startOn(92 * DAY, 94 * DAY)).toBe("gone");
});

test("a write under a wrong date does not misdate a later deletion", async () => {
  const { store, clock, edit, live, dayZero } = await setUp();
  clock.time += YEAR;
  await edit(live, { body: "from next year" });
  clock.time = dayZero + DAY;
  await deleteNotes(store, [live.id]);
  const [{ deleted_at }] = await store.read((sql) =>
    sql.all("SELECT deleted_at FROM notes WHERE id = ?", [live.id]),
  );
  expect(deleted_at).toBe(dayZero + DAY);
});

test.each([
  ["20 years", 20 * YEAR, 0],
  ["100 days", 100 * DAY, 0],
  ["100 days, in a library that is older than that,", 100 * DAY, YEAR],
  ["40 days", 40 * DAY, YEAR],
])("a note deleted while the clock was behind by %s has its 90 days", async (_, behind, age) => {
  const { store, clock, live, startOn } = await setUp();
  await startOn(age);
  clock.time -= behind;
  await deleteNotes(store, [live.id]);
  await startOn(age - behind, age + DAY, age + 3 * DAY, age + 89 * DAY, age + 90 * DAY);
  expect((await store.get(live.id)).body).toBe("live");
  await startOn(age + 92 * DAY, age + 94 * DAY);
  expect((await store.get(live.id)).body).toBe("");
});

test("a late change to a deleted note does not give it more days", async () => {
  const { store, gone, startOn } = await setUp();
  await startOn(DAY, 50 * DAY);
  await store.put({ ...(await store.get(gone.id)), source: "Renamed" });
  expect(await startOn(90 * DAY, 91 * DAY)).toBe("");
});
