import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button, IconButton } from "@/components/ui/button";
import { Message } from "@/components/ui/message";
import { Notice } from "@/components/ui/notice";
import { closeForRescue, setRescueNews, useRescue } from "@/stores/rescue-store";

function Rescued({ notes, texts }: { notes: number; texts: number }): ReactElement {
  const navigation = useNavigation();

  function showTexts(): void {
    setRescueNews(null);
    navigation.navigate("Deleted");
  }

  return (
    <View className="flex-1">
      <Message kind="label">
        {plural(notes, {
          one: "# note was rescued. Import or Sync brings back any others.",
          other: "# notes were rescued. Import or Sync brings back any others.",
        })}
      </Message>
      {texts > 0 && (
        <Button
          look="text"
          label={plural(texts, { one: "Show # rescued text", other: "Show # rescued texts" })}
          className="-ml-3 self-start"
          onPress={showTexts}
        />
      )}
    </View>
  );
}

export function RescueNews(): ReactElement | null {
  const { t } = useLingui();
  const news = useRescue((state) => state.news);
  if (news === null) return null;
  return (
    <Notice>
      {news === "damaged" ? (
        <>
          <Message kind="label" className="flex-1">
            {t`Your library is damaged, but its readable notes can be rescued.`}
          </Message>
          <Button look="text" label={t`Rescue`} onPress={closeForRescue} />
        </>
      ) : (
        <Rescued {...news} />
      )}
      <IconButton label={t`Dismiss`} icon={X} tone="faint" onPress={() => setRescueNews(null)} />
    </Notice>
  );
}
