import { z } from "zod";
import type { PickedFile } from "../files/picked-file";
import { checkRecords, InvalidRecordError, recordListsSchema } from "../library/check-records";
import type { OnProgress } from "../library/progress";
import { deviceIdSchema, instantSchema } from "../library/records";
import type { Records } from "../merge/changes";
import { decodeText } from "../text/utf8";

export const EXPORT_FORMAT = { format: "notes-export", version: 1 } as const;
export const MAX_FILE_MEGABYTES = 256;

export type FileProblem =
  | { kind: "too-large" | "not-utf8" | "not-json" | "not-an-export" }
  | { kind: "newer-version"; version: number }
  | { kind: "bad-field"; field: string }
  | ({ kind: "bad-record" } & Pick<InvalidRecordError, "record" | "position" | "field">);

export class InvalidExportError extends Error {
  constructor(readonly problem: FileProblem) {
    super(`This file is not a valid notes export\n${JSON.stringify(problem)}`);
  }
}

const formatSchema = z.object({
  format: z.literal(EXPORT_FORMAT.format),
  version: z.unknown().optional(),
});

const exportSchema = recordListsSchema.extend({
  version: z.literal(EXPORT_FORMAT.version),
  exportedAt: instantSchema,
  deviceId: deviceIdSchema,
});

function orRefuse<Result>(kind: "not-utf8" | "not-json", read: () => Result): Result {
  try {
    return read();
  } catch {
    // The parser's own message quotes the file.
    throw new InvalidExportError({ kind });
  }
}

async function readJson(file: PickedFile): Promise<unknown> {
  if (file.size > MAX_FILE_MEGABYTES * 2 ** 20) throw new InvalidExportError({ kind: "too-large" });
  const bytes = await file.read(0, file.size);
  const text = orRefuse("not-utf8", () => decodeText(bytes));
  return orRefuse("not-json", () => JSON.parse(text));
}

function checkEnvelope(json: unknown): z.output<typeof exportSchema> {
  const format = formatSchema.safeParse(json);
  if (!format.success) throw new InvalidExportError({ kind: "not-an-export" });
  const { version } = format.data;
  if (typeof version === "number" && version > EXPORT_FORMAT.version) {
    throw new InvalidExportError({ kind: "newer-version", version });
  }
  const envelope = exportSchema.safeParse(json);
  if (envelope.success) return envelope.data;
  throw new InvalidExportError({
    kind: "bad-field",
    field: String(envelope.error.issues[0]?.path[0]),
  });
}

/** Gives every record of a valid export, or throws an `InvalidExportError` with the cause. */
export async function readExport(file: PickedFile, onProgress?: OnProgress): Promise<Records> {
  try {
    return await checkRecords(checkEnvelope(await readJson(file)), onProgress);
  } catch (error) {
    if (!(error instanceof InvalidRecordError)) throw error;
    const { record, position, field } = error;
    throw new InvalidExportError({ kind: "bad-record", record, position, field });
  }
}
