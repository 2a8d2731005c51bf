import { act, screen } from "@testing-library/react-native";
import { closeDatabases } from "../native/expo-sqlite";
import { chooseFile } from "../native/files";
import { sendShare } from "../native/share";
import { startLongWork } from "../support/drafts";
import {
  answer,
  appStore,
  cardTexts,
  renderApp,
  settle,
  tap,
  type,
  withLibrary,
} from "../support/render-app";

/** Starts the app on one note, and gives the library that the app has open. */
async function startApp(link = null) {
  await withLibrary((library) => library.add("blue door"));
  await renderApp(link);
  return appStore();
}

test("what is typed, shared and saved during long work is there after a kill", async () => {
  const work = startLongWork(await startApp());
  await tap("New note");
  await type("Note", "one");
  await tap("Quote", "radio");
  await tap("Save and add another");
  expect(screen.getByText("1 saved")).toBeOnTheScreen();
  await type("Note", "two");
  await tap("Save");
  expect(screen.getByText("2 saved notes are waiting to join the list.")).toBeOnTheScreen();
  await tap("New note");
  await type("Note", "thr");
  act(() => sendShare({ text: "shared words" }));
  await settle();

  closeDatabases();
  screen.unmount();
  await work.cancel();
  await renderApp();
  await tap("Save");
  expect(cardTexts()).toEqual(["shared words", "two", "one", "blue door"]);
  expect(screen.getByRole("checkbox", { name: /^Quote/ })).toHaveTextContent("Quote 3");
  await tap("1 unsaved draft");
  expect(screen.getByText("thr")).toBeOnTheScreen();
});

test("the next note has the type that a Save has just made, before the types are read again", async () => {
  const store = await startApp();
  await tap("New note");
  await type("Note", "one");
  await tap("Quote", "radio");
  const first = startLongWork(store);
  await tap("Save");
  const second = startLongWork(store);
  await act(() => first.cancel());
  await tap("New note");
  await type("Note", "two");
  await tap("Save");
  await act(() => second.cancel());
  await settle();
  expect(screen.getByRole("checkbox", { name: /^Quote/ })).toHaveTextContent("Quote 2");
});

test("a note can be edited twice during long work, and shows what was saved", async () => {
  const work = startLongWork(await startApp());
  await tap("blue door");
  await tap("Edit");
  await type("Note", "green door");
  await tap("Save");
  expect(screen.getByTestId("note-body")).toHaveTextContent("green door");
  await tap("Edit");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("green door");
  await type("Note", "red door");
  await tap("Save");
  await act(work.cancel);
  expect(screen.getByTestId("note-body")).toHaveTextContent("red door");
  expect(await withLibrary((library) => library.bodies())).toEqual(["red door"]);
});

test("a tick shows at once during long work, and outlasts an edit and a kill", async () => {
  const { id } = await withLibrary((library) => library.add("- [ ] rye\n- [ ] salt"));
  const work = startLongWork(await startApp(`notecapture://note/${id}`));
  await tap("rye", "checkbox");
  expect(screen.getByRole("checkbox", { name: "rye" })).toBeChecked();
  await tap("Edit");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("- [x] rye\n- [ ] salt");
  await type("Note", "- [x] rye\n- [ ] oats");
  await tap("Save");
  await tap("oats", "checkbox");

  closeDatabases();
  screen.unmount();
  await work.cancel();
  await renderApp();
  expect(await withLibrary((library) => library.bodies())).toContain("- [x] rye\n- [x] oats");
});

test("a selection's Delete waits during long work, and its Undo closes no form", async () => {
  const store = await startApp();
  let work = startLongWork(store);
  await tap("Select");
  await tap("blue door", "checkbox");
  await tap("Delete");
  await answer("Delete");
  for (const name of ["Change type", "Change source", "Copy", "Share", "Delete"]) {
    expect(screen.getByRole("button", { name })).toBeDisabled();
  }
  await act(work.finish);
  await screen.findByText("Note deleted");

  work = startLongWork(store);
  await tap("Undo");
  await tap("New note");
  await type("Note", "gate");
  await act(work.finish);
  await tap("Save");
  expect(cardTexts()).toEqual(["gate", "blue door"]);
});

test("Bring in notes waits for long work, and says how it ended on another screen", async () => {
  const store = await startApp("notecapture://settings");
  let work = startLongWork(store);
  chooseFile("Text\nabandoned");
  await tap("Bring in notes");
  await tap("Cancel");
  chooseFile("Text\nrye\nsalt");
  await tap("Bring in notes");
  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  await act(work.finish);
  await screen.findByText("2 new notes");

  work = startLongWork(store);
  await tap("Add notes");
  expect(screen.getByRole("button", { name: "Add notes" })).toBeDisabled();
  await tap("Back");
  await act(work.finish);
  expect(await screen.findByText("You added 2 notes")).toBeOnTheScreen();
  expect(await withLibrary((library) => library.bodies())).toEqual(["blue door", "salt", "rye"]);
});
