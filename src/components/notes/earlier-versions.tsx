import type { Note } from "@/core/notes/records";

export function EarlierVersions(_props: { note: Note }): null {
  return null;
}
