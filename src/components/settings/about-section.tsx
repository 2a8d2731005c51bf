import { t } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import Info from "lucide-react-native/icons/info";
import Mail from "lucide-react-native/icons/mail";
import Scale from "lucide-react-native/icons/scale";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { Group, Row } from "@/components/ui/group";
import { showSnack } from "@/lib/snackbar";
import { appVersion, feedbackRecipient } from "@/platform/app-config";
import { draftMail } from "@/platform/mail";

function writeFeedback(): void {
  const version = appVersion();
  draftMail({
    recipient: feedbackRecipient(),
    subject: t`Feedback on Note Capture Review ${version}`,
    body: `\n\n${t`Version ${version}`}`,
  }).catch(() => showSnack(t`No mail app could be opened. Set one up, then try again.`));
}

export function AboutSection(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const version = appVersion();
  return (
    <Group label={t`About`}>
      <Row
        icon={Mail}
        label={t`Feedback`}
        detail={t`Opens your mail app. This app sends nothing itself.`}
        onPress={writeFeedback}
      />
      <Row
        icon={TriangleAlert}
        label={t`Recent problems`}
        detail={t`What went wrong lately, without any of your text`}
        onPress={() => navigation.navigate("Problems")}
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
