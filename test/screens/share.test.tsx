import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { reopenApp, sendShare, timesReturnedToSender } from "../native/share";
import {
  cardTexts,
  openLink,
  pressBack,
  renderApp,
  restartApp,
  settle,
  tap,
  type,
  withLibrary,
} from "../support/render-app";

// iOS neither names the sender nor lets the app go back to it.
const [SENDER, RETURNS] = Platform.OS === "ios" ? ["", 0] : ["Firefox", 1];

const body = () => screen.getByLabelText("Note");

async function share(sent) {
  act(() => sendShare(sent));
  await settle();
}

test("check 3: shared text is saved in one tap with the last-used type, and the sender is back", async () => {
  await renderApp();
  await tap("New note");
  await type("Note", "earlier");
  await tap("Quote", "radio");
  await tap("Save");

  await share({ text: "low tide", sender: "Firefox" });
  expect(body()).toHaveDisplayValue("low tide");
  expect(timesReturnedToSender()).toBe(0);
  await tap("Save");

  expect(timesReturnedToSender()).toBe(RETURNS);
  expect(screen.getByRole("checkbox", { name: /^Quote/ })).toHaveTextContent("Quote 2");
  const [saved] = await withLibrary(({ store }) =>
    store.list({ typeIds: [], sources: [] }, "desc"),
  );
  expect(saved).toMatchObject({ body: "low tide", source: SENDER });
});

test("a share that starts the app is handled once, through Recents and a restart", async () => {
  sendShare({ text: "low tide" });
  await renderApp();
  await tap("Save");
  expect(timesReturnedToSender()).toBe(RETURNS);
  act(reopenApp);
  await restartApp();
  expect(screen.queryByLabelText("Note")).toBeNull();
  expect(cardTexts()).toEqual(["low tide"]);
});

test("a title and a link are both in the body, the domain is the source, and Cancel discards", async () => {
  await renderApp();
  await share({ title: "Rye loaves", text: "https://www.example.org/rye", sender: "Firefox" });
  expect(body()).toHaveDisplayValue("Rye loaves\nhttps://www.example.org/rye");
  expect(screen.getByLabelText("Source")).toHaveDisplayValue("example.org");
  await tap("Cancel");
  expect(timesReturnedToSender()).toBe(RETURNS);
  await restartApp();
  expect(screen.queryByLabelText("Note")).toBeNull();
  expect(cardTexts()).toEqual([]);
});

test("a share during a draft loses neither, even when the app is then killed", async () => {
  await renderApp();
  await tap("New note");
  await type("Note", "half a thought");
  await share({ text: "shared words" });
  await restartApp();
  expect(body()).toHaveDisplayValue("shared words");
  await tap("Save");
  await tap("1 unsaved draft");
  await tap("half a thought");
  expect(body()).toHaveDisplayValue("half a thought");
  await tap("Save");
  expect(cardTexts()).toEqual(["half a thought", "shared words"]);
});

test("a share that arrives over the discard question withdraws it", async () => {
  await renderApp();
  await tap("New note");
  await type("Note", "undecided");
  await pressBack();
  await share({ text: "shared words" });
  expect(screen.queryByText("Discard this note?")).toBeNull();
  await tap("Save");
  expect(body()).toHaveDisplayValue("undecided");
});

test("a share link that starts the app keeps an earlier share's draft too", async () => {
  await renderApp("notecapture://share?text=first");
  await restartApp("notecapture://share?text=second");
  await tap("Save");
  await tap("Save");
  expect(cardTexts()).toEqual(["first", "second"]);
});

test("an image is refused, and long text is cut with a notice", async () => {
  await renderApp();
  await share({});
  expect(screen.getByText("Only text can be saved")).toBeOnTheScreen();
  await share({ text: `${"x".repeat(19_999)}👍🏽 and more` });
  expect(screen.getByText("The shared text was cut to 20,000 characters.")).toBeOnTheScreen();
  expect(body()).toHaveDisplayValue("x".repeat(19_999));
});

test("the share link fills the sheet and saves nothing, and a second link keeps the first", async () => {
  await renderApp("notecapture://share?text=first%20link");
  await openLink("notecapture://share?text=second&text=link&title");
  expect(body()).toHaveDisplayValue("second\nlink");
  await tap("Cancel");
  expect(body()).toHaveDisplayValue("first link");
  expect(await withLibrary((library) => library.bodies())).toEqual([]);
  expect(timesReturnedToSender()).toBe(0);
});
