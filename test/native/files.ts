// expo-file-system, expo-sharing and expo-document-picker, over files in memory and SQLite's folder.
import { existsSync, readdirSync, readFileSync, renameSync, rmSync } from "node:fs";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { defaultDatabaseDirectory } from "./expo-sqlite";

const contents = new Map<string, Buffer>();
const isDatabase = (uri: string) => uri.startsWith(`file://${defaultDatabaseDirectory}`);
const contentOf = (uri: string) =>
  isDatabase(uri) ? readFileSync(fileURLToPath(uri)) : contents.get(uri);
const STREAM = "content://server/1";
/** What one call can take of Android's Java heap, through which every read and write goes. */
const FREE_HEAP = 8 * 2 ** 20;
let picked: string | null = null;
let diskIsFull = false;

/** What reached the share sheet. */
export const sharedFiles: { name: string; text: string }[] = [];

function throughHeap(bytes: Buffer) {
  if (bytes.length > FREE_HEAP) throw new Error("java.lang.OutOfMemoryError: Failed to allocate");
  return bytes;
}

/**
 * The next time the picker opens, the user chooses a file with this content. One that comes as a
 * stream, as from a file server, has no size and no positions.
 */
export function chooseFile(content: string | Buffer, { asStream = false } = {}) {
  picked = asStream ? STREAM : "content://downloads/1";
  contents.set(picked, Buffer.from(content));
}

export function isInAnyFile(text: string) {
  return [...contents.values()].some((content) => content.includes(text));
}

export function fillDisk() {
  diskIsFull = true;
}

export function resetFiles() {
  contents.clear();
  sharedFiles.length = 0;
  picked = null;
  diskIsFull = false;
}

class Entry {
  uri: string;
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }
  private get members() {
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
  list() {
    return readdirSync(fileURLToPath(this.uri)).map((name) => ({ name }));
  }
  rename(name: string) {
    const path = fileURLToPath(this.uri);
    renameSync(path, join(dirname(path), name));
  }
}

class File extends Entry {
  get size() {
    return this.uri === STREAM ? 0 : contentOf(this.uri).length;
  }
  async bytes() {
    return Uint8Array.from(throughHeap(contentOf(this.uri)));
  }
  create() {
    if (this.exists) throw new Error(`${this.uri} exists.`);
    contents.set(this.uri, Buffer.alloc(0));
  }
  write(text: string, { append = false } = {}) {
    if (diskIsFull) throw new Error("No space left on device");
    const kept = append ? [contents.get(this.uri)] : [];
    contents.set(this.uri, Buffer.concat([...kept, throughHeap(Buffer.from(text))]));
  }
  open() {
    const content = contentOf(this.uri);
    const isStream = this.uri === STREAM;
    let closed = false;
    return {
      offset: 0,
      size: this.size,
      readBytes(length: number) {
        if (closed) throw new Error("file handle is closed");
        if (isStream) throw new Error("Illegal seek");
        const range = content.subarray(this.offset, this.offset + length);
        const bytes = new Uint8Array(throughHeap(range));
        this.offset += bytes.length;
        return bytes;
      },
      close() {
        closed = true;
      },
    };
  }
}

export const fileSystemModule = {
  File,
  FileMode: { ReadOnly: "r" },
  Directory: Entry,
  Paths: { cache: "file:///cache" },
};

export const sharingModule = {
  async shareAsync(uri: string) {
    sharedFiles.push({ name: uri.split("/").at(-1), text: contentOf(uri).toString() });
  },
};

export const pickerModule = {
  async getDocumentAsync() {
    const uri = picked;
    picked = null;
    return uri
      ? { canceled: false, assets: [{ uri, size: new File(uri).size || undefined }] }
      : { canceled: true, assets: null };
  },
};
