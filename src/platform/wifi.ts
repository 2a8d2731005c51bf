import {
  addEventListener,
  configure,
  fetch as fetchNetwork,
  type NetInfoWifiState,
} from "@react-native-community/netinfo";
import { Platform } from "react-native";

const POLL_INTERVAL = 3000;

// Left alone, it asks an outside server whether the internet can be reached.
configure({ reachabilityShouldRun: () => false });

/** iOS asks at the first request whether the app may use the local network, and fails it meanwhile. */
export const asksForLocalNetwork: boolean = Platform.OS === "ios";

async function wifiAddress(): Promise<string | null> {
  // Asked for by name, since Wi-Fi without internet leaves mobile data as the default connection.
  const { details } = (await fetchNetwork("wifi")) as Partial<NetInfoWifiState>;
  return details?.ipAddress && details.ipAddress !== "0.0.0.0" ? details.ipAddress : null;
}

/** Reports this device's Wi-Fi address, or null for no Wi-Fi, soon and then as it changes. */
export function watchWifiAddress(listener: (address: string | null) => void): () => void {
  const check = (): void => void wifiAddress().then(listener, () => listener(null));
  const unsubscribe = addEventListener(check);
  // Events follow only the default connection.
  const timer = setInterval(check, POLL_INTERVAL);
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}

/** Reports whether requests leave over mobile data. Android does that on Wi-Fi without internet. */
export function watchMobileData(listener: (isInUse: boolean) => void): () => void {
  return addEventListener(({ type }) => listener(Platform.OS === "android" && type === "cellular"));
}
