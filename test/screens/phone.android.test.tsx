// What only an Android phone does.
import { connect, createServer } from "node:net";
import { act, screen, waitFor } from "@testing-library/react-native";
import { importNotes } from "@/core/backup/import-notes";
import { causeOf } from "@/core/problems/cause";
import { saveNewFile, withPickedFile } from "@/platform/files";
import { loopbackFetch } from "../native/fetch";
import {
  backOutOfSaving,
  chooseFile,
  collectGarbage,
  fillChosenFolder,
  fillDisk,
  isInAnyFile,
  namesInChosenFolder,
  providerHandles,
  sharedFiles,
  shrinkHeap,
} from "../native/files";
import { setWifiAddress } from "../native/netinfo";
import { pressFormKey, sendShare, timesReturnedToSender } from "../native/share";
import { announcements, isScreenKeptOn, navigationButtons } from "../native/system-ui";
import { listeningServers, takePort } from "../native/tcp-socket";
import { openLibrary } from "../support/library";
import { cardTexts, renderApp, settle, tap, type, withLibrary } from "../support/render-app";
import {
  exportText,
  hostOn,
  joinFrom,
  LOOPBACK,
  listenOnLoopback,
  stopServers,
} from "../support/sync";

const WIFI_ADDRESS = "192.168.1.23";
const find = (text) => screen.findByText(text, {}, { timeout: 10_000 });

beforeEach(() => {
  globalThis.fetch = loopbackFetch;
  setWifiAddress(WIFI_ADDRESS);
});
afterEach(stopServers);

async function join({ address, code }) {
  await renderApp("notecapture://sync");
  await tap("Join", "radio");
  await type("IP address", `${address.ip}:${address.port}`);
  await type("Pairing code", code);
  await tap("Sync");
}

test("on Wi-Fi without internet, Join names mobile data, and works once that is off", async () => {
  setWifiAddress(WIFI_ADDRESS, { internet: false });
  await join(await hostOn(await openLibrary()));
  await find("Device not reachable. Check both are on the same Wi-Fi.");
  await find(/Turn mobile data off/);

  await act(async () => setWifiAddress(WIFI_ADDRESS, { internet: false, mobileData: false }));
  expect(screen.queryByText(/mobile data/)).toBeNull();
  await tap("Sync");
  expect(await find("Received 0, sent 0")).toBeOnTheScreen();
});

test("a reply that is cut short counts as a lost connection, and not as a wrong host", async () => {
  const host = await hostOn(await openLibrary());
  const cutting = createServer((joiner) => {
    const upstream = connect(host.address.port, host.address.ip);
    const chunks = [];
    joiner.pipe(upstream);
    upstream.on("data", (chunk) => chunks.push(chunk));
    upstream.on("close", () => {
      const reply = Buffer.concat(chunks);
      joiner.end(reply.includes("application/octet-stream") ? reply.subarray(0, -5) : reply);
    });
  });
  await join({ ...host, address: await listenOnLoopback(cutting) });
  expect(await find(/^The sync was cut off/)).toBeOnTheScreen();
});

test("a port that is taken stops the host, and it starts again once the port is free", async () => {
  takePort();
  await renderApp("notecapture://sync");
  await find("This device could not host on this Wi-Fi.");
  takePort(false);
  await tap("Start again");
  await find("Waiting");
  expect(listeningServers()).toBe(1);
});

test("connections that are reset, of which Android says nothing, keep no joiner out", async () => {
  await renderApp("notecapture://sync");
  const port = Number((await screen.findByTestId("host-address")).props.children.split(":")[1]);
  const code = screen.getByTestId("pairing-code").props.children;
  for (let count = 0; count < 40; count++) {
    const socket = connect(port, LOOPBACK);
    await new Promise((resolve) => socket.write("POST /pa", resolve));
    await settle();
    socket.resetAndDestroy();
  }
  const joiner = await openLibrary();
  const result = await act(() => joinFrom(joiner, { address: { ip: LOOPBACK, port }, code }));
  expect(result).toMatchObject({ received: 0, sent: 0 });
});

test("a share of the app's own text has no source, and Save stays in the app", async () => {
  await renderApp();
  act(() => sendShare({ text: "low tide", isOwn: true }));
  await settle();
  expect(screen.getByLabelText("Source")).toHaveDisplayValue("");
  await tap("Save");
  expect(cardTexts()).toEqual(["low tide"]);
  expect(timesReturnedToSender()).toBe(0);
});

test("a widget's link opens its note, however long the activity takes to hand it over", async () => {
  const { id } = await withLibrary(({ add }) => add("low tide"));
  await renderApp(`notecapture://note/${id}`, { linkDelay: 400 });
  expect(await screen.findByTestId("note-body")).toHaveTextContent("low tide");
});

test("a hardware keyboard saves and cancels", async () => {
  await renderApp();
  await tap("New note");
  await type("Note", "by keys");
  act(() => pressFormKey("cancel"));
  await screen.findByText("Discard this note?");
  act(() => pressFormKey("cancel"));
  await settle();
  act(() => pressFormKey("save"));
  await screen.findByTestId("note-card");
  expect(cardTexts()).toEqual(["by keys"]);
});

test("a reply that the Java heap cannot hold twice is read as it comes", async () => {
  const other = await openLibrary();
  await other.add("tide ".repeat(3000));
  shrinkHeap(20_000);
  await join(await hostOn(other));
  await find("Received 1, sent 0");
  expect(announcements()).toContain("Received 1, sent 0");
});

test("the screen stays on while a joiner waits, and its progress is spoken", async () => {
  await join({ address: await listenOnLoopback(createServer()), code: "123456" });
  expect(await screen.findByRole("progressbar")).toHaveAccessibilityValue({ min: 0, max: 100 });
  expect([isScreenKeptOn(), announcements().at(-1)]).toEqual([true, "Syncing…"]);
  await tap("Cancel");
  await waitFor(() => expect(isScreenKeptOn()).toBe(false));
});

test("a wrong code is spoken, and typing replaces it", async () => {
  const host = await hostOn(await openLibrary());
  await join({ ...host, code: host.wrongCode });
  await find("Pairing code incorrect");
  expect(announcements()).toContain("Pairing code incorrect");
  for (const digit of host.code) {
    await type("Pairing code", screen.getByLabelText("Pairing code").props.value + digit);
  }
  await tap("Sync");
  expect(await find("Received 0, sent 0")).toBeOnTheScreen();
});

test("the three buttons follow the app's theme", async () => {
  await renderApp("notecapture://settings");
  expect(navigationButtons()).toBe("dark");
  await tap("Dark", "radio");
  expect(navigationButtons()).toBe("light");
});

test.each(["plain", "stream", "part"])(
  "a backup from a %s provider is imported, and leaves no copy",
  async (provider) => {
    const [here, other] = [await openLibrary(), await openLibrary()];
    await other.add("low tide");
    chooseFile(await exportText(other), provider);
    await withPickedFile((file) => importNotes(here.store, file));
    expect(await here.bodies()).toEqual(["low tide"]);
    expect(isInAnyFile("low tide")).toBe(false);
  },
);

test("a stream that the disk has no room for is refused as that", async () => {
  chooseFile("low tide", "stream");
  fillDisk();
  expect(await withPickedFile(async () => "read").catch(causeOf)).toBe("disk-full");
});

test("a picked file is opened once, outlives a garbage collection, and can be read later", async () => {
  chooseFile("low tide");
  const text = async (file, start, end) => Buffer.from(await file.read(start, end)).toString();
  const kept = await withPickedFile(async (file) => {
    expect(await text(file, 0, 3)).toBe("low");
    collectGarbage();
    expect(await text(file, 4, 99)).toBe("tide");
    return file;
  });
  expect(providerHandles).toMatchObject([{ closed: true }]);
  expect(await text(kept, 0, 99)).toBe("low tide");
});

test("a file is saved only once all of it is in the chosen folder, beside any older one", async () => {
  const text = "潮".repeat(3_000_000);
  const save = (content) => saveNewFile("a.echonotes", async (write) => write(content) ?? "saved");
  backOutOfSaving();
  expect(await save("")).toBeNull();
  expect([await save(text), await save("")]).toEqual(["saved", "saved"]);
  expect(sharedFiles[0].text === text).toBe(true);
  fillChosenFolder();
  expect(await save("tide").catch(causeOf)).toBe("disk-full");
  expect(namesInChosenFolder()).toEqual(["a.echonotes", "a.echonotes (1)"]);
});

test.each(["document", "stream"])(
  "a %s too large for the Java heap is read whole",
  async (provider) => {
    const content = Buffer.alloc(9_000_001, "0123456");
    chooseFile(content, provider);
    const range = await withPickedFile((file) => file.read(3, 2 * file.size));
    expect(content.subarray(3).equals(range)).toBe(true);
  },
);
