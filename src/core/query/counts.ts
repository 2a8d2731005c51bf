import type { SqlDriver } from "../storage/sql";
import type { Filters } from "./filters";
import { labelCondition } from "./note-query";
import { prepareHits } from "./search-hits";

export interface TypeCounts {
  /** Notes that pass every filter. */
  total: number;
  /** Notes that pass the filters other than type. */
  allTypes: number;
  /** The same, per type id or `NO_TYPE`. A type with none is absent. */
  byType: Map<string, number>;
}

async function countPer(
  sql: SqlDriver,
  column: "type_id" | "source",
  filters: Filters,
): Promise<Map<string, number>> {
  const tally = column === "type_id" && filters.source === null ? "type_tally" : "tally";
  const [count, table] = (await prepareHits(sql, filters.search))
    ? ["count(*)", "hits"]
    : ["sum(notes)", tally];
  const labels = labelCondition(filters);
  const rows = await sql.all<{ label: string; notes: number }>(
    `SELECT ${column} AS label, ${count} AS notes FROM ${table} WHERE ${labels.text} GROUP BY ${column}`,
    labels.params,
  );
  return new Map(rows.map((row) => [row.label, row.notes]));
}

export async function countByType(sql: SqlDriver, filters: Filters): Promise<TypeCounts> {
  const byType = await countPer(sql, "type_id", { ...filters, typeIds: [] });
  let allTypes = 0;
  let total = 0;
  for (const [typeId, notes] of byType) {
    allTypes += notes;
    if (filters.typeIds.length === 0 || filters.typeIds.includes(typeId)) total += notes;
  }
  return { total, allTypes, byType };
}

/** Notes per source ("" for none) under the filters other than source. */
export function countBySource(sql: SqlDriver, filters: Filters): Promise<Map<string, number>> {
  return countPer(sql, "source", { ...filters, source: null });
}
