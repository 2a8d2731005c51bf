import fc from "fast-check";
import { DAY, openLibrary, purgeTwice } from "../../../test/support/library";
import { plainFilter, searchesSources } from "../../../test/support/plain-filter";
import { moveSource, selectSources } from "../labels/sources";
import { deleteType, mergeType } from "../labels/type-commands";
import { NO_TYPE } from "../library/records";
import { deleteNotes, relabelNotes } from "../notes/note-commands";
import { countBySource, countByType, countForList, countMoreInSources } from "./counts";
import { NO_FILTERS } from "./filters";
import { checkSelection, selectIds } from "./note-query";

const START = Date.UTC(2026, 0, 1);
const SOURCES = ["", "Book", "Café", "播客"];
const WORDS =
  'rye Ryes CRÈME creme cafe book 播 绿茶 маяк 40% a_b axb a*b a?b [ab] "q" \\ 🍞 ｒｙｅ'.split(
    " ",
  );

const index = fc.nat(11);
const indexes = fc.array(index, { minLength: 1, maxLength: 4 });
const source = fc.constantFrom(...SOURCES);
const words = (maxLength) =>
  fc.array(fc.constantFrom(...WORDS), { minLength: 1, maxLength }).map((all) => all.join(" "));
const pick = (items, at) => items[at % items.length];

/** The slow, obvious library: an array of notes, and a write for each of the store's. */
class Model {
  notes = [];
  types = [];
  /** Where the notes of a merged or deleted type went. */
  successors = new Map();
  undos = [];
  purges = 0;

  live = () => this.notes.filter((note) => !note.deleted);
  typeAt = (at) => pick([null, ...this.types], at);
  liveAt = (ats) => [...new Set(ats.flatMap((at) => pick(this.live(), at) ?? []))];
  resolve = (id) => (this.successors.has(id) ? this.resolve(this.successors.get(id)) : id);

  matching(filters, inSources) {
    return plainFilter(this.notes, filters, inSources).sort((a, b) =>
      a.createdAt + a.id < b.createdAt + b.id ? -1 : 1,
    );
  }
}

const idsOf = (notes) => notes.map((note) => note.id);

async function relabel(model, store, notes, field, value) {
  const before = notes.filter((note) => note[field] !== value).map((note) => [note, note[field]]);
  const { undo } = await relabelNotes(store, idsOf(notes), { [field]: value });
  for (const note of notes) note[field] = value;
  model.undos.push(async () => {
    await undo();
    for (const [note, old] of before) {
      if (!note.erased && note[field] === value)
        note[field] = field === "typeId" ? model.resolve(old) : old;
    }
  });
}

const WRITES = {
  async save(model, library, { body, source, type, at }) {
    // Three instants in all, so that most notes tie with another.
    library.clock.time = START + (at[0] % 3);
    const typeId = model.typeAt(type);
    const createdAt = new Date(library.clock.time).toISOString();
    const { id } = await library.add(body, { source, type: typeId });
    model.notes.push({ id, body, source, typeId, createdAt, deleted: false });
  },
  async edit(model, library, { body, source, at }) {
    for (const note of model.liveAt(at.slice(0, 1))) {
      await library.edit(note, { body, source });
      Object.assign(note, { body, source });
    }
  },
  async delete(model, { store }, { at }) {
    const notes = model.liveAt(at);
    const { undo } = await deleteNotes(store, idsOf(notes));
    for (const note of notes) note.deleted = true;
    model.undos.push(async () => {
      await undo();
      for (const note of notes.filter((each) => !each.erased)) {
        Object.assign(note, { deleted: false, typeId: model.resolve(note.typeId) });
      }
    });
  },
  undo: (model) => model.undos.pop()?.(),
  retype: (model, { store }, { at, type }) =>
    relabel(model, store, model.liveAt(at), "typeId", model.typeAt(type)),
  resource: (model, { store }, { at, source }) =>
    relabel(model, store, model.liveAt(at), "source", source),
  async addType(model, library) {
    model.types.push(
      (await library.addType(`Type ${model.types.length + model.successors.size}`)).id,
    );
  },
  async mergeOrDeleteType(model, { store }, { type, at }) {
    const [from, into] = [model.typeAt(type), model.typeAt(at[0])];
    if (from === null || from === into) return;
    await (into === null ? deleteType(store, from) : mergeType(store, from, into));
    model.types = model.types.filter((id) => id !== from);
    model.successors.set(from, into);
    for (const note of model.live()) note.typeId = model.resolve(note.typeId);
  },
  async moveSource(model, { store }, { source, at }) {
    const from = pick(SOURCES.slice(1), at[0]);
    await moveSource(store, from, source);
    for (const note of model.notes) if (note.source === from) note.source = source;
  },
  async purge(model, { store, clock }) {
    clock.time = START + 100 * DAY * ++model.purges;
    await purgeTwice({ store, clock });
    for (const note of model.notes) note.erased = note.deleted;
  },
};

function countPer(notes, label) {
  const counts = new Map();
  for (const note of notes) counts.set(label(note), (counts.get(label(note)) ?? 0) + 1);
  return counts;
}

async function readAllPages(store, filters, sort, limit) {
  const notes = [];
  for (;;) {
    const page = await store.list(filters, sort, { after: notes.at(-1), limit });
    expect(page.length).toBeLessThanOrEqual(limit);
    notes.push(...page);
    if (page.length < limit) return notes;
  }
}

const shown = (notes) =>
  notes.map(({ id, body, typeId, source, createdAt }) => ({ id, body, typeId, source, createdAt }));

async function expectAgreement(model, store, filters, limit) {
  const inSources = searchesSources(model.notes, filters);
  const expected = model.matching(filters, inSources);
  const anyType = model.matching({ ...filters, typeIds: [] }, inSources);
  const anySource = model.matching({ ...filters, sources: [] }, inSources);
  const sources = await store.read(selectSources);
  expect({
    asc: shown(await readAllPages(store, filters, "asc", limit)),
    desc: shown(await readAllPages(store, filters, "desc", limit)),
    ids: (await store.read((sql) => selectIds(sql, filters))).sort(),
    types: await store.read((sql) => countByType(sql, filters)),
    more: await countMoreInSources(store, filters),
    bySource: await store.read((sql) => countBySource(sql, filters)),
    sources: new Map(sources.map(({ name, notes }) => [name, notes])),
  }).toEqual({
    asc: shown(expected),
    desc: shown(expected).reverse(),
    ids: idsOf(expected).sort(),
    types: {
      total: expected.length,
      byType: countPer(anyType, (note) => note.typeId ?? NO_TYPE),
    },
    more: model.matching(filters, true).length - expected.length,
    bySource: countPer(anySource, (note) => note.source),
    sources: countPer(
      model.live().filter((note) => note.source !== ""),
      (note) => note.source,
    ),
  });
}

/** The number beside each type and source, and beside "All", is what choosing it then shows. */
async function expectNumbersToBeShown(model, store, filters) {
  const shownWith = async (more) => (await store.read(selectIds, { ...filters, ...more })).length;
  const { total, byType } = await countForList(store, filters);
  const bySource = await store.read(countBySource, filters);
  expect(await shownWith({ typeIds: [] })).toBe([...byType.values()].reduce((a, b) => a + b, 0));
  for (const id of [NO_TYPE, ...model.types]) {
    const number = byType.get(id) ?? 0;
    expect(await shownWith({ typeIds: [id] })).toBe(number);
    if (filters.typeIds.length === 0 || filters.typeIds.includes(id)) continue;
    expect(await shownWith({ typeIds: [...filters.typeIds, id] })).toBe(total + number);
  }
  for (const source of SOURCES) {
    const number = bySource.get(source) ?? 0;
    expect(await shownWith({ sources: [source] })).toBe(number);
    if (filters.sources.length === 0 || filters.sources.includes(source)) continue;
    expect(await shownWith({ sources: [...filters.sources, source] })).toBe(total + number);
  }
}

const step = fc.record({
  write: fc.oneof(
    fc.constant("save"),
    fc.constantFrom(...Object.keys(WRITES)),
    fc.constantFrom(...Object.keys(WRITES)),
  ),
  body: words(5),
  source,
  type: index,
  at: indexes,
  view: fc.record({
    types: fc.array(index, { maxLength: 2 }),
    sources: fc.subarray(SOURCES),
    searchSources: fc.boolean(),
    limit: fc.integer({ min: 1, max: 5 }),
    // How much of the run's query is in the search field: it grows, shrinks, or stays over a write.
    typed: fc.array(fc.nat(8), { minLength: 1, maxLength: 3 }),
  }),
});

test("pages, counts, sources and search agree with an in-memory library after random writes", async () => {
  const history = fc.array(step, { minLength: 15, maxLength: 40, size: "max" });
  const property = fc.asyncProperty(words(2), history, async (query, steps) => {
    let ids = 0;
    // Scattered, so that the order of ids is not the order of saving.
    const newId = () =>
      `${((++ids * 7919) % 10_007).toString().padStart(8, "0")}-0000-4000-8000-000000000000`;
    const library = await openLibrary({ start: START, newId });
    const model = new Model();
    for (let types = 0; types < 3; types++) await WRITES.addType(model, library);

    for (const { write, view, ...input } of steps) {
      await WRITES[write](model, library, input);
      const typeIds = view.types.map((at) => model.typeAt(at) ?? NO_TYPE);
      for (const length of view.typed) {
        const search = [...query].slice(0, length).join("");
        const { sources, searchSources } = view;
        const filters = { typeIds, sources, search, searchSources };
        await expectAgreement(model, library.store, filters, view.limit);
        if (length === view.typed[0]) await expectNumbersToBeShown(model, library.store, filters);
      }
    }
    await library.store.close();
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test.each([1, 6000])(
  "a selection with %i unknown notes tells the gone from the hidden",
  async (length) => {
    const { add, store } = await openLibrary();
    const [rye, oats, deleted] = [await add("rye"), await add("oats"), await add("old rye")];
    await deleteNotes(store, [deleted.id]);
    const gone = [deleted.id, ...Array.from({ length }, (_, index) => `unknown ${index}`)];
    const filters = { ...NO_FILTERS, search: "rye" };
    await add("more rye");
    expect(await store.read(checkSelection, [rye.id, ...gone, oats.id], filters)).toEqual({
      gone,
      hidden: 1,
    });
  },
);
