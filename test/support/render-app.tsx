import { act, fireEvent, render, screen, waitFor, within } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { App } from "@/app/app";
import { NoteStore } from "@/core/note-store";
import { closeDatabases, databasePath } from "../native/expo-sqlite";
import { sendLink, setInitialLink } from "../native/linking";
import { unreadShareLink } from "../native/share";
import { openLibrary } from "./library";

let backHandlers = new Set();
let opening: Promise<NoteStore>;

/** The library that the running app has open. */
export const appStore = () => opening;

/** Stands in for a native event source, and gives the handlers that listen to it. */
function listenersOf(source) {
  const handlers = new Set();
  jest.spyOn(source, "addEventListener").mockImplementation((_event, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return handlers;
}

/** Lets queries that are under way finish and draw. */
export const settle = () =>
  act(async () => {
    // A command pauses on a timer to show its progress, which a busy machine runs after the first.
    for (const wait of [10, 0, 0]) await new Promise((resolve) => setTimeout(resolve, wait));
  });

/** Starts the whole app, from the launcher or from a `notecapture://` link. */
export async function renderApp(link = null, { linkDelay = 0 } = {}) {
  backHandlers = listenersOf(BackHandler);
  setInitialLink(link ?? unreadShareLink(), linkDelay);
  const open = jest.spyOn(NoteStore, "open");
  render(<App />);
  await waitFor(() => expect(screen.queryAllByRole("button")).not.toHaveLength(0), {
    timeout: 20_000,
  });
  opening = open.mock.results.at(-1)?.value;
  open.mockRestore();
  await settle();
}

/** Ends the app with no chance to tidy up, and starts it again. */
export async function restartApp(link = null) {
  await settle();
  closeDatabases();
  screen.unmount();
  await renderApp(link);
}

/** Opens the app's database as the core's tests do: to fill it before a start, or to look inside. */
export async function withLibrary(use) {
  const library = await openLibrary({ path: databasePath("notes.db"), start: Date.now() - 60_000 });
  try {
    return await use(library);
  } finally {
    await library.store.close();
  }
}

export async function tap(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

/** UIKit takes the screen away by itself, unless it was told beforehand not to. */
function swipeBack() {
  const top = screen.root.findAll(({ type }) => /^RNS(Modal)?Screen$/.test(String(type))).at(-1);
  const event = top.props.preventNativeDismiss ? "onNativeDismissCancelled" : "onDismissed";
  top.props[event]({ nativeEvent: { dismissCount: 1 } });
}

/** Android's Back button or gesture, and on iOS the swipe from the left edge. */
export async function pressBack() {
  const press = () => [...backHandlers].reverse().some((handler) => handler());
  act(() => void (Platform.OS === "ios" ? swipeBack() : press()));
  await settle();
}

/** A `notecapture://` link that reaches the running app. */
export async function openLink(url) {
  act(() => sendLink(url));
  await settle();
}

/** Answers the open question with the button of that name. */
export async function answer(name) {
  const dialog = await waitFor(() => screen.UNSAFE_getAllByProps({ role: "alertdialog" })[0]);
  fireEvent.press(within(dialog).getByRole("button", { name }));
  await settle();
}

/** The text of each card, from the top. */
export function cardTexts() {
  return screen.queryAllByTestId("note-card").map((card) => {
    const [text] = within(card).getAllByTestId("card-text");
    const read = (node) => (typeof node === "string" ? node : node.children.map(read).join(""));
    return read(text);
  });
}
