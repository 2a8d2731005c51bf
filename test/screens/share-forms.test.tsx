import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { sendShare } from "../native/share";
import {
  cardTexts,
  renderApp,
  restartApp,
  settle,
  tap,
  type,
  withLibrary,
} from "../support/render-app";

const LINK = "https://read.amazon.com/kp/kshare?asin=B000000000";
const QUOTE = `I thought of you when I read this quote from "Salt Roads" by Ann Reed -\n\n"Tides keep no diary."\n\nStart reading this book for free: ${LINK}`;
const PASSAGE = `Tides keep no diary.\n${LINK}`;

const body = () => screen.getByLabelText("Note");
const source = () => screen.getByLabelText("Source");
const suggestions = () =>
  within(screen.getByTestId("source-suggestions"))
    .getAllByRole("button")
    .map((chip) => chip.props.accessibilityLabel);

async function share(sent) {
  act(() => sendShare(sent));
  await settle();
}

test("a quote is saved as its passage, and its original is kept through a restart", async () => {
  await renderApp();
  await share({ text: QUOTE, sender: "Kindle" });
  expect(body()).toHaveDisplayValue(PASSAGE);
  expect(source()).toHaveDisplayValue("Salt Roads, Ann Reed");
  await restartApp();
  await tap("Show as shared");
  expect(body()).toHaveDisplayValue(QUOTE);
  expect(screen.queryByText("Keep the passage")).toBeNull();
  await tap("Show the passage");
  await tap("Save");
  expect(cardTexts()).toEqual(["Tides keep no diary."]);
  expect(await withLibrary((library) => library.bodies())).toEqual([PASSAGE]);
});

test("pasted text stays as it is until the offer is tapped", async () => {
  await renderApp("notecapture://new");
  await type("Note", "True?\n");
  await type("Note", `True?\n${QUOTE}`);
  expect(body()).toHaveDisplayValue(`True?\n${QUOTE}`);
  expect(source()).toHaveDisplayValue("");
  await tap("Keep the passage");
  expect(body()).toHaveDisplayValue(`True?\n${PASSAGE}`);
  expect(source()).toHaveDisplayValue("Salt Roads, Ann Reed");
  await tap("Show as shared");
  expect(body()).toHaveDisplayValue(`True?\n${QUOTE}`);
});

test("a second share of a video is a duplicate, and is offered the source given to the first", async () => {
  await renderApp();
  await share({ title: "Rye", text: "https://youtu.be/Ab12?si=one", sender: "YouTube" });
  expect(source()).toHaveDisplayValue("youtube.com");
  expect(suggestions()).toEqual(["Rye", "YouTube"]);
  await type("Source", "Crumb Talk");
  await tap("Save");
  await share({ title: "Rye", text: "https://youtu.be/Ab12?si=two", sender: "YouTube" });
  expect(screen.getByText("You already have this note.")).toBeOnTheScreen();
  expect(suggestions()).toEqual(["Crumb Talk", "Rye", "YouTube"]);
  await tap("Clear");
  expect(suggestions()).toEqual(["Crumb Talk", "youtube.com", "Rye", "YouTube"]);
});

test("a source from the filter is marked, and clears in one tap", async () => {
  await withLibrary((library) => library.add("Simplify", { source: "Walden" }));
  await renderApp();
  await tap(/Walden$/);
  await tap("New note");
  expect(screen.getByText("From filter")).toBeOnTheScreen();
  await tap("Clear");
  expect(source()).toHaveDisplayValue("");
  await tap("Walden");
  expect(source()).toHaveDisplayValue("Walden");
  expect(screen.queryByText("From filter")).toBeNull();
});

test("with little room, suggestions wait until the source field is tapped", async () => {
  const window = Dimensions.get("window");
  Dimensions.set({ window: { ...window, height: 320 } });
  try {
    await renderApp("notecapture://share?title=Rye&text=https://example.org/rye");
    expect(screen.queryByTestId("source-suggestions")).toBeNull();
    fireEvent(source(), "focus");
    expect(suggestions()).toEqual(["Rye"]);
    expect(screen.queryByRole("radio", { name: "No type" })).toBeNull();
    fireEvent(body(), "focus");
    expect(screen.getByRole("radio", { name: "No type" })).toBeOnTheScreen();
  } finally {
    act(() => Dimensions.set({ window }));
  }
});

test("the header's button makes a checklist, whose boxes are ticked in the note", async () => {
  await renderApp();
  await tap("New note");
  await type("Note", "rye\nsalt www.example.org/salt/fine?from=list");
  await tap("Checklist");
  await tap("Save");
  await tap("Show");
  await tap("rye", "checkbox");
  expect(screen.getByRole("checkbox", { name: "rye" })).toBeChecked();
  expect(screen.getByRole("link", { name: "example.org/salt/fine…" })).toBeOnTheScreen();
  await tap("Edit");
  expect(body()).toHaveDisplayValue("- [x] rye\n- [ ] salt www.example.org/salt/fine?from=list");
  await tap("Checklist");
  expect(body()).toHaveDisplayValue("- [x] rye\nsalt www.example.org/salt/fine?from=list");
});
