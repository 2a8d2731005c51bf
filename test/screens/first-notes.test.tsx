import { fireEvent, screen, within } from "@testing-library/react-native";
import { cardTexts, renderApp, restartApp, tap, type, withLibrary } from "../support/render-app";

test("check 1: a fresh install shows the empty message in the list", async () => {
  await renderApp();
  expect(screen.getByText("No notes yet. Tap + or share text from any app.")).toBeOnTheScreen();
});

test("check 2: a note with a new type and a source is at the top, and the type is in Settings", async () => {
  await withLibrary((library) => library.add("An older note"));
  await renderApp();
  await tap("New note");
  await type("Note", "Spaced repetition works");
  await tap("New type");
  await type("Type name", "Idea");
  fireEvent(screen.getByLabelText("Type name"), "submitEditing");
  await type("Source", "Book");
  await tap("Save");

  expect(cardTexts()).toEqual(["Spaced repetition works", "An older note"]);
  const card = within(screen.getAllByTestId("note-card")[0]);
  expect(card.getByText("Idea")).toBeOnTheScreen();
  expect(card.getByText("Book")).toBeOnTheScreen();
  expect(card.getByText("just now")).toBeOnTheScreen();

  await tap("Settings");
  await tap("Manage types");
  expect(screen.getByRole("button", { name: "Idea" })).toHaveTextContent("Idea1 note");
});

test("check 4: filtering to Idea shows two notes, the toggle reverses them, and both outlive a restart", async () => {
  await withLibrary(async ({ add, addType }) => {
    const [idea, quote] = [await addType("Idea"), await addType("Quote")];
    await add("first", { type: idea.id });
    await add("second", { type: quote.id });
    await add("third", { type: idea.id });
  });
  await renderApp();
  await tap(/^Idea/, "checkbox");
  expect(cardTexts()).toEqual(["third", "first"]);
  expect(screen.getByTestId("note-count")).toHaveTextContent("2 notes");

  await tap("Newest first");
  expect(cardTexts()).toEqual(["first", "third"]);

  await restartApp();
  expect(cardTexts()).toEqual(["first", "third"]);
  expect(screen.getByRole("button", { name: "Oldest first" })).toBeOnTheScreen();
});
