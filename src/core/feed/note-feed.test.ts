import fc from "fast-check";
import { openLibrary } from "../../../test/support/library";
import { deleteNotes } from "../notes/note-commands";
import { NO_FILTERS } from "../query/filters";
import { NoteFeed } from "./note-feed";
import { WINDOW_LIMIT } from "./note-window";

const idle = () => new Promise((resolve) => setImmediate(resolve));

async function feedOf(size) {
  const library = await openLibrary();
  for (let index = 0; index < size; index++) await library.add(`note ${index}`);
  const states = [];
  const feed = new NoteFeed(
    library.store,
    (state) => states.push(state),
    (error) => states.push(error),
  );
  const step = async (name) => {
    feed.request(name);
    await idle();
    return states.at(-1);
  };
  return { ...library, feed, states, step };
}

test("however it is scrolled, the window is a bounded run of the whole list", async () => {
  const { feed, step, bodies } = await feedOf(620);
  const moves = fc.array(fc.constantFrom("below", "below", "above", "refresh"), {
    minLength: 25,
    maxLength: 40,
  });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom("asc", "desc"), moves, async (sort, steps) => {
      const whole = await bodies({}, sort);
      feed.show(NO_FILTERS, sort);
      for (const name of steps) {
        const { window } = await step(name);
        const shown = window.notes.map((note) => note.body);
        const start = whole.indexOf(shown[0]);
        expect(shown).toEqual(whole.slice(start, start + shown.length));
        expect(shown.length).toBeLessThanOrEqual(WINDOW_LIMIT);
        expect(window.above?.body).toBe(whole[start - 1]);
        expect(window.hasMoreBelow).toBe(start + shown.length < whole.length);
      }
    }),
    { seed: 3, numRuns: 10 },
  );
});

test("when everything from the window down is deleted, the notes above come into it", async () => {
  const { store, feed, step } = await feedOf(400);
  feed.show(NO_FILTERS, "asc");
  for (let page = 0; page < 9; page++) await step("below");
  const { window } = await step("refresh");
  await deleteNotes(
    store,
    window.notes.map(({ id }) => id),
  );
  expect((await step("refresh")).window.notes.at(-1)).toEqual(window.above);
});

test("quick typing builds no backlog, and the last query's results come last", async () => {
  const { feed, states } = await feedOf(200);
  for (const search of ["n", "no", "note", "note 1", "note 19", "note 199"]) {
    feed.show({ ...NO_FILTERS, search }, "desc");
  }
  await idle();
  const uncounted = states.slice(0, -1);
  expect(uncounted.map(({ window }) => window.filters.search)).toEqual(["n", "note 199"]);
  expect(states.at(-1)).toMatchObject({ window: states[1].window, counts: { total: 1 } });
});

test("a search's notes come first, and its counts follow unless it has changed", async () => {
  const { feed, states } = await feedOf(20);
  feed.show(NO_FILTERS, "desc");
  await idle();
  feed.show({ ...NO_FILTERS, search: "1" }, "desc");
  feed.show({ ...NO_FILTERS, search: "19" }, "desc");
  await idle();
  const seen = states.map((state) => [state.window.notes.length, state.counts.total]);
  expect(seen).toEqual([
    [20, 20],
    [11, 20],
    [1, 20],
    [1, 1],
  ]);
  expect(states.map((state) => state.counting)).toEqual([false, true, true, false]);
});

test("a change keeps the notes and counts that it did not touch, as the same objects", async () => {
  const { feed, step, edit } = await feedOf(3);
  feed.show(NO_FILTERS, "desc");
  const before = await step("refresh");
  await edit(before.window.notes[1], { body: "changed" });
  const after = await step("refresh");
  const kept = after.window.notes.map((note, index) => note === before.window.notes[index]);
  expect(kept).toEqual([true, false, true]);
  expect(after.counts.byType).toBe(before.counts.byType);
  expect(after.start).toBe(before.start);
});

test("the list stays where it is for an empty search, and returns there after words", async () => {
  const { feed, states, step } = await feedOf(120);
  const show = async (filters, only) => {
    feed.show({ ...NO_FILTERS, ...filters }, "desc", only);
    await idle();
    const { window, start } = states.at(-1);
    return window.notes[start.index].body;
  };
  await show({});
  const scrolled = await step("below");
  feed.setTopNote(scrolled.window.notes[70]);
  await show({ search: "" });
  expect(states.at(-1)).toBe(scrolled);
  await show({ search: "1" });
  expect(await show({ search: "17" })).toBe("note 117");
  expect(await show({ search: "17" }, [scrolled.window.notes[0].id])).toBe("note 119");
  expect(await show({})).toBe("note 49");

  await show({ search: "1" });
  expect(await show({ sources: [""] })).toBe("note 119");
});

test("a failed read leaves no cards of the view before, and the next one reads the new view", async () => {
  const { store, feed, states, step, add } = await feedOf(3);
  await add("tides", { source: "Walden" });
  feed.show(NO_FILTERS, "desc");
  await idle();
  jest.spyOn(store, "list").mockRejectedValueOnce(new Error("disk"));
  feed.show({ ...NO_FILTERS, sources: ["Walden"] }, "desc");
  await idle();
  expect(states.at(-1)).toMatchObject({ failed: true, window: { notes: [] } });
  expect(await step("refresh")).toMatchObject({
    failed: false,
    window: { notes: [{ body: "tides" }] },
    counts: { total: 1 },
  });
});

test("what sources would add to a search follows its total, and goes with the search", async () => {
  const { feed, states, add } = await feedOf(2);
  await add("low tide", { source: "Field notes" });
  for (const search of [undefined, "note", undefined]) {
    feed.show({ ...NO_FILTERS, search }, "desc");
    await idle();
  }
  expect(states.map((state) => [state.counts.total, state.moreInSources])).toEqual([
    [3, 0],
    [3, 0],
    [2, 0],
    [2, 1],
    [3, 0],
  ]);
});

test("a list that opens on a search has its counts at once, and then what sources would add", async () => {
  const { feed, states, add } = await feedOf(2);
  await add("low tide", { source: "Field notes" });
  feed.show({ ...NO_FILTERS, search: "note" }, "desc");
  await idle();
  expect(states).toMatchObject([
    { counts: { total: 2 }, counting: false, moreInSources: 0 },
    { counts: { total: 2 }, counting: false, moreInSources: 1 },
  ]);
});
