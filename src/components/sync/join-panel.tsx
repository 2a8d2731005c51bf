import { useLingui } from "@lingui/react/macro";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Page } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { ConflictLinks } from "./conflict-links";
import { JoinForm } from "./join-form";
import { StatusCard } from "./status-card";
import { describeJoinProblem, describeJoinResult } from "./sync-phrases";
import { UnreachableHint } from "./unreachable-hint";
import { useJoin } from "./use-join";

export function JoinPanel(): ReactElement {
  const { t } = useLingui();
  const { state, join, cancel } = useJoin();
  const busy = state.status === "connecting" || state.status === "exchanging";
  return (
    <Page>
      <Text kind="hint">{t`On the other device, open Sync and choose Host.`}</Text>
      <JoinForm busy={busy} onJoin={join} />
      {busy && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            {state.status === "exchanging" ? (
              <ProgressBar label={t`Syncing…`} done={state.done} />
            ) : (
              <ProgressBar label={t`Connecting…`} done={0} />
            )}
          </View>
          <Button look="text" label={t`Cancel`} onPress={cancel} />
        </View>
      )}
      {state.status === "failed" && <Text kind="error">{describeJoinProblem(state.problem)}</Text>}
      {state.status === "failed" && state.problem === "unreachable" && <UnreachableHint />}
      {state.status === "done" && (
        <>
          <StatusCard icon={Check} label={describeJoinResult(state.result)} />
          <ConflictLinks {...state.result} />
        </>
      )}
    </Page>
  );
}
