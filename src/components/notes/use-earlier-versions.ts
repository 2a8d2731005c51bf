import { t } from "@lingui/core/macro";
import type { EarlierVersion } from "@/core/notes/earlier-version-rows";
import { dismissEarlierVersion, restoreEarlierVersion } from "@/core/notes/earlier-versions";
import { attempt } from "@/hooks/attempt";
import { useEarlierVersionsOf } from "@/hooks/queries/notes";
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
    restore: (version) => attempt("restore a version", () => restoreEarlierVersion(store, version)),
    async dismiss(version) {
      if (await confirmDismissal())
        await attempt("dismiss a version", () => dismissEarlierVersion(store, version));
    },
  };
}
