// How a failure on the host travels as a status, and what the joiner makes of it.
import { z } from "zod";
import { CancelledError } from "../library/progress";
import { causeOf } from "../problems/cause";
import type { Bytes } from "./cryptography";
import { Refusal } from "./http-parser";
import {
  decodeMessage,
  PROTOCOL_VERSION,
  type RefusalDetails,
  refusalSchema,
  updateNeeded,
} from "./messages";
import { SyncError } from "./sync-error";

/** Reads a small request, and names at most the field that is wrong: a parser's words quote it. */
export function orMalformed<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    if (error instanceof Refusal || error instanceof SyncError) throw error;
    const field = error instanceof z.ZodError ? error.issues[0]?.path[0] : undefined;
    throw new Refusal(400, `Invalid ${String(field ?? "request")}.`);
  }
}

export function toRefusal(error: unknown): Refusal {
  if (error instanceof CancelledError) return new Refusal(503, "The host cancelled the sync.");
  if (!(error instanceof SyncError)) {
    return new Refusal(500, "The host could not save the notes.", { cause: causeOf(error) });
  }
  switch (error.problem) {
    case "update-this":
    case "update-other":
      return new Refusal(409, "The host speaks another version.", { version: PROTOCOL_VERSION });
    case "too-large":
      return new Refusal(413, error.message);
    case "too-many-pairings":
      return new Refusal(429, error.message);
    default:
      return new Refusal(400, error.message);
  }
}

function detailsIn(body: Bytes): RefusalDetails {
  try {
    return decodeMessage(refusalSchema, body);
  } catch {
    // Whatever answered is no host, and its status says all that is known.
    return {};
  }
}

/** `isPaired` is false for the reply to `/pair`, which may have come from anything. */
export function fromRefusal(status: number, body: Bytes, isPaired: boolean): SyncError {
  const { version, stopped, cause } = detailsIn(body);
  if (!isPaired) {
    if (status === 409 && version !== undefined) return new SyncError(updateNeeded(version));
    return new SyncError(status === 429 ? "too-many-pairings" : "bad-reply");
  }
  if (status === 403) return new SyncError(stopped ? "last-wrong-code" : "wrong-code");
  if (status === 413) return new SyncError("too-large");
  if (status === 500) return new SyncError("host-failed", { hostCause: cause });
  return new SyncError(status === 503 ? "interrupted" : "damaged");
}
