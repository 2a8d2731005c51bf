import { CancelledError, type OnProgress } from "../library/progress";
import type { NoteStore } from "../note-store";
import { type Address, addressSchema, formatAddress } from "./address";
import type { Bytes, Cryptography } from "./cryptography";
import { type Call, exchange, type SyncResult } from "./exchange";
import {
  decodeMessage,
  encodeMessage,
  PROTOCOL_VERSION,
  pairReplySchema,
  updateNeeded,
  versionSchema,
} from "./messages";
import { MAX_SYNC_BYTES } from "./record-messages";
import { fromRefusal } from "./refusals";
import { newPairingId, sealedSize, startPairing } from "./sealing";
import { orBadReply, SyncError } from "./sync-error";

export const REACH_TIMEOUT = 15_000;
/** A slow phone on weak Wi-Fi, with room to spare: 100,000 notes get about 15 minutes. */
const SLOWEST_BYTES_PER_MS = 50;
const RETRY_PAUSE = 500;

export interface JoinOptions {
  store: NoteStore;
  cryptography: Cryptography;
  address: Address;
  code: string;
  /** First called once the host has accepted the code. */
  onProgress?: OnProgress;
  /** Ends the wait for the host with a `CancelledError`. */
  signal?: AbortSignal;
  /** For a system that fails every request while it asks whether the app may use the network. */
  keepTrying?: boolean;
}

/** Reads a reply as it comes, since Android would hold a whole one twice on its small Java heap. */
async function readReply(response: Response, onChunk: () => void): Promise<Bytes> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  const reader = response.body?.getReader();
  for (let next = await reader?.read(); next?.value; next = await reader?.read()) {
    chunks.push(next.value);
    size += next.value.length;
    if (size > sealedSize(MAX_SYNC_BYTES)) throw new SyncError("bad-reply");
    onChunk();
  }
  // When the connection is lost, Android gives the part that has come as if it were the whole.
  if (size < Number(response.headers.get("Content-Length"))) throw new Error("Cut off.");
  const reply = new Uint8Array(size);
  let filled = 0;
  for (const chunk of chunks) {
    reply.set(chunk, filled);
    filled += chunk.length;
  }
  return reply;
}

/** `timeout` is the wait for the reply to begin. From then on, only silence ends it. */
async function post(
  { address, signal }: JoinOptions,
  target: string,
  body: Bytes,
  timeout: number,
): Promise<Bytes> {
  const pairing = target === "/pair";
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, timeout);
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
    const reply = await readReply(response, () => {
      // Whatever answers a pairing may be no host, and gets no more time.
      if (pairing) return;
      clearTimeout(timer);
      timer = setTimeout(abort, REACH_TIMEOUT);
    });
    if (!response.ok) throw fromRefusal(response.status, reply, !pairing);
    return reply;
  } catch (error) {
    abort();
    if (error instanceof SyncError) throw error;
    if (signal?.aborted) throw new CancelledError();
    throw new SyncError(pairing ? "unreachable" : "interrupted", { cause: error });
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
      const mayRetry = options.keepTrying && timeLeft() > RETRY_PAUSE;
      if (!unreachable || !mayRetry) throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, RETRY_PAUSE));
  }
}

/** Pairs on the code, and gives the only carrier that the joiner has: a sealed one. */
async function pair(options: JoinOptions): Promise<Call> {
  const id = newPairingId(options.cryptography);
  const { share, finish } = startPairing(options.cryptography, "joiner", options.code, id);
  const reply = await reach(
    options,
    encodeMessage({ version: PROTOCOL_VERSION, pairing: id, share }),
  );
  const { version } = await orBadReply(() => decodeMessage(versionSchema, reply));
  if (version !== PROTOCOL_VERSION) throw new SyncError(updateNeeded(version));
  const seal = await orBadReply(() => finish(decodeMessage(pairReplySchema, reply).share));

  return async (path, message, expectedBytes) => {
    const timeout = REACH_TIMEOUT + expectedBytes / SLOWEST_BYTES_PER_MS;
    const target = `${path}?pairing=${id}&proof=${seal.proof}`;
    const answer = await post(options, target, await seal.encrypt(path, message), timeout);
    const isProved = seal.hasOpened();
    return seal.decrypt(path, answer).catch(() => {
      throw new SyncError(isProved ? "damaged" : "bad-reply");
    });
  };
}

/** Syncs with a host. An address off the local network is refused before anything is sent. */
export async function joinHost(options: JoinOptions): Promise<SyncResult> {
  const address = addressSchema.parse({ ...options.address, port: String(options.address.port) });
  return exchange({ ...options, call: await pair({ ...options, address }) });
}
