import type { SqlValue } from "../storage/sql";

// One row as SQLite lays it out in a page: https://www.sqlite.org/fileformat2.html

/** Bytes that are not text any more become U+FFFD, so that the words around them are kept. */
const decoder = new TextDecoder();

/** The bytes that a value of type 0 to 9 takes. Types from 12 up are blobs and text. */
const NUMBER_SIZES = [0, 1, 2, 3, 4, 6, 8, 8, 0, 0];

/** No table here has a longer list of column types. */
const LONGEST_HEADER = 100;

export interface Cell {
  /** Null in an index, and in a table that has no rowid. */
  rowid: number | null;
  values: SqlValue[];
  /** Where the cell ends in its page. */
  end: number;
  /** The pages that hold the rest of a long row. */
  overflowPages: number[];
}

export interface Pages {
  size: number;
  /** Of the pages that there are, counted from 1. */
  numbers: number[];
  /** Empty for a page that is missing. */
  at(number: number): Uint8Array;
}

export function readUnsigned(bytes: Uint8Array, start: number, length: number): number {
  let value = 0;
  for (let index = start; index < start + length; index++)
    value = value * 256 + (bytes[index] ?? 0);
  return value;
}

function readVarint(bytes: Uint8Array, start: number): [value: number, end: number] {
  let value = 0;
  let end = start;
  let byte = 0x80;
  while (byte >= 0x80 && end < start + 8) {
    byte = bytes[end++] ?? 0;
    value = value * 128 + (byte & 0x7f);
  }
  return [value, end];
}

const sizeOf = (type: number): number => NUMBER_SIZES[type] ?? Math.floor((type - 12) / 2);

/** The type of each value, if they add up to exactly `size` bytes, as stray bytes hardly ever do. */
function readTypes(page: Uint8Array, start: number, size: number): number[] | null {
  const headerSize = page[start] ?? 0;
  if (headerSize < 2 || headerSize > LONGEST_HEADER) return null;
  const types: number[] = [];
  let total = headerSize;
  for (let at = start + 1; at < start + headerSize; ) {
    const [type, next] = readVarint(page, at);
    types.push(type);
    total += sizeOf(type);
    at = next;
  }
  return total === size ? types : null;
}

function readValue(type: number, bytes: Uint8Array): SqlValue {
  if (type === 8 || type === 9) return type - 8;
  if (type >= 13 && type % 2 === 1) return decoder.decode(bytes);
  // No note or type holds a fraction or a blob.
  if (type === 0 || type >= 7) return null;
  const value = readUnsigned(bytes, 0, bytes.length);
  return (bytes[0] ?? 0) < 0x80 ? value : value - 256 ** bytes.length;
}

/** How much of a row of `size` bytes is in the cell itself. */
function localSize(size: number, pageSize: number, hasRowid: boolean): number {
  const most = hasRowid ? pageSize - 35 : Math.floor(((pageSize - 12) * 64) / 255) - 23;
  if (size <= most) return size;
  const least = Math.floor(((pageSize - 12) * 32) / 255) - 23;
  const fitted = least + ((size - least) % (pageSize - 4));
  return fitted <= most ? fitted : least;
}

/** A note's text is far shorter, in any script. */
const LONGEST_ROW = 1_000_000;

/** The row that starts at `offset`, or null if none does. A part that is missing reads as zeros. */
export function readCell(
  pages: Pages,
  page: Uint8Array,
  offset: number,
  hasRowid: boolean,
): Cell | null {
  const [size, afterSize] = readVarint(page, offset);
  const [rowid, start] = hasRowid ? readVarint(page, afterSize) : [null, afterSize];
  const types = size <= LONGEST_ROW ? readTypes(page, start, size) : null;
  const end = start + localSize(size, pages.size, hasRowid);
  if (!types || end > page.length) return null;

  const row = new Uint8Array(size);
  row.set(page.subarray(start, end));
  const overflowPages: number[] = [];
  let next = readUnsigned(page, end, 4);
  for (let filled = end - start; filled < size && next > 0; filled += pages.size - 4) {
    overflowPages.push(next);
    row.set(pages.at(next).subarray(4, 4 + size - filled), filled);
    next = readUnsigned(pages.at(next), 0, 4);
  }

  let at = row[0] ?? 0;
  const values = types.map((type) => {
    const from = at;
    at += sizeOf(type);
    return readValue(type, row.subarray(from, at));
  });
  return { rowid, values, end, overflowPages };
}
