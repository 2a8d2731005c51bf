import { compareText } from "../text/compare";
import { type Note, PARTS, type Part, type Stamp, toInstant } from "./records";

/**
 * The key in `Stamp.seen` that stands for every device. A version with no history, such as a new
 * note or a record from a script, may have replaced anything older than itself.
 */
export const ANY_DEVICE = "";

/** The `deviceId` of whatever comes from another app's file. It is the lowest, so it loses a tie. */
export const FILE_DEVICE_ID = "00000000-0000-0000-0000-000000000000";

export type Stamps = Partial<Record<Part, Stamp>>;

/** A deleted note whose text is gone, or never reached this device. */
export function isErased(note: Pick<Note, "body">): boolean {
  return note.body === "";
}

export function stampOf(note: Note, part: Part): Stamp {
  return note.stamps?.[part] ?? { at: Date.parse(note.updatedAt), by: note.deviceId };
}

export function compareStamps(a: Stamp, b: Stamp): number {
  return a.at - b.at || compareText(a.by, b.by);
}

/** Whether `stamp` says nothing that the time and device of `other` do not. */
export function addsNothing(stamp: Stamp, other: Stamp): boolean {
  return stamp.seen === undefined && compareStamps(stamp, other) === 0;
}

/** `note` with a stamp for each part that it has, and the latest of them as its own. */
export function withStamps({ stamps: _, ...note }: Note, stampFor: (part: Part) => Stamp): Note {
  const stamps: Stamps = {};
  let latest = stampFor("deleted");
  for (const part of isErased(note) ? (["deleted"] as const) : PARTS) {
    const stamp = stampFor(part);
    stamps[part] = stamp;
    if (compareStamps(stamp, latest) > 0) latest = stamp;
  }
  const stamped = { ...note, updatedAt: toInstant(latest.at), deviceId: latest.by };
  const allAlike = Object.values(stamps).every((stamp) => addsNothing(stamp, latest));
  return allAlike ? stamped : { ...stamped, stamps };
}

/**
 * What a note shows as "Updated": labelling it, or deleting and restoring it, does not count. Nor
 * does the stamp from another app's file, which only puts that file's versions in order.
 */
export function textChangedAt(note: Note): string {
  const { at, by } = stampOf(note, "body");
  return by === FILE_DEVICE_ID ? note.createdAt : toInstant(at);
}
