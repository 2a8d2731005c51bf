import { getMaterialColors, isDynamicColorAvailable } from "@expo/ui/jetpack-compose";
import type { Palette, Scheme } from "@/lib/palette";

/** The Material You scheme, on Android 12 and later. */
export function wallpaperPalette(scheme: Scheme): Palette | null {
  if (!isDynamicColorAvailable) return null;
  const colors = getMaterialColors({ scheme });
  const light = scheme === "light";
  return {
    // In both schemes a card is lighter than the ground.
    paper: light ? colors.surfaceContainer : colors.surface,
    card: light ? colors.surfaceContainerLowest : colors.surfaceContainer,
    tile: colors.surfaceContainerHigh,
    hairline: colors.outlineVariant,
    outline: colors.outline,
    ink: colors.onSurface,
    faint: colors.onSurfaceVariant,
    accent: colors.primary,
    onAccent: colors.onPrimary,
    accentInk: colors.primary,
    tonal: colors.secondaryContainer,
    onTonal: colors.onSecondaryContainer,
    danger: colors.error,
    inverse: colors.inverseSurface,
    onInverse: colors.inverseOnSurface,
    inverseAccent: colors.inversePrimary,
  };
}
