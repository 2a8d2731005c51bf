import { act, fireEvent, render, screen, waitFor, within } from "@testing-library/react-native";
import { BackHandler, Linking } from "react-native";
import { App } from "@/app/app";
import { closeDatabases, databasePath } from "../native/expo-sqlite";
import { openLibrary } from "./library";

let backHandlers = [];

/** Lets queries that are under way finish and draw. */
export const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 10)));

/** Starts the whole app, from the launcher or from a `notecapture://` link. */
export async function renderApp(link = null) {
  backHandlers = [];
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_event, handler) => {
    backHandlers.unshift(handler);
    return { remove: () => (backHandlers = backHandlers.filter((other) => other !== handler)) };
  });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  render(<App />);
  await waitFor(() => expect(screen.queryAllByRole("button")).not.toHaveLength(0), {
    timeout: 20_000,
  });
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

/** Android's Back button or gesture. */
export async function pressBack() {
  act(() => void backHandlers.some((handler) => handler()));
  await settle();
}

/** The first line of text of each card, from the top. */
export function cardTexts() {
  return screen.queryAllByTestId("note-card").map((card) => {
    const text = within(card).UNSAFE_getAllByProps({ numberOfLines: 4 })[0];
    const read = (node) => (typeof node === "string" ? node : node.children.map(read).join(""));
    return read(text);
  });
}
