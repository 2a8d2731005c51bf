let schemes = null;

/** Gives the phone Material You colours, as `{ light, dark }`. Null is a phone before Android 12. */
export function setWallpaperSchemes(next) {
  schemes = next;
}

export const composeModule = {
  get isDynamicColorAvailable() {
    return schemes !== null;
  },
  getMaterialColors: ({ scheme }) => schemes[scheme],
};
