import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { useWork } from "@/stores/work-store";
import { LIFT } from "./snackbar";

/** Shows the job that `withProgress` is running. */
export function WorkBar(): ReactElement | null {
  const { t } = useLingui();
  const work = useWork(({ jobs }) => jobs[0]);
  const bottom = useSafeAreaInsets().bottom + LIFT;
  if (!work) return null;
  return (
    <View
      className="absolute right-4 left-4 flex-row items-center gap-2 rounded-xl border border-outline bg-card py-2 pr-1 pl-4"
      style={{ bottom }}
    >
      <View className="flex-1">
        <ProgressBar label={work.label} done={work.done} />
      </View>
      <Button look="text" label={t`Cancel`} onPress={work.cancel} />
    </View>
  );
}
