import type { Library } from "../library/library";
import type { SqlReader, SqlValue } from "../storage/sql";
import type { Filters } from "./filters";
import { labelCondition, matchingOnlyBySource, throughBlocks } from "./rule";
import { type BlockSearch, searchOf } from "./search/search";

/** About 4,000 notes: a letter that is typed during a count waits for one such step at most. */
const BLOCKS_PER_STEP = 256;
const SOURCES_PER_STEP = 20;

type Counts = Map<string, number>;

export interface TypeCounts {
  /** Notes that pass every filter. */
  total: number;
  /** Notes that pass the other filters, per type id or `NO_TYPE`. A type with none is absent. */
  byType: Counts;
}

export interface ListCounts extends TypeCounts {
  /** The search looks in sources too, because it was asked to or because no text has the words. */
  inSources: boolean;
}

async function selectCounts(
  sql: SqlReader,
  statement: string,
  params?: SqlValue[],
): Promise<Counts> {
  const counts: Counts = new Map();
  for (const row of await sql.all<{ label: string; notes: number }>(statement, params)) {
    counts.set(row.label, row.notes);
  }
  return counts;
}

/** Counts the notes that pass per value of `column`, whatever the filter on that column says. */
async function countPer(
  sql: SqlReader,
  column: "type_id" | "source",
  filters: Filters,
  search: BlockSearch | null,
): Promise<Counts> {
  const others = column === "source" ? { ...filters, sources: [] } : { ...filters, typeIds: [] };
  const { text, params } = search ? throughBlocks(others, search) : labelCondition(others);
  const counted = search
    ? `count(*) AS notes FROM ${text}`
    : `sum(notes) AS notes FROM tally WHERE ${text}`;
  return selectCounts(sql, `SELECT ${column} AS label, ${counted} GROUP BY ${column}`, params);
}

/** The types' counts are in hand, so their total is a sum and needs no second reading. */
function withTotal(byType: Counts, { typeIds }: Filters): TypeCounts {
  let total = 0;
  const chosen = new Set(typeIds);
  byType.forEach((notes, id) => {
    if (chosen.size === 0 || chosen.has(id)) total += notes;
  });
  return { total, byType };
}

export async function countByType(sql: SqlReader, filters: Filters): Promise<TypeCounts> {
  const byType =
    filters.sources.length === 0 && !filters.search
      ? await selectCounts(sql, "SELECT type_id AS label, notes FROM type_tally")
      : await countPer(sql, "type_id", filters, await searchOf(sql, filters));
  return withTotal(byType, filters);
}

/** Notes per source ("" for none) under the filters other than source. */
export async function countBySource(sql: SqlReader, filters: Filters): Promise<Counts> {
  return countPer(sql, "source", filters, await searchOf(sql, filters));
}

/** Calls `step` with `size` of the items at a time, for as long as the result is wanted. */
async function inSteps<Item>(
  items: Item[],
  size: number,
  isWanted: () => boolean,
  step: (some: Item[]) => Promise<void>,
): Promise<void> {
  for (let done = 0; done < items.length && isWanted(); done += size) {
    await step(items.slice(done, done + size));
  }
}

/**
 * The list's numbers. A search is counted in steps, between which other work has its turn. Once
 * `isWanted` says no, the rest is skipped and the result means nothing.
 */
export async function countForList(
  store: Library,
  filters: Filters,
  isWanted: () => boolean = () => true,
): Promise<ListCounts> {
  const search = filters.search && (await store.read(searchOf, filters));
  if (!search) return { ...(await store.read(countByType, filters)), inSources: false };
  const byType: Counts = new Map();
  await inSteps(search.blocks, BLOCKS_PER_STEP, isWanted, async (blocks) => {
    const step = { condition: search.condition, blocks };
    const counts = await store.read(countPer, "type_id", filters, step);
    for (const [id, notes] of counts) byType.set(id, notes + (byType.get(id) ?? 0));
  });
  return { ...withTotal(byType, filters), inSources: search.inSources };
}

/** How many more notes the search would find if it looked in sources too. Also counted in steps. */
export async function countMoreInSources(
  store: Library,
  filters: Filters,
  isWanted: () => boolean = () => true,
): Promise<number> {
  const search = await store.read(searchOf, filters);
  if (!search || search.inSources) return 0;
  let more = 0;
  await inSteps(search.sources, SOURCES_PER_STEP, isWanted, async (sources) => {
    const { text, params } = matchingOnlyBySource(filters, search, sources);
    const [row] = await store.read((sql) =>
      sql.all<{ notes: number }>(`SELECT count(*) AS notes FROM ${text}`, params),
    );
    more += row?.notes ?? 0;
  });
  return more;
}
