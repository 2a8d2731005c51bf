import type * as Wifi from "./wifi";

/** A browser tells nothing about its network, so it counts as connected. */
export const watchWifiAddress: typeof Wifi.watchWifiAddress = (listener) => {
  listener("127.0.0.1");
  return () => undefined;
};

export const asksForLocalNetwork: boolean = false;

export const watchMobileData: typeof Wifi.watchMobileData = () => () => undefined;
