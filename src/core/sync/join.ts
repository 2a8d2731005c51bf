import type { NoteStore } from "../library/note-store";
import type { OnProgress } from "../library/progress";
import { type Address, addressSchema, formatAddress } from "./address";
import type { Bytes, Cryptography } from "./cryptography";
import { type Call, exchange, type SyncResult } from "./exchange";
import { decodeMessage, encodeMessage } from "./messages";
import { newPairingId, pairReplySchema, startPairing } from "./sealing";
import { orBadReply, SyncError, type SyncProblem } from "./sync-error";

export const REACH_TIMEOUT = 15_000;
/** A slow phone on weak Wi-Fi, with room to spare: 100,000 notes get about 17 minutes. */
const TIME_PER_RECORD = 10;
const RETRY_PAUSE = 500;

export interface JoinOptions {
  store: NoteStore;
  cryptography: Cryptography;
  address: Address;
  code: string;
  /** First called once the host has accepted the code. */
  onProgress?: OnProgress;
  signal?: AbortSignal;
  /** For a system that fails every request while it asks whether the app may use the network. */
  keepTrying?: boolean;
}

const REFUSALS: Record<number, SyncProblem> = {
  403: "wrong-code",
  413: "too-large",
  500: "host-failed",
  503: "interrupted",
};

async function post(
  { address, signal }: JoinOptions,
  target: string,
  body: Bytes,
  timeout: number,
): Promise<Bytes> {
  const pairing = target === "/pair";
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, timeout);
  signal?.addEventListener("abort", abort);
  if (signal?.aborted) abort();
  try {
    const response = await fetch(`http://${formatAddress(address)}${target}`, {
      method: "POST",
      headers: { "Content-Type": pairing ? "application/json" : "application/octet-stream" },
      body,
      redirect: "error",
      credentials: "omit",
      signal: controller.signal,
    });
    if (!response.ok) throw new SyncError(REFUSALS[response.status] ?? "bad-reply");
    const reply = new Uint8Array(await response.arrayBuffer());
    // When the connection is lost, Android gives the part that has come as if it were the whole.
    if (reply.length < Number(response.headers.get("Content-Length"))) throw new Error("Cut off.");
    return reply;
  } catch (error) {
    if (error instanceof SyncError) throw error;
    throw new SyncError(pairing ? "unreachable" : "interrupted");
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abort);
  }
}

/** Sends the first request. With `keepTrying`, it is sent again until the time to reach is up. */
async function reach(options: JoinOptions, body: Bytes): Promise<Bytes> {
  const deadline = performance.now() + REACH_TIMEOUT;
  const timeLeft = (): number => deadline - performance.now();
  for (;;) {
    try {
      return await post(options, "/pair", body, timeLeft());
    } catch (error) {
      const unreachable = error instanceof SyncError && error.problem === "unreachable";
      const mayRetry = options.keepTrying && !options.signal?.aborted && timeLeft() > RETRY_PAUSE;
      if (!unreachable || !mayRetry) throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, RETRY_PAUSE));
  }
}

/** Pairs on the code, and gives the only carrier that the joiner has: a sealed one. */
async function pair(options: JoinOptions): Promise<Call> {
  const id = newPairingId(options.cryptography);
  const { share, finish } = startPairing(options.cryptography, "joiner", options.code, id);
  const reply = await reach(options, encodeMessage({ pairing: id, share }));
  const seal = await orBadReply(() => finish(decodeMessage(pairReplySchema, reply).share));

  return async (path, message, records) => {
    const timeout = REACH_TIMEOUT + records * TIME_PER_RECORD;
    const sealed = await seal.encrypt(path, message);
    const answer = await post(options, `${path}?pairing=${id}`, sealed, timeout);
    return orBadReply(() => seal.decrypt(path, answer));
  };
}

/** Syncs with a host. An address off the local network is refused before anything is sent. */
export async function joinHost(options: JoinOptions): Promise<SyncResult> {
  const address = addressSchema.parse({ ...options.address, port: String(options.address.port) });
  return exchange({ ...options, call: await pair({ ...options, address }) });
}
