import { act, screen } from "@testing-library/react-native";
import { setDeviceLanguages } from "../native/expo-localization";
import { endUtterance, resetSpeech, sounding, startEngine, utterances } from "../native/speech";
import { pressBack, renderApp, restartApp, settle, tap, withLibrary } from "../support/render-app";

jest.mock("expo-speech/build/ExponentSpeech", () => require("../native/speech").speechModule);

const TEXT = "Spaced repetition works";
const NOTICE = "Voice not available, using default.";
const FAILURE = /^Could not read aloud/;

beforeEach(() => resetSpeech());

async function openNote(body = TEXT) {
  const [note] = await withLibrary(async ({ add, store }) => {
    await add(body);
    return store.list({ typeIds: [], sources: [] }, "asc");
  });
  const link = `notecapture://note/${note.id}`;
  await renderApp(link);
  return link;
}

async function inEngine(event) {
  act(() => void event());
  await settle();
}

const prose = (length) =>
  Array.from({ length }, (_, index) => `This is sentence ${index}.`)
    .join(" ")
    .slice(0, length - 1)
    .concat("!");

const listenButton = () => screen.getByRole("button", { name: "Listen" });

test("check 6: Listen starts speech with an on-device voice, and Stop ends it at once", async () => {
  await openNote();
  await tap("Listen");
  expect(utterances()).toEqual([{ text: TEXT, rate: 1, voice: "en-us-x-sfg-local" }]);
  expect(sounding()).toEqual([TEXT]);
  expect(screen.queryByText(NOTICE)).toBeNull();

  await tap("Stop");
  expect(sounding()).toEqual([]);
  expect(listenButton()).toBeOnTheScreen();
});

test("the passage and the comment are said, and the references are not", async () => {
  await openNote("Tides.\n\n✎ So true.\n\n#sea\nLocation 794\nhttps://example.org/");
  await tap("Listen");
  expect(sounding()).toEqual(["Tides.\n\nSo true."]);
});

test("the longest note is read to its end", async () => {
  const body = prose(20_000);
  await openNote(body);
  await tap("Listen");
  while (sounding().length > 0) {
    expect(sounding()).toHaveLength(1);
    await inEngine(endUtterance);
  }
  expect(utterances().reduce((all, { text }) => all + text, "")).toBe(body);
  expect(listenButton()).toBeOnTheScreen();
});

test("Stop silences all of a note of 9,000 characters", async () => {
  await openNote(prose(9000));
  await tap("Listen");
  await inEngine(endUtterance);
  await tap("Stop");
  expect(sounding()).toEqual([]);
  expect(utterances()).toHaveLength(2);
});

test("nothing is said when Stop comes while the engine is still starting", async () => {
  resetSpeech({ slowStart: true });
  await openNote();
  await tap("Listen");
  await tap("Stop");
  await inEngine(startEngine);
  expect(utterances()).toEqual([]);
});

test("Listen, Stop and Listen while the engine starts read the note once, on the device", async () => {
  resetSpeech({ slowStart: true });
  await openNote();
  for (const name of ["Listen", "Stop", "Listen"]) await tap(name);
  await inEngine(startEngine);
  expect(utterances()).toEqual([{ text: TEXT, rate: 1, voice: "en-us-x-sfg-local" }]);
});

test.each([
  ["going back", pressBack],
  ["opening the editor over it", () => tap("Edit")],
])("leaving Note detail by %s stops speech", async (_how, leave) => {
  await openNote();
  await tap("Listen");
  expect(sounding()).toEqual([TEXT]);
  await leave();
  expect(sounding()).toEqual([]);
});

test("in review, Next and Open each stop the card's speech", async () => {
  await withLibrary(({ add }) => Promise.all([add("one"), add("two")]));
  await renderApp("notecapture://review");
  for (const action of ["Next", "Open"]) {
    await tap("Listen");
    expect(screen.getByTestId("review-card")).toHaveTextContent(sounding()[0]);
    await tap(action);
    expect(sounding()).toEqual([]);
  }
  await pressBack();
  expect(listenButton()).toBeOnTheScreen();
});

test("the rate and language from Settings outlive a restart, and a removed voice gives the notice", async () => {
  const link = await openNote();
  await pressBack();
  await tap("Settings");
  await tap("Speech rate");
  await tap("2.0×", "radio");
  await tap("Voice language");
  // French has only a network voice.
  expect(screen.queryByRole("radio", { name: /Français/ })).toBeNull();
  await tap("Deutsch (DE)", "radio");

  await restartApp(link);
  await tap("Listen");
  expect(utterances()).toEqual([{ text: TEXT, rate: 2, voice: "de-de-x-nfh-local" }]);
  await tap("Stop");

  resetSpeech({ voices: ["de-de-x-nfh-network", "en-us-x-sfg-network", "en-us-x-sfg-local"] });
  await tap("Listen");
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  expect(utterances()).toEqual([{ text: TEXT, rate: 2, voice: "en-us-x-sfg-local" }]);
});

test("a device whose language has only a network voice gets an on-device one, with the notice", async () => {
  setDeviceLanguages("fr-FR");
  await openNote();
  await tap("Listen");
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  expect(utterances()[0].voice).toMatch(/-local$/);
});

test("with network voices only, the note is not handed over", async () => {
  resetSpeech({ voices: ["en-us-x-sfg-network"] });
  await openNote();
  await tap("Listen");
  expect(screen.getByText(/would send your note to a server/)).toBeOnTheScreen();
  expect(utterances()).toEqual([]);
  expect(listenButton()).toBeOnTheScreen();
});

test("an engine that cannot start is reported", async () => {
  startEngine("failed");
  await openNote();
  await tap("Listen");
  expect(screen.getByText(FAILURE)).toBeOnTheScreen();
  expect(listenButton()).toBeOnTheScreen();
});

test("an error part of the way through is reported, and ends the reading", async () => {
  await openNote(prose(9000));
  await tap("Listen");
  await inEngine(() => endUtterance("Error"));
  expect(screen.getByText(FAILURE)).toBeOnTheScreen();
  expect(utterances()).toHaveLength(1);
});
