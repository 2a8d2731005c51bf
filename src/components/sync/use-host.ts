import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { DEFAULT_PORT } from "@/core/sync/address";
import { type Host, type HostState, startHost, WAITING } from "@/core/sync/host";
import type { CreateServer } from "@/core/sync/sockets";
import { cryptography } from "@/platform/cryptography";
import { useNoteStore } from "@/providers/library-provider";

/** Hosts on `ip` from the mount until the user leaves the screen or the app. */
export function useHost(createServer: CreateServer, ip: string): HostState & { host?: Host } {
  const store = useNoteStore();
  const navigation = useNavigation();
  const [host, setHost] = useState<Host>();
  const [state, setState] = useState(WAITING);

  useEffect(() => {
    const address = { ip, port: DEFAULT_PORT };
    const starting = startHost({ store, cryptography, createServer, address, onChange: setState });
    starting.then(setHost, () => setState({ ...WAITING, stopped: "network" }));
    function stop(): void {
      starting.then((started) => started.stop()).catch(() => undefined);
    }
    const stopWatchingFocus = navigation.addListener("blur", stop);
    // In the background the idle timer would stall, and the port stay open.
    const appState = AppState.addEventListener("change", (next) => {
      if (next === "background") stop();
    });
    // Wi-Fi can come back, and mount this again, while the user is elsewhere.
    if (!navigation.isFocused() || AppState.currentState === "background") stop();
    return () => {
      stopWatchingFocus();
      appState.remove();
      stop();
    };
  }, [store, navigation, createServer, ip]);

  return { ...state, host };
}
