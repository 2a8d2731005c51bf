import { connect, createServer } from "node:net";
import { act, screen } from "@testing-library/react-native";
import { loopbackFetch } from "../native/fetch";
import { setWifiAddress } from "../native/netinfo";
import { openLibrary } from "../support/library";
import { renderApp, tap, type } from "../support/render-app";
import { hostOn, listenOnLoopback, stopServers } from "../support/sync";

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
