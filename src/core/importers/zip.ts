// fflate unpacks an entry, but can find one only by reading the whole zip. So the list at the end
// of the zip is read here, and pictures are never read at all.
import { inflateSync, strFromU8, ZipPassThrough } from "fflate";
import type { PickedFile } from "../files/picked-file";
import type { OnProgress } from "../library/progress";
import { FILE_LIMITS, MAX_TEXT_BYTES, RefusedFileError } from "./refusal";

export interface ZipEntry {
  /** Only its ASCII is reliable, since zips differ in how they encode names. */
  name: string;
  size: number;
  packedSize: number;
  crc: number;
  /** Null for an entry under a password. */
  method: number | null;
  /** Where the entry lies in the zip, with its header. */
  start: number;
  end: number;
}

const SIGNATURES = {
  local: 0x04034b50,
  listed: 0x02014b50,
  end: 0x06054b50,
  locator64: 0x07064b50,
};
const STORED = 0;
const DEFLATED = 8;
/** Says that the real number is in a 64-bit field elsewhere. */
const OVERFLOWED = 0xffffffff;
/** The end record with its longest comment, and the pointer to a 64-bit one before it. */
const TAIL = 22 + 0xffff + 20;
/** Entries this close together are read in one go, up to `LONGEST_READ`. */
const SMALL_GAP = 2 ** 16;
const LONGEST_READ = 2 ** 22;
const LONGEST_LIST = 100 * 2 ** 20;

const damaged = (): Error => new RefusedFileError({ kind: "zip-damaged" });

function numberAt(bytes: Uint8Array, at: number, width: 2 | 4 | 8): number {
  if (at + width > bytes.length) throw damaged();
  let number = 0;
  for (let next = at + width - 1; next >= at; next--) number = number * 256 + (bytes[next] ?? 0);
  return number;
}

export function startsLikeZip(head: Uint8Array): boolean {
  return head.length >= 4 && [SIGNATURES.local, SIGNATURES.end].includes(numberAt(head, 0, 4));
}

async function findList(file: PickedFile): Promise<{ start: number; size: number; count: number }> {
  const tail = await file.read(Math.max(0, file.size - TAIL), file.size);
  let at = tail.length - 22;
  while (at >= 0 && numberAt(tail, at, 4) !== SIGNATURES.end) at--;
  if (at < 0) throw damaged();
  if (at < 20 || numberAt(tail, at - 20, 4) !== SIGNATURES.locator64) {
    const [size, start] = [numberAt(tail, at + 12, 4), numberAt(tail, at + 16, 4)];
    return { start, size, count: numberAt(tail, at + 10, 2) };
  }
  const endAt = Math.min(numberAt(tail, at - 12, 8), file.size);
  const end = await file.read(endAt, endAt + 56);
  return { start: numberAt(end, 48, 8), size: numberAt(end, 40, 8), count: numberAt(end, 32, 8) };
}

/** Replaces those of `numbers` that overflowed with the 64-bit ones from an entry's extra fields. */
function widen(numbers: number[], extra: Uint8Array): number[] {
  if (!numbers.includes(OVERFLOWED)) return numbers;
  let at = 0;
  while (numberAt(extra, at, 2) !== 1) at += 4 + numberAt(extra, at + 2, 2);
  let taken = 0;
  return numbers.map((n) => (n === OVERFLOWED ? numberAt(extra, at + 4 + 8 * taken++, 8) : n));
}

/** The zip's entries, in the order in which they lie. */
export async function listZip(file: PickedFile): Promise<ZipEntry[]> {
  if (file.size > FILE_LIMITS.zipGigabytes * 2 ** 30) {
    throw new RefusedFileError({ kind: "zip-too-large" });
  }
  const list = await findList(file);
  if (list.start + list.size > file.size) throw damaged();
  if (list.count > FILE_LIMITS.filesInZip || list.size > LONGEST_LIST) {
    throw new RefusedFileError({ kind: "zip-too-many-files" });
  }
  const bytes = await file.read(list.start, list.start + list.size);
  const entries: ZipEntry[] = [];
  for (let at = 0; at < list.size; ) {
    const field = (offset: number, width: 2 | 4): number => numberAt(bytes, at + offset, width);
    if (field(0, 4) !== SIGNATURES.listed) throw damaged();
    const nameEnd = at + 46 + field(28, 2);
    const extraEnd = nameEnd + field(30, 2);
    const numbers = [field(24, 4), field(20, 4), field(42, 4)];
    const [size = 0, packedSize = 0, start = 0] = widen(numbers, bytes.subarray(nameEnd, extraEnd));
    if (start >= list.start) throw damaged();
    const name = strFromU8(bytes.subarray(at + 46, nameEnd), true);
    const method = field(8, 2) & 1 ? null : field(10, 2);
    entries.push({ name, size, packedSize, crc: field(16, 4), method, start, end: list.start });
    at = extraEnd + field(32, 2);
  }
  entries.sort((a, b) => a.start - b.start);
  return entries.map((entry, index) => ({ ...entry, end: entries[index + 1]?.start ?? entry.end }));
}

function inflate(packed: Uint8Array, size: number): Uint8Array {
  try {
    // The spare byte shows an entry that is larger than it claims, without unpacking all of it.
    return inflateSync(packed, { out: new Uint8Array(size + 1) });
  } catch {
    throw damaged();
  }
}

/** fflate offers its CRC only as part of a file that is being packed. */
function crcOf(content: Uint8Array): number {
  const packing = new ZipPassThrough("");
  packing.ondata = () => {};
  packing.push(content, true);
  return packing.crc >>> 0;
}

function unpack({ method, size, packedSize, crc }: ZipEntry, bytes: Uint8Array): Uint8Array {
  if (method !== STORED && method !== DEFLATED) {
    throw new RefusedFileError({ kind: "zip-unsupported" });
  }
  if (numberAt(bytes, 0, 4) !== SIGNATURES.local) throw damaged();
  const start = 30 + numberAt(bytes, 26, 2) + numberAt(bytes, 28, 2);
  const packed = bytes.subarray(start, start + packedSize);
  const content = method === STORED ? packed : inflate(packed, size);
  if (content.length !== size || crcOf(content) !== crc) throw damaged();
  return content;
}

function* neighbours(entries: readonly ZipEntry[]): Generator<[ZipEntry[], number, number]> {
  let group: ZipEntry[] = [];
  let [start, end] = [0, 0];
  for (const entry of entries) {
    if (group.length > 0 && (entry.start - end > SMALL_GAP || entry.end - start > LONGEST_READ)) {
      yield [group, start, end];
      group = [];
    }
    if (group.length === 0) start = entry.start;
    end = entry.end;
    group.push(entry);
  }
  if (group.length > 0) yield [group, start, end];
}

/** Gives `use` the content of each of `entries`, which are some of what `listZip` gave. */
export async function unpackEach(
  file: PickedFile,
  entries: readonly ZipEntry[],
  onProgress: OnProgress | undefined,
  use: (content: Uint8Array, entry: ZipEntry) => void,
): Promise<void> {
  const total = entries.reduce((sum, entry) => sum + Math.max(entry.size, entry.packedSize), 0);
  if (total > MAX_TEXT_BYTES) throw new RefusedFileError({ kind: "zip-too-much-text" });
  let unpacked = 0;
  for (const [group, start, end] of neighbours(entries)) {
    const bytes = await file.read(start, Math.min(end, start + MAX_TEXT_BYTES + SMALL_GAP));
    for (const entry of group) {
      use(unpack(entry, bytes.subarray(entry.start - start)), entry);
      await onProgress?.(++unpacked / entries.length);
    }
  }
}
