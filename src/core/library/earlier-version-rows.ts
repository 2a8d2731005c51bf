import type { SqlReader } from "../storage/sql";
import {
  CONTENT,
  CONTENT_FIELDS,
  type Content,
  contentOf,
  type Note,
  type Part,
  toInstant,
} from "./records";
import type { Transaction } from "./transaction";

const FIELDS = CONTENT_FIELDS.map((field) => ({ field, ...CONTENT[field] }));

/** What a note once was on this device. It is never synced or exported. */
export interface EarlierVersion extends Content {
  id: number;
  noteId: string;
  /** The parts that were replaced, which are what restoring it puts back. */
  parts: Part[];
  replacedAt: string;
  /** Such a version stays until it is dismissed, or its note is erased by hand. */
  lostConflict: boolean;
}

export interface ReplacedVersion extends Pick<EarlierVersion, "parts" | "lostConflict"> {
  note: Content & Pick<Note, "id">;
  /** Now, if it is left out. */
  replacedAt?: number;
}

export async function keepEarlierVersions(
  tx: Transaction,
  versions: readonly ReplacedVersion[],
): Promise<void> {
  if (versions.length === 0) return;
  const rows = versions.map(({ note, ...version }) => ({
    ...version,
    ...contentOf(note),
    id: note.id,
  }));
  await tx.sql.run(
    `INSERT INTO earlier_versions
       (note_id, parts, lost_conflict, replaced_at, ${FIELDS.map(({ column }) => column)})
     SELECT value->>'id', value->'parts', value->>'lostConflict', coalesce(value->>'replacedAt', ?),
            ${FIELDS.map(({ field }) => `value->>'${field}'`)} FROM json_each(?)`,
    [tx.now, JSON.stringify(rows)],
  );
}

const holds = (part: Part): string => `instr(version.parts, '"${part}"')`;

function differsFromNote({ field, column, storedEmpty }: (typeof FIELDS)[number]): string {
  return field === "body"
    ? "version.body IS NOT (SELECT body FROM note_texts WHERE seq = notes.seq)"
    : `coalesce(version.${column}, '${storedEmpty}') <> notes.${column}`;
}

/** The condition that restoring `version` would change its row of `notes`. */
export const WOULD_CHANGE = `((${holds("deleted")} AND notes.deleted = 1) OR
  ${FIELDS.map((each) => `(${holds(each.field)} AND ${differsFromNote(each)})`).join(" OR ")})`;

/** Ends each conflict whose note equals its losing version again, as after a Restore. */
export function forgetSettledConflicts(tx: Transaction): Promise<void> {
  return tx.sql.run(
    `DELETE FROM earlier_versions AS version WHERE lost_conflict = 1
     AND EXISTS (SELECT 1 FROM notes WHERE notes.id = note_id AND NOT ${WOULD_CHANGE})`,
  );
}

/** Equal for versions that restore to the same thing. */
export const VERSION_CONTENT = `json_array(parts,
  ${FIELDS.map(({ field, column }) => `iif(${holds(field)}, version.${column}, NULL)`)})`;

interface VersionRow extends Content {
  id: number;
  parts: string;
  replaced_at: number;
  lost: number;
}

/** The versions that differ from the note as it is now, each once, the last replaced first. */
export async function selectEarlierVersions(
  sql: SqlReader,
  noteId: string,
): Promise<EarlierVersion[]> {
  const rows = await sql.all<VersionRow>(
    `SELECT max(version.id) AS id, parts, replaced_at, sum(lost_conflict) AS lost,
            ${FIELDS.map(({ field, column }) => `version.${column} AS ${field}`)}
     FROM earlier_versions AS version CROSS JOIN notes ON notes.id = note_id
     WHERE note_id = ? AND ${WOULD_CHANGE} GROUP BY ${VERSION_CONTENT} ORDER BY 1 DESC`,
    [noteId],
  );
  return rows.map(({ parts, replaced_at, lost, ...content }) => ({
    ...content,
    noteId,
    parts: JSON.parse(parts),
    replacedAt: toInstant(replaced_at),
    lostConflict: lost > 0,
  }));
}
