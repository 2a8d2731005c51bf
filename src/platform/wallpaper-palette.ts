import type { Palette, Scheme } from "@/lib/palette";

/** Only Android takes colours from the wallpaper. */
export function wallpaperPalette(_scheme: Scheme): Palette | null {
  return null;
}
