import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { Button, IconButton } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { closeForRescue, setRescueNews, useRescue } from "@/stores/rescue-store";

export function RescueNews(): ReactElement | null {
  const { t } = useLingui();
  const news = useRescue((state) => state.news);
  if (news === null) return null;
  return (
    <Notice>
      <Text kind="label" role="status" className="flex-1">
        {news === "damaged"
          ? t`Your library is damaged, but its readable notes can be rescued.`
          : plural(news, {
              one: "# note was rescued. Import or Sync brings back any others.",
              other: "# notes were rescued. Import or Sync brings back any others.",
            })}
      </Text>
      {news === "damaged" && <Button look="text" label={t`Rescue`} onPress={closeForRescue} />}
      <IconButton label={t`Dismiss`} icon={X} tone="faint" onPress={() => setRescueNews(null)} />
    </Notice>
  );
}
