import { requireRefolded } from "../../library/refold";
import { allOf, type Clause, type SqlReader, selectList } from "../../storage/sql";
import { writeCount } from "../../storage/write-count";
import { searchTerms, storedFold } from "../../text/fold";
import { isPlain, type PatternSyntax, patternsOf, termTest } from "../../text/terms";
import type { Filters } from "../filters";
import { BLOCK_SIZE, BlockIndex } from "./block-index";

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
  /** A word may be in the source instead: that was asked for, or no note's text has the words. */
  inSources: boolean;
  /** The sources that hold any of the words. */
  sources: string[];
  /** What `condition` is when `inSources` holds. */
  inBodyOrSource: Clause;
}

/** Each source, and its `storedFold`. SQLite cannot fold, so sources are searched in JavaScript. */
type FoldedSources = Map<string, string>;

/** Those in `known` are not folded again. */
async function readSources(
  sql: SqlReader,
  from: string,
  known?: FoldedSources,
): Promise<FoldedSources> {
  const names = await selectList<string>(sql, "DISTINCT source", from);
  return new Map(names.map((name) => [name, known?.get(name) ?? storedFold(name)]));
}

/** The sources that hold a term, each with the terms that it holds. */
function sourcesHolding(sources: FoldedSources, terms: string[]): Map<string, string[]> {
  const holding = new Map<string, string[]>();
  for (const term of terms) {
    const holds = isPlain(term) ? (folded: string) => folded.includes(term) : termTest(term);
    sources.forEach((folded, name) => {
      if (holds(folded)) holding.set(name, [...(holding.get(name) ?? []), term]);
    });
  }
  return holding;
}

/** GLOB cannot look around, so an edge takes up a character, and the text gets a space at each end. */
const GLOB: PatternSyntax = {
  escape: (text) => text.replace(/[*?[]/g, "[$&]"),
  notAfter: (letters) => `[^${letters}]`,
  notBefore: (letters) => `[^${letters}]`,
};

/** A query for those of `terms` that `folded` lacks, each as `term.key`. */
function missingTerms(terms: string[]): Clause {
  const patterns = terms.map((term) => [
    term,
    isPlain(term) ? null : patternsOf(term, GLOB).map((pattern) => `*${pattern}*`),
  ]);
  const notAsTyped = "SELECT 1 FROM json_each(?) AS term WHERE NOT instr(folded, term.key)";
  const norByPattern = `AND NOT EXISTS (
    SELECT 1 FROM json_each(term.value) AS pattern WHERE ' ' || folded || ' ' GLOB pattern.value
      OR (instr(folded, '-') AND ' ' || replace(folded, '-', '') || ' ' GLOB pattern.value))`;
  return {
    text: terms.every(isPlain) ? notAsTyped : `${notAsTyped} ${norByPattern}`,
    params: [JSON.stringify(Object.fromEntries(patterns))],
  };
}

/** True wherever `phrase` matches. It leaves out the word edges, which make GLOB ten times slower. */
function roughTest(phrase: string): Clause {
  const patterns = patternsOf(phrase, { ...GLOB, notAfter: () => "", notBefore: () => "" });
  const anyIn = (text: string): string =>
    patterns.map(() => `${text} GLOB '*' || ? || '*'`).join(" OR ");
  return {
    text: `(${anyIn("folded")} OR folded GLOB '*-*' AND (${anyIn("replace(folded, '-', '')")}))`,
    params: [...patterns, ...patterns],
  };
}

/** Nothing in it means anything to GLOB, and it stays within GLOB's limit on length. */
const PLAIN_LETTERS = /[\p{L}\p{M}\p{N}]{1,100}/gu;

/** The condition that each term is in `folded`, or in the note's source if that is in `sources`. */
function holdsEvery(terms: string[], sources = new Map<string, string[]>()): Clause {
  // GLOB reads text faster than instr(), so it gets the part likeliest to rule a note out.
  const parts = terms.flatMap((term) => term.match(PLAIN_LETTERS) ?? []);
  const longest = parts.reduce((best, part) => (part.length > best.length ? part : best), "");
  // A pattern that is one bare value would make SQLite plan the statement again at every use.
  const quickTest = { text: "folded GLOB '*' || ? || '*'", params: [longest] };
  if (sources.size === 0) {
    const rest = terms.filter((term) => term !== longest);
    if (rest.length === 0) return quickTest;
    const missing = missingTerms(rest);
    const exactTest = { ...missing, text: `NOT EXISTS (${missing.text})` };
    const phrase = terms.find((term) => !isPlain(term.trim()));
    const { text, params } = phrase ? allOf(roughTest(phrase), exactTest) : exactTest;
    if (rest.length > 1 || rest.every(isPlain)) return allOf(quickTest, { text, params });
    // Most notes that match have the term just as it was typed, which spares them the rest.
    return allOf(quickTest, {
      text: `(instr(folded, ?) OR ${text})`,
      params: [...rest, ...params],
    });
  }
  // No term has a line break, so these pairs cannot be mistaken for one another.
  const pairs = [...sources].flatMap(([name, held]) => held.map((term) => `${term}\n${name}`));
  const missing = missingTerms(terms);
  return {
    text: `(${quickTest.text} OR source IN (SELECT value FROM json_each(?))) AND NOT EXISTS (
             ${missing.text} AND term.key || char(10) || source NOT IN (SELECT value FROM json_each(?))
           )`,
    params: [
      longest,
      JSON.stringify([...sources.keys()]),
      ...missing.params,
      JSON.stringify(pairs),
    ],
  };
}

/** What the index leaves of a word in no note: the newest blocks, which have no bits, and a few more. */
const STRAY_BLOCKS = 16;

/** `blocks`, from the first in which a live note matches. It is empty if no note does. */
async function fromFirstMatch(
  sql: SqlReader,
  blocks: number[],
  condition: Clause,
): Promise<number[]> {
  // A common word is in the first few, so thousands of numbers need not be sent for it.
  for (const some of [blocks.slice(0, STRAY_BLOCKS), blocks.slice(STRAY_BLOCKS)]) {
    if (some.length === 0) break;
    const [row] = await sql.all<{ block: number }>(
      `SELECT block FROM (SELECT value AS block FROM json_each(?)) WHERE EXISTS (
         SELECT 1 FROM note_search CROSS JOIN notes USING (seq)
         WHERE seq >= block * ${BLOCK_SIZE} AND seq < (block + 1) * ${BLOCK_SIZE}
           AND ${condition.text} AND deleted = 0
       ) LIMIT 1`,
      [JSON.stringify(some), ...condition.params],
    );
    if (row) return blocks.slice(blocks.indexOf(row.block));
  }
  return [];
}

/** `blocks`, and those of every live note from `sources`. */
async function withBlocksOf(
  sql: SqlReader,
  sources: string[],
  blocks: number[],
): Promise<number[]> {
  const ofSources = await selectList<number>(
    sql,
    `DISTINCT seq / ${BLOCK_SIZE}`,
    `notes INDEXED BY notes_by_labels
     WHERE deleted = 0 AND source IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(sources)],
  );
  return [...new Set([...blocks, ...ofSources])].sort((a, b) => a - b);
}

/**
 * Whether sources count depends on the words and the whole library, never on the chosen types or
 * sources. So the number beside a type or a source is what choosing it shows.
 */
async function chooseSearch(
  sql: SqlReader,
  terms: string[],
  holding: Map<string, string[]>,
  searchSources: boolean,
): Promise<Search> {
  const inBody = holdsEvery(terms);
  let blocks = await BlockIndex.of(sql).blocksWith(terms);
  const sources = [...holding.keys()];
  // Few blocks are always checked: if none has a match, there is no page or count to ask for.
  if (sources.length > 0 || blocks.length <= STRAY_BLOCKS) {
    blocks = await fromFirstMatch(sql, blocks, inBody);
  }
  const inBodyOrSource = sources.length > 0 ? holdsEvery(terms, holding) : inBody;
  const inSources = sources.length > 0 && (searchSources || blocks.length === 0);
  if (inSources) blocks = await withBlocksOf(sql, sources, blocks);

  const mayMatch = new Uint8Array(1 + (blocks.at(-1) ?? 0));
  for (const block of blocks) mayMatch[block] = 1;
  const condition = inSources ? inBodyOrSource : inBody;
  return { condition, blocks, mayMatch, inSources, sources, inBodyOrSource };
}

interface LastSearch {
  writes: number;
  sources: FoldedSources;
  query: string;
  searchSources: boolean;
  search: Search;
}

/** Pages and counts share one search, which holds until the words or the library change. */
const lastSearches = new WeakMap<SqlReader, LastSearch>();

/** The search of live notes that `filters` ask for, or null when they have no words. */
export async function searchOf(sql: SqlReader, filters: Filters): Promise<Search | null> {
  const { search: query, searchSources = false } = filters;
  if (!query) return null;
  const writes = writeCount(sql);
  const last = lastSearches.get(sql);
  const unchanged = last?.writes === writes;
  if (unchanged && last.query === query && last.searchSources === searchSources) return last.search;
  const terms = searchTerms(query);
  if (terms.length === 0) return null;

  if (!unchanged) await requireRefolded(sql);
  const sources = unchanged ? last.sources : await readSources(sql, "tally", last?.sources);
  const search = await chooseSearch(sql, terms, sourcesHolding(sources, terms), searchSources);
  lastSearches.set(sql, { writes, sources, query, searchSources, search });
  return search;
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
  const deleted = "notes INDEXED BY notes_in_trash WHERE deleted_at IS NOT NULL";
  return onNote(holdsEvery(terms, sourcesHolding(await readSources(sql, deleted), terms)));
}
