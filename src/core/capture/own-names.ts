// What the person has called a book or a site before, to be offered as a new note's source.
import type { SqlReader } from "../storage/sql";
import { holdsWhole } from "../text/characters";
import { labelKey } from "../text/fold";
import { siteOf } from "../text/sites";

/** Only the newest notes are read, so that a share opens as quickly in a library of any size. */
const NOTES_READ = 3000;
const NAMES_KEPT = 2;

/** What names the book in a link from Kindle or Apple Books. */
const BOOK_IN_LINK = /asin=\w{10}|\/dp\/\w{10}|\/id\d{6,}/;

/** A title ends at its subtitle, a bracket or its author. */
const AFTER_TITLE = /[:：(（[,，]| [-–—] | by /;

export function bookIdIn(text: string): string {
  return BOOK_IN_LINK.exec(text)?.[0] ?? "";
}

function wordsOf(name: string): string[] {
  return (labelKey(name).match(/[\p{L}\p{N}]+/gu) ?? []).filter(
    (word) => !/^(?:the|an?|by)$/.test(word),
  );
}

const titleIn = (name: string): string => wordsOf(name.split(AFTER_TITLE)[0] ?? "").join(" ");

/** The names that could be `book` shortened, reordered or added to, the likeliest first. */
function namesLike(book: string, names: string[]): string[] {
  const [title, whole] = [titleIn(book), wordsOf(book).join(" ")];
  const scored = names.map((name) => {
    const words = wordsOf(name);
    const shared = words.filter((word) => holdsWhole(whole, word)).length;
    if (shared === 0) return { name, score: 0 };
    const signs = [
      shared === words.length,
      titleIn(name) === title,
      holdsWhole(words.join(" "), title),
    ];
    return { name, score: signs.filter(Boolean).length };
  });
  return scored
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ name }) => name);
}

/**
 * What the person calls a book that a share names: the source of the notes
 * that link to the same book, and then the sources that resemble it.
 */
export async function selectNamesOfBook(
  sql: SqlReader,
  book: string,
  bookId: string,
): Promise<string[]> {
  if (book === "") return [];
  const sources = async (query: string, ...params: string[]): Promise<string[]> =>
    (await sql.all<{ source: string }>(query, params)).map(({ source }) => source);
  const linked = bookId
    ? await sources(
        `SELECT source FROM (SELECT seq, source, created_at FROM notes WHERE deleted = 0
                             ORDER BY created_at DESC, id DESC LIMIT ${NOTES_READ})
         CROSS JOIN note_texts USING (seq) WHERE source <> '' AND instr(body, ?) > 0
         GROUP BY source ORDER BY count(*) DESC`,
        bookId,
      )
    : [];
  const all = await sources("SELECT source FROM tally GROUP BY source ORDER BY max(used_at) DESC");
  const names = new Set([...linked, ...namesLike(book, all)]);
  return [...names].filter((name) => name !== book).slice(0, NAMES_KEPT);
}

/** A link up to its first character that is not plain ASCII, which is enough to tell its site. */
const LINK_START = /^[!-~]+/;

/** The sources that the person gave to notes with a link to `site`, the latest first. */
export async function selectSourcesOfSite(sql: SqlReader, site: string | null): Promise<string[]> {
  if (site === null) return [];
  // Most links have their own host as their source, which nobody chose.
  const rows = await sql.all<{ source: string; link: string }>(
    `SELECT source, substr(body, instr(body, '://') + 3, 100) AS link
     FROM (SELECT seq, source, created_at FROM notes WHERE deleted = 0
           ORDER BY created_at DESC, id DESC LIMIT ${NOTES_READ})
     CROSS JOIN note_texts USING (seq)
     WHERE source NOT IN ('', ?) AND instr(body, '://') > 0
       AND NOT (instr(source, '.') > 0 AND instr(link, source) > 0)
     ORDER BY created_at DESC`,
    [site],
  );
  const sources = new Set<string>();
  for (const { source, link } of rows) {
    if (siteOf(LINK_START.exec(link)?.[0] ?? "") === site) sources.add(source);
    if (sources.size === NAMES_KEPT) break;
  }
  return [...sources];
}
