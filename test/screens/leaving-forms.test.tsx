import { act, fireEvent, screen } from "@testing-library/react-native";
import { selectLiveTypes } from "@/core/library/type-rows";
import * as characters from "@/core/text/characters";
import { setDiskFull } from "../native/expo-sqlite";
import { sendShare } from "../native/share";
import {
  answer,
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
const openForms = () => screen.queryAllByLabelText("Note", { includeHiddenElements: true });

async function share(text) {
  act(() => sendShare({ text }));
  await settle();
}

async function startNote(text) {
  await tap("New note");
  await type("Note", text);
}

afterEach(() => jest.restoreAllMocks());

test("leaving offers Save, and the message names the labels", async () => {
  await renderApp();
  await startNote("simplify");
  await tap("Quote", "radio");
  await type("Source", "Walden");
  await pressBack();
  await answer("Save");
  expect(cardTexts()).toEqual(["simplify"]);
  expect(screen.getByText("Note saved: Quote · Walden")).toBeOnTheScreen();
});

test("going back to a note's editor closes no share on the way", async () => {
  const { id } = await withLibrary((library) => library.add("blue door"));
  await renderApp(`notecapture://note/${id}`);
  await tap("Edit");
  await type("Note", "green door");
  await share("shared words");
  await openLink(`notecapture://note/${id}`);
  await tap("Edit");
  expect(body()).toHaveDisplayValue("green door");
  await openLink(`notecapture://note/${id}`);
  await openLink(`notecapture://note/${id}/edit`);
  await tap("Save");
  await pressBack();
  await pressBack();
  expect(body()).toHaveDisplayValue("shared words");
});

test("a link to the list asks about the form in front alone, and the others wait", async () => {
  await renderApp();
  await startNote("half a thought");
  await share("shared words");
  await openLink("notecapture://");
  await answer("Keep editing");
  await type("Note", "shared words, and mine");
  await openLink("notecapture://");
  await answer("Save");
  expect(cardTexts()).toEqual(["shared words, and mine"]);
  await tap("1 unsaved draft");
  await tap("half a thought");
  expect(body()).toHaveDisplayValue("half a thought");
});

test("a double tap on Cancel or Back discards one share", async () => {
  await renderApp();
  for (const text of ["first", "second", "third"]) await share(text);
  const cancel = screen.getByRole("button", { name: "Cancel" });
  fireEvent.press(cancel);
  fireEvent.press(cancel);
  await settle();
  expect(body()).toHaveDisplayValue("second");

  // The second half of a double tap can also land on the next form's own button.
  await share("fourth");
  jest.spyOn(performance, "now").mockReturnValue(performance.now());
  await tap("Cancel");
  await tap("Cancel");
  await answer("Keep editing");
  await pressBack();
  await answer("Keep editing");
  expect(body()).toHaveDisplayValue("second");
  expect(screen.getByText("1 more draft")).toBeOnTheScreen();
});

test("of several waiting drafts a start opens the latest, and the rest are listed", async () => {
  await renderApp();
  await startNote("half a thought");
  for (const text of ["first", "second"]) await share(text);
  await restartApp();
  expect(openForms()).toHaveLength(1);
  expect(screen.getByText("2 more drafts")).toBeOnTheScreen();
  await pressBack();
  await answer("Save");
  await tap("New note");
  expect(body()).toHaveDisplayValue("");
  await tap("Cancel");
  await tap("2 unsaved drafts");
  await tap("half a thought");
  await tap("Save");
  expect(cardTexts()).toEqual(["half a thought", "second"]);
  expect(screen.getByText("1 unsaved draft")).toBeOnTheScreen();
});

test("a run of notes keeps its source and its unconfirmed type, through a restart too", async () => {
  await renderApp();
  await startNote("rye");
  await type("Source", "Tartine");
  await tap("New type");
  await type("Type name", "Recipe");
  await tap("Save and add another");
  expect(screen.queryByLabelText("Type name")).toBeNull();
  await restartApp();
  expect(screen.getByLabelText("Source")).toHaveDisplayValue("Tartine");
  await type("Note", "spelt");
  await tap("Save");
  expect(screen.getByText("Note saved: Recipe · Tartine")).toBeOnTheScreen();
  await restartApp();
  expect(openForms()).toEqual([]);
});

test("Cancel leaves no type that was made in the form", async () => {
  await renderApp();
  await tap("New note");
  await tap("New type");
  await type("Type name", "Recipe");
  await tap("Add type");
  expect(screen.getByRole("radio", { name: "Recipe", checked: true })).toBeOnTheScreen();
  await tap("Cancel");
  expect(await withLibrary(({ store }) => store.read(selectLiveTypes))).toEqual([]);
});

test("a new type cannot be called No type, and its note is saved without one", async () => {
  await renderApp();
  await startNote("plain");
  await tap("New type");
  await type("Type name", "no type");
  await tap("Add type");
  expect(screen.getByText(/already stands for notes without a type/)).toBeOnTheScreen();
  await tap("Save");
  expect(screen.getByText("Note saved")).toBeOnTheScreen();
});

test("the warning of a full disk goes when storing works again", async () => {
  await renderApp();
  await startNote("a");
  setDiskFull(true);
  await type("Note", "ab");
  expect(screen.getByText(/^Could not save a draft.*out of space/)).toBeOnTheScreen();
  await tap("Save");
  expect(screen.getByText(/^Could not save\. Your text is still here/)).toBeOnTheScreen();
  setDiskFull(false);
  await type("Note", "abc");
  expect(screen.queryByText(/^Could not save/)).toBeNull();
  await restartApp();
  expect(body()).toHaveDisplayValue("abc");
});

test.each([
  ["a new note", () => tap("New note")],
  ["a share", () => share("shared")],
  ["a share's link", () => openLink("notecapture://share?text=shared")],
  ["an edit", (id) => openLink(`notecapture://note/${id}/edit`)],
])("%s outlives a fault in its screen", async (_, open) => {
  const { id } = await withLibrary((library) => library.add("blue door"));
  jest.spyOn(console, "error").mockImplementation(() => {});
  async function typeIntoFault(text) {
    const fault = jest.spyOn(characters, "countCharacters").mockImplementation(() => {
      throw new TypeError("a fault");
    });
    await type("Note", text);
    fault.mockRestore();
  }
  await renderApp();
  await open(id);
  await typeIntoFault("latest");
  await tap("Try again");
  expect(body()).toHaveDisplayValue("latest");
  await typeIntoFault("later still");
  await tap("Back");
  await tap("1 unsaved draft");
  await tap("later still");
  await tap("Save");
  expect(cardTexts()).toContain("later still");
});
