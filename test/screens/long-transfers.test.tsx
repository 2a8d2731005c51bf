import { randomUUID } from "node:crypto";
import { act, screen, waitFor } from "@testing-library/react-native";
import { readProblems } from "@/platform/problem-log";
import { updateSettings } from "@/stores/settings-store";
import { failNextWrite } from "../native/expo-sqlite";
import { loopbackFetch } from "../native/fetch";
import { chooseFile, sharedFiles } from "../native/files";
import { setWifiAddress } from "../native/netinfo";
import { DAY, openLibrary } from "../support/library";
import { renderApp, restartApp, tap, type, withLibrary } from "../support/render-app";
import { exportText, hostOn, joinFrom, LOOPBACK, relayTo, stopServers } from "../support/sync";

/** While set, long work waits at its first report of progress. */
let mockPause: Promise<void> | null = null;
const mockReport = jest.fn(() => mockPause);
jest.mock("@/lib/paint-progress", () => ({ paintProgress: () => mockReport }));

beforeEach(() => {
  globalThis.fetch = loopbackFetch;
  setWifiAddress("192.168.1.23");
});
afterEach(stopServers);

const SLOW = { timeout: 10_000 };
const find = (text) => screen.findByText(text, {}, SLOW);
const syncProblems = async () => (await readProblems()).filter(({ place }) => /sync/.test(place));
const bodiesHere = () => withLibrary((library) => library.bodies());

async function otherDevice() {
  const library = await openLibrary();
  await library.add("from elsewhere");
  return library;
}

/** Starts work, and taps Cancel under its progress bar. */
async function cancel(label, start) {
  let resume = () => {};
  mockPause = new Promise((resolve) => {
    resume = resolve;
  });
  mockReport.mockClear();
  await start();
  await waitFor(() => expect(mockReport).toHaveBeenCalled());
  await screen.findByRole("progressbar", { name: label }, SLOW);
  await tap("Cancel");
  mockPause = null;
  await act(async () => resume());
}

async function join({ address, code }) {
  await tap("Join", "radio");
  await type("IP address", `${address.ip}:${address.port}`);
  await type("Pairing code", code);
  await tap("Sync");
}

test("Cancel stops an import and an export, and a refusal follows the language", async () => {
  await withLibrary(({ add }) => add("mine"));
  await renderApp("notecapture://settings");
  chooseFile(await exportText(await otherDevice()));
  await cancel("Importing…", () => tap("Import"));
  await find("Cancelled. Nothing was changed.");
  await cancel("Exporting…", () => tap("Export"));
  await find("Cancelled. No file was made.");
  expect([await bodiesHere(), sharedFiles]).toEqual([["mine"], []]);
  expect(screen.getByText("Never exported or synced")).toBeOnTheScreen();

  chooseFile(Buffer.from('{"notes":[{"body":"茶').subarray(0, -1));
  await tap("Import");
  await find(/^It was cut short/);
  await act(async () => updateSettings({ language: "zh-Hans" }));
  await find(/^文件不完整/);
  expect(screen.queryByText(/not a valid/)).toBeNull();
});

test("Cancel stops the host's merge, and then the joiner's exchange", async () => {
  const other = await otherDevice();
  await renderApp("notecapture://sync");
  const port = Number((await screen.findByTestId("host-address")).props.children.split(":")[1]);
  const code = screen.getByTestId("pairing-code").props.children;
  let joining: Promise<unknown>;
  await cancel("Syncing…", () => {
    joining = joinFrom(other, { address: { ip: LOOPBACK, port }, code }).catch((error) => error);
  });
  await find(/^The sync was cancelled/);
  expect(await act(() => joining)).toMatchObject({ problem: "interrupted" });

  await cancel("Syncing…", async () => join(await hostOn(other)));
  await find(/^The sync was cancelled/);
  expect([await bodiesHere(), await syncProblems()]).toEqual([[], []]);
});

test("a joiner names and records a failed save, and keeps no old outcome under a new one", async () => {
  await renderApp("notecapture://sync");
  const host = await hostOn(await otherDevice());
  const locked = Object.assign(new Error("database is locked"), { code: "SQLITE_BUSY" });
  const onReply = (reply, step) => {
    if (step === 2) failNextWrite(locked);
    return reply;
  };
  await join(await relayTo(host, { onReply }));
  await find(/^This device could not save the notes. Another program is using the file/);
  expect(await syncProblems()).toMatchObject([{ place: "join a sync (save-failed)" }]);

  await join(host);
  await find("Received 1, sent 0");
  await join({ ...host, code: "123" });
  await find("Enter the 6 digits that the host shows.");
  expect(screen.queryByText(/^Received/)).toBeNull();
});

test("a sync goes on when its screen is left, and says how it ended", async () => {
  await renderApp("notecapture://sync");
  let release = () => {};
  const held = new Promise((resolve) => {
    release = resolve;
  });
  const onReply = (reply) => held.then(() => reply);
  await join(await relayTo(await hostOn(await otherDevice()), { onReply }));
  await tap("Back");
  release();
  await find("Received 1, sent 0");
  await tap("Settings");
  await find(/^Last synced /);
});

describe("20 notes that have been only here for a week", () => {
  const REMINDER = /Many notes have no backup/;
  beforeEach(() =>
    withLibrary(async ({ add, clock, store }) => {
      clock.time -= 8 * DAY;
      const note = await add("old");
      await store.applyMerge(
        [],
        Array.from({ length: 19 }, () => ({ ...note, id: randomUUID() })),
      );
    }),
  );

  test("show a line that leads to Export, and goes after one", async () => {
    await renderApp();
    await tap(REMINDER);
    await find("20 notes exist only on this device.");
    await tap("Export");
    await find(/^Last exported /);
    expect(screen.getByText("Every note has a copy elsewhere.")).toBeOnTheScreen();
    await tap("Back");
    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  test("show none after a dismissal, also at the next start", async () => {
    await renderApp();
    await tap("Dismiss for a month");
    expect(screen.queryByText(REMINDER)).toBeNull();
    await restartApp();
    expect(screen.queryByText(REMINDER)).toBeNull();
  });
});
