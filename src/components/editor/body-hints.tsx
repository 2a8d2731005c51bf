import { useLingui } from "@lingui/react/macro";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Message } from "@/components/ui/message";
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

function DuplicateHint({ id, body }: { id: string; body: string }): ReactElement | null {
  const { t } = useLingui();
  const navigation = useNavigation();
  const duplicate = useDuplicate(id, body);
  if (!duplicate) return null;
  return (
    <View className="-mr-3 flex-row items-center">
      <Message kind="hint" className="flex-1">
        {t`You already have this note.`}
      </Message>
      <Button
        look="text"
        label={t`Open`}
        onPress={() => navigation.dispatch(StackActions.push("Note", { id: duplicate }))}
      />
    </View>
  );
}

export function BodyHints({ draft, restingBody, notice, failure }: BodyHintsProps): ReactElement {
  const { t, i18n } = useLingui();
  const body = tidy(draft.fields.body);
  const count = countCharacters(body);
  const storeFailure = useDrafts((drafts) => drafts.storeFailure);
  const cause = failure ?? storeFailure;
  const reason = cause && describeCause(cause);
  const tooLong = count >= COUNT_FROM && bodyTooLong(body);
  return (
    <View className="px-4">
      {body !== "" && restingBody === draft.fields.body && (
        <DuplicateHint id={draft.id} body={body} />
      )}
      {notice && (
        <Message kind="hint" className="pb-2">
          {notice}
        </Message>
      )}
      {reason && (
        <Message kind="error" className="pb-2">
          {failure
            ? t`Could not save. Your text is still here. ${reason}`
            : t`Could not save a draft, so keep the app open. ${reason}`}
        </Message>
      )}
      {count >= COUNT_FROM && (
        <View className="flex-row justify-end gap-3 pb-2">
          {tooLong && (
            <Message kind="error" className="flex-1">
              {tooLong}
            </Message>
          )}
          <Text kind="hint">{`${i18n.number(count)} / ${i18n.number(LIMITS.body)}`}</Text>
        </View>
      )}
    </View>
  );
}
