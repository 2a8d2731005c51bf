import type { Bytes } from "./cryptography";

export const MAX_HEADER_BYTES = 16 * 1024;

/** A request that is answered with `status` and goes no further. */
export class Refusal extends Error {
  constructor(
    readonly status: 400 | 403 | 404 | 409 | 413 | 429 | 500 | 503,
    reason: string,
    /** Sent beside the reason. */
    readonly details: object = {},
  ) {
    super(reason);
  }
}

export interface RequestHead {
  method: string;
  /** The path with its query. */
  target: string;
  /** By lower-case name. */
  headers: Map<string, string>;
}

export interface HttpRequest extends RequestHead {
  body: Bytes;
}

/** Sees the head before any of the body is kept. Gives the body's limit, or throws a `Refusal`. */
export type Admit = (head: RequestHead) => number;

/** A step that pauses whenever the packet in hand has run out. */
type Reading<Result> = Generator<void, Result, void>;

const LINE_FEED = 10;
const REQUEST_LINE = /^([A-Z]+) (\/[!-~]*) HTTP\/1\.[01]$/;
const HEADER_LINE = /^([\w!#$%&'*+.^`|~-]+):(.*)$/;
const CHUNK_LINE = /^([0-9a-f]+)(;.*)?$/i;

/** Reads one HTTP/1.1 request from packets that may be cut anywhere. */
export class RequestParser {
  private packet: Uint8Array = new Uint8Array(0);
  private position = 0;
  private lineAllowance = MAX_HEADER_BYTES;
  private body: Bytes = new Uint8Array(0);
  private bodyLength = 0;
  private readonly reading = this.readRequest();

  constructor(private readonly admit: Admit) {}

  /** The memory that the body takes, which is at most twice what has come of it. */
  get bytesHeld(): number {
    return this.body.length;
  }

  get bytesArrived(): number {
    return this.bodyLength;
  }

  /** Gives the request once it is whole, and throws a `Refusal` as soon as it cannot be. */
  push(packet: Uint8Array): HttpRequest | null {
    this.packet = packet;
    this.position = 0;
    return this.reading.next().value ?? null;
  }

  private *readRequest(): Reading<HttpRequest> {
    const [, method, target] = REQUEST_LINE.exec(yield* this.readLine()) ?? [];
    if (!method || !target) throw new Refusal(400, "Not an HTTP request.");
    const head = { method, target, headers: yield* this.readHeaders() };
    const limit = this.admit(head);

    const length = head.headers.get("content-length");
    const encoding = head.headers.get("transfer-encoding")?.toLowerCase();
    if (encoding === "chunked" && length === undefined) yield* this.readChunks(limit);
    else if (encoding === undefined && /^\d+$/.test(length ?? "0")) {
      const size = Number(length ?? 0);
      yield* this.readBody(size, Math.min(size, limit));
    } else throw new Refusal(400, "The body's length is unclear.");
    return { ...head, body: this.body.subarray(0, this.bodyLength) };
  }

  private *readLine(): Reading<string> {
    let line = "";
    for (;;) {
      while (this.position === this.packet.length) yield;
      if (--this.lineAllowance < 0) throw new Refusal(413, "The headers are too large.");
      const byte = this.packet[this.position++] ?? 0;
      if (byte === LINE_FEED) return line.replace(/\r$/, "");
      line += String.fromCharCode(byte);
    }
  }

  private *readHeaders(): Reading<Map<string, string>> {
    const headers = new Map<string, string>();
    for (let line = yield* this.readLine(); line !== ""; line = yield* this.readLine()) {
      const [, name, value] = HEADER_LINE.exec(line) ?? [];
      if (name === undefined || value === undefined) throw new Refusal(400, "A malformed header.");
      const earlier = headers.get(name.toLowerCase());
      headers.set(name.toLowerCase(), (earlier === undefined ? "" : `${earlier}, `) + value.trim());
    }
    return headers;
  }

  private *readChunks(limit: number): Reading<void> {
    for (;;) {
      this.lineAllowance = MAX_HEADER_BYTES;
      const size = Number.parseInt(CHUNK_LINE.exec(yield* this.readLine())?.[1] ?? "", 16);
      if (size === 0) break;
      if (size > 0) yield* this.readBody(size, limit);
      if (Number.isNaN(size) || (yield* this.readLine()) !== "") {
        throw new Refusal(400, "A malformed chunk.");
      }
    }
    yield* this.readHeaders();
  }

  private *readBody(count: number, limit: number): Reading<void> {
    const end = this.bodyLength + count;
    if (end > limit) throw new Refusal(413, "The request is too large.");
    while (this.bodyLength < end) {
      while (this.position === this.packet.length) yield;
      const piece = this.packet.subarray(this.position, this.position + end - this.bodyLength);
      this.makeRoom(this.bodyLength + piece.length, limit);
      this.body.set(piece, this.bodyLength);
      this.position += piece.length;
      this.bodyLength += piece.length;
    }
  }

  private makeRoom(size: number, limit: number): void {
    if (size <= this.body.length) return;
    const larger = new Uint8Array(Math.min(limit, Math.max(size, this.body.length * 2)));
    larger.set(this.body);
    this.body = larger;
  }
}
