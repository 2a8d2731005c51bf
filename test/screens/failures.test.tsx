import "../native/android-widget";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { recordSyncProblem } from "@/components/sync/sync-problems";
import { SyncError } from "@/core/sync/sync-error";
import { recordProblem } from "@/platform/problem-log";
import { failNextWrite, setDiskFull } from "../native/expo-sqlite";
import {
  answer,
  cardTexts,
  openLink,
  renderApp,
  restartApp,
  tap,
  type,
  withLibrary,
} from "../support/render-app";

async function openNote() {
  const note = await withLibrary(({ add }) => add("secret recipe", { source: "Grandma" }));
  await renderApp(`notecapture://note/${note.id}`);
}

test.each([
  ["database or disk is full", /out of space/],
  ["disk I/O error", /storage reported an error/],
  ["cannot store 'secret recipe'", /a fault/],
])(
  "a write that fails with %j says so, and About lists it without the note",
  async (message, cause) => {
    await openNote();
    await tap("Delete");
    failNextWrite(new Error(message));
    await answer("Delete");
    expect(screen.getByText(/^Could not save the change/)).toHaveTextContent(cause);

    await restartApp("notecapture://settings");
    await tap("Recent problems");
    expect(screen.getByTestId("problem")).toHaveTextContent(/^Something could not be deleted\./);
    expect(screen.getByTestId("problem")).toHaveTextContent(cause);
    await tap("Copy");
    expect(await getStringAsync()).toMatch(/^\d{4}-.* android .*\ndelete notes: /);
    expect(await getStringAsync()).not.toMatch(/secret|Grandma/);
  },
);

test("only the last 50 problems are kept, the latest first", async () => {
  for (let index = 0; index < 55; index++) recordProblem(`step ${index}`, new Error());
  await renderApp("notecapture://settings/problems");
  const problems = await screen.findAllByTestId("problem");
  expect(problems).toHaveLength(50);
  await tap("Copy");
  expect(await getStringAsync()).toMatch(/^.*\nstep 54/);
});

test("a sync's known failures are listed as what they are", async () => {
  recordSyncProblem("join", new SyncError("unreachable", { cause: new TypeError("fetch failed") }));
  recordSyncProblem("join", new SyncError("host-failed", { hostCause: "disk-full" }));
  await renderApp("notecapture://settings/problems");
  const [second, first] = await screen.findAllByTestId("problem");
  expect(first).toHaveTextContent(/^A sync did not finish\.Device not reachable/);
  expect(second).toHaveTextContent(/The other device .* out of space/);
  await tap("Copy");
  expect(await getStringAsync()).toMatch(/: disk-full, SyncError.*: unreachable, SyncError/s);
});

test("a screen that cannot be drawn leaves the rest of the app working", async () => {
  await openNote();
  jest.spyOn(console, "error").mockImplementation(() => {});
  const broken = jest.spyOn(Date.prototype, "toLocaleString").mockImplementation(() => {
    throw new RangeError("Invalid time value");
  });
  recordProblem("earlier", new Error());
  await openLink("notecapture://settings/problems");
  expect(await screen.findByText("This screen could not be shown")).toBeOnTheScreen();
  await tap("Copy the details");
  expect(await getStringAsync()).toMatch(/show the screen Problems: unexpected, RangeError/);

  broken.mockRestore();
  await tap("Try again");
  expect(await screen.findAllByTestId("problem")).not.toHaveLength(0);
  await tap("Back");
  expect(screen.getByTestId("note-body")).toHaveTextContent("secret recipe");
});

test("once a full disk has room again, typing is stored, the warning goes and Save works", async () => {
  await renderApp("notecapture://new");
  setDiskFull(true);
  await type("Note", "rye");
  await tap("Save");
  expect(screen.getByText(/^Could not save.*out of space/)).toBeOnTheScreen();

  setDiskFull(false);
  await type("Note", "rye bread");
  expect(screen.queryByText(/^Could not save/)).toBeNull();
  await tap("Save");
  await restartApp();
  expect(cardTexts()).toEqual(["rye bread"]);
});

test("a setting whose write failed is written by the next tap on it", async () => {
  await renderApp("notecapture://settings");
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("database or disk is full"));
  await tap("Dark", "radio");
  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  await tap("Dark", "radio");
  expect(JSON.parse(await AsyncStorage.getItem("settings")).theme).toBe("dark");
});
