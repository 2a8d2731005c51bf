import TcpSocket from "react-native-tcp-socket";
import type { CreateServer } from "@/core/sync/sockets";

/** Null where nothing can listen. The library's types allow for strings, which we never ask for. */
export const createServer = TcpSocket.createServer as CreateServer | null;
