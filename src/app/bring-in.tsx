import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import Check from "lucide-react-native/icons/check";
import FileInput from "lucide-react-native/icons/file-input";
import FileX from "lucide-react-native/icons/file-x";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { goTo, useBringIn } from "@/components/importers/bring-in-store";
import { FilePreview } from "@/components/importers/file-preview";
import { describeReadableFiles, describeRefusal } from "@/components/importers/phrases";
import { describeAdded, useAddNotes } from "@/components/importers/use-add-notes";
import { usePickFile } from "@/components/importers/use-pick-file";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Header, Page, Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { openQuestion } from "@/core/importers/preview";
import { describeCause } from "@/lib/failures";
import type { ScreenProps } from "@/lib/routes";
import { clearFilters } from "@/stores/list-store";

function Step({ navigation }: Pick<ScreenProps<"BringIn">, "navigation">): ReactElement {
  const { t } = useLingui();
  const state = useBringIn();
  const pickFile = usePickFile();
  const { busy, add, undo } = useAddNotes();
  const choose = <Button look="tonal" label={t`Choose a file`} onPress={pickFile} />;

  function showNotes(): void {
    clearFilters();
    navigation.popTo("Notes");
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
      const hint = "cause" in state ? describeCause(state.cause) : describeRefusal(state.refusal);
      return (
        <View role="alert" className="flex-1">
          <EmptyState
            icon={FileX}
            title={t`Could not read this file. Nothing was changed.`}
            hint={hint}
          >
            {choose}
          </EmptyState>
        </View>
      );
    }
    case "preview": {
      const question = openQuestion(state.preview);
      const isReady = state.preview.notes.length > 0 && !question;
      return (
        <>
          <Page>
            <FilePreview {...state} />
          </Page>
          <View className="gap-2 border-hairline border-t px-4 py-2">
            {question && (
              <Text kind="label" className="text-center">
                {question === "text-column"
                  ? t`Which column holds the notes? Choose it under “Text”.`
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
      const deleted = plural(summary.deletedHere, {
        one: "# note in this file was deleted here, and stays deleted.",
        other: "# notes in this file were deleted here, and stay deleted.",
      });
      return (
        <View role="status" aria-live="polite" className="flex-1">
          <EmptyState
            icon={Check}
            title={describeAdded(summary)}
            hint={summary.deletedHere > 0 ? deleted : undefined}
          >
            <Button label={t`Show notes`} disabled={busy} onPress={showNotes} />
            {summary.added + summary.updated > 0 && (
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
