import { useLingui } from "@lingui/react/macro";
import { reloadAppAsync } from "expo";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { CopyProblemsButton } from "@/components/problems/copy-problems-button";
import { RescueScreen } from "@/components/rescue/rescue-screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { describeCause } from "@/lib/failures";
import type { OpenFailure } from "@/providers/open-library";

export function OpenFailureScreen(failure: OpenFailure): ReactElement {
  const { t } = useLingui();
  if (failure.reason === "damaged") return <RescueScreen file={failure.file} />;
  const reason = failure.reason === "failed" ? describeCause(failure.cause) : "";
  const { title, hint } = {
    elsewhere: {
      title: t`The app is open elsewhere`,
      hint: t`Your notes can be open in one tab at a time. Close the other tab, then retry.`,
    },
    newer: {
      title: t`A newer version wrote these notes`,
      hint: t`Update the app to open them. Nothing has been changed or removed.`,
    },
    failed: {
      title: t`Your notes could not be opened`,
      hint: t`Nothing has been changed or removed. ${reason}`,
    },
  }[failure.reason];
  return (
    <Screen>
      <EmptyState isHeading icon={TriangleAlert} title={title} hint={hint}>
        <Button label={t`Retry`} onPress={() => void reloadAppAsync()} />
        {failure.reason === "failed" && <CopyProblemsButton />}
      </EmptyState>
    </Screen>
  );
}
