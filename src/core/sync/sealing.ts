import { hkdf } from "@noble/hashes/hkdf.js";
import { sha512 } from "@noble/hashes/sha2.js";
import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import { encodeText } from "../text/utf8";
import { startCpace } from "./cpace";
import { ADDED_BYTES, type Bytes, type Cryptography } from "./cryptography";
import { type MessagePath, PROTOCOL_VERSION } from "./messages";

type Side = "joiner" | "host";

/** A message is sealed in parts, since Android copies each into a Java heap that is small. */
const PART_BYTES = 2 ** 20;

export function sealedSize(size: number): number {
  return size + ADDED_BYTES * Math.max(1, Math.ceil(size / PART_BYTES));
}

/** One side's end of a pairing. A message that is replayed, reordered or sent to another path fails. */
export interface Seal {
  /** Equal on both sides only if the codes are, so it tells a wrong code from a damaged message. */
  proof: string;
  /** Whether a message has been taken from the other side. */
  hasOpened(): boolean;
  encrypt(path: MessagePath, message: Bytes): Promise<Bytes>;
  decrypt(path: MessagePath, sealed: Bytes): Promise<Bytes>;
}

export interface Pairing {
  share: string;
  /** Throws on an invalid share. A wrong code shows only in the proof. */
  finish(otherShare: string): Seal;
}

export function newPairingId(cryptography: Cryptography): string {
  return bytesToHex(cryptography.randomBytes(16));
}

/** Converts `whole` a part at a time. `growth` is the bytes that each part gains. */
async function convertParts(
  whole: Bytes,
  partSize: number,
  growth: number,
  convert: (part: Bytes, index: number) => Promise<Bytes>,
): Promise<Bytes> {
  const count = Math.max(1, Math.ceil(whole.length / partSize));
  const result = new Uint8Array(whole.length + count * growth);
  for (let index = 0; index < count; index++) {
    // A copy, since a native module may take a view for the whole of its buffer.
    const part = whole.slice(index * partSize, (index + 1) * partSize);
    result.set(await convert(part, index), index * (partSize + growth));
  }
  return result;
}

function sealWith(cryptography: Cryptography, side: Side, sessionKey: Uint8Array): Seal {
  const derive = (purpose: string): Bytes =>
    Uint8Array.from(hkdf(sha512, sessionKey, undefined, encodeText(purpose), 32));
  const sendingKey = derive(`from ${side}`);
  const receivingKey = derive(`from ${side === "host" ? "joiner" : "host"}`);
  let sent = 0;
  let received = 0;
  return {
    proof: bytesToHex(derive("proof")),
    hasOpened: () => received > 0,
    encrypt(path, message) {
      const name = `${sent++} ${path} ${sealedSize(message.length)}`;
      return convertParts(message, PART_BYTES, ADDED_BYTES, (part, index) =>
        cryptography.encrypt(sendingKey, part, encodeText(`${name} ${index}`)),
      );
    },
    decrypt(path, sealed) {
      const name = `${received++} ${path} ${sealed.length}`;
      return convertParts(sealed, PART_BYTES + ADDED_BYTES, -ADDED_BYTES, (part, index) =>
        cryptography.decrypt(receivingKey, part, encodeText(`${name} ${index}`)),
      );
    },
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
      channel: encodeText(`notes-sync ${PROTOCOL_VERSION}`),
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
