import { useLingui } from "@lingui/react/macro";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { Draft } from "@/core/capture/drafts";
import { LIMITS } from "@/core/library/records";
import type { Cause } from "@/core/problems/cause";
import { countCharacters, tidy } from "@/core/text/characters";
import { useDuplicate } from "@/hooks/queries/notes";
import { describeCause } from "@/lib/failures";
import { bodyTooLong } from "@/lib/phrases";
import { useDrafts } from "@/stores/drafts-store";

const COUNT_FROM = LIMITS.body * 0.9;

interface BodyHintsProps {
  draft: Draft;
  /** The body as of the last pause in typing. */
  restingBody: string;
  notice?: string;
  failure: Cause | null;
}

export function BodyHints({ draft, restingBody, notice, failure }: BodyHintsProps): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const body = tidy(draft.fields.body);
  const duplicate = useDuplicate(draft.id, restingBody);
  const count = countCharacters(body);
  const storeFailure = useDrafts((drafts) => drafts.storeFailure);
  const cause = failure ?? storeFailure;
  const reason = cause && describeCause(cause);
  const tooLong = bodyTooLong(body);
  return (
    <View className="px-4">
      {duplicate?.of === draft.fields.body && (
        <View className="-mr-3 flex-row items-center">
          <Text kind="hint" aria-live="polite" className="flex-1">
            {t`You already have this note.`}
          </Text>
          <Button
            look="text"
            label={t`Open`}
            onPress={() => navigation.dispatch(StackActions.push("Note", { id: duplicate.id }))}
          />
        </View>
      )}
      {notice && (
        <Text kind="hint" role="status" className="pb-2">
          {notice}
        </Text>
      )}
      {reason && (
        <Text kind="error" className="pb-2">
          {failure
            ? t`Could not save. Your text is still here. ${reason}`
            : t`Could not save a draft, so keep the app open. ${reason}`}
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
