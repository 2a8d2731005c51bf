// expo-file-system, expo-sharing, expo-document-picker and iOS's share sheet, over files in memory
// and SQLite's folder.
import { copyFileSync, existsSync, readdirSync, readFileSync, renameSync, rmSync } from "node:fs";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { Platform } from "react-native";
import { defaultDatabaseDirectory } from "./expo-sqlite";

const kotlin = (name: string) =>
  readFileSync(
    require
      .resolve("expo-file-system/package.json")
      .replace("package.json", `android/src/main/java/expo/modules/filesystem/${name}.kt`),
    "utf8",
  );
// Without their patch, Android's handles fail in two ways, and then so do these.
const opensPlainAddresses = kotlin("FileSystemFile").includes("is ContentProviderFile");
const holdsDescriptor = kotlin("FileSystemFileHandle").includes("(channel, mode, pfd)");

/** How an Android provider hands a file over. */
const PROVIDERS = {
  document: "content://downloads/document/1",
  /** An address that is no document's, as from Xiaomi's file manager. */
  plain: "content://files/1",
  /** A pipe, as from a file server. It has no size and no positions. */
  stream: "content://server/document/1",
  /** A part of a larger file, which cannot be opened by itself. */
  part: "content://archive/document/1",
};
const FOLDER = "content://storage/tree/Documents";
/** What one call can take of Android's Java heap, through which every read and write goes. */
const FREE_HEAP = 8 * 2 ** 20;

const contents = new Map<string, Buffer>();
const isDatabase = (uri: string) => uri.startsWith(`file://${defaultDatabaseDirectory}`);
const nameOf = (uri: string) => uri.split("/").at(-1);
let picked: string | null = null;
/** The start of the addresses that have no space left. */
let full: string | null = null;
let backsOut = false;
let freeHeap = FREE_HEAP;

/** What left the app: by the share sheet, or into a folder that the person chose. */
export const sharedFiles: { name: string; text: string }[] = [];
/** Every handle that was opened on a provider's file. */
export const providerHandles: { closed: boolean }[] = [];

function contentOf(uri: string) {
  if (isDatabase(uri)) return readFileSync(fileURLToPath(uri));
  if (!contents.has(uri)) throw new Error(`java.io.FileNotFoundException: ${uri}`);
  return contents.get(uri);
}

function leave(uri: string) {
  sharedFiles.push({ name: nameOf(uri), text: contentOf(uri).toString() });
}

export function throughHeap(bytes: Uint8Array) {
  if (bytes.length > freeHeap) throw new Error("java.lang.OutOfMemoryError: Failed to allocate");
  return bytes;
}

const isFull = (uri: string) => full !== null && uri.startsWith(full);

function append(uri: string, bytes: Uint8Array) {
  if (isFull(uri)) throw new Error("No space left on device");
  contents.set(uri, Buffer.concat([contentOf(uri), bytes]));
}

/** The next time the picker opens, the user chooses a file with this content. */
export function chooseFile(content: string | Buffer, provider = "document") {
  picked = PROVIDERS[provider];
  contents.set(picked, Buffer.from(content));
}

/** The user closes the next folder picker or share sheet without choosing anything. */
export function backOutOfSaving() {
  backsOut = true;
}

function goesAhead() {
  const goes = !backsOut;
  backsOut = false;
  return goes;
}

/** Whether any of the app's own files holds this text. */
export function isInAnyFile(text: string) {
  return [...contents].some(([uri, content]) => uri.startsWith("file:") && content.includes(text));
}

export const namesInChosenFolder = () => new Directory(FOLDER).members.map(nameOf);

export function fillDisk() {
  full = "file:";
}

export function fillChosenFolder() {
  full = FOLDER;
}

export function shrinkHeap(bytes: number) {
  freeHeap = bytes;
}

export function collectGarbage() {
  if (!holdsDescriptor) for (const handle of providerHandles) handle.closed = true;
}

export function resetFiles() {
  contents.clear();
  sharedFiles.length = 0;
  providerHandles.length = 0;
  picked = null;
  full = null;
  backsOut = false;
  freeHeap = FREE_HEAP;
}

class Entry {
  uri: string;
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }
  get name() {
    return nameOf(this.uri);
  }
  get members() {
    return [...contents.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
  get exists() {
    return isDatabase(this.uri) ? existsSync(fileURLToPath(this.uri)) : this.members.length > 0;
  }
  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    if (isDatabase(this.uri)) rmSync(fileURLToPath(this.uri));
    for (const uri of this.members) contents.delete(uri);
  }
  rename(name: string) {
    const path = fileURLToPath(this.uri);
    renameSync(path, join(dirname(path), name));
  }
}

class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (goesAhead()) return new Directory(FOLDER);
    throw Object.assign(new Error("The picker was cancelled"), { code: "ERR_PICKER_CANCELLED" });
  }
  list() {
    return readdirSync(fileURLToPath(this.uri)).map((name) => ({ name }));
  }
  createFile(name: string) {
    const file = new File(this, name);
    if (file.exists) return this.createFile(`${name} (1)`);
    file.create();
    return file;
  }
}

class File extends Entry {
  get size() {
    return this.uri === PROVIDERS.stream ? 0 : contentOf(this.uri).length;
  }
  async bytes() {
    return Uint8Array.from(throughHeap(contentOf(this.uri)));
  }
  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} exists.`);
    contents.set(this.uri, Buffer.alloc(0));
  }
  async copy(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} exists.`);
    if (isDatabase(this.uri)) copyFileSync(fileURLToPath(this.uri), fileURLToPath(destination.uri));
    else contents.set(destination.uri, contentOf(this.uri).subarray(0, this.size));
  }
  write(text: string, options = { append: false }) {
    // On a phone nothing can catch this. Here it at least fails to name a full disk.
    if (options.append && isFull(this.uri) && Platform.OS === "ios") throw new Error("SIGABRT");
    if (!options.append) this.create({ overwrite: true });
    append(this.uri, throughHeap(Buffer.from(text)));
  }
  open() {
    const { uri } = this;
    if (uri === PROVIDERS.plain && !opensPlainAddresses) {
      throw new Error("File handle is not supported");
    }
    if (uri === PROVIDERS.part) throw new Error("java.io.FileNotFoundException: Not a whole file");
    const content = contentOf(uri);
    const handle = {
      closed: false,
      offset: 0,
      size: this.size,
      readBytes(length: number) {
        if (this.closed) throw new Error("file handle is closed");
        if (uri === PROVIDERS.stream) throw new Error("Illegal seek");
        const range = content.subarray(this.offset, this.offset + length);
        this.offset += range.length;
        return new Uint8Array(throughHeap(range));
      },
      writeBytes(bytes: Uint8Array) {
        if (this.closed) throw new Error("file handle is closed");
        append(uri, throughHeap(bytes));
      },
      close() {
        this.closed = true;
        if (uri.startsWith(FOLDER) && !isFull(uri)) leave(uri);
      },
    };
    if (uri.startsWith("content:")) providerHandles.push(handle);
    return handle;
  }
}

export const fileSystemModule = {
  File,
  FileMode: { ReadOnly: "r", WriteOnly: "w" },
  Directory,
  Paths: {
    cache: "file:///cache",
    get availableDiskSpace() {
      return isFull("file:") ? 0 : 2 ** 30;
    },
  },
};

export const legacyFileSystemModule = {
  async copyAsync({ from, to }) {
    contents.set(to, Buffer.alloc(0));
    append(to, contentOf(from));
  },
};

/** It resolves alike whether or not the file went anywhere. */
export const sharingModule = {
  async shareAsync(uri: string) {
    if (goesAhead()) leave(uri);
  },
};

/** What React Native's `Share` calls on iOS. */
export const actionSheetModule = {
  showShareActionSheetWithOptions({ url }, _onError, onClose) {
    const completed = goesAhead();
    if (completed && url) leave(url);
    onClose(completed, completed ? "com.apple.DocumentManagerUICore.SaveToFiles" : null);
  },
};

export const pickerModule = {
  async getDocumentAsync({ copyToCacheDirectory }) {
    if (!picked) return { canceled: true, assets: null };
    const uri = copyToCacheDirectory ? `file:///cache/DocumentPicker/${contents.size}` : picked;
    contents.set(uri, contents.get(picked));
    picked = null;
    return { canceled: false, assets: [{ uri, size: new File(uri).size || undefined }] };
  },
};
