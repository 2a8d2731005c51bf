// expo-file-system, expo-sharing and expo-document-picker, over files in memory and SQLite's folder.
import { existsSync, readdirSync, readFileSync, renameSync, rmSync } from "node:fs";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { defaultDatabaseDirectory } from "./expo-sqlite";

const contents = new Map<string, Buffer>();
const isDatabase = (uri: string) => uri.startsWith(`file://${defaultDatabaseDirectory}`);
const contentOf = (uri: string) =>
  isDatabase(uri) ? readFileSync(fileURLToPath(uri)) : contents.get(uri);
let picked: string | null = null;
let diskIsFull = false;

/** What reached the share sheet. */
export const sharedFiles: { name: string; text: string }[] = [];

/** The next time the picker opens, the user chooses a file with this content. */
export function chooseFile(content: string | Buffer) {
  picked = "content://downloads/1";
  contents.set(picked, Buffer.from(content));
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
    return contentOf(this.uri).length;
  }
  create() {
    if (this.exists) throw new Error(`${this.uri} exists.`);
    contents.set(this.uri, Buffer.alloc(0));
  }
  write(text: string, { append = false } = {}) {
    if (diskIsFull) throw new Error("No space left on device");
    const kept = append ? [contents.get(this.uri)] : [];
    contents.set(this.uri, Buffer.concat([...kept, Buffer.from(text)]));
  }
  open() {
    const content = contentOf(this.uri);
    let closed = false;
    return {
      offset: 0,
      readBytes(length: number) {
        if (closed) throw new Error("file handle is closed");
        const bytes = Uint8Array.from(content.subarray(this.offset, this.offset + length));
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
      ? { canceled: false, assets: [{ uri, size: contents.get(uri).length }] }
      : { canceled: true, assets: null };
  },
};
