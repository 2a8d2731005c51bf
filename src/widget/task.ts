import {
  registerWidgetTaskHandler,
  type WidgetTaskHandlerProps,
} from "react-native-android-widget";
import { afterTick, showAnother } from "@/core/widget/snapshot";
import { activateLanguage } from "@/i18n/language";
import { loadSettings } from "@/platform/settings-storage";
import { updateWidget } from "./update-widget";

/** Android may run this with no screen, and so with none of the app's providers. */
async function handleTask({ widgetAction }: WidgetTaskHandlerProps): Promise<void> {
  if (widgetAction === "WIDGET_DELETED") return;
  activateLanguage((await loadSettings()).language);
  await updateWidget((snapshot) => {
    // Every other tap opens a link, which the library does without this task.
    if (widgetAction === "WIDGET_CLICK") return showAnother(snapshot, Date.now());
    return widgetAction === "WIDGET_UPDATE" ? afterTick(snapshot, Date.now()) : snapshot;
  });
}

export function registerWidgetTask(): void {
  registerWidgetTaskHandler(handleTask);
}
