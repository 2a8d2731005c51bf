import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import Shuffle from "lucide-react-native/icons/shuffle";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { BAR_TEXT_GROWTH, Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import { requestListTop, searchFor } from "@/stores/list-store";

export function NotesHeader(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap items-center justify-end pr-1">
      <Touch
        accessibilityHint={t`Goes to the top of the list`}
        android_ripple={null}
        className="min-h-13 grow justify-center pl-4"
        onPress={requestListTop}
      >
        <Text
          kind="title"
          role="heading"
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          className="text-xl"
        >
          {t`Notes`}
        </Text>
      </Touch>
      <View className="flex-row">
        <IconButton label={t`Search`} icon={Search} onPress={() => searchFor("")} />
        <IconButton
          label={t`Random review`}
          icon={Shuffle}
          onPress={() => navigation.navigate("Review")}
        />
        <IconButton
          label={t`Sync`}
          icon={MonitorSmartphone}
          onPress={() => navigation.navigate("Sync")}
        />
        <IconButton
          label={t`Settings`}
          icon={Settings}
          onPress={() => navigation.navigate("Settings")}
        />
      </View>
    </View>
  );
}
