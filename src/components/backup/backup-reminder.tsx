import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import { useIsReminderDue } from "@/hooks/queries/backup";
import { useNow } from "@/hooks/use-now";
import { updateSettings, useSettings } from "@/stores/settings-store";

export function BackupReminder(): ReactElement | null {
  const { t } = useLingui();
  const navigation = useNavigation();
  const dismissedAt = useSettings((settings) => settings.reminderDismissedAt);
  if (!useIsReminderDue(useNow(), dismissedAt)) return null;
  return (
    <View className="flex-row items-center pr-1">
      <Touch
        className="min-h-12 flex-1 justify-center pl-4"
        onPress={() => navigation.navigate("Settings")}
      >
        <Text kind="hint">
          {t`Many notes have no backup.`}{" "}
          <Text kind="hint" className="font-semibold text-accent-ink">{t`Export a backup`}</Text>
        </Text>
      </Touch>
      <IconButton
        label={t`Dismiss for a month`}
        icon={X}
        tone="faint"
        onPress={() => updateSettings({ reminderDismissedAt: Date.now() })}
      />
    </View>
  );
}
