export type Scheme = "light" | "dark";

type Hex = `#${string}`;

/** The colour tokens. Each is also a Tailwind colour, through global.css. */
export interface Palette {
  paper: Hex;
  card: Hex;
  /** Icon tiles, which lie on a card. */
  tile: Hex;
  hairline: Hex;
  /** The edge of a control, at 3:1 or more. */
  outline: Hex;
  ink: Hex;
  faint: Hex;
  accent: Hex;
  onAccent: Hex;
  /** The accent as text, where the fill would be too pale. */
  accentInk: Hex;
  tonal: Hex;
  onTonal: Hex;
  danger: Hex;
  inverse: Hex;
  onInverse: Hex;
  inverseAccent: Hex;
}

export const WARM_PALETTES: Record<Scheme, Palette> = {
  light: {
    paper: "#f5f1ea",
    card: "#fffefc",
    tile: "#eeeae2",
    hairline: "#e3ddd3",
    outline: "#887f76",
    ink: "#27211c",
    faint: "#675f58",
    accent: "#e0a526",
    onAccent: "#241a08",
    accentInk: "#7d5500",
    tonal: "#f7e2b0",
    onTonal: "#3f2c00",
    danger: "#b3261e",
    inverse: "#332e2a",
    onInverse: "#f6f2ec",
    inverseAccent: "#f2c25b",
  },
  dark: {
    paper: "#1b1918",
    card: "#252220",
    tile: "#322e2b",
    hairline: "#3a3633",
    outline: "#857d75",
    ink: "#efece7",
    faint: "#b0a8a0",
    accent: "#e3ad3a",
    onAccent: "#1f1608",
    accentInk: "#edbd58",
    tonal: "#4a3a15",
    onTonal: "#fbe4ae",
    danger: "#ffb0a8",
    inverse: "#e9e4dd",
    onInverse: "#2b2622",
    inverseAccent: "#6f4b00",
  },
};
