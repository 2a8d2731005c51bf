import { t } from "@lingui/core/macro";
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
    case "export-failed":
      return t`Could not export. ${reason}`;
    case "import-failed":
      return t`Could not import, and nothing changed. ${reason}`;
    default:
      return null;
  }
}
