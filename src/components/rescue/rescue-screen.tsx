import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Message } from "@/components/ui/message";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { Cause } from "@/core/problems/cause";
import { countLiveNotes } from "@/core/rescue/rescue";
import { describeCause } from "@/lib/failures";
import { paintProgress } from "@/lib/paint-progress";
import { saveDatabaseFile } from "@/platform/database-files";
import { recordProblem } from "@/platform/problem-log";
import { LIBRARY_FILE } from "@/platform/sqlite";
import {
  type Found,
  fillFreshLibrary,
  NOTHING_FOUND,
  readDamagedFile,
  setLibraryAside,
} from "@/providers/damaged-library";
import { reopenLibrary } from "@/stores/rescue-store";

/** Shown in place of the app while the library is closed. `file` is its own, or one set aside. */
export function RescueScreen({ file }: { file: string }): ReactElement {
  const { t } = useLingui();
  // A rescue can fail after it has renamed the file.
  const [name, setName] = useState(file);
  const [found, setFound] = useState<Found>();
  const [step, setStep] = useState<"looking" | "rescuing" | null>("looking");
  const [done, setDone] = useState(0);
  const [isSaved, setSaved] = useState<boolean>();
  const [failure, setFailure] = useState<Cause>();
  const isOwnFile = file === LIBRARY_FILE;
  const count = found ? countLiveNotes(found) : 0;
  const texts = found?.texts.length ?? 0;

  useEffect(() => {
    void readDamagedFile(file, paintProgress(setDone))
      .then(setFound, (error) => setFailure(recordProblem("read a damaged library", error)))
      .then(() => setStep(null));
  }, [file]);

  async function rescue(records: Found): Promise<void> {
    const setAside = name === LIBRARY_FILE ? await setLibraryAside() : name;
    setName(setAside);
    const waiting = await fillFreshLibrary(setAside, records, paintProgress(setDone));
    reopenLibrary(records === NOTHING_FOUND ? null : { notes: count, texts: waiting });
  }

  function startWith(records: Found): void {
    setStep("rescuing");
    setDone(0);
    setFailure(undefined);
    rescue(records).catch((error) => {
      setFailure(recordProblem("rescue a library", error));
      setStep(null);
    });
  }

  function save(): void {
    setFailure(undefined);
    setSaved(undefined);
    saveDatabaseFile(name).then(setSaved, (error) =>
      setFailure(recordProblem("save a damaged file", error)),
    );
  }

  return (
    <Screen>
      <EmptyState
        isHeading
        icon={LifeBuoy}
        title={
          isOwnFile
            ? t`The file that holds your notes is damaged.`
            : t`Your library is empty, but a damaged file from before is still here.`
        }
        hint={
          isOwnFile
            ? t`A rescue copies every readable note into a fresh library. The damaged file is kept until you delete it in Settings.`
            : t`It holds your notes as they were then, including any that you have erased since.`
        }
      >
        {found && (
          <Message className="text-center">
            {plural(count, { one: "# note can be rescued.", other: "# notes can be rescued." })}
          </Message>
        )}
        {texts > 0 && (
          <Text kind="hint" className="text-center">
            {plural(texts, {
              one: "# more has lost everything but its text.",
              other: "# more have lost everything but their text.",
            })}
          </Text>
        )}
        {(step === "looking" || step === "rescuing") && (
          <View className="w-full max-w-80">
            <ProgressBar
              label={step === "looking" ? t`Looking for notes…` : t`Rescuing…`}
              done={done}
            />
          </View>
        )}
        {failure && (
          <Message kind="error" className="text-center">
            {describeCause(failure)}
          </Message>
        )}
        <Button
          label={found && count + texts === 0 ? t`Start a fresh library` : t`Rescue notes`}
          disabled={step !== null || !found}
          onPress={() => found && startWith(found)}
        />
        {!isOwnFile && (
          <Button
            look="text"
            label={t`Go on without it`}
            disabled={step !== null}
            onPress={() => startWith(NOTHING_FOUND)}
          />
        )}
        <Button
          look="text"
          label={t`Save the damaged file`}
          disabled={step !== null}
          onPress={save}
        />
        {isSaved !== undefined && (
          <Message kind="hint" className="text-center">
            {isSaved ? t`The file was saved.` : t`The file was not saved.`}
          </Message>
        )}
        {isOwnFile && (
          <Button
            look="plain"
            label={t`Retry`}
            disabled={step !== null}
            onPress={() => reopenLibrary()}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
