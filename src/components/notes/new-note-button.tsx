import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import type { GestureResponderEvent } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Touch } from "@/components/ui/touch";

export function NewNoteButton(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();

  function open(event?: GestureResponderEvent): void {
    // A browser changes screens at once, so the second click of a double click on Save lands here.
    const clicks = (event?.nativeEvent as { detail?: number } | undefined)?.detail ?? 1;
    if (clicks < 2) navigation.navigate("New");
  }

  return (
    <Touch
      aria-label={t`New note`}
      className="absolute right-4 bottom-4 size-15 items-center justify-center rounded-2xl bg-accent"
      style={{ boxShadow: "0 2px 8px #00000033" }}
      onPress={open}
    >
      <Icon glyph={Plus} tone="onAccent" size={28} />
    </Touch>
  );
}
