import { useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import type { Draft } from "@/core/capture/drafts";
import type { Form } from "@/core/capture/form";
import { type OpenForm, openForm } from "@/core/drafts/open-form";
import { countOpenForm, draftStore } from "@/stores/drafts-store";

/** A form's state and its commands. What is typed outlives the component, in the draft store. */
export function useForm(first: Draft): [Form, OpenForm] {
  const [form] = useState(() => openForm(draftStore(), first));
  useEffect(countOpenForm, []);
  // The person may have left the app to free some space.
  useEffect(() => {
    const returns = AppState.addEventListener("change", () => void draftStore().retry());
    return () => returns.remove();
  }, []);
  return [useSyncExternalStore(form.subscribe, form.current), form];
}
