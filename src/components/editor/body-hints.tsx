import { useLingui } from "@lingui/react/macro";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { Draft } from "@/core/capture/drafts";
import { selectTwin } from "@/core/capture/save-draft";
import { LIMITS } from "@/core/notes/records";
import { countCharacters, tidy } from "@/core/text/characters";
import { useLiveQuery } from "@/hooks/use-live-query";
import { bodyTooLong } from "@/lib/phrases";

const COUNT_FROM = LIMITS.body * 0.9;

interface BodyHintsProps {
  draft: Draft;
  notice?: string;
  failed: boolean;
}

export function BodyHints({ draft, notice, failed }: BodyHintsProps): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const body = tidy(draft.fields.body);
  const twin = useLiveQuery(body, (store) => store.read((sql) => selectTwin(sql, draft.id, body)));
  const count = countCharacters(body);
  const tooLong = bodyTooLong(body);
  return (
    <View className="px-4">
      {twin?.body === body && (
        <View className="-mr-3 flex-row items-center">
          <Text kind="hint" aria-live="polite" className="flex-1">
            {t`You already have this note.`}
          </Text>
          <Button
            look="text"
            label={t`Open`}
            onPress={() => navigation.dispatch(StackActions.push("Note", { id: twin.id }))}
          />
        </View>
      )}
      {notice && (
        <Text kind="hint" role="status" className="pb-2">
          {notice}
        </Text>
      )}
      {failed && (
        <Text kind="error" className="pb-2">
          {t`Could not save. Your text is still here. Check that the device has free space, then try again.`}
        </Text>
      )}
      {count >= COUNT_FROM && (
        <View className="flex-row gap-3 pb-2">
          <Text kind="error" className="flex-1">
            {tooLong}
          </Text>
          <Text kind="hint">{`${i18n.number(count)} / ${i18n.number(LIMITS.body)}`}</Text>
        </View>
      )}
    </View>
  );
}
