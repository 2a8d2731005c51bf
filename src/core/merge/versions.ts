import MurmurHash3 from "imurmurhash";
import type { Note, NoteType } from "../library/records";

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

export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

function compareStamps(a: Note | NoteType, b: Note | NoteType): number {
  return a.updatedAt === b.updatedAt ? 0 : Date.parse(a.updatedAt) - Date.parse(b.updatedAt);
}

function noteContent({ deleted, body, source, typeId, createdAt }: Note): string {
  return deleted ? "" : JSON.stringify([body, source, typeId, createdAt]);
}

function typeContent({ deleted, mergedInto, name, color, createdAt }: NoteType): string {
  return JSON.stringify([deleted, mergedInto ?? "", name, color, createdAt]);
}

/** A total order on the versions of one note, so that every device picks the same winner. */
export function noteBeats(a: Note, b: Note): boolean {
  const order =
    compareStamps(a, b) ||
    compareText(a.deviceId, b.deviceId) ||
    compareText(noteContent(a), noteContent(b));
  return order > 0;
}

export function typeBeats(a: NoteType, b: NoteType): boolean {
  return (compareStamps(a, b) || compareText(typeContent(a), typeContent(b))) > 0;
}
