import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { Share } from "react-native";
import { sendShare } from "../native/share";
import { startLongWork } from "../support/drafts";
import {
  answer,
  appStore,
  cardTexts,
  openLink,
  renderApp,
  settle,
  tap,
  type,
  withLibrary,
} from "../support/render-app";

const BOOK = "Salt Roads: A History of Ports and Trade, Ann Reed";
const QUOTE = "Tides keep no diary.\n\n✎ So true.\n\n#sea\nLocation 794";

const body = () => screen.getByTestId("note-body");
const button = (name) => screen.getByRole("button", { name });
const stored = () => withLibrary((library) => library.bodies());

/** Starts the app on these notes, and gives their ids and the way to hold its library busy. */
async function start(...notes) {
  const ids = await withLibrary(async ({ add, addType }) => {
    await addType("Idea");
    const added = [];
    for (const [text, source = ""] of notes) added.push((await add(text, { source })).id);
    return added;
  });
  await renderApp();
  const store = await appStore();
  function holdBusy() {
    const work = startLongWork(store);
    return async () => {
      await act(work.finish);
      await settle();
    };
  }
  return { ids, holdBusy };
}

test("a quote shows as passage, comment and references, and its tag leads to a search", async () => {
  await start(["#seaside"], [QUOTE, BOOK]);
  const card = screen.getAllByTestId("note-card")[0];
  expect(card).toHaveTextContent(
    /^Tides keep no diary.So true.Set typeSalt Roads, Ann Reed(just|1)/,
  );
  await tap("Tides keep no diary.");
  expect(body()).toHaveTextContent("Tides keep no diary.");
  expect(screen.getByTestId("note-comment")).toHaveTextContent("So true.");
  expect(screen.getByTestId("byline")).toHaveTextContent(new RegExp(`${BOOK}#seaLocation 794`));
  await tap("Copy");
  expect(await getStringAsync()).toBe(QUOTE);
  await tap("#sea", "link");
  expect(cardTexts()).toEqual(["Tides keep no diary."]);
  expect(screen.getByTestId("match")).toHaveTextContent("#sea");
});

test("on a card a box ticks in one tap, a type is set in two, and a long press selects", async () => {
  await start(["1. [ ] soak oats\n   * [ ] rinse"]);
  await tap("rinse", "checkbox");
  expect(screen.getByText("rinse")).toHaveStyle({ textDecorationLine: "line-through" });
  expect(await stored()).toEqual(["1. [ ] soak oats\n   * [x] rinse"]);
  await tap("Set type");
  await tap(/^Idea/);
  expect(screen.getByTestId("note-card")).toHaveTextContent(/Idea/);
  fireEvent(screen.getByRole("checkbox", { name: "rinse" }), "longPress");
  expect(screen.getByText("1 selected")).toBeOnTheScreen();
});

test("layout decides whether a text near four lines has More", async () => {
  const text = "word ".repeat(30).trim();
  await start([text]);
  const copy = screen.getAllByText(text, { includeHiddenElements: true })[1];
  fireEvent(copy, "textLayout", { nativeEvent: { lines: Array(4) } });
  expect(screen.queryByText("More")).toBeNull();
  fireEvent(copy, "textLayout", { nativeEvent: { lines: Array(5) } });
  await tap("More");
  expect(screen.getByText(text).props.numberOfLines).toBeUndefined();
  await tap("Less");
  expect(screen.getByText(text).props.numberOfLines).toBe(4);
});

test("Read shows and copies a book in its order, and follows a deletion", async () => {
  await start(["Last.", BOOK], ["Ebb.\n\nLocation 1334", BOOK], [QUOTE, BOOK], ["Elsewhere."]);
  fireEvent.press(screen.getAllByRole("button", { name: "Salt Roads, Ann Reed" })[0]);
  await tap("Read");
  const shown = () =>
    screen.getAllByTestId("read-note").map((note) => within(note).getAllByText(/./)[0].children[0]);
  expect(screen.getByRole("heading", { name: BOOK })).toBeOnTheScreen();
  expect(shown()).toEqual(["Tides keep no diary.", "Ebb.", "Last."]);
  await tap("Copy");
  expect(await getStringAsync()).toMatch(/Tides.*Ebb.*Last/s);
  await tap(/^Ebb/);
  await tap("Delete");
  await answer("Delete");
  expect(shown()).toEqual(["Tides keep no diary.", "Last."]);
});

describe("while the library is busy", () => {
  test("a link to another note never leaves the first on show, and Delete removes the second", async () => {
    const { ids, holdBusy } = await start(["A"], ["B"]);
    await tap("A");
    const finish = holdBusy();
    await openLink(`notecapture://note/${ids[1]}`);
    expect(screen.queryByTestId("note-body")).toBeNull();
    expect(await screen.findByText("Waiting…")).toBeOnTheScreen();
    await finish();
    expect(body()).toHaveTextContent("B");
    await tap("Delete");
    await answer("Delete");
    expect(cardTexts()).toEqual(["A"]);
  });

  test("Delete shows that it waits, and then closes no screen but its own", async () => {
    const { ids, holdBusy } = await start(["A"], ["B"]);
    const finish = holdBusy();
    await tap("A");
    await tap("Delete");
    await answer("Delete");
    for (const name of [/Delete/, "Edit", "Add a comment", "No type"]) {
      expect(button(name)).toBeDisabled();
    }
    await openLink(`notecapture://note/${ids[1]}`);
    act(() => sendShare({ text: "shared words" }));
    await settle();
    await finish();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("shared words");
    await tap("Save");
    expect(await stored()).toEqual(["shared words", "B"]);
  });

  test("a tick and a comment show at once and are copied, and labels show that they wait", async () => {
    const { holdBusy } = await start(["- [ ] rye\n\nPage 3"]);
    const finish = holdBusy();
    await tap("rye");
    await tap("rye", "checkbox");
    expect(screen.getByRole("checkbox", { name: "rye" })).toBeChecked();
    await tap("Add a comment");
    expect(screen.getByLabelText("Note").props.value).toBe("- [x] rye\n\n✎ \n\nPage 3");
    const text = "- [x] rye\n\n✎ Dark.\n\nPage 3";
    await type("Note", text);
    await tap("Save");
    expect(screen.getByTestId("note-comment")).toHaveTextContent("Dark.");
    await tap("Copy");
    expect(await getStringAsync()).toBe(text);
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await tap("Share");
    expect(share.mock.calls[0][0].message).toBe(text);
    await tap("No type");
    await tap(/^Idea/);
    expect(button(/No type/)).toBeDisabled();
    await tap("No source");
    await type("Search sources", "Radio");
    await tap("Use “Radio”");
    expect(button(/No source/)).toBeDisabled();
    await finish();
    expect(screen.getByTestId("byline")).toHaveTextContent(/^IdeaRadio/);
    expect(await stored()).toEqual([text]);
  });
});
