import { getDocumentAsync } from "expo-document-picker";
import { download } from "./download";
import type * as Files from "./files";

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
export const deleteCachedFiles: typeof Files.deleteCachedFiles = () => undefined;

export const shareNewFile: typeof Files.shareNewFile = async (name, fill) => {
  // A blob's bytes are kept outside the page's own memory.
  const pieces: Blob[] = [];
  const result = await fill((text) => void pieces.push(new Blob([text])));
  download(new Blob(pieces, { type: "application/octet-stream" }), name);
  return result;
};

/** A browser does not say what became of a download, so it counts as saved. */
export const saveNewFile: typeof Files.saveNewFile = shareNewFile;
