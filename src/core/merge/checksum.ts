import { type NoteRow, noteRowReader, toNote } from "../library/note-columns";
import { WITH_SEQS } from "../library/note-parts";
import type { OnProgress } from "../library/progress";
import { CONTENT_FIELDS, PARTS } from "../library/records";
import type { Transaction } from "../library/transaction";
import { hashText } from "../library/versions";
import { rowInserter } from "../storage/bulk";
import { inBatches } from "../storage/sql";
import { withoutDeletedText } from "./changes";

// The text's hash stands in for the text.
const selectRows = noteRowReader<{ seq: number; changed_at: number }>(
  ["seq", "changed_at"],
  "CAST(body_hash AS TEXT)",
);
const insertHashes = rowInserter("note_hashes", ["seq", "changed_at", "hash"]);

/** Hashes what devices share of a note. Of a deleted one, that is its id and the deletion's stamp. */
function versionHash(row: NoteRow): number {
  const note = withoutDeletedText(toNote(row));
  const { id, createdAt, updatedAt, deviceId, stamps } = note;
  const values = note.deleted ? [] : [createdAt, ...CONTENT_FIELDS.map((field) => note[field])];
  const times =
    stamps && PARTS.map((part) => [stamps[part]?.at, stamps[part]?.by, stamps[part]?.carried]);
  return hashText(JSON.stringify([id, updatedAt, deviceId, values, times]));
}

/**
 * Equal on two devices that hold the same version of every record. Notes are hashed here and not
 * as they are written, so that saving, importing and bulk changes do not pay for it.
 */
export async function updateChecksum(
  { sql }: Transaction,
  onProgress?: OnProgress,
): Promise<string> {
  const [changed] = await sql.all<{ seqs: string }>(
    `SELECT json_group_array(seq) AS seqs FROM notes
     WHERE changed_at > (SELECT coalesce(max(changed_at), -1) FROM note_hashes)`,
  );
  const changedSeqs: number[] = JSON.parse(changed?.seqs ?? "[]");
  let hashed = 0;
  for (const seqs of inBatches(changedSeqs)) {
    const rows = await selectRows(sql, `notes WHERE ${WITH_SEQS}`, [JSON.stringify(seqs)]);
    await insertHashes(
      sql,
      rows.map((row) => [row.seq, row.changed_at, versionHash(row)]),
    );
    hashed += seqs.length;
    await onProgress?.(hashed / changedSeqs.length);
  }
  const [row] = await sql.all<{ checksum: string }>(
    `SELECT (SELECT coalesce(sum(version_hash), 0) FROM types) || '-' ||
            (SELECT coalesce(sum(hash), 0) FROM note_hashes) AS checksum`,
  );
  return row?.checksum ?? "";
}
