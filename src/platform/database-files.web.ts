import { deleteDatabaseAsync } from "expo-sqlite";
import type * as Files from "./database-files";
import { download } from "./download";

/** Each file of SQLite's pool has a random name, and starts with a header that gives its real one. */
const POOL = { folder: "expo-sqlite", headerSize: 4096 };

async function folderNamed(name: string): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

const asideFolder = (): Promise<FileSystemDirectoryHandle> => folderNamed("set-aside");

async function filesIn(folder: FileSystemDirectoryHandle): Promise<File[]> {
  const files: File[] = [];
  for await (const handle of folder as unknown as AsyncIterable<[string, FileSystemFileHandle]>) {
    files.push(await handle[1].getFile());
  }
  return files;
}

async function blobOf(name: string): Promise<Blob> {
  const path = `/${name}\0`;
  for (const file of await filesIn(await folderNamed(POOL.folder))) {
    if ((await file.slice(0, path.length).text()) === path) return file.slice(POOL.headerSize);
  }
  return (await (await asideFolder()).getFileHandle(name)).getFile();
}

export const readDatabaseFile: typeof Files.readDatabaseFile = async (name) =>
  new Uint8Array(await (await blobOf(name)).arrayBuffer());

// The browser's SQLite keeps no log.
export const readDatabaseLog: typeof Files.readDatabaseLog = async () => undefined;
export const hasOnlyItsLog: typeof Files.hasOnlyItsLog = async () => false;

export const setDatabaseAside: typeof Files.setDatabaseAside = async (name, newName) => {
  const copy = await (await asideFolder()).getFileHandle(newName, { create: true });
  await (await blobOf(name)).stream().pipeTo(await copy.createWritable());
  await deleteDatabaseAsync(name);
};

/** A copy that was cut off is empty, and its original is still in the pool. */
export const listDatabaseFiles: typeof Files.listDatabaseFiles = async () =>
  (await filesIn(await asideFolder())).filter(({ size }) => size > 0).map(({ name }) => name);

export const deleteFileSetAside: typeof Files.deleteFileSetAside = async (name) =>
  (await asideFolder()).removeEntry(name);

export const saveDatabaseFile: typeof Files.saveDatabaseFile = async (name) => {
  download(await blobOf(name), name);
  return true;
};
