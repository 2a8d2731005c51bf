import { cutTo, isBlank } from "../text/characters";

/** In code points of up to two units each, so well under the 4,000 units that Android takes. */
export const CHUNK_CHARACTERS = 1000;

const THROUGH_LAST_SENTENCE = /^.*(?:[.!?…]["'”’)]*\s|[。！？][”」』）]*|\n)/s;
const THROUGH_LAST_WORD = /^.*\s/s;

function firstChunk(text: string): string {
  // A letter under a thousand accents has to be split after all.
  const head = cutTo(text, CHUNK_CHARACTERS) || [...text].slice(0, CHUNK_CHARACTERS).join("");
  if (head === text) return text;
  return (THROUGH_LAST_SENTENCE.exec(head) ?? THROUGH_LAST_WORD.exec(head))?.[0] ?? head;
}

/** `text` in pieces that an engine accepts: cut after a sentence, else a word, else a letter. */
export function* speechChunks(text: string): Generator<string> {
  for (let rest = text; rest !== ""; ) {
    const chunk = firstChunk(rest);
    if (!isBlank(chunk)) yield chunk;
    rest = rest.slice(chunk.length);
  }
}
