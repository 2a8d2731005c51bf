import { t } from "@lingui/core/macro";
import type { FileProblem } from "@/core/backup/export-file";
import { describeCause } from "@/lib/failures";
import type { BackupState } from "./backup-store";

/** How an export or an import ended, in one line. Null when there is nothing to say. */
export function describeOutcome(state: BackupState): string | null {
  const reason = "cause" in state ? describeCause(state.cause) : "";
  switch (state.status) {
    case "imported": {
      const { added, updated, skipped } = state.summary;
      return t`Import done: added ${added}, updated ${updated}, skipped ${skipped}`;
    }
    case "refused":
      return t`This file is not a valid notes export`;
    case "not-saved":
      return t`No file was saved. Tap Export again, and choose where to keep it.`;
    case "export-failed":
      return t`Could not export. ${reason}`;
    case "import-failed":
      return t`Could not import, and nothing changed. ${reason}`;
    default:
      return null;
  }
}

function badRecord({ record, position, field }: FileProblem & { kind: "bad-record" }): string {
  const entry = record === "note" ? t`Note ${position}` : t`Type ${position}`;
  return field === null
    ? t`${entry} cannot be read.`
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
      return t`It is not JSON, or it is damaged. Choose an .echonotes file that Export made.`;
    case "not-an-export":
      return t`It is another kind of file. Choose an .echonotes file that Export made.`;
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
