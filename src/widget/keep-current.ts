import { i18n } from "@lingui/core";
import { Platform } from "react-native";
import { followLibrary } from "@/core/library/follow";
import type { NoteStore } from "@/core/note-store";
import { takeSnapshot } from "@/core/widget/take-snapshot";
import { useSettings } from "@/stores/settings-store";
import { updateWidget } from "./update-widget";

const WIDGET_SETTINGS = ["widgetMode", "widgetTypeId", "widgetRefreshMin"] as const;

/** Updates the widget now, and after every change to the notes, its settings or the language. */
export function keepWidgetCurrent(store: NoteStore): () => void {
  if (Platform.OS !== "android") return () => undefined;
  // Not on a timer: Android stops timers when a saved share sends the app to the background.
  const { refresh, stop } = followLibrary(store, () =>
    updateWidget((previous) => takeSnapshot(store, useSettings.getState(), previous)),
  );
  const stops = [
    stop,
    i18n.on("change", refresh),
    useSettings.subscribe((next, previous) => {
      if (WIDGET_SETTINGS.some((key) => next[key] !== previous[key])) refresh();
    }),
  ];
  return () => {
    for (const end of stops) end();
  };
}
