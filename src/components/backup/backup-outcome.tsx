import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";
import { useBringInFile } from "@/components/importers/use-pick-file";
import { Button, IconButton } from "@/components/ui/button";
import { Message } from "@/components/ui/message";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import type { ImportSummary } from "@/core/backup/import-notes";
import { restoreFromFile, takeFileLabels } from "@/core/backup/take-from-file";
import { attempt, attemptWithUndo } from "@/hooks/attempt";
import { useFileDifferences } from "@/hooks/queries/backup";
import { useWaiting } from "@/hooks/use-waiting";
import { changedCount } from "@/lib/phrases";
import { useNoteStore } from "@/providers/library-provider";
import { ask } from "@/stores/question-store";
import { type BackupState, forgetBackupResult, useBackupState } from "./backup-store";
import { describeFileProblem, describeOutcome } from "./phrases";

interface NextStepProps {
  reason: string;
  action: string;
  onPress(): void | Promise<void>;
}

function NextStep({ reason, action, onPress }: NextStepProps): ReactElement {
  const [waiting, run] = useWaiting();
  return (
    <View className="gap-1.5">
      <Text kind="hint">{reason}</Text>
      <View className="flex-row items-center gap-3">
        <Button
          look="tonal"
          label={action}
          className="min-h-11 shrink"
          disabled={waiting}
          onPress={() => run(async () => onPress())}
        />
        {waiting && <Spinner />}
      </View>
    </View>
  );
}

/** The conflicts that an import made, and what its file can still give back. */
function AfterImport({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useLingui();
  const store = useNoteStore();
  const navigation = useNavigation();
  const { conflicts } = summary;
  const { deletedHere: deleted, otherLabels } = useFileDifferences() ?? summary;
  const [restored, setRestored] = useState(0);

  async function restore(): Promise<void> {
    const count = await attempt("restore from a file", (onProgress) =>
      restoreFromFile(store, onProgress),
    );
    if (count) setRestored(count);
  }

  async function takeLabels(): Promise<void> {
    const question = {
      title: plural(otherLabels, { one: "Change # note?", other: "Change # notes?" }),
      detail: t`Each gets back the type and source that it had when the file was exported.`,
      action: t`Use the file’s labels`,
    };
    if (otherLabels > 1 && !(await ask(question))) return;
    await attemptWithUndo(
      "take a file's labels",
      (onProgress) => takeFileLabels(store, onProgress),
      changedCount,
    );
  }

  return (
    <>
      {conflicts > 0 && (
        <NextStep
          reason={plural(conflicts, {
            one: "# note was also changed here. Both versions are kept.",
            other: "# notes were also changed here. Both versions of each are kept.",
          })}
          action={t`Show conflicts`}
          onPress={() => navigation.navigate("Conflicts")}
        />
      )}
      {deleted > 0 && (
        <NextStep
          reason={plural(deleted, {
            one: "# note in this file was deleted here.",
            other: "# notes in this file were deleted here.",
          })}
          action={t`Restore`}
          onPress={restore}
        />
      )}
      {restored > 0 && (
        <Message kind="hint">
          {plural(restored, { one: "# deleted note is back.", other: "# deleted notes are back." })}
        </Message>
      )}
      {otherLabels > 0 && (
        <NextStep
          reason={plural(otherLabels, {
            one: "# note has another type or source in this file.",
            other: "# notes have another type or source in this file.",
          })}
          action={t`Use the file’s labels`}
          onPress={takeLabels}
        />
      )}
    </>
  );
}

function AfterRefusal({
  problem,
  otherAppFile,
}: BackupState & { status: "refused" }): ReactElement {
  const { t } = useLingui();
  const bringIn = useBringInFile();
  if (!otherAppFile) return <Text kind="hint">{describeFileProblem(problem)}</Text>;
  return (
    <NextStep
      reason={t`It looks like another app’s file.`}
      action={t`Bring in notes from this file`}
      onPress={() => {
        forgetBackupResult();
        return bringIn(otherAppFile);
      }}
    />
  );
}

function Outcome(): ReactElement | null {
  const { t } = useLingui();
  const state = useBackupState();
  const outcome = describeOutcome(state);
  if (outcome === null) return null;
  return (
    <View className="max-h-[70%] flex-row border-outline border-t bg-card pr-1">
      <ScrollView contentContainerClassName="gap-3 py-3.5 pl-4">
        {state.status === "imported" ? (
          <>
            <Message kind="label">{outcome}</Message>
            <AfterImport summary={state.summary} />
          </>
        ) : (
          <Message kind="error">{outcome}</Message>
        )}
        {state.status === "refused" && <AfterRefusal {...state} />}
      </ScrollView>
      <IconButton label={t`Dismiss`} icon={X} tone="faint" onPress={forgetBackupResult} />
    </View>
  );
}

/** How the last export or import ended. It lies below Settings' page, so it is always in view. */
export function BackupOutcome(): ReactElement {
  const { i18n } = useLingui();
  // The outcome is memoized as text, which a new language must not inherit.
  return <Outcome key={i18n.locale} />;
}
