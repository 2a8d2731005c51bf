import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { type ReactElement, useEffect, useState } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { Cause } from "@/core/problems/cause";
import { countLiveNotes } from "@/core/rescue/rescue";
import { describeCause } from "@/lib/failures";
import { saveDatabaseFile } from "@/platform/database-files";
import { recordProblem } from "@/platform/problem-log";
import { LIBRARY_FILE } from "@/platform/sqlite";
import { readRescuable, setLibraryAside } from "@/providers/damaged-library";
import { reopenLibrary } from "@/stores/rescue-store";

/** Shown in place of the app while a damaged library is closed. */
export function RescueScreen(): ReactElement {
  const { t } = useLingui();
  const [count, setCount] = useState<number>();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Cause>();

  useEffect(() => {
    readRescuable(LIBRARY_FILE).then(
      (records) => setCount(countLiveNotes(records)),
      (error) => setFailure(recordProblem("read a damaged library", error)),
    );
  }, []);

  function run(place: string, step: () => Promise<void>): void {
    setBusy(true);
    setFailure(undefined);
    step()
      .catch((error) => setFailure(recordProblem(place, error)))
      .finally(() => setBusy(false));
  }

  return (
    <Screen>
      <EmptyState
        isHeading
        icon={LifeBuoy}
        title={t`The file that holds your notes is damaged.`}
        hint={t`A rescue copies every readable note into a fresh library. The damaged file is kept until you delete it in Settings.`}
      >
        <Text role="status" className="text-center">
          {count === undefined
            ? !failure && t`Looking for notes…`
            : plural(count, { one: "# note can be rescued.", other: "# notes can be rescued." })}
        </Text>
        {failure && (
          <Text kind="error" className="text-center">
            {describeCause(failure)}
          </Text>
        )}
        <Button
          label={count === 0 ? t`Start a fresh library` : t`Rescue notes`}
          disabled={busy || count === undefined}
          onPress={() => run("set a library aside", () => setLibraryAside().then(reopenLibrary))}
        />
        <Button
          look="text"
          label={t`Save the damaged file`}
          disabled={busy}
          onPress={() => run("save a damaged library", () => saveDatabaseFile(LIBRARY_FILE))}
        />
        <Button look="plain" label={t`Retry`} disabled={busy} onPress={reopenLibrary} />
      </EmptyState>
    </Screen>
  );
}
