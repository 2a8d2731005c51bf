import { concatBytes } from "@noble/hashes/utils.js";
import { encodeText } from "../text/utf8";
import type { Address } from "./address";
import type { Bytes } from "./cryptography";
import { type HttpRequest, Refusal, type RequestHead, RequestParser } from "./http-parser";
import { encodeMessage } from "./messages";
import type { CreateServer, Socket } from "./sockets";

export const SILENCE_TIMEOUT = 15_000;
const MAX_CONNECTIONS = 32;
/** A reply is one write with no sign of progress, so its time allows for 20 kB a second. */
const SLOWEST_BYTES_PER_MS = 20;
const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const STATUS_TEXT = {
  200: "OK",
  400: "Bad Request",
  403: "Forbidden",
  404: "Not Found",
  413: "Content Too Large",
  500: "Internal Server Error",
  503: "Service Unavailable",
} as const;

export interface HttpReply {
  status: keyof typeof STATUS_TEXT;
  type: "application/json" | "application/octet-stream";
  body: Bytes;
}

export interface HttpHandler {
  /** Gives the most bytes that the body may have, or throws a `Refusal`. */
  admit(head: RequestHead, sender: string): number;
  answer(request: HttpRequest, sender: string): Promise<HttpReply>;
  /** The listener broke, as when its network went away. */
  onFailure(): void;
}

export interface HttpServer {
  address: Address;
  /** Where the open connections come from. */
  senders(): string[];
  /** Stops listening and drops unfinished requests. A whole request still gets its answer. */
  close(): void;
}

interface Connection {
  sender: string;
  dropIfUnfinished(): void;
}

export function jsonReply(message: object, status: HttpReply["status"] = 200): HttpReply {
  return { status, type: "application/json", body: encodeMessage(message) };
}

function errorReply(error: unknown): HttpReply {
  return error instanceof Refusal
    ? jsonReply({ error: error.message }, error.status)
    : jsonReply({ error: "The host could not save the notes." }, 500);
}

function serialize({ status, type, body }: HttpReply, origin: string | undefined): Uint8Array {
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_TEXT[status]}`,
    `Content-Type: ${type}`,
    `Content-Length: ${body.length}`,
    "Connection: close",
  ];
  if (origin !== undefined) {
    lines.push(
      `Access-Control-Allow-Origin: ${origin}`,
      "Access-Control-Allow-Methods: POST",
      "Access-Control-Allow-Headers: Content-Type",
    );
  }
  return concatBytes(encodeText(`${lines.join("\r\n")}\r\n\r\n`), body);
}

/** Serves the one request that a connection may carry. */
function serve(socket: Socket, handler: HttpHandler, onClosed: () => void): Connection {
  const sender = socket.remoteAddress ?? "";
  let stage: "reading" | "answering" | "closed" = "reading";
  let origin: string | undefined;
  let timer = setTimeout(drop, SILENCE_TIMEOUT);

  const parser = new RequestParser((head) => {
    const claimed = head.headers.get("origin");
    // Any web page open on the network could otherwise use up the attempts.
    if (claimed !== undefined && !LOOPBACK_ORIGIN.test(claimed)) {
      throw new Refusal(400, "Web pages may not call this host.");
    }
    origin = claimed;
    return handler.admit(head, sender);
  });

  function finish(): void {
    stage = "closed";
    clearTimeout(timer);
    onClosed();
  }

  function drop(): void {
    if (stage === "closed") return;
    finish();
    socket.destroy();
  }

  function dropIfUnfinished(): void {
    if (stage === "reading") drop();
  }

  function send(reply: HttpReply): void {
    if (stage === "closed") return;
    timer = setTimeout(drop, SILENCE_TIMEOUT + reply.body.length / SLOWEST_BYTES_PER_MS);
    socket.end(serialize(reply, origin));
  }

  function answer(reply: Promise<HttpReply>): void {
    stage = "answering";
    reply.catch(errorReply).then(send).catch(drop);
  }

  socket.on("data", (packet) => {
    if (stage !== "reading") return;
    clearTimeout(timer);
    try {
      const request = parser.push(packet);
      if (!request) timer = setTimeout(drop, SILENCE_TIMEOUT);
      else if (request.method === "OPTIONS") answer(Promise.resolve(jsonReply({})));
      else answer(handler.answer(request, sender));
    } catch (error) {
      answer(Promise.reject(error));
    }
  });
  socket.on("end", dropIfUnfinished);
  socket.on("error", drop);
  socket.on("close", finish);
  return { sender, dropIfUnfinished };
}

/** Rejects when the address cannot be bound. Port 0 takes any free port. */
export function listen(
  createServer: CreateServer,
  { ip, port }: Address,
  handler: HttpHandler,
): Promise<HttpServer> {
  return new Promise((resolve, reject) => {
    const connections = new Map<Socket, Connection>();
    // react-native-tcp-socket crashes on a second close, and closes by itself on an error.
    let listening = false;

    const server = createServer({ allowHalfOpen: true }, (socket) => {
      const connection = serve(socket, handler, () => connections.delete(socket));
      connections.set(socket, connection);
      if (!listening || connections.size > MAX_CONNECTIONS) connection.dropIfUnfinished();
    });

    function close(): void {
      if (listening) server.close();
      listening = false;
      for (const connection of connections.values()) connection.dropIfUnfinished();
    }

    server.on("error", (error) => {
      if (!listening) return reject(error);
      listening = false;
      handler.onFailure();
    });
    server.listen({ host: ip, port }, () => {
      listening = true;
      const bound = server.address();
      resolve({
        address: { ip, port: typeof bound === "object" && bound ? bound.port : port },
        senders: () => [...connections.values()].map((connection) => connection.sender),
        close,
      });
    });
  });
}
