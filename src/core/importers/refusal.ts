/** A file at these limits fits a heap of 256 MB. Years of highlights are 4,000 entries in 2.5 MB. */
export const FILE_LIMITS = {
  zipGigabytes: 50,
  /** For a text file, and for the text unpacked from a zip. */
  textMegabytes: 40,
  /** A row is read in one go, with no pause for Cancel. A spreadsheet's cell holds 0.05 MB. */
  rowMegabytes: 4,
  entries: 100_000,
  /** Keep writes two files a note, and its attachments. */
  filesInZip: 600_000,
} as const;

export const MAX_TEXT_BYTES = FILE_LIMITS.textMegabytes * 2 ** 20;

export type Refusal =
  | {
      kind:
        | "empty"
        | "own-export"
        | "unknown"
        | "not-utf8"
        | "workbook"
        | "old-takeout"
        | "too-much-text"
        | "too-many-entries"
        | "zip-too-large"
        | "zip-too-many-files"
        | "zip-too-much-text"
        | "zip-damaged"
        | "zip-unsupported"
        | "zip-without-notes";
    }
  /** Rows count from 1, as a spreadsheet shows them. */
  | { kind: "bad-quotes" | "too-many-cells" | "row-too-long"; row: number };

export class RefusedFileError extends Error {
  constructor(readonly refusal: Refusal) {
    super(`The file was refused: ${JSON.stringify(refusal)}`);
  }
}

export function checkEntryCount(count: number): void {
  if (count > FILE_LIMITS.entries) throw new RefusedFileError({ kind: "too-many-entries" });
}
