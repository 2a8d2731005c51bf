import { compareText } from "../text/compare";
import { type Note, PARTS, type Part, type Stamp, toInstant } from "./records";

/**
 * A key in `Stamp.seen`. It holds the time of the oldest version that the stamp knows of, on any
 * device. Whether older versions were seen is unknown.
 */
export const ANY_DEVICE = "";

/** The `by` of whatever comes from another app's file. */
export const FILE_DEVICE_ID = "00000000-0000-0000-0000-000000000000";

/** The `by` of a rescue's guess. A whole guess adds ":" and the instant of its rescue. */
const RESCUE = "rescue";
const DAMAGED = `${RESCUE}:damaged`;

export type Stamps = Partial<Record<Part, Stamp>>;

/**
 * The stamp of a value that a rescue read whole, but without its own stamp. It has seen no other
 * version, so an edit made over it conflicts with whatever other devices have.
 */
export function wholeGuess(createdAt: number, rescuedAt: string): Stamp {
  return { at: createdAt, by: `${RESCUE}:${rescuedAt}`, seen: { [ANY_DEVICE]: 0 } };
}

/** The stamp of a value that a rescue pieced together, or had to leave empty. */
export function damagedGuess(createdAt: number): Stamp {
  return { at: createdAt, by: DAMAGED, seen: { [ANY_DEVICE]: 0 } };
}

export function isGuess({ by }: Stamp): boolean {
  return by === RESCUE || by.startsWith(`${RESCUE}:`);
}

export function isDamaged({ by }: Stamp): boolean {
  return by === DAMAGED;
}

/** Who set a version, from the least trusted to the most. */
const RANKS = { damagedGuess: 0, wholeGuess: 1, file: 2, person: 3 };

function rankOf(stamp: Stamp, part: Part): number {
  if (isGuess(stamp)) return isDamaged(stamp) ? RANKS.damagedGuess : RANKS.wholeGuess;
  // Libraries hold notes that a file brought back just after a person's tombstone. They must stay.
  return stamp.by === FILE_DEVICE_ID && part !== "deleted" ? RANKS.file : RANKS.person;
}

/** When the value was last chosen or carried. */
export function lastTimeOf(stamp: Stamp): number {
  return Math.max(stamp.at, stamp.carried ?? stamp.at);
}

/** The order of two versions of `part`. It is above 0 if `a` wins. */
export function compareStamps(a: Stamp, b: Stamp, part: Part): number {
  return (
    rankOf(a, part) - rankOf(b, part) ||
    a.at - b.at ||
    lastTimeOf(a) - lastTimeOf(b) ||
    // Of two rescues the earlier wins, so that the later one changes nothing on other devices.
    (isGuess(a) ? compareText(b.by, a.by) : compareText(a.by, b.by))
  );
}

/** A deleted note whose text is gone, or never reached this device. */
export function isErased(note: Pick<Note, "body">): boolean {
  return note.body === "";
}

export function stampOf(note: Note, part: Part): Stamp {
  return note.stamps?.[part] ?? { at: Date.parse(note.updatedAt), by: note.deviceId };
}

/** Whether `stamp` holds only the time and the device of `other`, and so need not be written out. */
export function addsNothing(stamp: Stamp, other: Stamp): boolean {
  const isPlain = stamp.seen === undefined && stamp.carried === undefined;
  return isPlain && stamp.at === other.at && stamp.by === other.by;
}

/** `note` with a stamp for each part that it has. The latest gives `updatedAt` and `deviceId`. */
export function withStamps({ stamps: _, ...note }: Note, stampFor: (part: Part) => Stamp): Note {
  const stamps: Stamps = {};
  let latest = stampFor("deleted");
  for (const part of isErased(note) ? (["deleted"] as const) : PARTS) {
    const stamp = stampFor(part);
    stamps[part] = stamp;
    const order = lastTimeOf(stamp) - lastTimeOf(latest) || compareText(stamp.by, latest.by);
    if (order > 0) latest = stamp;
  }
  const stamped = { ...note, updatedAt: toInstant(lastTimeOf(latest)), deviceId: latest.by };
  const allAlike = Object.values(stamps).every((stamp) => addsNothing(stamp, latest));
  return allAlike ? stamped : { ...stamped, stamps };
}

/**
 * What a note shows as "Updated": when a person last changed its text. The stamps of a file and of
 * a rescue only put versions in order.
 */
export function textChangedAt(note: Note): string {
  const stamp = stampOf(note, "body");
  return rankOf(stamp, "body") === RANKS.person ? toInstant(stamp.at) : note.createdAt;
}
