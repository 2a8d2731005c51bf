import { mkdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import Database from "better-sqlite3";

export const defaultDatabaseDirectory = join(tmpdir(), `note-capture-review-sqlite-${process.pid}`);

/** As in expo-sqlite, all who open one file share a connection, until the last has closed it. */
const connections = new Map<
  string,
  { sql: Database.Database; users: number; stuck: Set<object> }
>();
let nextWriteError: Error | undefined;
let diskIsFull = false;

const fullDisk = () => new Error("Error code 13: database or disk is full");

/** Where a database lives, for a test that prepares, damages or inspects the file. */
export function databasePath(name: string) {
  mkdirSync(defaultDatabaseDirectory, { recursive: true });
  return join(defaultDatabaseDirectory, name);
}

/** Drops every connection and keeps the files, as when the phone ends the app. */
export function closeDatabases() {
  for (const { sql } of connections.values()) sql.close();
  connections.clear();
}

export function deleteDatabases() {
  closeDatabases();
  nextWriteError = undefined;
  diskIsFull = false;
  rmSync(defaultDatabaseDirectory, { recursive: true, force: true });
}

/** Makes the next prepared statement that would change rows throw instead. */
export function failNextWrite(error = fullDisk()) {
  nextWriteError = error;
}

/** While it is full, every such statement throws. */
export function setDiskFull(full: boolean) {
  diskIsFull = full;
}

/** A statement that changes nothing, as most of the app's background work, needs no room. */
function changesRows(statement: Database.Statement, values: unknown[]) {
  if (statement.readonly || /^\s*(BEGIN|PRAGMA)/i.test(statement.source)) return false;
  statement.database.exec("SAVEPOINT trial");
  try {
    return statement.run(values).changes > 0;
  } finally {
    statement.database.exec("ROLLBACK TO trial; RELEASE trial");
  }
}

function failureOf(statement: Database.Statement, values: unknown[]) {
  const error = diskIsFull ? fullDisk() : nextWriteError;
  if (!error || !changesRows(statement, values)) return undefined;
  nextWriteError = undefined;
  return error;
}

// expo-sqlite binds whole numbers and booleans as integers; better-sqlite3 needs a bigint for that.
const bindable = (value) =>
  Number.isSafeInteger(value) || typeof value === "boolean" ? BigInt(value) : value;

function prepare({ sql, stuck }, source: string) {
  const statement = sql.prepare(source);
  let lastError: Error | undefined;

  function execute(params: unknown[]) {
    stuck.delete(statement);
    const values = params.map(bindable);
    const failure = failureOf(statement, values);
    if (failure) {
      // It stays in progress until it is run again or finalized.
      stuck.add(statement);
      throw failure;
    }
    if (stuck.size > 0 && /^COMMIT/.test(source)) {
      throw new Error("Error code 5: cannot commit transaction - SQL statements in progress");
    }
    const rows = statement.reader ? statement.all(values) : [];
    if (!statement.reader) statement.run(values);
    // The addon makes its rows outside Jest's sandbox, where strict equality rejects them.
    return { getAllAsync: async () => Array.from(rows, (row) => ({ ...row })) };
  }

  return {
    async executeAsync(params = []) {
      lastError = undefined;
      try {
        return execute(params);
      } catch (error) {
        lastError = error;
        throw error;
      }
    },
    async finalizeAsync() {
      stuck.delete(statement);
      if (lastError) throw lastError;
    },
  };
}

export async function openDatabaseAsync(name: string) {
  if (!connections.has(name)) {
    const sql = new Database(name === ":memory:" ? name : databasePath(name));
    // better-sqlite3 turns these on by default, and expo-sqlite does not.
    sql.pragma("foreign_keys = OFF");
    connections.set(name, { sql, users: 0, stuck: new Set() });
  }
  const connection = connections.get(name);
  connection.users++;
  return {
    execAsync: async (script: string) => void connection.sql.exec(script),
    prepareAsync: async (source: string) => prepare(connection, source),
    async closeAsync() {
      if (--connection.users > 0) return;
      connection.sql.close();
      if (connections.get(name) === connection) connections.delete(name);
    },
  };
}
