import { create } from "zustand";
import { DEFAULT_SETTINGS, type Settings } from "@/core/settings/settings";
import { attempt } from "@/lib/snackbar";
import { saveSettings } from "@/platform/settings-storage";

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

/** Takes effect at once, and is stored in the background. */
export function updateSettings(changes: Partial<Settings>): void {
  const current = useSettings.getState();
  const next = { ...current, ...changes };
  if (JSON.stringify(next) === JSON.stringify(current)) return;
  useSettings.setState(next);
  void attempt(() => saveSettings(next));
}
