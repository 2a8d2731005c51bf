import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, type FileHandle, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { WriteText } from "@/core/backup/write-records";
import type { PickedFile } from "@/core/files/picked-file";

const EXPORTS = "exports";
const MARKDOWN = { mimeType: "text/markdown", UTI: "public.plain-text" };
/** As JSON, some apps would save an export under another extension. */
const ANY_DATA = { mimeType: "application/octet-stream", UTI: "public.data" };

/** Android reads through its small Java heap, so a long range comes in pieces. */
const PIECE = 4_000_000;

/** Android may close a handle that stays open while garbage is collected, so none is kept. */
function withHandle<Result>(file: File, use: (handle: FileHandle) => Result): Result {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return use(handle);
  } finally {
    handle.close();
  }
}

/** The bytes from `start` up to `end`, which must lie within the file. */
export function readRange(file: File, start: number, end: number): Uint8Array {
  const bytes = new Uint8Array(Math.max(0, end - start));
  withHandle(file, (handle) => {
    handle.offset = start;
    for (let done = 0; done < bytes.length; done += PIECE) {
      bytes.set(handle.readBytes(Math.min(PIECE, bytes.length - done)), done);
    }
  });
  return bytes;
}

async function openPicked(file: File, listedSize: number | undefined): Promise<PickedFile> {
  const size = withHandle(file, (handle) => handle.size);
  if (size)
    return { size, read: async (start, end) => readRange(file, start, Math.min(end, size)) };
  // Some of Android's providers give only a stream. It has no size, and can be read only whole.
  let reading: Promise<Uint8Array> | undefined;
  const whole = (): Promise<Uint8Array> => (reading ??= file.bytes());
  return {
    size: listedSize ?? (await whole()).length,
    read: async (start, end) => (await whole()).subarray(start, end),
  };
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
    return await read(await openPicked(file, assets[0].size));
  } finally {
    if (copied) file.delete();
  }
}

/** The app that an export went to may read it late, so it stays until this is next called. */
export function discardExports(): void {
  const folder = new Directory(Paths.cache, EXPORTS);
  if (folder.exists) folder.delete();
}

export function shareFile({ uri }: File): Promise<void> {
  return shareAsync(uri, uri.endsWith(".md") ? MARKDOWN : ANY_DATA);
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
  await shareFile(file);
  return result;
}
