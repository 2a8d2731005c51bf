import { t } from "@lingui/core/macro";
import {
  dismissEarlierVersion,
  type EarlierVersion,
  restoreEarlierVersion,
  selectEarlierVersions,
} from "@/core/notes/earlier-versions";
import { attempt } from "@/lib/snackbar";
import { useNoteStore } from "@/providers/library-provider";
import { ask } from "@/stores/question-store";
import { useLiveQuery } from "./use-live-query";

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
  const versions = useLiveQuery(noteId, () =>
    store.read((sql) => selectEarlierVersions(sql, noteId)),
  );
  return {
    versions: versions ?? [],
    restore: (version) => attempt(() => restoreEarlierVersion(store, version)),
    async dismiss(version) {
      if (await confirmDismissal()) await attempt(() => dismissEarlierVersion(store, version));
    },
  };
}
