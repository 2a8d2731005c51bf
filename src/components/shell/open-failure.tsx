import { useLingui } from "@lingui/react/macro";
import { reloadAppAsync } from "expo";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { OpenFailure } from "@/providers/open-library";

export function OpenFailureScreen({ reason, detail }: OpenFailure): ReactElement {
  const { t } = useLingui();
  const { title, hint } = {
    elsewhere: {
      title: t`The app is open elsewhere`,
      hint: t`Your notes can be open in one tab at a time. Close the other tab, then retry.`,
    },
    newer: {
      title: t`A newer version wrote these notes`,
      hint: t`Update the app to open them. Nothing has been changed or removed.`,
    },
    unreadable: {
      title: t`Your notes could not be opened`,
      hint: t`Nothing has been changed or removed. Check that the device has free space, then retry.`,
    },
  }[reason];
  return (
    <Screen>
      <EmptyState icon={TriangleAlert} title={title} hint={hint}>
        <Button label={t`Retry`} onPress={() => void reloadAppAsync()} />
        {detail && (
          <Text kind="hint" selectable className="text-center text-xs">
            {detail}
          </Text>
        )}
      </EmptyState>
    </Screen>
  );
}
