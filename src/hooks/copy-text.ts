import { t } from "@lingui/core/macro";
import { setStringAsync } from "expo-clipboard";
import { showSnack } from "@/lib/snackbar";

export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  showSnack(copied ? t`Copied` : t`Could not copy`);
}
