import type { Clause, SqlDriver } from "../storage/sql";
import { searchTerms } from "../text/fold";

/** Rises with every write of a note. */
const LAST_CHANGE = "(SELECT max(changed_at) FROM notes)";

/** Nothing in it means anything to GLOB, and it stays within GLOB's limit on length. */
const PLAIN_RUN = /[\p{L}\p{N}]{1,100}/gu;

/** The condition that `folded` holds every term. */
function holdsEvery(terms: string[]): Clause {
  // GLOB reads text faster than instr(), so it gets the part likeliest to rule a note out.
  const runs: string[] = terms.join(" ").match(PLAIN_RUN) ?? [];
  const longest = runs.reduce((best, run) => (run.length > best.length ? run : best), "");
  const sieve = "folded GLOB '*' || ? || '*'";
  const rest = terms.filter((term) => term !== longest);
  if (rest.length === 0) return { text: sieve, params: [longest] };
  return {
    text: `${sieve} AND NOT EXISTS (SELECT 1 FROM json_each(?) WHERE NOT instr(folded, value))`,
    params: [longest, JSON.stringify(rest)],
  };
}

/** Whether a text that holds all of `terms` must also hold all of `others`. */
function implies(terms: string[], others: string[]): boolean {
  return others.every((other) => terms.some((term) => term.includes(other)));
}

/**
 * Fills the table `hits` with the notes that a search finds, which pages and counts then share
 * until the words or the notes change. False when there is nothing to search for.
 */
export async function prepareHits(sql: SqlDriver, search = ""): Promise<boolean> {
  const terms = searchTerms(search);
  if (terms.length === 0) return false;
  const [last] = await sql.all<{ terms: string }>(
    `SELECT terms FROM hits_key WHERE last_change = ${LAST_CHANGE}`,
  );
  const previous: string[] | undefined = last && JSON.parse(last.terms);
  const narrows = previous !== undefined && implies(terms, previous);
  if (narrows && implies(previous, terms)) return true;

  const { text, params } = holdsEvery(terms);
  // The key goes first and comes back last, so that a failure in between leaves no stale hits.
  await sql.run("DELETE FROM hits_key");
  if (narrows) {
    // One more letter or word can only lose hits, so the other notes need not be read again.
    await sql.run(
      `DELETE FROM hits WHERE NOT EXISTS (SELECT 1 FROM note_search WHERE seq = hits.seq AND ${text})`,
      params,
    );
  } else {
    await sql.run("DELETE FROM hits");
    await sql.run(
      `INSERT INTO hits SELECT seq, id, type_id, source, created_at
       FROM note_search CROSS JOIN notes USING (seq) WHERE ${text} AND deleted = 0`,
      params,
    );
  }
  await sql.run(`INSERT INTO hits_key VALUES (?, ${LAST_CHANGE})`, [JSON.stringify(terms)]);
  return true;
}
