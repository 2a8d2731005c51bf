import { Directory, File, FileMode } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { defaultDatabaseDirectory } from "expo-sqlite";

const folder = (): Directory => new Directory(`file://${defaultDatabaseDirectory}`);

/** Android would read a whole file onto its small Java heap. */
const PIECE = 4_000_000;

/** The bytes of a database that is closed, or of one that was set aside. */
export async function readDatabaseFile(name: string): Promise<Uint8Array> {
  const file = new File(folder(), name);
  const bytes = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let start = 0; start < bytes.length; start += PIECE)
      bytes.set(handle.readBytes(PIECE), start);
  } finally {
    handle.close();
  }
  return bytes;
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
  return shareAsync(new File(folder(), name).uri, {
    mimeType: "application/octet-stream",
    UTI: "public.data",
  });
}
