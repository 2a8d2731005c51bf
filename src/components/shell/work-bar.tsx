import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { useWork } from "@/stores/work-store";

/** Shows the job that `withProgress` is running. */
export function WorkBar(): ReactElement | null {
  const { t } = useLingui();
  const work = useWork(({ jobs }) => jobs[0]);
  if (!work) return null;
  return (
    <Notice>
      <View role="status" className="mr-2 flex-1">
        <ProgressBar label={work.label} done={work.done} />
      </View>
      <Button look="text" label={t`Cancel`} onPress={work.cancel} />
    </Notice>
  );
}
