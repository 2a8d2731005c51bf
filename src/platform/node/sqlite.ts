import BetterSqlite3 from "better-sqlite3";
import type { SqlDriver, SqlValue } from "@/core/storage/sql";

/** Making the objects here takes half the time that the native module takes for them. */
function allRows(statement: BetterSqlite3.Statement, params: SqlValue[]): object[] {
  const rows = statement.raw().all(params) as unknown[][];
  if (rows.length === 0) return rows;
  const names = statement.columns().map((column) => column.name);
  return rows.map((values) => {
    const row: Record<string, unknown> = {};
    for (let index = 0; index < names.length; index++) row[names[index] as string] = values[index];
    return row;
  });
}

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
    all: async <Row>(text: string, params: SqlValue[] = []) =>
      allRows(prepared(text), params) as Row[],
    close: async () => void connection.close(),
  };
}
