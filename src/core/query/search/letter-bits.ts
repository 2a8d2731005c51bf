// Bloom filters of letters, pairs, triples and words, which say that a term is surely not in a text,
// or that it may be. Eight filters share their bytes, a bit each, so that one reading tests them all.
// The bytes are stored, so a change here needs a migration that drops them.

import { WORD } from "../../text/terms";

export const FILTERS_PER_BYTE = 8;

/** Leaves about one bit in six set, in any script. */
const BITS_PER_TEXT_BYTE = 4;

/** Bits that rule nothing out. */
export const ALL_SET = Uint8Array.of(0xff);

const SPACE = 0x20;
const FIRST_CHINESE_CHARACTER = 0x2e80;

/** A number for each letter of `text`, and for every two and three in a row within a word. */
function hashLetters(text: string): number[] {
  const hashes: number[] = [];
  let single = 0;
  let pair = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code === SPACE) {
      single = pair = 0;
      continue;
    }
    const triple = pair && Math.imul((pair >>> 7) ^ pair ^ code, 0xc2b2ae35) >>> 4;
    pair = single && Math.imul((single >>> 7) ^ single ^ code, 0x85ebca6b) >>> 4;
    single = Math.imul(code, 0x9e3779b1) >>> 4;
    hashes.push(single);
    // One such character is often the whole search, and a second bit rules out far more.
    if (code >= FIRST_CHINESE_CHARACTER) hashes.push(Math.imul(code, 0x27d4eb2f) >>> 4);
    if (pair) hashes.push(pair);
    if (triple) hashes.push(triple);
  }
  return hashes;
}

/** How many letters of a word's start get a bit, for a quoted word that is still being typed. */
const START_LENGTH = 3;

function hashText(text: string, seed: number): number {
  let hash = seed;
  for (let at = 0; at < text.length; at++) {
    hash = Math.imul((hash >>> 15) ^ hash ^ text.charCodeAt(at), 0x85ebca6b);
  }
  return hash >>> 4;
}

const hashStart = (word: string): number => hashText(word.slice(0, START_LENGTH), 0x165667b1);
const hashWord = (word: string): number => hashText(word, 0x27d4eb2f);

/** Numbers that every text which holds `term` has. Those that rule out the most come first. */
export function hashTerm(term: string): number[] {
  const hashes = hashLetters(term.replace(/[-–]/g, " "));
  // Beside a hyphen, or past the term's end, the text's word may go on.
  const isEdge = (at: number): boolean => (term[at] ?? "-") !== "-";
  for (const { index, 0: word } of term.matchAll(WORD)) {
    if (!isEdge(index - 1)) continue;
    if (isEdge(index + word.length)) hashes.push(hashStart(word), hashWord(word));
    else if (word.length >= START_LENGTH) hashes.push(hashStart(word));
  }
  return hashes.reverse();
}

/** The filters of up to eight texts, which have `textBytes` bytes of UTF-8 in all. */
export function makeBits(texts: string[], textBytes: number): Uint8Array {
  const bits = new Uint8Array(1 + Math.floor((textBytes * BITS_PER_TEXT_BYTE) / 8));
  for (const [index, text] of texts.entries()) {
    const hashes = hashLetters(text);
    for (const word of new Set(text.match(WORD))) hashes.push(hashStart(word), hashWord(word));
    for (const hash of hashes) {
      const at = hash % bits.length;
      bits[at] = (bits[at] ?? 0) | (1 << index);
    }
  }
  return bits;
}

/** A byte whose bit n is set if text n may have all of `hashes`. */
export function textsWith(bits: Uint8Array, hashes: number[]): number {
  let texts = 0xff;
  // One hash seldom settles it, and the processor fetches two bytes as quickly as one.
  for (let at = 0; at < hashes.length && (at < 2 || texts !== 0); at++) {
    texts &= bits[(hashes[at] ?? 0) % bits.length] ?? 0;
  }
  return texts;
}
