import { Directory, File } from "expo-file-system";
import { defaultDatabaseDirectory } from "expo-sqlite";
import { readRange, saveFile } from "./files";

const folder = (): Directory => new Directory(`file://${defaultDatabaseDirectory}`);

const logOf = (name: string): File => new File(folder(), `${name}-wal`);
const readWhole = (file: File): Uint8Array => readRange(file, 0, file.size);

/** The bytes of a database that is closed, or of one that was set aside. */
export async function readDatabaseFile(name: string): Promise<Uint8Array> {
  return readWhole(new File(folder(), name));
}

/** Closing moves the log's pages into the database, unless that is too damaged to take them. */
export async function readDatabaseLog(name: string): Promise<Uint8Array | undefined> {
  const log = logOf(name);
  return log.exists ? readWhole(log) : undefined;
}

/** Whether the file is empty and its log is not. SQLite would delete that log on opening the file. */
export async function hasOnlyItsLog(name: string): Promise<boolean> {
  const [file, log] = [new File(folder(), name), logOf(name)];
  return log.exists && file.exists && file.size === 0 && log.size > 0;
}

/**
 * Renames a closed database, so that the next opening makes a fresh one. The log is copied first,
 * so that no kill can part the two.
 */
export async function setDatabaseAside(name: string, newName: string): Promise<void> {
  const log = logOf(name);
  if (log.exists) await log.copy(logOf(newName));
  new File(folder(), name).rename(newName);
  if (log.exists) log.delete();
}

export async function listDatabaseFiles(): Promise<string[]> {
  return folder()
    .list()
    .map(({ name }) => name);
}

export async function deleteFileSetAside(name: string): Promise<void> {
  const log = logOf(name);
  if (log.exists) log.delete();
  new File(folder(), name).delete();
}

/** Lets the person keep a copy outside the app, of the log too. Gives whether all of it arrived. */
export async function saveDatabaseFile(name: string): Promise<boolean> {
  if (!(await saveFile(new File(folder(), name)))) return false;
  const log = logOf(name);
  return log.exists && log.size > 0 ? saveFile(log) : true;
}
