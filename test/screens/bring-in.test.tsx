import { screen } from "@testing-library/react-native";
import { failNextWrite } from "../native/expo-sqlite";
import { chooseFile } from "../native/files";
import { highlight, kindleNote } from "../support/other-apps";
import { cardTexts, renderApp, tap, withLibrary } from "../support/render-app";
import { exportText } from "../support/sync";

const SETTINGS = "notecapture://settings";
const CLIPPINGS =
  highlight("1-2", "Tides keep no diary") +
  kindleNote("90", "<b>Buy salt</b>", "Added on Friday, August 23, 2024 9:00:00 AM") +
  highlight("200", "<You have reached the clipping limit for this item>");

const storedBodies = () => withLibrary(({ bodies }) => bodies());
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

test("from the empty list: a preview, a failed write, Add notes, Undo, and again", async () => {
  await renderApp();
  chooseFile(CLIPPINGS);
  await tap("Bring in notes");
  await expectText("2 new notes");
  await expectText("Kindle clippings");
  await expectText(/^1 highlight past the publisher’s limit/);
  expect(screen.getAllByTestId("preview-card")[1]).toHaveTextContent(
    /^<b>Buy salt<\/b>.*Idea.*Salt Roads, Ann Reed.*Aug 23, 2024/s,
  );

  failNextWrite();
  await tap("Add notes");
  await expectText(/^Could not save the change/);
  expect(await storedBodies()).toEqual([]);

  await tap("Add notes");
  await expectText("You added 2 notes");
  await tap("Undo");
  await expectText("2 new notes");
  expect(await storedBodies()).toEqual([]);

  await tap("Add notes");
  await tap("Show notes");
  expect(cardTexts()).toEqual(["<b>Buy salt</b>", "Tides keep no diary"]);
});

test("a table's unclear column and dates are asked for before anything can be added", async () => {
  await renderApp(SETTINGS);
  chooseFile("Spruch;Date;Sterne\nSalz zuerst;04/03/2024;5\nTief graben;05/03/2024;3");
  await tap("Bring in notes");
  await tap("Text");
  await tap("Spruch", "radio");
  await expectText("Other columns: Sterne");
  expect(screen.getByRole("button", { name: "Add notes" })).toBeDisabled();
  await expectText("In 04/03/2024, which comes first?");
  await tap("The day", "radio");
  await tap("Add notes");
  await expectText(/added 2 /);
  const { notes } = await withLibrary(({ store }) => store.changedSince(null));
  expect(notes.map((note) => new Date(note.createdAt).getMonth())).toEqual([2, 2]);
});

test("a refused file gets its cause, and the app's own export is sent to Import", async () => {
  const ownExport = await withLibrary(exportText);
  await renderApp(SETTINGS);
  chooseFile(Buffer.from("Text\ncafé", "latin1"));
  await tap("Bring in notes");
  await expectText(/save it as “CSV UTF-8”/);
  chooseFile(ownExport);
  await tap("Choose a file");
  await tap("Import this file");
  await expectText(/added 0, updated 0, skipped 0/);
});

test("Import refuses another app's file, and leads to its preview", async () => {
  await renderApp(SETTINGS);
  chooseFile(CLIPPINGS);
  await tap("Import");
  await expectText("This file is not a valid notes export");
  await tap("Bring in notes from this file");
  await expectText("2 new types · 1 new source");
  expect(await storedBodies()).toEqual([]);
});
