import { useEffect, useRef, useState } from "react";
import { type Address, formatAddress } from "@/core/sync/address";
import type { SyncResult } from "@/core/sync/exchange";
import { joinHost } from "@/core/sync/join";
import { SyncError, type SyncProblem } from "@/core/sync/sync-error";
import { paintProgress } from "@/lib/paint-progress";
import { cryptography } from "@/platform/cryptography";
import { asksForLocalNetwork } from "@/platform/wifi";
import { useNoteStore } from "@/providers/library-provider";
import { updateSettings } from "@/stores/settings-store";

export type JoinProblem = SyncProblem | "save-failed";

export type JoinState =
  | { status: "idle" | "connecting" }
  | { status: "exchanging"; done: number }
  | { status: "done"; result: SyncResult }
  | { status: "failed"; problem: JoinProblem };

interface Joining {
  state: JoinState;
  join(address: Address, code: string): void;
  /** Stops waiting for the host. A merge that has begun still completes. */
  cancel(): void;
}

export function useJoin(): Joining {
  const store = useNoteStore();
  const [state, setState] = useState<JoinState>({ status: "idle" });
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  function join(address: Address, code: string): void {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    updateSettings({ lastHostAddress: formatAddress(address) });
    setState({ status: "connecting" });
    const onProgress = paintProgress((done) => setState({ status: "exchanging", done }));
    const keepTrying = asksForLocalNetwork;
    void joinHost({ store, cryptography, address, code, onProgress, signal, keepTrying })
      .then(
        (result) => setState({ status: "done", result }),
        (error: unknown) => {
          const problem = error instanceof SyncError ? error.problem : "save-failed";
          const nothingSent = signal.aborted && problem === "unreachable";
          setState(nothingSent ? { status: "idle" } : { status: "failed", problem });
        },
      )
      .then(() => {
        running.current = null;
      });
  }

  return { state, join, cancel: () => running.current?.abort() };
}
