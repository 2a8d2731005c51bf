import { hashText } from "../library/hashes";
import type { SqlReader } from "../storage/sql";
import { tidy } from "../text/characters";
import { eachWebLink } from "../text/links";
import { pageParameters, withoutTracking } from "../text/tracking";

/** More notes than this with one start and one first link are not all compared. */
const MOST_COMPARED = 100;

async function selectSameText(sql: SqlReader, id: string, body: string): Promise<string | null> {
  const [same] = await sql.all<{ id: string }>(
    `SELECT id FROM notes INDEXED BY notes_by_body CROSS JOIN note_texts USING (seq)
     WHERE deleted = 0 AND body_hash = ? AND body = ? AND id <> ? LIMIT 1`,
    [hashText(body), body, id],
  );
  return same?.id ?? null;
}

/**
 * A note that differs only in tracking is the same up to its first link's "?", and has every
 * parameter that names the page. SQLite narrows by that, so only a few texts are read.
 */
async function selectSameButForTracking(
  sql: SqlReader,
  id: string,
  body: string,
): Promise<string | null> {
  const [link] = eachWebLink(body);
  if (!link) return null;
  const page = body.slice(link.start, link.end).replace(/[?#].*/, "");
  const start = body.slice(0, link.start) + page;
  const candidates = await sql.all<{ id: string; body: string }>(
    `SELECT id, body FROM note_texts INDEXED BY linked_texts_by_start CROSS JOIN notes USING (seq)
     WHERE instr(body, '://') > 0
       AND substr(body, 1, 64) BETWEEN substr(?, 1, 64) AND substr(?, 1, 64) || char(0x10ffff)
       AND instr(body, ?) = 1 AND substr(body, length(?) + 1, 1) NOT GLOB '[/0-9A-Za-z]'
       AND NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(body, value) = 0)
       AND deleted = 0 AND id <> ?
     LIMIT ${MOST_COMPARED}`,
    [start, start, start, start, JSON.stringify(pageParameters(link.href)), id],
  );
  if (candidates.length === 0) return null;
  const plain = withoutTracking(body);
  return candidates.find((note) => withoutTracking(note.body) === plain)?.id ?? null;
}

/** The id of another live note that says the same, if need be with other tracking in its links. */
export async function selectDuplicate(
  sql: SqlReader,
  id: string,
  typed: string,
): Promise<string | null> {
  const body = tidy(typed);
  return (await selectSameText(sql, id, body)) ?? (await selectSameButForTracking(sql, id, body));
}
