import MurmurHash3 from "imurmurhash";
import type { Note, NoteType } from "./records";

export function hashText(text: string): number {
  return MurmurHash3(text).result();
}

/** Equal on two devices that hold the same version. A tombstone's text and labels are local. */
export function noteVersionHash(note: Note, bodyHash: number): number {
  const content = note.deleted ? "" : `${note.createdAt} ${note.typeId} ${bodyHash} ${note.source}`;
  return hashText(`${note.id} ${note.updatedAt} ${note.deviceId} ${content}`);
}

export function typeVersionHash(type: NoteType): number {
  const { id, createdAt, updatedAt, deleted, mergedInto, color, name } = type;
  return hashText(
    `${id} ${createdAt} ${updatedAt} ${deleted} ${mergedInto ?? ""} ${color} ${name}`,
  );
}
