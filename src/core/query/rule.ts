// Which notes pass a filter. Pages, counts, months, Select all, review and the widget all ask here.

import { allOf, type Clause, type SqlReader } from "../storage/sql";
import { type Filters, NO_FILTERS } from "./filters";
import { BLOCK_SIZE } from "./search/block-index";
import { type BlockSearch, onNote, type Search, searchOf } from "./search/search";

/** Up to this many blocks, reading them all is quicker than looking through the list for a page. */
const FEW_BLOCKS = 300;

const LIVE: Clause = { text: "deleted = 0", params: [] };

function isAmong(column: string, values: string[]): Clause {
  const text = `${column} IN (SELECT value FROM json_each(?))`;
  return { text, params: [JSON.stringify(values)] };
}

/** The condition on `type_id` and `source`, columns that both notes and the tally have. */
export function labelCondition({ typeIds, sources }: Filters): Clause {
  const conditions: Clause[] = [];
  if (typeIds.length > 0) conditions.push(isAmong("type_id", typeIds));
  if (sources.length > 0) conditions.push(isAmong("source", sources));
  return allOf(...conditions);
}

function conditionOf(filters: Filters, search: Search | null): Clause {
  const labels = allOf(LIVE, labelCondition(filters));
  if (!search) return labels;
  // Testing the block first spares reading the text of a note that cannot match.
  const inBlocks = `substr(?, 1 + seq / ${BLOCK_SIZE}, 1) = x'01'`;
  return allOf(labels, { text: inBlocks, params: [search.mayMatch] }, onNote(search.condition));
}

/** Reads the search's blocks from end to end. */
export function throughBlocks(filters: Filters, { blocks, condition }: BlockSearch): Clause {
  const { text, params } = allOf(condition, LIVE, labelCondition(filters));
  return {
    text: `(SELECT value * ${BLOCK_SIZE} AS first_seq FROM json_each(?))
           CROSS JOIN note_search ON seq >= first_seq AND seq < first_seq + ${BLOCK_SIZE}
           CROSS JOIN notes USING (seq) WHERE ${text}`,
    params: [JSON.stringify(blocks), ...params],
  };
}

/** Indexes are named, because the planner has no statistics and can pick one that reads every note. */
function throughIndex(filters: Filters, search: Search | null): Clause {
  const through = (index: string, { text, params }: Clause): Clause => ({
    text: `notes INDEXED BY ${index} WHERE ${text}`,
    params,
  });
  if (filters.sources.length === 0) {
    const index = filters.typeIds.length > 0 ? "notes_by_type" : "notes_by_date";
    return through(index, conditionOf(filters, search));
  }
  // The index is in order of date within each pair of a source and a type. The tally knows which
  // pairs have notes, so 50 sources and 500 types are not 25,000 look-ups.
  const { text, params } = labelCondition(filters);
  const pairs = `(source, type_id) IN (SELECT source, type_id FROM tally WHERE ${text})`;
  return through(
    "notes_by_labels",
    allOf({ text: pairs, params }, conditionOf(NO_FILTERS, search)),
  );
}

/** The condition that a row of `notes` is live and passes, for a statement that chose its rows. */
export async function passing(sql: SqlReader, filters: Filters): Promise<Clause> {
  return conditionOf(filters, await searchOf(sql, filters));
}

/** What follows FROM, for the live notes that pass, for a statement that reads them all. */
export async function matching(sql: SqlReader, filters: Filters): Promise<Clause> {
  const search = await searchOf(sql, filters);
  return search ? throughBlocks(filters, search) : throughIndex(filters, null);
}

/** The same notes, for a statement that takes a page of them by date. Null if there are none. */
export async function matchingByDate(sql: SqlReader, filters: Filters): Promise<Clause | null> {
  const search = await searchOf(sql, filters);
  if (!search || search.blocks.length > FEW_BLOCKS) return throughIndex(filters, search);
  return search.blocks.length > 0 ? throughBlocks(filters, search) : null;
}

/** What follows FROM, for the notes of `sources` that pass only when sources are searched too. */
export function matchingOnlyBySource(
  filters: Filters,
  { condition, inBodyOrSource }: Search,
  sources: string[],
): Clause {
  const { text, params } = allOf(
    LIVE,
    isAmong("source", sources),
    labelCondition(filters),
    onNote(allOf({ ...condition, text: `NOT (${condition.text})` }, inBodyOrSource)),
  );
  return { text: `notes INDEXED BY notes_by_labels WHERE ${text}`, params };
}
