import { splitGraphemes } from "unicode-segmenter/grapheme";
import { widthOf } from "./width";

/** In Latin letters: a difference later than this can fall beyond the end of a chip. */
const SURELY_SEEN = 18;
/** How much of the common part is kept, at its start and again at its end. */
const KEPT = 9;

function lettersInCommon(letters: string[], other: string): number {
  const others = [...splitGraphemes(other)];
  const differs = letters.findIndex((letter, index) => letter !== others[index]);
  return differs < 0 ? letters.length : differs;
}

function firstThatFit(letters: string[]): string[] {
  let width = 0;
  return letters.filter((letter) => {
    width += widthOf(letter);
    return width <= KEPT;
  });
}

/** `name`, without the middle of a long start that one of `others` has too: "The Lord…Two Towers". */
export function tellApart(name: string, others: string[]): string {
  const letters = [...splitGraphemes(name)];
  const alike = others.map((other) => (other === name ? 0 : lettersInCommon(letters, other)));
  const common = letters.slice(0, Math.max(0, ...alike));
  if (widthOf(common.join("")) <= SURELY_SEEN) return name;

  const start = firstThatFit(common).join("").trimEnd();
  // A bare "2" would say little, so the whole words just before the difference stay.
  const lead = firstThatFit([...common].reverse())
    .reverse()
    .join("")
    .replace(/^\S* (?=.)/, "");
  return `${start}…${lead}${letters.slice(common.length).join("")}`;
}
