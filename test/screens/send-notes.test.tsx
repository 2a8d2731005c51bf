import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";
import { getStringAsync } from "../native/expo-clipboard";
import { sharedFiles } from "../native/files";
import { renderApp, tap, withLibrary } from "../support/render-app";

const share = jest.fn();
beforeEach(() => {
  jest.spyOn(Share, "share").mockImplementation(share.mockReset());
});

async function selectAll() {
  fireEvent(screen.getAllByTestId("note-card")[0], "longPress");
  await tap("Select all");
}

test("a note is shared with its source, once for a double tap, and copied without", async () => {
  const note = await withLibrary(({ add }) => add("Simplify", { source: "Walden" }));
  await renderApp(`notecapture://note/${note.id}`);
  share.mockRejectedValueOnce(new Error("No activity"));
  await tap("Share");
  expect(await screen.findByText(/^Could not share\./)).toBeOnTheScreen();

  share.mockClear();
  const now = performance.now();
  const clock = jest.spyOn(performance, "now");
  const sentAfterEachTap = [];
  for (const time of [0, 200, 2000]) {
    clock.mockReturnValue(now + time);
    await tap("Share");
    sentAfterEachTap.push(share.mock.calls.length);
  }
  clock.mockRestore();
  expect(sentAfterEachTap).toEqual([1, 1, 2]);
  expect(share).toHaveBeenCalledWith({ message: "## Walden\n\nSimplify" });
  await tap("Copy");
  expect(await getStringAsync()).toBe("Simplify");
});

test("a selection is copied and shared in the list's order", async () => {
  await withLibrary(async ({ add }) => {
    for (const body of ["One", "Two"]) await add(body, { source: "Walden" });
  });
  await renderApp();
  await tap("Newest first");
  await selectAll();
  await tap("Copy");
  expect(await getStringAsync()).toBe("## Walden\n\nOne\n\n---\n\nTwo");
  await tap("Share");
  expect(share).toHaveBeenCalledWith({ message: await getStringAsync() });
});

test("more than a clipboard or a share can hold becomes a Markdown file", async () => {
  const bodies = [..."abcdef"].map((letter) => letter.repeat(20_000));
  await withLibrary(async ({ add }) => {
    for (const body of bodies) await add(body);
  });
  await renderApp();
  await selectAll();
  await tap("Copy");
  await tap("Share");
  const file = { name: "notes.md", text: `${bodies.reverse().join("\n\n---\n\n")}\n` };
  await waitFor(() => expect(sharedFiles).toEqual([file, file]));
  expect(share).not.toHaveBeenCalled();
  expect(await getStringAsync()).toBe("");
});
