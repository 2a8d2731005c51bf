/** The most that a character takes of a line, in Latin letters. The first row that fits counts. */
const WIDTHS: [RegExp, number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[\t\u2e3a\u2e3b\ufdf0-\ufdfd\u{12000}-\u{1254f}]/u, 6],
  // Indic, Southeast Asian and East Asian scripts, symbols and emoji.
  [/[^\0-\u08ff\u1e00-\u1fff]/u, 2],
  [/[\p{Lu}mwжмфшщыюω@%\u0633-\u0636]/u, 1.5],
];

export function widthOf(text: string): number {
  let width = 0;
  for (const character of text) width += WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? 1;
  return width;
}
