// The native half of expo-speech. The library's JavaScript runs as it is.
import { Platform } from "react-native";

const isIos = Platform.OS === "ios";
const MAX_INPUT_LENGTH = isIos ? undefined : 4000;

const VOICE_IDS = [
  "en-us-x-sfg-network",
  "en-US-language",
  "en-gb-x-rjs-local",
  "en-us-x-sfg-local",
  "de-de-x-nfh-network",
  "de-de-x-nfh-local",
  "fr-fr-x-vlf-network",
];

const events = new globalThis.expo.EventEmitter();

let state: "pending" | "ready" | "failed";
let isInSilentMode: boolean;
let startsByItself: boolean;
let voiceIds: string[];
/** Calls that came before the engine was up. `stop` does not reach them. */
let delayed: (() => void)[];
/** The first is being spoken. */
let queue: { id: string; text: string; isMute: boolean }[];
let heard: { text: string; rate?: number; voice?: string }[];

/** The engine has come up, or has failed to. */
export function startEngine(outcome: "ready" | "failed" = "ready") {
  state = outcome;
  for (const call of delayed.splice(0)) call();
}

function onceStarted(call: () => void) {
  if (state !== "pending") return call();
  delayed.push(call);
  if (startsByItself) setTimeout(() => state === "pending" && startEngine());
}

function toVoice(identifier: string) {
  const language = `${identifier.slice(0, 2)}-${identifier.slice(3, 5).toUpperCase()}`;
  return { identifier, name: identifier, quality: "Default", language };
}

export const speechModule = Object.assign(events, {
  maxSpeechInputLength: MAX_INPUT_LENGTH,
  getVoices: () =>
    new Promise((resolve) =>
      onceStarted(() => resolve(state === "ready" ? voiceIds.map(toVoice) : [])),
    ),
  async speak(id: string, text: string, { rate, voice, useApplicationAudioSession = true }) {
    await Promise.resolve();
    // iOS knows its voices by other ids than these, and the app's audio session obeys silent mode.
    if (isIos && voice) throw new Error(`Cannot find voice with identifier: ${voice}!`);
    const isMute = isIos && isInSilentMode && useApplicationAudioSession;
    if (text.length > MAX_INPUT_LENGTH) throw new Error("Speech input text is too long!");
    onceStarted(() => {
      if (state === "failed") return events.emit("Exponent.speakingError", { id });
      queue.push({ id, text, isMute });
      heard.push({ text, rate, voice });
    });
  },
  async stop() {
    await Promise.resolve();
    for (const { id } of queue.splice(0)) events.emit("Exponent.speakingStopped", { id });
  },
});

/** The engine reaches the end of what it is saying, or fails at it. */
export function endUtterance(outcome: "Done" | "Error" = "Done") {
  events.emit(`Exponent.speaking${outcome}`, { id: queue.shift().id });
}

/** The text being spoken, and any queued behind it. */
export const sounding = () => queue.flatMap(({ text, isMute }) => (isMute ? [] : text));

/** All that the engine was ever given. */
export const utterances = () => heard;

/** With `slowStart`, Android's engine stays down until `startEngine`. */
export function resetSpeech({ voices = VOICE_IDS, slowStart = false, silentMode = false } = {}) {
  state = isIos ? "ready" : "pending";
  isInSilentMode = silentMode;
  startsByItself = !slowStart;
  voiceIds = voices;
  delayed = [];
  queue = [];
  heard = [];
}
