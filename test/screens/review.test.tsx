import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { loadSettings } from "@/platform/settings-storage";
import { pressBack, renderApp, settle, tap, type, withLibrary } from "../support/render-app";

const WORDS = ["alder", "birch", "cedar", "elm", "fir"];

const card = () => screen.getByTestId("review-card");
const shownWord = () => WORDS.find((word) => within(card()).queryByText(word));

async function review(words) {
  await withLibrary(({ add }) => Promise.all(words.map((word) => add(word))));
  await renderApp();
  await tap("Random review");
}

async function drag(translationX, state: State = State.END) {
  act(() =>
    fireGestureHandler(getByGestureTestId("review-swipe"), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state, translationX, velocityX: 0 },
    ]),
  );
  await settle();
}

async function deleteOpenNote() {
  await tap("Delete");
  await tap("Delete");
}

test("check 1: on a fresh install Random review shows its empty state", async () => {
  await review([]);
  expect(screen.getByRole("heading", { name: "Random review" })).toBeOnTheScreen();
  expect(screen.getByText("No notes yet. Tap + or share text from any app.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Next" })).toBeNull();
});

test("check 5: with five notes, four taps on Next show five distinct notes", async () => {
  await review(WORDS);
  const shown = [shownWord()];
  while (shown.length < 5) {
    await tap("Next");
    shown.push(shownWord());
  }
  expect(shown.sort()).toEqual(WORDS);
});

test("taps on Next that outrun the database each count", async () => {
  await review(WORDS);
  const first = shownWord();
  const next = screen.getByRole("button", { name: "Next" });
  // Five notes come round in a fixed order.
  for (const _ of WORDS) fireEvent.press(next);
  await settle();
  expect(shownWord()).toBe(first);
});

test("a swipe left shows another note, and a short or cancelled drag does not", async () => {
  await review(WORDS);
  const first = shownWord();
  await drag(-30);
  await drag(-200, State.CANCELLED);
  expect(shownWord()).toBe(first);
  await drag(-200);
  expect(shownWord()).not.toBe(first);
});

test("with one note, Next shows it again with the hint", async () => {
  await review(["alder"]);
  await tap("Next");
  expect(shownWord()).toBe("alder");
  expect(screen.getByText("Add more notes")).toBeOnTheScreen();
});

test("with no note, or filters that match one, there is a way to more", async () => {
  await renderApp("notecapture://review");
  for (const [word, source] of [
    ["alder", "Book"],
    ["birch", ""],
  ]) {
    await tap("New note");
    await type("Note", word);
    await type("Source", source);
    await tap("Save");
    await tap("Next");
  }
  await pressBack();
  await tap("Filter by source");
  await tap(/^Book \d/);
  await tap("Random review");
  await tap("Next");
  await tap("Clear filters");
  expect(screen.getByTestId("review-scope")).toHaveTextContent("2 notes · No filters");
});

test("cards come from the list's filters, which are named, and a tap flips one", async () => {
  await withLibrary(async ({ add, addType }) => {
    const idea = await addType("Idea");
    await add("alder", { type: idea.id, source: "Book" });
    await add("birch");
  });
  await renderApp();
  await tap(/^Idea/, "checkbox");
  await tap("Random review");
  expect(screen.getByTestId("review-scope")).toHaveTextContent("1 note · Idea");

  expect(card()).toBeCollapsed();
  await tap("alder");
  expect(card()).toBeExpanded();
  expect(card()).toHaveTextContent(/^IdeaBookCreated.*\d{4}/);

  await tap("Next");
  expect(shownWord()).toBe("alder");
});

test("a filter that matches nothing can be cleared from review", async () => {
  await withLibrary(({ add, addType }) => Promise.all([add("alder"), addType("Idea")]));
  await renderApp();
  await tap(/^Idea/, "checkbox");
  await tap("Random review");
  expect(screen.getByTestId("review-scope")).toHaveTextContent("0 notes · Idea");
  await tap("Clear filters");
  expect(shownWord()).toBe("alder");
});

test("a note edited after Open is on the card as it now reads", async () => {
  await review(["alder", "birch"]);
  await tap("Open");
  await tap("Edit");
  await type("Note", "cedar");
  await tap("Save");
  await pressBack();
  expect(shownWord()).toBe("cedar");
});

test("a note deleted after Open gives way to another, and the last to the empty state", async () => {
  await review(["alder", "birch"]);
  const other = shownWord() === "alder" ? "birch" : "alder";
  await tap("Open");
  await deleteOpenNote();
  expect(shownWord()).toBe(other);

  await tap("Open");
  await deleteOpenNote();
  expect(screen.getByText(/^No notes yet/)).toBeOnTheScreen();
});

test("the widget's three settings are stored", async () => {
  const idea = await withLibrary(({ addType }) => addType("Idea"));
  await renderApp("notecapture://settings");
  for (const [row, choice] of [
    ["Widget shows", "Latest note"],
    ["Only this type", "Idea"],
    ["Refresh every", "180 minutes"],
  ]) {
    await tap(row);
    await tap(choice, "radio");
  }
  expect(await loadSettings()).toMatchObject({
    widgetMode: "latest",
    widgetTypeId: idea.id,
    widgetRefreshMin: 180,
  });
});

test("elsewhere than on Android, Settings says that there is no widget", async () => {
  await renderApp();
  const platform = jest.replaceProperty(Platform, "OS", "ios");
  await tap("Settings");
  platform.restore();
  expect(screen.getByText("The home-screen widget is only on Android.")).toBeTruthy();
  expect(screen.queryByText("Refresh every")).toBeNull();
});
