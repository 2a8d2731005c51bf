import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";
import { onFormKey } from "@/platform/hardware-keys";

interface KeyHandlers {
  save?(): void;
  cancel(): void;
}

/** Whatever opened last takes the keys, so Escape closes a dialog and not the form under it. */
const claims: symbol[] = [];

/** Ctrl or Cmd+Enter, and Escape. */
export function useKeys(handlers: KeyHandlers, enabled = true): void {
  const handle = useEffectEvent((key: keyof KeyHandlers) => handlers[key]?.());
  useEffect(() => {
    if (!enabled) return;
    const claim = Symbol();
    claims.push(claim);
    const stop = onFormKey((key) => {
      // After the event, so that the claim below does not also take the key once this one goes.
      if (claims.at(-1) === claim) setTimeout(() => handle(key));
    });
    return () => {
      claims.splice(claims.indexOf(claim), 1);
      stop();
    };
  }, [enabled]);
}

/** Escape and Android's Back close something that is not a screen. */
export function useDismiss(close: () => void, enabled = true): void {
  useKeys({ cancel: close }, enabled);
  const onBack = useEffectEvent(close);
  useEffect(() => {
    if (!enabled || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [enabled]);
}
