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
