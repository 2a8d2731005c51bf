const listeners = new Set<() => void>();
let wifiAddress: string | null = null;

/** Joins a Wi-Fi network with this address, or leaves it for null. */
export function setWifiAddress(address: string | null) {
  wifiAddress = address;
  for (const listener of listeners) listener();
}

export const configure = jest.fn();

/** Like a phone on Wi-Fi without internet, whose default connection is mobile data. */
export async function fetch(requested?: string) {
  const details = requested === "wifi" && wifiAddress ? { ipAddress: wifiAddress } : {};
  return { type: requested ?? "cellular", isConnected: true, details };
}

export function addEventListener(listener: () => void) {
  listeners.add(listener);
  void Promise.resolve().then(listener);
  return () => listeners.delete(listener);
}
