import { hashText } from "../library/hashes";
import { WITH_SEQS } from "../library/note-parts";
import type { OnProgress } from "../library/progress";
import { inSteps } from "../library/progress";
import { CONTENT, CONTENT_FIELDS, PARTS, type Part, STAMP_COLUMNS } from "../library/records";
import type { Transaction } from "../library/transaction";
import { rowInserter } from "../storage/bulk";
import { type SqlReader, selectList } from "../storage/sql";

const SHARED_STAMP = "stamp_at || stamp_by";

function stampSql(part: Part): string {
  const own = STAMP_COLUMNS[part];
  return `iif(${own} IS NULL, ${SHARED_STAMP}, concat(${own}->>'at', ${own}->>'by', ${own}->>'carried'))`;
}

/** What a live note's hash covers, besides its stamps. */
export const HASHED_COLUMNS = [
  "id",
  "created_at",
  ...CONTENT_FIELDS.map((field) => (field === "body" ? "body_hash" : CONTENT[field].column)),
];

/**
 * What devices share of a note, as one line. Of a deleted note that is its id and the deletion's
 * stamp. SQLite writes the line, which is four times as quick as reading the notes out.
 */
const VERSION = `iif(deleted, id || ${stampSql("deleted")}, concat_ws(' ', ${HASHED_COLUMNS},
  iif(coalesce(${Object.values(STAMP_COLUMNS)}) IS NULL, ${SHARED_STAMP}, concat(${PARTS.map(stampSql)}))))`;

const insertHashes = rowInserter("note_hashes", ["seq", "changed_at", "hash"]);

const UNHASHED = "notes WHERE changed_at > (SELECT coalesce(max(changed_at), -1) FROM note_hashes)";

/** How many notes the next checksum has to read. */
export async function countUnhashed(sql: SqlReader): Promise<number> {
  const [row] = await sql.all<{ notes: number }>(`SELECT count(*) AS notes FROM ${UNHASHED}`);
  return row?.notes ?? 0;
}

/**
 * Equal on two devices that hold the same version of every record. Notes are hashed here and not
 * as they are written, so that saving, importing and bulk changes do not pay for it.
 */
export async function updateChecksum(
  { sql }: Transaction,
  onProgress?: OnProgress,
): Promise<string> {
  for await (const seqs of inSteps(await selectList(sql, "seq", UNHASHED), onProgress)) {
    const rows = await selectList<[number, number, string]>(
      sql,
      `json_array(seq, changed_at, ${VERSION})`,
      `notes WHERE ${WITH_SEQS}`,
      [JSON.stringify(seqs)],
    );
    await insertHashes(
      sql,
      rows.map(([seq, changedAt, version]) => [seq, changedAt, hashText(version)]),
    );
  }
  const [row] = await sql.all<{ checksum: string }>(
    `SELECT (SELECT coalesce(sum(version_hash), 0) FROM types) || '-' ||
            (SELECT coalesce(sum(hash), 0) FROM note_hashes) AS checksum`,
  );
  return row?.checksum ?? "";
}
