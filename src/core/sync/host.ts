import type { NoteStore } from "../library/note-store";
import { countChanged } from "../merge/merge";
import type { Address } from "./address";
import type { Cryptography } from "./cryptography";
import type { SyncResult } from "./exchange";
import { HostRoutes } from "./host-routes";
import { type HttpHandler, type HttpServer, listen } from "./http-server";
import { newPairingCode } from "./pairing-code";
import type { CreateServer } from "./sockets";

export const IDLE_TIMEOUT = 10 * 60_000;
const MAX_ATTEMPTS = 3;

export type StopReason = "asked" | "idle" | "wrong-codes" | "network";

/** Only the joiner learns what changed on its side. */
export type HostResult = Omit<SyncResult, "sent">;

export interface HostState {
  status: "waiting" | "connected" | "done" | "failed";
  stopped: StopReason | null;
  /** Of all the syncs that this host has served. */
  result: HostResult | null;
}

export interface HostOptions {
  store: NoteStore;
  cryptography: Cryptography;
  createServer: CreateServer;
  /** The one address to listen on. When its port is taken, a free one is used. */
  address: Address;
  onChange?(state: HostState): void;
}

export interface Host {
  address: Address;
  code: string;
  stop(): void;
}

export const WAITING: HostState = { status: "waiting", stopped: null, result: null };

/** Serves any number of syncs under one new code, until it is stopped or stops itself. */
export async function startHost(options: HostOptions): Promise<Host> {
  const { store, cryptography, createServer, address, onChange } = options;
  const code = newPairingCode(cryptography);
  let state = WAITING;
  let attempts = 0;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function update(changes: Partial<HostState>): void {
    state = { ...state, ...changes };
    onChange?.(state);
  }

  function stop(reason: StopReason): void {
    if (state.stopped) return;
    clearTimeout(idleTimer);
    server.close();
    update({ stopped: reason });
  }

  // Only someone who knows the code keeps the host awake.
  function stayAwake(): void {
    clearTimeout(idleTimer);
    if (state.stopped) return;
    idleTimer = setTimeout(() => {
      if (server.senders().some((sender) => routes.hasGreeted(sender))) stayAwake();
      else stop("idle");
    }, IDLE_TIMEOUT);
  }

  const routes = new HostRoutes({
    store,
    cryptography,
    code,
    isStopped: () => state.stopped !== null,
    onWrongCode() {
      if (++attempts === MAX_ATTEMPTS) stop("wrong-codes");
    },
    onConnected() {
      stayAwake();
      update({ status: "connected" });
    },
    onMerged(merged) {
      const { received = 0, conflicts = 0, lostHere = [] } = state.result ?? {};
      stayAwake();
      update({
        status: "done",
        result: {
          received: received + countChanged(merged),
          conflicts: conflicts + merged.conflicts,
          lostHere: [...new Set(lostHere.concat(merged.lostHere))],
        },
      });
    },
    onSaveFailed: () => update({ status: "failed" }),
  });

  const handler: HttpHandler = {
    admit: (head, sender) => routes.admit(head, sender),
    answer: (request, sender) => routes.answer(request, sender),
    onFailure: () => stop("network"),
  };
  const server: HttpServer = await listen(createServer, address, handler).catch(() =>
    listen(createServer, { ...address, port: 0 }, handler),
  );
  stayAwake();
  return { address: server.address, code, stop: () => stop("asked") };
}
