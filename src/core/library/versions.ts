import MurmurHash3 from "imurmurhash";
import { compareText } from "../text/compare";
import type { NoteType } from "./records";

export function hashText(text: string): number {
  return MurmurHash3(text).result();
}

export function typeVersionHash(type: NoteType): number {
  const { id, createdAt, updatedAt, deleted, mergedInto, color, name } = type;
  return hashText(
    `${id} ${createdAt} ${updatedAt} ${deleted} ${mergedInto ?? ""} ${color} ${name}`,
  );
}

function typeContent({ deleted, mergedInto, name, color, createdAt }: NoteType): string {
  return JSON.stringify([deleted, mergedInto ?? "", name, color, createdAt]);
}

/** A total order on the versions of one type, so that every device picks the same winner. */
export function typeBeats(a: NoteType, b: NoteType): boolean {
  const later = Date.parse(a.updatedAt) - Date.parse(b.updatedAt);
  return (later || compareText(typeContent(a), typeContent(b))) > 0;
}
