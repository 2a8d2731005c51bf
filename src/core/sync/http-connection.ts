import { type HttpRequest, Refusal, type RequestHead, RequestParser } from "./http-parser";
import { errorReply, type HttpReply, jsonReply, serialize } from "./http-reply";
import type { Socket } from "./sockets";

export const SILENCE_TIMEOUT = 15_000;
const SLOWEST_BYTES_PER_MS = 20;
const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** What is settled about a request once its head has come. */
export interface Admission {
  /** The most bytes that the body may have. */
  limit: number;
  /** The sender has shown that it knows the code. */
  isTrusted: boolean;
  onArriving?(bytes: number): void;
  /** The connection ended before the whole request had come. */
  onCutOff?(): void;
}

export interface RequestHandler {
  /** Throws a `Refusal` to turn the request away before its body is read. */
  admit(head: RequestHead, sender: string): Admission;
  answer(request: HttpRequest, sender: string): Promise<HttpReply>;
}

interface ConnectionEvents {
  onPacket(): void;
  onClosed(): void;
}

/** Serves the one request that a connection may carry. */
export class Connection {
  readonly sender: string;
  /** Null once nothing more is read. */
  private parser: RequestParser | null = new RequestParser((head) => this.admit(head));
  private admission: Admission | undefined;
  private origin: string | undefined;
  private bytesHeld = 0;
  private isClosed = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly socket: Socket,
    private readonly handler: RequestHandler,
    private readonly events: ConnectionEvents,
  ) {
    this.sender = socket.remoteAddress ?? "";
    this.dropAfter(SILENCE_TIMEOUT);
    socket.on("data", (packet) => this.receive(packet));
    socket.on("end", () => this.dropIfUnfinished());
    socket.on("error", () => this.drop());
    socket.on("close", () => this.drop());
  }

  get isReading(): boolean {
    return this.parser !== null;
  }

  get isTrusted(): boolean {
    return this.admission?.isTrusted ?? false;
  }

  /** The memory that a sender who has not shown the code is taking here. */
  get untrustedBytes(): number {
    return this.isTrusted ? 0 : this.bytesHeld;
  }

  dropIfUnfinished(): void {
    if (this.isReading) this.drop();
  }

  refuse(refusal: unknown): void {
    this.bytesHeld = 0;
    this.answer(Promise.reject(refusal));
  }

  private admit(head: RequestHead): number {
    const claimed = head.headers.get("origin");
    // Any web page open on the network could otherwise use up the attempts.
    if (claimed !== undefined && !LOOPBACK_ORIGIN.test(claimed)) {
      throw new Refusal(400, "Web pages may not call this host.");
    }
    this.origin = claimed;
    this.admission = this.handler.admit(head, this.sender);
    return this.admission.limit;
  }

  private receive(packet: Uint8Array): void {
    const { parser } = this;
    if (!parser) return;
    this.dropAfter(SILENCE_TIMEOUT);
    try {
      const request = parser.push(packet);
      this.bytesHeld = parser.bytesHeld;
      this.events.onPacket();
      if (!this.isReading) return;
      if (!request) this.admission?.onArriving?.(parser.bytesArrived);
      else if (request.method === "OPTIONS") this.answer(Promise.resolve(jsonReply({})));
      else this.answer(this.handler.answer(request, this.sender));
    } catch (error) {
      this.refuse(error);
    }
  }

  private answer(reply: Promise<HttpReply>): void {
    this.parser = null;
    clearTimeout(this.timer);
    reply
      .catch(errorReply)
      .then((ready) => this.send(ready))
      .catch(() => this.drop());
  }

  private async send(reply: HttpReply): Promise<void> {
    this.bytesHeld = 0;
    const pieces = serialize(reply, this.origin);
    for (const piece of pieces) {
      if (this.isClosed) return;
      this.dropAfter(SILENCE_TIMEOUT + piece.length / SLOWEST_BYTES_PER_MS);
      if (piece === pieces.at(-1)) this.socket.end(piece);
      else {
        await new Promise<void>((resolve, reject) =>
          this.socket.write(piece, undefined, (error) => (error ? reject(error) : resolve())),
        );
      }
    }
  }

  private dropAfter(milliseconds: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.drop(), milliseconds);
  }

  private drop(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    if (this.isReading) this.admission?.onCutOff?.();
    this.parser = null;
    clearTimeout(this.timer);
    this.events.onClosed();
    this.socket.destroy();
  }
}
