/* Imported in parts: with the utilities in a layer, React Native Web's own styles would win. */
@import "tailwindcss/theme.css" layer(theme);
@import "tailwindcss/preflight.css" layer(base);
@import "tailwindcss/utilities.css" source(none);
@import "nativewind/theme";

@source "./{app,components}";

/* The values come from lib/palette.ts at run time, since Android's wallpaper can replace them. */
@theme inline {
  --color-paper: var(--paper);
  --color-card: var(--card);
  --color-tile: var(--tile);
  --color-hairline: var(--hairline);
  --color-outline: var(--outline);
  --color-ink: var(--ink);
  --color-faint: var(--faint);
  --color-accent: var(--accent);
  --color-on-accent: var(--onAccent);
  --color-accent-ink: var(--accentInk);
  --color-tonal: var(--tonal);
  --color-on-tonal: var(--onTonal);
  --color-danger: var(--danger);
  --color-inverse: var(--inverse);
  --color-on-inverse: var(--onInverse);
  --color-inverse-accent: var(--inverseAccent);
}

/* In px, because a rem is 14 on a phone and 16 in a browser. */
@theme {
  --spacing: 4px;
  --text-xs: 12px;
  --text-sm: 14px;
  --text-base: 16px;
  --text-lg: 18px;
  --text-xl: 22px;
  --text-2xl: 28px;
  --text-xs--line-height: 1.35;
  --text-sm--line-height: 1.43;
  --text-base--line-height: 1.5;
  --text-lg--line-height: 1.6;
  --text-xl--line-height: 1.4;
  --text-2xl--line-height: 1.3;
  --radius-md: 8px;
  --radius-lg: 10px;
  --radius-xl: 14px;
  --radius-2xl: 18px;
  --radius-3xl: 28px;
  --container-column: 640px;
  /* React Native Web's own list, for the plain elements of a card. */
  --default-font-family:
    -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
}
