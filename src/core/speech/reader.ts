import { asSpoken } from "../text/glance";
import { speechChunks } from "./chunks";
import { chooseVoice, type Voice, type VoiceRequest } from "./voices";

export interface SpeechEngine {
  voices(): Promise<Voice[]>;
  /** How long speech waits for `voices`. Absent if the engine cannot speak any sooner. */
  voicesDeadlineMs?: number;
  /** Gives whether the text was read to its end, and rejects if the engine fails. */
  say(utterance: { text: string; rate: number; voice?: Voice }): Promise<boolean>;
  stop(): void;
}

export type SpeechNotice = "default voice" | "only network voices" | "failed";

export interface Reading extends VoiceRequest {
  rate: number;
  onNotice(notice: SpeechNotice): void;
  /** Called once, however the reading ends. */
  onEnd(): void;
}

/** Reads one text at a time: starting another stops the first. */
export class Reader {
  private current: Reading | null = null;

  constructor(private readonly engine: SpeechEngine) {}

  /** Gives the way to stop this reading, which does nothing once it is over. */
  start(reading: Reading): () => void {
    if (this.current) this.stop(this.current);
    this.current = reading;
    this.speak(reading)
      .catch(() => this.current === reading && reading.onNotice("failed"))
      .finally(() => this.end(reading));
    return () => this.stop(reading);
  }

  private stop(reading: Reading): void {
    if (this.current === reading) this.engine.stop();
    this.end(reading);
  }

  private end(reading: Reading): void {
    if (this.current !== reading) return;
    this.current = null;
    reading.onEnd();
  }

  private async speak(reading: Reading): Promise<void> {
    const { rate, language, onNotice } = reading;
    const text = asSpoken(reading.text);
    const voices = await this.listVoices();
    if (this.current !== reading) return;

    const { voice, isWanted } = chooseVoice(voices, { ...reading, text });
    if (!voice && voices.length > 0) return onNotice("only network voices");
    // With no list and no language chosen, the default is just what was asked for.
    if (!isWanted && (voice || language)) onNotice("default voice");

    // One at a time, so that stopping leaves nothing queued.
    for (const chunk of speechChunks(text)) {
      const finished = await this.engine.say({ text: chunk, rate, voice });
      if (!finished || this.current !== reading) return;
    }
  }

  private listVoices(): Promise<Voice[]> {
    const { voicesDeadlineMs } = this.engine;
    if (voicesDeadlineMs === undefined) return this.engine.voices();
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => resolve([]), voicesDeadlineMs);
      this.engine
        .voices()
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  }
}
