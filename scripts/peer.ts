// A second device in Node: the app's own core over a library in a folder.
import { randomUUID } from "node:crypto";
import { mkdir, open, rename } from "node:fs/promises";
import { createServer } from "node:net";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { z } from "zod";
import { exportNotes } from "@/core/backup/export-notes";
import { importNotes } from "@/core/backup/import-notes";
import { NoteStore } from "@/core/library/note-store";
import { addressSchema, DEFAULT_PORT, formatAddress, splitAddress } from "@/core/sync/address";
import { type HostState, startHost } from "@/core/sync/host";
import { joinHost } from "@/core/sync/join";
import { codeSchema } from "@/core/sync/pairing-code";
import { nodeCryptography as cryptography } from "@/platform/node/cryptography";
import { fileOnDisk } from "@/platform/node/files";
import { openNodeSqlite } from "@/platform/node/sqlite";

const USAGE = `Usage: pnpm peer COMMAND --data DIR

  host [--port NUMBER] [--listen IP]  Wait for a device to join, on 127.0.0.1:${DEFAULT_PORT} by default
  join IP[:PORT] CODE                 Sync with a host
  import FILE                         Merge an .echonotes file into the library
  export FILE                         Write the library to an .echonotes file

DIR holds this device's library, and is made when missing.`;

const STOP_MESSAGES = {
  asked: "Stopped",
  idle: "Stopped after 10 minutes without a sync",
  "wrong-codes": "Stopped after 3 wrong codes",
  network: "Stopped because the network failed",
};

const INPUT_MESSAGES = {
  "not an address": "Give an IP address such as 192.168.1.23.",
  "not private": "Only an address on the local network or this computer will do.",
  "not a port": "A port is a number from 1 to 65535.",
  "not a code": "The pairing code has 6 digits.",
};

function conflictsText(conflicts: number): string {
  return conflicts > 0 ? `, conflicts resolved ${conflicts}` : "";
}

function describe({ status, stopped, result }: HostState): string {
  if (stopped) return STOP_MESSAGES[stopped];
  if (status === "failed") return "The notes could not be saved";
  if (status !== "done" || !result) return "Connected";
  return `Done. Received ${result.received}${conflictsText(result.conflicts)}`;
}

async function host(store: NoteStore, ip: string, port: string): Promise<void> {
  // Port 0 asks for any free one.
  const address = addressSchema.parse({ ip, port: port === "0" ? "" : port });
  const started = await startHost({
    store,
    cryptography,
    createServer,
    address: port === "0" ? { ...address, port: 0 } : address,
    onChange: (state) => console.log(describe(state)),
  });
  console.log(`Address: ${formatAddress(started.address)}\nCode: ${started.code}\nWaiting`);
  process.once("SIGINT", started.stop).once("SIGTERM", started.stop);
}

async function joinAt(store: NoteStore, typed: string, code: string): Promise<void> {
  const { ip, port } = splitAddress(typed);
  const address = addressSchema.parse({ ip, port: port ?? "" });
  const result = await joinHost({ store, cryptography, address, code: codeSchema.parse(code) });
  console.log(`Received ${result.received}, sent ${result.sent}${conflictsText(result.conflicts)}`);
}

async function importFile(store: NoteStore, path: string): Promise<void> {
  const summary = await importNotes(store, await fileOnDisk(path));
  console.log(`added ${summary.added}, updated ${summary.updated}, skipped ${summary.skipped}`);
}

async function exportFile(store: NoteStore, path: string): Promise<void> {
  // A failed export must not cost the backup that it was to replace.
  const draft = `${path}.partial`;
  const file = await open(draft, "w");
  const count = await exportNotes(store, (text) => file.appendFile(text)).finally(() =>
    file.close(),
  );
  await rename(draft, path);
  console.log(`exported ${count}`);
}

function commandFor(
  [name, ...operands]: string[],
  { listen, port }: { listen: string; port: string },
): ((store: NoteStore) => Promise<void>) | undefined {
  const [first = "", second = ""] = operands;
  const commands: Record<string, (store: NoteStore) => Promise<void>> = {
    "host 0": (store) => host(store, listen, port),
    "join 2": (store) => joinAt(store, first, second),
    "import 1": (store) => importFile(store, first),
    "export 1": (store) => exportFile(store, first),
  };
  return commands[`${name} ${operands.length}`];
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      data: { type: "string" },
      port: { type: "string", default: String(DEFAULT_PORT) },
      listen: { type: "string", default: "127.0.0.1" },
      help: { type: "boolean", short: "h" },
    },
  });
  if (values.help) return console.log(USAGE);
  const command = commandFor(positionals, values);
  if (!command || !values.data) throw new Error(USAGE);

  await mkdir(values.data, { recursive: true });
  const driver = openNodeSqlite(join(values.data, "notes.db"));
  const store = await NoteStore.open(driver, { now: Date.now, newId: randomUUID });
  process.once("beforeExit", () => store.close());
  await store.purgeTombstones();
  await command(store);
}

main().catch((error: Error) => {
  const problem = error instanceof z.ZodError ? error.issues[0]?.message : undefined;
  console.error(problem ? INPUT_MESSAGES[problem as keyof typeof INPUT_MESSAGES] : error.message);
  process.exitCode = 1;
});
