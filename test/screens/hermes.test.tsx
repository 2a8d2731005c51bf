import { screen } from "@testing-library/react-native";
import { setDeviceLanguages } from "../native/expo-localization";
import { loopbackFetch } from "../native/fetch";
import { setWifiAddress } from "../native/netinfo";
import { openLibrary } from "../support/library";
import { cardTexts, pressBack, renderApp, tap, type, withLibrary } from "../support/render-app";
import { hostOn, stopServers } from "../support/sync";

afterEach(stopServers);

const addHoursAgo = (hours, body) =>
  withLibrary(({ add, clock }) => {
    clock.time -= hours * 3_600_000;
    return add(body);
  });

test("without the globals that Hermes lacks, the app captures, counts, searches and syncs", async () => {
  expect([globalThis.crypto, Intl.Segmenter, Intl.RelativeTimeFormat]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
  await addHoursAgo(2, "Crème 👍🏽");
  setWifiAddress("127.0.0.1");
  globalThis.fetch = loopbackFetch;
  await renderApp();
  expect(screen.getByText("2 h ago")).toBeOnTheScreen();
  expect(screen.getByTestId("note-count")).toHaveTextContent("1 note");

  await tap("New note");
  await type("Note", "second");
  await tap("Save");
  expect(screen.getByTestId("note-count")).toHaveTextContent("2 notes");
  await tap("Search");
  await type("Search notes", "creme");
  expect(cardTexts()).toEqual(["Crème 👍🏽"]);
  await pressBack();

  const { address, code } = await hostOn(await openLibrary());
  await tap("Sync");
  await tap("Join", "radio");
  await type("IP address", `${address.ip}:${address.port}`);
  await type("Pairing code", code);
  await tap("Sync");
  expect(await screen.findByText("Received 0, sent 2", {}, { timeout: 10_000 })).toBeOnTheScreen();
});

test("Chinese plurals and relative times work there too, and follow a change of language", async () => {
  setDeviceLanguages("zh-Hans-CN");
  await addHoursAgo(3, "明天买绿茶");
  await renderApp();
  expect(screen.getByText("3 小时前")).toBeOnTheScreen();
  expect(screen.getByTestId("note-count")).toHaveTextContent("1 条笔记");

  await tap("设置");
  await tap("语言");
  await tap("English", "radio");
  await pressBack();
  expect(screen.getByText("3 h ago")).toBeOnTheScreen();
  expect(screen.getByTestId("note-count")).toHaveTextContent("1 note");
});
