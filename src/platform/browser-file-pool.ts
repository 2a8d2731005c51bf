import { AccessHandlePoolVFS as FilePool } from "expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS";

/** Each of the two databases needs a file, and a second while it writes. */
const FILES_NEEDED = 6;

const [SQLITE_IOERR, SQLITE_FULL] = [10, 13];

/** A browser gives a busy worker about two seconds to stop. */
const WAIT_MS = 10_000;

interface PoolFile {
  createSyncAccessHandle(): Promise<{ close(): void }>;
}

async function isFree(file: PoolFile): Promise<boolean> {
  const handle = await file.createSyncAccessHandle().catch(() => null);
  handle?.close();
  return handle !== null;
}

/** An exception would fly through SQLite and leave it half-way, so it becomes a result code. */
function resultOf(operation: () => number): number {
  try {
    return operation();
  } catch (error) {
    return (error as Error).name === "QuotaExceededError" ? SQLITE_FULL : SQLITE_IOERR;
  }
}

/** After a reload, the last page's worker keeps its files until its statement is stopped. */
async function waitUntilFree(folderName: string): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(folderName, { create: true });
  const deadline = Date.now() + WAIT_MS;
  for await (const [, file] of folder as unknown as AsyncIterable<[string, PoolFile]>) {
    while (!(await isFree(file)) && Date.now() < deadline) {
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  }
}

/** The files behind SQLite in a browser. metro.config.js puts this in place of expo-sqlite's. */
export class AccessHandlePoolVFS extends FilePool {
  static async create(name: string, module: unknown): Promise<FilePool> {
    await waitUntilFree(name);
    const pool = new AccessHandlePoolVFS(name, module);
    await pool.isReady();
    // The original fills only an empty pool, so an interrupted first start left it short for good.
    await pool.addCapacity(FILES_NEEDED - pool.getCapacity());
    return pool;
  }

  override jWrite(file: number, data: Uint8Array, offset: number): number {
    return resultOf(() => super.jWrite(file, data, offset));
  }

  override jTruncate(file: number, size: number): number {
    return resultOf(() => super.jTruncate(file, size));
  }

  override jSync(file: number, flags: number): number {
    return resultOf(() => super.jSync(file, flags));
  }
}
