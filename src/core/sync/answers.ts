import { lastSeq } from "../library/note-rows";
import type { NoteStore } from "../library/note-store";
import { selectChanges } from "../merge/changes";
import { updateChecksum } from "../merge/checksum";
import { countChanged, type MergeResult, mergeRecords } from "../merge/merge";
import type { Hello, HelloReply, SyncReply, SyncRequest } from "./messages";
import { selectMarks, selectOwnMark, unseenBy, writeMarks } from "./peers";

export function answerHello(store: NoteStore, { deviceId }: Hello): Promise<HelloReply> {
  return store.read(async (sql) => {
    const marks = await selectMarks(sql, deviceId);
    const since = marks?.receivedUntil ?? null;
    return { deviceId: store.deviceId, since, records: await lastSeq(sql) };
  });
}

/** The host's half of an exchange, in one transaction. */
export function answerSync(
  store: NoteStore,
  request: SyncRequest,
): Promise<{ reply: SyncReply; merged: MergeResult }> {
  const peerId = request.deviceId;
  return store.write(async (tx) => {
    const marks = await selectMarks(tx.sql, peerId);
    const from = unseenBy(peerId, request.since, marks?.sentUntil ?? request.since);
    const merged = await mergeRecords(tx, request, { from });

    const whole = request.everything || request.since === null;
    const changes = await selectChanges(
      tx.sql,
      whole ? { since: null, peerId, lostBefore: tx.changedAt } : from,
    );
    const until = await selectOwnMark(tx.sql);
    await writeMarks(tx.sql, peerId, { receivedUntil: request.until, sentUntil: until });
    const reply = {
      deviceId: tx.deviceId,
      ...changes,
      until,
      checksum: await updateChecksum(tx),
      accepted: countChanged(merged),
      conflicts: merged.conflicts,
    };
    return { reply, merged };
  });
}
