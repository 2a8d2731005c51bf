/** For the command line. The screens have translated messages of their own. */
const DESCRIPTIONS = {
  unreachable: "Device not reachable. Check both are on the same Wi-Fi.",
  "wrong-code": "Pairing code incorrect",
  "bad-reply": "Something answered, but not as a host that knows the code would.",
  interrupted: "The connection was lost. Sync again to finish.",
  "too-large": "There is more to send than the host accepts.",
  "host-failed": "The host could not save.",
  "still-different": "The libraries still differ, as when one is edited during the sync.",
};

export type SyncProblem = keyof typeof DESCRIPTIONS;

export class SyncError extends Error {
  constructor(readonly problem: SyncProblem) {
    super(DESCRIPTIONS[problem]);
  }
}

/** Reads what a host sent. The cause is dropped, since a parser's message can quote a note. */
export async function orBadReply<Reply>(read: () => Reply | Promise<Reply>): Promise<Reply> {
  try {
    return await read();
  } catch {
    throw new SyncError("bad-reply");
  }
}
