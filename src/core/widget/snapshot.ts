import { z } from "zod";

const widgetNoteSchema = z.object({
  id: z.string(),
  /** The start of the body. */
  text: z.string(),
  type: z.object({ name: z.string(), color: z.string() }).nullable(),
});

const snapshotSchema = z.object({
  /** In the order they will show. The first is on the widget now. */
  notes: z.array(widgetNoteSchema),
  /** The note that the widget returns to, when it is set to show the latest. */
  latestId: z.string().nullable(),
  /** With no notes to show: whether there are some of another type. */
  hasOtherTypes: z.boolean(),
  refreshMinutes: z.number(),
  shownAt: z.number(),
});

export type WidgetNote = z.output<typeof widgetNoteSchema>;

/** All that the widget knows, since it runs while the app and its database are closed. */
export type Snapshot = z.output<typeof snapshotSchema>;

const EMPTY: Snapshot = {
  notes: [],
  latestId: null,
  hasOtherTypes: false,
  refreshMinutes: 0,
  shownAt: 0,
};

/** A missing or damaged snapshot is an empty one. The app writes it anew at each start. */
export function parseSnapshot(stored: string | null): Snapshot {
  try {
    return snapshotSchema.parse(JSON.parse(stored ?? ""));
  } catch {
    return EMPTY;
  }
}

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
