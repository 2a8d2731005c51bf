import { useLingui } from "@lingui/react/macro";
import Info from "lucide-react-native/icons/info";
import Mail from "lucide-react-native/icons/mail";
import Scale from "lucide-react-native/icons/scale";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { Group, Row } from "@/components/ui/group";
import { writeFeedback } from "@/hooks/write-feedback";
import { appVersion } from "@/platform/app-config";

export function AboutSection(): ReactElement {
  const { t } = useLingui();
  const version = appVersion();
  return (
    <Group label={t`About`}>
      <Row
        icon={Mail}
        label={t`Feedback`}
        detail={t`Opens your mail app. This app sends nothing itself.`}
        onPress={writeFeedback}
      />
      <Row icon={Info} label="Note Capture Review" detail={t`Version ${version}`} />
      <Row icon={Scale} label={t`Licence`} detail={t`Open source, under the MIT licence`} />
      <Row
        icon={ShieldCheck}
        label={t`Privacy`}
        detail={t`No account, no analytics, nothing collected. Your notes stay on this device until you sync or export them.`}
      />
    </Group>
  );
}
