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

/** Rows per statement. Each statement is a trip to another thread, and each batch is in memory. */
const BATCH_SIZE = 1000;

export function* inBatches<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
  }
}
