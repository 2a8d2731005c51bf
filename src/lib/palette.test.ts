import { getContrast, getLuminance } from "color2k";
import { WARM_PALETTES } from "./palette";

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

  test("has cards that are lighter than the ground, and controls with a visible edge", () => {
    expect(getLuminance(palette.card)).toBeGreaterThan(getLuminance(palette.paper));
    expect(getContrast(palette.card, palette.paper)).toBeGreaterThanOrEqual(1.1);
    expect(getContrast(palette.outline, palette.paper)).toBeGreaterThanOrEqual(3);
  });
});
