import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { create } from "zustand";
import type { NoteStore } from "@/core/note-store";
import { type Address, formatAddress } from "@/core/sync/address";
import type { SyncResult } from "@/core/sync/exchange";
import { joinHost } from "@/core/sync/join";
import { failureOf, type SyncFailure } from "@/core/sync/sync-error";
import { showSnack } from "@/lib/snackbar";
import { cryptography } from "@/platform/cryptography";
import { asksForLocalNetwork } from "@/platform/wifi";
import { useNoteStore } from "@/providers/library-provider";
import { updateSettings } from "@/stores/settings-store";
import { withProgress } from "@/stores/work-store";
import { describeFailure, describeJoinResult } from "./sync-phrases";
import { recordSyncProblem } from "./sync-problems";

export type JoinState =
  | { status: "idle" | "connecting" | "connected" }
  | { status: "done"; result: SyncResult }
  | { status: "failed"; failure: SyncFailure };

interface Joining {
  state: JoinState;
  join(address: Address, code: string): Promise<void>;
  forgetOutcome(): void;
}

/** Outlives the screen, since a sync goes on while a note is being written. */
const useJoinState = create<JoinState>(() => ({ status: "idle" }));

function setJoinState(state: JoinState): void {
  useJoinState.setState(state, true);
}

export function isJoining({ status }: JoinState): boolean {
  return status === "connecting" || status === "connected";
}

function forgetOutcome(): void {
  if (!isJoining(useJoinState.getState())) setJoinState({ status: "idle" });
}

async function sync(store: NoteStore, address: Address, code: string): Promise<JoinState> {
  let isConnected = false;
  try {
    const result = await withProgress(t`Syncing…`, (onProgress, signal) =>
      joinHost({
        store,
        cryptography,
        address,
        code,
        signal,
        keepTrying: asksForLocalNetwork,
        onProgress(done) {
          if (!isConnected) setJoinState({ status: "connected" });
          isConnected = true;
          return onProgress(done);
        },
      }),
    );
    return { status: "done", result };
  } catch (error) {
    recordSyncProblem("join", error);
    const failure = failureOf(error);
    const nothingHappened = failure.problem === "cancelled" && !isConnected;
    return nothingHappened ? { status: "idle" } : { status: "failed", failure };
  }
}

export function useJoin(): Joining {
  const store = useNoteStore();
  const navigation = useNavigation();
  const state = useJoinState();
  useEffect(() => forgetOutcome, []);

  async function join(address: Address, code: string): Promise<void> {
    if (isJoining(useJoinState.getState())) return;
    updateSettings({ lastHostAddress: formatAddress(address) });
    setJoinState({ status: "connecting" });
    const outcome = await sync(store, address, code);
    setJoinState(outcome);
    if (navigation.isFocused()) return;
    if (outcome.status === "done") showSnack(describeJoinResult(outcome.result));
    if (outcome.status === "failed") showSnack(describeFailure(outcome.failure));
  }

  return { state, join, forgetOutcome };
}
