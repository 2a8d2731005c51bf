import { create } from "zustand";
import { DEFAULT_SETTINGS, type Settings } from "@/core/settings/settings";
import { reportFailedWrite } from "@/lib/failures";
import { loadSettings, saveSettings } from "@/platform/settings-storage";
import { currentFilters, useList } from "./list-store";

/** The list's filter is stored in the same record, but lives in the list's store. */
type Preferences = Omit<Settings, "activeFilters">;

export const useSettings = create<Preferences>(() => DEFAULT_SETTINGS);

/** The record that storage holds or is being given. Null after a failed write, to write it again. */
let stored: string | null = null;

function currentRecord(): Settings {
  const { typeIds, sources } = currentFilters();
  return { ...useSettings.getState(), activeFilters: { typeIds, sources } };
}

function store(): void {
  const record = currentRecord();
  if (JSON.stringify(record) === stored) return;
  stored = JSON.stringify(record);
  saveSettings(record).catch((error: unknown) => {
    stored = null;
    reportFailedWrite("store settings", error);
  });
}

/** Takes effect at once, and is stored in the background. */
export function updateSettings(changes: Partial<Preferences>): void {
  useSettings.setState(changes);
  store();
}

let stopStoringFilters: (() => void) | undefined;

/** Puts the stored settings and filter in place, and stores the filter's changes from then on. */
export async function restoreSettings(): Promise<void> {
  const { activeFilters, ...preferences } = await loadSettings();
  stopStoringFilters?.();
  useSettings.setState(preferences);
  useList.setState({ ...useList.getInitialState(), filters: activeFilters }, true);
  stored = JSON.stringify(currentRecord());
  stopStoringFilters = useList.subscribe(({ filters }, before) => {
    if (filters.typeIds !== before.filters.typeIds || filters.sources !== before.filters.sources) {
      store();
    }
  });
}
