import { CancelledError } from "../library/progress";
import { type Cause, causeOf } from "../problems/cause";

/** The largest message in either direction: about 290,000 ordinary notes. */
export const MAX_SYNC_MEGABYTES = 128;

/** For the command line. The screens have translated messages of their own. */
const DESCRIPTIONS = {
  unreachable: "Device not reachable. Check both are on the same Wi-Fi.",
  "cannot-listen": "This device could not host on this Wi-Fi.",
  "wrong-code": "Pairing code incorrect",
  "last-wrong-code":
    "Pairing code incorrect. That was the third try, so the host has stopped. Start it again for a new code.",
  "update-this": "The other device has a newer version of the app. Update it on this device.",
  "update-other": "The other device has an older version of the app. Update it there.",
  "too-many-pairings": "The host has had too many attempts to pair. Stop it and start it again.",
  "bad-reply": "The answer was damaged, or did not come from a host with this code.",
  damaged: "A message was damaged on its way. Nothing is lost: sync again to finish.",
  interrupted: "The sync was cut off. Nothing is lost: sync again to finish.",
  "too-large": `There is more than ${MAX_SYNC_MEGABYTES} MB to send, which is too much for a sync. Use Export and Import.`,
  "host-failed": "The host could not save.",
  "still-different": "Notes changed during the sync. Sync again to finish.",
};

export type SyncProblem = keyof typeof DESCRIPTIONS;

export const SYNC_PROBLEMS = Object.keys(DESCRIPTIONS) as SyncProblem[];

export class SyncError extends Error {
  override readonly name = "SyncError";
  /** Why the host could not save, as it says. */
  readonly hostCause: Cause | undefined;

  constructor(
    readonly problem: SyncProblem,
    { cause, hostCause }: { cause?: unknown; hostCause?: Cause | undefined } = {},
  ) {
    super(DESCRIPTIONS[problem], { cause });
    this.hostCause = hostCause;
  }
}

/** Why a sync did not finish, as this device sees it. `cause` says why a save failed. */
export interface SyncFailure {
  problem: SyncProblem | "save-failed" | "cancelled";
  cause?: Cause | undefined;
}

export function failureOf(error: unknown): SyncFailure {
  if (error instanceof SyncError) return { problem: error.problem, cause: error.hostCause };
  if (error instanceof CancelledError) return { problem: "cancelled" };
  return { problem: "save-failed", cause: causeOf(error) };
}

/** Reads what a host sent. The cause is dropped, since a parser's message can quote a note. */
export async function orBadReply<Reply>(read: () => Reply | Promise<Reply>): Promise<Reply> {
  try {
    return await read();
  } catch {
    throw new SyncError("bad-reply");
  }
}
