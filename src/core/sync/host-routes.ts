import pLimit from "p-limit";
import { isUnreadable, readRecords } from "../backup/read-records";
import { fileInMemory } from "../files/picked-file";
import { type OnProgress, progressBetween } from "../library/progress";
import type { MergeResult } from "../merge/merge";
import type { NoteStore } from "../note-store";
import { answerHello, answerSync } from "./answers";
import type { Bytes } from "./cryptography";
import type { HostPairings } from "./host-pairings";
import type { Admission, RequestHandler } from "./http-connection";
import { type HttpRequest, Refusal, type RequestHead } from "./http-parser";
import { type HttpReply, jsonReply } from "./http-reply";
import {
  decodeMessage,
  encodeMessage,
  helloSchema,
  MAX_SMALL_MESSAGE,
  type MessagePath,
  syncSchema,
} from "./messages";
import { MAX_SYNC_BYTES } from "./record-messages";
import { orMalformed, toRefusal } from "./refusals";
import { sealedSize } from "./sealing";
import { SyncError } from "./sync-error";

const STRANGER_LIMIT = 8 * 2 ** 20;
/** The share of the progress that goes to the request. The rest goes to writing the reply. */
const MERGING = 0.6;

/** What the routes ask of, and tell, the hosting session. */
export interface HostSession {
  store: NoteStore;
  pairings: HostPairings;
  code: string;
  isStopped(): boolean;
  work<Result>(job: (onProgress: OnProgress) => Promise<Result>): Promise<Result>;
  onWrongCode(): void;
  onConnected(): void;
  onReceiving(done: number): void;
  /** The rounds of one sync have the same `pairing`. A plain request is a sync by itself. */
  onMerged(merged: MergeResult, pairing: string | null): void;
  onFailed(error: unknown): void;
}

interface Route<Path = MessagePath> {
  path: Path;
  /** Null for a plain request. */
  pairing: string | null;
  proof: string | null;
}

function routeOf({ method, target }: RequestHead): Route<MessagePath | "/pair"> {
  const [path, query] = target.split("?");
  const known = path === "/pair" || path === "/hello" || path === "/sync";
  if (!known || (method !== "POST" && method !== "OPTIONS")) {
    throw new Refusal(404, "No such path.");
  }
  const params = new URLSearchParams(query);
  return { path, pairing: params.get("pairing"), proof: params.get("proof") };
}

/** The host's three paths. A sealed message is opened, then handled as a plain one. */
export class HostRoutes implements RequestHandler {
  private readonly greeted = new Set<string>();
  private readonly inTurn = pLimit(1);

  constructor(private readonly session: HostSession) {}

  hasGreeted(sender: string): boolean {
    return this.greeted.has(sender);
  }

  admit(head: RequestHead, sender: string): Admission {
    const isTrusted = this.hasGreeted(sender);
    if (routeOf(head).path !== "/sync") return { limit: MAX_SMALL_MESSAGE, isTrusted };
    if (!isTrusted) return { limit: STRANGER_LIMIT, isTrusted };
    const size = Number(head.headers.get("content-length") ?? MAX_SYNC_BYTES);
    return {
      limit: sealedSize(MAX_SYNC_BYTES),
      isTrusted,
      onArriving: (bytes) => this.session.onReceiving(bytes / size),
      onCutOff: () => this.session.onFailed(new SyncError("interrupted")),
    };
  }

  async answer(request: HttpRequest, sender: string): Promise<HttpReply> {
    const { path, ...sealing } = routeOf(request);
    const { body } = request;
    try {
      if (path === "/pair") return jsonReply(orMalformed(() => this.session.pairings.begin(body)));
      // One at a time, or guesses sent together would all be tried before the third was counted.
      return await this.inTurn(() => this.answerInTurn({ path, ...sealing }, body, sender));
    } catch (error) {
      if (error instanceof Refusal) throw error;
      if (isUnreadable(error)) throw new Refusal(400, error.message);
      this.session.onFailed(error);
      throw toRefusal(error);
    }
  }

  private async answerInTurn(route: Route, body: Bytes, sender: string): Promise<HttpReply> {
    const { path, pairing, proof } = route;
    const { pairings } = this.session;
    if (this.session.isStopped()) throw new Refusal(503, "The host has stopped.");
    if (pairing === null) {
      return {
        status: 200,
        type: "application/json",
        body: await this.handle(route, body, sender),
      };
    }
    const seal = pairings.sealOf(pairing);
    if (proof !== seal.proof) {
      pairings.end(pairing);
      if (!seal.hasOpened()) this.refuseCode();
      throw new SyncError("damaged");
    }
    const message = await seal.decrypt(path, body).catch(() => {
      pairings.end(pairing);
      throw new SyncError("damaged");
    });
    const reply = await this.handle(route, message, sender);
    return { status: 200, type: "application/octet-stream", body: await seal.encrypt(path, reply) };
  }

  private async handle({ path, pairing }: Route, body: Bytes, sender: string): Promise<Bytes> {
    const { session } = this;
    if (path === "/hello") {
      const hello = orMalformed(() => decodeMessage(helloSchema, body));
      this.checkCode(hello.code);
      // A hello that confirms a reply closes a sync, and starts none.
      if (!("received" in hello)) session.onConnected();
      this.greeted.add(sender);
      return encodeMessage(await answerHello(session.store, hello));
    }
    return session.work(async (onProgress) => {
      const request = await readRecords(fileInMemory(body), syncSchema, {
        onProgress: progressBetween(onProgress, 0, MERGING),
      });
      this.checkCode(request.code);
      session.onConnected();
      const onWriting = progressBetween(onProgress, MERGING, 1);
      const { reply, merged } = await answerSync(session.store, request, onWriting);
      session.onMerged(merged, pairing);
      return reply;
    });
  }

  private checkCode(code: string): void {
    if (code !== this.session.code) this.refuseCode();
  }

  private refuseCode(): never {
    this.session.onWrongCode();
    const details = this.session.isStopped() ? { stopped: true } : {};
    throw new Refusal(403, "Pairing code incorrect", details);
  }
}
