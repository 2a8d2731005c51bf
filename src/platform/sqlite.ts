import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import { Platform } from "react-native";
import type { SqlDriver, SqlValue } from "@/core/storage/sql";

export async function openSqlite(fileName: string): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(fileName);
  // A browser pays per read and write of a page, in a private window a trip to another process.
  if (Platform.OS === "web") await connection.execAsync("PRAGMA page_size = 32768");
  const statements = new Map<string, SQLiteStatement>();

  async function prepared(text: string): Promise<SQLiteStatement> {
    const statement = statements.get(text) ?? (await connection.prepareAsync(text));
    statements.set(text, statement);
    return statement;
  }

  return {
    exec: (script) => connection.execAsync(script),
    async run(text, params = []) {
      await (await prepared(text)).executeAsync(params);
    },
    async all<Row>(text: string, params: SqlValue[] = []) {
      return (await (await prepared(text)).executeAsync<Row>(params)).getAllAsync();
    },
    async close() {
      // Finalizing repeats a statement's last error, which its caller has had already.
      await Promise.allSettled([...statements.values()].map((each) => each.finalizeAsync()));
      await connection.closeAsync();
    },
  };
}
