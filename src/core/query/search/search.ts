import { requireRefolded } from "../../library/refold";
import { allOf, type Clause, type SqlReader } from "../../storage/sql";
import { writeCount } from "../../storage/write-count";
import { searchTerms } from "../../text/fold";
import { BLOCK_SIZE, BlockIndex } from "./block-index";
import { deletedSources, type FoldedSources, liveSources, sourcesHolding } from "./sources";

/** A search, or one step of it. */
export interface BlockSearch {
  /** The condition on a note's `folded` text and its `source`. */
  condition: Clause;
  /** The blocks outside which no note matches, in rising order. */
  blocks: number[];
}

/** A whole search, made ready for SQL. */
export interface Search extends BlockSearch {
  /** A byte for each block, which is 1 for those in `blocks`. */
  mayMatch: Uint8Array;
}

function toSearch(condition: Clause, blocks: number[]): Search {
  const mayMatch = new Uint8Array(1 + (blocks.at(-1) ?? 0));
  for (const block of blocks) mayMatch[block] = 1;
  return { condition, blocks, mayMatch };
}

/** Nothing in it means anything to GLOB, and it stays within GLOB's limit on length. */
const PLAIN_LETTERS = /[\p{L}\p{M}\p{N} ]{1,100}/gu;

/** The condition that each term is in `folded`, or in the note's source if that is in `sources`. */
function holdsEvery(terms: string[], sources = new Map<string, string[]>()): Clause {
  // GLOB reads text faster than instr(), so it gets the part likeliest to rule a note out.
  const parts = terms.flatMap((term) => term.match(PLAIN_LETTERS) ?? []);
  const longest = parts.reduce((best, part) => (part.length > best.length ? part : best), "");
  // A pattern that is one bare value would make SQLite plan the statement again at every use.
  const quickTest = { text: "folded GLOB '*' || ? || '*'", params: [longest] };
  const lacking = "SELECT 1 FROM json_each(?) AS term WHERE NOT instr(folded, term.value)";
  if (sources.size === 0) {
    const rest = terms.filter((term) => term !== longest);
    if (rest.length === 0) return quickTest;
    return allOf(quickTest, { text: `NOT EXISTS (${lacking})`, params: [JSON.stringify(rest)] });
  }
  // No term has a line break, so these pairs cannot be mistaken for one another.
  const pairs = [...sources].flatMap(([name, held]) => held.map((term) => `${term}\n${name}`));
  return {
    text: `(${quickTest.text} OR source IN (SELECT value FROM json_each(?))) AND NOT EXISTS (
             ${lacking} AND term.value || char(10) || source NOT IN (SELECT value FROM json_each(?))
           )`,
    params: [
      ...quickTest.params,
      ...[[...sources.keys()], terms, pairs].map((list) => JSON.stringify(list)),
    ],
  };
}

/** What the index leaves of a word in no note: the newest blocks, which have no bits, and a few more. */
const MOST_BLOCKS_CHECKED = 16;

/** Of few blocks, those that do have a match. With none, there is no page or count to ask for. */
async function searchBodies(sql: SqlReader, terms: string[]): Promise<Search> {
  const condition = holdsEvery(terms);
  const blocks = await BlockIndex.of(sql).blocksWith(terms);
  if (blocks.length > MOST_BLOCKS_CHECKED) return toSearch(condition, blocks);
  const rows = await sql.all<{ block: number }>(
    `SELECT block FROM (SELECT value AS block FROM json_each(?)) WHERE EXISTS (
       SELECT 1 FROM note_search
       WHERE seq >= block * ${BLOCK_SIZE} AND seq < (block + 1) * ${BLOCK_SIZE} AND ${condition.text})`,
    [JSON.stringify(blocks), ...condition.params],
  );
  return toSearch(
    condition,
    rows.map((row) => row.block),
  );
}

/** What is needed to search live notes for some words, in their bodies or in their sources too. */
export interface Searches {
  inBodies: Search;
  /** The sources that hold any of the words. */
  sources: string[];
  /** The condition that each word is in a note's body or its source. */
  inBodyOrSource: Clause;
}

interface Remembered {
  writes: number;
  sources: FoldedSources;
  query: string;
  searches: Searches;
}

/** Pages and counts ask for the same search, which holds until the library changes. */
const lastAsked = new WeakMap<SqlReader, Remembered>();

/** Null when `query` has no words. */
export async function searchesFor(sql: SqlReader, query = ""): Promise<Searches | null> {
  if (query === "") return null;
  const writes = writeCount(sql);
  const last = lastAsked.get(sql);
  const unchanged = last?.writes === writes;
  if (unchanged && last.query === query) return last.searches;
  const terms = searchTerms(query);
  if (terms.length === 0) return null;

  if (!unchanged) await requireRefolded(sql);
  const sources = unchanged ? last.sources : await liveSources(sql, last?.sources);
  const holding = sourcesHolding(sources, terms);
  const searches = {
    inBodies: await searchBodies(sql, terms),
    sources: [...holding.keys()],
    inBodyOrSource: holdsEvery(terms, holding),
  };
  lastAsked.set(sql, { writes, sources, query, searches });
  return searches;
}

/** The search in which a word may be in the source instead. */
export async function withSources(sql: SqlReader, searches: Searches): Promise<Search> {
  const [row] = await sql.all<{ blocks: string }>(
    `SELECT json_group_array(DISTINCT seq / ${BLOCK_SIZE}) AS blocks
     FROM notes INDEXED BY notes_by_labels
     WHERE deleted = 0 AND source IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(searches.sources)],
  );
  const blocks = new Set<number>([...searches.inBodies.blocks, ...JSON.parse(row?.blocks ?? "[]")]);
  return toSearch(
    searches.inBodyOrSource,
    [...blocks].sort((a, b) => a - b),
  );
}

/** `condition`, for a statement that reads `notes` alone. */
export function onNote({ text, params }: Clause): Clause {
  return { text: `EXISTS (SELECT 1 FROM note_search WHERE seq = notes.seq AND ${text})`, params };
}

/** The condition that a note in Recently deleted has each word of `query` in its text or source. */
export async function deletedNoteHolds(sql: SqlReader, query: string): Promise<Clause> {
  const terms = searchTerms(query);
  if (terms.length === 0) return allOf();
  await requireRefolded(sql);
  return onNote(holdsEvery(terms, sourcesHolding(await deletedSources(sql), terms)));
}
