import type { PickedFile } from "../files/picked-file";
import type { OnProgress } from "../library/progress";
import { guessLastBoundary, measureValue, skipSpace } from "./json-scan";

/** About 600 ordinary notes, which a phone reads and stores between two keystrokes. */
const PIECE_BYTES = 256 * 1024;
const MAX_BATCH = 1000;
/** Both are far above any record, and bound the memory that `JSON.parse` can be made to take. */
const MAX_CHARACTERS = 16 * 2 ** 20;
const MAX_PUNCTUATION = 200_000;

export type JsonProblem = "not-utf8" | "not-json" | "cut-short" | "not-an-object" | "oversized";

/** Has no cause, since a parser's own message quotes the text. */
export class JsonError extends Error {
  constructor(readonly kind: JsonProblem) {
    super("Invalid JSON.");
  }
}

function parseOrUndefined(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/**
 * Reads one JSON object of any size and layout, holding a piece of it at a time. It only finds where
 * values end and leaves them to `JSON.parse`: a parser in JavaScript is many times slower on Hermes.
 */
export class JsonReader {
  private readonly decoder = new TextDecoder("utf-8", { fatal: true });
  private bytesRead = 0;
  private text = "";
  private position = 0;
  /** Of the current entry of a list, or else of all that stands outside the lists. */
  private punctuation = 0;

  constructor(
    private readonly file: PickedFile,
    private readonly onProgress?: OnProgress,
  ) {}

  /** After each key, the caller reads its value with `value` or `entries`. */
  async *keys(): AsyncGenerator<string> {
    if (!(await this.skip("{"))) {
      throw new JsonError((await this.peek()) === "[" ? "not-an-object" : "not-json");
    }
    for (let more = !(await this.skip("}")); more; more = (await this.take(",}")) === ",") {
      const key = await this.value();
      if (typeof key !== "string") throw new JsonError("not-json");
      await this.take(":");
      yield key;
    }
    if ((await this.peek()) !== undefined) throw new JsonError("not-json");
  }

  async value(): Promise<unknown> {
    await this.peek();
    for (;;) {
      const { end, punctuation } = measureValue(this.text, this.position, MAX_PUNCTUATION);
      const length = (end ?? this.text.length) - this.position;
      if (length > MAX_CHARACTERS || this.punctuation + punctuation > MAX_PUNCTUATION) {
        throw new JsonError("oversized");
      }
      if (end !== null) {
        const value = parseOrUndefined(this.text.slice(this.position, end));
        if (value === undefined) throw new JsonError("not-json");
        this.position = end;
        this.punctuation += punctuation;
        return value;
      }
      // Doubling keeps the time in proportion, although the value is measured again.
      if (!(await this.readMore(length))) throw new JsonError("cut-short");
    }
  }

  async isAtList(): Promise<boolean> {
    return (await this.peek()) === "[";
  }

  /** Gives a list's entries in batches. */
  async *entries(): AsyncGenerator<unknown[]> {
    const outside = this.punctuation;
    await this.take("[");
    let batch: unknown[] = [];
    let pieceEnd = -1;
    for (let more = !(await this.skip("]")); more; more = (await this.take(",]")) === ",") {
      this.punctuation = 0;
      const isNewPiece = pieceEnd !== this.bytesRead;
      pieceEnd = this.bytesRead;
      if (batch.length >= (isNewPiece ? 1 : MAX_BATCH)) yield batch.splice(0);
      const objects = isNewPiece ? this.wholeObjects() : [];
      if (objects.length > 0) batch = objects;
      else batch.push(await this.value());
    }
    if (batch.length > 0) yield batch;
    this.punctuation = outside;
  }

  /**
   * Takes the objects in hand with one call of `JSON.parse`, which accepts them only if the guess
   * at their end was right. After a wrong guess it gives none, and they are read one by one.
   */
  private wholeObjects(): unknown[] {
    const end = guessLastBoundary(this.text, this.position);
    if (end === null || end - this.position > 2 * PIECE_BYTES) return [];
    const objects = parseOrUndefined(`[${this.text.slice(this.position, end)}]`);
    if (!Array.isArray(objects)) return [];
    this.position = end;
    return objects;
  }

  /** Moves past white space, and gives the character there. */
  private async peek(): Promise<string | undefined> {
    do {
      this.position = skipSpace(this.text, this.position);
      if (this.position < this.text.length) return this.text[this.position];
    } while (await this.readMore());
    return undefined;
  }

  private async skip(mark: string): Promise<boolean> {
    const found = (await this.peek()) === mark;
    if (found) this.position++;
    return found;
  }

  private async take(allowed: string): Promise<string> {
    const mark = await this.peek();
    if (mark === undefined) throw new JsonError("cut-short");
    if (!allowed.includes(mark)) throw new JsonError("not-json");
    this.position++;
    return mark;
  }

  /** Tells whether there was more to read. */
  private async readMore(atLeast = 0): Promise<boolean> {
    await this.onProgress?.(Math.min(1, this.bytesRead / (this.file.size || 1)));
    const end = this.bytesRead + Math.max(PIECE_BYTES, atLeast);
    const bytes = await this.file.read(this.bytesRead, end);
    this.bytesRead += bytes.length;
    try {
      // A character that the end of the file cuts is held back, so the file counts as cut short.
      this.text = this.text.slice(this.position) + this.decoder.decode(bytes, { stream: true });
    } catch {
      throw new JsonError("not-utf8");
    }
    this.position = 0;
    return bytes.length > 0;
  }
}
