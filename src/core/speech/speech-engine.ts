export interface Voice {
  /** Absent where naming the language is enough, and the system then uses the one preferred. */
  id?: string;
  /** A BCP 47 tag. */
  language: string;
  /** Where the text is turned into sound. */
  runs: "on device" | "on a server" | "unknown";
  isDefault: boolean;
}

export interface Utterance {
  text: string;
  rate: number;
  /** The system's own choice if absent. */
  voice?: Voice;
}

export interface SpeechEngine {
  voices(): Promise<Voice[]>;
  /** How long speech waits for `voices`. Absent if the engine cannot speak any sooner. */
  voicesDeadlineMs?: number;
  /** Gives whether the text was read to its end, and rejects if the engine fails. */
  say(utterance: Utterance): Promise<boolean>;
  stop(): void;
}
