import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import { Platform } from "react-native";
import type { SqlDriver, SqlValue } from "@/core/storage/sql";

export const LIBRARY_FILE = "notes.db";

/** A browser pays per read and write of a page, in a private window a trip to another process. */
export const PAGE_BYTES = Platform.OS === "web" ? 32768 : 4096;

/** Finalizing repeats a statement's last error, which its caller has had already. */
function finalize(statement: SQLiteStatement): Promise<void> {
  return statement.finalizeAsync().catch(() => undefined);
}

export async function openSqlite(fileName: string): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(fileName);
  await connection.execAsync(`PRAGMA page_size = ${PAGE_BYTES}`);
  const statements = new Map<string, SQLiteStatement>();

  async function withStatement<Result>(
    text: string,
    use: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    const statement = statements.get(text) ?? (await connection.prepareAsync(text));
    statements.set(text, statement);
    try {
      return await use(statement);
    } catch (error) {
      // A failed statement can stay in progress, and would then block every later commit.
      statements.delete(text);
      await finalize(statement);
      throw error;
    }
  }

  return {
    exec: (script) => connection.execAsync(script),
    run: (text, params = []) =>
      withStatement(text, async (statement) => void (await statement.executeAsync(params))),
    all: <Row>(text: string, params: SqlValue[] = []) =>
      withStatement(text, async (statement) =>
        (await statement.executeAsync<Row>(params)).getAllAsync(),
      ),
    async close() {
      await Promise.all([...statements.values()].map(finalize));
      statements.clear();
      await connection.closeAsync();
    },
  };
}
