import { oncePerLetter } from "./fold";

/** The most that a character takes of a line, in Latin letters. The first row that fits counts. */
const WIDTHS: [RegExp, number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[\t\u2e3a\u2e3b\ufdf0-\ufdfd\u{12000}-\u{1254f}]/u, 6],
  // Indic, Southeast Asian and East Asian scripts, symbols and emoji.
  [/[^\0-\u08ff\u1e00-\u1fff]/u, 2],
  [/[\p{Lu}mwжмфшщыюω@%\u0633-\u0636]/u, 1.5],
];

const characterWidth = oncePerLetter(
  (character) => WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? 1,
);

export function widthOf(text: string): number {
  let width = 0;
  for (const character of text) width += characterWidth(character);
  return width;
}

/** How many lines a text takes. Typefaces differ, so only layout knows where in the range. */
interface LineCount {
  least: number;
  likely: number;
  most: number;
}

const NARROW = /[ !',.:;Ifijlrt]+/g;
const BROAD = /[A-HJ-ZmwА-Яжмфшщыю]+/g;
const SQUARE = /[\u2e80-\ud7af\uff00-\uff60]+/g;
/** Other scripts, emoji, tabs, and words so long that they leave much of a line empty. */
const HARD_TO_TELL =
  /[^\n -\u024f\u0370-\u052f\u2010-\u2026\u2e80-\ud7af\uff00-\uff60]|[!-\u052f]{18}/;

/** In ems, from the mean widths of these kinds of letter in a phone's own typeface. */
function emsOf(line: string): number {
  const count = (kind: RegExp): number => line.length - line.replace(kind, "").length;
  return 0.55 * line.length - 0.28 * count(NARROW) + 0.17 * count(BROAD) + 0.45 * count(SQUARE);
}

/** Estimates the lines of `text` in a column that is `ems` wide. */
export function countLines(text: string, ems: number): LineCount {
  const [low, high] = HARD_TO_TELL.test(text) ? [0.3, 3] : [0.88, 1.15];
  const count = { least: 0, likely: 0, most: 0 };
  for (const line of text.split("\n")) {
    const width = emsOf(line);
    // Each line but the last ends short, by the part of a word that did not fit.
    const lines = (scale: number, unused: number): number =>
      1 + Math.max(0, Math.ceil((width * scale - ems) / Math.max(ems - unused, ems / 2)));
    count.least += lines(low, 0);
    count.likely += lines(1, 1.3);
    count.most += lines(high, 3.5);
  }
  return count;
}
