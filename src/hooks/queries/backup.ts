import { useIsFocused } from "@react-navigation/native";
import { type BackupStatus, isReminderDue, selectBackupStatus } from "@/core/backup/last-copy";
import { type Differences, selectDifferences } from "@/core/backup/passed-over";
import { useLiveQuery, useRefreshedQuery } from "./use-live-query";

const HOUR = 3_600_000;

// An export or a sync may change no note, so these take what else should make them ask again.

export function useBackupStatus(jobStatus: string): BackupStatus | undefined {
  return useRefreshedQuery(selectBackupStatus, jobStatus);
}

export function useIsReminderDue(now: number, dismissedAt: number | null): boolean {
  const isDue = useRefreshedQuery(
    (sql) => isReminderDue(sql, now, dismissedAt),
    Math.floor(now / HOUR),
    dismissedAt,
    useIsFocused(),
  );
  return isDue ?? false;
}

export function useFileDifferences(): Differences | undefined {
  return useLiveQuery(selectDifferences);
}
