import type { Snapshot } from "./snapshot";

const MINUTE = 60_000;

/** Half the 30 minutes between Android's ticks, so that a tick that comes early still counts. */
const SLACK = 15 * MINUTE;

function turnTo(snapshot: Snapshot, index: number, now: number): Snapshot {
  const { notes } = snapshot;
  return { ...snapshot, notes: [...notes.slice(index), ...notes.slice(0, index)], shownAt: now };
}

/** The notes are in random order, so the next is a random one, and none repeats within a round. */
export function showAnother(snapshot: Snapshot, now: number): Snapshot {
  return turnTo(snapshot, 1, now);
}

/** Android's period is fixed when the app is built, so a longer interval skips ticks. */
export function afterTick(snapshot: Snapshot, now: number): Snapshot {
  // Absolute, or a clock that was set back would freeze the widget until it caught up.
  const elapsed = Math.abs(now - snapshot.shownAt);
  if (elapsed < snapshot.refreshMinutes * MINUTE - SLACK) return snapshot;
  const latest = snapshot.notes.findIndex((note) => note.id === snapshot.latestId);
  return latest < 0 ? showAnother(snapshot, now) : turnTo(snapshot, latest, now);
}
