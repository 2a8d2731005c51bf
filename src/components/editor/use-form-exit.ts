import { useLingui } from "@lingui/react/macro";
import { StackActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { hasUnsavedWork } from "@/core/capture/drafts";
import { ask } from "@/stores/question-store";
import type { DraftForm } from "./use-draft";

/**
 * Asks before any way back discards typing, and calls `onExit` as the form goes.
 * Gives the function that leaves without asking, for after a save.
 */
export function useFormExit(form: DraftForm, onExit: () => void): () => void {
  const { t } = useLingui();
  const navigation = useNavigation();
  const settled = useRef(false);

  // Tells iOS to hold back its swipe, which it cannot undo once begun.
  usePreventRemove(hasUnsavedWork(form.draft), () => undefined);

  // The decision reads the latest keystroke, so going back in the same frame still asks.
  const mayLeave = useEffectEvent(async () => {
    if (settled.current || !hasUnsavedWork(form.latest())) return true;
    return ask({
      title: form.draft.kind === "edit" ? t`Discard your changes?` : t`Discard this note?`,
      detail: t`What you typed has not been saved.`,
      action: t`Discard`,
      refusal: t`Keep editing`,
      destructive: true,
    });
  });
  const exit = useEffectEvent(() => {
    form.discard();
    onExit();
  });

  useEffect(
    () =>
      navigation.addListener("beforeRemove", async (event) => {
        event.preventDefault();
        if (!(await mayLeave())) return;
        exit();
        navigation.dispatch(event.data.action);
      }),
    [navigation],
  );

  return () => {
    settled.current = true;
    // Aimed at this form, since a share may have opened above it during the save.
    navigation.dispatch({ ...StackActions.pop(), target: navigation.getState()?.key });
  };
}
