import { t } from "@lingui/core/macro";
import { useState } from "react";
import type { EarlierVersion } from "@/core/library/earlier-version-rows";
import {
  dismissConflicts,
  dismissEarlierVersion,
  restoreEarlierVersion,
} from "@/core/notes/earlier-versions";
import { attempt } from "@/hooks/attempt";
import { useLastVersionId } from "@/hooks/queries/conflicts";
import { useEarlierVersionsOf } from "@/hooks/queries/notes";
import { useWaiting } from "@/hooks/use-waiting";
import { showSnack } from "@/lib/snackbar";
import { useNoteStore } from "@/providers/library-provider";
import { ask } from "@/stores/question-store";

interface EarlierVersions {
  versions: EarlierVersion[];
  /** The version whose Restore or Dismiss has not ended. No other can start meanwhile. */
  waitingId: number | null;
  restore(version: EarlierVersion): Promise<void>;
  dismiss(version: EarlierVersion): Promise<void>;
}

function confirmDismissal(): Promise<boolean> {
  return ask({
    title: t`Dismiss this earlier version?`,
    detail: t`The text is erased from this device. This cannot be undone.`,
    action: t`Dismiss`,
    destructive: true,
  });
}

export function useEarlierVersions(noteId: string): EarlierVersions {
  const store = useNoteStore();
  const versions = useEarlierVersionsOf(noteId);
  const [waitingId, setWaitingId] = useState<number | null>(null);

  async function run(place: string, id: number, command: () => Promise<void>): Promise<void> {
    setWaitingId(id);
    await attempt(place, command);
    setWaitingId(null);
  }

  return {
    versions: versions ?? [],
    waitingId,
    restore: (version) =>
      run("restore a version", version.id, async () => {
        await restoreEarlierVersion(store, version);
        showSnack(t`Version restored`);
      }),
    async dismiss(version) {
      if (await confirmDismissal())
        await run("dismiss a version", version.id, () => dismissEarlierVersion(store, version));
    },
  };
}

export function useDismissConflicts(): { isWaiting: boolean; dismissAll(): void } {
  const store = useNoteStore();
  const lastVersionId = useLastVersionId();
  const [isWaiting, run] = useWaiting();
  async function askAndDismiss(): Promise<void> {
    const confirmed = await ask({
      title: t`Dismiss every version that lost?`,
      detail: t`The notes stay as they are now. This cannot be undone.`,
      action: t`Dismiss all`,
      destructive: true,
    });
    if (!confirmed) return;
    await attempt("dismiss conflicts", () => dismissConflicts(store, lastVersionId));
  }
  return { isWaiting, dismissAll: () => run(askAndDismiss) };
}
