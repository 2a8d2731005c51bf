import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { WriteText } from "@/core/backup/write-records";
import type { PickedFile } from "@/core/files/picked-file";

const EXPORTS = "exports";

/** Android may close a handle that stays open while garbage is collected, so none is kept. */
function readRange(file: File, start: number, end: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

/** Lets the user choose a file, and gives what `read` makes of it, or null for no choice. */
export async function withPickedFile<Result>(
  read: (file: PickedFile) => Promise<Result>,
): Promise<Result | null> {
  // Android reads in place, so a file that is too large is not even copied.
  const copied = Platform.OS === "ios";
  // No system knows the extension, so the picker has to offer everything.
  const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: copied });
  if (!assets?.[0]) return null;
  const file = new File(assets[0].uri);
  try {
    const size = assets[0].size ?? file.size;
    return await read({ size, read: async (start, end) => readRange(file, start, end) });
  } finally {
    if (copied) file.delete();
  }
}

/** The app that an export went to may read it late, so it stays until this is next called. */
export function discardExports(): void {
  const folder = new Directory(Paths.cache, EXPORTS);
  if (folder.exists) folder.delete();
}

/** Has `fill` write a new file, then opens the share sheet on it. Gives what `fill` gave. */
export async function shareNewFile<Result>(
  name: string,
  fill: (write: WriteText) => Promise<Result>,
): Promise<Result> {
  discardExports();
  const file = new File(Paths.cache, EXPORTS, name);
  file.create({ intermediates: true });
  const result = await fill((text) => file.write(text, { append: true })).catch(
    (error: unknown) => {
      // Half a file would keep the disk full.
      discardExports();
      throw error;
    },
  );
  // As JSON, some apps would save it under another extension.
  await shareAsync(file.uri, { mimeType: "application/octet-stream", UTI: "public.data" });
  return result;
}
