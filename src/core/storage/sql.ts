export type SqlValue = string | number | Uint8Array | null;

/** A piece of a statement, with the values of its placeholders. */
export interface Clause {
  text: string;
  params: SqlValue[];
}

/** The condition that all of `conditions` hold. */
export function allOf(...conditions: Clause[]): Clause {
  let text = "";
  let params: SqlValue[] = [];
  for (const condition of conditions) {
    text += text ? ` AND ${condition.text}` : condition.text;
    params = params.concat(condition.params);
  }
  return { text: text || "true", params };
}

/** A row's values under the names of their columns. */
export function toRow(
  columns: readonly string[],
  values: readonly SqlValue[],
): Record<string, SqlValue> {
  const row: Record<string, SqlValue> = {};
  for (let at = 0; at < columns.length; at++) row[columns[at] as string] = values[at] as SqlValue;
  return row;
}

/** One SQLite connection. Drivers keep statements prepared, so values go in `params`. */
export interface SqlDriver {
  /** Runs any number of statements that take no values. */
  exec(script: string): Promise<void>;
  run(statement: string, params?: SqlValue[]): Promise<void>;
  all<Row>(statement: string, params?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** What a query is given: it gets rows, and has no call that writes. */
export type SqlReader = Pick<SqlDriver, "all">;

/**
 * The `value` of every row, where `from` is what follows FROM. The list crosses from SQLite as one
 * string, since a phone and a browser pay for each row.
 */
export async function selectList<Value>(
  sql: SqlReader,
  value: string,
  from: string,
  params: SqlValue[] = [],
): Promise<Value[]> {
  const statement = `SELECT json_group_array(${value}) AS list FROM ${from}`;
  const [row] = await sql.all<{ list: string }>(statement, params);
  return JSON.parse(row?.list ?? "[]");
}

/** Rows per statement. Each statement is a trip to another thread, and each batch is in memory. */
const BATCH_SIZE = 1000;

export function* inBatches<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
  }
}
