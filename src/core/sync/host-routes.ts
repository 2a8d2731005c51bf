import pLimit from "p-limit";
import { z } from "zod";
import { checkRecords, InvalidRecordError } from "../library/check-records";
import type { NoteStore } from "../library/note-store";
import type { MergeResult } from "../merge/merge";
import { answerHello, answerSync } from "./answers";
import type { Bytes, Cryptography } from "./cryptography";
import { type HttpRequest, Refusal, type RequestHead } from "./http-parser";
import { type HttpReply, jsonReply } from "./http-server";
import {
  decodeMessage,
  encodeMessage,
  helloSchema,
  type MessagePath,
  syncSchema,
} from "./messages";
import { pairSchema, type Seal, startPairing } from "./sealing";

const MEGABYTE = 2 ** 20;
const STRANGER_LIMIT = 8 * MEGABYTE;
const GREETED_LIMIT = 256 * MEGABYTE;
const MAX_PAIRINGS = 64;

/** What the routes ask of, and tell, the hosting session. */
export interface HostSession {
  store: NoteStore;
  cryptography: Cryptography;
  code: string;
  isStopped(): boolean;
  onWrongCode(): void;
  onConnected(): void;
  onMerged(merged: MergeResult): void;
  onSaveFailed(): void;
}

function routeOf({ method, target }: RequestHead): {
  path: MessagePath | "/pair";
  pairingId: string | undefined;
} {
  const [path, query] = target.split("?");
  const known = path === "/pair" || path === "/hello" || path === "/sync";
  if (!known || (method !== "POST" && method !== "OPTIONS")) {
    throw new Refusal(404, "No such path.");
  }
  return { path, pairingId: /^pairing=(.*)$/.exec(query ?? "")?.[1] };
}

/** Reads a request, and names at most the field that is wrong: a parser's words quote the input. */
async function orMalformed<Result>(read: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof InvalidRecordError) throw new Refusal(400, error.message);
    const field = error instanceof z.ZodError ? error.issues[0]?.path[0] : undefined;
    throw new Refusal(400, `Invalid ${String(field ?? "request")}.`);
  }
}

/** The host's three paths. A sealed message is opened, then handled as a plain one. */
export class HostRoutes {
  private readonly seals = new Map<string, Seal>();
  private readonly greeted = new Set<string>();
  private readonly inTurn = pLimit(1);

  constructor(private readonly session: HostSession) {}

  hasGreeted(sender: string): boolean {
    return this.greeted.has(sender);
  }

  admit(head: RequestHead, sender: string): number {
    routeOf(head);
    return this.hasGreeted(sender) ? GREETED_LIMIT : STRANGER_LIMIT;
  }

  answer(request: HttpRequest, sender: string): Promise<HttpReply> {
    const { path, pairingId } = routeOf(request);
    if (path === "/pair") return this.pair(request.body);
    // One at a time, or guesses sent together would all be tried before the third was counted.
    return this.inTurn(async () => {
      if (this.session.isStopped()) throw new Refusal(503, "The host has stopped.");
      return pairingId === undefined
        ? jsonReply(await this.handle(path, request.body, sender))
        : this.handleSealed(path, pairingId, request.body, sender);
    });
  }

  private pair(body: Bytes): Promise<HttpReply> {
    const { cryptography, code } = this.session;
    return orMalformed(() => {
      const { pairing: id, share } = decodeMessage(pairSchema, body);
      if (this.seals.has(id)) throw new Error("The pairing exists.");
      const pairing = startPairing(cryptography, "host", code, id);
      this.seals.set(id, pairing.finish(share));
      const [oldest] = this.seals.keys();
      if (oldest && this.seals.size > MAX_PAIRINGS) this.seals.delete(oldest);
      return jsonReply({ share: pairing.share });
    });
  }

  private async handleSealed(
    path: MessagePath,
    pairingId: string,
    sealed: Bytes,
    sender: string,
  ): Promise<HttpReply> {
    const seal = this.seals.get(pairingId);
    if (!seal) throw new Refusal(400, "No such pairing.");
    const message = await seal.decrypt(path, sealed).catch(() => {
      this.seals.delete(pairingId);
      return this.refuseCode();
    });
    const reply = encodeMessage(await this.handle(path, message, sender));
    return { status: 200, type: "application/octet-stream", body: await seal.encrypt(path, reply) };
  }

  private async handle(path: MessagePath, body: Bytes, sender: string): Promise<object> {
    const { session } = this;
    if (path === "/hello") {
      const hello = await orMalformed(() => decodeMessage(helloSchema, body));
      this.checkCode(hello.code);
      this.greeted.add(sender);
      return answerHello(session.store, hello);
    }
    const request = await orMalformed(async () => {
      const message = decodeMessage(syncSchema, body);
      return { ...message, ...(await checkRecords(message)) };
    });
    this.checkCode(request.code);
    const { reply, merged } = await answerSync(session.store, request).catch((error: unknown) => {
      session.onSaveFailed();
      throw error;
    });
    session.onMerged(merged);
    return reply;
  }

  private checkCode(code: string): void {
    if (code !== this.session.code) this.refuseCode();
    this.session.onConnected();
  }

  private refuseCode(): never {
    this.session.onWrongCode();
    throw new Refusal(403, "Pairing code incorrect");
  }
}
