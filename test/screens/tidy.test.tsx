import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { Keyboard, Linking } from "react-native";
import { deleteNotes, relabelNotes } from "@/core/notes/note-commands";
import { failNextWrite } from "../native/expo-sqlite";
import { sendShare } from "../native/share";
import { startLongWork } from "../support/drafts";
import { DAY } from "../support/library";
import {
  answer,
  appStore,
  cardTexts,
  pressBack,
  renderApp,
  settle,
  tap,
  type,
  withLibrary,
} from "../support/render-app";

const count = () => screen.getByTestId("note-count");
const chip = (name) => screen.getByRole("checkbox", { name });

/** Starts the app on so many notes of each type, and gives the library that it has open. */
async function fill(counts) {
  await withLibrary(async ({ add, addType }) => {
    for (const [name, notes] of Object.entries(counts)) {
      const { id } = await addType(name);
      for (let n = 0; n < notes; n++)
        await add(`${name} ${n}`, { type: id, source: `${name} book` });
    }
  });
  await renderApp();
  return appStore();
}

async function longPressFirstCard() {
  fireEvent(screen.getAllByTestId("note-card")[0], "longPress");
  await settle();
}

async function manage(page, row) {
  await tap("Settings");
  await tap(page);
  await tap(row);
}

async function backToList() {
  // The sheet closes once its change is stored, and until then it would take the first Back.
  await waitFor(() =>
    expect(screen.queryByRole("button", { name: "Close" })).not.toBeOnTheScreen(),
  );
  await pressBack();
  await pressBack();
}

describe("note detail", () => {
  const text = "Read https://example.org/rye today";
  const shown = "Read example.org/rye today";

  async function openNote() {
    await withLibrary((library) => library.add(text, { source: "Blog" }));
    await renderApp();
    fireEvent.press(screen.getByTestId("note-card"));
    await settle();
  }

  test("shows the text, source and both times, opens links and copies", async () => {
    await openNote();
    for (const part of ["Blog", "No type", /^Created .*\d{4}/, /^Updated .*\d{4}/])
      expect(screen.getByText(part)).toBeOnTheScreen();
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await tap("example.org/rye", "link");
    expect(Linking.openURL).toHaveBeenCalledWith("https://example.org/rye");
    await tap("Copy");
    expect(await getStringAsync()).toBe(text);
  });

  test("Delete asks, and Undo brings the note back", async () => {
    await openNote();
    await tap("Delete");
    await answer("Cancel");
    await tap("Delete");
    await answer("Delete");
    expect(cardTexts()).toEqual([]);
    await tap("Undo");
    expect(cardTexts()).toEqual([shown]);
  });

  test("a delete that fails leaves the note on the screen and says so", async () => {
    await openNote();
    await tap("Delete");
    failNextWrite();
    await answer("Delete");
    expect(screen.getByText(/^Could not save the change/)).toBeOnTheScreen();
    expect(screen.getByTestId("note-body")).toHaveTextContent(shown);
  });

  test("a link to a note that is not here says so", async () => {
    await renderApp("notecapture://note/unknown");
    expect(screen.getByText("This note is not on this device")).toBeOnTheScreen();
  });
});

describe("multi-select", () => {
  test("Select all takes what the filters match, loaded or not, and nothing else", async () => {
    await fill({ Idea: 70, Quote: 2 });
    await tap(/^Idea 70/, "checkbox");
    await longPressFirstCard();
    expect(screen.getByText("1 selected")).toBeOnTheScreen();
    await tap("Select all");
    await tap("Delete");
    expect(screen.getByText("Delete 70 notes?")).toBeOnTheScreen();
    await answer("Delete");
    expect(await withLibrary((library) => library.bodies())).toEqual(["Quote 1", "Quote 0"]);
    await tap("Undo");
    expect(count()).toHaveTextContent("70 notes");
  });

  test("changes type and source in bulk, with Undo", async () => {
    await fill({ Idea: 2, Quote: 1 });
    await tap("Select");
    await tap("Select all");
    await tap("Change type");
    await tap("Idea");
    expect(chip(/^Idea/)).toHaveTextContent("Idea 3");
    await tap("Undo");
    expect(chip(/^Idea/)).toHaveTextContent("Idea 2");

    await longPressFirstCard();
    await tap("Change source");
    await type("Search sources", "Radio");
    await tap("Use “Radio”");
    expect(await withLibrary((library) => library.bodies({ sources: ["Radio"] }))).toEqual([
      "Quote 0",
    ]);
  });

  test("can move notes to a type that does not exist yet", async () => {
    await fill({ Idea: 2 });
    await longPressFirstCard();
    await tap("Change type");
    await tap("New type");
    await type("Type name", "Recipe");
    await tap("Add type");
    expect(chip("Recipe 1")).toBeOnTheScreen();
  });

  test("starts from a screen reader's action, and lasts when the filters change", async () => {
    await fill({ Idea: 1, Quote: 1 });
    fireEvent(screen.getByRole("button", { name: "Quote 0" }), "accessibilityAction", {
      nativeEvent: { actionName: "longpress" },
    });
    expect(screen.getByRole("checkbox", { name: "Quote 0" })).toBeChecked();
    await tap("Idea 1", "checkbox");
    expect(screen.getByText(/^1 selected/)).toBeOnTheScreen();
    await tap("Change type");
    await tap("Idea");
    expect(screen.getByText("1 selected note is out of view.")).toBeOnTheScreen();
    await answer("Change");
    expect(chip("Idea 2")).toBeChecked();
  });
});

describe("while the library is busy", () => {
  test("a delete that ends late leaves a share, its keyboard and its question alone", async () => {
    const work = startLongWork(await fill({ Idea: 1 }));
    await tap("Idea 0");
    await tap("Delete");
    await answer("Delete");
    expect(screen.getByRole("button", { name: "Delete" })).toBeBusy();
    act(() => sendShare({ text: "shared" }));
    await settle();
    await type("Note", "shared words");
    await tap("Cancel");
    const dismiss = jest.spyOn(Keyboard, "dismiss").mockClear();
    await act(work.cancel);
    await screen.findByText("Note deleted");
    expect(dismiss).not.toHaveBeenCalled();
    await answer("Save");
    expect(cardTexts()).toEqual(["shared words"]);
  });

  test("a merge says that it waits, and ends on whichever screen is open", async () => {
    const store = await fill({ Ideas: 1, Idea: 2 });
    await manage("Manage types", "Ideas");
    const work = startLongWork(store);
    await tap("Merge into…");
    await tap("Idea");
    await answer("Merge");
    await screen.findByText("Waiting…");
    await tap("Close");
    await backToList();
    await tap("All types");
    await act(work.cancel);
    expect(await screen.findByRole("button", { name: "Idea 3" })).toBeOnTheScreen();
  });
});

describe("types and sources", () => {
  test("all matching types are merged into a new one, and Undo brings them and the filter back", async () => {
    await fill({ "Work/Mail": 2, "Work/Calls": 1, Idea: 1 });
    await tap("Work/Calls 1", "checkbox");
    await tap("Settings");
    await tap("Manage types");
    await type("Search types", "/");
    await tap("All 2 matching");
    await tap("Merge into…");
    await tap("New type");
    await type("Type name", "Work");
    await tap("Add type");
    expect(screen.getByText("Merge 2 types into “Work”?")).toBeOnTheScreen();
    await answer("Merge");
    await backToList();
    expect(chip("Work 3")).toBeChecked();
    await tap("Undo");
    expect(chip("Work/Calls 1")).toBeChecked();
    expect(screen.queryByText("Work")).toBeNull();
  });

  test("removing sources counts the deleted notes too, and a later change withdraws its Undo", async () => {
    const store = await fill({ Idea: 2, Quote: 1 });
    const [latest, deleted] = await store.list({ typeIds: [], sources: [] }, "desc", { limit: 2 });
    await act(() => deleteNotes(store, [deleted.id]));
    await manage("Manage sources", "Select all");
    await tap("Remove from notes");
    expect(
      screen.getByText(/3 notes will be kept.*includes 1 in Recently deleted/),
    ).toBeOnTheScreen();
    await answer("Remove");
    expect(screen.getByText("2 sources removed")).toBeOnTheScreen();
    await act(() => relabelNotes(store, [latest.id], { source: "Radio" }));
    await settle();
    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });

  test('renaming "Ideas" to the existing "Idea" offers a merge, which the filter follows', async () => {
    await fill({ Ideas: 2, Idea: 3, Quote: 1 });
    await tap("Ideas 2", "checkbox");
    await manage("Manage types", "Ideas");
    await type("Type name", "idea");
    await tap("Save");
    expect(screen.getByText("2 notes will move.")).toBeOnTheScreen();
    await answer("Merge");
    await backToList();
    expect(chip("Idea 5")).toBeChecked();
    expect(screen.queryByText("Ideas")).toBeNull();
  });

  test("deleting the filtered type drops the filter, and the notes remain", async () => {
    await fill({ Recipe: 2, Idea: 1 });
    await tap("Recipe 2", "checkbox");
    await manage("Manage types", "Recipe");
    await tap("Delete");
    expect(screen.getByText("2 notes will be kept, with no type.")).toBeOnTheScreen();
    await answer("Delete");
    await backToList();
    expect(count()).toHaveTextContent("3 notes");
    expect(chip("No type 2")).not.toBeChecked();
  });

  test("a type takes a new name and colour", async () => {
    await fill({ Idea: 1 });
    await manage("Manage types", "Idea");
    await type("Type name", "Spark");
    await tap("Pink", "radio");
    await tap("Save");
    await tap("Spark");
    expect(screen.getByRole("radio", { name: "Pink" })).toBeChecked();
  });

  test("the source filter follows a rename and a merge, and drops a removed source", async () => {
    await fill({ Idea: 2, Quote: 1 });
    await tap("Quote book");
    await manage("Manage sources", /^Quote book/);
    await type("Source name", "Walden");
    await tap("Save");
    await answer("Rename");
    await tap(/^Walden/);
    await tap("Merge into…");
    await tap(/^Idea book/);
    await answer("Merge");
    await backToList();
    expect(screen.getByRole("button", { name: "Filter by source" })).toHaveTextContent("Idea book");
    expect(count()).toHaveTextContent("3 notes");

    await manage("Manage sources", /^Idea book/);
    await tap("Remove from notes");
    expect(screen.getByText("3 notes will be kept, with no source.")).toBeOnTheScreen();
    await answer("Remove");
    await backToList();
    expect(screen.getByText("All sources")).toBeOnTheScreen();
  });
});

test("Recently deleted restores and erases, and the purge follows start-up", async () => {
  await withLibrary(async ({ store, add, clock }) => {
    clock.time -= 93 * DAY;
    await deleteNotes(store, [(await add("expired")).id]);
    clock.time += 91 * DAY;
    // An earlier start found it due, and this one confirms that.
    await store.purgeTombstones();
    for (const text of ["unwanted", "wanted"]) await deleteNotes(store, [(await add(text)).id]);
  });
  await renderApp("notecapture://settings/deleted");
  await waitFor(() => expect(screen.getAllByTestId("deleted-card").length).toBe(2), {
    timeout: 10_000,
  });
  fireEvent.press(screen.getAllByRole("button", { name: "Restore" })[0]);
  await settle();
  await tap("Delete forever");
  await answer("Delete forever");
  expect(screen.getByText("Nothing deleted")).toBeOnTheScreen();
  await pressBack();
  expect(cardTexts()).toEqual(["wanted"]);
});
