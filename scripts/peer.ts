// A second device in Node: the app's own core over a library in a folder.
import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { NoteStore } from "@/core/note-store";
import { DEFAULT_PORT } from "@/core/sync/address";
import { openNodeSqlite } from "@/platform/node/sqlite";
import { exportFile, host, importFile, joinAt, printConflicts } from "./peer/commands";
import { describeError } from "./peer/sentences";

const USAGE = `Usage: pnpm peer COMMAND --data DIR

  host [--port NUMBER] [--listen IP]  Wait for a device to join, on 127.0.0.1:${DEFAULT_PORT} by default
  join IP[:PORT] CODE                 Sync with a host
  import FILE                         Merge an .echonotes file into the library
  export FILE                         Write the library to an .echonotes file
  conflicts                           Print the versions that lost a conflict here

DIR holds this device's library. The first three commands make one if it has none.`;

type Command = (store: NoteStore) => Promise<void>;

function commandFor(
  [name, ...operands]: string[],
  { listen, port }: { listen: string; port: string },
): Command | undefined {
  const [first = "", second = ""] = operands;
  const commands: Record<string, Command> = {
    "host 0": (store) => host(store, listen, port),
    "join 2": (store) => joinAt(store, first, second),
    "import 1": (store) => importFile(store, first),
    "export 1": (store) => exportFile(store, first),
    "conflicts 0": printConflicts,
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

  const path = join(values.data, "notes.db");
  // With a mistyped folder, an export of nothing would take the place of a good backup.
  const onlyReads = positionals[0] === "export" || positionals[0] === "conflicts";
  if (onlyReads && !existsSync(path)) {
    throw new Error(`There is no library in ${values.data}. Check the folder after --data.`);
  }
  await mkdir(values.data, { recursive: true });
  const store = await NoteStore.open(openNodeSqlite(path), { now: Date.now, newId: randomUUID });
  process.once("beforeExit", () => store.close());
  await store.purgeTombstones();
  await store.scrubIfDue();
  await command(store);
}

main().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
