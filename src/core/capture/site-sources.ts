import type { SqlReader } from "../storage/sql";
import { siteOf } from "../text/sites";

/** Only the newest notes are read, so that a share opens as quickly in a library of any size. */
export const NOTES_READ = 3000;
const SOURCES_KEPT = 2;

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
    if (sources.size === SOURCES_KEPT) break;
  }
  return [...sources];
}
