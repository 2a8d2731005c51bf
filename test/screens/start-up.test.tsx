import { readFileSync, writeFileSync } from "node:fs";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { setDeviceLanguages } from "../native/expo-localization";
import { databasePath } from "../native/expo-sqlite";
import { setWallpaperSchemes } from "../native/expo-ui";
import { renderApp, restartApp, tap, withLibrary } from "../support/render-app";

const file = () => readFileSync(databasePath("notes.db"));
const newNoteButton = () => screen.getByRole("button", { name: "New note" });

test("a database from a newer version is left alone, and a screen says why", async () => {
  await withLibrary(({ store }) => store.read((sql) => sql.exec("PRAGMA user_version = 999")));
  const before = file();
  await renderApp();
  expect(screen.getByText("A newer version wrote these notes")).toBeOnTheScreen();
  expect(file()).toEqual(before);
});

test("a database that will not open is left alone, and a screen says why", async () => {
  writeFileSync(databasePath("notes.db"), "not a database ".repeat(500));
  await renderApp();
  expect(await screen.findByText("0 notes can be rescued.")).toBeOnTheScreen();
  expect(screen.getByText(/The file that holds your notes is damaged/)).toBeOnTheScreen();
  expect(String(file())).toBe("not a database ".repeat(500));
});

test("a damaged setting falls back alone", async () => {
  await AsyncStorage.setItem("settings", JSON.stringify({ theme: 7, sortOrder: "asc" }));
  await withLibrary(({ add }) => add("rye"));
  await renderApp();
  expect(await screen.findByRole("button", { name: "Oldest first" })).toBeOnTheScreen();
});

test("the tokens reach native styles, and the chosen theme outlives a restart", async () => {
  await renderApp();
  expect(newNoteButton()).toHaveStyle({ backgroundColor: "#e0a526", width: 60, borderRadius: 18 });
  expect(screen.getByText(/^No notes yet/)).toHaveStyle({
    color: "#27211c",
    fontSize: 16,
    lineHeight: 24,
  });
  await tap("Settings");
  await tap("Dark", "radio");
  await restartApp();
  expect(screen.getByText(/^No notes yet/)).toHaveStyle({ color: "#efece7" });
});

test("on Android 12 and later the colours come from the wallpaper", async () => {
  const scheme = (primary) =>
    new Proxy({ primary }, { get: (colors, role) => colors[role] ?? "#808080ff" });
  setWallpaperSchemes({ light: scheme("#006a60ff"), dark: scheme("#53dbc9ff") });
  await renderApp();
  expect(newNoteButton()).toHaveStyle({ backgroundColor: "#006a60ff" });
});

test("the language follows the device, or a choice in Settings", async () => {
  setDeviceLanguages("fr-FR", "zh-CN");
  await renderApp();
  await tap("设置");
  await tap("语言");
  await tap("English", "radio");
  expect(screen.getByText("Manage types")).toBeOnTheScreen();
});
