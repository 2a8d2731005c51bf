// Bloom filters of letters, pairs, triples and words, which say that a term is surely not in a text,
// or that it may be. Eight filters share their bytes, a bit each, so that one reading tests them all.
// The bytes are stored, so a change here needs a migration that drops them.

import { ALPHABET_NUMBERS } from "../../text/terms";

export const FILTERS_PER_BYTE = 8;

/** Leaves about one bit in seven set, in any script. */
const BITS_PER_TEXT_BYTE = 5;

/** Bits that rule nothing out. */
export const ALL_SET = Uint8Array.of(0xff);

const [SPACE, DASH] = [0x20, 0x2013];
const FIRST_CHINESE_CHARACTER = 0x2e80;

/** How many of a word's first letters get a number, for a quoted word that is still being typed. */
const START_LENGTH = 3;

/** Adds a number for each letter of `text`, and for every two and three in a row between gaps. */
function hashLetters(text: string, hashes: number[]): void {
  let single = 0;
  let pair = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code === SPACE || code === DASH) {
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
}

/**
 * Adds numbers for the start of each word, and for the whole of it. An end of `text` is no edge,
 * because a note's word may go on where a term's stops.
 */
function hashWords(text: string, hashes: number[]): void {
  let alphabet = ALPHABET_NUMBERS[text.charCodeAt(0)];
  let word = 0;
  // Zero outside a word whose start is known.
  let length = 0;
  for (let at = 1; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (ALPHABET_NUMBERS[code] !== alphabet) {
      if (length > 0) hashes.push(Math.imul(word, 0x27d4eb2f) >>> 4);
      alphabet = ALPHABET_NUMBERS[code];
      word = length = 0;
      if (!alphabet) continue;
    } else if (length === 0) continue;
    word = Math.imul((word >>> 7) ^ word ^ code, 0x165667b1) >>> 4;
    if (++length <= START_LENGTH) hashes.push(word);
  }
}

/** Numbers that every text with this hyphenless `term` has. Those that rule out the most come last. */
export function hashesOf(term: string): number[] {
  const hashes: number[] = [];
  hashLetters(term, hashes);
  hashWords(term, hashes);
  return hashes;
}

/** The filters of up to eight texts, which have `textBytes` bytes of UTF-8 in all. */
export function makeBits(texts: string[], textBytes: number): Uint8Array {
  const bits = new Uint8Array(1 + Math.floor((textBytes * BITS_PER_TEXT_BYTE) / 8));
  for (const [index, text] of texts.entries()) {
    // In a note, every word has its edges.
    for (const hash of hashesOf(` ${text.replaceAll("-", " ")} `)) {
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
