import { useEffect, useState } from "react";
import { watchWifiAddress } from "@/platform/wifi";

/** Null with no Wi-Fi, and undefined until that is known. */
export function useWifiAddress(): string | null | undefined {
  const [address, setAddress] = useState<string | null>();
  useEffect(() => watchWifiAddress(setAddress), []);
  return address;
}
