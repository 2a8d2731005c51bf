import { t } from "@lingui/core/macro";
import { showSnack } from "@/lib/snackbar";
import { appVersion, feedbackRecipient } from "@/platform/app-config";
import { draftMail } from "@/platform/mail";

export function writeFeedback(): void {
  const version = appVersion();
  draftMail({
    recipient: feedbackRecipient(),
    subject: t`Feedback on Note Capture Review ${version}`,
    body: `\n\n${t`Version ${version}`}`,
  }).catch(() => showSnack(t`No mail app could be opened. Set one up, then try again.`));
}
