import { checkRecords } from "../library/check-records";
import type { NoteStore } from "../library/note-store";
import { type OnProgress, progressBetween } from "../library/progress";
import { EVERYTHING, selectChanges } from "../merge/changes";
import { updateChecksum } from "../merge/checksum";
import { countChanged, mergeRecords } from "../merge/merge";
import type { Bytes } from "./cryptography";
import {
  decodeMessage,
  encodeMessage,
  type HelloReply,
  helloReplySchema,
  type MessagePath,
  type SyncReply,
  syncReplySchema,
} from "./messages";
import { selectMarks, selectOwnMark, unseenBy, writeMarks } from "./peers";
import { orBadReply, SyncError } from "./sync-error";

/** Carries one message to the host. `records` is how many may travel, in both directions. */
export type Call = (path: MessagePath, message: Bytes, records: number) => Promise<Bytes>;

export interface SyncResult {
  received: number;
  sent: number;
  conflicts: number;
  /** The ids of the notes whose version on this device lost a conflict. */
  lostHere: string[];
}

interface Joiner {
  store: NoteStore;
  code: string;
  call: Call;
  onProgress?: OnProgress | undefined;
}

async function greet({ store, code, call }: Joiner): Promise<HelloReply> {
  const reply = await call("/hello", encodeMessage({ code, deviceId: store.deviceId }), 0);
  return orBadReply(() => decodeMessage(helloReplySchema, reply));
}

async function readSyncReply(bytes: Bytes, onProgress: OnProgress): Promise<SyncReply> {
  const reply = decodeMessage(syncReplySchema, bytes);
  return { ...reply, ...(await checkRecords(reply, onProgress)) };
}

/** One request and its reply, added to `result`. Tells whether both libraries are now equal. */
async function round(
  { store, code, call, onProgress }: Joiner,
  host: HelloReply,
  result: SyncResult,
  everything: boolean,
): Promise<boolean> {
  const peerId = host.deviceId;
  const { marks, changes, until } = await store.read(async (sql) => ({
    marks: await selectMarks(sql, peerId),
    changes: await selectChanges(
      sql,
      everything || host.since === null ? EVERYTHING : { since: host.since, peerId },
    ),
    until: await selectOwnMark(sql),
  }));
  const since = marks?.receivedUntil ?? null;
  const request = { code, deviceId: store.deviceId, since, until, everything, ...changes };
  await onProgress?.(0.1);

  const bytes = await call("/sync", encodeMessage(request), changes.notes.length + host.records);
  const reply = await orBadReply(() =>
    readSyncReply(bytes, progressBetween(onProgress, 0.4, 0.55)),
  );

  const sentUntil = marks?.sentUntil ?? null;
  const from = unseenBy(peerId, everything ? sentUntil : host.since, sentUntil);
  const { merged, checksum } = await store.write(async (tx) => {
    const merged = await mergeRecords(tx, reply, {
      from,
      onProgress: progressBetween(onProgress, 0.55, 1),
    });
    await writeMarks(tx.sql, peerId, { receivedUntil: reply.until, sentUntil: until });
    return { merged, checksum: await updateChecksum(tx) };
  });
  result.received += countChanged(merged);
  result.sent += reply.accepted;
  // After a lost reply, the host has counted its conflicts already and only this side sees them.
  result.conflicts += Math.max(reply.conflicts, merged.lostHere.length);
  result.lostHere = result.lostHere.concat(merged.lostHere);
  return checksum === reply.checksum;
}

/** The joiner's half of a sync, over any carrier. It resolves only once both sides are equal. */
export async function exchange(joiner: Joiner): Promise<SyncResult> {
  let host = await greet(joiner);
  if (host.deviceId === joiner.store.deviceId) {
    await joiner.store.renewDeviceId();
    host = await greet(joiner);
  }
  const result: SyncResult = { received: 0, sent: 0, conflicts: 0, lostHere: [] };
  const equal =
    (await round(joiner, host, result, false)) || (await round(joiner, host, result, true));
  if (!equal) throw new SyncError("still-different");
  return result;
}
