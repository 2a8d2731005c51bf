import { act, fireEvent, screen } from "@testing-library/react-native";
import { selectLiveTypes } from "@/core/library/type-rows";
import { deleteNotes } from "@/core/notes/note-commands";
import { failNextWrite } from "../native/expo-sqlite";
import { pressFormKey } from "../native/share";
import {
  cardTexts,
  openLink,
  pressBack,
  renderApp,
  restartApp,
  settle,
  tap,
  type,
  withLibrary,
} from "../support/render-app";

const body = () => screen.getByLabelText("Note");
const chosenType = (name) => screen.getByRole("radio", { name, checked: true });
const typeNames = () =>
  withLibrary(async ({ store }) => (await store.read(selectLiveTypes)).map(({ name }) => name));

async function startNote(text) {
  await tap("New note");
  await type("Note", text);
}

test("two taps and the typing make a note, under the last-used type", async () => {
  await renderApp();
  await startNote("first");
  expect(body().props.autoFocus).toBe(true);
  await tap("Quote", "radio");
  expect(await typeNames()).toEqual([]);
  await tap("Save");
  expect(await typeNames()).toEqual(["Quote"]);

  await startNote("second");
  await tap("Save");
  expect(cardTexts()).toEqual(["second", "first"]);
  expect(screen.getByRole("checkbox", { name: /^Quote/ })).toHaveTextContent("Quote 2");
});

test("a double tap on Save saves once", async () => {
  await renderApp();
  await startNote("once");
  const save = screen.getByRole("button", { name: "Save" });
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();
  expect(cardTexts()).toEqual(["once"]);
});

test("a body of spaces, line breaks and zero-width characters cannot be saved", async () => {
  await renderApp();
  await startNote(" \n\u200b\u200d");
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  act(() => pressFormKey("save"));
  await settle();
  expect(await withLibrary((library) => library.bodies())).toEqual([]);
});

test.each(
  [
    ["Note", "😀".repeat(20_001), "A note can hold up to 20,000 characters."],
    ["Source", "s".repeat(201), "A source can hold up to 200 characters."],
    ["Type name", "t".repeat(41), "A type name can hold up to 40 characters."],
  ].map(([label, text, message]) => ({ label, text, message })),
)(
  "$label over its limit gets a message that names it, and keeps what was typed",
  async ({ label, text, message }) => {
    await renderApp();
    await startNote("fine");
    await tap("New type");
    await type(label, text);
    await tap("Save");
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(await withLibrary((library) => library.bodies())).toEqual([]);
  },
);

test("a count of code points appears near the limit", async () => {
  await renderApp();
  await startNote("short");
  expect(screen.queryByText(/20,000/)).toBeNull();
  await type("Note", "😀".repeat(19_000));
  expect(screen.getByText("19,000 / 20,000")).toBeOnTheScreen();
});

test("a type name that was typed but not confirmed is saved with the note", async () => {
  await renderApp();
  await startNote("rye");
  await tap("New type");
  await type("Type name", "Recipe");
  await tap("Save");
  expect(await typeNames()).toEqual(["Recipe"]);
});

test("going back right after typing asks first, and all five letters are still there", async () => {
  await renderApp();
  await tap("New note");
  const cancel = screen.getByRole("button", { name: "Cancel" });
  act(() => {
    body().props.onChangeText("seeds");
    fireEvent.press(cancel);
  });
  await tap("Keep editing");
  expect(body()).toHaveDisplayValue("seeds");

  await pressBack();
  await tap("Discard");
  await restartApp();
  expect(screen.queryByLabelText("Note")).toBeNull();
  expect(cardTexts()).toEqual([]);
});

test("a killed app brings back the text, the type and the source", async () => {
  await renderApp();
  await startNote("oil the hinge");
  await tap("To-do", "radio");
  await type("Source", "Garden");
  await restartApp();
  expect(body()).toHaveDisplayValue("oil the hinge");
  expect(screen.getByLabelText("Source")).toHaveDisplayValue("Garden");
  expect(chosenType("To-do")).toBeOnTheScreen();

  await tap("Save");
  await restartApp();
  expect(cardTexts()).toEqual(["oil the hinge"]);
});

test("an unsaved edit comes back too, and leaves the note as it was until saved", async () => {
  const { id } = await withLibrary((library) => library.add("blue door"));
  await renderApp(`notecapture://note/${id}`);
  await tap("Edit");
  await type("Note", "green door");
  await restartApp();
  expect(await withLibrary((library) => library.bodies())).toEqual(["blue door"]);
  await tap("Save");
  expect(cardTexts()).toEqual(["green door"]);
});

test("Edit on a note that is being edited goes back to that editor", async () => {
  const { id } = await withLibrary((library) => library.add("blue door"));
  await renderApp(`notecapture://note/${id}`);
  await tap("Edit");
  await type("Note", "green door");
  await openLink(`notecapture://note/${id}`);
  await tap("Edit");
  await restartApp();
  expect(body()).toHaveDisplayValue("green door");
});

test("Save and add another keeps the labels: three quotes cost one labelling", async () => {
  await renderApp();
  await startNote("one");
  await tap("Quote", "radio");
  await type("Source", "Walden");
  await tap("Save and add another");
  expect(body()).toHaveDisplayValue("");
  expect(body().props.autoFocus).toBe(true);
  await type("Note", "two");
  await tap("Save and add another");
  expect(screen.getByText("2 saved")).toBeOnTheScreen();
  await type("Note", "three");
  await tap("Save");
  expect(screen.getByRole("checkbox", { name: /^Quote/ })).toHaveTextContent("Quote 3");
  expect(await withLibrary((library) => library.bodies({ sources: ["Walden"] }))).toEqual([
    "three",
    "two",
    "one",
  ]);
});

test("a word that an input method hands over after Save lands in its own note", async () => {
  await renderApp();
  await startNote("买lv");
  const input = body();
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  fireEvent.changeText(input, "买绿茶");
  await settle();
  await tap("New note");
  expect(body()).toHaveDisplayValue("");
  await type("Note", "한글");
  await tap("Save");
  expect(cardTexts()).toEqual(["한글", "买绿茶"]);
});

test.each(["Save", "Save and add another"])(
  "when %s fails, the form keeps its state and says so",
  async (button) => {
    await renderApp();
    await startNote("precious");
    failNextWrite();
    await tap(button);
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(body()).toHaveDisplayValue("precious");

    await restartApp();
    await tap("Save");
    expect(cardTexts()).toEqual(["precious"]);
  },
);

test("recent sources and a link's domain are one tap", async () => {
  await withLibrary((library) => library.add("x", { source: "Café Réunion" }));
  await renderApp();
  await startNote("see https://www.example.org/rye");
  await tap("example.org");
  expect(screen.getByLabelText("Source")).toHaveDisplayValue("example.org");
  await type("Source", "reun");
  await tap("Café Réunion");
  expect(screen.getByLabelText("Source")).toHaveDisplayValue("Café Réunion");
});

test("text that exists already gets a hint that opens it, and can still be saved", async () => {
  await withLibrary((library) => library.add("low tide"));
  await renderApp();
  await startNote("low tide");
  await tap("Open");
  expect(screen.getByTestId("note-body")).toHaveTextContent("low tide");
  await pressBack();
  await tap("Save");
  expect(cardTexts()).toEqual(["low tide", "low tide"]);
});

test("a note starts with the filters' labels, and one saved out of sight is offered", async () => {
  await withLibrary(async ({ add, addType }) =>
    add("x", { type: (await addType("Idea")).id, source: "Book" }),
  );
  await renderApp();
  await tap("Book");
  await tap("Idea");
  await startNote("elsewhere");
  expect(chosenType("Idea")).toBeOnTheScreen();
  expect(screen.getByLabelText("Source")).toHaveDisplayValue("Book");
  await tap("No type", "radio");
  await tap("Save");
  expect(screen.getByText("Note saved: Book")).toBeOnTheScreen();
  await tap("Show");
  expect(screen.getByTestId("note-body")).toHaveTextContent("elsewhere");
});

test("the draft of a deleted note says so, and Save brings the note back", async () => {
  const { id } = await withLibrary((library) => library.add("blue door"));
  await renderApp(`notecapture://note/${id}`);
  await tap("Edit");
  await type("Note", "green door");
  await withLibrary(({ store }) => deleteNotes(store, [id]));
  await restartApp();
  expect(screen.getByText("This note was deleted. Saving brings it back.")).toBeOnTheScreen();
  await tap("Save");
  expect(cardTexts()).toEqual(["green door"]);
});

test("Comment opens a line between a share's passage and its link", async () => {
  await renderApp("notecapture://share?text=Tides&url=https://example.org/a");
  await tap("Comment");
  await tap("Comment");
  expect(body().props.value).toBe("Tides\n\n✎ \n\nhttps://example.org/a");
  await tap("Save");
  expect(await withLibrary((library) => library.bodies())).toEqual([
    "Tides\nhttps://example.org/a",
  ]);
});
