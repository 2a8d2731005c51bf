// The part of Node's `net` that react-native-tcp-socket also has.

export interface Socket {
  readonly remoteAddress?: string | undefined;
  on(event: "data", listener: (packet: Uint8Array) => void): unknown;
  on(event: "end" | "error" | "close", listener: () => void): unknown;
  write(bytes: Uint8Array, encoding: undefined, onWritten: (error?: unknown) => void): unknown;
  end(bytes: Uint8Array): unknown;
  destroy(): unknown;
}

export interface SocketServer {
  listen(options: { host: string; port: number }, onListening: () => void): unknown;
  on(event: "error", listener: (error: unknown) => void): unknown;
  address(): { port: number } | string | null;
  close(): unknown;
}

export type CreateServer = (
  options: { allowHalfOpen: boolean },
  onConnection: (socket: Socket) => void,
) => SocketServer;
