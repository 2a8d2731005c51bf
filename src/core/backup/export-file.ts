import { z } from "zod";
import type { PickedFile } from "../files/picked-file";
import type { OnProgress } from "../library/progress";
import { deviceIdSchema, instantSchema } from "../library/records";
import { JsonError, type JsonProblem } from "./json-reader";
import {
  type ArrivingRecords,
  InvalidFieldError,
  InvalidRecordError,
  readRecords,
} from "./read-records";

export const EXPORT_FORMAT = { format: "notes-export", version: 1 } as const;

export type FileProblem =
  | { kind: Exclude<JsonProblem, "not-an-object"> | "not-an-export" }
  | { kind: "newer-version"; version: number }
  | { kind: "bad-field"; field: string }
  | ({ kind: "bad-record" } & Pick<InvalidRecordError, "record" | "position" | "field">);

export class InvalidExportError extends Error {
  constructor(readonly problem: FileProblem) {
    super(`This file is not a valid notes export\n${JSON.stringify(problem)}`);
  }
}

const exportSchema = z.object({
  format: z.literal(EXPORT_FORMAT.format),
  version: z.literal(EXPORT_FORMAT.version),
  exportedAt: instantSchema,
  deviceId: deviceIdSchema,
});

/** Comes before any other complaint, since another format or version has other rules. */
function checkFormat({ format, version }: Record<string, unknown>): void {
  if (format === undefined) return;
  if (format !== EXPORT_FORMAT.format) throw new InvalidExportError({ kind: "not-an-export" });
  if (typeof version === "number" && version > EXPORT_FORMAT.version) {
    throw new InvalidExportError({ kind: "newer-version", version });
  }
}

/** In any encoding, so that only an export is told to be saved as UTF-8, and never a photo. */
async function startsLikeJson(file: PickedFile): Promise<boolean> {
  const start = new TextDecoder().decode(await file.read(0, 200));
  return start.replace(/[\s\0\ufffd]/g, "").startsWith('{"');
}

async function problemOf(error: unknown, file: PickedFile): Promise<FileProblem | null> {
  if (error instanceof JsonError) {
    if (error.kind === "not-utf8" && !(await startsLikeJson(file)))
      return { kind: "not-an-export" };
    return { kind: error.kind === "not-an-object" ? "not-an-export" : error.kind };
  }
  if (error instanceof InvalidFieldError) {
    const { field } = error;
    return field === "format" ? { kind: "not-an-export" } : { kind: "bad-field", field };
  }
  if (!(error instanceof InvalidRecordError)) return null;
  const { record, position, field } = error;
  return { kind: "bad-record", record, position, field };
}

/**
 * Gives an export's records to `take`, which has to be all or nothing: a fault late in the file
 * shows only while it reads the notes. Any fault is thrown as an `InvalidExportError`.
 */
export async function readExport<Result>(
  file: PickedFile,
  take: (records: ArrivingRecords) => Promise<Result>,
  onProgress?: OnProgress,
): Promise<Result> {
  try {
    return await take(await readRecords(file, exportSchema, { onProgress, onField: checkFormat }));
  } catch (error) {
    const problem = await problemOf(error, file);
    throw problem ? new InvalidExportError(problem) : error;
  }
}
