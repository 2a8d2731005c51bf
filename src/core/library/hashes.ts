import MurmurHash3 from "imurmurhash";
import type { NoteType } from "./records";

export function hashText(text: string): number {
  return MurmurHash3(text).result();
}

/** What a type adds to the checksum of a sync. */
export function typeVersionHash(type: NoteType): number {
  const { id, createdAt, updatedAt, deleted, mergedInto, color, name } = type;
  return hashText(
    `${id} ${createdAt} ${updatedAt} ${deleted} ${mergedInto ?? ""} ${color} ${name}`,
  );
}
