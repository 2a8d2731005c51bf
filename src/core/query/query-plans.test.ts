import { randomUUID } from "node:crypto";
import BetterSqlite3 from "better-sqlite3";
import { openLibrary } from "../../../test/support/library";
import { tempDatabase } from "../../../test/support/temp-database";
import { watchedDriver } from "../../../test/support/watched-driver";
import { selectDuplicate } from "../capture/duplicates";
import { moveSource, selectSources } from "../labels/sources";
import { mergeType } from "../labels/type-commands";
import { NO_TYPE, type Note, toInstant } from "../library/records";
import { selectDeleted } from "../notes/deleted-pages";
import { deleteNotes, relabelNotes } from "../notes/note-commands";
import { countBySource, countByType, countForList } from "./counts";
import { NO_FILTERS } from "./filters";
import { PAGE_SIZE } from "./note-query";
import { prepareSearch } from "./search/upkeep";

const NOTES = 3000;

let driver: ReturnType<typeof watchedDriver>;
let library: Awaited<ReturnType<typeof openLibrary>>;
let types: string[];
let notes: Note[];

beforeEach(async () => {
  driver = watchedDriver(tempDatabase());
  library = await openLibrary({ driver });
  types = [(await library.addType("Idea")).id, (await library.addType("Quote")).id];
  notes = Array.from({ length: NOTES }, (_, index) => ({
    id: randomUUID(),
    body: `note ${index}`,
    typeId: types[index % 3] ?? null,
    source: index % 2 ? "Book" : "",
    createdAt: toInstant(index),
    updatedAt: toInstant(index),
    deleted: false,
    deviceId: "other",
  }));
  await library.store.applyMerge([], notes);
});

afterEach(() => library.store.close());

async function statementsOf(job) {
  const statements = [];
  driver.watcher = (text, params) => statements.push({ text, params });
  await job();
  driver.watcher = () => {};
  return statements;
}

/** The steps of every statement that `job` runs which read a stored note, its text or an index. */
async function noteReadsOf(job) {
  const steps = [];
  for (const { text, params } of await statementsOf(job)) {
    // A change to much of the library builds indexes anew, which has no plan.
    if (/^(DROP|CREATE) INDEX/.test(text)) continue;
    steps.push(...(await driver.real.all(`EXPLAIN QUERY PLAN ${text}`, params)));
  }
  return steps.map((step) => step.detail).filter((step) => /^\w+ (notes|note_search)\b/.test(step));
}

/** How many index entries a page's statement looks at, counted by a term added to its condition. */
async function entriesReadBy(job) {
  const [{ text, params }] = await statementsOf(job);
  const connection = new BetterSqlite3(tempDatabase(), { readonly: true });
  let entries = 0;
  connection.function("counted", (_seq) => ++entries);
  connection.prepare(text.replace("deleted = 0", "deleted = 0 AND counted(seq)")).all(params);
  connection.close();
  return entries;
}

const BY_SEQ = "SEARCH notes USING INTEGER PRIMARY KEY (rowid=?)";
const BY_TYPE = "notes_by_type (type_id=?";
const BY_LABELS = "notes_by_labels (source=? AND type_id=?";

// The last column is how many runs of the index are merged: one for each type.
const SHAPES = [
  ["no filter", () => ({}), "notes_by_date", 1],
  ["one type", () => ({ typeIds: [types[0]] }), BY_TYPE, 1],
  ["no type", () => ({ typeIds: [NO_TYPE] }), BY_TYPE, 1],
  ["several types", () => ({ typeIds: [...types, NO_TYPE] }), BY_TYPE, 3],
  ["a source", () => ({ sources: ["Book"] }), BY_LABELS, 3],
  ["no source", () => ({ sources: [""] }), BY_LABELS, 3],
  ["a type and a source", () => ({ typeIds: [types[0]], sources: ["Book"] }), BY_LABELS, 1],
  ["several types and a source", () => ({ typeIds: types, sources: ["Book"] }), BY_LABELS, 2],
];

describe.each(SHAPES)("with %s", (_name, shape, index, runs) => {
  const filters = (more = {}) => ({ ...NO_FILTERS, ...shape(), ...more });

  test("every page comes from its index, and stops within a page of each type", async () => {
    for (const sort of ["asc", "desc"]) {
      for (const after of [undefined, notes[NOTES / 2]]) {
        const page = () => library.store.list(filters(), sort, { after });
        const reads = await noteReadsOf(page);
        expect(reads).toEqual([BY_SEQ, expect.stringContaining(`INDEX ${index}`)]);
        if (after) expect(reads[1]).toMatch(/^SEARCH .*\(created_at,id\)[<>]/);

        const entries = await entriesReadBy(page);
        expect(entries).toBeGreaterThanOrEqual(PAGE_SIZE);
        // The cursor's own entry and the first one past the page are read too.
        expect(entries).toBeLessThanOrEqual(runs * (PAGE_SIZE + 2));
      }
    }
  });

  test("counts and the list of sources read no note", async () => {
    const reads = await noteReadsOf(async () => {
      await library.store.read((sql) => countByType(sql, filters()));
      await library.store.read((sql) => countBySource(sql, filters()));
      await library.store.read(selectSources);
    });
    expect(reads).toEqual([]);
  });

  test("a search scans neither the notes nor their text", async () => {
    const searching = filters({ search: "note 1" });
    const reads = await noteReadsOf(async () => {
      const page = await library.store.list(searching, "desc");
      await library.store.list(searching, "desc", { after: page.at(-1) });
      await library.store.read((sql) => countByType(sql, searching));
      await library.store.read((sql) => countBySource(sql, searching));
    });
    expect(reads).toContain("SEARCH note_search USING INTEGER PRIMARY KEY (rowid>? AND rowid<?)");
    expect(reads.filter((step) => step.startsWith("SCAN"))).toEqual([]);
  });
});

test.each([
  ["note", 2],
  ["rye", 1],
])(
  "while the library is unchanged, a page and the counts of %j take %i statements",
  async (search, count) => {
    await prepareSearch(library.store);
    await library.bodies({ search: "wheat" });
    const filters = { ...NO_FILTERS, search };
    const statements = await statementsOf(async () => {
      await library.store.list(filters, "desc");
      await countForList(library.store, filters);
    });
    expect(statements).toHaveLength(count);
  },
);

test.each([
  ["opening a note", () => library.store.get(notes[0].id)],
  ["saving", () => library.add("new", { type: types[0], source: "Book" })],
  ["editing", () => library.edit(notes[0], { body: "changed" })],
  [
    "looking for a duplicate",
    () => library.store.read((sql) => selectDuplicate(sql, "", "note 1")),
  ],
  ["deleting and undoing", async () => (await deleteNotes(library.store, [notes[0].id])).undo()],
  ["relabelling", () => relabelNotes(library.store, [notes[0].id], { source: "Talk" })],
  ["merging a type", () => mergeType(library.store, types[0], types[1])],
  ["moving a source", () => moveSource(library.store, "Book", "Talk")],
  ["listing the trash", () => library.store.read((sql) => selectDeleted(sql, PAGE_SIZE))],
  ["purging", () => library.store.purgeTombstones()],
  ["listing changes", () => library.store.changedSince(toInstant(library.clock.time))],
])("%s scans no live notes", async (_name, job) => {
  const reads = await noteReadsOf(job);
  expect(reads).not.toEqual([]);
  expect(reads.filter((step) => /^SCAN (?!.*notes_in_trash)/.test(step))).toEqual([]);
});
