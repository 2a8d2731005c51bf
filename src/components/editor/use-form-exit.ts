import { useLingui } from "@lingui/react/macro";
import {
  type NavigationAction,
  type RouteProp,
  useIsFocused,
  useNavigation,
  usePreventRemove,
  useRoute,
} from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Platform } from "react-native";
import { canSave, type Draft, hasUnsavedWork, holdsWords } from "@/core/capture/drafts";
import type { Form } from "@/core/drafts/form";
import { useOwnScreen } from "@/hooks/use-own-screen";
import type { Routes } from "@/lib/routes";
import { useNoteStore } from "@/providers/library-provider";
import { showSaved } from "./show-saved";

/** A Cancel this soon after the form came back to the front may be half of a double tap. */
const DOUBLE_TAP_MS = 700;

/** Cancel, Back or a swipe, as opposed to a link or a jump in a browser's history. */
const isBack = ({ type }: NavigationAction): boolean => type === "GO_BACK" || type === "POP";

export interface FormExit {
  saveAndLeave(): Promise<void>;
  cancel(): void;
}

/**
 * Every way out of a form. Only the form in front is ever discarded: one that a link closes from
 * under other screens leaves its draft waiting. `onExit` is called once it is saved or discarded.
 */
export function useFormExit(form: Form, onExit?: () => void): FormExit {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<Routes, "Share">>();
  // Back from a draft that had been waiting may only be meant as the way to the list.
  const [wasWaiting] = useState(params?.draftId !== undefined && params.fromApp === undefined);
  const store = useNoteStore();
  const focused = useIsFocused();
  const uncoveredAt = useRef(Number.NEGATIVE_INFINITY);
  const screen = useOwnScreen();

  /** `action` is the Back or the link that was held up. It is dropped if a share has come since. */
  function leave(action?: NavigationAction): void {
    const lastSaved = form.lastSaved();
    // Its message, or a return to the sending app, would get in the way of the screen in front.
    if (!navigation.isFocused()) return void screen.close();
    if (lastSaved) showSaved(store, lastSaved, (id) => navigation.navigate("Note", { id }));
    // A link wants this app in front.
    if (!action || isBack(action)) onExit?.();
    if (action) navigation.dispatch(action);
    else screen.close();
  }

  async function saveAndLeave(action?: NavigationAction): Promise<void> {
    if (await form.save()) leave(action);
  }

  /** A share that was not touched goes without a question, but only when that is surely meant. */
  function mustAsk(latest: Draft, deliberate: boolean): boolean {
    const surelyMeant = deliberate && performance.now() - uncoveredAt.current > DOUBLE_TAP_MS;
    return surelyMeant ? hasUnsavedWork(latest) : holdsWords(latest);
  }

  function askToDiscard(latest: Draft, action?: NavigationAction): Promise<boolean> {
    const save = { label: t`Save`, run: () => void saveAndLeave(action) };
    return screen.ask({
      title: latest.kind === "edit" ? t`Discard your changes?` : t`Discard this note?`,
      detail: hasUnsavedWork(latest)
        ? t`What you typed has not been saved.`
        : t`The shared text has not been saved.`,
      action: t`Discard`,
      refusal: t`Keep editing`,
      alternative: canSave(latest) ? save : undefined,
      destructive: true,
    });
  }

  // The decision reads the latest keystroke, so going back in the same frame still asks.
  async function tryToLeave(deliberate: boolean, action?: NavigationAction): Promise<void> {
    const latest = form.current().draft;
    // The second of two quick taps finds this form gone, and must not close the one below.
    if (!navigation.isFocused() || form.phase() === "saving") return;
    if (form.phase() === "ended") return action && navigation.dispatch(action);
    if (mustAsk(latest, deliberate) && !(await askToDiscard(latest, action))) return;
    form.discard();
    leave(action);
  }

  const onRemoval = useEffectEvent((action: NavigationAction) =>
    tryToLeave(isBack(action) && !wasWaiting, action),
  );

  // Tells iOS to hold back its swipe, which it cannot undo, until `tryToLeave` has decided.
  usePreventRemove(Platform.OS === "ios" && focused, () => undefined);

  useEffect(
    () =>
      navigation.addListener("beforeRemove", (event) => {
        if (!event.defaultPrevented && !navigation.isFocused()) return;
        event.preventDefault();
        // Afterwards, since the navigator is still in the middle of this action.
        void Promise.resolve(event.data.action).then(onRemoval);
      }),
    [navigation],
  );

  useEffect(() => {
    if (focused) return;
    uncoveredAt.current = Number.POSITIVE_INFINITY;
    return () => {
      uncoveredAt.current = performance.now();
    };
  }, [focused]);

  return {
    saveAndLeave: () => saveAndLeave(),
    cancel: () => void tryToLeave(true),
  };
}
