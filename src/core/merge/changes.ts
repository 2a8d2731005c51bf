import { selectNotes } from "../library/note-rows";
import { EMPTY_CONTENT, type Note, type NoteType } from "../library/records";
import { stampOf, withStamps } from "../library/stamps";
import { selectTypes } from "../library/type-rows";
import type { SqlReader, SqlValue } from "../storage/sql";

export interface Records {
  types: NoteType[];
  notes: Note[];
}

/** The rows that reached this device after the change time `since`, from anywhere but `peerId`. */
export interface Unseen {
  since: string | null;
  peerId: string | null;
  /** Rows that came from the peer before this change time count too, since it may have lost them. */
  lostBefore?: number;
}

export const UNSEEN_CONDITION =
  "changed_at > ? AND (origin IS NULL OR origin IS NOT ? OR changed_at < ?)";

export function unseenParams({ since, peerId, lostBefore = 0 }: Unseen): SqlValue[] {
  return [since === null ? -1 : Date.parse(since), peerId, lostBefore];
}

export const EVERYTHING: Unseen = { since: null, peerId: null };

/** A note as other devices get it: a deleted note's text and labels stay where they are. */
export function withoutDeletedText(note: Note): Note {
  if (!note.deleted) return note;
  return withStamps({ ...note, ...EMPTY_CONTENT }, (part) => stampOf(note, part));
}

export async function selectChanges(sql: SqlReader, unseen: Unseen): Promise<Records> {
  const clause = `WHERE ${UNSEEN_CONDITION}`;
  const types = await selectTypes(sql, clause, unseenParams(unseen));
  const notes = await selectNotes(sql, clause, unseenParams(unseen));
  return { types, notes: notes.map(withoutDeletedText) };
}
