import type { Note, Part, Stamp } from "../library/records";
import { FILE_DEVICE_ID, stampOf, withStamps } from "../library/stamps";

/** Whether no person has set this part since a file did. A rename does not count as setting it. */
export function isFromFile(note: Note, part: Part): boolean {
  return stampOf(note, part).by === FILE_DEVICE_ID;
}

/** Ids that are made from a file are UUIDs of version 5, and those of typed notes of version 4. */
export function wasBroughtIn(note: Note): boolean {
  return note.id.charAt(14) === "5";
}

/** `note` with one part stamped as a file's. */
export function stampedAsFile(note: Note, changed: Part, stamp: Omit<Stamp, "by">): Note {
  return withStamps(note, (part) =>
    part === changed ? { ...stamp, by: FILE_DEVICE_ID } : stampOf(note, part),
  );
}
