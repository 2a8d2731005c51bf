import type { Filters } from "../query/filters";
import { matching, passing } from "../query/rule";
import type { SqlReader } from "../storage/sql";

/** The most rows that one sample looks at, however large the library is. */
export const MOST_ROWS_READ = 4000;

/**
 * Up to `size` ids of live notes that pass, each equally likely, in random order. Few notes are
 * shuffled. Many are found by trying random rows, which finds fewer than `size` only when they
 * are a sliver of a vast library.
 */
export async function sampleIds(sql: SqlReader, filters: Filters, size: number): Promise<string[]> {
  const { text, params } = await matching(sql, filters);
  const isMany = await sql.all(`SELECT 1 FROM ${text} LIMIT 1 OFFSET ?`, [
    ...params,
    MOST_ROWS_READ,
  ]);
  const rule = await passing(sql, filters);
  const rows = await (isMany.length === 0
    ? sql.all<{ id: string }>(`SELECT id FROM ${text} ORDER BY random() LIMIT ?`, [...params, size])
    : sql.all<{ id: string }>(
        `WITH RECURSIVE tries (seq) AS (
           SELECT 0
           UNION ALL SELECT abs(random() % (SELECT max(seq) FROM notes)) + 1 FROM tries LIMIT ?
         )
         SELECT DISTINCT id FROM tries CROSS JOIN notes ON notes.seq = tries.seq
         WHERE ${rule.text} LIMIT ?`,
        [MOST_ROWS_READ, ...rule.params, size],
      ));
  return rows.map((row) => row.id);
}
