import { useLingui } from "@lingui/react/macro";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Check from "lucide-react-native/icons/check";
import Hourglass from "lucide-react-native/icons/hourglass";
import { type ReactElement, useEffect, useState } from "react";
import { Message } from "@/components/ui/message";
import { Page } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { asksForLocalNetwork, watchMobileData } from "@/platform/wifi";
import { ConflictLinks } from "./conflict-links";
import { JoinForm } from "./join-form";
import { StatusCard } from "./status-card";
import { describeFailure, describeJoinResult } from "./sync-phrases";
import { isJoining, useJoin } from "./use-join";

/** Names what, on this phone, can hide a host that is on the same Wi-Fi. */
function UnreachableHint(): ReactElement | null {
  const { t } = useLingui();
  const [usesMobileData, setUsesMobileData] = useState(false);
  useEffect(() => watchMobileData(setUsesMobileData), []);
  if (usesMobileData) {
    return (
      <Text kind="hint">{t`This phone is using mobile data, as it does when the Wi-Fi has no internet. Turn mobile data off, then sync again.`}</Text>
    );
  }
  if (asksForLocalNetwork) {
    return (
      <Text kind="hint">{t`Also check that this app is allowed under Settings › Privacy & Security › Local Network.`}</Text>
    );
  }
  return null;
}

export function JoinPanel(): ReactElement {
  const { t } = useLingui();
  const { state, join, forgetOutcome } = useJoin();
  return (
    <Page>
      <Text kind="hint">{t`On the other device, open Sync and choose Host.`}</Text>
      <JoinForm
        busy={isJoining(state)}
        codeIsWrong={state.status === "failed" && state.failure.problem === "wrong-code"}
        onJoin={join}
        onInvalid={forgetOutcome}
      />
      {state.status === "connecting" && <StatusCard icon={Hourglass} label={t`Connecting…`} />}
      {state.status === "connected" && <StatusCard icon={ArrowLeftRight} label={t`Connected`} />}
      {state.status === "failed" && (
        <Message kind="error">{describeFailure(state.failure)}</Message>
      )}
      {state.status === "failed" && state.failure.problem === "unreachable" && <UnreachableHint />}
      {state.status === "done" && (
        <>
          <StatusCard icon={Check} label={describeJoinResult(state.result)} />
          <ConflictLinks {...state.result} />
        </>
      )}
    </Page>
  );
}
