import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { openLibrary } from "../../../test/support/library";
import { NoteFeed } from "../feed/note-feed";
import { toInstant } from "../library/records";
import { NO_FILTERS } from "./filters";
import { cursorAbove, selectMonths } from "./months";

const idle = () => new Promise((resolve) => setImmediate(resolve));
const monthOf = (time) => `${new Date(time).getFullYear()}/${new Date(time).getMonth()}`;

async function libraryWithNotesAt(times) {
  const { store } = await openLibrary();
  const notes = times.map((time, index) => ({
    id: randomUUID(),
    body: index % 3 ? "rye" : "oats",
    typeId: null,
    source: index % 2 ? "Book" : "",
    createdAt: toInstant(time),
    updatedAt: toInstant(0),
    deleted: index % 7 === 6,
    deviceId: "other",
  }));
  await store.applyMerge([], notes);
  return store;
}

// Most are within a millisecond of the turn of a month.
const time = fc
  .tuple(fc.integer({ min: 0, max: 30 }), fc.constantFrom(-1, 0, 1, 1e9))
  .map(([month, offset]) => new Date(2023, month).getTime() + offset);

test("the months are those of the list, and each opens at its first note", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(time, { maxLength: 300, size: "max" }),
      fc.constantFrom({}, { sources: ["Book"] }, { search: "rye" }),
      fc.constantFrom("asc", "desc"),
      async (times, chosen, sort) => {
        const store = await libraryWithNotesAt(times);
        const filters = { ...NO_FILTERS, ...chosen };
        const whole = await store.list(filters, sort, { limit: 1000 });
        const months = await store.read(selectMonths, filters, sort);
        expect(months.flatMap(({ start, notes }) => Array(notes).fill(monthOf(start)))).toEqual(
          whole.map(({ createdAt }) => monthOf(createdAt)),
        );

        const states = [];
        const feed = new NoteFeed(
          store,
          (state) => states.push(state),
          (error) => states.push(error),
        );
        feed.show(filters, sort);
        let before = 0;
        for (const month of months) {
          feed.goTo(cursorAbove(month, sort));
          await idle();
          const { window, start } = states.at(-1);
          const from = before - start.index;
          const to = from + window.notes.length;
          expect(window.notes.map(({ id }) => id)).toEqual(
            whole.slice(from, to).map(({ id }) => id),
          );
          expect(window.above?.id).toBe(whole[from - 1]?.id);
          expect(window.hasMoreBelow).toBe(to < whole.length);
          before += month.notes;
        }
        await store.close();
      },
    ),
    { seed: 15, numRuns: 10 },
  );
});

test("dates far from today have their own months", async () => {
  const dates = ["0050-06-15", "1969-12-15", "9999-01-15"];
  const store = await libraryWithNotesAt(dates.map(Date.parse));
  const months = await store.read(selectMonths, NO_FILTERS, "asc");
  expect(months.map(({ start }) => monthOf(start))).toEqual(["50/5", "1969/11", "9999/0"]);
});
