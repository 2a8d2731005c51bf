import { Directory, File } from "expo-file-system";
import { defaultDatabaseDirectory } from "expo-sqlite";
import { readRange, shareFile } from "./files";

const folder = (): Directory => new Directory(`file://${defaultDatabaseDirectory}`);

/** The bytes of a database that is closed, or of one that was set aside. */
export async function readDatabaseFile(name: string): Promise<Uint8Array> {
  const file = new File(folder(), name);
  return readRange(file, 0, file.size);
}

/** Renames a closed database, so that the next opening makes a fresh one. */
export async function setDatabaseAside(name: string, newName: string): Promise<void> {
  new File(folder(), name).rename(newName);
}

export async function listDatabaseFiles(): Promise<string[]> {
  return folder()
    .list()
    .map(({ name }) => name);
}

export async function deleteFileSetAside(name: string): Promise<void> {
  new File(folder(), name).delete();
}

/** Lets the person keep a copy outside the app. */
export function saveDatabaseFile(name: string): Promise<void> {
  return shareFile(new File(folder(), name));
}
