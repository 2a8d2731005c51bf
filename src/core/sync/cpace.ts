// CPace over ristretto255 with SHA-512, in its initiator and responder form, as in
// draft-irtf-cfrg-cpace-21.
import { ristretto255, ristretto255_hasher } from "@noble/curves/ed25519.js";
import { bytesToNumberLE } from "@noble/curves/utils.js";
import { sha512 } from "@noble/hashes/sha2.js";
import { concatBytes } from "@noble/hashes/utils.js";
import { encodeText } from "../text/utf8";

const DOMAIN = "CPaceRistretto255";

export interface CpaceInputs {
  password: Uint8Array;
  channel: Uint8Array;
  session: Uint8Array;
  /** What each party binds to its share. */
  initiatorData: Uint8Array;
  responderData: Uint8Array;
}

export interface CpaceParty {
  share: Uint8Array;
  /** The session key. Throws when the other share is not a point, or is the neutral one. */
  finish(otherShare: Uint8Array): Uint8Array;
}

/** The draft's `lv_cat`. Its LEB128 lengths are single bytes below 128, which is all we need. */
function withLengths(...fields: Uint8Array[]): Uint8Array {
  if (fields.some((field) => field.length > 127))
    throw new RangeError("A CPace field is too long.");
  return concatBytes(...fields.flatMap((field) => [Uint8Array.of(field.length), field]));
}

function generatorHash({ password, channel, session }: CpaceInputs): Uint8Array {
  const start = withLengths(encodeText(DOMAIN), password);
  const padding = new Uint8Array(Math.max(0, sha512.blockLen - 1 - start.length));
  return sha512(concatBytes(start, withLengths(padding, channel, session)));
}

/** `random` is 32 fresh bytes, of which the low 252 bits become the secret scalar. */
export function startCpace(
  role: "initiator" | "responder",
  inputs: CpaceInputs,
  random: Uint8Array,
): CpaceParty {
  const generator = ristretto255_hasher.deriveToCurve?.(generatorHash(inputs));
  if (!generator) throw new Error("This version of @noble/curves cannot derive a point.");
  const scalar = bytesToNumberLE(random) & ((1n << 252n) - 1n);
  const share = generator.multiply(scalar).toBytes();
  return {
    share,
    finish(otherShare) {
      const secret = ristretto255.Point.fromBytes(otherShare).multiply(scalar);
      if (secret.is0()) throw new Error("The share is the neutral element.");
      const [first, second] = role === "initiator" ? [share, otherShare] : [otherShare, share];
      return sha512(
        withLengths(
          encodeText(`${DOMAIN}_ISK`),
          inputs.session,
          secret.toBytes(),
          first,
          inputs.initiatorData,
          second,
          inputs.responderData,
        ),
      );
    },
  };
}
