import type { Option } from "@/components/ui/option-list";

const CHIP_GAP = 6;

/** A chip's border and padding, its dot, and the most that its name may take. */
const [FRAME, DOT, LONGEST_NAME] = [18, 16, 192];

/** What letters take beyond an average one's 7.8 px, in the system's typefaces at 14 px. */
const EXTRA_WIDTHS: [RegExp, number][] = [
  [/[fijlrtI .,'/-]/g, -3.2],
  [/[A-ZА-Яа-я]/g, 1.4],
  [/[mwMWжшщю]/g, 4],
  [/[\u2e80-\ud7a3\uf900-\uffef]/g, 6.2],
];

function textWidth(text: string): number {
  let width = text.length * 7.8;
  for (const [letters, extra] of EXTRA_WIDTHS) width += (text.match(letters)?.length ?? 0) * extra;
  return width;
}

/** An estimate, since measuring would draw the row twice. If it is too low, a name ends in "…". */
export function chipWidth({ label, color, count }: Option<string>, fontScale: number): number {
  const name = Math.min(textWidth(label) * fontScale, LONGEST_NAME);
  const number = count === undefined ? 0 : textWidth(` ${count},`) * fontScale;
  return Math.max(44, FRAME + (color ? DOT : 0) + name + number);
}

export interface SizedChip {
  option: Option<string>;
  width: number;
}

/** Divides a row into pages of whole chips. The first `together` share a page, whatever it takes. */
export function inPages(chips: SizedChip[], room: number, together = 1): SizedChip[][] {
  const pages: SizedChip[][] = [];
  let left = 0;
  for (const [index, chip] of chips.entries()) {
    if (index === 0 || (index >= together && chip.width > left)) {
      pages.push([]);
      left = room;
    }
    pages.at(-1)?.push(chip);
    left -= chip.width + CHIP_GAP;
  }
  return pages;
}
