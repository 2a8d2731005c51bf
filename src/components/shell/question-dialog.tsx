import { useLingui } from "@lingui/react/macro";
import * as AlertDialog from "@rn-primitives/alert-dialog";
import { type ReactElement, useEffect } from "react";
import { Keyboard, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useKeys } from "@/hooks/use-keys";
import { useCoverScreens } from "@/stores/cover-store";
import { type OpenQuestion, useQuestion } from "@/stores/question-store";

function Dialog({ question }: { question: OpenQuestion }): ReactElement {
  const { t } = useLingui();
  const { alternative } = question;
  const { top, bottom } = useSafeAreaInsets();
  const refuse = (): void => question.answer(false);
  useKeys({ cancel: refuse });
  useCoverScreens();
  // On a small phone the keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <AlertDialog.Root open onOpenChange={refuse}>
      <AlertDialog.Portal>
        <AlertDialog.Overlay asChild>
          <View
            className="absolute inset-0 items-center justify-center bg-[#00000080] px-6"
            style={{ paddingTop: top + 16, paddingBottom: bottom + 16 }}
          >
            <AlertDialog.Content asChild>
              <View className="max-h-full w-full max-w-96 gap-3 rounded-3xl bg-card px-6 pt-6 pb-3 web:outline-none">
                {/* Long names and large text scroll, so that the buttons stay on the screen. */}
                <ScrollView className="shrink grow-0" contentContainerClassName="gap-3">
                  <AlertDialog.Title asChild>
                    <Text kind="title">{question.title}</Text>
                  </AlertDialog.Title>
                  <AlertDialog.Description asChild>
                    <Text className="text-faint">{question.detail}</Text>
                  </AlertDialog.Description>
                </ScrollView>
                <View className="-mx-3 flex-row flex-wrap justify-end">
                  <AlertDialog.Cancel asChild>
                    <Button look="plain" label={question.refusal ?? t`Cancel`} />
                  </AlertDialog.Cancel>
                  <Button
                    look={question.destructive ? "danger" : "text"}
                    label={question.action}
                    onPress={() => question.answer(true)}
                  />
                  {alternative && (
                    <Button
                      look="text"
                      label={alternative.label}
                      onPress={() => {
                        refuse();
                        alternative.run();
                      }}
                    />
                  )}
                </View>
              </View>
            </AlertDialog.Content>
          </View>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}

/** Shows what `ask` asks. */
export function QuestionDialog(): ReactElement | null {
  const question = useQuestion((state) => state.open);
  return question && <Dialog question={question} />;
}
