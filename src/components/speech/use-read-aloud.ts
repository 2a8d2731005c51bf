import { t } from "@lingui/core/macro";
import { useIsFocused } from "@react-navigation/native";
import { getLocales } from "expo-localization";
import { useEffect, useRef, useState } from "react";
import { Reader, type SpeechNotice } from "@/core/speech/reader";
import { showSnack } from "@/lib/snackbar";
import { speechEngine } from "@/platform/speech";
import { useSettings } from "@/stores/settings-store";

/** Shared by every screen, so that two notes are never read at once. */
const reader = new Reader(speechEngine);

function noticeText(notice: SpeechNotice): string {
  switch (notice) {
    case "default voice":
      return t`Voice not available, using default.`;
    case "only network voices":
      return t`The voices here would send your note to a server. Install an offline voice to listen.`;
    case "failed":
      return t`Could not read aloud. Check the device’s text-to-speech settings.`;
  }
}

interface ReadAloud {
  speaking: boolean;
  toggle(): void;
}

/** Falls silent when `text` changes, and when the screen is left or covered by another. */
export function useReadAloud(text: string): ReadAloud {
  const [speaking, setSpeaking] = useState(false);
  const stop = useRef<() => void>(null);
  const focused = useIsFocused();

  // Starts the engine ahead of the tap, which is when a failure is reported.
  useEffect(() => void speechEngine.voices().catch(() => undefined), []);
  // biome-ignore lint/correctness/useExhaustiveDependencies: a change to either ends the reading
  useEffect(() => () => stop.current?.(), [text, focused]);

  function start(): void {
    const { speechRate, voiceLang } = useSettings.getState();
    stop.current = reader.start({
      text,
      rate: speechRate,
      language: voiceLang,
      deviceLanguage: getLocales()[0].languageTag,
      onNotice: (notice) => showSnack(noticeText(notice)),
      onEnd: () => setSpeaking(false),
    });
    setSpeaking(true);
  }

  return { speaking, toggle: () => (speaking ? stop.current?.() : start()) };
}
