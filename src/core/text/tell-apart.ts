import { splitGraphemes } from "unicode-segmenter/grapheme";
import { widthOf } from "./width";

/** In Latin letters: a difference later than this can fall beyond the end of a chip. */
const SURELY_SEEN = 18;
/** How much of the common part is kept, at its start and again at its end. */
const KEPT = 9;

function commonStart(name: string, other: string): string {
  let end = 0;
  while (end < name.length && name[end] === other[end]) end += 1;
  return name.slice(0, end);
}

function firstThatFit(letters: string[]): string[] {
  let width = 0;
  return letters.filter((letter) => {
    width += widthOf(letter);
    return width <= KEPT;
  });
}

function withoutMiddle(common: string): string {
  if (widthOf(common) <= SURELY_SEEN) return common;
  const letters = [...splitGraphemes(common)];
  const start = firstThatFit(letters).join("").trimEnd();
  // A bare "2" would say little, so the whole words just before the difference stay.
  const end = firstThatFit(letters.reverse())
    .reverse()
    .join("")
    .replace(/^\S* (?=.)/, "");
  return `${start}…${end}`;
}

/** `name`, without the middle of a long start that one of `others` has too: "The Lord…Two Towers". */
export function tellApart(name: string, others: string[]): string {
  const alike = others.map((other) => (other === name ? 0 : commonStart(name, other).length));
  const differsAt = Math.max(0, ...alike);
  return withoutMiddle(name.slice(0, differsAt)) + name.slice(differsAt);
}

/** The same for a start that all of `names` have. Each loses the same letters, so none become alike. */
export function tellAllApart(names: string[]): string[] {
  const common = names.reduce(commonStart);
  const start = withoutMiddle(common);
  return names.map((name) => start + name.slice(common.length));
}
