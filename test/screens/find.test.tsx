import { act, screen } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";
import { NoteStore } from "@/core/note-store";
import { DAY } from "../support/library";
import { cardTexts, pressBack, renderApp, tap, type, withLibrary } from "../support/render-app";

const chips = () => screen.getAllByTestId("type-filter");
const expectChips = (...texts) => {
  expect(chips()).toHaveLength(texts.length);
  for (const [index, text] of texts.entries()) expect(chips()[index]).toHaveTextContent(text);
};

async function renderShelf() {
  await withLibrary(async ({ add, addType }) => {
    const [idea, quote] = [await addType("Idea"), await addType("Quote")];
    await add("40% rye", { type: idea.id, source: "Book" });
    await add("a_b", { type: quote.id, source: "Book" });
    await add("axb", { type: quote.id, source: "Film" });
    await add("Crème brûlée");
  });
  await renderApp();
}

test("chips combine with the source, and each count is what choosing it would give", async () => {
  await renderShelf();
  expectChips("All 4", "Quote 2", "Idea 1", "No type 1");
  await tap(/^Quote/, "checkbox");
  await tap(/^No type/, "checkbox");
  expect(cardTexts()).toEqual(["Crème brûlée", "axb", "a_b"]);

  await tap("Filter by source");
  expect(await screen.findByRole("button", { name: /^No source/ })).toHaveTextContent(
    "No source 1",
  );
  await type("Search sources", "OO");
  expect(screen.getAllByRole("button", { name: /\d$/ })).toHaveLength(1);
  await tap("Book 1");
  expect(cardTexts()).toEqual(["a_b"]);
  expectChips("All 2", "Quote 1", "Idea 1", "No type 0");
  expect(screen.getByRole("button", { name: "Filter by source" })).toHaveTextContent("Book");

  await tap("Clear source filter");
  await tap(/^All \d/, "checkbox");
  expect(cardTexts()).toHaveLength(4);
});

test("in the sheet of types, a box adds one and a row shows it alone", async () => {
  await renderShelf();
  await tap("All types");
  await tap("No type", "checkbox");
  await tap("Idea", "checkbox");
  await tap("Close");
  expect(cardTexts()).toEqual(["Crème brûlée", "40% rye"]);
  await tap("All types");
  await tap("Quote 2");
  expect(cardTexts()).toEqual(["axb", "a_b"]);
});

test("a failed read shows no cards of the filter before, and can be tried again", async () => {
  await renderShelf();
  const list = jest.spyOn(NoteStore.prototype, "list").mockRejectedValueOnce(new Error("disk"));
  await tap(/^Idea/, "checkbox");
  expect(cardTexts()).toEqual([]);
  await tap("Try again");
  expect(cardTexts()).toEqual(["40% rye"]);
  list.mockRestore();
});

test("punctuation in a search is literal, and matches are highlighted", async () => {
  await renderShelf();
  await tap("Search");
  expect(screen.getByText(/“quotes” for a whole word/)).toBeOnTheScreen();
  await type("Search notes", "%");
  expect(cardTexts()).toEqual(["40% rye"]);
  await type("Search notes", "a_b");
  expect(cardTexts()).toEqual(["a_b"]);
  await type("Search notes", "creme");
  expect(screen.getByTestId("match")).toHaveTextContent("Crème");
  expectChips("All 1", "Quote 0", "Idea 0", "No type 1");
  await (Platform.OS === "ios" ? tap("Close search") : pressBack());
  expect(cardTexts()).toHaveLength(4);
});

test("when nothing matches, one tap clears the filters and the search", async () => {
  await renderShelf();
  await tap("Film");
  await tap("Search");
  await type("Search notes", "rye");
  expect(screen.getByText("No notes match")).toBeOnTheScreen();
  await tap("Clear filters");
  expect(cardTexts()).toHaveLength(4);
});

test("headings are Today, Yesterday and then months, in either order, and times stay current", async () => {
  const noon = new Date(2026, 2, 10, 12).getTime();
  await withLibrary(async ({ add, clock }) => {
    for (const days of [40, 3, 1, 0]) {
      clock.time = noon - days * DAY - 1000;
      await add(`${days} days`);
    }
  });
  const now = jest.spyOn(Date, "now").mockReturnValue(noon);
  const headings = () => screen.getAllByRole("heading").map((heading) => heading.props.children);
  await renderApp();
  expect(headings()).toEqual(["Notes", "Today", "Yesterday", "March 2026", "January 2026"]);
  await tap("Newest first");
  expect(headings()).toEqual(["Notes", "January 2026", "March 2026", "Yesterday", "Today"]);
  expect(screen.getByText("just now")).toBeOnTheScreen();

  now.mockReturnValue(noon + 2 * 3_600_000);
  act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener("active");
  });
  expect(screen.getByText("2 h ago")).toBeOnTheScreen();
  now.mockRestore();
});

test("a card's size that is reported after the list has shrunk is ignored", async () => {
  await renderShelf();
  const { onLayout } = screen
    .UNSAFE_getAllByProps({ index: 3 })
    .find((cell) => cell.props.onLayout).props;
  await tap("Film");
  expect(cardTexts()).toEqual(["axb"]);
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 1 } } })).not.toThrow();
});
