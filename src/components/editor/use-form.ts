import { type RouteProp, useNavigation, useRoute } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { type Draft, isWorthKeeping } from "@/core/capture/drafts";
import { type Form, type FormState, openForm } from "@/core/drafts/form";
import type { Routes } from "@/lib/routes";
import { countOpenForm, draftStore } from "@/stores/drafts-store";
import { followChoice } from "@/stores/types-store";

/** Up to this length a text is read faster than a key is drawn. */
const SHORT_TEXT = 500;
const PAUSE_MS = 400;

/**
 * Names a stored draft in its screen's parameters, so that the screen finds it again after a fault
 * or a reload. A link's shared text leaves the address, or a reload would share it again.
 */
function useDraftInRoute(form: Form): void {
  const navigation = useNavigation<NativeStackNavigationProp<Routes, "Share">>();
  const { draftId, fromApp } = useRoute<RouteProp<Routes, "Share">>().params ?? {};
  useEffect(() => {
    function nameDraft(): void {
      const { draft } = form.current();
      // An edit's screen has its note's id.
      if (draft.kind === "edit" || draft.id === draftId || !isWorthKeeping(draft)) return;
      navigation.replaceParams({ draftId: draft.id, ...(fromApp === true && { fromApp }) });
    }
    nameDraft();
    return form.subscribe(nameDraft);
  }, [navigation, form, draftId, fromApp]);
}

/** A form's state and its commands. What is typed outlives the component, in the draft store. */
export function useForm(first: Draft): [FormState, Form] {
  const [form] = useState(() => openForm(draftStore(), first, followChoice));
  const state = useSyncExternalStore(form.subscribe, form.current);
  useDraftInRoute(form);
  useEffect(countOpenForm, []);
  // The person may have left the app to free some space.
  useEffect(() => {
    const returns = AppState.addEventListener("change", () => void draftStore().retry());
    return () => returns.remove();
  }, []);
  return [state, form];
}

/** `text` as of the last pause in typing. A paste into a short text counts at once. */
export function useRestingText(text: string): string {
  const [{ last, resting }, setSeen] = useState({ last: text, resting: text });
  if (last !== text) {
    const isPaste = Math.abs(text.length - last.length) > 1;
    const atOnce = isPaste && Math.min(text.length, last.length) <= SHORT_TEXT;
    setSeen({ last: text, resting: atOnce ? text : resting });
  }
  useEffect(() => {
    if (resting === text) return;
    const timer = setTimeout(() => setSeen({ last: text, resting: text }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [resting, text]);
  return resting;
}
