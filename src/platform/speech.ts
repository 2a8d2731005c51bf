import * as Speech from "expo-speech";
import { Platform } from "react-native";
import type { SpeechEngine } from "@/core/speech/reader";
import type { Voice } from "@/core/speech/voices";

function whereItRuns(listed: Speech.Voice | Speech.WebVoice): Voice["runs"] {
  if ("localService" in listed) return listed.localService ? "on device" : "on a server";
  // On Android the id is the only hint, as in "en-us-x-sfg-local" and "en-us-x-sfg-network".
  if (/network/i.test(listed.identifier)) return "on a server";
  return /local|embedded/i.test(listed.identifier) ? "on device" : "unknown";
}

function toVoice(listed: Speech.Voice | Speech.WebVoice): Voice {
  const { identifier: id, language } = listed;
  // Every iOS voice is on the device, and naming one would override the person's own choice.
  if (Platform.OS === "ios") return { language, runs: "on device", isDefault: false };
  const isDefault = "isDefault" in listed && listed.isDefault;
  return { id, language, runs: whereItRuns(listed), isDefault };
}

export const speechEngine: SpeechEngine = {
  voices: async () => (await Speech.getAvailableVoicesAsync()).map(toVoice),

  // A browser with no voices never answers. Android answers as soon as its engine can speak, and
  // text handed over before that gets a voice nobody checked and is missed by `stop`.
  voicesDeadlineMs: Platform.OS === "android" ? undefined : 600,

  say: ({ text, rate, voice }) =>
    new Promise((resolve, reject) =>
      Speech.speak(text, {
        rate,
        language: voice?.language,
        voice: voice?.id,
        // The app's own audio session on iOS obeys the silent switch, and Listen would be mute.
        useApplicationAudioSession: false,
        onDone: () => resolve(true),
        onStopped: () => resolve(false),
        onError: reject,
      }),
    ),

  stop: () => void Speech.stop(),
};
