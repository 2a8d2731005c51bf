import { copyFileSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { screen } from "@testing-library/react-native";
import { closeDatabases, databasePath } from "../native/expo-sqlite";
import { cardTexts, renderApp, tap, type } from "../support/render-app";

function zeroHeader(name) {
  writeFileSync(databasePath(name), readFileSync(databasePath(name)).fill(0, 0, 512));
}

test("a damaged drafts' file is replaced, and its draft opens as usual", async () => {
  await renderApp("notecapture://new");
  await type("Note", "half a thought");
  closeDatabases();
  screen.unmount();
  zeroHeader("drafts.db");
  await renderApp();
  await tap("Save");
  expect(cardTexts()).toEqual(["half a thought"]);
  expect(readdirSync(databasePath("")).join()).not.toContain("damaged");
});

test("the rescue of a 0.1.0 library brings its draft along", async () => {
  copyFileSync(join(__dirname, "../fixtures/0.1.0/notes.db"), databasePath("notes.db"));
  zeroHeader("notes.db");
  await renderApp();
  await screen.findByText("3 notes can be rescued.");
  await tap("Rescue notes");
  expect(await screen.findByDisplayValue("oil the hin", { hidden: true })).toBeOnTheScreen();
});
