import fc from "fast-check";
import { countCharacters, cutTo, fitsIn, isBlank, tidy } from "./characters";
import { fold, holdsAll, labelKey, searchTerms } from "./fold";
import { highlight, preview, previewText } from "./preview";

const FAMILY = "👨‍👩‍👧";
const seeded = { seed: 7, numRuns: 300 };
const finds = (query, text) => holdsAll(fold(text), searchTerms(query));
const marked = (pieces) => pieces.map((p) => (p.matched ? `[${p.text}]` : p.text)).join("");

describe("characters", () => {
  test("are code points, as a slow count finds too", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), fc.nat(12), (text, limit) => {
        expect(countCharacters(text)).toBe([...text].length);
        expect(fitsIn(text, limit)).toBe([...text].length <= limit);
      }),
      seeded,
    );
  });

  test("an emoji across a limit is whole or absent", () => {
    expect([3, 4, 6, 7].map((limit) => cutTo(`ab${FAMILY}c`, limit))).toEqual([
      "ab",
      "ab",
      "ab",
      `ab${FAMILY}`,
    ]);
    expect(cutTo("a🇳🇴", 2)).toBe("a");
  });

  test("an emoji across a preview's cut is whole or absent", () => {
    for (let padding = 390; padding <= 402; padding++) {
      const shown = previewText(`${"x".repeat(padding)}${FAMILY} and more`).replaceAll("x", "");
      expect(shown === "" || shown.startsWith(FAMILY)).toBe(true);
    }
  });

  test("spaces, line breaks and zero-width characters are blank", () => {
    expect(isBlank(" \n\t\u200b\u200d\u2060\ufeff\u3000\u3164")).toBe(true);
    expect(["\u200b.", "😀", "茶"].map(isBlank)).toEqual([false, false, false]);
  });

  test("tidying keeps all but what SQLite cannot hold", () => {
    expect(tidy(" a\0b \ud83d 😀\n")).toBe("ab \ufffd 😀");
  });
});

describe("search", () => {
  test.each([
    ["茶", "明天买绿茶", "明天买绿[茶]"],
    ["creme", "Crème brûlée", "[Crème] brûlée"],
    ["creme", "Crème brûlée".normalize("NFD"), "[Crème] brûlée".normalize("NFD")],
    ["маяк", "Старый МАЯК", "Старый [МАЯК]"],
    ["strasse", "Die Straße entlang", "Die [Straße] entlang"],
    ["abc", "ＡＢＣ wide", "[ＡＢＣ] wide"],
    ["ガス", "ｶﾞｽ代", "[ｶﾞｽ]代"],
    ["οδος", "ΟΔΟΣ", "[ΟΔΟΣ]"],
    ["istanbul", "İstanbul", "[İstanbul]"],
    ["שלום", "שָׁלוֹם עולם", "[שָׁלוֹם] עולם"],
    ["한국", "한국어".normalize("NFD"), "[한국]어".normalize("NFD")],
    ["loaf RYE", "rye 😀 loaf", "[rye] 😀 [loaf]"],
  ])("%s is found in %s, with the right letters highlighted", (query, text, expected) => {
    expect(finds(query, text)).toBe(true);
    expect(marked(highlight(text, searchTerms(query)))).toBe(expected);
  });

  test("marks that make another word are not folded away", () => {
    expect([finds("か", "が"), finds("कुल", "कल")]).toEqual([false, false]);
  });

  test("highlighting drops no text, and marks whatever search finds", () => {
    const texts = fc.string({ unit: fc.constantFrom(..."aAéß ｶﾞΣ한\n%", "e\u0301", FAMILY) });
    fc.assert(
      fc.property(texts, texts, (text, query) => {
        const terms = searchTerms(query.slice(0, 2));
        const pieces = highlight(text, terms);
        expect(pieces.map((piece) => piece.text).join("")).toBe(text);
        expect(pieces.some((piece) => piece.matched)).toBe(
          terms.some((term) => fold(text).includes(term)),
        );
      }),
      seeded,
    );
  });

  test("a match below the fourth line is brought into the card", () => {
    const show = (body) => marked(preview(body, ["heron"], 30));
    expect(show("one\ntwo\na heron")).toBe("one\ntwo\na [heron]");
    expect(show("1\n2\n3\n4\n5\nthe heron waits")).toBe("…the [heron] waits");
    for (const filler of ["word ", "字", "x"]) {
      const shown = show(`${filler.repeat(2000)}heron waits`);
      expect(shown).toMatch(/^….{1,60}\[heron\] waits$/);
    }
  });
});

test("labels are one whatever their case or spacing, and two if an accent differs", () => {
  expect(labelKey(" Boston  REVIEW ")).toBe(labelKey("boston review"));
  expect(labelKey("ÉTÉ")).toBe(labelKey("été".normalize("NFD")));
  expect(labelKey("schon")).not.toBe(labelKey("schön"));
});
