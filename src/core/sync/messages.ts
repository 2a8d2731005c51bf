import { z } from "zod";
import type { ArrivingRecords } from "../backup/read-records";
import { deviceIdSchema, instantSchema } from "../library/records";
import { CAUSES } from "../problems/cause";
import { decodeText, encodeText } from "../text/utf8";
import type { Bytes } from "./cryptography";

/** Raised whenever two versions of the app would misunderstand each other. */
export const PROTOCOL_VERSION = 3;
/** Of every message but those of `/sync`. */
export const MAX_SMALL_MESSAGE = 64 * 1024;

export type MessagePath = "/hello" | "/sync";

const changeTimeSchema = instantSchema.nullable().default(null);
const countSchema = z.int().nonnegative();

/** Read before the rest of a `/pair` or of its reply, which another version may shape otherwise. */
export const versionSchema = z.object({ version: z.int().default(1) });

export const pairReplySchema = z.object({ share: z.hex().length(64) });
/** `pairing` is CPace's session id, and names the pairing in the requests that follow. */
export const pairSchema = pairReplySchema.extend({ pairing: z.hex().length(32) });

const senderSchema = z.object({ code: z.string(), deviceId: deviceIdSchema });

export const helloSchema = senderSchema.extend({
  /** By device id, the change time up to which the joiner has that device's changes. */
  has: z.record(z.string(), changeTimeSchema).optional(),
  /** In the `/hello` that ends a sync: the `until` of the last reply that the joiner has saved. */
  received: instantSchema.optional(),
});

export const helloReplySchema = z.object({
  deviceId: deviceIdSchema,
  /** The joiner's change time up to which the host has its changes. */
  since: changeTimeSchema,
  /** The work of the host's reply, in bytes, which the joiner's deadline allows for. */
  size: countSchema,
  /** The same for a reply with every record: the size of the host's database. */
  wholeSize: countSchema,
});

/** The fields that stand beside the records. */
export const syncSchema = senderSchema.extend({
  /** The host's change time up to which the joiner has its changes. */
  since: changeTimeSchema,
  until: changeTimeSchema,
  /** Asks for every record whatever `since` says, after two checksums differed. */
  everything: z.boolean().default(false),
});

export const syncReplySchema = z.object({
  deviceId: deviceIdSchema,
  until: instantSchema,
  checksum: z.string(),
  accepted: countSchema,
  conflicts: countSchema,
});

/** What a refusal may say beside its `error`. It is not sealed, so it only chooses the wording. */
export const refusalSchema = z
  .object({ version: z.int(), stopped: z.boolean(), cause: z.enum(CAUSES).catch("unexpected") })
  .partial();

export type Hello = z.output<typeof helloSchema>;
export type HelloReply = z.output<typeof helloReplySchema>;
export type SyncRequest = z.output<typeof syncSchema> & ArrivingRecords;
export type RefusalDetails = z.output<typeof refusalSchema>;

export function encodeMessage(message: object): Bytes {
  return encodeText(JSON.stringify(message));
}

/** For the small messages. `record-messages.ts` has those that carry records. */
export function decodeMessage<Message>(schema: z.ZodType<Message>, bytes: Bytes): Message {
  if (bytes.length > MAX_SMALL_MESSAGE) throw new RangeError("The message is too large.");
  return schema.parse(JSON.parse(decodeText(bytes)));
}

/** Which device has to be updated, when the other one speaks `version`. */
export function updateNeeded(version: number): "update-this" | "update-other" {
  return version > PROTOCOL_VERSION ? "update-this" : "update-other";
}
