import { t } from "@lingui/core/macro";
import type { FileProblem } from "@/core/backup/export-file";

function badRecord({ record, position, field }: FileProblem & { kind: "bad-record" }): string {
  const entry = record === "note" ? t`Note ${position}` : t`Type ${position}`;
  return field === null
    ? t`${entry} is not a record.`
    : t`${entry}: “${field}” is missing or not valid.`;
}

/** The line under "This file is not a valid notes export". */
export function describeFileProblem(problem: FileProblem): string {
  switch (problem.kind) {
    case "cut-short":
      return t`It was cut short. Copy or download it again, or make a new export.`;
    case "oversized":
      return t`Part of it is far larger than a note can be.`;
    case "not-utf8":
      return t`It is not UTF-8 text. If an editor saved it, save it again as UTF-8.`;
    case "not-json":
      return t`It is not JSON, or it was cut short.`;
    case "not-an-export":
      return t`It has no “format” of “notes-export”. Choose a file that Export made.`;
    case "newer-version": {
      const { version } = problem;
      return t`It has a newer version (${version}). Update the app to import it.`;
    }
    case "bad-field": {
      const { field } = problem;
      return t`Its “${field}” is missing or not valid.`;
    }
    case "bad-record":
      return badRecord(problem);
  }
}
