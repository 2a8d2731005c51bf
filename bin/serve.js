// @ts-check
const { once } = require("node:events");
const { createServer } = require("node:http");
const sirv = require("sirv");

const HOST = "127.0.0.1";
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
// A share link carries a whole note in its query. This is the longest address Chromium sends.
const MAX_HEADER_BYTES = 2 * 1024 * 1024;

/**
 * Serves a web build on loopback, with its index page at every path of the app.
 * @param {string} folder
 * @param {number} port
 * @returns {Promise<{ address: string, server: import("node:http").Server }>}
 */
async function serve(folder, port) {
  const handler = sirv(folder, {
    single: true,
    // Looks files up per request, so that a rebuild does not break a running server.
    dev: true,
    setHeaders(response, path) {
      const policy = HASHED_NAME.test(path) ? "max-age=31536000, immutable" : "no-store";
      response.setHeader("Cache-Control", policy);
    },
  });
  const server = createServer({ maxHeaderSize: MAX_HEADER_BYTES }, handler).listen(port, HOST);
  await once(server, "listening").catch((/** @type {NodeJS.ErrnoException} */ error) => {
    if (error.code !== "EADDRINUSE") throw error;
    throw new Error(
      `Port ${port} is in use. If the app is already running, open http://${HOST}:${port}. ` +
        "Otherwise free the port, or choose another with --port (each port has its own notes).",
    );
  });
  const bound = /** @type {import("node:net").AddressInfo} */ (server.address());
  return { address: `http://${HOST}:${bound.port}`, server };
}

module.exports = { serve };
