import { concatBytes } from "@noble/hashes/utils.js";
import { writeRecords } from "../backup/write-records";
import type { OnProgress } from "../library/progress";
import { selectTypes } from "../library/type-rows";
import { UNSEEN_CONDITION, type Unseen, unseenParams } from "../merge/changes";
import type { SqlReader } from "../storage/sql";
import { encodeText } from "../text/utf8";
import type { Bytes } from "./cryptography";
import { MAX_SYNC_MEGABYTES, SyncError } from "./sync-error";

export const MAX_SYNC_BYTES = MAX_SYNC_MEGABYTES * 2 ** 20;
/** The least that a note's JSON takes beside its text, its labels and its device. */
const BYTES_PER_NOTE = 186;

/** At least how large a message with the unseen notes is. It reads no text. */
export async function bytesToSend(sql: SqlReader, unseen: Unseen): Promise<number> {
  const [row] = await sql.all<{ bytes: number }>(
    `SELECT total(${BYTES_PER_NOTE} + octet_length(stamp_by) +
                  iif(deleted, 0, octet_length(body) + octet_length(source) + octet_length(type_id))) AS bytes
     FROM notes LEFT JOIN note_texts USING (seq) WHERE ${UNSEEN_CONDITION}`,
    unseenParams(unseen),
  );
  return row?.bytes ?? 0;
}

/** Refuses what is plainly too much for one message. */
export async function checkFits(sql: SqlReader, unseen: Unseen): Promise<void> {
  if ((await bytesToSend(sql, unseen)) > MAX_SYNC_BYTES) throw new SyncError("too-large");
}

/** A message with `fields` and the unseen records. Only its bytes are ever held all at once. */
export async function encodeChanges(
  sql: SqlReader,
  fields: object,
  unseen: Unseen,
  onProgress?: OnProgress,
): Promise<Bytes> {
  const condition = { text: UNSEEN_CONDITION, params: unseenParams(unseen) };
  const types = await selectTypes(sql, `WHERE ${condition.text}`, condition.params);
  const pieces: Bytes[] = [];
  let size = 0;
  function collect(text: string): void {
    const piece = encodeText(text);
    size += piece.length;
    if (size > MAX_SYNC_BYTES) throw new SyncError("too-large");
    pieces.push(piece);
  }
  await writeRecords(sql, { head: { ...fields, types }, condition }, collect, onProgress);
  return concatBytes(...pieces) as Bytes;
}
