import { readdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { screen } from "@testing-library/react-native";
import { databasePath } from "../native/expo-sqlite";
import { backOutOfSaving, chooseFile, sharedFiles } from "../native/files";
import { answer, cardTexts, renderApp, restartApp, tap, withLibrary } from "../support/render-app";
import { zeroPage } from "../support/rescue";

const path = () => databasePath("notes.db");
const setAside = () => readdirSync(databasePath("")).filter((name) => name.startsWith("damaged-"));

/** Forty notes, then 512 zeros from where `findStart` says. */
async function damagedLibrary(findStart) {
  await withLibrary(async ({ add }) => {
    for (let index = 0; index < 40; index++)
      await add(`Loaf ${index}: ${"Flour and water. ".repeat(9)}`);
  });
  const file = readFileSync(path());
  const start = findStart(file);
  writeFileSync(path(), file.fill(0, start, start + 512));
  return file;
}

test("with its header gone, the library is rescued whole, and the file is kept until deleted", async () => {
  const damaged = await damagedLibrary(() => 0);
  await renderApp();
  expect(await screen.findByText("40 notes can be rescued.")).toBeOnTheScreen();
  backOutOfSaving();
  await tap("Save the damaged file");
  expect(screen.getByText("The file was not saved.")).toBeOnTheScreen();
  await tap("Save the damaged file");
  expect(screen.getByText("The file was saved.")).toBeOnTheScreen();
  expect(sharedFiles.map(({ name }) => name)).toEqual(["notes.db"]);
  await tap("Rescue notes");
  expect(await screen.findByText(/^40 notes were rescued/)).toBeOnTheScreen();
  expect(cardTexts()[0]).toMatch(/^Loaf 39/);

  await restartApp("notecapture://settings");
  expect(setAside().map((name) => readFileSync(databasePath(name)))).toEqual([damaged]);
  await tap("Delete the damaged file");
  await answer("Delete");
  expect(setAside()).toEqual([]);
  expect(screen.queryByText("Damaged file")).toBeNull();
});

test.each([
  ["at the start of a page of texts", (at) => at - (at % 4096)],
  ["among the texts", (at) => at - 100],
])(
  "damage %s stops Export with an offer, and after the rescue Export and Import work",
  async (_where, start) => {
    await damagedLibrary((file) => start(file.lastIndexOf("Loaf 5:")));
    await renderApp("notecapture://settings");
    await tap("Export");
    expect(await screen.findByText(/^Could not export.*is damaged/)).toBeOnTheScreen();
    await tap("Rescue");
    await screen.findByText("40 notes can be rescued.");
    await tap("Rescue notes");

    await screen.findByRole("button", { name: "Export" });
    await tap("Export");
    expect(JSON.parse(sharedFiles[0].text).notes).toHaveLength(40);
    chooseFile(sharedFiles[0].text);
    await tap("Import");
    expect(await screen.findByText(/skipped 40/)).toBeOnTheScreen();
  },
);

test("a rescue that was cut off after the file was set aside can be finished at the next start", async () => {
  await damagedLibrary(() => 0);
  renameSync(path(), databasePath("damaged-notes-1.db"));
  await renderApp();
  await screen.findByText("40 notes can be rescued.");
  await tap("Rescue notes");
  expect(await screen.findByTestId("note-count")).toHaveTextContent("40 notes");
  expect(setAside()).toEqual(["damaged-notes-1.db"]);
});

test("a library of length zero beside an older damaged file asks, once", async () => {
  writeFileSync(databasePath("damaged-notes-1.db"), await damagedLibrary(() => 0));
  writeFileSync(path(), "");
  await renderApp();
  await screen.findByText("40 notes can be rescued.");
  expect(screen.getByText(/^Your library is empty/)).toBeOnTheScreen();
  await tap("Go on without it");
  await screen.findByText(/^No notes yet/);
  await restartApp();
  expect(screen.getByText(/^No notes yet/)).toBeOnTheScreen();
});

test.each([
  ["half", 0.5],
  ["all", 0],
])("after a kill, a file that lost %s of its length is rescued with its log", async (_, left) => {
  const [file, log] = await withLibrary(async ({ add, store }) => {
    for (let index = 0; index < 10; index++) await add(`${index} ${"Rye. ".repeat(3000)}`);
    await store.purgeTombstones();
    await add("The last word");
    return [readFileSync(path()), readFileSync(`${path()}-wal`)];
  });
  writeFileSync(path(), file.subarray(0, file.length * left));
  writeFileSync(`${path()}-wal`, log);
  await renderApp();
  // With some of its pages left, the library opens, and the damage shows at the first read.
  if (left > 0) await tap("Rescue");
  await screen.findByText(/^\d+ notes? can be rescued/);
  await tap("Rescue notes");
  await screen.findByTestId("note-count");
  expect(cardTexts()[0]).toBe("The last word");
  expect(readFileSync(databasePath(`${setAside()[0]}-wal`)).equals(log)).toBe(true);
});

test("text that lost its note waits in Recently deleted, marked, until it is kept", async () => {
  const roots = await withLibrary(async ({ add, store }) => {
    for (const body of ["Rye", "Spelt", "Oats"]) await add(body);
    return store.read((sql) =>
      sql.all("SELECT rootpage FROM sqlite_schema WHERE tbl_name = 'notes'"),
    );
  });
  const pages = [1, ...roots.map((root) => root.rootpage)];
  writeFileSync(path(), pages.reduce(zeroPage, readFileSync(path())));
  await renderApp();
  await screen.findByText("3 more have lost everything but their text.");
  await tap("Rescue notes");
  await tap("Show 3 rescued texts");
  expect(screen.getAllByTestId("deleted-card")[0]).toHaveTextContent(/^Oats.*Rescued /);
  await tap("Keep all");
  await answer("Keep");
  expect(await screen.findByText("Nothing deleted")).toBeOnTheScreen();
  await tap("Back");
  expect(cardTexts()).toEqual(["Oats", "Spelt", "Rye"]);
});
