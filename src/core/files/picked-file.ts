/** A file that the user chose. It may be far larger than memory, so it is read by range. */
export interface PickedFile {
  size: number;
  /** The bytes from `start` up to `end`, or up to the end of the file if that comes first. */
  read(start: number, end: number): Promise<Uint8Array>;
}

export function fileInMemory(bytes: Uint8Array): PickedFile {
  return { size: bytes.length, read: async (start, end) => bytes.subarray(start, end) };
}
