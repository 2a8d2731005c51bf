import type { Note, Part } from "../library/records";
import { FILE_DEVICE_ID, stampOf, withStamps } from "../library/stamps";

/** Whether no person has set this part since a file did. */
export function isFromFile(note: Note, part: Part): boolean {
  return stampOf(note, part).by === FILE_DEVICE_ID;
}

/** `note` with one part stamped as a file's at the time `at`. */
export function stampedAsFile(note: Note, changed: Part, at: number): Note {
  return withStamps(note, (part) =>
    part === changed ? { at, by: FILE_DEVICE_ID } : stampOf(note, part),
  );
}

/** One part changed by the smallest step, so that whatever a person does elsewhere still wins. */
export function nudged(note: Note, change: Pick<Note, "body"> | Pick<Note, "deleted">): Note {
  const part = "body" in change ? "body" : "deleted";
  return stampedAsFile({ ...note, ...change }, part, stampOf(note, part).at + 1);
}
