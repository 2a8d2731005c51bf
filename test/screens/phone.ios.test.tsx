// What only an iPhone does.
import { act, fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { causeOf } from "@/core/problems/cause";
import { saveNewFile, withPickedFile } from "@/platform/files";
import { allowLocalNetwork, loopbackFetch } from "../native/fetch";
import { backOutOfSaving, chooseFile, fillDisk, isInAnyFile, sharedFiles } from "../native/files";
import { setWifiAddress } from "../native/netinfo";
import { sendShare, unreadShareLink } from "../native/share";
import { resetSpeech, sounding } from "../native/speech";
import { openLibrary } from "../support/library";
import { cardTexts, pressBack, renderApp, tap, type } from "../support/render-app";
import { hostOn, stopServers } from "../support/sync";

jest.mock("expo-speech/build/ExponentSpeech", () => require("../native/speech").speechModule);

const find = (text) => screen.findByText(text, {}, { timeout: 10_000 });

async function capture(text) {
  await tap("New note");
  await type("Note", text);
  await tap("Save");
}

test("a swipe back closes an empty form, and asks before it takes typed text away", async () => {
  const logged = jest.spyOn(console, "error");
  await renderApp();
  await tap("New note");
  await pressBack();
  expect(logged).not.toHaveBeenCalledWith(expect.stringContaining("removed natively"));
  expect(screen.queryByLabelText("Note")).toBeNull();

  await tap("New note");
  await type("Note", "half a thought");
  await pressBack();
  await tap("Keep editing");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("half a thought");
});

test("a share that starts the app is cleared from the app group, and so comes once", async () => {
  sendShare({ text: "low tide" });
  await renderApp();
  await tap("Save");
  expect(unreadShareLink()).toBeNull();
  expect(cardTexts()).toEqual(["low tide"]);
});

test("Listen is heard in silent mode", async () => {
  resetSpeech({ silentMode: true });
  await renderApp();
  await capture("low tide");
  fireEvent.press(screen.getByText("low tide"));
  await tap("Listen");
  expect(sounding()).toEqual(["low tide"]);
});

test("a one-line field has no line height, which would set its text low", async () => {
  const styleOf = (label) => StyleSheet.flatten(screen.getByLabelText(label).props.style);
  await renderApp();
  await tap("New note");
  expect(styleOf("Note")).toHaveProperty("lineHeight");
  expect(styleOf("Source")).toMatchObject({ fontSize: 16 });
  expect(styleOf("Source")).not.toHaveProperty("lineHeight");
  await tap("Cancel");
  await capture("low tide");
  await tap("Search");
  expect(styleOf("Search notes")).not.toHaveProperty("lineHeight");
});

describe("the question about the local network", () => {
  afterEach(stopServers);
  afterEach(() => jest.mocked(performance.now).mockImplementation(Date.now));

  async function joinWhileAsked() {
    const { address, code } = await hostOn(await openLibrary());
    globalThis.fetch = jest.fn(loopbackFetch);
    setWifiAddress("192.168.1.23");
    allowLocalNetwork(false);
    await renderApp("notecapture://sync");
    await tap("Join", "radio");
    await type("IP address", `${address.ip}:${address.port}`);
    await type("Pairing code", code);
    await tap("Sync");
    expect(fetch).toHaveBeenCalled();
    expect(screen.getByText("Connecting…")).toBeOnTheScreen();
  }

  test("the first Join goes through once it is allowed", async () => {
    await joinWhileAsked();
    act(allowLocalNetwork);
    expect(await find("Received 0, sent 0")).toBeOnTheScreen();
  });

  test("after a refusal, Join gives up at 15 seconds and names the setting", async () => {
    await joinWhileAsked();
    jest.mocked(performance.now).mockImplementation(() => Date.now() + 15_000);
    await find("Device not reachable. Check both are on the same Wi-Fi.");
    expect(screen.getByText(/Privacy & Security › Local Network/)).toBeOnTheScreen();
  });
});

const save = () => saveNewFile("a.echonotes", async (write) => write("low tide") ?? "saved");

test("a file is not saved when its share sheet is dismissed", async () => {
  backOutOfSaving();
  expect([await save(), await save()]).toEqual([null, "saved"]);
  expect(sharedFiles).toEqual([{ name: "a.echonotes", text: "low tide" }]);
});

test("saving on a full disk fails as that, and does not end the app", async () => {
  fillDisk();
  expect(await save().catch(causeOf)).toBe("disk-full");
});

test("the picker's copy of a file is deleted at once, and can still be read", async () => {
  chooseFile("low tide");
  const file = await withPickedFile(async (picked) => picked);
  expect(Buffer.from(await file.read(4, 99)).toString()).toBe("tide");
  expect(isInAnyFile("low tide")).toBe(false);
});
