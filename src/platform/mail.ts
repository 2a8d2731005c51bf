import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { Linking, Platform } from "react-native";

export interface Mail {
  /** "" leaves it for the person to fill in. */
  recipient: string;
  subject: string;
  body: string;
}

function mailtoLink({ recipient, subject, body }: Mail): string {
  const lines = body.replaceAll("\n", "\r\n");
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(lines)}`;
}

/** Hands a draft to a mail app. Rejects if there is none, which a browser never tells. */
export async function draftMail(mail: Mail): Promise<void> {
  const { recipient, subject, body } = mail;
  // The library's browser version writes each space as "+", which mail apps show as it is.
  if (Platform.OS !== "web" && (await isAvailableAsync())) {
    await composeAsync({ recipients: recipient ? [recipient] : [], subject, body });
  } else {
    await Linking.openURL(mailtoLink(mail));
  }
}
