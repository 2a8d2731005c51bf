import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { Directory, File, type FileHandle, FileMode, Paths } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import type { WriteText } from "@/core/backup/write-records";
import type { PickedFile } from "@/core/files/picked-file";
import { encodeText } from "@/core/text/utf8";

/** Folders in the cache. On iOS the picker makes the second one itself, under this name. */
const [EXPORTS, PICKED] = ["exports", "DocumentPicker"];

/** Android reads and writes through its small Java heap, so a long range goes in pieces. */
const PIECE = 4_000_000;

type Fill<Result> = (write: WriteText) => Promise<Result>;

function discard(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** Deletes the last file that was shared, and any picked file's copy that a kill has left. */
export function deleteCachedFiles(): void {
  discard(EXPORTS);
  discard(PICKED);
}

function withHandle<Result>(file: File, mode: FileMode, use: (open: FileHandle) => Result): Result {
  const handle = file.open(mode);
  try {
    return use(handle);
  } finally {
    handle.close();
  }
}

function readFrom(handle: FileHandle, start: number, end: number): Uint8Array {
  const bytes = new Uint8Array(Math.max(0, end - start));
  handle.offset = start;
  for (let done = 0; done < bytes.length; done += PIECE) {
    bytes.set(handle.readBytes(Math.min(PIECE, bytes.length - done)), done);
  }
  return bytes;
}

/** The bytes from `start` up to `end`, which must lie within the file. */
export function readRange(file: File, start: number, end: number): Uint8Array {
  return withHandle(file, FileMode.ReadOnly, (handle) => readFrom(handle, start, end));
}

/** Null when an Android provider gives the file only as a stream, which has no size or positions. */
function openInPlace(file: File): FileHandle | null {
  try {
    const handle = file.open(FileMode.ReadOnly);
    if (handle.size) return handle;
    handle.close();
  } catch {
    // If the file cannot be read at all, copying it fails too, and says why.
  }
  return null;
}

async function copyToCache({ uri, size = 0 }: DocumentPickerAsset): Promise<File> {
  if (size > Paths.availableDiskSpace) throw new Error("No space left for a copy of the file.");
  const copy = new File(Paths.cache, PICKED, "copy");
  copy.create({ intermediates: true, overwrite: true });
  // `File.copy` goes by the size, so of a stream it would make an empty file and report success.
  await copyAsync({ from: uri, to: copy.uri }).catch((error: unknown) => {
    copy.delete();
    throw error;
  });
  return copy;
}

/** The copy is deleted at once. It stays readable until its handle is garbage collected. */
function openCopy(copy: File): PickedFile {
  const [size, handle] = [copy.size, copy.open(FileMode.ReadOnly)];
  copy.delete();
  return { size, read: async (start, end) => readFrom(handle, start, Math.min(end, size)) };
}

/**
 * Lets the user choose a file, and gives what `read` makes of it, or null for no choice. The file
 * can be read again later, as when Import hands it to Bring in notes.
 */
export async function withPickedFile<Result>(
  read: (file: PickedFile) => Promise<Result>,
): Promise<Result | null> {
  // On Android the picker's own copy would freeze the screen.
  const copyToCacheDirectory = Platform.OS === "ios";
  // No system knows the extension, so the picker offers everything.
  const asset = (await getDocumentAsync({ type: "*/*", copyToCacheDirectory })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  if (copyToCacheDirectory) return read(openCopy(file));
  let handle = openInPlace(file);
  if (!handle) return read(openCopy(await copyToCache(asset)));
  const size = handle.size ?? 0;
  try {
    return await read({
      size,
      async read(start, end) {
        // A handle that a later reading opens is closed when it is garbage collected.
        handle ??= file.open(FileMode.ReadOnly);
        return readFrom(handle, start, Math.min(end, size));
      },
    });
  } finally {
    handle?.close();
    handle = null;
  }
}

async function writeToCache<Result>(name: string, fill: Fill<Result>): Promise<[File, Result]> {
  discard(EXPORTS);
  const file = new File(Paths.cache, EXPORTS, name);
  file.create({ intermediates: true });
  // Appending with `File.write` would end the app on iOS when the disk is full.
  const handle = file.open(FileMode.WriteOnly);
  function write(text: string): void {
    const bytes = encodeText(text);
    for (let at = 0; at < bytes.length; at += PIECE) handle.writeBytes(bytes.slice(at, at + PIECE));
  }
  try {
    return [file, await fill(write).finally(() => handle.close())];
  } catch (error) {
    // Half a file would keep the disk full.
    discard(EXPORTS);
    throw error;
  }
}

/** Has `fill` write a text file, and shares it. The file stays, since its receiver may read it late. */
export async function shareNewFile<Result>(name: string, fill: Fill<Result>): Promise<Result> {
  const [{ uri }, result] = await writeToCache(name, fill);
  await shareAsync(uri, { mimeType: "text/markdown", UTI: "public.plain-text" });
  return result;
}

async function saveToFolder(file: File): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code !== "ERR_PICKER_CANCELLED") throw error;
  });
  if (!folder) return false;
  // The folder gives a taken name a number, where `File.copy` would fail or replace an older backup.
  // As JSON, the file would get another extension.
  const saved = folder.createFile(file.name, "application/octet-stream");
  try {
    withHandle(saved, FileMode.WriteOnly, (handle) => {
      const { size } = file;
      for (let at = 0; at < size; at += PIECE) {
        handle.writeBytes(readRange(file, at, Math.min(at + PIECE, size)));
      }
    });
  } catch (error) {
    // Half a file would pass for a backup.
    saved.delete();
    throw error;
  }
  return true;
}

async function saveBySharing({ uri }: File): Promise<boolean> {
  const excludedActivityTypes = ["com.apple.UIKit.activity.CopyToPasteboard"];
  const { action } = await Share.share({ url: uri }, { excludedActivityTypes });
  return action === Share.sharedAction;
}

/**
 * Lets the person keep a copy outside the app, and gives whether it arrived. Android's share sheet
 * cannot tell, so there the person chooses a folder.
 */
export function saveFile(file: File): Promise<boolean> {
  return Platform.OS === "ios" ? saveBySharing(file) : saveToFolder(file);
}

/** Has `fill` write a file, and saves it. Gives what `fill` gave, or null if the person backed out. */
export async function saveNewFile<Result>(
  name: string,
  fill: Fill<Result>,
): Promise<Result | null> {
  const [file, result] = await writeToCache(name, fill);
  return (await saveFile(file)) ? result : null;
}
