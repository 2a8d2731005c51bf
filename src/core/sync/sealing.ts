import { hkdf } from "@noble/hashes/hkdf.js";
import { sha512 } from "@noble/hashes/sha2.js";
import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import { z } from "zod";
import { encodeText } from "../text/utf8";
import { startCpace } from "./cpace";
import type { Bytes, Cryptography } from "./cryptography";
import type { MessagePath } from "./messages";

type Side = "joiner" | "host";

export const pairReplySchema = z.object({ share: z.hex().length(64) });
/** `pairing` is CPace's session id, and names the pairing in the requests that follow. */
export const pairSchema = pairReplySchema.extend({ pairing: z.hex().length(32) });

/** One side's end of a pairing. Each message opens once, in its turn, on its path. */
export interface Seal {
  encrypt(path: MessagePath, message: Bytes): Promise<Bytes>;
  decrypt(path: MessagePath, sealed: Bytes): Promise<Bytes>;
}

export interface Pairing {
  share: string;
  /** Throws on an invalid share. A wrong code shows only when the first message does not open. */
  finish(otherShare: string): Seal;
}

export function newPairingId(cryptography: Cryptography): string {
  return bytesToHex(cryptography.randomBytes(16));
}

function sealWith(cryptography: Cryptography, side: Side, sessionKey: Uint8Array): Seal {
  const keyOf = (sender: Side): Bytes =>
    Uint8Array.from(hkdf(sha512, sessionKey, undefined, encodeText(`from ${sender}`), 32));
  const sendingKey = keyOf(side);
  const receivingKey = keyOf(side === "host" ? "joiner" : "host");
  let sent = 0;
  let received = 0;
  return {
    encrypt: (path, message) =>
      cryptography.encrypt(sendingKey, message, encodeText(`${sent++} ${path}`)),
    decrypt: (path, sealed) =>
      cryptography.decrypt(receivingKey, sealed, encodeText(`${received++} ${path}`)),
  };
}

export function startPairing(
  cryptography: Cryptography,
  side: Side,
  code: string,
  pairingId: string,
): Pairing {
  const party = startCpace(
    side === "joiner" ? "initiator" : "responder",
    {
      password: encodeText(code),
      channel: encodeText("notes-sync 1"),
      session: hexToBytes(pairingId),
      initiatorData: encodeText("joiner"),
      responderData: encodeText("host"),
    },
    cryptography.randomBytes(32),
  );
  return {
    share: bytesToHex(party.share),
    finish: (otherShare) => sealWith(cryptography, side, party.finish(hexToBytes(otherShare))),
  };
}
