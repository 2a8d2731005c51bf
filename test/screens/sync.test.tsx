import { createServer } from "node:net";
import { configure } from "@react-native-community/netinfo";
import { act, screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { AppState } from "react-native";
import { deleteNotes } from "@/core/notes/note-commands";
import { loopbackFetch } from "../native/fetch";
import { setWifiAddress } from "../native/netinfo";
import { listeningServers, requestedAddresses } from "../native/tcp-socket";
import { DAY, openLibrary } from "../support/library";
import {
  cardTexts,
  pressBack,
  renderApp,
  restartApp,
  settle,
  tap,
  type,
  withLibrary,
} from "../support/render-app";
import { hostOn, joinFrom, LOOPBACK, listenOnLoopback, post, stopServers } from "../support/sync";

// Only ever shown: the fake sockets bind loopback in its place.
const WIFI_ADDRESS = "192.168.1.23";

beforeEach(() => {
  globalThis.fetch = jest.fn(loopbackFetch);
  setWifiAddress(WIFI_ADDRESS);
});
afterEach(stopServers);

const find = (text) => screen.findByText(text, {}, { timeout: 10_000 });

/** The other device, whose clock is a day ahead so that its edits are the later ones. */
async function otherDevice(...bodies) {
  const library = await openLibrary({ start: Date.now() + DAY });
  const notes = [];
  for (const body of bodies) notes.push(await library.add(body));
  return { ...library, notes };
}

/** What the Host tab shows, with the address on loopback. */
async function shownHost() {
  const [ip, port] = (await screen.findByTestId("host-address")).props.children.split(":");
  expect(ip).toBe(WIFI_ADDRESS);
  const code = screen.getByTestId("pairing-code").props.children;
  return { address: { ip: LOOPBACK, port: Number(port) }, code };
}

async function joinWith({ address, code }) {
  await tap("Join", "radio");
  await type("IP address", `${address.ip}:${address.port}`);
  await type("Pairing code", code);
  await tap("Sync");
}

describe("the Host tab", () => {
  test("check 7: it listens on the Wi-Fi address, and a joiner gets 2 and sends 1", async () => {
    await withLibrary(({ add }) => add("X").then(() => add("Y")));
    await renderApp("notecapture://sync");
    const host = await shownHost();
    expect(host.code).toMatch(/^\d{6}$/);
    expect(requestedAddresses).toEqual([{ host: WIFI_ADDRESS, port: 8765 }]);
    expect(screen.getByText("Waiting")).toBeOnTheScreen();

    const other = await otherDevice("Z");
    await act(() => post(host, "/hello", { code: host.code, deviceId: other.store.deviceId }));
    expect(screen.getByText("Connected")).toBeOnTheScreen();
    expect(await act(() => joinFrom(other, host))).toMatchObject({ received: 2, sent: 1 });
    expect(screen.getByText("Done")).toBeOnTheScreen();
    expect(screen.getByText("Received 1")).toBeOnTheScreen();
    await tap("Back");
    expect(cardTexts()).toEqual(["Z", "Y", "X"]);
    expect(listeningServers()).toBe(0);
  });

  test("check 9: three wrong codes stop it, and it starts again with no attempts used", async () => {
    await renderApp("notecapture://sync");
    const other = await otherDevice("Z");
    async function guessWrongly() {
      const host = await shownHost();
      const code = host.code === "000000" ? "000001" : "000000";
      await act(() => expect(joinFrom(other, { ...host, code })).rejects.toThrow("code incorrect"));
    }
    for (let attempt = 0; attempt < 3; attempt++) await guessWrongly();
    expect(screen.getByText("A wrong pairing code was tried 3 times.")).toBeOnTheScreen();
    expect([screen.queryByTestId("pairing-code"), listeningServers()]).toEqual([null, 0]);
    expect(await withLibrary((library) => library.bodies())).toEqual([]);

    await tap("Start again");
    await guessWrongly();
    expect(screen.getByText("Waiting")).toBeOnTheScreen();
  });

  test.each([
    ["Stop", () => tap("Stop")],
    ["the Join tab", () => tap("Join", "radio")],
    ["Back", pressBack],
    ["losing Wi-Fi", () => act(async () => setWifiAddress(null))],
    [
      "leaving the app",
      () => act(async () => jest.mocked(AppState.addEventListener).mock.lastCall[1]("background")),
    ],
  ])("%s stops the server", async (_, leave) => {
    await renderApp("notecapture://sync");
    await shownHost();
    expect(listeningServers()).toBe(1);
    await leave();
    await settle();
    expect([screen.queryByTestId("pairing-code"), listeningServers()]).toEqual([null, 0]);
  });

  test("it links to a conflict that it lost, and following the link stops the server", async () => {
    const other = await otherDevice("door");
    await withLibrary(async ({ store, edit }) => {
      await store.put(other.notes[0]);
      await edit(other.notes[0], { body: "blue door" });
    });
    other.clock.time += DAY;
    await other.edit(other.notes[0], { body: "green door" });
    await renderApp("notecapture://sync");
    const host = await shownHost();
    await act(() => joinFrom(other, host));
    await find("Received 1, conflicts resolved 1");
    await tap("green door");
    expect(await find("blue door")).toBeOnTheScreen();
    expect(listeningServers()).toBe(0);

    await act(async () => setWifiAddress("192.168.1.24"));
    await settle();
    expect(listeningServers()).toBe(0);
  });
});

test.each([null, "0.0.0.0"])("with the Wi-Fi address %s, both tabs are disabled", async (none) => {
  setWifiAddress(none);
  await renderApp("notecapture://sync");
  await find("Connect to Wi-Fi to sync");
  for (const name of ["Host", "Join"]) expect(screen.getByRole("radio", { name })).toBeDisabled();
  expect(jest.mocked(configure).mock.calls[0][0].reachabilityShouldRun()).toBe(false);

  await act(async () => setWifiAddress(WIFI_ADDRESS));
  expect(await find("Waiting")).toBeOnTheScreen();
});

describe("the Join tab", () => {
  /** Checks 7 and 8 in a row, ending on the note whose text here lost. */
  async function openLostConflict() {
    const other = await otherDevice("X", "Y");
    const [x, y] = other.notes;
    await withLibrary(({ add }) => add("Z"));
    await renderApp("notecapture://sync");
    const host = await hostOn(other);
    await joinWith(host);
    await find("Received 2, sent 1");

    await withLibrary(async ({ edit, store }) => {
      await edit(x, { body: "X from B" });
      await deleteNotes(store, [y.id]);
    });
    await other.edit(x, { body: "X from A" });
    await tap("Sync");
    await find("Received 1, sent 1, conflicts resolved 1");
    await tap("X from A");
    await find("Earlier version");
    return other;
  }

  test("checks 7 and 8: the result links to the losing text, to copy or restore", async () => {
    const other = await openLostConflict();
    expect(await other.bodies()).toEqual(["X from A", "Z"]);
    await tap("View");
    expect(screen.getByRole("button", { name: "Hide" })).toBeExpanded();
    await tap("Copy earlier version");
    expect(await getStringAsync()).toBe("X from B");

    await tap("Restore");
    expect(screen.getByTestId("earlier-version")).toHaveTextContent(/^X from A/);
    expect(await withLibrary((library) => library.bodies())).toEqual(["X from B", "Z"]);
  });

  test("an earlier version is dismissed only after a question", async () => {
    await openLostConflict();
    await tap("Dismiss");
    await tap("Cancel");
    await tap("Dismiss");
    await find("Dismiss this earlier version?");
    await tap("Dismiss");
    expect(screen.queryByText("Earlier version")).toBeNull();
  });

  test("check 9: a wrong code is named, nothing changes, and the address is remembered", async () => {
    const other = await otherDevice("X");
    await withLibrary(({ add }) => add("Z"));
    await renderApp("notecapture://sync");
    const host = await hostOn(other);
    await joinWith({ ...host, code: host.wrongCode });
    await find("Pairing code incorrect");
    expect(await other.bodies()).toEqual(["X"]);
    expect(await withLibrary((library) => library.bodies())).toEqual(["Z"]);

    await restartApp("notecapture://sync");
    await tap("Join", "radio");
    expect(screen.getByLabelText("IP address")).toHaveDisplayValue(LOOPBACK);
    expect(screen.getByLabelText("Port")).toHaveDisplayValue(String(host.address.port));
  });

  test("a host that has stopped is not reachable", async () => {
    await renderApp("notecapture://sync");
    const host = await hostOn(await otherDevice());
    host.stop();
    await joinWith(host);
    expect(await find("Device not reachable. Check both are on the same Wi-Fi.")).toBeOnTheScreen();
  });

  test("while it waits it shows progress, and Cancel frees the form", async () => {
    await renderApp("notecapture://sync");
    await joinWith({ address: await listenOnLoopback(createServer()), code: "123456" });
    expect(screen.getByText("Connecting…")).toBeOnTheScreen();
    await screen.findByRole("progressbar", { name: "Syncing…" }, { timeout: 10_000 });
    expect(screen.getByRole("button", { name: "Sync" })).toBeDisabled();
    await tap("Cancel");
    await screen.findByRole("button", { name: "Sync", disabled: false });
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("a pasted address fills both fields, and bad input is refused before connecting", async () => {
    await renderApp("notecapture://sync");
    await tap("Join", "radio");
    expect(screen.getByLabelText("Port")).toHaveDisplayValue("8765");
    await type("IP address", "192.168.1.23:9000");
    expect(screen.getByLabelText("IP address")).toHaveDisplayValue("192.168.1.23");
    expect(screen.getByLabelText("Port")).toHaveDisplayValue("9000");

    await type("IP address", "203.0.113.7");
    await type("Port", "70000");
    await type("Pairing code", "123");
    await tap("Sync");
    expect(screen.getAllByRole("alert").map((alert) => alert.props.children)).toEqual([
      expect.stringMatching(/^This is not a private Wi-Fi address/),
      "A port is a number from 1 to 65535.",
      "Enter the 6 digits that the host shows.",
    ]);
    await type("Port", "8765");
    await type("Pairing code", "123 456");
    await tap("Sync");
    expect(screen.getAllByRole("alert")).toHaveLength(1);
    expect(fetch).not.toHaveBeenCalled();
  });
});
