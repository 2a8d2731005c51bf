import { mkdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import Database from "better-sqlite3";

const folder = join(tmpdir(), `note-capture-review-sqlite-${process.pid}`);
const connections = new Set<Database.Database>();
let nextWriteError: Error | undefined;

/** Where a database lives, for a test that prepares, damages or inspects the file. */
export function databasePath(name: string) {
  mkdirSync(folder, { recursive: true });
  return join(folder, name);
}

/** Drops every connection and keeps the files, as when the phone ends the app. */
export function closeDatabases() {
  for (const connection of connections) connection.close();
  connections.clear();
}

export function deleteDatabases() {
  closeDatabases();
  nextWriteError = undefined;
  rmSync(folder, { recursive: true, force: true });
}

/** Makes the next prepared statement that would change rows throw instead. */
export function failNextWrite(error = new Error("database or disk is full")) {
  nextWriteError = error;
}

// expo-sqlite binds whole numbers and booleans as integers; better-sqlite3 needs a bigint for that.
const bindable = (value) =>
  Number.isSafeInteger(value) || typeof value === "boolean" ? BigInt(value) : value;

function execute(connection: Database.Database, statement: Database.Statement, params: unknown[]) {
  if (nextWriteError && !statement.readonly && !/^\s*(BEGIN|PRAGMA)/i.test(statement.source)) {
    const error = nextWriteError;
    nextWriteError = undefined;
    throw error;
  }
  const values = params.map(bindable);
  const rows = statement.reader ? statement.all(values) : [];
  if (!statement.reader) statement.run(values);
  const changes = connection.prepare("SELECT changes()").pluck().get();
  // The addon makes its rows outside Jest's sandbox, where strict equality rejects them.
  return { changes, getAllAsync: async () => Array.from(rows, (row) => ({ ...row })) };
}

export async function openDatabaseAsync(name: string) {
  const connection = new Database(databasePath(name));
  // better-sqlite3 turns these on by default, and expo-sqlite does not.
  connection.pragma("foreign_keys = OFF");
  connections.add(connection);
  return {
    async execAsync(sql: string) {
      connection.exec(sql);
    },
    async prepareAsync(sql: string) {
      const statement = connection.prepare(sql);
      return {
        executeAsync: async (params = []) => execute(connection, statement, params),
        // better-sqlite3 finalizes a statement when it is collected.
        finalizeAsync: async () => {},
      };
    },
    async closeAsync() {
      connection.close();
      connections.delete(connection);
    },
  };
}
