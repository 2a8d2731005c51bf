import type * as ShareOut from "./share-out";

export const shareText: typeof ShareOut.shareText = async (text) => {
  if (!navigator.share) return false;
  // A browser that has the function can still refuse. An abort is the person closing the sheet.
  return navigator.share({ text }).then(
    () => true,
    (error: Error) => error.name === "AbortError",
  );
};
