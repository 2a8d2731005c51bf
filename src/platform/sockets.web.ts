import type * as Sockets from "./sockets";

/** A web page cannot listen for connections. */
export const createServer: typeof Sockets.createServer = null;
