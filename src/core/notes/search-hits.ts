import type { SqlDriver } from "../storage/sql";
import { searchTerms } from "../text/fold";
import { lastChangedAt } from "./transaction";

const CREATE_HITS = `
  CREATE TEMP TABLE IF NOT EXISTS hits (
    seq INTEGER PRIMARY KEY, id TEXT, type_id TEXT, source TEXT, created_at INTEGER
  );
  CREATE TEMP TABLE IF NOT EXISTS hits_key (key TEXT)`;

/**
 * Scans the library once for a search, into the table `hits`, which pages and counts then share
 * until the words or the notes change. False when there is nothing to search for.
 */
export async function prepareHits(sql: SqlDriver, search = ""): Promise<boolean> {
  const terms = searchTerms(search);
  if (terms.length === 0) return false;
  await sql.exec(CREATE_HITS);
  const key = JSON.stringify([await lastChangedAt(sql), terms]);
  if ((await sql.all("SELECT 1 FROM hits_key WHERE key = ?", [key])).length > 0) return true;
  await sql.exec("DELETE FROM hits_key; DELETE FROM hits");
  await sql.run(
    `INSERT INTO hits
     SELECT seq, id, type_id, source, created_at FROM note_search CROSS JOIN notes USING (seq)
     WHERE instr(folded, ?)
       AND NOT EXISTS (SELECT 1 FROM json_each(?) WHERE NOT instr(folded, value))`,
    [terms[0] ?? "", JSON.stringify(terms.slice(1))],
  );
  await sql.run("INSERT INTO hits_key VALUES (?)", [key]);
  return true;
}
