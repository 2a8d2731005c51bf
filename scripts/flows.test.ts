// The flows need an emulator. This only keeps them from naming what the app does not have.
import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { formatter } from "@lingui/format-po";
import { globSync } from "tinyglobby";
import { parseAllDocuments } from "yaml";
import { exportFileName } from "@/core/backup/export-notes";
import { importNotes } from "@/core/backup/import-notes";
import { expo } from "../app.json";
import { openLibrary } from "../test/support/library";
import { fileOf } from "../test/support/sync";
import { FOLDER, LIBRARY_FILE, libraryExport, SHARED_TEXT } from "./flow-library";
import { ROOT } from "./run";

const ANDROID_TEXTS = ["Show roots", "Downloads", "Download", "Use this folder", "Allow"];
const ANDROID_IDS = ["com.google.android.inputmethod.latin:id/.*"];
const TEXT_KEYS = "tapOn assertVisible assertNotVisible visible element text above FILE".split(" ");
const OTHER_KEYS = "inputText takeScreenshot clearState direction".split(" ");

const read = (path) => readFileSync(join(ROOT, path), "utf8");
const files = globSync(".maestro/**/*.yml", { cwd: ROOT });
const screens = globSync("src/{app,components}/**/*.tsx", { cwd: ROOT }).map(read).join("\n");
const ids = [...screens.matchAll(/testID(?:=|: )"([\w-]+)"/gi)].map((match) => match[1]);
const messages = Object.keys(
  formatter({ explicitIdAsDefault: true }).parse(read("src/locales/en/messages.po")),
);
const { types, notes } = JSON.parse(libraryExport());
const monthOf = ({ createdAt }) =>
  new Date(createdAt).toLocaleDateString("en", { month: "long", year: "numeric" });
const data = [
  ...[FOLDER, LIBRARY_FILE, SHARED_TEXT, exportFileName(new Date())],
  ...types.map(({ name }) => name),
  ...notes.flatMap((note) => [note.body, monthOf(note)]),
];

/** Every key in the commands whose value is a string, at any depth. */
function stringsIn(command) {
  if (typeof command !== "object") return [];
  return Object.entries(command).flatMap(([key, value]) =>
    typeof value === "string" ? [{ key, value }] : stringsIn(value),
  );
}

/** Maestro takes a text as a pattern for the whole of one. A message has a blank for each number. */
function isShown(pattern, typed) {
  const matches = (source, texts) => texts.some((text) => new RegExp(`^${source}$`).test(text));
  return (
    matches(pattern, [...data, ...typed, ...ANDROID_TEXTS]) ||
    matches(pattern.replace(/\d+/g, "\\{[^}]+\\}"), messages)
  );
}

test.each(files)("every name in %s exists in the app", (file) => {
  const [head, commands] = parseAllDocuments(read(file)).map((document) => document.toJS());
  const strings = commands.flatMap(stringsIn).filter(({ value }) => !value.startsWith("$"));
  const typed = strings.filter(({ key }) => key === "inputText").map(({ value }) => value);
  function exists({ key, value }) {
    if (TEXT_KEYS.includes(key)) return isShown(value, typed);
    if (key === "id") return [...ids, ...ANDROID_IDS].includes(value);
    if (key === "runFlow" || key === "file") return read(join(dirname(file), value)) !== "";
    if (key !== "openLink") return OTHER_KEYS.includes(key);
    const [, path] = /\bNote: "(.+)"/.exec(read("src/app/links.ts"));
    return notes.some(({ id }) => value === `${expo.scheme}://${path.replace(":id", id)}`);
  }
  expect(head).toEqual({ appId: expo.android.package });
  expect(strings.filter((string) => !exists(string))).toEqual([]);
});

test("the flows' library can be imported", async () => {
  const { store } = await openLibrary();
  expect(await importNotes(store, fileOf(libraryExport()))).toMatchObject({ added: 240 });
});
