import fc from "fast-check";
import { countCharacters, cutTo, fitsIn, isBlank, tidy } from "./characters";
import { labelKey } from "./fold";
import { previewText } from "./preview";

const FAMILY = "👨‍👩‍👧";
const seeded = { seed: 7, numRuns: 300 };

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

  test("a letter under more marks than the limit is cut, not dropped", () => {
    expect(cutTo(`e${"\u0301".repeat(19_800)}`, 3)).toBe("e\u0301\u0301");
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

test("labels are one whatever their case or spacing, and two if an accent differs", () => {
  expect(labelKey(" Boston  REVIEW ")).toBe(labelKey("boston review"));
  expect(labelKey("ÉTÉ")).toBe(labelKey("été".normalize("NFD")));
  expect(labelKey("schon")).not.toBe(labelKey("schön"));
});
