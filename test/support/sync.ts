import { once } from "node:events";
import { connect, createServer } from "node:net";
import { exportNotes } from "@/core/backup/export-notes";
import { readRecords } from "@/core/backup/read-records";
import { fileInMemory } from "@/core/files/picked-file";
import { answerHello, answerSync } from "@/core/sync/answers";
import { exchange } from "@/core/sync/exchange";
import { startHost, WAITING } from "@/core/sync/host";
import { joinHost } from "@/core/sync/join";
import { encodeMessage, syncSchema } from "@/core/sync/messages";
import { nodeCryptography as cryptography } from "@/platform/node/cryptography";
import { openNodeSqlite } from "@/platform/node/sqlite";

export const LOOPBACK = "127.0.0.1";

const cleanUps: (() => unknown)[] = [];

/** Ends every host and server that the helpers below started. */
export function stopServers() {
  for (const cleanUp of cleanUps.splice(0)) cleanUp();
}

/** A real host on a free port of loopback. */
export async function hostOn({ store }, port = 0, options = {}) {
  const seen = { state: WAITING, statuses: [] as string[] };
  const host = await startHost({
    store,
    cryptography,
    createServer,
    address: { ip: LOOPBACK, port },
    onChange(state) {
      seen.state = state;
      seen.statuses.push(state.status);
    },
    ...options,
  });
  cleanUps.push(host.stop);
  return Object.assign(seen, host, { wrongCode: host.code === "000000" ? "000001" : "000000" });
}

export function joinFrom({ store }, { address, code }, options = {}) {
  return joinHost({ store, cryptography, address, code, ...options });
}

/** One sealed sync over real sockets. */
export async function sync(hostLibrary, joinerLibrary) {
  const host = await hostOn(hostLibrary);
  return joinFrom(joinerLibrary, host).finally(host.stop);
}

/** A plain request, as a client that knows nothing of sealing sends it. */
export async function post({ address }, target: string, message, headers = {}) {
  const response = await fetch(`http://${address.ip}:${address.port}${target}`, {
    method: "POST",
    headers,
    body: ArrayBuffer.isView(message) ? message : JSON.stringify(message),
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  return { status: response.status, bytes, json: () => JSON.parse(bytes.toString()) };
}

/** Starts a `net` or `http` server on loopback, and gives its address. */
export async function listenOnLoopback(server) {
  const sockets = new Set();
  server.on("connection", (socket) => sockets.add(socket.on("error", () => {})));
  await once(server.listen(0, LOOPBACK), "listening");
  cleanUps.push(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  return { ip: LOOPBACK, port: server.address().port };
}

/** Sends bytes as they are, and gives all that comes back until the host closes. */
export async function sendRaw({ address }, ...packets) {
  const socket = connect(address.port, address.ip).setNoDelay();
  const reply = socket.toArray();
  for (const packet of packets) await new Promise((sent) => socket.write(packet, sent));
  return Buffer.concat(await reply);
}

export const bodyOf = (message: Buffer) => message.subarray(message.indexOf("\r\n\r\n") + 4);

export function withBody(message: Buffer, body: Buffer) {
  const head = message.subarray(0, message.length - bodyOf(message).length).toString();
  return Buffer.concat([Buffer.from(head.replace(/(length: )\d+/i, `$1${body.length}`)), body]);
}

/**
 * Stands between a joiner and `host` and records every byte. `onRequest` and `onReply` get each
 * whole message and its number, and give what to pass on; `{ cutAfter }` cuts the connection.
 */
export async function relayTo(host, { onRequest = (m, _) => m, onReply = (m, _) => m } = {}) {
  const requests: Buffer[] = [];
  const replies: Buffer[] = [];
  const server = createServer((socket) => {
    let request = Buffer.alloc(0);
    socket.on("data", async (packet) => {
      request = Buffer.concat([request, packet]);
      const length = /content-length: (\d+)\r\n/i.exec(request.toString("latin1"))?.[1];
      if (!request.includes("\r\n\r\n") || bodyOf(request).length < Number(length)) return;
      const step = requests.push(request) - 1;
      const onward = await onRequest(request, step);
      if ("cutAfter" in onward) {
        const toHost = connect(host.address.port, LOOPBACK).on("error", () => {});
        toHost.end(request.subarray(0, onward.cutAfter)).resume();
        return toHost.on("close", () => socket.destroy());
      }
      const reply = await sendRaw(host, onward);
      replies.push(reply);
      const back = await onReply(reply, step);
      socket.end("cutAfter" in back ? reply.subarray(0, back.cutAfter) : back);
    });
  });
  return { address: await listenOnLoopback(server), code: host.code, requests, replies };
}

/** Every version that a device holds, in a form that is equal on devices that agree. */
export async function versionsIn({ store }) {
  const { types, notes } = await store.changedSince(null);
  const byId = (a, b) => (a.id < b.id ? -1 : 1);
  const shared = (note) => (note.deleted ? { ...note, typeId: null, createdAt: null } : note);
  return { types: types.sort(byId), notes: notes.map(shared).sort(byId) };
}

function allRowsIn({ store }) {
  return store.read(async (sql) => {
    const tables = await sql.all("SELECT name FROM sqlite_schema WHERE type = 'table'");
    const rows = {};
    for (const { name } of tables) rows[name] = await sql.all(`SELECT * FROM "${name}"`);
    return rows;
  });
}

/** For asserting that nothing changed. A sync that fails may have hashed the notes as they are. */
export async function rowsIn(library) {
  const { note_hashes: _, ...rows } = await allRowsIn(library);
  return rows;
}

export function fileOf(content) {
  return fileInMemory(Buffer.from(content));
}

export async function exportText({ store }) {
  let text = "";
  await exportNotes(store, (piece) => {
    text += piece;
  });
  return text;
}

/** Real SQLite whose `failAt(n)` makes the nth write from now fail, as a full disk does. */
export function faultyDriver() {
  const real = openNodeSqlite(":memory:");
  let writesLeft = Number.POSITIVE_INFINITY;
  return {
    ...real,
    async run(statement, params) {
      if (statement !== "ROLLBACK" && writesLeft-- === 0) throw new Error("disk is full");
      return real.run(statement, params);
    },
    failAt(count: number) {
      writesLeft = count;
    },
  };
}

/** Copies the whole database, and gives the function that puts the copy back. */
export async function takeBackup(library) {
  const tables = await allRowsIn(library);
  return () =>
    library.store.read(async (sql) => {
      // The triggers on notes write to other tables, so notes goes first.
      for (const [name, rows] of Object.entries({ notes: [], ...tables })) {
        await sql.run(`DELETE FROM "${name}"`);
        for (const row of rows) {
          const values = Object.values(row);
          await sql.run(`INSERT INTO "${name}" VALUES (${values.map(() => "?")})`, values);
        }
      }
    });
}

/** The joiner's exchange with no sockets or sealing. `onSync` may change or lose the reply. */
export function syncDirectly(hostLibrary, { store }, onSync = async (_request, reply) => reply) {
  async function call(path, bytes) {
    const message = JSON.parse(Buffer.from(bytes).toString());
    if (path === "/hello") return encodeMessage(await answerHello(hostLibrary.store, message));
    const request = await readRecords(fileInMemory(bytes), syncSchema);
    const { reply } = await answerSync(hostLibrary.store, request);
    return encodeMessage(await onSync(message, JSON.parse(Buffer.from(reply).toString())));
  }
  return exchange({ store, code: "", call });
}

/** Lets a test move the timeouts while real sockets keep working. */
export function fakeTimersOnly() {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
}
