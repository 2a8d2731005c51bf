import { writeLastCopy } from "../backup/last-copy";
import { type OnProgress, progressBetween } from "../library/progress";
import { toInstant } from "../library/records";
import { lastChangedAt } from "../library/transaction";
import { EVERYTHING } from "../merge/changes";
import { countUnhashed, updateChecksum } from "../merge/checksum";
import { countChanged, type MergeResult, mergeRecords } from "../merge/merge";
import type { NoteStore } from "../note-store";
import type { Bytes } from "./cryptography";
import type { Hello, HelloReply, SyncRequest } from "./messages";
import { selectLastExchange, unseenBy, writeLastExchange } from "./peers";
import { bytesToSend, checkFits, encodeChanges } from "./record-messages";

/** Hashing a note for the checksum gets as much time as sending this many bytes. */
const BYTES_PER_HASH = 20;

export async function answerHello(
  store: NoteStore,
  { deviceId, has, received }: Hello,
): Promise<HelloReply> {
  // A reply can be lost, so this device's notes count as copied only on the joiner's word.
  if (received) {
    await store.write(async (tx) => {
      const last = await selectLastExchange(tx.sql, deviceId);
      if (received === last?.sentUntil) await writeLastCopy(tx, "sync", Date.parse(received));
    });
  }
  return store.read(async (sql) => {
    const last = await selectLastExchange(sql, deviceId);
    const since = last?.receivedUntil ?? null;
    const [file] = await sql.all<{ size: number }>(
      "SELECT page_count * page_size AS size FROM pragma_page_count, pragma_page_size",
    );
    const toSend = unseenBy(deviceId, has?.[store.deviceId] ?? null, last?.sentUntil ?? null);
    const size =
      (await bytesToSend(sql, toSend.since === null ? EVERYTHING : toSend)) +
      (await countUnhashed(sql)) * BYTES_PER_HASH;
    return { deviceId: store.deviceId, since, size, wholeSize: file?.size ?? 0 };
  });
}

/** The host's half of an exchange, in one transaction. `onWriting` follows the reply. */
export function answerSync(
  store: NoteStore,
  request: SyncRequest,
  onWriting?: OnProgress,
): Promise<{ reply: Bytes; merged: MergeResult }> {
  const peerId = request.deviceId;
  const whole = request.everything || request.since === null;
  return store.write(
    async (tx) => {
      const last = await selectLastExchange(tx.sql, peerId);
      const from = unseenBy(peerId, request.since, last?.sentUntil ?? request.since);
      const toSend = whole ? { since: null, peerId, lostBefore: tx.changedAt } : from;
      await checkFits(tx.sql, toSend);
      const merged = await mergeRecords(tx, request, { from });

      store.startSending();
      const until = toInstant(await lastChangedAt(tx.sql));
      await writeLastExchange(tx.sql, peerId, { receivedUntil: request.until, sentUntil: until });
      const fields = {
        deviceId: tx.deviceId,
        until,
        checksum: await updateChecksum(tx, progressBetween(onWriting, 0, 0.5)),
        accepted: countChanged(merged),
        conflicts: merged.conflicts,
      };
      const reply = await encodeChanges(tx.sql, fields, toSend, progressBetween(onWriting, 0.5, 1));
      return { reply, merged };
    },
    whole ? "largeTransaction" : "transaction",
  );
}
