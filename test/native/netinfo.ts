const listeners = new Set<(state: object) => void>();
let wifiAddress: string | null = null;
let wifiHasInternet = true;
let hasMobileData = true;

/** The connection that requests leave over. Android passes over a Wi-Fi that has no internet. */
export function defaultConnection() {
  if (wifiAddress && (wifiHasInternet || !hasMobileData)) return "wifi";
  return hasMobileData ? "cellular" : "none";
}

function stateOf(type = defaultConnection()) {
  const details = type === "wifi" ? { ipAddress: wifiAddress ?? "0.0.0.0" } : {};
  return { type, isConnected: defaultConnection() !== "none", details };
}

/** Joins a Wi-Fi network with this address, or leaves it for null. */
export function setWifiAddress(
  address: string | null,
  { internet = true, mobileData = true } = {},
) {
  const reported = () => JSON.stringify(stateOf());
  const before = reported();
  [wifiAddress, wifiHasInternet, hasMobileData] = [address, internet, mobileData];
  // Events follow only the default connection.
  if (reported() !== before) for (const listener of listeners) listener(stateOf());
}

export const configure = jest.fn();

export const fetch = async (requested?: string) => stateOf(requested);

export function addEventListener(listener: (state: object) => void) {
  listeners.add(listener);
  void fetch().then(listener);
  return () => listeners.delete(listener);
}
