import BetterSqlite3 from "better-sqlite3";
import { type SqlDriver, type SqlValue, toRow } from "@/core/storage/sql";

interface Prepared {
  statement: BetterSqlite3.Statement;
  columns: string[];
}

/** Making the objects here takes half the time that the native module takes for them. */
function allRows({ statement, columns }: Prepared, params: SqlValue[]): object[] {
  return (statement.all(params) as SqlValue[][]).map((values) => toRow(columns, values));
}

/** The driver for tests, the benchmark and the Node peer. `:memory:` leaves no file. */
export function openNodeSqlite(path: string): SqlDriver {
  const connection = new BetterSqlite3(path);
  const statements = new Map<string, Prepared>();

  function prepared(text: string): Prepared {
    const known = statements.get(text);
    if (known) return known;
    const statement = connection.prepare(text);
    const columns = statement.reader ? statement.raw().columns() : [];
    const fresh = { statement, columns: columns.map((column) => column.name) };
    statements.set(text, fresh);
    return fresh;
  }

  return {
    exec: async (script) => void connection.exec(script),
    run: async (text, params = []) => void prepared(text).statement.run(params),
    all: async <Row>(text: string, params: SqlValue[] = []) =>
      allRows(prepared(text), params) as Row[],
    close: async () => void connection.close(),
  };
}
