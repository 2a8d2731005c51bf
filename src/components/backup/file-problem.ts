import { t } from "@lingui/core/macro";
import { type FileProblem, MAX_FILE_MEGABYTES } from "@/core/backup/export-file";

function badRecord({ record, position, field }: FileProblem & { kind: "bad-record" }): string {
  const entry = record === "note" ? t`Note ${position}` : t`Type ${position}`;
  return field === null
    ? t`${entry} is not a record.`
    : t`${entry}: “${field}” is missing or not valid.`;
}

/** The line under "This file is not a valid notes export". */
export function describeFileProblem(problem: FileProblem): string {
  switch (problem.kind) {
    case "too-large":
      return t`It is larger than ${MAX_FILE_MEGABYTES} MB.`;
    case "not-utf8":
      return t`It is not UTF-8 text. If an editor saved it, save it again as UTF-8.`;
    case "not-json":
      return t`It is not JSON, or it was cut short.`;
    case "not-an-export":
      return t`It is JSON, but its “format” is not “notes-export”.`;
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
