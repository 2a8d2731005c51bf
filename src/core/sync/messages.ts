import { z } from "zod";
import { recordListsSchema } from "../library/check-records";
import { deviceIdSchema, instantSchema } from "../library/records";
import type { Records } from "../merge/changes";
import { decodeText, encodeText } from "../text/utf8";
import type { Bytes } from "./cryptography";

export type MessagePath = "/hello" | "/sync";

const markSchema = instantSchema.nullable().default(null);
const countSchema = z.int().nonnegative();

export const helloSchema = z.object({ code: z.string(), deviceId: deviceIdSchema });

export const helloReplySchema = z.object({
  deviceId: deviceIdSchema,
  /** The joiner's mark up to which the host has its changes. */
  since: markSchema,
  /** How many notes the host holds, which the joiner's deadline allows for. */
  records: countSchema,
});

export const syncSchema = helloSchema.extend({
  ...recordListsSchema.shape,
  /** The host's mark up to which the joiner has its changes. */
  since: markSchema,
  until: markSchema,
  /** Asks for every record whatever `since` says, after two checksums differed. */
  everything: z.boolean().default(false),
});

export const syncReplySchema = recordListsSchema.extend({
  deviceId: deviceIdSchema,
  until: instantSchema,
  checksum: z.string(),
  accepted: countSchema,
  conflicts: countSchema,
});

export type Hello = z.output<typeof helloSchema>;
export type HelloReply = z.output<typeof helloReplySchema>;
export type SyncRequest = Omit<z.output<typeof syncSchema>, keyof Records> & Records;
export type SyncReply = Omit<z.output<typeof syncReplySchema>, keyof Records> & Records;

export function encodeMessage(message: object): Bytes {
  return encodeText(JSON.stringify(message));
}

export function decodeMessage<Message>(schema: z.ZodType<Message>, bytes: Bytes): Message {
  return schema.parse(JSON.parse(decodeText(bytes)));
}
