import { WOULD_CHANGE } from "../library/earlier-version-rows";
import { selectNotes } from "../library/note-rows";
import type { Note } from "../library/records";
import type { SqlReader } from "../storage/sql";

const LOSING_VERSIONS = `earlier_versions AS version INDEXED BY earlier_versions_lost
  CROSS JOIN notes ON notes.id = note_id WHERE lost_conflict = 1 AND ${WOULD_CHANGE}`;

/** The notes, live or deleted, that keep the losing side of a conflict, the latest conflict first. */
export function selectConflicts(sql: SqlReader, limit: number): Promise<Note[]> {
  return selectNotes(
    sql,
    `JOIN (SELECT seq, max(version.id) AS latest FROM ${LOSING_VERSIONS}
           GROUP BY note_id ORDER BY latest DESC LIMIT ?) USING (seq)
     ORDER BY latest DESC`,
    [limit],
  );
}

export async function countConflicts(sql: SqlReader): Promise<number> {
  const [row] = await sql.all<{ notes: number }>(
    `SELECT count(DISTINCT note_id) AS notes FROM ${LOSING_VERSIONS}`,
  );
  return row?.notes ?? 0;
}

export async function selectLastVersionId(sql: SqlReader): Promise<number> {
  const [row] = await sql.all<{ id: number | null }>("SELECT max(id) AS id FROM earlier_versions");
  return row?.id ?? 0;
}
