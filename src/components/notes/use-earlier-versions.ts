import { t } from "@lingui/core/macro";
import type { EarlierVersion } from "@/core/library/earlier-version-rows";
import {
  dismissConflicts,
  dismissEarlierVersion,
  restoreEarlierVersion,
} from "@/core/notes/earlier-versions";
import { attempt } from "@/hooks/attempt";
import { useEarlierVersionsOf } from "@/hooks/queries/notes";
import { showSnack } from "@/lib/snackbar";
import { useNoteStore } from "@/providers/library-provider";
import { ask } from "@/stores/question-store";

interface EarlierVersions {
  versions: EarlierVersion[];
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
  return {
    versions: versions ?? [],
    async restore(version) {
      await attempt("restore a version", async () => {
        await restoreEarlierVersion(store, version);
        showSnack(t`Version restored`);
      });
    },
    async dismiss(version) {
      if (await confirmDismissal())
        await attempt("dismiss a version", () => dismissEarlierVersion(store, version));
    },
  };
}

export function useDismissConflicts(): () => Promise<void> {
  const store = useNoteStore();
  return async () => {
    const confirmed = await ask({
      title: t`Dismiss every version that lost?`,
      detail: t`The notes stay as they are now. This cannot be undone.`,
      action: t`Dismiss all`,
      destructive: true,
    });
    if (confirmed) await attempt("dismiss conflicts", () => dismissConflicts(store));
  };
}
