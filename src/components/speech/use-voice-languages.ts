import { useEffect, useState } from "react";
import { voiceLanguages } from "@/core/speech/voices";
import { speechEngine } from "@/platform/speech";

/** The languages that this device can read in. Empty until the engine answers, if it ever does. */
export function useVoiceLanguages(): string[] {
  const [languages, setLanguages] = useState<string[]>([]);
  useEffect(() => {
    speechEngine.voices().then(
      (voices) => setLanguages(voiceLanguages(voices)),
      () => setLanguages([]),
    );
  }, []);
  return languages;
}
