import type { Address } from "./address";
import { Connection, type RequestHandler } from "./http-connection";
import { Refusal } from "./http-parser";
import type { CreateServer } from "./sockets";

const MAX_CONNECTIONS = 32;
/** For all the requests whose senders have not shown the code, together. */
const MAX_UNTRUSTED_BYTES = 16 * 2 ** 20;

export interface HttpHandler extends RequestHandler {
  /** The listener broke, as when its network went away. */
  onFailure(error: unknown): void;
}

export interface HttpServer {
  address: Address;
  /** Where the open connections come from. */
  senders(): string[];
  /** Stops listening and drops unfinished requests. A whole request still gets its answer. */
  close(): void;
}

/** Turns away the largest requests first, so that a flood does not keep a joiner's small ones out. */
function keepWithinMemory(connections: readonly Connection[]): void {
  let held = connections.reduce((sum, connection) => sum + connection.untrustedBytes, 0);
  if (held <= MAX_UNTRUSTED_BYTES) return;
  const reading = connections.filter((connection) => connection.isReading);
  for (const largest of reading.sort((a, b) => b.untrustedBytes - a.untrustedBytes)) {
    if (held <= MAX_UNTRUSTED_BYTES || largest.untrustedBytes === 0) return;
    held -= largest.untrustedBytes;
    largest.refuse(new Refusal(503, "The host is receiving too much at once."));
  }
}

/** Rejects when the address cannot be bound. Port 0 takes any free port. */
export function listen(
  createServer: CreateServer,
  { ip, port }: Address,
  handler: HttpHandler,
): Promise<HttpServer> {
  return new Promise((resolve, reject) => {
    const connections = new Set<Connection>();
    // react-native-tcp-socket crashes on a second close, and closes by itself on an error.
    let listening = false;

    const server = createServer({ allowHalfOpen: true }, (socket) => {
      const connection: Connection = new Connection(socket, handler, {
        onPacket: () => keepWithinMemory([...connections]),
        onClosed: () => connections.delete(connection),
      });
      connections.add(connection);
      if (!listening) connection.dropIfUnfinished();
      if (connections.size <= MAX_CONNECTIONS) return;
      // The oldest goes, since Android says nothing when a connection is reset.
      [...connections].find((each) => each.isReading && !each.isTrusted)?.dropIfUnfinished();
    });

    function close(): void {
      if (listening) server.close();
      listening = false;
      for (const connection of connections) connection.dropIfUnfinished();
    }

    server.on("error", (error) => {
      if (!listening) return reject(error);
      listening = false;
      handler.onFailure(error);
    });
    server.listen({ host: ip, port }, () => {
      listening = true;
      const bound = server.address();
      resolve({
        address: { ip, port: typeof bound === "object" && bound ? bound.port : port },
        senders: () => [...connections].map((connection) => connection.sender),
        close,
      });
    });
  });
}
