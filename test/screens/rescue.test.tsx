import { existsSync, readdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { screen } from "@testing-library/react-native";
import { databasePath } from "../native/expo-sqlite";
import { chooseFile, sharedFiles } from "../native/files";
import { answer, cardTexts, renderApp, restartApp, tap, withLibrary } from "../support/render-app";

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
  await tap("Save the damaged file");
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

test("a rescue that was cut off after the file was set aside is finished by the next start", async () => {
  await damagedLibrary(() => 0);
  renameSync(path(), databasePath("damaged-notes-1.db"));
  await renderApp();
  expect(await screen.findByTestId("note-count")).toHaveTextContent("40 notes");
  expect(existsSync(databasePath("damaged-notes-1.db"))).toBe(true);
});
