import { fireEvent, screen, within } from "@testing-library/react-native";
import { NoteStore } from "@/core/note-store";
import { deleteNotes } from "@/core/notes/note-commands";
import { getStringAsync } from "../native/expo-clipboard";
import {
  answer,
  cardTexts,
  pressBack,
  renderApp,
  restartApp,
  settle,
  tap,
  type,
  withLibrary,
} from "../support/render-app";

const sourceControl = () => screen.getByRole("button", { name: "Filter by source" });
const namesOf = (role, name) =>
  screen.getAllByRole(role, { name }).map((control) => control.props.accessibilityLabel);

async function renderShelf() {
  await withLibrary(async ({ add, addType, clock }) => {
    const quote = await addType("Quote");
    const shelf = [
      [2024, 11, "Tides keep no diary.", "Walden"],
      [2025, 2, "I went to the woods.", "Walden"],
      [2025, 2, "A heron stood still.", "Émile"],
      [2025, 4, "Read Walden again.", "Zola"],
    ];
    for (const [year, month, body, source] of shelf) {
      clock.time = Math.max(new Date(year, month, 9).getTime(), year > 2024 ? clock.time : 0);
      await add(body, { source, type: source === "Walden" ? quote.id : null });
    }
  });
  await renderApp();
}

test("an empty library shows no filter bar", async () => {
  await renderApp();
  expect(screen.queryByTestId("type-filter")).toBeNull();
  expect(screen.queryByRole("button", { name: "Filter by source" })).toBeNull();
});

test("the months follow the filters and the order", async () => {
  await renderShelf();
  await tap("Go to month");
  expect(namesOf("button", /^\w+ 20\d\d \d/)).toEqual([
    "May 2025 1",
    "March 2025 2",
    "December 2024 1",
  ]);
  await tap("Close");
  await tap(/^Quote \d/, "checkbox");
  await tap("Newest first");
  await tap("Go to month");
  expect(namesOf("button", /^\w+ 20\d\d \d/)).toEqual(["December 2024 1", "March 2025 1"]);
  await tap(/^March 2025/);
  expect(screen.getByRole("button", { name: "Go to month" })).toHaveTextContent("March 2025");
});

test("the source list keeps the order that was chosen for it", async () => {
  const sources = () => namesOf("button", /^(Walden|Émile|Zola) \d/);
  await renderShelf();
  await tap("Filter by source");
  expect(sources()).toEqual(["Zola 1", "Émile 1", "Walden 2"]);
  await tap("Count", "radio");
  expect(sources()).toEqual(["Walden 2", "Zola 1", "Émile 1"]);
  await tap("Name", "radio");
  await restartApp();
  await tap("Filter by source");
  expect(sources()).toEqual(["Émile 1", "Walden 2", "Zola 1"]);
});

test("a note's source leads to all of its notes, and clears in one tap", async () => {
  await renderShelf();
  await tap("Search");
  await type("Search notes", "woods");
  await tap(/I went to the/);
  fireEvent.press(within(screen.getByTestId("byline")).getByRole("button", { name: "Walden" }));
  await settle();
  expect(screen.queryByTestId("note-body")).toBeNull();
  expect(cardTexts()).toEqual(["I went to the woods.", "Tides keep no diary."]);
  await tap("Clear source filter");
  expect(cardTexts()).toHaveLength(4);
});

test("a selection keeps the search in view, and ends with its last untick only after a long press", async () => {
  await renderShelf();
  await tap("Search");
  await type("Search notes", "heron");
  await tap("Select");
  for (const count of [1, 0]) {
    await tap(/stood still/, "checkbox");
    expect(screen.getByText(`${count} selected`)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText("Search notes")).toHaveDisplayValue("heron");
  await tap("End selection");
  fireEvent(screen.getByTestId("note-card"), "longPress");
  await tap(/stood still/, "checkbox");
  expect(screen.queryByText(/selected/)).toBeNull();
});

test("several sources are chosen by boxes or by a search, and last through a restart", async () => {
  await renderShelf();
  await tap("Filter by source");
  await tap("Zola", "checkbox");
  await tap("Émile", "checkbox");
  await restartApp();
  expect(sourceControl()).toHaveTextContent("2 sources");
  expect(screen.getByTestId("note-count")).toHaveTextContent("2 notes");
  await tap("Go to month");
  expect(namesOf("button", /^\w+ 20\d\d \d/)).toEqual(["May 2025 1", "March 2025 1"]);
  await tap("Close");

  await tap("Clear source filter");
  await tap("Filter by source");
  await type("Search sources", "a");
  await tap("All 2 matching");
  await tap("Select");
  await tap("Select all");
  expect(screen.getByText("3 selected")).toBeOnTheScreen();
  await tap(/^Read Walden/, "checkbox");
  await tap("Delete");
  await answer("Delete");
  expect(sourceControl()).toHaveTextContent("Zola");
  await tap("Undo");
  expect(sourceControl()).toHaveTextContent("2 sources");
});

test("a selection gathers notes from several searches, and says how many are out of view", async () => {
  await renderShelf();
  await tap("Select");
  await tap("Search");
  for (const word of ["tides", "woods", "heron"]) {
    await type("Search notes", word);
    await tap("Select all");
  }
  expect(screen.getByText("3 selected")).toBeOnTheScreen();
  expect(screen.getByText("2 out of view")).toBeOnTheScreen();
  await tap("Copy");
  expect(await getStringAsync()).toMatch(/^(?=.*Tides)(?=.*woods)(?=.*heron)/s);
  await tap("Delete");
  expect(screen.getByText(/2 selected notes are out of view/)).toBeOnTheScreen();
  await answer("Cancel");

  await tap("Show selected");
  await tap(/^Tides/, "checkbox");
  expect(cardTexts()).toHaveLength(3);
  await pressBack();
  expect(screen.getByText("1 out of view")).toBeOnTheScreen();
  await pressBack();
  expect(cardTexts()).toHaveLength(4);
  expect(screen.getByText("2 selected")).toBeOnTheScreen();
  await pressBack();
  expect(screen.queryByText(/selected/)).toBeNull();
});

test("a deletion that ends late leaves a newer selection, less the notes that it deleted", async () => {
  await renderShelf();
  const { write } = NoteStore.prototype;
  let release = () => {};
  const held = jest.spyOn(NoteStore.prototype, "write").mockImplementation(async function (...job) {
    await gate;
    return write.apply(this, job);
  });
  const gate = new Promise((resolve) => {
    release = resolve;
  });
  await tap("Select");
  await tap(/^Tides/, "checkbox");
  await tap("Delete");
  await answer("Delete");
  await tap("End selection");
  await tap("Select");
  await tap("Select all");
  release();
  await settle();
  await settle();
  expect(cardTexts()).toHaveLength(3);
  expect(screen.getByText("3 selected")).toBeOnTheScreen();
  held.mockRestore();
});

test("a filter on a source drops with its last note, also before the start, and comes back with Undo", async () => {
  await renderShelf();
  await tap("Zola");
  await tap("Read Walden again.");
  await tap("Delete");
  await answer("Delete");
  expect(sourceControl()).toHaveTextContent("All sources");
  expect(cardTexts()).toHaveLength(3);
  await tap("Undo");
  expect(cardTexts()).toEqual(["Read Walden again."]);

  await tap("Clear source filter");
  await tap("Émile");
  await withLibrary(async ({ store }) => {
    const [note] = await store.list({ typeIds: [], sources: ["Émile"] }, "desc");
    await deleteNotes(store, [note.id]);
  });
  await restartApp();
  expect(sourceControl()).toHaveTextContent("All sources");
});

test("sources are searched when asked for, or at once when no text matches", async () => {
  const matches = () => screen.getAllByTestId("match").map((match) => match.props.children);
  await renderShelf();
  await tap("Search");
  await type("Search notes", "walden");
  expect(cardTexts()).toEqual(["Read Walden again."]);
  expect(screen.getByRole("button", { name: "Search sources too" })).toHaveTextContent(/ 2 more$/);
  await tap("Search sources too");
  expect(cardTexts()).toHaveLength(3);
  expect(matches()).toEqual(["Walden", "Walden", "Walden"]);

  await tap("Clear");
  await type("Search notes", "walden");
  expect(cardTexts()).toHaveLength(1);
  await type("Search notes", "walden woods");
  expect(matches()).toEqual(["woods", "Walden"]);
  expect(screen.queryByRole("button", { name: "Search sources too" })).toBeNull();
});
