import type { NoteStore } from "../library/note-store";
import type { SqlReader } from "../storage/sql";
import type { Filters } from "./filters";
import {
  chooseSearch,
  labelCondition,
  matchingOnlyBySource,
  searchOf,
  throughBlocks,
} from "./rule";
import { type Search, searchesFor } from "./search/search";

/** About 4,000 notes: a letter that is typed during a count waits for one such step at most. */
const BLOCKS_PER_STEP = 256;
const SOURCES_PER_STEP = 20;

type Counts = Map<string, number>;

export interface TypeCounts {
  /** Notes that pass every filter. */
  total: number;
  /** Notes that pass the filters other than type. */
  allTypes: number;
  /** The same, per type id or `NO_TYPE`. A type with none is absent. */
  byType: Counts;
}

export interface ListCounts extends TypeCounts {
  /** The search looks in sources too, because it was asked to or because the bodies give no note. */
  inSources: boolean;
  /** How many more notes it would find if it did. */
  moreInSources: number;
}

/** Counts the notes that pass per value of `column`, whatever the filter on that column says. */
async function countPer(
  sql: SqlReader,
  column: "type_id" | "source",
  filters: Filters,
  search: Search | null,
): Promise<Counts> {
  const others = column === "source" ? { ...filters, source: null } : { ...filters, typeIds: [] };
  const tally = column === "type_id" && filters.source === null ? "type_tally" : "tally";
  const labels = labelCondition(others);
  const [count, { text, params }] = search
    ? ["count(*)", throughBlocks(others, search)]
    : ["sum(notes)", { ...labels, text: `FROM ${tally} WHERE ${labels.text}` }];
  const rows = await sql.all<{ label: string; notes: number }>(
    `SELECT ${column} AS label, ${count} AS notes ${text} GROUP BY ${column}`,
    params,
  );
  return new Map(rows.map((row) => [row.label, row.notes]));
}

/** The types' counts are in hand, so their total is a sum and needs no second reading. */
function withTotals(byType: Counts, { typeIds }: Filters): TypeCounts {
  const sum = (ids: Iterable<string>): number =>
    [...new Set(ids)].reduce((total, id) => total + (byType.get(id) ?? 0), 0);
  const allTypes = sum(byType.keys());
  return { total: typeIds.length > 0 ? sum(typeIds) : allTypes, allTypes, byType };
}

export async function countByType(sql: SqlReader, filters: Filters): Promise<TypeCounts> {
  return withTotals(await countPer(sql, "type_id", filters, await searchOf(sql, filters)), filters);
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
  store: NoteStore,
  filters: Filters,
  isWanted: () => boolean = () => true,
): Promise<ListCounts> {
  const searches = await store.read(searchesFor, filters.search);
  if (!searches) {
    return { ...(await store.read(countByType, filters)), inSources: false, moreInSources: 0 };
  }
  const search = await store.read(chooseSearch, filters, searches);
  const byType: Counts = new Map();
  await inSteps(search.blocks, BLOCKS_PER_STEP, isWanted, async (blocks) => {
    const counts = await store.read(countPer, "type_id", filters, { ...search, blocks });
    for (const [id, notes] of counts) byType.set(id, notes + (byType.get(id) ?? 0));
  });

  const inSources = search !== searches.inBodies;
  let moreInSources = 0;
  await inSteps(inSources ? [] : searches.sources, SOURCES_PER_STEP, isWanted, async (sources) => {
    const { text, params } = matchingOnlyBySource(filters, searches, sources);
    const [row] = await store.read((sql) =>
      sql.all<{ notes: number }>(`SELECT count(*) AS notes ${text}`, params),
    );
    moreInSources += row?.notes ?? 0;
  });
  return { ...withTotals(byType, filters), inSources, moreInSources };
}
