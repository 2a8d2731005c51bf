import { type Pages, readUnsigned } from "./cells";

// The write-ahead log: https://www.sqlite.org/fileformat2.html#walformat

const LOG_HEADER = 32;
const FRAME_HEADER = 24;

export interface DatabaseBytes {
  file: Uint8Array;
  /** Its write-ahead log, which after a kill holds the latest work. */
  log?: Uint8Array | undefined;
  pageSize: number;
}

/** The latest committed copy of each page in the log. It needs no header, which may be damaged. */
function loggedPages(log: Uint8Array, pageSize: number): Map<number, Uint8Array> {
  const committed = new Map<number, Uint8Array>();
  const pending: [number, Uint8Array][] = [];
  const frameSize = FRAME_HEADER + pageSize;
  let firstSalt: number | undefined;
  for (let start = LOG_HEADER; start + frameSize <= log.length; start += frameSize) {
    const number = readUnsigned(log, start, 4);
    const endsCommit = readUnsigned(log, start + 4, 4) > 0;
    const salt = readUnsigned(log, start + 8, 4);
    if (number === 0 || salt === 0) continue;
    // SQLite reuses the log from its start with a new salt, so a frame with another one is outdated.
    firstSalt ??= salt;
    if (salt !== firstSalt) continue;
    pending.push([number, log.subarray(start + FRAME_HEADER, start + frameSize)]);
    if (endsCommit) for (const frame of pending.splice(0)) committed.set(...frame);
  }
  return committed;
}

/** The pages of a database as SQLite would see them: those in the log replace those in the file. */
export function pagesOf({ file, log = new Uint8Array(), pageSize }: DatabaseBytes): Pages {
  const logged = loggedPages(log, pageSize);
  const inFile = Array.from({ length: Math.ceil(file.length / pageSize) }, (_, index) => index + 1);
  return {
    size: pageSize,
    // The log's come first, so that the newer of two copies of a row is found first.
    numbers: [...new Set([...logged.keys(), ...inFile])],
    at: (number) => logged.get(number) ?? file.subarray((number - 1) * pageSize, number * pageSize),
  };
}
