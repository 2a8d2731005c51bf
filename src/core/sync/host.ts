import { CancelledError } from "../library/progress";
import { countChanged } from "../merge/merge";
import type { NoteStore } from "../note-store";
import type { Address } from "./address";
import type { Cryptography } from "./cryptography";
import type { SyncResult } from "./exchange";
import { HostPairings } from "./host-pairings";
import { HostRoutes, type HostSession } from "./host-routes";
import { type HttpHandler, type HttpServer, listen } from "./http-server";
import { newPairingCode } from "./pairing-code";
import type { CreateServer } from "./sockets";
import { failureOf, SyncError, type SyncFailure } from "./sync-error";

export const IDLE_TIMEOUT = 10 * 60_000;
const MAX_ATTEMPTS = 3;

export type StopReason = "asked" | "idle" | "wrong-codes" | "network";

/** The host has no count of notes sent, since only the joiner knows which of them it lacked. */
export type HostResult = Omit<SyncResult, "sent">;

export interface HostState {
  status: "waiting" | "connected" | "done" | "failed";
  stopped: StopReason | null;
  /** The share of a large request that has come, while it is coming. */
  receiving: number | null;
  /** What the latest sync brought, while the status is "done". */
  result: HostResult | null;
  /** Why the latest sync failed, while the status is "failed". */
  failure: SyncFailure | null;
}

export interface HostOptions {
  store: NoteStore;
  cryptography: Cryptography;
  createServer: CreateServer;
  /** The one address to listen on. When its port is taken, a free one is used. */
  address: Address;
  onChange?(state: HostState): void;
  /** Gets the error behind each failure. */
  onError?(error: unknown): void;
  /** Runs each merge, to show its progress and let it be cancelled. */
  work?: HostSession["work"];
}

export interface Host {
  address: Address;
  code: string;
  /** Takes no more requests. A sync that has arrived whole is finished. */
  stop(): void;
  /** Stops, and takes back a merge that is under way. */
  cancel(): void;
}

const NOTHING_TO_SHOW = { receiving: null, result: null, failure: null };
export const WAITING: HostState = { status: "waiting", stopped: null, ...NOTHING_TO_SHOW };

/** Serves any number of syncs under one new code, until it is stopped or stops itself. */
export async function startHost(options: HostOptions): Promise<Host> {
  const { store, cryptography, createServer, address, onChange, onError } = options;
  const work: HostSession["work"] = options.work ?? ((job) => job(() => undefined));
  const code = newPairingCode(cryptography);
  let state = WAITING;
  let attempts = 0;
  let isCancelled = false;
  const resultsByPairing = new Map<string | null, HostResult>();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function update(changes: Partial<HostState>): void {
    state = { ...state, ...changes };
    onChange?.(state);
  }

  function show(status: HostState["status"], details: Partial<HostState> = {}): void {
    update({ status, ...NOTHING_TO_SHOW, ...details });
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
    pairings: new HostPairings(cryptography, code),
    code,
    isStopped: () => state.stopped !== null,
    work: (job) =>
      work((onProgress) =>
        job(async (done) => {
          await onProgress(done);
          if (isCancelled) throw new CancelledError();
        }),
      ),
    onWrongCode() {
      if (++attempts === MAX_ATTEMPTS) stop("wrong-codes");
    },
    onConnected() {
      stayAwake();
      show("connected");
    },
    onReceiving(done) {
      const receiving = Math.floor(done * 100) / 100;
      if (receiving !== state.receiving) show("connected", { receiving });
    },
    onMerged(merged, pairing) {
      const earlier = resultsByPairing.get(pairing);
      const result = {
        received: (earlier?.received ?? 0) + countChanged(merged),
        conflicts: (earlier?.conflicts ?? 0) + merged.conflicts,
        lostHere: [...new Set(merged.lostHere.concat(earlier?.lostHere ?? []))],
      };
      if (pairing !== null) resultsByPairing.set(pairing, result);
      stayAwake();
      show("done", { result });
    },
    onFailed(error) {
      onError?.(error);
      show("failed", { failure: failureOf(error) });
    },
  });

  const handler: HttpHandler = {
    admit: (head, sender) => routes.admit(head, sender),
    answer: (request, sender) => routes.answer(request, sender),
    onFailure(error) {
      onError?.(new SyncError("cannot-listen", { cause: error }));
      stop("network");
    },
  };
  const server: HttpServer = await listen(createServer, address, handler).catch(() =>
    listen(createServer, { ...address, port: 0 }, handler),
  );
  stayAwake();
  return {
    address: server.address,
    code,
    stop: () => stop("asked"),
    cancel() {
      isCancelled = true;
      stop("asked");
    },
  };
}
