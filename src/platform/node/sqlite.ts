import BetterSqlite3 from "better-sqlite3";
import type { SqlDriver, SqlValue } from "@/core/storage/sql";

/** The driver for tests, the benchmark and the Node peer. `:memory:` leaves no file. */
export function openNodeSqlite(path: string): SqlDriver {
  const connection = new BetterSqlite3(path);
  const statements = new Map<string, BetterSqlite3.Statement>();

  function prepared(text: string): BetterSqlite3.Statement {
    const statement = statements.get(text) ?? connection.prepare(text);
    statements.set(text, statement);
    return statement;
  }

  return {
    exec: async (script) => void connection.exec(script),
    run: async (text, params = []) => void prepared(text).run(params),
    all: async <Row>(text: string, params: SqlValue[] = []) => prepared(text).all(params) as Row[],
    close: async () => void connection.close(),
  };
}
