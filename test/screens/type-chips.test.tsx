import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { mergeType } from "@/core/labels/type-commands";
import { selectTypes } from "@/core/library/type-rows";
import {
  answer,
  appStore,
  cardTexts,
  renderApp,
  restartApp,
  settle,
  tap,
  type,
  withLibrary,
} from "../support/render-app";

const names = (chips) => chips.map((chip) => within(chip).getAllByText(/./)[0].props.children);
const filterChips = () => names(screen.getAllByTestId("type-filter"));
const editorChips = () => names(screen.getAllByRole("radio"));

/** Types in the order given, each with one note for each of its sources. */
const fill = (sourcesByType) =>
  withLibrary(async ({ add, addType }) => {
    for (const [name, sources] of Object.entries(sourcesByType)) {
      const { id } = await addType(name);
      for (const source of sources) await add(`${name} note`, { type: id, source });
    }
  });

test("types come in order of use in the filter bar and the editor, and no tap or Save moves them", async () => {
  await fill({ Poem: [""], Quote: ["", ""], Fact: [] });
  await renderApp();
  expect(filterChips()).toEqual(["All", "Quote", "Poem", "Fact", "No type"]);
  await tap(/^Poem/, "checkbox");
  expect(filterChips()).toEqual(["All", "Quote", "Poem", "Fact", "No type"]);

  await tap("New note");
  const offered = ["Quote", "Poem", "Fact", "No type", "Idea", "To-do"];
  expect(editorChips()).toEqual(offered);
  await tap("To-do", "radio");
  for (const body of ["one", "two", "three"]) {
    await type("Note", body);
    await tap("Save and add another");
    expect(editorChips()).toEqual(offered);
  }
  await tap("Cancel");
  expect(filterChips()).toEqual(["All", "To-do", "Quote", "Poem", "Fact", "No type"]);
});

test("the three types last chosen by hand come first, in their places, also after a restart", async () => {
  await fill({ Quote: ["", "", ""], Poem: [], Fact: [], Joke: [], Song: [] });
  await renderApp();
  for (const name of ["Poem", "Fact", "Joke", "Poem", "Song"]) {
    fireEvent(screen.getAllByTestId("note-card")[0], "longPress");
    await tap("Change type");
    await tap(name);
  }
  await restartApp();
  expect(filterChips()).toEqual(["All", "Poem", "Song", "Joke", "Quote", "Fact", "No type"]);
});

test("a type that is merged under an open editor hands on its place", async () => {
  await fill({ Quote: ["", "", ""], Poem: ["", ""], Fact: [""], Joke: [], Song: [] });
  await renderApp("notecapture://new");
  const store = await appStore();
  const types = await store.read(selectTypes);
  const idOf = (name) => types.find((type) => type.name === name).id;
  await act(() => mergeType(store, [idOf("Quote")], idOf("Song")));
  await settle();
  expect(editorChips()).toEqual(["Song", "Poem", "Fact", "No type", "Joke"]);
});

test("under a source, the types that have none of its notes go last", async () => {
  await fill({ Quote: ["Talk", "Talk"], Poem: ["Walden"] });
  await renderApp();
  await tap("Filter by source");
  await tap("Walden 1");
  expect(filterChips()).toEqual(["All", "Poem", "Quote", "No type"]);
  await tap(/^Quote/, "checkbox");
  expect(filterChips()).toEqual(["All", "Poem", "Quote", "No type"]);
});

test("of 60 types a few are drawn, and any other is found in All types and then stays", async () => {
  const many = Array.from({ length: 60 }, (_, index) => [`Topic ${index + 10}`, [""]]);
  await fill(Object.fromEntries(many));
  await renderApp();
  expect(filterChips().length).toBeLessThan(12);
  await tap("All types");
  await type("Search types", "ic 55");
  await tap(/^Topic 55/);
  expect(cardTexts()).toEqual(["Topic 55 note"]);
  const chips = filterChips();
  await tap(/^Topic 55/, "checkbox");
  expect(filterChips()).toEqual(chips);

  await tap("New note");
  expect(editorChips()).not.toContain("Idea");
  await tap("All types");
  await type("Search types", "66");
  await tap("Topic 66", "radio");
  expect(screen.getByRole("radio", { name: "Topic 66" })).toBeChecked();
  expect(screen.getByRole("button", { name: "New type" })).toBeOnTheScreen();
});

test("Cancel leaves no type that was made in the form", async () => {
  await fill({ Quote: [""] });
  await renderApp();
  await tap("New note");
  await type("Note", "rye");
  await tap("New type");
  await type("Type name", "Recipe");
  await tap("Add type");
  await tap("Cancel");
  await answer("Discard");
  expect(filterChips()).toEqual(["All", "Quote", "No type"]);
});

test("the second half of a double tap does nothing on another control, and repeats on the same", async () => {
  await fill({ Quote: [""] });
  await renderApp();
  const tapAt = async (name, timeStamp, pageX = 330) => {
    const event = { timeStamp, nativeEvent: { pageX, pageY: 800 } };
    fireEvent.press(screen.getByRole("button", { name }), event);
    await settle();
  };
  await tapAt("New note", 1000);
  await type("Note", "rye");
  await tapAt("Save", 1200);
  await tapAt("New note", 1500, 335);
  expect(cardTexts()).toEqual(["rye", "Quote note"]);

  await tapAt("Newest first", 2000);
  await tapAt("Oldest first", 2100);
  expect(cardTexts()).toEqual(["rye", "Quote note"]);
  await tapAt("New note", 2460);
  expect(screen.getByLabelText("Note")).toBeOnTheScreen();
});
