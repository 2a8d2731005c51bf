import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { Icon } from "@/components/ui/icon";
import { Touch } from "@/components/ui/touch";

export function NewNoteButton(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();

  return (
    <Touch
      aria-label={t`New note`}
      className="absolute right-4 bottom-4 size-15 items-center justify-center rounded-2xl bg-accent"
      style={{ boxShadow: "0 2px 8px #00000033" }}
      onPress={() => navigation.navigate("New")}
    >
      <Icon glyph={Plus} tone="onAccent" size={28} />
    </Touch>
  );
}
