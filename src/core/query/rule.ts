// Which notes pass a filter. Pages, counts, months, Select all, review and the widget all ask here.

import { allOf, type Clause, type SqlReader } from "../storage/sql";
import type { Filters } from "./filters";
import { BLOCK_SIZE } from "./search/block-index";
import {
  type BlockSearch,
  onNote,
  type Search,
  type Searches,
  searchesFor,
  withSources,
} from "./search/search";

/** Up to this many blocks, reading them all is quicker than looking through the list for a page. */
const FEW_BLOCKS = 300;

const LIVE: Clause = { text: "deleted = 0", params: [] };

/** The condition on `type_id` and `source`, columns that both notes and the tally have. */
export function labelCondition({ typeIds, sources }: Filters): Clause {
  const conditions: Clause[] = [];
  if (typeIds.length > 0) {
    const params = [JSON.stringify(typeIds)];
    conditions.push({ text: "type_id IN (SELECT value FROM json_each(?))", params });
  }
  if (sources.length > 0) {
    const params = [JSON.stringify(sources)];
    conditions.push({ text: "source IN (SELECT value FROM json_each(?))", params });
  }
  return allOf(...conditions);
}

/** The search that `filters` ask for. Sources count if asked for, or if the bodies give no note. */
async function chooseSearch(sql: SqlReader, filters: Filters, searches: Searches): Promise<Search> {
  const { inBodies, sources } = searches;
  if (sources.length === 0) return inBodies;
  if (filters.searchSources) return withSources(sql, searches);
  const { text, params } = inOrderOfDate(filters, inBodies);
  const found = await sql.all(`SELECT 1 ${text} LIMIT 1`, params);
  return found.length > 0 ? inBodies : withSources(sql, searches);
}

export interface ChosenSearch {
  search: Search;
  /** What it was chosen from. */
  searches: Searches;
  inSources: boolean;
}

/** Null when `filters` have no words. */
export async function chosenSearch(sql: SqlReader, filters: Filters): Promise<ChosenSearch | null> {
  const searches = await searchesFor(sql, filters.search);
  if (!searches) return null;
  const search = await chooseSearch(sql, filters, searches);
  return { search, searches, inSources: search !== searches.inBodies };
}

export async function searchOf(sql: SqlReader, filters: Filters): Promise<Search | null> {
  return (await chosenSearch(sql, filters))?.search ?? null;
}

function conditionOf(filters: Filters, search: Search | null): Clause {
  const labels = allOf(LIVE, labelCondition(filters));
  if (!search) return labels;
  // It spares reading the text of a note that cannot match.
  const inBlocks = `substr(?, 1 + seq / ${BLOCK_SIZE}, 1) = x'01'`;
  return allOf(labels, { text: inBlocks, params: [search.mayMatch] }, onNote(search.condition));
}

/** Reads the search's blocks from end to end. */
export function throughBlocks(filters: Filters, { blocks, condition }: BlockSearch): Clause {
  const { text, params } = allOf(condition, LIVE, labelCondition(filters));
  return {
    text: `FROM (SELECT value * ${BLOCK_SIZE} AS first_seq FROM json_each(?))
           CROSS JOIN note_search ON seq >= first_seq AND seq < first_seq + ${BLOCK_SIZE}
           CROSS JOIN notes USING (seq) WHERE ${text}`,
    params: [JSON.stringify(blocks), ...params],
  };
}

/** Indexes are named, because the planner has no statistics and can pick one that reads every note. */
function throughIndex(filters: Filters, search: Search | null): Clause {
  const { text, params } = conditionOf(filters, search);
  const through = (index: string): string => `FROM notes INDEXED BY ${index} WHERE ${text}`;
  if (filters.typeIds.length > 0) {
    return {
      text: through(filters.sources.length === 0 ? "notes_by_type" : "notes_by_labels"),
      params,
    };
  }
  if (filters.sources.length === 0) return { text: through("notes_by_date"), params };
  // Naming every type spares each write an index on the source alone.
  const anyType = "type_id IN (SELECT type_id FROM type_tally)";
  return { text: `${through("notes_by_labels")} AND ${anyType}`, params };
}

function inOrderOfDate(filters: Filters, search: Search | null): Clause {
  const isRare = search !== null && search.blocks.length <= FEW_BLOCKS;
  return isRare ? throughBlocks(filters, search) : throughIndex(filters, search);
}

/** The condition that a row of `notes` is live and passes, for a statement that chose its rows. */
export async function passing(sql: SqlReader, filters: Filters): Promise<Clause> {
  return conditionOf(filters, await searchOf(sql, filters));
}

/** `FROM … WHERE …` for the live notes that pass, for a statement that reads them all. */
export async function matching(sql: SqlReader, filters: Filters): Promise<Clause> {
  const search = await searchOf(sql, filters);
  return search ? throughBlocks(filters, search) : throughIndex(filters, null);
}

/** The same notes, for a statement that takes a page of them by date. Null if there are none. */
export async function matchingByDate(sql: SqlReader, filters: Filters): Promise<Clause | null> {
  const search = await searchOf(sql, filters);
  return search?.blocks.length === 0 ? null : inOrderOfDate(filters, search);
}

/** `FROM … WHERE …` for the notes of `sources` that pass only when sources are searched too. */
export function matchingOnlyBySource(
  filters: Filters,
  { inBodies, inBodyOrSource }: Searches,
  sources: string[],
): Clause {
  const { condition } = inBodies;
  const { text, params } = allOf(
    LIVE,
    { text: "source IN (SELECT value FROM json_each(?))", params: [JSON.stringify(sources)] },
    labelCondition(filters),
    onNote(allOf({ ...condition, text: `NOT (${condition.text})` }, inBodyOrSource)),
  );
  return { text: `FROM notes INDEXED BY notes_by_labels WHERE ${text}`, params };
}
