import { screen } from "@testing-library/react-native";
import { deleteNotes, relabelNotes } from "@/core/notes/note-commands";
import { deleteDatabases, failNextWrite } from "../native/expo-sqlite";
import { backOutOfSaving, chooseFile, fillDisk, sharedFiles } from "../native/files";
import { openLibrary } from "../support/library";
import { highlight } from "../support/other-apps";
import { answer, cardTexts, renderApp, restartApp, tap, withLibrary } from "../support/render-app";
import { exportText, syncDirectly, versionsIn } from "../support/sync";

const SETTINGS = "notecapture://settings";

async function threeNotes({ add, addType }) {
  const idea = await addType("Idea");
  return [await add("one", { type: idea.id }), await add("绿茶 🦊"), await add("three")];
}

async function importFile(content, outcome) {
  chooseFile(content);
  await tap("Import");
  expect(await screen.findByText(outcome)).toBeOnTheScreen();
}

test("check 10: export, delete the app's data, import: added 3", async () => {
  await withLibrary(threeNotes);
  const before = await withLibrary(versionsIn);
  await renderApp(SETTINGS);
  await tap("Export");
  await screen.findByRole("button", { name: "Export", disabled: false });
  expect(sharedFiles).toEqual([
    { name: expect.stringMatching(/^notes-[\d-]+\.echonotes$/), text: expect.any(String) },
  ]);

  deleteDatabases();
  await restartApp(SETTINGS);
  await importFile(sharedFiles[0].text, /added 3, updated 0, skipped 0$/);
  expect(await withLibrary(versionsIn)).toEqual(before);
  await importFile(sharedFiles[0].text, /added 0, updated 0, skipped 3$/);
  await tap("Back");
  expect(cardTexts()).toEqual(["three", "绿茶 🦊", "one"]);
});

test("check 11: a plain text file is refused with its cause, and the notes are unchanged", async () => {
  await withLibrary(threeNotes);
  const before = await withLibrary(versionsIn);
  const text = await withLibrary(exportText);
  await renderApp(SETTINGS);
  await importFile("milk, eggs", "This file is not a valid notes export");
  expect(
    screen.getByText(
      "It is not JSON, or it is damaged. Choose an .echonotes file that Export made.",
    ),
  ).toBeOnTheScreen();
  await importFile(Buffer.from(`${text}é`, "latin1"), /^It is not UTF-8 text/);
  await importFile(text.replace('"version":1', '"version":2'), /newer version \(2\)/);
  await importFile(text.replace('"three"', '""'), "Note 3: “body” is missing or not valid.");
  expect(await withLibrary(versionsIn)).toEqual(before);
});

test("notes that were deleted since the export are counted and can be restored", async () => {
  const text = await withLibrary(async (library) => {
    const [first, second] = await threeNotes(library);
    const exported = await exportText(library);
    await deleteNotes(library.store, [first.id, second.id]);
    return exported;
  });
  await renderApp(SETTINGS);
  await importFile(text, "2 notes in this file were deleted here.");
  await tap("Restore");
  expect(screen.getByText("2 deleted notes are back.")).toBeOnTheScreen();
  await tap("Back");
  expect(cardTexts()).toHaveLength(3);
});

test("closing the picker does nothing, and a full disk is reported", async () => {
  const text = await withLibrary((library) => threeNotes(library).then(() => exportText(library)));
  deleteDatabases();
  await renderApp(SETTINGS);
  await tap("Import");
  expect(screen.queryByRole("alert")).toBeNull();

  failNextWrite();
  await importFile(text, /^Could not import, and nothing changed/);
  expect(await withLibrary((library) => library.bodies())).toEqual([]);
  fillDisk();
  await tap("Export");
  expect(await screen.findByText(/^Could not export/)).toBeOnTheScreen();
  expect(sharedFiles).toEqual([]);
});

test("an export whose share sheet or folder picker is dismissed is no copy", async () => {
  await withLibrary(threeNotes);
  await renderApp(SETTINGS);
  backOutOfSaving();
  await tap("Export");
  await screen.findByText(/^No file was saved/);
  expect(screen.getByText("3 notes exist only on this device.")).toBeOnTheScreen();
  await tap("Export");
  expect(await screen.findByText("Every note has a copy elsewhere.")).toBeOnTheScreen();
  expect(screen.queryByText(/^No file was saved/)).toBeNull();
});

test("Import asks before it changes many labels, and leads to the conflicts that it made", async () => {
  const text = await withLibrary(async (library) => {
    const [first, ...others] = await threeNotes(library);
    const other = await openLibrary({ start: Date.now() });
    await syncDirectly(library, other);
    await library.edit(first, { body: "changed here" });
    await other.edit(first, { body: "changed there" });
    await relabelNotes(
      library.store,
      others.map(({ id }) => id),
      { source: "Talk" },
    );
    return exportText(other);
  });
  await renderApp(SETTINGS);
  await importFile(text, /^1 note was also changed here/);
  await tap("Use the file’s labels");
  expect(screen.getByText("Change 2 notes?")).toBeOnTheScreen();
  await answer("Use the file’s labels");
  await screen.findByText("2 notes changed");
  await tap("Show conflicts");
  expect(await screen.findByText("changed there")).toBeOnTheScreen();
});

test("another app's file is refused, and goes on to Bring in notes with no second pick", async () => {
  await renderApp(SETTINGS);
  await importFile(highlight("10-12", "Salt keeps."), "This file is not a valid notes export");
  await tap("Bring in notes from this file");
  expect(await screen.findByRole("button", { name: "Add notes" })).toBeOnTheScreen();
});
