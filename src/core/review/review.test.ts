import { createHash } from "node:crypto";
import { openLibrary } from "../../../test/support/library";
import { NO_TYPE } from "../library/records";
import { deleteNotes } from "../notes/note-commands";
import { NO_FILTERS } from "../query/filters";
import { pickNote } from "./pick-note";
import { ReviewSession } from "./review-session";

const SIZES = Array.from({ length: 12 }, (_, index) => index + 1);

function seeded(seed: string) {
  let draws = 0;
  return () => createHash("sha256").update(`${seed} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
}

async function libraryOf(size: number) {
  const library = await openLibrary();
  for (let index = 0; index < size; index++) await library.add(`note ${index}`);
  const notes = await library.store.list(NO_FILTERS, "asc", { limit: size });
  return { ...library, notes, ids: notes.map((note) => note.id) };
}

/** The pick for each of `slices` equal parts of the range from 0 to 1. */
async function sweep(store, filters, recentIds, slices) {
  const picked = [];
  for (let slice = 0; slice < slices; slice++) {
    const random = () => (slice + 0.5) / slices;
    picked.push((await store.read((sql) => pickNote(sql, filters, recentIds, random))).note);
  }
  return picked;
}

describe.each(SIZES)("with %i notes", (size) => {
  const window = Math.min(10, size - 1);

  test(`each note outside the last ${window} has exactly the same chance`, async () => {
    const { store, ids } = await libraryOf(size);
    for (let shown = 0; shown <= size; shown++) {
      const eligible = ids.slice(Math.min(shown, window));
      const picked = await sweep(store, NO_FILTERS, ids.slice(0, shown), eligible.length);
      expect(picked.map((note) => note.id).sort()).toEqual(eligible.sort());
    }
  });

  test(`a seeded session shows all evenly, and repeats after ${window} others but no sooner`, async () => {
    const { store, ids } = await libraryOf(size);
    const session = new ReviewSession(store, seeded(`size ${size}`));
    const shown = [];
    while (shown.length < size * 100) shown.push((await session.next(NO_FILTERS)).note.id);

    const gaps = shown.map((id, at) => shown.indexOf(id, at + 1) - at - 1).filter((n) => n >= 0);
    expect(Math.min(...gaps)).toBe(window);
    for (const id of ids) {
      expect(Math.abs(shown.filter((other) => other === id).length - 100)).toBeLessThan(10);
    }
  });
});

test("only live notes that pass the type, the source and the search are picked", async () => {
  const { store, add, addType, bodies } = await openLibrary();
  const idea = (await addType("Idea")).id;
  for (const type of [idea, null]) {
    for (const source of ["Book", ""]) {
      for (const word of ["rye", "oat", "gone"]) {
        await add(`${word} ${type} ${source}`, { type, source });
      }
    }
  }
  const gone = await store.list({ ...NO_FILTERS, search: "gone" }, "asc");
  const goneIds = gone.map((note) => note.id);
  await deleteNotes(store, goneIds);

  for (const typeIds of [[], [idea], [idea, NO_TYPE]]) {
    for (const sources of [[], ["Book"], [""]]) {
      for (const search of ["", "rye"]) {
        const filters = { typeIds, sources, search };
        const expected = await bodies(filters);
        const picked = await sweep(store, filters, goneIds, expected.length);
        expect(picked.map((note) => note.body).sort()).toEqual(expected.sort());
      }
    }
  }
});

test("steps asked for all at once still give distinct notes, in order", async () => {
  const { store } = await libraryOf(5);
  const session = new ReviewSession(store, () => 0);
  const states = await Promise.all([1, 2, 3, 4, 5].map(() => session.next(NO_FILTERS)));
  expect(new Set(states.map((state) => state.note.id)).size).toBe(5);
  expect(states.map((state) => state.turn)).toEqual([1, 2, 3, 4, 5]);
});

test("the note on show follows an edit, and gives way once it is deleted or stops passing", async () => {
  const { store, edit } = await libraryOf(3);
  const filters = { ...NO_FILTERS, search: "note" };
  const session = new ReviewSession(store);
  const first = await session.current(filters);

  await edit(first.note, { body: "note, reworded" });
  const edited = await session.current(filters);
  expect(edited).toMatchObject({ note: { body: "note, reworded" }, turn: first.turn, total: 3 });

  await edit(edited.note, { body: "something else" });
  const second = await session.current(filters);
  expect(second.note.id).not.toBe(first.note.id);

  await deleteNotes(store, [second.note.id]);
  const last = await session.current(filters);
  expect(last).toMatchObject({ note: { deleted: false }, total: 1, repeated: false });
  expect(await session.next(filters)).toMatchObject({ note: last.note, repeated: true });

  await deleteNotes(store, [last.note.id]);
  expect(await session.current(filters)).toMatchObject({ note: null, total: 0 });
});
