import { concatBytes } from "@noble/hashes/utils.js";
import { encodeText } from "../text/utf8";
import type { Bytes } from "./cryptography";
import { Refusal } from "./http-parser";
import { encodeMessage } from "./messages";

/** A phone turns each write into base64, so a large reply would hold the screen and the memory. */
export const PIECE_BYTES = 256 * 1024;

const STATUS_TEXT = {
  200: "OK",
  400: "Bad Request",
  403: "Forbidden",
  404: "Not Found",
  409: "Conflict",
  413: "Content Too Large",
  429: "Too Many Requests",
  500: "Internal Server Error",
  503: "Service Unavailable",
} as const;

export interface HttpReply {
  status: keyof typeof STATUS_TEXT;
  type: "application/json" | "application/octet-stream";
  body: Bytes;
}

export function jsonReply(message: object, status: HttpReply["status"] = 200): HttpReply {
  return { status, type: "application/json", body: encodeMessage(message) };
}

export function errorReply(error: unknown): HttpReply {
  return error instanceof Refusal
    ? jsonReply({ error: error.message, ...error.details }, error.status)
    : jsonReply({ error: "The host failed." }, 500);
}

/** The reply as it is sent, in one piece or more. `origin` is that of the page which may read it. */
export function serialize({ status, type, body }: HttpReply, origin?: string): Uint8Array[] {
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_TEXT[status]}`,
    `Content-Type: ${type}`,
    `Content-Length: ${body.length}`,
    "Connection: close",
  ];
  if (origin !== undefined) {
    lines.push(
      `Access-Control-Allow-Origin: ${origin}`,
      "Access-Control-Allow-Methods: POST",
      "Access-Control-Allow-Headers: Content-Type",
    );
  }
  const head = encodeText(`${lines.join("\r\n")}\r\n\r\n`);
  const pieces: Uint8Array[] = [concatBytes(head, body.subarray(0, PIECE_BYTES))];
  for (let start = PIECE_BYTES; start < body.length; start += PIECE_BYTES) {
    pieces.push(body.subarray(start, start + PIECE_BYTES));
  }
  return pieces;
}
