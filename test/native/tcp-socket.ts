// The native half of react-native-tcp-socket as it works on Android, over node:net on loopback.
import { createServer, type Server, type Socket } from "node:net";
import { DeviceEventEmitter, NativeModules } from "react-native";

const servers = new Map<number, Server>();
const sockets = new Map<number, Socket>();
let nextSocketId = 1000;
let isPortTaken = false;

/** The addresses that the app asked to listen on. Loopback is bound in their place. */
export const requestedAddresses: { host: string; port: number }[] = [];

const emit = (name: string, event: object) => DeviceEventEmitter.emit(name, event);

function accept(serverId: number, socket: Socket) {
  const id = nextSocketId++;
  sockets.set(id, socket);
  const connection = { remoteAddress: socket.remoteAddress };
  emit("connection", { id: serverId, info: { id, connection } });
  socket.on("data", (packet) => emit("data", { id, data: packet.toString("base64") }));
  socket.on("end", () => emit("end", { id }));
  // Android reports nothing when the other side resets the connection.
  socket.on("error", () => {});
}

// Ending is closing there: the socket is not left half open. Nothing else brings "close".
function closeSocket(id: number) {
  sockets.get(id)?.destroy();
  if (sockets.delete(id)) setImmediate(emit, "close", { id });
}

NativeModules.TcpSockets = {
  addListener() {},
  removeListeners() {},
  listen(id: number, { host, port }) {
    requestedAddresses.push({ host, port });
    if (isPortTaken) {
      setImmediate(emit, "error", {
        id,
        error: "bind failed: EADDRINUSE (Address already in use)",
      });
      return;
    }
    const server = createServer({ allowHalfOpen: true }, (socket) => accept(id, socket));
    servers.set(id, server);
    // Any free port, so that tests can run side by side.
    server.listen(0, "127.0.0.1", () => {
      const connection = { localAddress: host, localPort: server.address().port };
      emit("listening", { id, connection });
    });
  },
  close(id: number) {
    const server = servers.get(id);
    if (!server) throw new Error(`No server socket with id ${id}`);
    servers.delete(id);
    server.close();
  },
  write(id: number, base64: string, msgId: number) {
    const socket = sockets.get(id);
    if (!socket) return emit("error", { id, error: "Attempted to write to closed socket" });
    socket.write(Buffer.from(base64, "base64"), (failure) => {
      emit("written", { id, msgId, err: failure?.message });
      if (failure) emit("error", { id, error: failure.message });
    });
  },
  end: closeSocket,
  destroy: closeSocket,
};

export const listeningServers = () => servers.size;

/** While another app has the port, listening fails. */
export function takePort(taken = true) {
  isPortTaken = taken;
}

export function resetSockets() {
  isPortTaken = false;
  requestedAddresses.length = 0;
}
