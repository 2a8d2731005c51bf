import { writeLastCopy } from "../backup/last-copy";
import { isUnreadable, readRecords } from "../backup/read-records";
import { fileInMemory } from "../files/picked-file";
import { type OnProgress, progressBetween } from "../library/progress";
import { toInstant } from "../library/records";
import { lastChangedAt } from "../library/transaction";
import { EVERYTHING } from "../merge/changes";
import { updateChecksum } from "../merge/checksum";
import { countChanged, mergeRecords } from "../merge/merge";
import type { NoteStore } from "../note-store";
import type { Bytes } from "./cryptography";
import {
  decodeMessage,
  encodeMessage,
  type HelloReply,
  helloReplySchema,
  type MessagePath,
  syncReplySchema,
} from "./messages";
import { selectLastExchange, selectReceived, unseenBy, writeLastExchange } from "./peers";
import { checkFits, encodeChanges, MAX_SYNC_BYTES } from "./record-messages";
import { orBadReply, SyncError } from "./sync-error";

/** Carries one message to the host. `mostBytes` may travel, in both directions together. */
export type Call = (path: MessagePath, message: Bytes, mostBytes: number) => Promise<Bytes>;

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
  const has = await store.read(selectReceived);
  const reply = await call("/hello", encodeMessage({ code, deviceId: store.deviceId, has }), 0);
  return orBadReply(() => decodeMessage(helloReplySchema, reply));
}

/** Tells the host that its notes have arrived. Without it the sync stands, but is no copy there. */
async function confirm({ store, code, call }: Joiner, host: HelloReply): Promise<void> {
  const received = (await store.read(selectLastExchange, host.deviceId))?.receivedUntil;
  const message = encodeMessage({ code, deviceId: store.deviceId, received });
  await call("/hello", message, 0).catch(() => undefined);
}

/** A round's progress once the request is written, once the reply has come, and once it is merged. */
const [WRITTEN, ANSWERED, MERGED] = [0.15, 0.4, 0.85];

/** One request and its reply, which update `host` and `result`. Tells if both libraries are now equal. */
async function round(
  { store, code, call, onProgress }: Joiner,
  host: HelloReply,
  result: SyncResult,
  everything: boolean,
): Promise<boolean> {
  const peerId = host.deviceId;
  const toSend = everything || host.since === null ? EVERYTHING : { since: host.since, peerId };
  const { last, until, request } = await store.read(async (sql) => {
    await checkFits(sql, toSend);
    const last = await selectLastExchange(sql, peerId);
    store.startSending();
    const [since, until] = [last?.receivedUntil ?? null, toInstant(await lastChangedAt(sql))];
    const fields = { code, deviceId: store.deviceId, since, until, everything };
    const onWriting = progressBetween(onProgress, 0, WRITTEN);
    return { last, until, request: await encodeChanges(sql, fields, toSend, onWriting) };
  });

  const replySize = Math.min(everything ? host.wholeSize : host.size, MAX_SYNC_BYTES);
  const [bytes] = await Promise.all([
    call("/sync", request, request.length + replySize),
    // While the host merges, so that only the reply's notes are left to hash afterwards.
    store.write((tx) => updateChecksum(tx, progressBetween(onProgress, WRITTEN, ANSWERED))),
  ]);
  const reply = await readRecords(fileInMemory(bytes), syncReplySchema, {
    onProgress: progressBetween(onProgress, ANSWERED, MERGED),
  });

  const sentUntil = last?.sentUntil ?? null;
  const from = unseenBy(peerId, everything ? sentUntil : host.since, sentUntil);
  const { merged, isEqual } = await store.write(async (tx) => {
    const merged = await mergeRecords(tx, reply, { from });
    await writeLastExchange(tx.sql, peerId, { receivedUntil: reply.until, sentUntil: until });
    const checksum = await updateChecksum(tx, progressBetween(onProgress, MERGED, 1));
    const isEqual = checksum === reply.checksum;
    await writeLastCopy(tx, "sync", isEqual ? await lastChangedAt(tx.sql) : Date.parse(until));
    return { merged, isEqual };
  });
  host.since = until;
  result.received += countChanged(merged);
  result.sent += reply.accepted;
  // After a lost reply, the host has counted its conflicts already and only this side sees them.
  result.conflicts += Math.max(reply.conflicts, merged.lostHere.length);
  result.lostHere = result.lostHere.concat(merged.lostHere);
  return isEqual;
}

/** The joiner's half of a sync, over any carrier. It resolves only once both sides are equal. */
export async function exchange(joiner: Joiner): Promise<SyncResult> {
  let host = await greet(joiner);
  if (host.deviceId === joiner.store.deviceId) {
    await joiner.store.renewDeviceId();
    host = await greet(joiner);
  }
  const result: SyncResult = { received: 0, sent: 0, conflicts: 0, lostHere: [] };
  await joiner.onProgress?.(0);
  try {
    // The second round takes what was written during the first. The third is for a device that
    // has lost records, as when it was put back from a backup.
    for (const everything of [false, false, true]) {
      if (!(await round(joiner, host, result, everything))) continue;
      await confirm(joiner, host);
      return result;
    }
  } catch (error) {
    throw isUnreadable(error) ? new SyncError("bad-reply") : error;
  }
  throw new SyncError("still-different");
}
