import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { DEFAULT_PORT } from "@/core/sync/address";
import { type Host, type HostState, startHost, WAITING } from "@/core/sync/host";
import type { CreateServer } from "@/core/sync/sockets";
import { failureOf, SyncError } from "@/core/sync/sync-error";
import { showSnack } from "@/lib/snackbar";
import { cryptography } from "@/platform/cryptography";
import { useNoteStore } from "@/providers/library-provider";
import { withProgress } from "@/stores/work-store";
import { describeFailure } from "./sync-phrases";
import { recordSyncProblem } from "./sync-problems";

/** Hosts on `ip` from the mount until the user leaves the screen or the app. A merge then goes on. */
export function useHost(createServer: CreateServer, ip: string): HostState & { host?: Host } {
  const store = useNoteStore();
  const navigation = useNavigation();
  const [host, setHost] = useState<Host>();
  const [state, setState] = useState(WAITING);

  useEffect(() => {
    const starting = startHost({
      store,
      cryptography,
      createServer,
      address: { ip, port: DEFAULT_PORT },
      work: (job) => withProgress(t`Syncing…`, job),
      onChange: setState,
      onError(error) {
        recordSyncProblem("host", error);
        if (!navigation.isFocused()) showSnack(describeFailure(failureOf(error)));
      },
    });
    starting.then(setHost, (error: unknown) => {
      recordSyncProblem("host", new SyncError("cannot-listen", { cause: error }));
      setState({ ...WAITING, stopped: "network" });
    });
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
