import { act, fireEvent, screen } from "@testing-library/react-native";
import { deleteNotes } from "@/core/notes/note-commands";
import { shareNewFile } from "@/platform/files";
import { isInAnyFile } from "../native/files";
import {
  answer,
  appStore,
  cardTexts,
  openLink,
  pressBack,
  renderApp,
  tap,
  type,
  withLibrary,
} from "../support/render-app";

const deletedCards = () => screen.queryAllByTestId("deleted-card");

async function renderTrash() {
  await withLibrary(async ({ store, add, addType }) => {
    const quote = await addType("Quote");
    const notes = [
      await add("Tides keep no diary.", { type: quote.id, source: "Walden" }),
      await add("Buy rye"),
    ];
    for (const { id } of notes) await deleteNotes(store, [id]);
  });
  await renderApp("notecapture://settings/deleted");
}

test("a deleted note shows its labels and date, and opens to be read or erased", async () => {
  await renderTrash();
  expect(deletedCards()[1]).toHaveTextContent(/diary\.QuoteWalden\w+ \d+, \d{4}Deleted /);
  await tap(/^Tides/);
  expect(screen.getByTestId("note-body")).toHaveTextContent("Tides keep no diary.");
  expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
  await tap("Delete forever");
  await answer("Delete forever");
  expect(await screen.findAllByTestId("deleted-card")).toHaveLength(1);
});

test("erasing a note also removes the last export from the cache", async () => {
  await renderTrash();
  await shareNewFile("notes.echonotes", async (write) => write("Tides keep no diary."));
  expect(isInAnyFile("no diary")).toBe(true);
  await tap(/^Tides/);
  await tap("Delete forever");
  await answer("Delete forever");
  expect(await screen.findAllByTestId("deleted-card")).toHaveLength(1);
  expect(isInAnyFile("no diary")).toBe(false);
});

test("Restore all can be undone, and during a search takes only what was found", async () => {
  await renderTrash();
  await tap("Restore all");
  expect(screen.getByText("Nothing deleted")).toBeOnTheScreen();
  await tap("Undo");
  expect(deletedCards()).toHaveLength(2);

  await tap("Search");
  await type("Search deleted notes", "walden");
  expect(screen.getByTestId("match")).toHaveTextContent("Walden");
  await tap("Restore all");
  expect(screen.getByText("No notes match")).toBeOnTheScreen();
  await tap("Close search");
  expect(deletedCards()).toHaveLength(1);
  await pressBack();
  expect(cardTexts()).toEqual(["Tides keep no diary."]);
});

test("while the library is busy, Restore and Delete forever wait, and close no other screen", async () => {
  await renderTrash();
  await tap(/^Tides/);
  const store = await appStore();
  let release = () => {};
  void store.write(
    () =>
      new Promise((resolve) => {
        release = resolve;
      }),
  );

  await tap("Delete forever");
  await answer("Delete forever");
  expect(screen.getByRole("button", { name: /Delete forever/ })).toBeBusy();
  expect(screen.getByRole("button", { name: "Restore" })).toBeDisabled();
  await pressBack();
  fireEvent.press(screen.getByRole("button", { name: "Restore", disabled: false }));
  for (const card of deletedCards()) expect(card).toHaveTextContent(/Waiting…/);

  await openLink("notecapture://share?text=Low%20tide");
  await act(async () => release());
  await screen.findByText("Note restored");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Low tide");
  expect(await withLibrary(({ bodies }) => bodies())).toEqual(["Buy rye"]);
});
