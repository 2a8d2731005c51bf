import { getDocumentAsync } from "expo-document-picker";
import type * as Files from "./files";

/** Long enough for a browser that first asks where to save. */
const DOWNLOAD_LIFETIME = 10 * 60_000;

export const withPickedFile: typeof Files.withPickedFile = async (read) => {
  const { assets } = await getDocumentAsync({ type: "*/*", base64: false });
  if (!assets?.[0]?.file) return null;
  const { file, uri } = assets[0];
  URL.revokeObjectURL(uri);
  return read({
    size: file.size,
    read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
  });
};

/** A download leaves no copy with the app. */
export const discardExports: typeof Files.discardExports = () => undefined;

export const shareNewFile: typeof Files.shareNewFile = async (name, fill) => {
  // A blob's bytes are kept outside the page's own memory.
  const pieces: Blob[] = [];
  const result = await fill((text) => void pieces.push(new Blob([text])));
  const href = URL.createObjectURL(new Blob(pieces, { type: "application/octet-stream" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LIFETIME);
  return result;
};
