// @ts-check
const { join } = require("node:path");
const { parseArgs } = require("node:util");
const { serve } = require("./serve");

// Fixed, because a browser keeps the notes per origin: another port shows another library.
const DEFAULT_PORT = 18462;
const WEB_BUILD = join(__dirname, "../dist/web");

const USAGE = `Usage: note-capture-review [--port NUMBER]

Serves the app to this computer's browser, on port ${DEFAULT_PORT} unless told otherwise.
The browser keeps a separate set of notes for each port.`;

/**
 * @param {string} text
 * @returns {number}
 */
function parsePort(text) {
  const port = Number(text);
  if (!/^\d+$/.test(text) || port < 1 || port > 65535) {
    throw new Error(`--port takes a number from 1 to 65535, not "${text}".`);
  }
  return port;
}

/**
 * @param {string[]} args
 * @param {() => void} [build] Runs once the arguments are known to be good.
 * @returns {Promise<void>}
 */
async function runCommand(args, build) {
  try {
    const { values } = parseArgs({
      args,
      options: { port: { type: "string" }, help: { type: "boolean", short: "h" } },
    });
    if (values.help) return console.log(USAGE);
    const port = parsePort(values.port ?? String(DEFAULT_PORT));
    build?.();
    const { address } = await serve(WEB_BUILD, port);
    console.log(`Note Capture Review is at ${address} (Ctrl+C stops it)`);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}

module.exports = { runCommand, WEB_BUILD };
