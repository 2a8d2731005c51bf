import AsyncStorage from "@react-native-async-storage/async-storage";
import { parseSettings, type Settings } from "@/core/settings/settings";

const KEY = "settings";

/** Settings that cannot be read give the defaults: they must not stand between a person and notes. */
export async function loadSettings(): Promise<Settings> {
  return parseSettings(await AsyncStorage.getItem(KEY).catch(() => null));
}

export function saveSettings(settings: Settings): Promise<void> {
  return AsyncStorage.setItem(KEY, JSON.stringify(settings));
}
