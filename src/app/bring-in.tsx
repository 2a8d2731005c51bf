import { useLingui } from "@lingui/react/macro";
import Check from "lucide-react-native/icons/check";
import FileInput from "lucide-react-native/icons/file-input";
import FileX from "lucide-react-native/icons/file-x";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { useBackupActions } from "@/components/backup/use-backup-actions";
import { type BringIn, goTo, useBringIn } from "@/components/importers/bring-in-store";
import { FilePreview } from "@/components/importers/file-preview";
import {
  describeAdded,
  describeAddedDetails,
  describeReadableFiles,
  describeRefusal,
} from "@/components/importers/phrases";
import { useAddNotes } from "@/components/importers/use-add-notes";
import { usePickFile } from "@/components/importers/use-pick-file";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Header, Page, Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { PickedFile } from "@/core/files/picked-file";
import type { AddedSummary } from "@/core/importers/add-notes";
import { openQuestion } from "@/core/importers/preview";
import { describeCause } from "@/lib/failures";
import type { ScreenProps } from "@/lib/routes";
import { useAnnouncement } from "@/platform/announce";
import { clearFilters } from "@/stores/list-store";

/** A link can open Sync over this screen, and after a sync the Undo is no longer on offer. */
function useCanUndo(summary: AddedSummary | undefined): boolean {
  const [synced, setSynced] = useState<AddedSummary>();
  useEffect(() => summary?.whenUntrue(() => setSynced(summary)), [summary]);
  return summary !== synced;
}

/** What a step has to tell, for a screen reader too. */
function newsOf(state: BringIn): string | undefined {
  if (state.step === "refused") return describeRefusal(state.refusal);
  if (state.step === "failed") return describeCause(state.cause);
  return state.step === "added" ? describeAdded(state.summary) : undefined;
}

function Step({ navigation }: Pick<ScreenProps<"BringIn">, "navigation">): ReactElement {
  const { t } = useLingui();
  const state = useBringIn();
  const pickFile = usePickFile();
  const { busy, add, undo } = useAddNotes();
  const { importPicked } = useBackupActions();
  const canUndo = useCanUndo(state.step === "added" ? state.summary : undefined);
  const news = newsOf(state);
  useAnnouncement(news);
  const choose = <Button look="tonal" label={t`Choose a file`} onPress={pickFile} />;

  function showNotes(): void {
    clearFilters();
    navigation.popTo("Notes");
  }

  function importInstead(file: PickedFile): void {
    void importPicked(file);
    navigation.popTo("Settings");
  }

  switch (state.step) {
    case "none":
      return (
        <EmptyState
          icon={FileInput}
          title={t`Notes from another app`}
          hint={describeReadableFiles()}
        >
          {choose}
        </EmptyState>
      );
    case "reading":
      return (
        <Page>
          <ProgressBar label={t`Reading the file…`} done={state.done} />
          <Button look="text" label={t`Cancel`} onPress={() => navigation.goBack()} />
        </Page>
      );
    case "refused":
    case "failed": {
      const ownExport = "refusal" in state && state.refusal.kind === "own-export" && state.picked;
      return (
        <View role="alert" className="flex-1">
          <EmptyState
            icon={FileX}
            title={t`Could not read this file. Nothing was changed.`}
            hint={news}
          >
            {ownExport && (
              <Button label={t`Import this file`} onPress={() => importInstead(ownExport)} />
            )}
            {choose}
          </EmptyState>
        </View>
      );
    }
    case "preview": {
      const question = openQuestion(state.preview);
      const { added, updated } = state.outlook;
      const isReady = added + updated > 0 && !question && !state.isStale;
      return (
        <>
          <Page>
            <FilePreview {...state} />
          </Page>
          <View className="gap-2 border-hairline border-t px-4 py-2">
            {question && (
              <Text kind="label" className="text-center">
                {question === "text-column"
                  ? t`Choose the notes’ column under “Text”.`
                  : t`Does the day or the month come first? Choose under “Dates”.`}
              </Text>
            )}
            <Button label={t`Add notes`} disabled={busy || !isReady} onPress={() => add(state)} />
          </View>
        </>
      );
    }
    case "added": {
      const { summary, from } = state;
      return (
        <View role="status" aria-live="polite" className="flex-1">
          <EmptyState
            icon={Check}
            title={describeAdded(summary)}
            hint={describeAddedDetails(summary).join(" ") || undefined}
          >
            <Button label={t`Show notes`} disabled={busy} onPress={showNotes} />
            {canUndo && (
              <Button
                look="text"
                label={t`Undo`}
                disabled={busy}
                onPress={() => undo(summary, from)}
              />
            )}
          </EmptyState>
        </View>
      );
    }
  }
}

export function BringInScreen({ navigation }: ScreenProps<"BringIn">): ReactElement {
  const { t } = useLingui();
  // Leaving stops a reading, and frees the file's text.
  useEffect(
    () => navigation.addListener("beforeRemove", () => goTo({ step: "none" })),
    [navigation],
  );
  return (
    <Screen>
      <Header title={t`Bring in notes`} />
      <Step navigation={navigation} />
    </Screen>
  );
}
