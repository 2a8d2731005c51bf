import type { Bytes, Cryptography } from "./cryptography";
import { Refusal } from "./http-parser";
import {
  decodeMessage,
  PROTOCOL_VERSION,
  pairSchema,
  updateNeeded,
  versionSchema,
} from "./messages";
import { type Seal, startPairing } from "./sealing";
import { SyncError } from "./sync-error";

/**
 * The time that a pairing takes depends a little on the code and the id. So only a few can be timed
 * under one code, and none twice.
 */
export const MAX_PAIRINGS = 50;

/** The pairings that one start of the host has answered. */
export class HostPairings {
  /** Null for a pairing that has ended, whose id stays taken. */
  private readonly seals = new Map<string, Seal | null>();

  constructor(
    private readonly cryptography: Cryptography,
    private readonly code: string,
  ) {}

  /** Gives the reply to a `/pair`. */
  begin(body: Bytes): object {
    const { version } = decodeMessage(versionSchema, body);
    if (version !== PROTOCOL_VERSION) throw new SyncError(updateNeeded(version));
    const request = decodeMessage(pairSchema, body);
    const id = request.pairing.toLowerCase();
    if (this.seals.has(id)) throw new Refusal(400, "That pairing id has been used.");
    if (this.seals.size >= MAX_PAIRINGS) throw new SyncError("too-many-pairings");
    // The id is used up before the share is checked, since an invalid share can be timed too.
    this.end(id);
    const { share, finish } = startPairing(this.cryptography, "host", this.code, id);
    this.seals.set(id, finish(request.share));
    return { version, share };
  }

  sealOf(id: string): Seal {
    const seal = this.seals.get(id);
    if (!seal) throw new Refusal(400, "No such pairing.");
    return seal;
  }

  end(id: string): void {
    this.seals.set(id, null);
  }
}
