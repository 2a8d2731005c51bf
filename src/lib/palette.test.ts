import { getContrast } from "color2k";
import { TYPE_COLORS } from "@/core/labels/type-commands";
import { tint, WARM_PALETTES } from "./palette";

const GROUNDS = {
  ink: ["paper", "card", "tile", "tonal"],
  faint: ["paper", "card", "tile", "tonal"],
  accentInk: ["paper", "card", "tonal"],
  danger: ["paper", "card"],
  onAccent: ["accent"],
  onTonal: ["tonal"],
  onInverse: ["inverse"],
  inverseAccent: ["inverse"],
};

describe.each(Object.entries(WARM_PALETTES))("the %s palette", (_scheme, palette) => {
  test("has 4.5:1 for every text colour on each of its grounds", () => {
    const weak = Object.entries(GROUNDS).flatMap(([text, grounds]) =>
      grounds
        .filter((ground) => getContrast(palette[text], palette[ground]) < 4.5)
        .map((ground) => `${text} on ${ground}`),
    );
    expect(weak).toEqual([]);
  });

  test("has 4.5:1 on every type colour, also an imported black or white", () => {
    for (const color of [...TYPE_COLORS, "#000", "#fff", "#ffff0080"]) {
      expect(getContrast(palette.ink, tint(palette, color))).toBeGreaterThanOrEqual(4.5);
    }
  });
});
